import { createClump, type LeafSlot } from '../geometry/foliage';
import { CALATHEA_LEAF } from '../leaves/calatheaOrbifolia';
import { createGlazeSurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const SLOTS: LeafSlot[] = [
  [0.08, 1.1, 0.34, 128, 0.56],
  [-0.24, 1.0, 0.34, 238, 0.52],
  [-0.26, 1.2, 0.06, 298, 0.6],
  [0.3, 1.24, -0.02, 62, 0.58],
  [0, 1.3, -0.2, 8, 0.6, 0.08],
  [0.5, 0.92, 0.02, 108, 0.48],
  [-0.5, 0.96, -0.1, 268, 0.48],
  [-0.25, 1.4, -0.42, 325, 0.46],
  [0.02, 0.86, -0.16, 345, 0.46],
  [0.15, 0.75, -0.3, 60, 0.42],
  [-0.15, 0.75, -0.32, 295, 0.42],
];

export const CALATHEA_PORTRAIT: Portrait = {
  wallColor: '#dcbcae',
  pot: {
    shape: 'round',
    radius: 0.31,
    height: 0.5,
    surface: createGlazeSurface('#ece6da', 0.14),
  },
  seed: 5,
  createPlant: context =>
    createClump({
      ...context,
      leaf: CALATHEA_LEAF,
      slots: SLOTS,
      stalkRadius: 0.011,
      stalkSurface: createStalkSurface('#5d7d36', '#80a84c'),
    }),
};
