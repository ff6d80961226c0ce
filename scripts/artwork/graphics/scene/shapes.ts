import type { TripleIndex } from '../arrays';
import { sampleSpline } from '../math';
import {
  createSurface,
  type Material,
  type Model,
  transformModels,
} from './mesh';
import {
  addScaled,
  cross,
  getLength,
  getTangent,
  normalize,
  parseVectors,
  sampleCurve,
  subtract,
  type Vector,
} from './vector';

export const FULL_TURN = Math.PI * 2;

function getSphereDirection(u: number, v: number): Vector {
  const latitude = (v - 0.5) * Math.PI * 0.9999;
  // The seam at u = 0 faces away from the viewer.
  return [
    -Math.sin(u * FULL_TURN) * Math.cos(latitude),
    Math.sin(latitude),
    -Math.cos(u * FULL_TURN) * Math.cos(latitude),
  ];
}

export function createEllipsoid(
  center: Vector,
  radii: number | Vector,
  material: Material,
): Model {
  const isSmall = typeof radii === 'number' && radii < 0.06;
  const sphere = createSurface(
    isSmall ? 11 : 41,
    isSmall ? 7 : 25,
    material,
    getSphereDirection,
  );
  return transformModels({ position: center, scale: radii }, sphere);
}

/** Revolves the spline through `profile` (`'radius,y …'`) around the y axis. */
export function createLathe(profile: string, material: Material): Model {
  const points = parseVectors(profile);
  return createSurface(73, points.length * 6, material, (u, v) => {
    const [radius, y] = sampleCurve(points, v);
    return [
      -Math.sin(u * FULL_TURN) * radius,
      y,
      -Math.cos(u * FULL_TURN) * radius,
    ];
  });
}

/** A tube with round ends whose radius follows the spline through `radii`. */
export function createTube(
  points: string | Vector[],
  radii: number[],
  material: Material,
): Model {
  const path = typeof points === 'string' ? parseVectors(points) : points;
  const tube = createSurface(
    17,
    Math.max(24, path.length * 4),
    material,
    (u, v) => {
      const tangent = getTangent(path, v);
      const side = normalize(cross(tangent, [0.02, 0.03, 1]));
      const radius = sampleSpline(radii, v);
      const center = addScaled(
        sampleCurve(path, v),
        side,
        Math.sin(u * FULL_TURN) * radius,
      );
      return addScaled(
        center,
        cross(tangent, side),
        Math.cos(u * FULL_TURN) * radius,
      );
    },
  );
  const capMaterials = [0, 1].map(end => ({
    ...material,
    getColor: () => material.getColor(0, end, sampleCurve(path, end)),
  }));
  const caps = capMaterials.flatMap((capMaterial, end) =>
    createEllipsoid(
      sampleCurve(path, end),
      sampleSpline(radii, end),
      capMaterial,
    ),
  );
  return [...tube, ...caps];
}

/** A torus that faces the viewer. */
export function createRing(
  center: Vector,
  radius: number,
  thickness: number,
  material: Material,
): Model {
  return createSurface(73, 17, material, (u, v) => {
    const distance = radius + Math.cos(v * FULL_TURN) * thickness;
    return addScaled(center, [
      Math.sin(u * FULL_TURN) * distance,
      -Math.cos(u * FULL_TURN) * distance,
      Math.sin(v * FULL_TURN) * thickness,
    ]);
  });
}

export function createRoundedBox(
  center: Vector,
  size: Vector,
  cornerRadius: number,
  material: Material,
): Model {
  // With even vertex counts between the axes, each octant of a sphere moves to one corner.
  const box = createSurface(33, 18, material, (u, v) => {
    const direction = getSphereDirection(u + 1 / 64, v);
    const getCoordinate = (axis: TripleIndex) =>
      direction[axis] * cornerRadius +
      Math.sign(direction[axis]) * (size[axis] / 2 - cornerRadius);
    const isPole = v === 0 || v === 1;
    return isPole
      ? [0, getCoordinate(1), 0]
      : [getCoordinate(0), getCoordinate(1), getCoordinate(2)];
  });
  return transformModels({ position: center }, box);
}

export interface Lobe {
  center: Vector;
  radii: Vector;
}

/** Returns the outermost point of the smooth union of `lobes` along `direction` from the origin. */
export function projectOntoBlob(
  lobes: Lobe[],
  blendRadius: number,
  direction: Vector,
): Vector {
  let point = addScaled([0, 0, 0], normalize(direction), 2);
  for (let step = 0; step < 48; step++) {
    let weight = 0;
    for (const { center, radii } of lobes) {
      const [x, y, z] = subtract(point, center);
      const distance =
        (getLength([x / radii[0], y / radii[1], z / radii[2]]) - 1) *
        Math.min(...radii);
      weight += Math.exp(-distance / blendRadius);
    }
    point = addScaled(
      point,
      normalize(direction),
      Math.log(weight) * blendRadius,
    );
  }
  return point;
}

/** The smooth union of `lobes`, which must be star-shaped around the origin. */
export function createBlob(
  lobes: Lobe[],
  blendRadius: number,
  material: Material,
): Model {
  return createSurface(141, 91, material, (u, v) =>
    projectOntoBlob(lobes, blendRadius, getSphereDirection(u, v)),
  );
}
