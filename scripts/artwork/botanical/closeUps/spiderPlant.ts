import { createBlade } from '../geometry/blade';
import {
  createSpiderPlantSurface,
  SPIDER_PLANT_LEAF,
} from '../leaves/spiderPlant';
import { getHeading, vec3 } from '../math/vector';
import { type CloseUp, wetBlade } from './closeUp';

/** Offset from the crown, depth, heading in degrees, length and sway of the leaves behind the main one. */
// prettier-ignore
const REAR_LEAVES = [
  [-0.07, -0.14, -9, 2.7, -0.5], [0.07, -0.16, 6, 2.7, 1.3], [-0.03, -0.3, -4, 3.5, -0.12], [0.12, -0.32, 22, 2, 1.5], [-0.12, -0.34, -20, 1.5, -0.7],
] as const;

export function createSpiderPlantCloseUp(): CloseUp {
  const crown = vec3(-0.3, -2.08);
  const blade = createBlade(
    { ...SPIDER_PLANT_LEAF, surface: createSpiderPlantSurface(0.075) },
    {
      origin: crown,
      direction: getHeading(-10),
      facing: vec3(0, 0, 1),
      length: 3.9,
      widthScale: 1.65,
      fold: 0.5,
      sway: 1.05,
      seed: 3,
      detail: 8,
    },
  );
  const rearLeaves = REAR_LEAVES.flatMap(
    ([x, z, heading, length, sway], index) =>
      createBlade(SPIDER_PLANT_LEAF, {
        origin: vec3(crown.x + x * 0.6, crown.y, z),
        direction: getHeading(heading),
        facing: vec3(-x, 0, 1),
        length,
        sway,
        widthScale: 1.5,
        seed: 20 + index * 7,
        detail: 6,
      }).meshes,
  );
  return {
    meshes: [
      ...wetBlade(blade, [
        [0, 0.33, 0.045],
        [0.1, 0.355, 0.018],
      ]),
      ...rearLeaves,
    ],
    features: [
      blade.getPosition(0, 0.66),
      blade.getPosition(0, 0.95),
      blade.getPosition(0, 0.4),
      blade.getPosition(0, 0.12),
    ],
  };
}
