import { transformModels } from '../scene/mesh';
import { createSeedling } from '../scene/plants';
import {
  createCrumbs,
  createPottedPlant,
  createWateringCan,
} from '../scene/props';
import type { Scene } from '../scene/renderScene';

export function createGardenScene(): Scene {
  return {
    models: [
      transformModels(
        { position: [-0.76, 0, 0.45], scale: 1.22 },
        createPottedPlant(
          transformModels({ scale: [1, 1.3, 1] }, createSeedling()),
        ),
      ),
      transformModels(
        { position: [0.9, 0, -0.1], scale: 1.15, yaw: -28 },
        createWateringCan(),
      ),
      createCrumbs([0.3, 0, 1.05], 0.3, 0.2, 7),
    ],
  };
}
