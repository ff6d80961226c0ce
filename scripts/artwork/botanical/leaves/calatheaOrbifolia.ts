import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { noise2D } from '../math/noise';
import { gaussian, getPhaseDistance, smoothstep, TAU } from '../math/scalar';
import type { Surface } from '../renderer/types';
import {
  applyCells,
  applyMottling,
  applyUnderside,
  getDetailWeight,
  getMidribMask,
  getVeinPhase,
} from '../surfaces/tissue';

const STRIPE_COLOR = parseColor('#24632f');
const BAND_COLOR = parseColor('#88b08a');
const MARGIN_COLOR = parseColor('#3b7d3a');
const MIDRIB_COLOR = parseColor('#7aa84f');
const UNDERSIDE_COLOR = parseColor('#8fb57c');
const BAND_COUNT = 11;
const RIBS_PER_BAND = 14;

const surface: Surface = (point, material) => {
  const reach = Math.abs(point.u);
  const phase = getVeinPhase(point, BAND_COUNT);
  const feathering = noise2D(phase * 20, point.u * 3 + point.seed);
  const stripeDistance = getPhaseDistance(phase) + 0.02 * feathering;
  const stripeWidth =
    0.19 - 0.08 * reach + 0.12 * smoothstep(0.1, 0, Math.abs(point.x));
  const hairline =
    gaussian(getPhaseDistance(phase + 0.5), 0.045) *
    smoothstep(0.3, 0.85, reach);
  setColor(material, STRIPE_COLOR);
  material.roughness = 0.42;
  material.translucency = 0.45;
  mixColor(
    material,
    BAND_COLOR,
    smoothstep(stripeWidth - 0.04, stripeWidth + 0.06, stripeDistance) *
      (1 - 0.7 * hairline),
  );
  mixColor(
    material,
    MARGIN_COLOR,
    smoothstep(0.9, 0.985, reach + 0.025 * feathering),
  );
  applyMottling(point, material, 0.07);
  const midrib = getMidribMask(point, 0.012);
  mixColor(material, MIDRIB_COLOR, midrib + 0.6 * smoothstep(0.99, 1, reach));
  const ribs =
    Math.cos(phase * RIBS_PER_BAND * TAU) *
    getDetailWeight(point, BAND_COUNT * RIBS_PER_BAND) *
    (1 - midrib);
  scaleColor(material, 1 + 0.05 * ribs);
  material.height +=
    0.00011 * ribs -
    0.0022 * Math.cos(phase * TAU) * smoothstep(0, 0.25, reach) -
    0.003 * midrib;
  applyCells(point, material, 190);
  applyUnderside(point, material, UNDERSIDE_COLOR, 0.7);
};

export const CALATHEA_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0, 0, 0], [0.13, -0.005, 0.005], [0.26, 0.06, 0.025], [0.365, 0.18, 0.06], [0.425, 0.34, 0.12], [0.435, 0.51, 0.21],
    [0.395, 0.67, 0.33], [0.32, 0.8, 0.47], [0.215, 0.9, 0.63], [0.09, 0.96, 0.81], [0, 1.01, 1.01],
  ]),
  surface,
  veinCurvature: 0.5,
  asymmetry: 0.03,
  fold: 0.17,
  cup: -0.45,
  ripple: 0.016,
  rippleCount: 6,
  warp: 0.014,
  columnCount: 20,
  rowCount: 56,
};
