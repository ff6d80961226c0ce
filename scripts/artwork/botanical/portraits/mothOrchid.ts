import { createBlade } from '../geometry/blade';
import { createEllipsoid } from '../geometry/ellipsoid';
import { createLeafTint } from '../geometry/foliage';
import {
  createCappedRadius,
  createFilament,
  createPath,
  createTube,
} from '../geometry/tube';
import { createOrchidFlower } from '../flowers/orchidFlower';
import { ORCHID_LEAF } from '../leaves/mothOrchid';
import { lerp } from '../math/scalar';
import { getDirection, offsetPoint, vec3 } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createGlazeSurface } from '../studio/pot';
import { createPlainSurface, createStalkSurface } from '../surfaces/plain';
import type { PlantContext, Portrait } from './portraitScene';

const SPIKE_SURFACE = createStalkSurface('#4c5a2b', '#6a7d38');
const ROOT_SURFACE = createStalkSurface('#b4bca6', '#93b06e', 0.7);
const BUD_SURFACE = createPlainSurface('#c9a8a0', 0.4);
const STAKE_SURFACE = createStalkSurface('#b08d58', '#c4a36c');
const FLOWER_COUNT = 7;

// prettier-ignore
const SPIKE = createPath([
  vec3(-0.05, 0.38, -0.06), vec3(-0.22, 0.7, -0.1), vec3(-0.33, 1.02, -0.1), vec3(-0.24, 1.32, -0.08),
  vec3(0.05, 1.42, -0.04), vec3(0.36, 1.3, 0), vec3(0.56, 1.08, 0.02), vec3(0.63, 0.88, 0.02),
]);

// prettier-ignore
const ROOTS = [
  [vec3(0.02, 0.4, 0.03), vec3(0.1, 0.46, 0.2), vec3(0.16, 0.41, 0.3), vec3(0.17, 0.24, 0.32)],
  [vec3(-0.02, 0.4, 0.03), vec3(-0.08, 0.44, 0.18), vec3(-0.17, 0.44, 0.26), vec3(-0.24, 0.36, 0.3)],
];

/** Azimuth, elevation, length and arch of each leaf, from the oldest. */
// prettier-ignore
const LEAVES = [
  [1.35, 0.5, 0.68, 1.1], [-1.3, 0.55, 0.72, 1.15], [1.75, 0.9, 0.66, 1], [-1.7, 0.95, 0.62, 1.05],
  [0.75, 1, 0.48, 1.3], [-0.9, 1.25, 0.34, 0.9],
] as const;

function createLeaves({ random, soilLevel }: PlantContext): Mesh[] {
  return LEAVES.flatMap(
    ([azimuth, elevation, length, arch], index) =>
      createBlade(ORCHID_LEAF, {
        origin: vec3(0, soilLevel + 0.012 * index),
        direction: getDirection(azimuth, elevation),
        facing: vec3(0, 1, 0.45),
        length,
        arch,
        twist: Math.sign(azimuth) * 0.25,
        widthScale: 1.1,
        seed: random.nextSeed(),
        tint: createLeafTint(random, index * 0.03 - 0.1),
      }).meshes,
  );
}

function createFlowers({ random, occupancy }: PlantContext): Mesh[] {
  return Array.from({ length: FLOWER_COUNT }, (_, index) => {
    const fraction = lerp(0.36, 0.85, index / (FLOWER_COUNT - 1));
    const node = SPIKE.getPointAt(fraction);
    const sideways = SPIKE.getTangentAt(fraction).cross(
      vec3(0, 0, index % 2 === 0 ? -1 : 1),
    );
    return occupancy.place(progress => {
      const center = offsetPoint(node, sideways, 0.125).add(
        vec3(0, -0.02, 0.1 + random.next() * (0.04 + 0.2 * progress)),
      );
      const facing = vec3(0, 0.15, 1)
        .addScaledVector(sideways, 0.22)
        .add(random.jitterVector(0.18))
        .normalize();
      const pedicel = createFilament(
        [
          node,
          offsetPoint(center, facing, -0.07),
          offsetPoint(center, facing, -0.015),
        ],
        0.006,
        SPIKE_SURFACE,
      );
      return [
        pedicel,
        ...createOrchidFlower(
          center,
          facing,
          lerp(0.18, 0.15, index / FLOWER_COUNT),
          random,
        ),
      ];
    });
  }).flat();
}

function createBuds(): Mesh[] {
  return [0.92, 0.96, 1].flatMap((fraction, index) => {
    const node = SPIKE.getPointAt(fraction);
    const axis = vec3(
      index % 2 === 0 ? 0.055 - 0.02 * index : -0.06,
      -0.04,
      0.02,
    );
    const center = offsetPoint(node, axis);
    const radius = 0.034 - 0.007 * index;
    return [
      createFilament([node, center], 0.005, SPIKE_SURFACE),
      createEllipsoid({
        center,
        axis,
        radii: [radius, radius * 1.25, radius],
        taper: 0.15,
        surface: BUD_SURFACE,
        segmentCount: 20,
      }),
    ];
  });
}

export const ORCHID_PORTRAIT: Portrait = {
  wallColor: '#b0b0c6',
  pot: {
    shape: 'footed',
    radius: 0.26,
    height: 0.42,
    surface: createGlazeSurface('#f0ebe2'),
  },
  soil: 'bark',
  frame: { top: 0.18, bottom: 0.92 },
  seed: 7,
  createPlant: context => [
    ...createLeaves(context),
    ...createFlowers(context),
    ...createBuds(),
    createTube(SPIKE, {
      radius: [0.012, 0.005],
      surface: SPIKE_SURFACE,
      segmentCount: 80,
    }),
    createTube(
      createPath([vec3(-0.13, 0.36, -0.13), vec3(-0.34, 1.05, -0.125)]),
      { radius: [0.008, 0.008], surface: STAKE_SURFACE },
    ),
    ...ROOTS.map(points =>
      createTube(createPath(points), {
        radius: createCappedRadius(0.015, 0.013, 0.08),
        surface: ROOT_SURFACE,
      }),
    ),
  ],
};
