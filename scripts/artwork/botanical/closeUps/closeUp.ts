import type { Vector3 } from 'three';

import type { Blade } from '../geometry/blade';
import { vec3 } from '../math/vector';
import type { Camera, Mesh } from '../renderer/types';
import { addWaterDrops } from '../surfaces/overlay';

export interface CloseUp {
  meshes: Mesh[];
  /** The four features that the magnifier explains, in the order of their hints. */
  features: [Vector3, Vector3, Vector3, Vector3];
}

/** Shows x from -1.5 to 1.5 and y from -2 to 2. */
export const CLOSE_UP_CAMERA: Camera = {
  target: vec3(0, 0),
  direction: vec3(0, 0, 1),
  distance: 16,
  viewHeight: 4,
};

export const TOWARDS_CAMERA = vec3(0, 0, 1);

/** Returns the meshes of `blade` with a water drop at each position. */
export function wetBlade(
  blade: Blade,
  drops: (readonly [u: number, v: number, radius: number])[],
): Mesh[] {
  return addWaterDrops(
    blade.meshes,
    drops.map(([u, v, radius]) => ({
      center: blade.getPosition(u, v),
      radius,
    })),
  );
}
