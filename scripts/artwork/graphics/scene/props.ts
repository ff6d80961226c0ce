import { mapRatios, scaleColor } from '../math';
import { createRandom } from '../random';
import {
  BRASS,
  createGlow,
  createMatte,
  SOIL,
  TEAL_ENAMEL,
  TERRACOTTA,
  WATER,
} from './materials';
import {
  type Material,
  type Model,
  transformModels,
  transformPoint,
} from './mesh';
import { createSprig } from './plants';
import {
  createBlob,
  createEllipsoid,
  createLathe,
  createRing,
  createRoundedBox,
  createTube,
  type Lobe,
} from './shapes';
import { addScaled, type Vector } from './vector';

/** The height of the soil in a pot of scale 1. */
export const SOIL_LEVEL = 0.76;

/** The sage disc under every scene; its top is at y = 0. */
export function createPlinth(): Model {
  return createLathe(
    '1.66,-0.13 1.7,-0.1 1.7,-0.04 1.67,-0.005 1.6,0 1.4,0 0.8,0 0,0',
    createMatte('#8fb7a0', 0.014),
  );
}

export function createEmptyPot(material = TERRACOTTA): Model {
  return createLathe(
    '0,0 0.3,0 0.36,0.02 0.385,0.1 0.44,0.36 0.485,0.58 0.495,0.63 0.535,0.645 0.55,0.7 0.562,0.8 0.55,0.845 0.505,0.845 0.485,0.79 0.43,0.5 0.34,0.14 0,0.1',
    material,
  );
}

/** Scatters `count` crumbs of soil and perlite over a level ellipse. */
export function createCrumbs(
  center: Vector,
  radiusX: number,
  radiusZ: number,
  count: number,
): Model {
  const random = createRandom('crumbs');
  const perlite = createMatte('#d9cbb0');
  return mapRatios(count, (ratio, index) => {
    const [x, , z] = transformPoint([Math.sqrt(ratio), 0, 0], {
      yaw: random(0, 360),
    });
    const isPerlite = index % 11 === 0;
    return createEllipsoid(
      addScaled(center, [x * radiusX, 0.01, z * radiusZ]),
      random(0.014, isPerlite ? 0.022 : 0.038),
      isPerlite ? perlite : SOIL,
    );
  }).flat();
}

export function createPottedPlant(plant: Model, material = TERRACOTTA): Model {
  const position: Vector = [0, SOIL_LEVEL, 0];
  return [
    createEmptyPot(material),
    createEllipsoid(position, [0.48, 0.02, 0.48], SOIL),
    createCrumbs(position, 0.44, 0.44, 110),
    transformModels({ position }, plant),
  ].flat();
}

/** About 1.3 high, with the spout to the left. */
export function createWateringCan(): Model {
  const sprinklerMaterial: Material = {
    ...BRASS,
    getColor(u, v, point) {
      const isHole =
        point[1] > 0.155 &&
        Math.cos(point[0] * 105) + Math.cos(point[2] * 105) > 1.25;
      return scaleColor(BRASS.getColor(u, v, point), isHole ? 0.4 : 1);
    },
  };
  const sprinkler = createLathe(
    '0.045,0 0.065,0.05 0.14,0.12 0.16,0.145 0.13,0.17 0,0.19',
    sprinklerMaterial,
  );
  return [
    createLathe(
      '0,0 0.4,0 0.46,0.02 0.465,0.1 0.44,0.42 0.415,0.72 0.39,0.82 0.31,0.88 0.26,0.89 0.24,0.84 0.3,0.5 0,0.4',
      TEAL_ENAMEL,
    ),
    transformModels(
      { pitch: 90, position: [0, 0.9, 0] },
      createRing([0, 0, 0], 0.26, 0.024, BRASS),
    ),
    ...[
      { y: 0.1, radius: 0.463 },
      { y: 0.7, radius: 0.416 },
    ].map(({ y, radius }) =>
      transformModels(
        { pitch: 90, position: [0, y, 0] },
        createRing([0, 0, 0], radius, 0.014, TEAL_ENAMEL),
      ),
    ),
    createTube(
      '-0.38,0.2 -0.66,0.5 -0.9,0.92',
      [0.1, 0.065, 0.046],
      TEAL_ENAMEL,
    ),
    transformModels(
      { position: [-0.89, 0.9, 0], roll: -38, pitch: 20 },
      sprinkler,
    ),
    createTube(
      '-0.3,0.84 -0.18,1.16 0.2,1.27 0.6,1.04 0.72,0.6 0.44,0.22',
      [0.036, 0.044, 0.036],
      BRASS,
    ),
  ].flat();
}

export function createDrop(position: Vector, scale: number): Model {
  return transformModels(
    { position, scale },
    createLathe('0,-0.5 0.3,-0.42 0.47,-0.15 0.42,0.18 0.2,0.56 0,0.92', WATER),
  );
}

/** A sun of radius 1 whose rays reach 1.6. */
export function createSun(): Model {
  const material = createGlow('#ffbf38', 0.4);
  const ray = createTube('0,1.28 0,1.56', [0.085], material);
  const rays = mapRatios(12, (_, index) =>
    transformModels({ roll: index * 30 }, ray),
  );
  return [createEllipsoid([0, 0, 0], [1, 1, 0.7], material), ...rays].flat();
}

/** A cloud about 2 wide and 1.1 high. */
export function createCloud(): Model {
  const lobes: Lobe[] = [
    { center: [0, -0.14, 0], radii: [0.82, 0.26, 0.36] },
    { center: [-0.16, 0.22, 0], radii: [0.43, 0.43, 0.38] },
    { center: [0.36, 0.08, 0.04], radii: [0.33, 0.33, 0.32] },
    { center: [-0.66, -0.09, 0.02], radii: [0.29, 0.29, 0.29] },
    { center: [0.72, -0.14, 0], radii: [0.24, 0.24, 0.24] },
    { center: [-0.1, -0.12, 0.2], radii: [0.32, 0.26, 0.26] },
  ];
  return createBlob(lobes, 0.03, createGlow('#cddfee', 0.1));
}

/** A sprig about 1 high, flattened and taped to the plane z = 0. */
export function createPressedSprig(): Model {
  const sprig = createSprig('0.06,0 -0.02,0.4 0.03,0.74', 7, 0.34, 0.3);
  const tape = createRoundedBox(
    [0, 0, 0],
    [0.26, 0.08, 0.01],
    0.004,
    createMatte('#e5b078'),
  );
  return [
    transformModels({ scale: [1, 1, 0.2], position: [0, 0, 0.015] }, sprig),
    transformModels({ position: [0.04, 0.09, 0.025], roll: -14 }, tape),
  ].flat();
}

/** A rectangular frame, centred on x and standing on y = 0. */
export function createFrame(
  width: number,
  height: number,
  thickness: number,
  material: Material,
): Model {
  return [
    ...[-width / 2, width / 2].map(x =>
      createRoundedBox(
        [x, height / 2, 0],
        [thickness, height + thickness, thickness * 1.3],
        0.015,
        material,
      ),
    ),
    ...[0, height].map(y =>
      createRoundedBox(
        [0, y, 0],
        [width, thickness, thickness * 1.2],
        0.015,
        material,
      ),
    ),
  ].flat();
}
