import { SOIL, TERRACOTTA } from '../scene/materials';
import { createSurface, transformModels } from '../scene/mesh';
import { createLeaf, createSprig } from '../scene/plants';
import { createCrumbs, createEmptyPot } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createEllipsoid } from '../scene/shapes';

export function createErrorScene(): Scene {
  const soilInPot = createEllipsoid([0.04, 0.52, 0], [0.4, 0.2, 0.42], SOIL);
  const shard = createSurface(8, 8, TERRACOTTA, (u, v) => [
    (u - 0.5) * 0.42 * (1 - v * 0.8),
    0.03 + 0.4 * (u - 0.5) ** 2 + v * 0.08,
    -v * 0.36,
  ]);
  return {
    models: [
      transformModels(
        { position: [-1.12, 0.57, -0.55], roll: 78, yaw: -36, scale: 1.55 },
        createEmptyPot(),
        soilInPot,
      ),
      createEllipsoid([0.1, 0, 0.35], [0.66, 0.36, 0.56], SOIL),
      createEllipsoid([0.55, 0, 0.6], [0.55, 0.15, 0.45], SOIL),
      createCrumbs([0.48, 0, 0.62], 0.95, 0.7, 190),
      createSprig(
        '0.1,0.15,0.4 0.42,0.62,0.5 0.82,1.05,0.5 1,1.5,0.45',
        6,
        0.62,
        0.3,
      ),
      transformModels({ position: [-0.72, 0, 1.2], yaw: 25 }, shard),
      transformModels(
        { position: [0.75, 0.08, 1.25], scale: 0.45, pitch: -72, yaw: -60 },
        createLeaf(0.7),
      ),
    ],
  };
}
