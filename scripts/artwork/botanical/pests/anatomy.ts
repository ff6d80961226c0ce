import type { Vector3 } from 'three';

import { createEllipsoid } from '../geometry/ellipsoid';
import { createFilament } from '../geometry/tube';
import type { Mesh, Surface } from '../renderer/types';
import type { Placement } from './host';

/** Coordinates in an insect's frame, in units of its size: right, forward and up. */
type LocalPoint = readonly [number, number, number];

function toScenePoint(
  { position, normal, heading, size }: Placement,
  [right, forward, up]: LocalPoint,
): Vector3 {
  const offset = heading
    .clone()
    .cross(normal)
    .multiplyScalar(right)
    .addScaledVector(heading, forward)
    .addScaledVector(normal, up);
  return offset.multiplyScalar(size).add(position);
}

export function createPart(
  placement: Placement,
  center: LocalPoint,
  radii: LocalPoint,
  surface: Surface,
  taper = 0,
  turn = 0,
): Mesh {
  const { size, heading, normal } = placement;
  return createEllipsoid({
    center: toScenePoint(placement, center),
    radii: [radii[0] * size, radii[1] * size, radii[2] * size],
    axis: heading.clone().applyAxisAngle(normal, turn),
    facing: normal,
    segmentCount: 20,
    taper,
    surface,
  });
}

/** A leg or antenna through `points`, and its mirror image. */
export function createLimbPair(
  placement: Placement,
  points: LocalPoint[],
  radius: number,
  surface: Surface,
): Mesh[] {
  return [1, -1].map(sideSign =>
    createFilament(
      points.map(([right, forward, up]) =>
        toScenePoint(placement, [right * sideSign, forward, up]),
      ),
      radius * placement.size,
      surface,
    ),
  );
}

export function createLegs(
  placement: Placement,
  pairCount: number,
  reach: number,
  surface: Surface,
): Mesh[] {
  return Array.from({ length: pairCount }, (_, index) => {
    const fan = 1 - (2 * index) / (pairCount - 1);
    const points: LocalPoint[] = [
      [0, 0.3, 0.3],
      [reach * 0.6, 0.3 + fan * reach * 0.35, 0.55],
      [reach, 0.2 + fan * reach * 0.9, 0.02],
    ];
    return createLimbPair(placement, points, 0.05, surface);
  }).flat();
}
