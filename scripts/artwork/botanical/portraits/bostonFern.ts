import { createLeafTint } from '../geometry/foliage';
import { createFrond } from '../geometry/frond';
import { FERN_FROND } from '../leaves/bostonFern';
import { GOLDEN_ANGLE, lerp } from '../math/scalar';
import { getDirection, offsetPoint, vec3 } from '../math/vector';
import { createClaySurface } from '../studio/pot';
import type { Portrait } from './portraitScene';

const FROND_COUNT = 96;

export const FERN_PORTRAIT: Portrait = {
  wallColor: '#e3d6c2',
  pot: {
    shape: 'footed',
    radius: 0.29,
    height: 0.46,
    surface: createClaySurface('#ab664a'),
  },
  standHeight: 0.36,
  crownRadius: 0.48,
  frame: { left: 0.1, right: 0.9 },
  seed: 8,
  createPlant: ({ random, occupancy, soilLevel }) =>
    Array.from({ length: FROND_COUNT }, (_, index) =>
      occupancy.place(progress => {
        const age = (index / FROND_COUNT) ** 0.8;
        const azimuth = index * GOLDEN_ANGLE + random.jitter(progress);
        const outward = getDirection(azimuth);
        // Shorter fronds at the front leave the pot in view.
        const length =
          random.between(0.9, 1.15) *
          (1 - 0.32 * age * Math.max(0, outward.z) ** 2) *
          (1 - 0.25 * progress);
        const pose = {
          origin: offsetPoint(vec3(0, soilLevel), outward, 0.04 + 0.12 * age),
          direction: getDirection(
            azimuth,
            lerp(1.55, 0.7, age) + random.jitter(0.12),
          ),
          facing: outward.clone().negate(),
          length,
          arch: lerp(1.05, 2.5, age) + random.jitter(0.3),
          archExponent: 1.3,
          sway: random.jitter(0.35),
          twist: -outward.x * 1.2 + random.jitter(0.3),
          tint: createLeafTint(random, 0.3 * (1 - age) * random.next()),
        };
        return createFrond(FERN_FROND, pose, random).meshes;
      }),
    ).flat(),
};
