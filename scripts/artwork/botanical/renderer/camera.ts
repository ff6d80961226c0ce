import { Vector3 } from 'three';

import { getBasis, offsetPoint } from '../math/vector';
import type { Camera, Mesh, Size } from './types';

const NEAR_DISTANCE = 0.1;

export function getEyePosition(camera: Camera): Vector3 {
  return offsetPoint(camera.target, camera.direction, camera.distance);
}

/**
 * Projects xyz triples to pixel x, pixel y and `-1 / distance`, which is linear
 * across the picture. Points behind the camera become NaN.
 */
export function projectPositions(
  positions: Float32Array,
  camera: Camera,
  size: Size,
): Float32Array {
  const eye = getEyePosition(camera);
  const [right, up] = getBasis(camera.direction);
  const focalLength = (size.height * camera.distance) / camera.viewHeight;
  const projected = new Float32Array(positions.length);
  const offset = new Vector3();
  for (let index = 0; index < positions.length; index += 3) {
    offset.fromArray(positions, index).sub(eye);
    const distance = -offset.dot(camera.direction);
    const inverse = distance > NEAR_DISTANCE ? 1 / distance : NaN;
    projected[index] =
      size.width / 2 + offset.dot(right) * focalLength * inverse;
    projected[index + 1] =
      size.height / 2 - offset.dot(up) * focalLength * inverse;
    projected[index + 2] = -inverse;
  }
  return projected;
}

/** A rectangle in fractions of the picture, from its top left. */
export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

function measureFrame(meshes: Mesh[], camera: Camera, size: Size): Frame {
  const frame = {
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
  };
  for (const mesh of meshes) {
    const projected = projectPositions(mesh.positions, camera, size);
    for (let index = 0; index < projected.length; index += 3) {
      frame.left = Math.min(frame.left, projected[index]! / size.width);
      frame.right = Math.max(frame.right, projected[index]! / size.width);
      frame.top = Math.min(frame.top, projected[index + 1]! / size.height);
      frame.bottom = Math.max(
        frame.bottom,
        projected[index + 1]! / size.height,
      );
    }
  }
  return frame;
}

const FIT_ITERATION_COUNT = 3;

/** Pans and zooms `initial` so that `meshes` are centred in `frame` and just fit it. */
export function fitCamera(
  initial: Camera,
  meshes: Mesh[],
  frame: Frame,
  size: Size,
): Camera {
  const camera = { ...initial, target: initial.target.clone() };
  const [right, up] = getBasis(camera.direction);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const actual = measureFrame(meshes, camera, size);
    const errorX = (actual.left + actual.right - frame.left - frame.right) / 2;
    const errorY = (actual.top + actual.bottom - frame.top - frame.bottom) / 2;
    camera.target
      .addScaledVector(
        right,
        (errorX * camera.viewHeight * size.width) / size.height,
      )
      .addScaledVector(up, -errorY * camera.viewHeight);
    camera.viewHeight *= Math.max(
      (actual.right - actual.left) / (frame.right - frame.left),
      (actual.bottom - actual.top) / (frame.bottom - frame.top),
    );
  }
  return camera;
}
