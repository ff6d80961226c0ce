import type { Vector3 } from 'three';

import { createBlade } from '../geometry/blade';
import { createLeafStalk, createLeafTint } from '../geometry/foliage';
import { createPath, createTube } from '../geometry/tube';
import { POTHOS_LEAF } from '../leaves/goldenPothos';
import { GOLDEN_ANGLE, lerp } from '../math/scalar';
import { getDirection, getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createGlazeSurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { PlantContext, Portrait } from './portraitScene';

const STALK_SURFACE = createStalkSurface('#6f9a3c', '#93b34e');
const CROWN_LEAF_COUNT = 56;
const NODE_SPACING = 0.11;

// prettier-ignore
const VINES = [
  [vec3(-0.1, 0.4, 0.1), vec3(-0.32, 0.5, 0.2), vec3(-0.52, 0.3, 0.28), vec3(-0.56, -0.05, 0.3), vec3(-0.64, -0.4, 0.3)],
  [vec3(0.1, 0.4, 0.1), vec3(0.3, 0.5, 0.22), vec3(0.44, 0.25, 0.34), vec3(0.42, -0.1, 0.4), vec3(0.5, -0.46, 0.4)],
  [vec3(0.1, 0.4, 0), vec3(0.42, 0.56, 0), vec3(0.68, 0.38, 0.02), vec3(0.76, 0.02, 0.05)],
  [vec3(-0.05, 0.4, 0.15), vec3(-0.14, 0.48, 0.35), vec3(-0.24, 0.25, 0.46), vec3(-0.27, -0.08, 0.48)],
  [vec3(-0.1, 0.4, -0.05), vec3(-0.45, 0.58, -0.08), vec3(-0.72, 0.45, -0.05), vec3(-0.8, 0.2, 0)],
];

interface LeafRequest {
  node: Vector3;
  origin: Vector3;
  heading: number;
  length: number;
  youth: number;
}

function placeLeaf(
  { random, occupancy }: PlantContext,
  request: LeafRequest,
): Mesh[] {
  return occupancy.place(progress => {
    const origin = request.origin
      .clone()
      .add(random.jitterVector(0.02 + 0.07 * progress));
    const facing = vec3(origin.x * 0.7, 0.3 + 0.6 * Math.max(0, origin.y), 1)
      .add(random.jitterVector(0.3))
      .normalize();
    const pose = {
      origin,
      facing,
      direction: getHeading(request.heading + random.jitter(24))
        .projectOnPlane(facing)
        .normalize(),
      length: request.length * random.between(0.85, 1.1),
      arch: random.between(0.3, 0.8),
      sway: random.jitter(0.3),
      seed: random.nextSeed(),
      tint: createLeafTint(random, request.youth),
    };
    const blade = createBlade(POTHOS_LEAF, pose).meshes;
    const stalk = createLeafStalk(pose, {
      start: request.node,
      startDirection: vec3(0, 0.8, 0.1),
      radius: 0.007,
      surface: STALK_SURFACE,
    });
    return [...blade, stalk];
  });
}

function createVine(context: PlantContext, points: Vector3[]): Mesh[] {
  const path = createPath(points);
  const nodeCount = Math.round(path.getLength() / NODE_SPACING);
  const leaves = path.getSpacedPoints(nodeCount).flatMap((node, index) => {
    const fraction = index / nodeCount;
    const sideSign = index % 2 === 0 ? 1 : -1;
    const origin = offsetPoint(node, vec3(sideSign * 0.05, 0.02, 0.075));
    const request = {
      node,
      origin,
      heading: 180 - sideSign * 42,
      length: lerp(0.29, 0.17, fraction ** 2),
      youth: 0.12 * fraction,
    };
    return index < 2 ? [] : placeLeaf(context, request);
  });
  return [
    createTube(path, { radius: [0.01, 0.006], surface: STALK_SURFACE }),
    ...leaves,
  ];
}

function createCrown(context: PlantContext): Mesh[] {
  return Array.from({ length: CROWN_LEAF_COUNT }, (_, index) => {
    const outward = getDirection(
      index * GOLDEN_ANGLE,
      Math.asin(lerp(0.98, 0.2, index / CROWN_LEAF_COUNT)),
    );
    const center = vec3(0, context.soilLevel);
    const origin = offsetPoint(
      center,
      outward,
      context.random.between(0.36, 0.62),
    );
    const heading = Math.sign(outward.x) * lerp(40, 150, (outward.z + 1) / 2);
    return placeLeaf(context, {
      node: offsetPoint(center, outward.setY(0), 0.17),
      origin,
      heading,
      length: 0.29,
      youth: 0,
    });
  }).flat();
}

export const POTHOS_PORTRAIT: Portrait = {
  wallColor: '#b9cfd2',
  pot: {
    shape: 'round',
    radius: 0.3,
    height: 0.44,
    surface: createGlazeSurface('#efe9dc'),
  },
  standHeight: 0.62,
  cameraElevation: 0.2,
  seed: 4,
  createPlant: context => [
    ...VINES.flatMap(points => createVine(context, points)),
    ...createCrown(context),
  ],
};
