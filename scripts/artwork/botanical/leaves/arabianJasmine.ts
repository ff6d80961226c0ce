import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, setColor } from '../math/color';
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

const BLADE_COLOR = parseColor('#2f7027');
const VEIN_COLOR = parseColor('#a3c765');
const UNDERSIDE_COLOR = parseColor('#86b062');
const VEIN_NET = {
  frequency: 13,
  color: VEIN_COLOR,
  opacity: 0.24,
  puckering: 0.018,
};
export const JASMINE_VEIN_COUNT = 7;

const surface: Surface = (point, material) => {
  const reach = Math.abs(point.u);
  const phase = getVeinPhase(point, JASMINE_VEIN_COUNT);
  const arch = Math.sin(getPhaseDistance(phase) * Math.PI);
  // Adjacent side veins join in a loop short of the margin.
  const loopReach = 0.74 + 0.14 * Math.sqrt(arch);
  const endFade =
    smoothstep(0.04, 0.12, point.v) * smoothstep(0.98, 0.88, point.v);
  const sideVein =
    gaussian(
      getVeinDistance(point, phase, JASMINE_VEIN_COUNT),
      0.0055 - 0.003 * reach,
    ) * smoothstep(0.8, 0.74, reach);
  const vein =
    Math.max(sideVein, 0.6 * gaussian(reach - loopReach, 0.009)) * endFade;
  const midrib = getMidribMask(point, 0.012);
  setColor(material, BLADE_COLOR);
  material.roughness = 0.37;
  material.translucency = 0.5;
  applyMottling(point, material, 0.1);
  applyVeinNet(point, material, VEIN_NET);
  material.height +=
    0.008 * arch * Math.sin(Math.min(1, reach / 0.9) * Math.PI) * endFade -
    0.003 * midrib -
    0.001 * vein;
  applyUnderside(point, material, UNDERSIDE_COLOR);
  mixColor(
    material,
    VEIN_COLOR,
    0.85 * midrib + 0.6 * vein + 0.5 * smoothstep(0.98, 1, reach),
  );
  applyCells(point, material, 125);
};

export const JASMINE_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0, 0, 0], [0.11, 0.035, 0.015], [0.22, 0.12, 0.05], [0.3, 0.25, 0.12], [0.335, 0.41, 0.22], [0.32, 0.57, 0.35],
    [0.27, 0.71, 0.49], [0.195, 0.825, 0.63], [0.115, 0.91, 0.77], [0.045, 0.97, 0.89], [0, 1, 1],
  ]),
  surface,
  veinCurvature: 0.4,
  fold: 0.28,
  cup: -0.55,
  ripple: 0.018,
  rippleCount: 3,
  warp: 0.016,
  columnCount: 10,
  rowCount: 24,
};
