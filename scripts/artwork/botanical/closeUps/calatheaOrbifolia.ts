import { createBlade } from '../geometry/blade';
import { createPath, createTube } from '../geometry/tube';
import { CALATHEA_LEAF } from '../leaves/calatheaOrbifolia';
import { gaussian, smoothstep } from '../math/scalar';
import { getHeading, vec3 } from '../math/vector';
import { createStalkSurface } from '../surfaces/plain';
import { type CloseUp, TOWARDS_CAMERA, wetBlade } from './closeUp';

export function createCalatheaCloseUp(): CloseUp {
  const origin = vec3(-0.08, -1.12);
  const blade = createBlade(CALATHEA_LEAF, {
    origin,
    direction: getHeading(2),
    facing: TOWARDS_CAMERA,
    length: 2.9,
    arch: 0.2,
    sway: 0.08,
    seed: 8,
    detail: 5,
  });
  const stalkPath = createPath([
    vec3(-0.26, -2.15, -0.2),
    vec3(-0.13, -1.6, -0.1),
    vec3(-0.08, -1.05, -0.04),
  ]);
  const stalk = createTube(stalkPath, {
    radius: fraction =>
      0.034 +
      0.024 * gaussian(fraction - 0.72, 0.14) -
      0.008 * smoothstep(0.85, 1, fraction),
    surface: createStalkSurface('#3c6a2c', '#a3b458'),
    sideCount: 24,
    segmentCount: 64,
  });
  return {
    meshes: [
      ...wetBlade(blade, [
        [0.42, 0.4, 0.05],
        [0.5, 0.43, 0.022],
        [-0.3, 0.3, 0.03],
      ]),
      stalk,
    ],
    features: [
      blade.getPosition(-0.5, 0.655),
      blade.getPosition(0.97, 0.72),
      blade.getPosition(0.5, 0.34),
      stalkPath.getPointAt(0.72),
    ],
  };
}
