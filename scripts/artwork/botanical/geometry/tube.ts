import {
  CatmullRomCurve3,
  CubicBezierCurve3,
  type Curve,
  type Vector3,
} from 'three';

import { lerp, TAU } from '../math/scalar';
import type { Mesh, Surface } from '../renderer/types';
import { createGridMesh } from './grid';

export interface TubeOptions {
  /** Radii at the start and the end, or a function of the fraction of the length. */
  radius: readonly [number, number] | ((fraction: number) => number);
  surface: Surface;
  sideCount?: number;
  segmentCount?: number;
  seed?: number;
}

export function createPath(points: Vector3[]): Curve<Vector3> {
  return new CatmullRomCurve3(points);
}

export function createBezierPath(
  ...points: [Vector3, Vector3, Vector3, Vector3]
): Curve<Vector3> {
  return new CubicBezierCurve3(...points);
}

/** Builds a stalk, root or hair along `path`. */
export function createTube(path: Curve<Vector3>, options: TubeOptions): Mesh {
  const { radius, surface, sideCount = 10, segmentCount = 32, seed } = options;
  const { normals, binormals } = path.computeFrenetFrames(segmentCount);
  const centers = path.getSpacedPoints(segmentCount);
  const length = path.getLength();
  return createGridMesh({
    columnCount: sideCount,
    rowCount: segmentCount,
    isClosed: true,
    surface,
    seed,
    getVertex(u, v) {
      const segment = Math.round(v * segmentCount);
      const localRadius =
        typeof radius === 'function'
          ? radius(v)
          : lerp(radius[0], radius[1], v);
      const position = centers[segment]!.clone()
        .addScaledVector(normals[segment]!, Math.cos(u * TAU) * localRadius)
        .addScaledVector(binormals[segment]!, Math.sin(u * TAU) * localRadius);
      return {
        position,
        coordinates: [u, v, (u - 0.5) * TAU * localRadius, v * length, length],
      };
    },
  });
}

/** A radius function that tapers from `start` to `end` and closes both ends with a dome. */
export function createCappedRadius(
  start: number,
  end: number,
  capFraction = 0.04,
): (fraction: number) => number {
  return fraction => {
    const capDepth = Math.max(
      0,
      1 - Math.min(fraction, 1 - fraction) / capFraction,
    );
    return (
      lerp(start, end, fraction) *
      Math.sqrt(Math.max(0, 1 - capDepth * capDepth))
    );
  };
}

/** A thin, low-resolution tube through `points`, for hairs, legs and threads. */
export function createFilament(
  points: Vector3[],
  radius: number,
  surface: Surface,
): Mesh {
  const path = createPath(points);
  path.arcLengthDivisions = 12;
  return createTube(path, {
    radius: [radius, radius * 0.55],
    surface,
    sideCount: 4,
    segmentCount: points.length * 2,
  });
}
