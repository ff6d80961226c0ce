import type { Curve, Vector3 } from 'three';

import {
  createJasmineBud,
  createJasmineFlower,
} from '../flowers/jasmineFlower';
import { createBlade } from '../geometry/blade';
import { createLeafTint } from '../geometry/foliage';
import { createBezierPath, createTube } from '../geometry/tube';
import { JASMINE_LEAF } from '../leaves/arabianJasmine';
import { GOLDEN_ANGLE, lerp } from '../math/scalar';
import { getBasis, getDirection, offsetPoint, vec3 } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createGlazeSurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { PlantContext, Portrait } from './portraitScene';

const STEM_SURFACE = createStalkSurface('#6b5636', '#6c9440', 0.6);
const STEM_COUNT = 22;
const NODE_FRACTIONS = [0.97, 0.83, 0.68, 0.53, 0.38];

function createStemPath(
  { random, soilLevel }: PlantContext,
  index: number,
): Curve<Vector3> {
  const age = index / STEM_COUNT;
  const direction = getDirection(
    index * GOLDEN_ANGLE,
    Math.asin(lerp(0.99, 0.35, age)),
  );
  const root = vec3(direction.x * 0.07, soilLevel - 0.02, direction.z * 0.07);
  const length = lerp(1.05, 0.62, age) * random.between(0.88, 1.08);
  const tip = offsetPoint(root, direction, length);
  return createBezierPath(
    root,
    offsetPoint(root, vec3(0, 0.3 * length)),
    offsetPoint(tip, direction, -0.3 * length),
    tip,
  );
}

function createFlowerCluster(
  { random, occupancy }: PlantContext,
  stem: Curve<Vector3>,
): Mesh[] {
  const tip = stem.getPoint(1);
  const outward = stem
    .getTangent(1)
    .add(vec3(0, 0.1, 0.6))
    .normalize();
  const flowers = Array.from({ length: random.next() < 0.55 ? 2 : 1 }, () =>
    occupancy.place(progress => {
      const offset = outward
        .clone()
        .add(random.jitterVector(0.5 + progress))
        .setLength(0.1);
      const facing = offset
        .clone()
        .setLength(0.7)
        .add(vec3(0, 0.3, 1))
        .normalize();
      return createJasmineFlower(
        offsetPoint(tip, offset, 0.2),
        offsetPoint(tip, offset),
        facing,
        random.between(0.07, 0.088),
        random,
      );
    }),
  );
  const buds = Array.from({ length: 2 }, () =>
    createJasmineBud(
      tip,
      offsetPoint(
        tip,
        stem.getTangent(1).add(random.jitterVector(0.9)).setLength(0.11),
      ),
      random.between(0.014, 0.022),
    ),
  );
  return [...flowers, ...buds].flat();
}

function createLeafPairs(
  { random, occupancy }: PlantContext,
  stem: Curve<Vector3>,
): Mesh[] {
  return NODE_FRACTIONS.flatMap((fraction, nodeIndex) => {
    const tangent = stem.getTangentAt(fraction);
    const across = getBasis(tangent)[0].applyAxisAngle(
      tangent,
      (nodeIndex * Math.PI) / 2 + random.jitter(0.5),
    );
    return [1, -1].flatMap(sideSign =>
      occupancy.place(progress => {
        const direction = tangent
          .clone()
          .multiplyScalar(0.35)
          .addScaledVector(across, sideSign)
          .add(random.jitterVector(0.15 + 0.5 * progress))
          .normalize();
        return createBlade(JASMINE_LEAF, {
          origin: offsetPoint(stem.getPointAt(fraction), direction, 0.012),
          direction,
          facing: tangent
            .clone()
            .multiplyScalar(0.4)
            .add(vec3(0, 0.6, 0.8)),
          length: (nodeIndex === 0 ? 0.17 : 0.22) * random.between(0.85, 1.12),
          arch: random.between(0.3, 0.8),
          twist: random.jitter(0.3),
          seed: random.nextSeed(),
          tint: createLeafTint(random, nodeIndex === 0 ? 0.15 : -0.12),
        }).meshes;
      }),
    );
  });
}

export const JASMINE_PORTRAIT: Portrait = {
  wallColor: '#a7bdca',
  pot: {
    shape: 'round',
    radius: 0.29,
    height: 0.46,
    surface: createGlazeSurface('#274a72', 0.1),
  },
  crownRadius: 0.1,
  frame: { top: 0.17, bottom: 0.9 },
  seed: 9,
  createPlant(context) {
    const stems = Array.from({ length: STEM_COUNT }, (_, index) =>
      createStemPath(context, index),
    );
    return [
      ...stems.map(stem =>
        createTube(stem, { radius: [0.011, 0.005], surface: STEM_SURFACE }),
      ),
      ...stems.flatMap(stem => createFlowerCluster(context, stem)),
      ...stems.flatMap(stem => createLeafPairs(context, stem)),
    ];
  },
};
