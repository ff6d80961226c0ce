import { createFilament } from '../geometry/tube';
import { JASMINE_LEAF } from '../leaves/arabianJasmine';
import { GREEN_POTHOS_LEAF } from '../leaves/goldenPothos';
import { MONSTERA_LEAF } from '../leaves/monstera';
import { ORCHID_LEAF } from '../leaves/mothOrchid';
import { mixColor, parseColor } from '../math/color';
import { fractalNoise, noise2D } from '../math/noise';
import { Random } from '../math/random';
import { gaussian, smoothstep } from '../math/scalar';
import { getHeading, vec3 } from '../math/vector';
import type { Scene, Surface } from '../renderer/types';
import { addOverlay, addWaterDrops } from '../surfaces/overlay';
import { createPlainSurface } from '../surfaces/plain';
import { getSpeckMask } from '../surfaces/tissue';
import {
  createHostLeaf,
  createMacroScene,
  createPlacement,
  placeOnBlade,
  scatterPlacements,
} from './host';
import {
  createMite,
  createScaleInsect,
  createThrips,
  createWhitefly,
} from './insects';

const STIPPLE_COLOR = parseColor('#e6e0a0');
const SILVER_COLOR = parseColor('#bcc4b8');
const FRASS_COLOR = parseColor('#0c0a08');
const SILK_SURFACE = createPlainSurface('#ffffff', 0.4, 1);
const THREAD_COUNT = 150;

const applyStippling: Surface = (point, material) => {
  const density =
    0.15 +
    0.8 * gaussian(point.x, 0.2) +
    0.3 * noise2D(point.x * 6, point.y * 6);
  mixColor(
    material,
    STIPPLE_COLOR,
    0.12 * density + 0.6 * getSpeckMask(point, 70, density, 0.36),
  );
};

const applySilvering: Surface = (point, material) => {
  const { x, y } = point;
  const scar = smoothstep(
    0.1,
    0.45,
    fractalNoise(x * 5, y * 10, 5) +
      0.2 * noise2D(x * 70, y * 110) +
      0.2 * gaussian(x, 0.12),
  );
  mixColor(
    material,
    SILVER_COLOR,
    scar * (0.72 + 0.15 * noise2D(x * 150, y * 150)),
  );
  mixColor(
    material,
    FRASS_COLOR,
    smoothstep(0.1, 0.6, scar) * getSpeckMask(point, 36, 0.5, 0.27),
  );
};

export function createSpiderMiteScene(): Scene {
  const random = new Random(1);
  const origin = vec3(-0.8, -0.42);
  const lower = createHostLeaf(GREEN_POTHOS_LEAF, {
    origin,
    direction: getHeading(88),
    length: 1.75,
  });
  const upper = createHostLeaf(GREEN_POTHOS_LEAF, {
    origin: vec3(-1.05, 0.4, -0.2),
    direction: getHeading(76),
    length: 1.3,
    seed: 30,
  });
  const threads = Array.from({ length: THREAD_COUNT }, () => {
    const start = upper.getPosition(0.98, random.between(0.62, 1));
    const end = lower.getPosition(
      -random.between(0.5, 1),
      random.between(0.45, 1),
    );
    const middle = start
      .clone()
      .lerp(end, 0.5)
      .add(vec3(-0.05 * random.next(), -0.04 * random.next(), 0.08));
    return {
      middle,
      mesh: createFilament(
        [start, middle, end],
        random.between(0.0005, 0.0015),
        SILK_SURFACE,
      ),
    };
  });
  const mites = [
    ...scatterPlacements(9, () => placeOnBlade(lower, 0.7, 0.03, random), 2),
    ...threads
      .slice(0, 6)
      .map(({ middle }) =>
        createPlacement(middle, vec3(0, 0, 1), 0.026, random),
      ),
  ];
  return createMacroScene([
    ...addOverlay([...lower.meshes, ...upper.meshes], applyStippling),
    ...threads.map(thread => thread.mesh),
    ...mites.flatMap(createMite),
  ]);
}

export function createScaleInsectScene(): Scene {
  const random = new Random(2);
  const leaf = createHostLeaf(ORCHID_LEAF, {
    origin: vec3(-1.3, -0.7),
    direction: getHeading(62),
    length: 2.6,
    widthScale: 1.2,
  });
  const insects = scatterPlacements(
    46,
    () =>
      placeOnBlade(
        leaf,
        0.85 * random.next(),
        random.between(0.028, 0.085),
        random,
      ),
    0.95,
  );
  const honeydew = scatterPlacements(
    9,
    () => placeOnBlade(leaf, 0.8, random.between(0.018, 0.035), random),
    2,
  );
  const drops = honeydew.map(({ position, size }) => ({
    center: position,
    radius: size,
  }));
  return createMacroScene([
    ...addWaterDrops(leaf.meshes, drops),
    ...insects.flatMap(createScaleInsect),
  ]);
}

export function createWhiteflyScene(): Scene {
  const random = new Random(3);
  const leaf = createHostLeaf(JASMINE_LEAF, {
    facing: vec3(0, 0, -1),
    fold: 0.05,
    cup: -0.2,
    arch: 0,
    tint: { r: 0.5, g: 0.62, b: 0.5 },
  });
  const resting = scatterPlacements(
    22,
    () => placeOnBlade(leaf, 0.8, random.between(0.065, 0.085), random),
    1.15,
  );
  const flying = [
    vec3(-0.72, 0.5, 0.3),
    vec3(-0.45, 0.62, 0.3),
    vec3(0.75, -0.42, 0.3),
  ].map(position => createPlacement(position, vec3(0, 0, 1), 0.07, random));
  return createMacroScene([
    ...leaf.meshes,
    ...[...resting, ...flying].flatMap(createWhitefly),
  ]);
}

export function createThripsScene(): Scene {
  const random = new Random(4);
  const leaf = createHostLeaf(MONSTERA_LEAF, {
    origin: vec3(-0.85, -0.4),
    length: 2.05,
  });
  const insects = scatterPlacements(
    6,
    () => placeOnBlade(leaf, 0.14, 0.11, random),
    1.4,
  );
  return createMacroScene([
    ...addOverlay(leaf.meshes, applySilvering),
    ...insects.flatMap(createThrips),
  ]);
}
