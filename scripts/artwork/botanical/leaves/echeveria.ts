import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { fractalNoise, noise2D } from '../math/noise';
import { smoothstep } from '../math/scalar';
import type { Surface } from '../renderer/types';
import { getDetailWeight, getSpeckMask } from '../surfaces/tissue';

const FLESH_COLOR = parseColor('#6fa58d');
const BASE_COLOR = parseColor('#a3c48c');
const WAX_COLOR = parseColor('#b3d2cc');
const RIM_COLOR = parseColor('#e6e2d8');
const BLUSH_COLOR = parseColor('#e3a3ab');
const TIP_COLOR = parseColor('#cf6a80');

const surface: Surface = (point, material) => {
  const { x, y, u, v, seed } = point;
  const rim = smoothstep(0.88, 1, Math.abs(u));
  const powder = noise2D(x * 75, y * 75 + seed) * getDetailWeight(point, 110);
  const wax =
    0.58 + 0.32 * fractalNoise(x * 5 + seed, y * 3.5, 5) + 0.15 * powder;
  setColor(material, FLESH_COLOR);
  mixColor(material, WAX_COLOR, wax);
  mixColor(material, BASE_COLOR, 0.7 * smoothstep(0.5, 0.1, y));
  mixColor(
    material,
    RIM_COLOR,
    0.7 * rim +
      0.4 * getSpeckMask(point, 48, 0.25, 0.17) * getDetailWeight(point, 110),
  );
  mixColor(
    material,
    BLUSH_COLOR,
    0.8 * rim * smoothstep(0.4, 0.8, v) + 0.7 * smoothstep(0.87, 1, y),
  );
  mixColor(material, TIP_COLOR, smoothstep(0.95, 1.03, y));
  scaleColor(material, 0.92);
  material.roughness = 0.62;
  material.height = 0.00012 * powder;
};

export const ECHEVERIA_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0.1, 0, 0], [0.135, 0.16, 0.16], [0.185, 0.33, 0.33], [0.24, 0.49, 0.49], [0.275, 0.63, 0.63], [0.272, 0.745, 0.745],
    [0.228, 0.835, 0.835], [0.15, 0.905, 0.905], [0.068, 0.955, 0.955], [0.02, 0.995, 0.995], [0, 1.03, 1.03],
  ]),
  surface,
  cup: 1.05,
  warp: 0.006,
  thickness: 0.062,
  columnCount: 20,
  rowCount: 36,
};
