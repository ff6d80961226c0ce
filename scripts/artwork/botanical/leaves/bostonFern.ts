import type { FrondType } from '../geometry/frond';
import { createStrapOutline } from '../geometry/outline';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import {
  gaussian,
  getLength,
  getPhaseDistance,
  lerp,
  smoothstep,
} from '../math/scalar';
import type {
  Cutout,
  Material,
  Surface,
  SurfacePoint,
} from '../renderer/types';
import { createStalkSurface } from '../surfaces/plain';
import {
  applyCells,
  applyMottling,
  getDetailWeight,
  getMidribMask,
} from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#4f8d33');
const UNDERSIDE_COLOR = parseColor('#84b356');
const VEIN_COLOR = parseColor('#2f6424');
const SORUS_COLOR = parseColor('#6b3a18');
const SORUS_COVER_COLOR = parseColor('#c59a5a');
const TOOTH_COUNT = 17;
const SORUS_COUNT = 11;
const SORUS_RADIUS = 0.027;

/** Fine teeth, and an ear at the base of the edge that faces the frond's tip. */
const cutMargin: Cutout = (u, v, seed) => {
  const tooth = (v * TOOTH_COUNT) % 1;
  const earCut = u * seed > 0 ? 0.3 * smoothstep(0.2, 0.04, v) : 0;
  return (
    0.9 +
    0.1 * Math.min(tooth / 0.75, (1 - tooth) / 0.25) -
    earCut -
    Math.abs(u)
  );
};

/** Two rows of spore cases under kidney-shaped covers. */
function applySori(point: SurfacePoint, material: Material): void {
  const index = Math.round(point.v * SORUS_COUNT);
  if (index < 2 || index > SORUS_COUNT - 2) {
    return;
  }
  const along = point.v - index / SORUS_COUNT;
  const across =
    Math.abs(point.x) * (1 - 0.58 / Math.max(0.01, Math.abs(point.u)));
  const distance = getLength(along, across) / SORUS_RADIUS;
  if (distance < 1.3 && Math.abs(point.u) > 0.15) {
    const notch = smoothstep(
      0.25,
      0.42,
      getLength(along + SORUS_RADIUS * 0.45, across) / SORUS_RADIUS,
    );
    mixColor(material, SORUS_COLOR, smoothstep(1.1, 0.9, distance));
    mixColor(
      material,
      SORUS_COVER_COLOR,
      0.75 * smoothstep(0.72, 0.55, distance) * notch,
    );
    material.height += 0.012 * smoothstep(1.2, 0.2, distance);
  }
}

function createSurface(isFertile: boolean): Surface {
  return (point, material) => {
    const reach = Math.abs(point.u);
    const phase = (point.v - 0.8 * Math.abs(point.x)) * TOOTH_COUNT;
    const forkOffset = 0.25 * smoothstep(0.15, 0.6, reach);
    const vein =
      gaussian(getPhaseDistance(phase) - forkOffset, 0.07) *
      getDetailWeight(point, 40);
    const midrib = getMidribMask(point, 0.013);
    setColor(material, isFertile ? UNDERSIDE_COLOR : BLADE_COLOR);
    material.roughness = 0.48;
    material.translucency = 0.7;
    applyMottling(point, material, 0.07);
    scaleColor(material, 0.9 + 0.25 * point.v);
    mixColor(material, VEIN_COLOR, 0.7 * midrib + 0.4 * vein);
    material.height -= 0.004 * midrib + 0.0007 * vein;
    applyCells(point, material, 60);
    if (isFertile) {
      applySori(point, material);
    }
  };
}

export const FERN_FROND: FrondType = {
  leaflet: {
    outline: createStrapOutline([
      0.07, 0.17, 0.142, 0.135, 0.13, 0.122, 0.112, 0.098, 0.08, 0.053, 0,
    ]),
    surface: createSurface(false),
    cutout: cutMargin,
    fold: 0.12,
    ripple: 0.014,
    columnCount: 2,
    rowCount: 10,
  },
  stalkSurface: createStalkSurface('#5d5a28', '#74a03c'),
  stalkRadius: 0.0045,
  pairCount: 31,
  leafletRange: [0.1, 1],
  leafletArch: 0.5,
  leafletSway: 0.25,
  getLeafletLength: fraction =>
    0.118 *
    lerp(0.6, 1, smoothstep(0, 0.25, fraction)) *
    (1 - 0.86 * fraction ** 3),
  getLeafletAngle: fraction => lerp(1.55, 1.25, fraction ** 3),
};

/** The underside of a frond that bears spores. */
export const FERTILE_FERN_FROND: FrondType = {
  ...FERN_FROND,
  leaflet: { ...FERN_FROND.leaflet, surface: createSurface(true) },
};
