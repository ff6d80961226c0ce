import { createBlade } from '../geometry/blade';
import { createPath, createTube } from '../geometry/tube';
import { MONSTERA_LEAF } from '../leaves/monstera';
import { getHeading, vec3 } from '../math/vector';
import { createStalkSurface } from '../surfaces/plain';
import { type CloseUp, TOWARDS_CAMERA, wetBlade } from './closeUp';

export function createMonsteraCloseUp(): CloseUp {
  const origin = vec3(0.04, -0.72);
  const blade = createBlade(MONSTERA_LEAF, {
    origin,
    direction: getHeading(-5),
    facing: TOWARDS_CAMERA,
    length: 2.45,
    widthScale: 0.96,
    arch: 0.2,
    sway: 0.14,
    cup: -0.55,
    seed: 21,
    detail: 5,
  });
  const stalk = createTube(
    createPath([
      vec3(0.3, -2.2, -0.5),
      vec3(0.12, -1.3, -0.22),
      vec3(0.04, -0.69, -0.04),
    ]),
    {
      radius: [0.06, 0.04],
      surface: createStalkSurface('#3f6c2c', '#76a64a'),
      sideCount: 24,
    },
  );
  return {
    meshes: [
      ...wetBlade(blade, [
        [0.55, 0.255, 0.045],
        [0.63, 0.275, 0.02],
        [-0.3, 0.72, 0.028],
      ]),
      stalk,
    ],
    features: [
      blade.getPosition(-0.7, 0.528),
      blade.getPosition(0.2, 0.55),
      blade.getPosition(0.6, 0.22),
      blade.getPosition(0, 0.84),
    ],
  };
}
