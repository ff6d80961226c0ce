import { mixColor, parseColor, type Rgb, scaleColor } from '../math/color';
import { getVoronoiCell, noise2D } from '../math/noise';
import { hashIntegers } from '../math/random';
import { gaussian, getPhaseDistance, smoothstep } from '../math/scalar';
import type { Material, SurfacePoint } from '../renderer/types';

const PORE_COLOR = parseColor('#cfe3b4');

/** Fades detail with `frequency` features per unit from 1 to 0 as it nears the sample size. */
export function getDetailWeight(
  point: SurfacePoint,
  frequency: number,
): number {
  return smoothstep(0.25, 0.12, point.footprint * frequency);
}

/** Position among `count` side veins, with a vein at each integer. The two halves alternate. */
export function getVeinPhase(
  { u, v, seed }: Pick<SurfacePoint, 'u' | 'v' | 'seed'>,
  count: number,
): number {
  const halfOffset = u < 0 ? 0.35 : 0;
  return (
    v * count + halfOffset + 0.14 * Math.sin(v * 11 + seed + halfOffset * 9)
  );
}

/** Distance to the nearest of `count` side veins in leaf units. */
export function getVeinDistance(
  point: SurfacePoint,
  phase: number,
  count: number,
): number {
  return (getPhaseDistance(phase) * point.spacing) / count;
}

/** Coverage of the midrib, which narrows from `baseWidth` towards the tip. */
export function getMidribMask(point: SurfacePoint, baseWidth: number): number {
  const width = baseWidth * Math.max(0.15, 1 - 0.85 * point.y);
  return gaussian(point.x, width) * smoothstep(-0.025, 0, point.y);
}

/** Varies brightness and gloss in broad, soft patches. */
export function applyMottling(
  point: SurfacePoint,
  material: Material,
  strength: number,
): void {
  const broad = noise2D(point.x * 3 + point.seed, point.y * 3);
  const fine = noise2D(point.x * 19, point.y * 19 + point.seed);
  scaleColor(material, 1 + strength * (broad + 0.35 * fine));
  material.r *= 1 + strength * broad * 0.6;
  material.roughness += fine * 0.02;
  material.height += fine * 0.00022;
}

export interface VeinNet {
  /** Meshes per leaf length. */
  frequency: number;
  color: Rgb;
  opacity: number;
  /** Height of the tissue between veins, relative to the mesh size. */
  puckering: number;
}

/** Adds tertiary veins and, within their meshes, a finer net. */
export function applyVeinNet(
  point: SurfacePoint,
  material: Material,
  net: VeinNet,
): void {
  const weight = getDetailWeight(point, net.frequency * 1.5);
  if (weight === 0) {
    return;
  }
  const scaledX = point.x * net.frequency + point.seed;
  const scaledY = point.y * net.frequency;
  const x = scaledX + 0.13 * noise2D(scaledX * 1.4, scaledY * 1.4);
  const y = scaledY + 0.13 * noise2D(scaledY * 1.4, scaledX * 1.4 + 40);
  const { borderDistance } = getVoronoiCell(x, y);
  mixColor(
    material,
    net.color,
    gaussian(borderDistance, 0.04) * net.opacity * weight,
  );
  material.height +=
    (smoothstep(-0.1, 0.6, borderDistance) * net.puckering * weight) /
    net.frequency;

  const fineWeight = getDetailWeight(point, net.frequency * 8);
  if (fineWeight > 0) {
    const fineVein =
      gaussian(getVoronoiCell(x * 3.3, y * 3.3).borderDistance, 0.08) *
      fineWeight;
    mixColor(material, net.color, fineVein * net.opacity * 0.55);
    material.height -= (fineVein * 0.003) / net.frequency;
  }
}

/** Adds domed skin cells and scattered pores. `elongation` stretches cells along the leaf. */
export function applyCells(
  point: SurfacePoint,
  material: Material,
  frequency: number,
  elongation = 1,
): void {
  const weight = getDetailWeight(point, frequency);
  if (weight === 0) {
    return;
  }
  const cell = getVoronoiCell(
    point.x * frequency,
    (point.y * frequency) / elongation,
  );
  const dome = smoothstep(0, 0.45, cell.borderDistance);
  scaleColor(
    material,
    1 + weight * (0.2 * (dome - 0.6) + 0.12 * (cell.value - 0.5)),
  );
  material.height += (dome * weight * 0.021) / frequency;
  if (cell.value > 0.975) {
    const ring = gaussian(cell.centerDistance - 0.26, 0.12);
    mixColor(material, PORE_COLOR, ring * weight * 0.22);
    scaleColor(
      material,
      1 - 0.4 * weight * gaussian(cell.centerDistance, 0.13),
    );
  }
}

/** Coverage of round specks in a fraction `density` of the cells of a grid with `frequency`. */
export function getSpeckMask(
  point: SurfacePoint,
  frequency: number,
  density: number,
  radius = 0.25,
): number {
  const cell = getVoronoiCell(
    point.x * frequency + 31,
    point.y * frequency + point.seed,
  );
  if (cell.value > density) {
    return 0;
  }
  const speckRadius =
    radius * (0.45 + 0.55 * hashIntegers(Math.floor(cell.value * 1e6), 3));
  return smoothstep(speckRadius * 1.25, speckRadius * 0.7, cell.centerDistance);
}

/** Turns the underside of a leaf paler and matt, with its veins raised. */
export function applyUnderside(
  point: SurfacePoint,
  material: Material,
  color: Rgb,
  amount = 0.55,
): void {
  if (point.isBackFace) {
    mixColor(material, color, amount);
    material.height *= -1;
    material.roughness = 0.58;
  }
}
