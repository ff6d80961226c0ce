import type { Vector3 } from 'three';

import type { Rgb } from '../math/color';
import type { Random } from '../math/random';
import { getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { type BladePose, createBlade, type LeafType } from './blade';
import type { Occupancy } from './occupancy';
import { createBezierPath, createTube } from './tube';

/** A slightly random tint. `youth` runs from 0 (mature) to 1 (pale yellow-green new growth). */
export function createLeafTint(random: Random, youth = 0): Rgb {
  const brightness = random.between(0.82, 1.16);
  return {
    r: brightness * (random.between(0.88, 1.15) + 2.2 * youth),
    g: brightness * (1 + 0.95 * youth),
    b: brightness * (random.between(0.85, 1.15) + 0.1 * youth),
  };
}

export interface StalkOptions {
  start: Vector3;
  startDirection: Vector3;
  radius: number;
  surface: Surface;
}

/** A stalk that curves from `start` into the base of the blade from behind. */
export function createLeafStalk(
  pose: BladePose,
  { start, startDirection, radius, surface }: StalkOptions,
): Mesh {
  const distance = start.distanceTo(pose.origin);
  const facing = pose.facing.clone().normalize();
  const approach = facing
    .clone()
    .multiplyScalar(0.8)
    .addScaledVector(pose.direction, 0.55);
  const path = createBezierPath(
    start,
    offsetPoint(start, startDirection, distance * 0.45),
    offsetPoint(
      pose.origin,
      approach,
      -Math.min(distance * 0.35, pose.length * 0.4),
    ),
    offsetPoint(pose.origin, facing, -radius * 0.3),
  );
  return createTube(path, {
    radius: [radius, radius * 0.6],
    surface,
    sideCount: 8,
    segmentCount: 24,
    seed: pose.seed,
  });
}

/** Where a blade starts, its heading in degrees clockwise from up, its length and its youth. */
export type LeafSlot = readonly [
  x: number,
  y: number,
  z: number,
  heading: number,
  length: number,
  youth?: number,
];

export interface ClumpOptions {
  leaf: LeafType;
  slots: LeafSlot[];
  soilLevel: number;
  stalkRadius: number;
  stalkSurface: Surface;
  occupancy: Occupancy;
  random: Random;
}

/** Leaves on long stalks that rise from the soil, each as near to its slot as it fits. */
export function createClump(options: ClumpOptions): Mesh[] {
  const { leaf, slots, soilLevel, occupancy, random } = options;
  return slots.flatMap(([x, y, z, heading, length, youth]) =>
    occupancy.place(progress => {
      const origin = vec3(x, y, z).add(
        random.jitterVector(0.01 + 0.1 * progress),
      );
      origin.z += random.jitter(0.15 * progress);
      const facing = vec3(x * 0.55, 0.62, 1)
        .add(random.jitterVector(0.18))
        .normalize();
      const pose = {
        origin,
        facing,
        direction: getHeading(heading + random.jitter(7))
          .projectOnPlane(facing)
          .normalize(),
        length,
        arch: random.between(0.35, 0.7),
        sway: random.jitter(0.18),
        twist: random.jitter(0.25),
        widthScale: random.between(0.93, 1.04),
        seed: random.nextSeed(),
        tint: createLeafTint(random, youth),
      };
      const stalk = createLeafStalk(pose, {
        start: vec3(
          x * 0.2 + random.jitter(0.04),
          soilLevel - 0.02,
          z * 0.25 + random.jitter(0.04),
        ),
        startDirection: vec3(x * 0.3, 1, z * 0.15),
        radius: options.stalkRadius,
        surface: options.stalkSurface,
      });
      return [...createBlade(leaf, pose).meshes, stalk];
    }),
  );
}
