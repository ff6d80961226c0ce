import type { Vector3 } from 'three';

import { noise3D } from '../math/noise';
import { TAU } from '../math/scalar';
import { getBasis, vec3 } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { createGridMesh } from './grid';

export interface EllipsoidOptions {
  center: Vector3;
  /** Half the width, the length along `axis` and the height along `facing`. */
  radii: readonly [number, number, number];
  surface: Surface;
  axis?: Vector3;
  facing?: Vector3;
  /** Relative amplitude of irregular lumps. */
  lumpiness?: number;
  /** Positive values narrow the end that `axis` points to. */
  taper?: number;
  segmentCount?: number;
  seed?: number;
}

/** Builds a bud, crumb or insect body. `v` runs along `axis`; `x` and `y` run from -1 to 1. */
export function createEllipsoid(options: EllipsoidOptions): Mesh {
  const {
    center,
    radii,
    surface,
    lumpiness = 0,
    taper = 0,
    segmentCount = 12,
    seed = 0,
  } = options;
  const axis = (options.axis ?? vec3(0, 1)).clone().normalize();
  const side = options.facing
    ? axis.clone().cross(options.facing).normalize()
    : getBasis(axis)[0];
  const normal = side.clone().cross(axis);
  return createGridMesh({
    columnCount: segmentCount,
    rowCount: Math.ceil(segmentCount * 0.7),
    isClosed: true,
    surface,
    seed,
    scale: radii[1],
    getVertex(u, v) {
      const y = -Math.cos(v * Math.PI);
      const ringRadius = Math.sin(v * Math.PI) * (1 - taper * y);
      const x = Math.sin(u * TAU) * ringRadius;
      const z = -Math.cos(u * TAU) * ringRadius;
      const swell = 1 + lumpiness * noise3D(x * 0.9 + seed, y * 0.9, z * 0.9);
      const position = center
        .clone()
        .addScaledVector(side, x * radii[0] * swell)
        .addScaledVector(axis, y * radii[1] * swell)
        .addScaledVector(normal, z * radii[2] * swell);
      return { position, coordinates: [u, v, x, y, 1] };
    },
  });
}
