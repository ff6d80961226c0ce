import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, setColor } from '../math/color';
import { fractalNoise, noise2D } from '../math/noise';
import { gaussian, getPhaseDistance, smoothstep } from '../math/scalar';
import type { Surface } from '../renderer/types';
import {
  applyCells,
  applyMottling,
  applyUnderside,
  applyVeinNet,
  getMidribMask,
  getVeinDistance,
  getVeinPhase,
} from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#27682a');
const LIME_COLOR = parseColor('#82ab3c');
const GOLD_COLOR = parseColor('#e0d571');
const VEIN_COLOR = parseColor('#8dba55');
const UNDERSIDE_COLOR = parseColor('#83ad5c');
const VEIN_NET = {
  frequency: 26,
  color: VEIN_COLOR,
  opacity: 0.1,
  puckering: 0.008,
};
const VEIN_COUNT = 7;

/** `marbling` runs from 0 (plain green) to 1. */
function createSurface(marbling: number): Surface {
  return (point, material) => {
    const { u, v, seed } = point;
    const reach = Math.abs(u);
    const phase = getVeinPhase(point, VEIN_COUNT);
    const half = seed + (u < 0 ? 50 : 0);
    const sector = noise2D(v * 3 + half, reach * 0.5);
    const streaks = fractalNoise(v * 19 + half, reach * 1.7, 5);
    const flecks = noise2D(v * 120, reach * 24 + half);
    const variegation =
      0.6 * sector + 0.6 * streaks + 0.08 * flecks - 0.1 - (1 - marbling) * 1.5;
    setColor(material, BLADE_COLOR);
    material.roughness = 0.35;
    material.translucency = 0.35;
    mixColor(
      material,
      LIME_COLOR,
      0.25 * smoothstep(-0.3, 0.1, variegation) +
        0.6 * smoothstep(0.1, 0.17, variegation),
    );
    mixColor(material, GOLD_COLOR, smoothstep(0.3, 0.42, variegation));
    applyMottling(point, material, 0.08);
    applyVeinNet(point, material, VEIN_NET);
    const midrib = getMidribMask(point, 0.012);
    const vein =
      gaussian(getVeinDistance(point, phase, VEIN_COUNT), 0.0035) * (1 - reach);
    mixColor(
      material,
      VEIN_COLOR,
      0.7 * midrib + 0.4 * vein + 0.6 * smoothstep(0.98, 1, reach),
    );
    const quilting =
      Math.sin(getPhaseDistance(phase) * Math.PI) *
      Math.sin(reach * Math.PI) *
      Math.sin(v * Math.PI);
    material.height += 0.0045 * quilting - 0.004 * midrib;
    applyCells(point, material, 150);
    applyUnderside(point, material, UNDERSIDE_COLOR);
  };
}

export const POTHOS_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0, 0, 0], [0.08, -0.06, 0], [0.21, -0.065, 0.005], [0.33, 0.04, 0.03], [0.385, 0.21, 0.08], [0.37, 0.4, 0.18],
    [0.305, 0.57, 0.31], [0.21, 0.72, 0.47], [0.11, 0.84, 0.65], [0.04, 0.93, 0.84], [0, 1.02, 1.02],
  ]),
  surface: createSurface(1),
  veinCurvature: 0.35,
  asymmetry: 0.07,
  fold: 0.26,
  cup: -0.6,
  ripple: 0.014,
  rippleCount: 2.5,
  warp: 0.02,
  columnCount: 14,
  rowCount: 32,
};

/** A leaf without marbling, on which pale symptoms stay visible. */
export const GREEN_POTHOS_LEAF: LeafType = {
  ...POTHOS_LEAF,
  surface: createSurface(0),
};
