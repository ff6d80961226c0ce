import type { Rgb } from '../math/color';
import type { Random } from '../math/random';
import { lerp } from '../math/scalar';
import type { Mesh, Surface } from '../renderer/types';
import { type Blade, createBlade, type LeafType } from './blade';
import { createSpine, type Spine, type SpinePose } from './spine';
import { createPath, createTube } from './tube';

/** A leaf with two rows of leaflets. Lengths are fractions of the frond's length. */
export interface FrondType {
  leaflet: LeafType;
  stalkSurface: Surface;
  stalkRadius: number;
  pairCount: number;
  /** Where the first and last leaflets attach. */
  leafletRange: readonly [number, number];
  leafletArch: number;
  /** Sideways curve of each leaflet towards the frond's tip. */
  leafletSway: number;
  /** Both functions take the position among the leaflets, from 0 to 1. */
  getLeafletLength(fraction: number): number;
  getLeafletAngle(fraction: number): number;
}

export interface FrondPose extends SpinePose {
  tint?: Rgb;
  detail?: number;
}

export interface Frond {
  meshes: Mesh[];
  /** From base to tip, alternately left and right. */
  leaflets: Blade[];
  spine: Spine;
}

export function createFrond(
  type: FrondType,
  pose: FrondPose,
  random: Random,
): Frond {
  const { detail = 1, tint } = pose;
  const spine = createSpine(pose);
  const leafletCount = type.pairCount * 2;
  const leaflets = Array.from({ length: leafletCount }, (_, index) => {
    const fraction = index / (leafletCount - 1);
    const sideSign = index % 2 === 0 ? -1 : 1;
    const { position, tangent, normal, side } = spine(
      lerp(...type.leafletRange, fraction),
    );
    const angle = type.getLeafletAngle(fraction) + random.jitter(0.05);
    const direction = tangent
      .clone()
      .multiplyScalar(Math.cos(angle))
      .addScaledVector(side, sideSign * Math.sin(angle))
      .addScaledVector(normal, 0.12 + random.jitter(0.07));
    return createBlade(type.leaflet, {
      origin: position,
      direction,
      // A common tilt makes adjacent leaflets overlap without intersecting.
      facing: normal.addScaledVector(tangent, 0.22),
      length:
        pose.length *
        type.getLeafletLength(fraction) *
        random.between(0.94, 1.06),
      arch: type.leafletArch * random.between(0.6, 1.4),
      sway: -sideSign * type.leafletSway,
      twist: random.jitter(0.3),
      // The sign of the seed tells the surface which side of the frond it is on.
      seed: sideSign * (1 + random.nextSeed()),
      tint,
      detail,
    });
  });
  const stalkPoints = Array.from(
    { length: 25 },
    (_, index) => spine((index / 24) * type.leafletRange[1]).position,
  );
  const radius = type.stalkRadius * pose.length;
  const stalk = createTube(createPath(stalkPoints), {
    radius: [radius, radius * 0.35],
    surface: type.stalkSurface,
    sideCount: Math.ceil(5 * detail),
    segmentCount: Math.ceil(32 * detail),
  });
  return {
    meshes: [stalk, ...leaflets.flatMap(leaflet => leaflet.meshes)],
    leaflets,
    spine,
  };
}
