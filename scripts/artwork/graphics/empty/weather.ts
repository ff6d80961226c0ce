import { SOIL } from '../scene/materials';
import { transformModels } from '../scene/mesh';
import { createSprig } from '../scene/plants';
import {
  createCloud,
  createCrumbs,
  createDrop,
  createSun,
} from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createEllipsoid } from '../scene/shapes';
import { parseVectors } from '../scene/vector';

export function createWeatherScene(): Scene {
  const drops = parseVectors(
    '-1.05,1.3,0.3 -0.78,0.92,0.4 -1.16,0.62,0.4 -0.55,1.32,0.3',
  ).map(position => createDrop(position, 0.15));
  return {
    models: [
      transformModels(
        { position: [0.68, 1.74, -0.4], scale: 0.4 },
        createSun(),
      ),
      transformModels(
        { position: [-0.42, 1.92, 0.2], scale: 0.92 },
        createCloud(),
      ),
      ...drops,
      createEllipsoid([0.2, 0, 0.7], [0.55, 0.16, 0.4], SOIL),
      createCrumbs([0.2, 0, 0.7], 0.72, 0.52, 70),
      createSprig('0.2,0.1,0.7 0.16,0.55,0.7 0.26,1,0.7', 5, 0.6, 0.3),
    ],
    keyDirection: [-0.5, 0.55, 0.8],
  };
}
