import { createRosette } from '../geometry/rosette';
import { vec3 } from '../math/vector';
import { createGlazeSurface } from '../studio/pot';
import type { Portrait } from './portraitScene';

const ROSETTE = {
  center: vec3(0, 0.6, -0.02),
  axis: vec3(-0.04, 1, 0.36),
  radius: 0.64,
  leafCount: 60,
};

export const ECHEVERIA_PORTRAIT: Portrait = {
  wallColor: '#d9b9b4',
  pot: {
    shape: 'cylinder',
    radius: 0.6,
    height: 0.42,
    fluteCount: 44,
    surface: createGlazeSurface('#e9e1d3'),
  },
  soil: 'gravel',
  cameraElevation: 0.58,
  frame: { top: 0.18, bottom: 0.9 },
  seed: 1,
  createPlant: ({ random }) =>
    createRosette(ROSETTE, random).flatMap(leaf => leaf.meshes),
};
