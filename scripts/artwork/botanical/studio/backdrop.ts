import { createGridMesh } from '../geometry/grid';
import { parseColor, scaleColor, setColor } from '../math/color';
import { lerp, smoothstep } from '../math/scalar';
import { vec3 } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';

const HALF_WIDTH = 4;
const FLOOR_DEPTH = 4;
const WALL_HEIGHT = 4;
const COVE_RADIUS = 0.002;
const COVE_ROW_COUNT = 6;

function createPlasterSurface(
  hex: string,
  wallZ: number,
  floorY: number,
): Surface {
  const color = parseColor(hex);
  return ({ position }, material) => {
    const falloff = smoothstep(-1.4, 2.2, position.x + 0.35 * position.y);
    const isFloor = position.y - floorY < COVE_RADIUS / 2;
    // The backdrop casts no shadows, so the occlusion in its corner is painted on.
    const cornerDistance = position.y - floorY + position.z - wallZ;
    const gain = (isFloor ? 1.13 : 0.98) - 0.08 * Math.exp(-cornerDistance * 5);
    setColor(material, color);
    scaleColor(material, gain * (1.02 - 0.2 * falloff));
    material.roughness = 0.9;
    material.specular = 0;
  };
}

/** A floor at `floorY` that curves up into a wall at `wallZ`. */
export function createBackdrop(
  hex: string,
  wallZ: number,
  floorY: number,
): Mesh {
  const cove = Array.from({ length: COVE_ROW_COUNT + 1 }, (_, index) => {
    const angle = ((index / COVE_ROW_COUNT) * Math.PI) / 2;
    return vec3(
      0,
      COVE_RADIUS * (1 - Math.cos(angle)),
      wallZ + COVE_RADIUS * (1 - Math.sin(angle)),
    );
  });
  const profile = [
    vec3(0, 0, wallZ + FLOOR_DEPTH),
    vec3(0, 0, wallZ + COVE_RADIUS * 2),
    ...cove,
    vec3(0, COVE_RADIUS * 2, wallZ),
    vec3(0, WALL_HEIGHT, wallZ),
  ];
  return createGridMesh({
    columnCount: 2,
    rowCount: profile.length - 1,
    surface: createPlasterSurface(hex, wallZ, floorY),
    getVertex(u, v) {
      const position = profile[
        Math.round(v * (profile.length - 1))
      ]!.clone().add(vec3(lerp(-HALF_WIDTH, HALF_WIDTH, u), floorY));
      return {
        position,
        coordinates: [u, v, position.x, position.y - position.z, 1],
      };
    },
  });
}
