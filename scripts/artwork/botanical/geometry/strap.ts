import type { Vector3 } from 'three';

import { SPIDER_PLANT_LEAF } from '../leaves/spiderPlant';
import type { Random } from '../math/random';
import { lerp } from '../math/scalar';
import { getDirection, offsetPoint } from '../math/vector';
import type { Mesh } from '../renderer/types';
import { createBlade } from './blade';
import { createLeafTint } from './foliage';

/** One leaf of a spider plant. `age` runs from 0 (upright, at the centre) to 1 (arching, outermost). */
export function createStrap(
  center: Vector3,
  azimuth: number,
  age: number,
  length: number,
  random: Random,
  widthScale = 1,
): Mesh[] {
  const outward = getDirection(azimuth);
  return createBlade(SPIDER_PLANT_LEAF, {
    origin: offsetPoint(center, outward, 0.09 * age * length),
    direction: getDirection(azimuth, lerp(1.5, 0.8, age) + random.jitter(0.1)),
    facing: outward.negate(),
    length: length * random.between(0.8, 1.1),
    widthScale,
    arch: lerp(0.9, 2.3, age) + random.jitter(0.35),
    archExponent: 1.25,
    sway: random.jitter(0.35),
    twist: random.jitter(0.7),
    seed: random.nextSeed(),
    tint: createLeafTint(random),
  }).meshes;
}
