import { createBlade } from '../geometry/blade';
import { ORCHID_LEAF } from '../leaves/mothOrchid';
import { getHeading, vec3 } from '../math/vector';
import { type CloseUp, TOWARDS_CAMERA, wetBlade } from './closeUp';

export function createOrchidCloseUp(): CloseUp {
  const shape = { facing: TOWARDS_CAMERA, detail: 6 };
  const blade = createBlade(ORCHID_LEAF, {
    ...shape,
    origin: vec3(-0.22, -2.05, 0),
    direction: getHeading(1),
    length: 3.85,
    widthScale: 1.08,
    arch: 0.25,
    sway: 0.25,
    seed: 4,
  });
  const claspingLeaves = [
    createBlade(ORCHID_LEAF, {
      ...shape,
      origin: vec3(-0.3, -2.15, 0.16),
      direction: getHeading(24),
      length: 2.1,
      widthScale: 1.05,
      sway: 0.85,
      seed: 17,
    }),
    createBlade(ORCHID_LEAF, {
      ...shape,
      origin: vec3(-0.15, -2.15, 0.32),
      direction: getHeading(-16),
      length: 1.65,
      widthScale: 1.15,
      sway: -0.85,
      seed: 29,
    }),
  ];
  return {
    meshes: [
      ...wetBlade(blade, [
        [0, 0.35, 0.05],
        [0.02, 0.38, 0.022],
        [0.5, 0.52, 0.035],
      ]),
      ...claspingLeaves.flatMap(leaf => leaf.meshes),
    ],
    features: [
      blade.getPosition(-0.45, 0.62),
      blade.getPosition(0.55, 0.47),
      blade.getPosition(0, 0.32),
      blade.getPosition(0, 0.14),
    ],
  };
}
