import type { Vector3 } from 'three';

import { createBlade } from '../geometry/blade';
import { createEllipsoid } from '../geometry/ellipsoid';
import { createFilament, createPath, createTube } from '../geometry/tube';
import { mixColor, parseColor, setColor } from '../math/color';
import type { Random } from '../math/random';
import { gaussian, getPhaseDistance, smoothstep, TAU } from '../math/scalar';
import { getBasis, offsetPoint } from '../math/vector';
import type { Mesh, Surface } from '../renderer/types';
import { createPlainSurface, createStalkSurface } from '../surfaces/plain';
import { createPetalType } from './petal';

const PETAL_COLOR = parseColor('#fcfaf0');
const THROAT_COLOR = parseColor('#d5dc8a');
const PEDICEL_SURFACE = createStalkSurface('#6f9c42', '#c9dc9a');
const CALYX_SURFACE = createPlainSurface('#8db553');
const CALYX_TOOTH_COUNT = 7;

const petalSurface: Surface = ({ y }, material) => {
  setColor(material, PETAL_COLOR);
  mixColor(material, THROAT_COLOR, smoothstep(0.3, 0, y));
  material.roughness = 0.6;
  material.translucency = 0.35;
};

const budSurface: Surface = ({ u, v }, material) => {
  const seam =
    gaussian(getPhaseDistance(u * 5 + v * 1.2), 0.06) * smoothstep(1, 0.85, v);
  setColor(material, PETAL_COLOR);
  mixColor(material, THROAT_COLOR, smoothstep(0.5, 0.05, v) + 0.35 * seam);
  material.height = -0.02 * seam;
};

const PETAL = createPetalType(0.27, 0.25, petalSurface);
const WHORLS = [
  { petalCount: 8, length: 1, lift: 0.15 },
  { petalCount: 6, length: 0.7, lift: 0.75 },
];

function getRadialDirection(axis: Vector3, turn: number): Vector3 {
  const [right, up] = getBasis(axis);
  return right
    .multiplyScalar(Math.cos(turn * TAU))
    .addScaledVector(up, Math.sin(turn * TAU));
}

function createPedicel(start: Vector3, end: Vector3, radius: number): Mesh {
  return createTube(createPath([start, end]), {
    radius: [radius, radius * 1.3],
    surface: PEDICEL_SURFACE,
    segmentCount: 4,
  });
}

/** An open, semi-double flower at `center` on a stalk from `node`. */
export function createJasmineFlower(
  node: Vector3,
  center: Vector3,
  facing: Vector3,
  radius: number,
  random: Random,
): Mesh[] {
  const petals = WHORLS.flatMap(({ petalCount, length, lift }) => {
    const firstTurn = random.next();
    return Array.from({ length: petalCount }, (_, index) =>
      createBlade(PETAL, {
        origin: center,
        direction: getRadialDirection(
          facing,
          firstTurn + index / petalCount,
        ).addScaledVector(facing, lift + random.jitter(0.1)),
        facing,
        length: radius * length * random.between(0.9, 1.08),
        arch: 0.45,
        twist: 0.35,
        seed: random.nextSeed(),
      }),
    );
  });
  return [
    createPedicel(
      node,
      offsetPoint(center, facing, -radius * 0.08),
      radius * 0.05,
    ),
    ...petals.flatMap(petal => petal.meshes),
  ];
}

/** A closed bud at `center` with a thread-like calyx, on a stalk from `node`. */
export function createJasmineBud(
  node: Vector3,
  center: Vector3,
  radius: number,
): Mesh[] {
  const axis = center.clone().sub(node).normalize();
  const calyxBase = offsetPoint(center, axis, -radius * 2.1);
  const teeth = Array.from({ length: CALYX_TOOTH_COUNT }, (_, index) => {
    const outward = getRadialDirection(axis, index / CALYX_TOOTH_COUNT);
    const middle = offsetPoint(calyxBase, axis, radius * 0.5).addScaledVector(
      outward,
      radius * 0.5,
    );
    const tip = offsetPoint(calyxBase, axis, radius * 1.2).addScaledVector(
      outward,
      radius * 0.85,
    );
    return createFilament(
      [calyxBase, middle, tip],
      radius * 0.08,
      CALYX_SURFACE,
    );
  });
  const bud = createEllipsoid({
    center,
    axis,
    radii: [radius, radius * 1.3, radius],
    taper: 0.12,
    surface: budSurface,
    segmentCount: 36,
  });
  return [createPedicel(node, center, radius * 0.18), bud, ...teeth];
}
