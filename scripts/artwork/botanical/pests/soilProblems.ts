import type { Vector3 } from 'three';

import { createBlade } from '../geometry/blade';
import { createEllipsoid } from '../geometry/ellipsoid';
import { createLeafStalk } from '../geometry/foliage';
import { createStrap } from '../geometry/strap';
import { createFilament, createPath, createTube } from '../geometry/tube';
import { GREEN_POTHOS_LEAF } from '../leaves/goldenPothos';
import { createSpiderPlantSurface } from '../leaves/spiderPlant';
import { mixColor, parseColor } from '../math/color';
import { noise3D } from '../math/noise';
import { Random } from '../math/random';
import { GOLDEN_ANGLE, lerp, smoothstep } from '../math/scalar';
import { getDirection, getHeading, offsetPoint, vec3 } from '../math/vector';
import type { Camera, Mesh, Scene, Surface } from '../renderer/types';
import { createBackdrop } from '../studio/backdrop';
import { createRoomLighting } from '../studio/lighting';
import {
  createClaySurface,
  createGlazeSurface,
  createPot,
  type PotOptions,
} from '../studio/pot';
import { createSoil, getSoilLevel } from '../studio/soil';
import { addOverlay } from '../surfaces/overlay';
import { createGrainSurface, createStalkSurface } from '../surfaces/plain';
import { createPlacement, HOST_STALK_SURFACE } from './host';
import { createGnat } from './insects';

const WALL_COLOR = '#d5dccb';
const CRUST_COLOR = parseColor('#f4f0e4');
const WILTED_COLOR = parseColor('#cdb23c');
const ROTTEN_ROOT_SURFACE = createStalkSurface('#6b4322', '#1d120b', 0.25);
const HEALTHY_ROOT_SURFACE = createStalkSurface('#efe4c4', '#8a5c2c');
const MUD_SURFACE = createGrainSurface('#1c130c', '#453020', 60, 0.35);
const ROOT_COUNT = 34;
const STRAP_COUNT = 20;

// prettier-ignore
const GNAT_POSITIONS = [
  vec3(-0.4, 0.72, 0.1), vec3(-0.2, 0.82, 0.1), vec3(-0.02, 0.69, 0.15), vec3(0.13, 0.83, 0.1), vec3(-0.27, 0.68, 0.15), vec3(0.08, 0.43, 0.44), vec3(-0.2, 0.44, 0.39),
  vec3(-0.1, 0.76, -0.1), vec3(-0.33, 0.84, 0), vec3(0.04, 0.62, -0.2), vec3(-0.45, 0.56, 0.2),
];

function createRoomScene(
  meshes: Mesh[],
  camera: Omit<Camera, 'distance'>,
  floorY = 0,
): Scene {
  return {
    meshes,
    camera: { ...camera, distance: 5 },
    backdrop: createBackdrop(WALL_COLOR, -0.6, floorY),
    lighting: createRoomLighting(WALL_COLOR),
  };
}

function createPothosShoot(
  start: Vector3,
  origin: Vector3,
  heading: number,
  length: number,
): Mesh[] {
  const pose = {
    origin,
    direction: getHeading(heading),
    facing: vec3(0, 0.4, 1),
    length,
    arch: 0.7,
    seed: heading,
    detail: 3,
  };
  const stalk = createLeafStalk(pose, {
    start,
    startDirection: vec3(0, 1),
    radius: length * 0.035,
    surface: HOST_STALK_SURFACE,
  });
  return [...createBlade(GREEN_POTHOS_LEAF, pose).meshes, stalk];
}

export function createFungusGnatScene(): Scene {
  const random = new Random(8);
  const pot: PotOptions = {
    shape: 'cylinder',
    radius: 0.42,
    height: 0.48,
    surface: createGlazeSurface('#ece6da'),
  };
  const crown = vec3(0.16, getSoilLevel(pot), -0.08);
  const direction = getDirection(0, 0.42);
  const gnats = GNAT_POSITIONS.map(position =>
    createPlacement(position, direction, random.between(0.028, 0.042), random),
  );
  return createRoomScene(
    [
      createPot(pot),
      ...createSoil(pot, 'wetCompost'),
      ...createPothosShoot(crown, vec3(0.3, 0.72, -0.1), 60, 0.26),
      ...createPothosShoot(crown, vec3(0.32, 0.6, 0.05), 110, 0.22),
      ...gnats.flatMap(createGnat),
    ],
    { target: vec3(0, 0.53), direction, viewHeight: 0.8 },
  );
}

