import { parseColor, smoothstep } from '../math';
import { createGlow, WOOD } from '../scene/materials';
import {
  createSurface,
  type Material,
  type Model,
  type Pose,
  transformModels,
} from '../scene/mesh';
import { createBush } from '../scene/plants';
import {
  createPottedPlant,
  createSun,
  createWindowFrame,
} from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createRoundedBox } from '../scene/shapes';
import { parseVectors, sampleCurve } from '../scene/vector';

const WINDOW_POSE: Pose = { position: [-0.85, 0, -0.25], yaw: 42 };

function createWindow(): Model {
  const pane = {
    ...createGlow('#ffe9a8', 1),
    gloss: 0,
    getOpacity: () => 0.55,
  };
  return [
    createRoundedBox(
      [0, 0.3, 0],
      [1.5, 0.6, 0.18],
      0.03,
      createGlow('#e6cdb2', 0.2),
    ),
    createRoundedBox([0, 0.62, 0.04], [1.64, 0.08, 0.36], 0.03, WOOD),
    transformModels(
      { position: [0, 0.68, 0] },
      createWindowFrame(1.36, 1.5, 0.12, WOOD),
    ),
    createRoundedBox([0, 1.43, 0], [0.06, 1.5, 0.08], 0.015, WOOD),
    createRoundedBox([0, 1.43, 0], [1.36, 0.06, 0.07], 0.015, WOOD),
    createSurface(2, 2, pane, (u, v) => [
      (u - 0.5) * 1.36,
      0.68 + v * 1.5,
      -0.03,
    ]),
  ].flat();
}

/** A sheet of rays that fades between the window and the floor. */
function createLightShaft(): Model {
  const material: Material = {
    getColor: () => parseColor('#ffd766'),
    emission: 1,
    getOpacity: (u, v) =>
      (0.36 + 0.14 * Math.sin(u * 21)) *
      smoothstep(0, 0.06, Math.min(u, 1 - u, v)) *
      smoothstep(1, 0.15, v),
  };
  const source = parseVectors('-1.2,0.85,0.35 -0.4,2.12,-0.3');
  const target = parseVectors('0.1,0.02,1.2 1.85,0.75,0.2');
  return createSurface(12, 12, material, (u, v) =>
    sampleCurve([sampleCurve(source, u), sampleCurve(target, u)], v),
  );
}

export function createLightScene(): Scene {
  return {
    models: [
      transformModels(WINDOW_POSE, createWindow()),
      transformModels(
        { position: [-1.36, 1.86, -0.7], scale: 0.3 },
        createSun(),
      ),
      createLightShaft(),
      transformModels(
        { position: [0.72, 0, 0.55], scale: 0.8 },
        createPottedPlant(createBush()),
      ),
    ],
    keyDirection: [-0.8, 0.66, 0.12],
  };
}
