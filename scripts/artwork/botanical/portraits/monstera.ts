import { createClump, type LeafSlot } from '../geometry/foliage';
import { MONSTERA_LEAF } from '../leaves/monstera';
import { createClaySurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const SLOTS: LeafSlot[] = [
  [0.2, 1.16, 0.34, 152, 0.62],
  [-0.46, 1.02, 0.3, 222, 0.56],
  [-0.34, 1.56, 0, 258, 0.6],
  [0.52, 1.52, -0.06, 112, 0.56, 0.1],
  [0.72, 0.96, 0, 138, 0.44],
  [0.04, 1.58, -0.36, 20, 0.46, 0.4],
  [-0.05, 1.12, -0.35, 205, 0.44],
];

export const MONSTERA_PORTRAIT: Portrait = {
  wallColor: '#c3d1c0',
  pot: {
    shape: 'rimmed',
    radius: 0.32,
    height: 0.5,
    surface: createClaySurface('#b5684a'),
  },
  frame: { top: 0.15, bottom: 0.91 },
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
