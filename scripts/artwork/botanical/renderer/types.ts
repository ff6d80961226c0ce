import type { Vector3 } from 'three';

import type { Rgb } from '../math/color';

/** The input of a surface function. */
export interface SurfacePoint {
  /** Across a blade, -1 to 1 with the midrib at 0; around a tube or pot, 0 to 1. */
  u: number;
  /** From the base (0) to the tip (1). */
  v: number;
  /** Undistorted coordinates on the flattened surface, in units of `Mesh.scale`. */
  x: number;
  y: number;
  /** Distance between lines of constant `v`, per unit of `v`, in the units of `x`. */
  spacing: number;
  /** Size of one sample in the units of `x`. Surfaces omit detail below it. */
  footprint: number;
  position: Vector3;
  isBackFace: boolean;
  seed: number;
}

/** The output of a surface function: a diffuse colour and its finish. */
export interface Material extends Rgb {
  /** Bump height in the units of `SurfacePoint.x`. */
  height: number;
  roughness: number;
  /** Multiplier of specular reflection; 1 is a plain dielectric. */
  specular: number;
  /** Fraction of the light from behind that passes through. */
  translucency: number;
}

export type Surface = (point: SurfacePoint, material: Material) => void;

/** Returns a negative value where the surface has a hole. */
export type Cutout = (u: number, v: number, seed: number) => number;

/** Values per vertex in `Mesh.coordinates`: u, v, x, y, spacing. */
export const COORDINATE_STRIDE = 5;

export interface Mesh {
  positions: Float32Array;
  normals: Float32Array;
  coordinates: Float32Array;
  indices: Uint32Array;
  surface: Surface;
  seed: number;
  /** Scene units per unit of `SurfacePoint.x`. */
  scale: number;
  /** Multiplies the surface colour. */
  tint?: Rgb;
  cutout?: Cutout;
}

export interface Camera {
  target: Vector3;
  /** Unit vector from `target` towards the camera. */
  direction: Vector3;
  distance: number;
  /** Height of the picture in scene units at `target`. */
  viewHeight: number;
}

export interface Lighting {
  /** Unit vector towards the key light. */
  keyDirection: Vector3;
  keyColor: Rgb;
  /** Angular radius of the key light in radians. */
  keyRadius: number;
  /** Radiance that arrives from the unit vector `direction`. */
  getAmbientColor(direction: Vector3): Rgb;
}

export interface Scene {
  meshes: Mesh[];
  /** Receives shadows and casts none. */
  backdrop?: Mesh;
  camera: Camera;
  lighting: Lighting;
}

export interface Size {
  width: number;
  height: number;
}
