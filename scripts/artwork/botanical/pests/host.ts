import type { Vector3 } from 'three';

import {
  type Blade,
  type BladePose,
  createBlade,
  type LeafType,
} from '../geometry/blade';
import { createPath, createTube } from '../geometry/tube';
import type { Random } from '../math/random';
import { TAU } from '../math/scalar';
import { getBasis, getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh, Scene } from '../renderer/types';
import { createMacroLighting } from '../studio/lighting';
import { createStalkSurface } from '../surfaces/plain';

export const HOST_STALK_SURFACE = createStalkSurface('#4c7c30', '#6f9e42');

/** A scene that shows x from -1 to 1 and y from -0.75 to 0.75, in front of blurred foliage. */
export function createMacroScene(meshes: Mesh[]): Scene {
  return {
    meshes,
    camera: {
      target: vec3(0, 0),
      direction: vec3(0, 0, 1),
      distance: 8,
      viewHeight: 1.5,
    },
    lighting: createMacroLighting(),
  };
}

/** A leaf that crosses a macro scene from the lower left, with its stalk. */
export function createHostLeaf(
  type: LeafType,
  overrides: Partial<BladePose> = {},
): Blade {
  const pose = {
    origin: vec3(-0.78, -0.36),
    direction: getHeading(66),
    facing: vec3(0, 0, 1),
    length: 1.85,
    arch: 0.2,
    seed: 12,
    detail: 4,
    ...overrides,
  };
  const blade = createBlade(type, pose);
  const stalkPoints = [
    offsetPoint(pose.origin, pose.direction, -0.8).add(vec3(0, -0.2, -0.2)),
    offsetPoint(pose.origin, pose.direction, -0.3).setZ(pose.origin.z - 0.06),
    offsetPoint(pose.origin, pose.direction, 0.03).setZ(pose.origin.z - 0.015),
  ];
  const stalk = createTube(createPath(stalkPoints), {
    radius: [0.03, 0.018],
    surface: HOST_STALK_SURFACE,
  });
  return { ...blade, meshes: [...blade.meshes, stalk] };
}

/** Where and how an insect sits. `size` is half its body length. */
export interface Placement {
  position: Vector3;
  normal: Vector3;
  heading: Vector3;
  size: number;
}

export function createPlacement(
  position: Vector3,
  normal: Vector3,
  size: number,
  random: Random,
): Placement {
  const [right, up] = getBasis(normal);
  const angle = random.next() * TAU;
  return {
    position,
    normal,
    size,
    heading: right
      .multiplyScalar(Math.cos(angle))
      .addScaledVector(up, Math.sin(angle)),
  };
}

const ATTEMPTS_PER_PLACEMENT = 30;

/** Draws up to `count` placements from `createCandidate`, skipping those that overlap. */
export function scatterPlacements(
  count: number,
  createCandidate: () => Placement,
  clearance = 1,
): Placement[] {
  const placements: Placement[] = [];
  for (
    let attempt = 0;
    attempt < count * ATTEMPTS_PER_PLACEMENT && placements.length < count;
    attempt++
  ) {
    const candidate = createCandidate();
    if (
      placements.every(
        other =>
          other.position.distanceTo(candidate.position) >
          (other.size + candidate.size) * clearance,
      )
    ) {
      placements.push(candidate);
    }
  }
  return placements;
}

/** A placement on the side of `blade` that faces the camera, within `maxReach` of the midrib in `u`. */
export function placeOnBlade(
  blade: Blade,
  maxReach: number,
  size: number,
  random: Random,
): Placement {
  const u = random.jitter(maxReach);
  const v = random.between(0.2, 0.85);
  const normal = blade.getNormal(u, v);
  return createPlacement(
    blade.getPosition(u, v),
    normal.multiplyScalar(Math.sign(normal.z)),
    size,
    random,
  );
}
