import type { LeafType } from '../geometry/blade';
import { interpolateOutline } from '../geometry/outline';
import { mixColor, parseColor, setColor } from '../math/color';
import { hashIntegers } from '../math/random';
import {
  gaussian,
  getLength,
  getPhaseDistance,
  smoothstep,
} from '../math/scalar';
import type { Cutout, Surface } from '../renderer/types';
import {
  applyCells,
  applyMottling,
  applyUnderside,
  applyVeinNet,
  getMidribMask,
  getVeinDistance,
  getVeinPhase,
} from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#1d5828');
const INNER_COLOR = parseColor('#347637');
const VEIN_COLOR = parseColor('#80ad52');
const RIM_COLOR = parseColor('#6ea447');
const UNDERSIDE_COLOR = parseColor('#6a9a52');
const VEIN_NET = {
  frequency: 30,
  color: parseColor('#5c9845'),
  opacity: 0.2,
  puckering: 0.006,
};
const VEIN_COUNT = 10;
const FIRST_SLIT = 3;
const LAST_SLIT = 8;

/** Signed distance to the nearest slit or hole, in units of the vein interval. */
const getOpeningDistance: Cutout = (u, v, seed) => {
  const phase = getVeinPhase({ u, v, seed }, VEIN_COUNT);
  const gapIndex = Math.floor(phase);
  if (gapIndex < FIRST_SLIT || gapIndex > LAST_SLIT) {
    return 1;
  }
  const variation = hashIntegers(gapIndex + (u < 0 ? 20 : 0), seed);
  const reach = Math.abs(u);
  const offset = phase - gapIndex - 0.5;
  const hasHole =
    gapIndex > FIRST_SLIT && gapIndex < LAST_SLIT && variation > 0.15;
  const slitStart = (hasHole ? 0.44 : 0.36) + 0.12 * variation;
  // The slit opens most on its tip side, so that each lobe ends in a forward-swept point.
  const flare =
    Math.max(0, (reach - 0.55) / 0.45) ** 4 * (offset > 0 ? 0.36 : 0.14);
  const slitWidth =
    0.085 +
    0.03 * gaussian(reach - slitStart - 0.08, 0.18) +
    0.03 * reach +
    flare;
  const slit =
    getLength(offset, Math.max(0, slitStart - reach) * 2.2) - slitWidth;
  const hole =
    getLength(offset, (reach - 0.17 - 0.06 * variation) * 1.7) -
    0.07 -
    0.07 * variation;
  return hasHole ? Math.min(slit, hole) : slit;
};

const surface: Surface = (point, material) => {
  const reach = Math.abs(point.u);
  const phase = getVeinPhase(point, VEIN_COUNT);
  const veinDistance = getVeinDistance(point, phase, VEIN_COUNT);
  const veinFade =
    smoothstep(0.97, 0.88, point.v) * smoothstep(0.04, 0.08, point.v);
  const midrib = getMidribMask(point, 0.014);
  setColor(material, BLADE_COLOR);
  material.roughness = 0.38;
  material.translucency = 0.4;
  mixColor(
    material,
    INNER_COLOR,
    0.5 * gaussian(point.x, 0.2) +
      0.4 * gaussian(veinDistance, 0.016) * veinFade,
  );
  applyMottling(point, material, 0.11);
  applyVeinNet(point, material, VEIN_NET);
  mixColor(
    material,
    VEIN_COLOR,
    0.5 *
      gaussian(veinDistance, 0.005 - 0.0036 * reach) *
      veinFade *
      (1 - 0.6 * reach),
  );
  mixColor(material, VEIN_COLOR, midrib * 0.9);
  const openingRim = gaussian(
    getOpeningDistance(point.u, point.v, point.seed),
    0.018,
  );
  mixColor(
    material,
    RIM_COLOR,
    0.7 * Math.max(openingRim, smoothstep(0.988, 1, reach)),
  );
  const quilting =
    Math.sin(getPhaseDistance(phase) * Math.PI) *
    point.spacing *
    veinFade *
    smoothstep(0, 0.2, reach);
  material.height += 0.0045 * quilting + 0.003 * midrib;
  applyCells(point, material, 170);
  applyUnderside(point, material, UNDERSIDE_COLOR);
};

export const MONSTERA_LEAF: LeafType = {
  // prettier-ignore
  outline: interpolateOutline([
    [0, 0, 0], [0.07, -0.18, 0], [0.26, -0.26, 0], [0.45, -0.14, 0.015], [0.55, 0.07, 0.07], [0.57, 0.29, 0.17],
    [0.52, 0.5, 0.3], [0.43, 0.68, 0.45], [0.3, 0.82, 0.61], [0.14, 0.92, 0.79], [0, 1.02, 1.02],
  ]),
  surface,
  cutout: getOpeningDistance,
  veinCurvature: 0.34,
  fold: 0.14,
  cup: -0.36,
  ripple: 0.016,
  warp: 0.018,
  columnCount: 24,
  rowCount: 64,
};
