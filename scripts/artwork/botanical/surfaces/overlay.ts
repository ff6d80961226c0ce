import type { Vector3 } from 'three';

import { scaleColor } from '../math/color';
import { gaussian, getLength, smoothstep } from '../math/scalar';
import type { Material, Mesh, Surface, SurfacePoint } from '../renderer/types';

/** Returns copies of `meshes` whose surfaces run `overlay` after their own function. */
export function addOverlay(meshes: Mesh[], overlay: Surface): Mesh[] {
  return meshes.map(mesh => ({
    ...mesh,
    surface(point, material) {
      mesh.surface(point, material);
      overlay(point, material);
    },
  }));
}

export interface WaterDrop {
  center: Vector3;
  radius: number;
}

/** Imitates refraction for a camera on +z and a light at the upper left. */
function applyWaterDrop(
  point: SurfacePoint,
  material: Material,
  drop: WaterDrop,
  meshScale: number,
): void {
  const x = (point.position.x - drop.center.x) / drop.radius;
  const y = (point.position.y - drop.center.y) / drop.radius / 1.08;
  const distance = getLength(x, y);
  if (distance >= 1) {
    scaleColor(
      material,
      1 - 0.62 * smoothstep(1.15, 0.8, getLength(x - 0.2, y + 0.24)),
    );
    return;
  }
  const awayFromLight = (x - y) * Math.SQRT1_2;
  const caustic = gaussian(getLength(x - 0.42, y + 0.45), 0.42);
  scaleColor(
    material,
    (0.85 + 0.5 * awayFromLight + 2.2 * caustic) *
      (1 - 0.5 * smoothstep(0.86, 1, distance)),
  );
  const domeHeight = Math.sqrt(1.5 - distance * distance) - Math.SQRT1_2;
  material.height = (domeHeight * drop.radius) / meshScale;
  material.roughness = 0.17;
  material.specular = 2;
}

export function addWaterDrops(meshes: Mesh[], drops: WaterDrop[]): Mesh[] {
  return meshes.flatMap(mesh =>
    addOverlay([mesh], (point, material) => {
      for (const drop of drops) {
        if (point.position.distanceTo(drop.center) < drop.radius * 2) {
          applyWaterDrop(point, material, drop, mesh.scale);
        }
      }
    }),
  );
}
