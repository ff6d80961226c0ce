import { createRosette, type RosetteOptions } from '../geometry/rosette';
import { vec3 } from '../math/vector';
import { createClaySurface } from '../studio/pot';
import type { Portrait } from './portraitScene';

const ROSETTES: RosetteOptions[] = [
  {
    center: vec3(0, 0.6, 0),
    axis: vec3(-0.04, 1, 0.3),
    radius: 0.66,
    leafCount: 64,
  },
  {
    center: vec3(0.62, 0.04, 0.66),
    axis: vec3(0.1, 1, 0.2),
    radius: 0.19,
    leafCount: 26,
  },
];

export const ECHEVERIA_PORTRAIT: Portrait = {
  wallColor: '#e0c2b8',
  pot: {
    shape: 'round',
    radius: 0.58,
    height: 0.46,
    surface: createClaySurface('#8b7f78'),
  },
  soil: 'gravel',
  cameraElevation: 0.6,
  seed: 1,
  createPlant: ({ random }) =>
    ROSETTES.flatMap(rosette => createRosette(rosette, random)).flatMap(
      leaf => leaf.meshes,
    ),
};