function createRoot(index: number, random: Random): Mesh[] {
  const isHealthy = index % 9 === 4;
  const direction = getHeading(
    180 + lerp(-80, 80, index / (ROOT_COUNT - 1)),
  ).setZ(random.between(0, 0.7));
  let position = vec3(direction.x * 0.08, 0.18, 0.08);
  const points = [position];
  for (let step = 0; step < 7; step++) {
    direction
      .add(random.jitterVector(0.62))
      .add(vec3(0, -0.4, -0.06))
      .normalize();
    position = offsetPoint(position, direction, random.between(0.09, 0.135));
    points.push(position);
  }
  const surface = isHealthy ? HEALTHY_ROOT_SURFACE : ROTTEN_ROOT_SURFACE;
  // A rotten root has lost its outer layer towards the tip, leaving a thread.
  const radius = (fraction: number) =>
    lerp(0.018, 0.004, smoothstep(0.55, 0.85, fraction)) *
    (1 + 0.2 * Math.sin(fraction * 24 + index));
  const rootlets = points
    .slice(2, 6)
    .map(point =>
      createFilament(
        [
          point,
          offsetPoint(point, random.jitterVector(0.05)),
          offsetPoint(point, random.jitterVector(0.07).setY(-0.1)),
        ],
        0.004,
        surface,
      ),
    );
  return [
    createTube(createPath(points), {
      radius,
      surface,
      segmentCount: 56,
      seed: index,
    }),
    ...rootlets,
  ];
}

export function createRootRotScene(): Scene {
  const random = new Random(9);
  const crown = vec3(0, 0.15, 0.05);
  const clods = Array.from({ length: 240 }, () => {
    const radius = random.between(0.02, 0.05);
    const center = random
      .jitterVector(1)
      .clampLength(0, 1)
      .multiply(vec3(0.3, 0.2, 0.16));
    return createEllipsoid({
      center,
      radii: [radius, radius, radius],
      lumpiness: 0.35,
      seed: random.nextSeed(),
      surface: MUD_SURFACE,
    });
  });
  const shoots = [
    ...createPothosShoot(crown, vec3(-0.58, 0.52, 0.1), 205, 0.5),
    ...createPothosShoot(crown, vec3(0.56, 0.56, 0.1), 152, 0.52),
    ...createPothosShoot(crown, vec3(0.12, 0.66, -0.1), 250, 0.36),
  ];
  const applyYellowing: Surface = ({ y }, material) =>
    mixColor(material, WILTED_COLOR, 0.25 + 0.8 * y);
  const roots = Array.from({ length: ROOT_COUNT }, (_, index) =>
    createRoot(index, random),
  );
  return createRoomScene(
    [...clods, ...roots.flat(), ...addOverlay(shoots, applyYellowing)],
    {
      target: vec3(0, 0.05),
      direction: getDirection(0, 0.05),
      viewHeight: 1.5,
    },
    -1.2,
  );
}

const applySaltCrust: Surface = ({ position: { x, y, z } }, material) => {
  const grain = noise3D(x * 90, y * 90, z * 90);
  const patches =
    noise3D(x * 7, y * 5, z * 7) +
    0.4 * noise3D(x * 24, y * 24, z * 24) +
    0.25 * grain;
  const crust = smoothstep(
    0,
    0.8,
    patches * 0.7 + lerp(-0.7, 0.45, smoothstep(0.22, 0.44, y)),
  );
  mixColor(material, CRUST_COLOR, 0.8 * crust);
  material.height += crust * (0.002 + 0.001 * grain);
};

export function createSaltScene(): Scene {
  const random = new Random(10);
  const pot: PotOptions = {
    shape: 'rimmed',
    radius: 0.36,
    height: 0.48,
    surface: createClaySurface('#b05c3a'),
  };
  const crown = vec3(0, getSoilLevel(pot), -0.04);
  const surface = createSpiderPlantSurface(0.27);
  const straps = Array.from({ length: STRAP_COUNT }, (_, index) =>
    createStrap(
      crown,
      Math.PI + (((index * GOLDEN_ANGLE) % 4) - 2),
      0.15 + (0.6 * index) / STRAP_COUNT,
      0.55,
      random,
      2,
    ),
  );
  return createRoomScene(
    [
      ...addOverlay(
        [createPot(pot), ...createSoil(pot, 'compost')],
        applySaltCrust,
      ),
      ...straps.flat().map(mesh => ({ ...mesh, surface })),
    ],
    {
      target: vec3(0, 0.55),
      direction: getDirection(0, 0.36),
      viewHeight: 0.86,
    },
  );
}
