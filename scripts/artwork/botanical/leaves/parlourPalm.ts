import type { FrondType } from '../geometry/frond';
import { createStrapOutline } from '../geometry/outline';
import { mixColor, parseColor, setColor } from '../math/color';
import { noise2D } from '../math/noise';
import { gaussian, getPhaseDistance, lerp, smoothstep } from '../math/scalar';
import type { Surface } from '../renderer/types';
import { createStalkSurface } from '../surfaces/plain';
import {
  applyCells,
  applyMottling,
  applyUnderside,
  getDetailWeight,
} from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#377a2f');
const RIB_COLOR = parseColor('#8dba58');
const UNDERSIDE_COLOR = parseColor('#6a9e4e');
const DRY_COLOR = parseColor('#a57a42');

/** `dryFraction` is the share of the length that has browned from the tip. */
export function createPalmSurface(dryFraction: number): Surface {
  return (point, material) => {
    const { u, v, seed } = point;
    const midrib = gaussian(u, 0.06);
    const ribs =
      gaussian(getPhaseDistance(u * 2.5), 0.09) * getDetailWeight(point, 40);
    const fineRibs =
      gaussian(getPhaseDistance(u * 7.5), 0.2) * getDetailWeight(point, 130);
    setColor(material, BLADE_COLOR);
    material.roughness = 0.4;
    material.translucency = 0.6;
    applyMottling(point, material, 0.08);
    mixColor(material, RIB_COLOR, 0.4 * midrib + 0.29 * ribs + 0.12 * fineRibs);
    material.height +=
      0.002 * midrib +
      0.0012 *
        Math.cos(u * 5 * Math.PI) *
        Math.sin(v * Math.PI) *
        getDetailWeight(point, 40);
    applyCells(point, material, 150, 2.5);
    applyUnderside(point, material, UNDERSIDE_COLOR);
    if (dryFraction > 0) {
      mixColor(
        material,
        DRY_COLOR,
        smoothstep(
          -0.03,
          0.01,
          v - 1 + dryFraction * (1 + 0.5 * noise2D(seed, u)),
        ),
      );
    }
  };
}

export const PALM_FROND: FrondType = {
  leaflet: {
    outline: createStrapOutline([
      0.012, 0.042, 0.062, 0.072, 0.074, 0.069, 0.059, 0.045, 0.029, 0.013, 0,
    ]),
    surface: createPalmSurface(0),
    fold: -0.25,
    ripple: 0.003,
    columnCount: 4,
    rowCount: 14,
  },
  stalkSurface: createStalkSurface('#4f8233', '#74a844'),
  stalkRadius: 0.0065,
  pairCount: 11,
  leafletRange: [0.38, 1],
  leafletArch: 0.7,
  leafletSway: -0.18,
  getLeafletLength: fraction =>
    0.29 *
    lerp(0.8, 1, smoothstep(0, 0.3, fraction)) *
    (1 - 0.38 * fraction ** 2),
  getLeafletAngle: fraction => lerp(0.95, 0.2, fraction ** 2.5),
};
