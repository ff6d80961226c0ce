import { getElement, type TripleIndex } from '../arrays';
import { sampleSpline } from '../math';

/** x points right, y up and z towards the viewer. */
export type Vector = readonly [x: number, y: number, z: number];

export function addScaled(
  origin: Vector,
  direction: Vector,
  factor = 1,
): Vector {
  return [
    origin[0] + direction[0] * factor,
    origin[1] + direction[1] * factor,
    origin[2] + direction[2] * factor,
  ];
}

export function subtract(left: Vector, right: Vector): Vector {
  return addScaled(left, right, -1);
}

export function dot(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function cross(left: Vector, right: Vector): Vector {
  return [
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ];
}

export function getLength(vector: Vector): number {
  return Math.sqrt(dot(vector, vector));
}

export function normalize(vector: Vector): Vector {
  return addScaled([0, 0, 0], vector, 1 / (getLength(vector) || 1));
}

/** Parses `'x,y,z x,y,z …'`; an omitted z is 0. */
export function parseVectors(vectors: string): Vector[] {
  return vectors.split(' ').map(components => {
    const coordinates = components.split(',').map(Number);
    return [
      getElement(coordinates, 0),
      getElement(coordinates, 1),
      coordinates[2] ?? 0,
    ];
  });
}

export function sampleCurve(path: readonly Vector[], ratio: number): Vector {
  const sampleAxis = (axis: TripleIndex) =>
    sampleSpline(
      path.map(point => point[axis]),
      ratio,
    );
  return [sampleAxis(0), sampleAxis(1), sampleAxis(2)];
}

export function getTangent(path: readonly Vector[], ratio: number): Vector {
  return normalize(
    subtract(sampleCurve(path, ratio + 0.01), sampleCurve(path, ratio - 0.01)),
  );
}
