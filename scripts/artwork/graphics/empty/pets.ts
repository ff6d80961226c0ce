import { createCat } from '../scene/cat';
import { createGlaze } from '../scene/materials';
import { transformModels } from '../scene/mesh';
import { createBush } from '../scene/plants';
import { createPottedPlant } from '../scene/props';
import type { Scene } from '../scene/renderScene';

export function createPetsScene(): Scene {
  return {
    models: [
      transformModels(
        { position: [-0.78, 0, -0.15], scale: 0.92 },
        createPottedPlant(createBush(), createGlaze('#2b9bb0')),
      ),
      transformModels(
        { position: [0.58, 0, 0.45], scale: 1.08, yaw: -6 },
        createCat(),
      ),
    ],
  };
}
