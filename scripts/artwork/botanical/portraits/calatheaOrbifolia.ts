import { createClump, type LeafSlot } from '../geometry/foliage';
import { CALATHEA_LEAF } from '../leaves/calatheaOrbifolia';
import { createGlazeSurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const SLOTS: LeafSlot[] = [
  [0.1, 1.0, 0.38, 128, 0.56],
  [-0.22, 0.92, 0.36, 240, 0.54],
  [-0.22, 1.12, 0.08, 298, 0.62],
  [0.24, 1.14, 0.02, 60, 0.62],
  [0, 1.2, -0.18, 4, 0.62, 0.08],
  [0.44, 0.88, 0.02, 100, 0.5],
  [-0.44, 0.88, -0.08, 272, 0.5],
  [-0.25, 1.26, -0.42, 322, 0.5],
  [0.25, 1.26, -0.44, 36, 0.48],
  [0.02, 0.8, -0.14, 345, 0.46],
  [0.15, 0.72, -0.3, 60, 0.42],
  [-0.15, 0.72, -0.32, 295, 0.42],
];

export const CALATHEA_PORTRAIT: Portrait = {
  wallColor: '#dcbcae',
  pot: {
    shape: 'round',
    radius: 0.31,
    height: 0.5,
    surface: createGlazeSurface('#ece6da', 0.14),
  },
  frame: { top: 0.17, bottom: 0.91 },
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
