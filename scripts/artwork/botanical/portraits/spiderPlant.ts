import type { Vector3 } from 'three';

import { createStrap } from '../geometry/strap';
import { createBezierPath, createTube } from '../geometry/tube';
import type { Random } from '../math/random';
import { GOLDEN_ANGLE, lerp } from '../math/scalar';
import { vec3 } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createClaySurface } from '../studio/pot';
import { createStalkSurface } from '../surfaces/plain';
import type { Portrait } from './portraitScene';

const LEAF_COUNT = 84;
const PLANTLET_LEAF_COUNT = 13;
const RUNNER_SURFACE = createStalkSurface('#c3c979', '#d9d28c');
const PLANTLET_POSITIONS = [
  vec3(-0.56, 0.06, 0.42),
  vec3(0.42, -0.02, 0.56),
  vec3(0.62, 0.24, 0.36),
];

function createRunner(crown: Vector3, end: Vector3, random: Random): Mesh[] {
  const path = createBezierPath(
    crown,
    vec3(end.x * 0.5, 1.1, end.z * 0.5),
    vec3(end.x * 1.05, 0.85, end.z),
    end,
  );
  const leaves = Array.from({ length: PLANTLET_LEAF_COUNT }, (_, index) =>
    createStrap(
      end,
      index * GOLDEN_ANGLE,
      0.2 + index / PLANTLET_LEAF_COUNT,
      0.25,
      random,
      2.3,
    ),
  );
  return [
    createTube(path, {
      radius: [0.007, 0.005],
      surface: RUNNER_SURFACE,
      segmentCount: 48,
    }),
    ...leaves.flat(),
  ];
}

export const SPIDER_PLANT_PORTRAIT: Portrait = {
  wallColor: '#d8b3a0',
  pot: {
    shape: 'cylinder',
    radius: 0.26,
    height: 0.42,
    surface: createClaySurface('#35595e'),
  },
  standHeight: 0.26,
  crownRadius: 0.25,
  cameraElevation: 0.24,
  frame: { left: 0.11, right: 0.89 },
  seed: 6,
  createPlant({ random, occupancy, soilLevel }) {
    const crown = vec3(0, soilLevel);
    const runners = PLANTLET_POSITIONS.flatMap(end =>
      createRunner(crown, end, random),
    );
    occupancy.add(runners);
    const leaves = Array.from({ length: LEAF_COUNT }, (_, index) =>
      occupancy.place(progress =>
        createStrap(
          crown,
          index * GOLDEN_ANGLE + random.jitter(progress),
          (index / LEAF_COUNT) ** 0.8,
          lerp(1.05, 0.8, index / LEAF_COUNT),
          random,
          1.3,
        ),
      ),
    );
    return [...runners, ...leaves.flat()];
  },
};
