import type { Vector3 } from 'three';

import { clamp } from '../math/scalar';

/** The centre line of a blade or frond. Angles are totals over the length, in radians. */
export interface SpinePose {
  origin: Vector3;
  direction: Vector3;
  /** Approximate normal of the upper side at `origin`. */
  facing: Vector3;
  length: number;
  /** Bend away from the upper side. */
  arch?: number;
  /** Values above 1 move the bend towards the tip. */
  archExponent?: number;
  /** Bend towards the right edge. */
  sway?: number;
  twist?: number;
}

export interface SpineFrame {
  position: Vector3;
  tangent: Vector3;
  normal: Vector3;
  /** Towards the right edge, seen from the upper side with the tip up. */
  side: Vector3;
}

/** Returns the frame at `fraction` of the length, extrapolating outside 0-1. */
export type Spine = (fraction: number) => SpineFrame;

export function createSpine(pose: SpinePose, stepCount = 96): Spine {
  const { arch = 0, archExponent = 1, sway = 0, twist = 0 } = pose;
  const position = pose.origin.clone();
  const tangent = pose.direction.clone().normalize();
  const side = tangent.clone().cross(pose.facing).normalize();
  const normal = side.clone().cross(tangent);
  const frames: SpineFrame[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const roll = (twist * step) / stepCount;
    frames.push({
      position: position.clone(),
      tangent: tangent.clone(),
      normal: normal.clone().applyAxisAngle(tangent, roll),
      side: side.clone().applyAxisAngle(tangent, roll),
    });
    position.addScaledVector(tangent, pose.length / stepCount);
    const pitch =
      -arch *
      (((step + 1) / stepCount) ** archExponent -
        (step / stepCount) ** archExponent);
    tangent
      .applyAxisAngle(side, pitch)
      .applyAxisAngle(normal.applyAxisAngle(side, pitch), -sway / stepCount);
    side.crossVectors(tangent, normal);
  }

  return fraction => {
    const index = clamp(Math.floor(fraction * stepCount), 0, stepCount - 1);
    const [start, end] = [frames[index]!, frames[index + 1]!];
    const weight = fraction * stepCount - index;
    return {
      position: start.position.clone().lerp(end.position, weight),
      tangent: start.tangent.clone().lerp(end.tangent, clamp(weight)),
      normal: start.normal.clone().lerp(end.normal, clamp(weight)),
      side: start.side.clone().lerp(end.side, clamp(weight)),
    };
  };
}
