import { parseColor, smoothstep } from '../math';
import {
  createGlaze,
  createGlow,
  createMatte,
  PAPER,
  WOOD,
} from '../scene/materials';
import {
  createSurface,
  type Material,
  type Model,
  type Texture,
  transformModels,
} from '../scene/mesh';
import { createBush } from '../scene/plants';
import { createPottedPlant, createSun, createFrame } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createRoundedBox } from '../scene/shapes';
import { parseVectors, sampleCurve } from '../scene/vector';

const SUNLIGHT = parseColor('#fff0b8');

function createWindow(): Model {
  return [
    createSurface(2, 2, createGlow('#8fcdf0', 0.9), (u, v) => [
      (u - 0.5) * 1.05,
      v * 1.2,
      -0.02,
    ]),
    transformModels(
      { position: [-0.2, 0.84, 0], scale: [0.17, 0.17, 0.02] },
      createSun(),
    ),
    createFrame(1.05, 1.2, 0.1, WOOD),
    createRoundedBox([0.12, 0.6, 0], [0.045, 1.2, 0.08], 0.015, WOOD),
    createRoundedBox([0, 0.48, 0], [1.05, 0.045, 0.07], 0.015, WOOD),
    createRoundedBox([0, -0.04, 0.06], [1.3, 0.08, 0.26], 0.03, WOOD),
  ].flat();
}

function createLightMaterial(getOpacity: Texture<number>): Material {
  return { getColor: () => SUNLIGHT, emission: 1, getOpacity };
}

/** A sheet of rays that fades between the window and the plant. */
function createLightShaft(): Model {
  const material = createLightMaterial(
    (u, v) =>
      (0.6 + 0.17 * Math.sin(u * 21)) *
      smoothstep(0, 0.08, Math.min(u, 1 - u)) *
      smoothstep(0, 0.22, v) *
      smoothstep(1, 0.3, v),
  );
  const source = parseVectors('-1.05,1.02,-0.4 -0.3,2.05,-0.4');
  const target = parseVectors('0.05,0.02,0.2 1.4,0.7,-0.2');
  return createSurface(12, 12, material, (u, v) =>
    sampleCurve([sampleCurve(source, u), sampleCurve(target, u)], v),
  );
}

/** The four panes of the window, projected onto the floor. */
function createLightPatch(): Model {
  const material = createLightMaterial((u, v) => {
    const edgeDistance = Math.min(
      ...[u, v].map(ratio => 0.25 - Math.abs((ratio % 0.5) - 0.25)),
    );
    return 0.7 * smoothstep(0.015, 0.05, edgeDistance);
  });
  return createSurface(2, 2, material, (u, v) => [
    -0.85 + u * 1.15 + v * 0.6,
    0.02,
    0.25 + v * 1.1,
  ]);
}

export function createLightScene(): Scene {
  return {
    models: [
      createRoundedBox(
        [0, 1.1, -0.72],
        [2.9, 2.26, 0.16],
        0.07,
        createMatte('#d3a88a', 0.02),
      ),
      createRoundedBox([0, 0.07, -0.63], [2.8, 0.16, 0.06], 0.02, PAPER),
      transformModels({ position: [-0.62, 0.82, -0.6] }, createWindow()),
      createLightShaft(),
      createLightPatch(),
      transformModels(
        { position: [0.8, 0, 0.6], scale: 0.8 },
        createPottedPlant(createBush(), createGlaze('#2b9bb0')),
      ),
    ],
  };
}
