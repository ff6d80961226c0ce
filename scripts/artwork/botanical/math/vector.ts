import { Vector3 } from 'three';

/** Scene axes: x points right, y up and z towards the camera. */
export function vec3(x: number, y: number, z = 0): Vector3 {
  return new Vector3(x, y, z);
}

/** Unit vector. `azimuth` turns from +z towards +x; `elevation` rises from the horizon. Radians. */
export function getDirection(azimuth: number, elevation = 0): Vector3 {
  const horizontal = Math.cos(elevation);
  return vec3(
    Math.sin(azimuth) * horizontal,
    Math.sin(elevation),
    Math.cos(azimuth) * horizontal,
  );
}

/** Unit vector in the picture plane, `degrees` clockwise from straight up. */
export function getHeading(degrees: number): Vector3 {
  const radians = (degrees * Math.PI) / 180;
  return vec3(Math.sin(radians), Math.cos(radians));
}

/** Returns `origin + direction * distance` without changing the arguments. */
export function offsetPoint(
  origin: Vector3,
  direction: Vector3,
  distance = 1,
): Vector3 {
  return origin.clone().addScaledVector(direction, distance);
}

/** Two unit vectors that are perpendicular to the unit vector `axis` and to each other. */
export function getBasis(axis: Vector3): [Vector3, Vector3] {
  const reference = Math.abs(axis.y) < 0.99 ? vec3(0, 1) : vec3(1, 0);
  const right = reference.cross(axis).normalize();
  return [right, axis.clone().cross(right)];
}
