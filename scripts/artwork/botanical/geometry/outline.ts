import { CatmullRomCurve3 } from 'three';

import { vec3 } from '../math/vector';

/**
 * One side vein of a flat leaf of length 1: it leaves the midrib at `midribY`
 * and reaches the right margin at (`x`, `y`).
 */
export type OutlinePoint = readonly [x: number, y: number, midribY: number];

/** Maps `v`, from the base (0) to the tip (1), to a side vein. */
export type Outline = (v: number) => OutlinePoint;

/** A smooth outline through `points`, which are evenly spaced in `v`. */
export function interpolateOutline(points: OutlinePoint[]): Outline {
  const curve = new CatmullRomCurve3(
    points.map(point => vec3(...point)),
    false,
    'catmullrom',
  );
  return v => {
    const { x, y, z } = curve.getPoint(v);
    return [Math.max(0, x), y, z];
  };
}

/** An outline for parallel-veined leaves, through evenly spaced `halfWidths`. */
export function createStrapOutline(halfWidths: number[]): Outline {
  const lastIndex = halfWidths.length - 1;
  return interpolateOutline(
    halfWidths.map((halfWidth, index) => [
      halfWidth,
      index / lastIndex,
      index / lastIndex,
    ]),
  );
}
