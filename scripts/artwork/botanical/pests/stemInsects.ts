import type { Curve, Vector3 } from 'three';

import { createJasmineBud } from '../flowers/jasmineFlower';
import { createBlade } from '../geometry/blade';
import { createEllipsoid } from '../geometry/ellipsoid';
import { createTuft } from '../geometry/hair';
import { createPath, createTube } from '../geometry/tube';
import { JASMINE_LEAF } from '../leaves/arabianJasmine';
import { GREEN_POTHOS_LEAF } from '../leaves/goldenPothos';
import { Random } from '../math/random';
import { getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Mesh, Scene } from '../renderer/types';
import { createPlainSurface, createStalkSurface } from '../surfaces/plain';
import {
  createMacroScene,
  createPlacement,
  HOST_STALK_SURFACE,
  type Placement,
  placeOnBlade,
  scatterPlacements,
} from './host';
import { createAphid, createMealybug } from './insects';

const FRONT = vec3(0, 0, 1);
const COTTON_SURFACE = createPlainSurface('#fffdf8', 0.95, 0.8);
const STEM_RADIUS = 0.075;

function placeOnStem(
  stem: Curve<Vector3>,
  size: number,
  random: Random,
): Placement {
  const fraction = random.between(0.1, 0.98);
  const tangent = stem.getTangentAt(fraction);
  const normal = FRONT.clone().applyAxisAngle(tangent, random.jitter(1.6));
  const heading = tangent
    .multiplyScalar(random.next() < 0.7 ? 1 : -1)
    .applyAxisAngle(normal, random.jitter(0.6));
  return {
    position: offsetPoint(stem.getPointAt(fraction), normal, STEM_RADIUS * 0.9),
    normal,
    heading,
    size,
  };
}

function createCottonMass(
  center: Vector3,
  spread: number,
  random: Random,
): Mesh[] {
  return Array.from({ length: Math.round(spread * 240) }, () => {
    const position = offsetPoint(
      center,
      random
        .jitterVector(spread)
        .multiply(vec3(1, 1, 0.3))
        .multiplyScalar(random.between(0.3, 1)),
    );
    const radius = random.between(0.025, 0.055);
    const fluff = {
      hairCount: 70,
      length: radius * 1.9,
      radius: 0.0008,
      spread: radius * 0.8,
      surface: COTTON_SURFACE,
    };
    return [
      createEllipsoid({
        center: position,
        radii: [radius, radius, radius * 0.8],
        lumpiness: 0.15,
        seed: random.nextSeed(),
        surface: COTTON_SURFACE,
      }),
      ...createTuft(position, FRONT, fluff, random),
    ];
  }).flat();
}

export function createMealybugScene(): Scene {
  const random = new Random(5);
  const joint = vec3(-0.35, -0.15);
  const stem = createPath([vec3(-0.5, -0.95), joint, vec3(-0.48, 0.95)]);
  const leaf = createBlade(GREEN_POTHOS_LEAF, {
    origin: vec3(0.02, 0.05),
    direction: getHeading(72),
    facing: FRONT,
    length: 1.25,
    seed: 3,
    detail: 4,
  });
  const rearLeaf = createBlade(GREEN_POTHOS_LEAF, {
    origin: vec3(-0.48, -0.4, -0.2),
    direction: getHeading(-68),
    facing: FRONT,
    length: 0.95,
    seed: 9,
    detail: 4,
  });
  const insects = [
    ...scatterPlacements(
      5,
      () => placeOnBlade(leaf, 0.7, random.between(0.06, 0.1), random),
      1.4,
    ),
    createPlacement(vec3(-0.42, -0.52, STEM_RADIUS), FRONT, 0.08, random),
  ];
  return createMacroScene([
    createTube(stem, {
      radius: [STEM_RADIUS, STEM_RADIUS * 0.9],
      surface: HOST_STALK_SURFACE,
      sideCount: 20,
    }),
    createTube(
      createPath([joint, vec3(-0.15, -0.02), vec3(0.06, 0.06, -0.02)]),
      { radius: [0.05, 0.028], surface: HOST_STALK_SURFACE },
    ),
    ...leaf.meshes,
    ...rearLeaf.meshes,
    ...createCottonMass(vec3(-0.28, -0.03, 0.08), 0.19, random),
    ...createCottonMass(vec3(-0.38, 0.46, 0.07), 0.08, random),
    ...createCottonMass(vec3(0.08, 0.07, 0.04), 0.06, random),
    ...insects.flatMap(createMealybug),
  ]);
}

export function createAphidScene(): Scene {
  const random = new Random(6);
  const tip = vec3(0.42, 0.22);
  const stem = createPath([vec3(-1.1, -0.72), vec3(-0.3, -0.28), tip]);
  const leafPose = {
    facing: FRONT,
    detail: 4,
    tint: { r: 0.7, g: 0.75, b: 0.8 },
  };
  const leaves = [
    createBlade(JASMINE_LEAF, {
      ...leafPose,
      origin: vec3(-0.35, -0.28, -0.12),
      direction: getHeading(-12),
      length: 1,
      seed: 1,
    }),
    createBlade(JASMINE_LEAF, {
      ...leafPose,
      origin: vec3(-0.25, -0.28, -0.12),
      direction: getHeading(105),
      length: 1.1,
      seed: 2,
    }),
  ];
  const aphids = [
    ...scatterPlacements(
      34,
      () => placeOnStem(stem, random.between(0.04, 0.085), random),
      0.8,
    ),
    ...leaves.flatMap(leaf =>
      scatterPlacements(
        4,
        () => placeOnBlade(leaf, 0.6, random.between(0.05, 0.085), random),
        1.3,
      ),
    ),
  ];
  return createMacroScene([
    createTube(stem, {
      radius: [STEM_RADIUS, STEM_RADIUS * 0.7],
      surface: createStalkSurface('#2f5a24', '#3f7029'),
      sideCount: 20,
    }),
    ...leaves.flatMap(leaf => leaf.meshes),
    ...createJasmineBud(tip, vec3(0.76, 0.46), 0.12),
    ...createJasmineBud(tip, vec3(0.46, 0.54), 0.08),
    ...aphids.flatMap(createAphid),
  ]);
}
