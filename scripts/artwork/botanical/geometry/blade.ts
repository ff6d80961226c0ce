import type { Vector3 } from 'three';

import type { Rgb } from '../math/color';
import { noise2D } from '../math/noise';
import { getLength, TAU } from '../math/scalar';
import type { Cutout, Mesh, Surface } from '../renderer/types';
import { createGridMesh } from './grid';
import type { Outline } from './outline';
import { createSpine, type SpinePose } from './spine';

/** Out-of-plane shape, in units of the leaf length. */
interface BladeRelief {
  /** Slope at which the two halves rise from the midrib. */
  fold?: number;
  /** Curvature across the blade; negative values turn the margins down. */
  cup?: number;
  /** Amplitude of the waves along the margin. */
  ripple?: number;
  /** Amplitude of broad, irregular undulation. */
  warp?: number;
  /** Half the thickness of a fleshy blade at its centre. */
  thickness?: number;
}

/** What all leaves of one species share. */
export interface LeafType extends BladeRelief {
  outline: Outline;
  surface: Surface;
  cutout?: Cutout;
  /** How far lines of constant `v` curve towards the tip. */
  veinCurvature?: number;
  /** Relative difference in width between the halves. */
  asymmetry?: number;
  rippleCount?: number;
  columnCount: number;
  rowCount: number;
}

export interface BladePose extends SpinePose, BladeRelief {
  widthScale?: number;
  seed?: number;
  tint?: Rgb;
  /** Multiplies the mesh resolution. */
  detail?: number;
}

export interface Blade {
  meshes: Mesh[];
  /** Position on the upper side; see `SurfacePoint` for `u` and `v`. */
  getPosition(u: number, v: number): Vector3;
  getNormal(u: number, v: number): Vector3;
}

const EPSILON = 0.002;

/** Maps (`u`, `v`) to `x` and `y` on the flattened leaf. */
export function getFlatPoint(
  type: LeafType,
  u: number,
  v: number,
): [number, number] {
  const [marginX, marginY, midribY] = type.outline(v);
  const reach = Math.abs(u);
  const rise = marginY - midribY;
  const bow =
    (type.veinCurvature ?? 0) *
    reach *
    (1 - reach) *
    Math.min(1, v * 5, (1 - v) * 5);
  const x = marginX * reach + rise * bow * Math.min(1, marginX * 4);
  const y = midribY + rise * reach - marginX * bow;
  return [Math.sign(u) * x * (1 + Math.sign(u) * (type.asymmetry ?? 0)), y];
}

function getSpacing(type: LeafType, u: number, v: number): number {
  const [marginX, marginY, midribY] = type.outline(v);
  const [x0, y0] = getFlatPoint(type, Math.abs(u), Math.max(0, v - EPSILON));
  const [x1, y1] = getFlatPoint(type, Math.abs(u), Math.min(1, v + EPSILON));
  const rise = marginY - midribY;
  const veinLength = getLength(marginX, rise);
  const crossProduct = Math.abs(marginX * (y1 - y0) - rise * (x1 - x0));
  return veinLength < 1e-6 ? 1 : crossProduct / veinLength / (2 * EPSILON);
}

/** Builds a leaf blade or petal. Relief values in `pose` override those of `type`. */
export function createBlade(type: LeafType, pose: BladePose): Blade {
  const {
    fold = 0,
    cup = 0,
    ripple = 0,
    warp = 0,
    thickness = 0,
    rippleCount = 4,
  } = { ...type, ...pose };
  const { length, widthScale = 1, seed = 0, detail = 1 } = pose;
  const rowCount = Math.ceil(type.rowCount * detail);
  const columnCount = 2 * Math.ceil((type.columnCount * detail) / 2);
  const spine = createSpine(pose, rowCount * 3);

  const getSheetPosition = (u: number, v: number, sheet: 1 | -1) => {
    const [flatX, y] = getFlatPoint(type, u, v);
    const x = flatX * widthScale;
    const taper = Math.sqrt(Math.max(0, Math.sin(Math.PI * v)));
    const wavePhase =
      v * rippleCount * TAU +
      seed +
      Math.sign(u) +
      1.5 * noise2D(v * 3, seed + Math.sign(u));
    const elevation =
      fold * getLength(x, 0.008) +
      cup * x * x +
      ripple * u * u * taper * Math.sin(wavePhase) +
      warp * noise2D(x * 2 + seed, y * 2) * Math.min(1, getLength(x, y) * 3) +
      sheet * thickness * taper * Math.max(0, 1 - u * u) ** 0.6;
    const { position, side, normal } = spine(y);
    return position
      .addScaledVector(side, x * length)
      .addScaledVector(normal, (elevation - fold * 0.008) * length);
  };

  const createSheet = (sheet: 1 | -1) =>
    createGridMesh({
      columnCount,
      rowCount,
      surface: type.surface,
      cutout: type.cutout,
      tint: pose.tint,
      scale: length,
      seed,
      getVertex(columnFraction, v) {
        const linearU = columnFraction * 2 - 1;
        // A fleshy blade curves most at its margin and needs more columns there.
        const u = thickness > 0 ? Math.sin((linearU * Math.PI) / 2) : linearU;
        const [x, y] = getFlatPoint(type, u, v);
        return {
          position: getSheetPosition(u, v, sheet),
          coordinates: [u, v, x, y, getSpacing(type, u, v)],
        };
      },
    });

  const getPosition = (u: number, v: number) => getSheetPosition(u, v, 1);
  return {
    meshes:
      thickness > 0 ? [createSheet(1), createSheet(-1)] : [createSheet(1)],
    getPosition,
    getNormal(u, v) {
      const center = getPosition(u, v);
      const across = getPosition(u + EPSILON, v).sub(center);
      return across.cross(getPosition(u, v + EPSILON).sub(center)).normalize();
    },
  };
}
