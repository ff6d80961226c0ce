import { createBlade } from '../geometry/blade';
import { SNAKE_PLANT_LEAF } from '../leaves/snakePlant';
import { getHeading, vec3 } from '../math/vector';
import { type CloseUp, wetBlade } from './closeUp';

export function createSnakePlantCloseUp(): CloseUp {
  const shape = { widthScale: 1.3, cup: 2.2, ripple: 0.004, detail: 6 };
  const blade = createBlade(SNAKE_PLANT_LEAF, {
    ...shape,
    origin: vec3(-0.05, -3.2, 0.2),
    direction: getHeading(-1),
    facing: vec3(-0.15, 0, 1),
    length: 4.75,
    sway: 0.1,
    twist: 0.3,
    seed: 5,
  });
  const left = createBlade(SNAKE_PLANT_LEAF, {
    ...shape,
    origin: vec3(-0.35, -3.2, -0.3),
    direction: getHeading(-9),
    facing: vec3(0.3, 0, 1),
    length: 4.1,
    sway: -0.1,
    twist: -0.5,
    seed: 31,
  });
  const right = createBlade(SNAKE_PLANT_LEAF, {
    ...shape,
    origin: vec3(0.4, -3.2, -0.2),
    direction: getHeading(8),
    facing: vec3(-0.4, 0, 1),
    length: 3.6,
    sway: 0.16,
    twist: 0.4,
    seed: 57,
  });
  return {
    meshes: [
      ...wetBlade(blade, [
        [0.2, 0.52, 0.04],
        [0.3, 0.545, 0.016],
      ]),
      ...left.meshes,
      ...right.meshes,
    ],
    features: [
      blade.getPosition(0, 0.76),
      blade.getPosition(0.89, 0.6),
      blade.getPosition(-0.1, 0.42),
      blade.getPosition(0, 0.98),
    ],
  };
}
