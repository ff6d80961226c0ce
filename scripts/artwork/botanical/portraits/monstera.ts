import { createClump, type LeafSlot } from '../geometry/foliage';
import { MONSTERA_LEAF } from '../leaves/monstera';
import { createClaySurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const SLOTS: LeafSlot[] = [
  [0.16, 1.2, 0.34, 150, 0.6],
  [-0.42, 1.04, 0.3, 222, 0.54],
  [-0.3, 1.56, 0.02, 262, 0.6],
  [0.46, 1.54, -0.04, 108, 0.56, 0.1],
  [0.64, 0.98, 0, 132, 0.44],
  [0.06, 1.72, -0.3, 40, 0.46, 0.4],
  [-0.6, 1.25, -0.3, 255, 0.44],
  [-0.08, 1.15, -0.35, 200, 0.44],
];

export const MONSTERA_PORTRAIT: Portrait = {
  wallColor: '#c3d1c0',
  pot: {
    shape: 'rimmed',
    radius: 0.32,
    height: 0.52,
    surface: createClaySurface('#b5684a'),
  },
  frame: { top: 0.12, bottom: 0.9 },
  seed: 3,
  createPlant: context =>
    createClump({
      ...context,
      leaf: MONSTERA_LEAF,
      slots: SLOTS,
      stalkRadius: 0.016,
      stalkSurface: createStalkSurface('#4b7430', '#6a9c40'),
    }),
};
