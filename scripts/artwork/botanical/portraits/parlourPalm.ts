import { createLeafTint } from '../geometry/foliage';
import { createFrond } from '../geometry/frond';
import { createPath, createTube } from '../geometry/tube';
import { PALM_FROND } from '../leaves/parlourPalm';
import { GOLDEN_ANGLE, lerp } from '../math/scalar';
import { getDirection, offsetPoint, vec3 } from '../math/vector';
import { createGlazeSurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const FROND_COUNT = 22;
const CANE_SURFACE = createStalkSurface('#8a8448', '#4f8233');

export const PALM_PORTRAIT: Portrait = {
  wallColor: '#c4d6d0',
  pot: {
    shape: 'cylinder',
    radius: 0.27,
    height: 0.46,
    fluteCount: 26,
    surface: createGlazeSurface('#e2c3a3'),
  },
  crownRadius: 0.4,
  frame: { left: 0.11, right: 0.89, top: 0.12 },
  seed: 12,
  createPlant: ({ random, occupancy, soilLevel }) =>
    Array.from({ length: FROND_COUNT }, (_, index) =>
      occupancy.place(progress => {
        const age = index / FROND_COUNT;
        const azimuth = index * GOLDEN_ANGLE + random.jitter(progress * 1.2);
        const outward = getDirection(azimuth);
        const root = offsetPoint(
          vec3(0, soilLevel - 0.02),
          outward,
          0.03 + 0.1 * age,
        );
        const direction = getDirection(
          azimuth,
          lerp(1.42, 1.05, age) + random.jitter(0.08),
        );
        const pose = {
          origin: offsetPoint(root, direction, lerp(0.36, 0.04, age ** 0.7)),
          direction,
          facing: outward.clone().negate(),
          length: lerp(1.08, 0.8, age) * random.between(0.9, 1.08),
          arch: lerp(1.1, 1.7, age) + random.jitter(0.2),
          archExponent: 1.9,
          sway: random.jitter(0.25),
          twist: -outward.x * 1.1 + random.jitter(0.3),
          tint: createLeafTint(random, 0.3 * (1 - age) * random.next() - 0.26),
        };
        const caneRadii = [
          0.014,
          PALM_FROND.stalkRadius * pose.length,
        ] as const;
        const cane = createTube(createPath([root, pose.origin]), {
          radius: caneRadii,
          surface: CANE_SURFACE,
        });
        return [cane, ...createFrond(PALM_FROND, pose, random).meshes];
      }),
    ).flat(),
};
