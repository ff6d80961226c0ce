import { CatmullRomCurve3 } from 'three';

import { createGridMesh } from '../geometry/grid';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { noise3D } from '../math/noise';
import { smoothstep, TAU } from '../math/scalar';
import { getDirection, vec3 } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { getSpeckMask } from '../surfaces/tissue';

/** Pairs of radius and height, as fractions of the pot's, from the foot over the rim to the inside. */
type Profile = (readonly [number, number])[];

// prettier-ignore
const PROFILES = {
  rimmed: [[0.5, 0], [0.68, 0.005], [0.71, 0.04], [0.82, 0.4], [0.915, 0.74], [0.925, 0.77], [0.98, 0.785], [0.995, 0.82], [1.01, 0.95], [1, 0.99], [0.96, 1], [0.92, 0.985], [0.905, 0.93], [0.88, 0.75]],
  cylinder: [[0.6, 0], [0.84, 0.005], [0.93, 0.05], [0.965, 0.16], [0.985, 0.55], [1, 0.93], [0.995, 0.985], [0.96, 1], [0.925, 0.985], [0.915, 0.93], [0.91, 0.75]],
  round: [[0.4, 0], [0.6, 0.005], [0.68, 0.04], [0.92, 0.24], [1.06, 0.55], [1.04, 0.84], [1, 0.965], [0.96, 1], [0.92, 0.975], [0.925, 0.9], [0.95, 0.75]],
  footed: [[0.4, 0], [0.55, 0.003], [0.58, 0.03], [0.57, 0.1], [0.6, 0.13], [0.82, 0.3], [0.96, 0.6], [1, 0.93], [0.995, 0.985], [0.96, 1], [0.925, 0.985], [0.915, 0.93], [0.89, 0.75]],
} satisfies Record<string, Profile>;

export interface PotOptions {
  shape: keyof typeof PROFILES;
  radius: number;
  height: number;
  surface: Surface;
  /** Number of vertical grooves. */
  fluteCount?: number;
}

const BLOOM_COLOR = parseColor('#e6cdb8');
const RAW_CLAY_COLOR = parseColor('#c9a887');
const SPECK_COLOR = parseColor('#5b4636');

/** Unglazed clay with throwing rings and a pale mineral bloom. */
export function createClaySurface(hex: string): Surface {
  const color = parseColor(hex);
  return (point, material) => {
    const { x, y, z } = point.position;
    const grain = noise3D(x * 170, y * 170, z * 170);
    const rings = noise3D(x * 2, y * 55, z * 2);
    const bloom =
      noise3D(x * 4, y * 9, z * 4) +
      0.45 * noise3D(x * 19, y * 30, z * 19) +
      0.25 * grain;
    setColor(material, color);
    mixColor(
      material,
      BLOOM_COLOR,
      (0.015 + 0.2 * color.r) * smoothstep(-0.2, 1.2, bloom),
    );
    scaleColor(
      material,
      1 + 0.06 * grain + 0.035 * rings - 0.3 * getSpeckMask(point, 70, 0.12),
    );
    material.height = grain * 0.00022 + rings * 0.0004;
    material.roughness = 0.75;
    material.specular = 0.6;
  };
}

/** Speckled stoneware, glazed above the height `glazeLine` and bare below it. */
export function createGlazeSurface(hex: string, glazeLine = -1): Surface {
  const color = parseColor(hex);
  return (point, material) => {
    const { x, y, z } = point.position;
    const runs = noise3D(x * 22, y * 3, z * 22);
    const glaze = smoothstep(
      0,
      0.005,
      y - glazeLine + 0.012 * noise3D(x * 6, 0, z * 6),
    );
    setColor(material, RAW_CLAY_COLOR);
    mixColor(material, color, glaze);
    scaleColor(
      material,
      1 + 0.04 * runs + 0.08 * (1 - glaze) * noise3D(x * 150, y * 150, z * 150),
    );
    mixColor(material, SPECK_COLOR, 0.5 * getSpeckMask(point, 80, 0.35, 0.2));
    material.height = glaze * 0.002 + 0.0006 * noise3D(x * 3, y * 32, z * 3);
    material.roughness = 0.8 - 0.52 * glaze;
    material.specular = 1.3;
  };
}

/** Builds a pot that stands on the origin. */
export function createPot({
  shape,
  radius,
  height,
  surface,
  fluteCount = 0,
}: PotOptions): Mesh {
  const profile = new CatmullRomCurve3(
    PROFILES[shape].map(([r, y]) => vec3(r * radius, y * height)),
  );
  const rowCount = 72;
  const distances = profile.getLengths(rowCount);
  return createGridMesh({
    columnCount: fluteCount > 0 ? fluteCount * 6 : 72,
    rowCount,
    isClosed: true,
    surface,
    getVertex(u, v) {
      const { x: profileRadius, y } = profile.getPoint(v);
      const fluteMask =
        smoothstep(0.03, 0.1, y / height) * smoothstep(0.92, 0.86, y / height);
      const fluteDepth =
        (Math.cos(u * fluteCount * TAU) - 1) * 0.013 * radius * fluteMask;
      // The seam at u = 0 faces the wall.
      const position = getDirection((u + 0.5) * TAU)
        .multiplyScalar(profileRadius + fluteDepth)
        .setY(y);
      return {
        position,
        coordinates: [
          u,
          v,
          (u - 0.5) * TAU * radius,
          distances[Math.round(v * rowCount)]!,
          1,
        ],
      };
    },
  });
}
