import { createBlade } from '../geometry/blade';
import { createLeafTint } from '../geometry/foliage';
import { SNAKE_PLANT_LEAF } from '../leaves/snakePlant';
import { vec3 } from '../math/vector';
import { createClaySurface } from '../studio/pot';
import type { Portrait } from './portraitScene';

/** Position on the soil, sideways lean and length of each blade. */
// prettier-ignore
const BLADES = [
  [0.02, -0.06, 0.02, 1.5], [-0.1, -0.12, -0.1, 1.38], [0.12, -0.13, 0.14, 1.36], [-0.08, 0.04, -0.11, 1.14],
  [0.1, 0.03, 0.15, 1.1], [-0.18, -0.04, -0.24, 1.16], [0.19, -0.05, 0.28, 1.08], [0.01, 0.12, 0.02, 0.86],
  [-0.15, 0.12, -0.3, 0.78], [0.16, 0.12, 0.34, 0.72], [-0.05, 0.2, -0.14, 0.5], [0.08, 0.19, 0.2, 0.44],
  [-0.03, -0.2, -0.02, 1.25], [-0.16, -0.17, -0.17, 1.05], [0.15, -0.19, 0.2, 1.15],
] as const;

export const SNAKE_PLANT_PORTRAIT: Portrait = {
  wallColor: '#dfd0b4',
  pot: {
    shape: 'cylinder',
    radius: 0.35,
    height: 0.5,
    fluteCount: 34,
    surface: createClaySurface('#3a4649'),
  },
  soil: 'gravel',
  frame: { top: 0.09, bottom: 0.9 },
  seed: 2,
  createPlant: ({ random, occupancy, soilLevel }) =>
    BLADES.flatMap(([x, z, lean, length]) =>
      occupancy.place(progress => {
        const turn = random.jitter(0.45);
        return createBlade(SNAKE_PLANT_LEAF, {
          origin: vec3(x * 1.15, soilLevel - 0.03, z),
          direction: vec3(lean * 1.15, 1, z * 0.9).add(
            random.jitterVector(0.02 + 0.1 * progress),
          ),
          facing: vec3(turn - x * 1.5, 0, 1),
          length,
          widthScale: 1.35 / length ** 0.6,
          cup: 2.6 * length,
          arch: random.jitter(0.12),
          sway: random.jitter(0.16),
          twist: random.jitter(0.8),
          seed: random.nextSeed(),
          tint: createLeafTint(random),
        }).meshes;
      }),
    ),
};
