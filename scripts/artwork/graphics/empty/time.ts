import { BRASS, createMatte, GLASS, WOOD } from '../scene/materials';
import { type Model, transformModels } from '../scene/mesh';
import { createSeedling } from '../scene/plants';
import { createPottedPlant, createWateringCan } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createLathe, createTube } from '../scene/shapes';

function createHourglass(): Model {
  const sand = createMatte('#f0c060', 0.06);
  const cap = createLathe(
    '0,0 0.6,0 0.68,0.02 0.69,0.08 0.66,0.13 0.56,0.14 0,0.14',
    WOOD,
  );
  const posts = [-72, 72, 180].map(yaw =>
    transformModels(
      { yaw },
      createTube(
        '0,0.14,0.59 0,1.98,0.59',
        [0.045, 0.03, 0.045, 0.03, 0.045],
        BRASS,
      ),
    ),
  );
  return [
    cap,
    transformModels({ position: [0, 1.96, 0] }, cap),
    ...posts,
    createLathe(
      '0.36,0.14 0.46,0.36 0.42,0.64 0.2,0.9 0.06,1.05 0.2,1.2 0.42,1.46 0.46,1.74 0.36,1.96',
      { ...GLASS, getOpacity: () => 0.24 },
    ),
    createLathe('0.34,0.14 0.41,0.26 0.4,0.35 0.2,0.47 0,0.6', sand),
    createLathe('0.02,1.05 0.16,1.2 0.3,1.35 0.385,1.48 0.33,1.5 0,1.44', sand),
    createTube('0,0.58 0,1.08', [0.014], sand),
  ].flat();
}

export function createTimeScene(): Scene {
  return {
    models: [
      transformModels(
        { position: [-0.72, 0, -0.1], scale: 1.05 },
        createHourglass(),
      ),
      transformModels(
        { position: [0.82, 0, 0.5], scale: 0.95, yaw: -22 },
        createWateringCan(),
      ),
      transformModels(
        { position: [-0.02, 0, 1.15], scale: 0.38 },
        createPottedPlant(createSeedling()),
      ),
    ],
  };
}
