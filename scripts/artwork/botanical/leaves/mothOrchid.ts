import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { noise2D } from '../math/noise';
import { gaussian, getPhaseDistance, smoothstep } from '../math/scalar';
import type { Surface } from '../renderer/types';
import {
  applyCells,
  applyMottling,
  applyUnderside,
  getDetailWeight,
} from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#43712c');
const GROOVE_COLOR = parseColor('#28501f');
const PALE_COLOR = parseColor('#96b45a');
const UNDERSIDE_COLOR = parseColor('#6d9044');

const surface: Surface = (point, material) => {
  const { x, u, v, seed } = point;
  const groove = gaussian(x, 0.006) * smoothstep(1.05, 0.7, v);
  const veins =
    gaussian(getPhaseDistance(u * 7), 0.12) * getDetailWeight(point, 70);
  setColor(material, BLADE_COLOR);
  material.roughness = 0.34;
  mixColor(material, GROOVE_COLOR, 0.7 * groove + 0.16 * veins);
  mixColor(
    material,
    PALE_COLOR,
    0.65 * smoothstep(0.2, 0, v) + 0.5 * smoothstep(0.975, 1, Math.abs(u)),
  );
  applyMottling(point, material, 0.09);
  scaleColor(material, 1 + 0.05 * noise2D(u * 22 + seed, v * 9));
  material.height -= 0.003 * groove + 0.00008 * veins;
  applyCells(point, material, 170, 1.3);
  applyUnderside(point, material, UNDERSIDE_COLOR);
};

export const ORCHID_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0.06, 0, 0], [0.08, 0.11, 0.11], [0.118, 0.24, 0.24], [0.152, 0.38, 0.38], [0.172, 0.52, 0.52], [0.175, 0.66, 0.66],
    [0.158, 0.78, 0.78], [0.127, 0.875, 0.875], [0.088, 0.945, 0.945], [0.043, 0.985, 0.985], [0, 1, 1],
  ]),
  surface,
  fold: 0.42,
  cup: -1.5,
  ripple: 0.006,
  rippleCount: 2,
  warp: 0.006,
  thickness: 0.008,
  columnCount: 20,
  rowCount: 44,
};
