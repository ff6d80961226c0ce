import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, setColor } from '../math/color';
import { gaussian, getPhaseDistance, smoothstep } from '../math/scalar';
import type { Surface } from '../renderer/types';
import {
  applyMottling,
  applyUnderside,
  getMidribMask,
  getVeinDistance,
  getVeinPhase,
} from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#2b6c31');
const VEIN_COLOR = parseColor('#aacb6c');
const UNDERSIDE_COLOR = parseColor('#7ba65c');
const VEIN_COUNT = 10;

const surface: Surface = (point, material) => {
  const reach = Math.abs(point.u);
  const phase = getVeinPhase(point, VEIN_COUNT);
  const vein =
    gaussian(getVeinDistance(point, phase, VEIN_COUNT), 0.005) * (1 - reach);
  const midrib = getMidribMask(point, 0.014);
  setColor(material, BLADE_COLOR);
  material.roughness = 0.35;
  material.translucency = 0.5;
  applyMottling(point, material, 0.1);
  material.height +=
    0.005 *
    Math.sin(getPhaseDistance(phase) * Math.PI) *
    Math.sin(reach * Math.PI) *
    Math.sin(point.v * Math.PI);
  applyUnderside(point, material, UNDERSIDE_COLOR);
  mixColor(
    material,
    VEIN_COLOR,
    0.9 * midrib + 0.5 * vein + 0.5 * smoothstep(0.96, 1, reach),
  );
};

/** A pointed oval that belongs to no species of the catalogue. */
export const YOUNG_PLANT_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0, 0, 0], [0.09, 0.05, 0.02], [0.18, 0.14, 0.07], [0.245, 0.27, 0.15], [0.27, 0.41, 0.26], [0.26, 0.55, 0.39],
    [0.22, 0.68, 0.52], [0.155, 0.79, 0.65], [0.08, 0.875, 0.78], [0.025, 0.94, 0.89], [0, 1.02, 1.02],
  ]),
  surface,
  veinCurvature: 0.3,
  fold: 0.3,
  cup: -0.6,
  ripple: 0.018,
  warp: 0.012,
  columnCount: 14,
  rowCount: 40,
};
