import { mapRatios, parseColor, sampleSpline } from '../math';
import { createMatte, PAPER, sampleNoise, WOOD } from '../scene/materials';
import {
  createSurface,
  type Material,
  type Model,
  transformModels,
} from '../scene/mesh';
import { createPressedSprig } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createLathe, createRoundedBox, createTube } from '../scene/shapes';
import type { Vector } from '../scene/vector';

function createPageBlock(side: number): Model {
  const ruleColor = parseColor('#a9b9b4');
  const material: Material = {
    getColor(u, v, point) {
      const isRule =
        side < 0 &&
        u > 0.16 &&
        u < 0.88 &&
        v > 0.1 &&
        v < 0.5 &&
        (v * 11) % 1 < 0.12;
      return isRule ? ruleColor : PAPER.getColor(u, v, point);
    },
  };
  return [0, 1, 2, 3].flatMap(layer =>
    createSurface(31, 3, material, (u, v) => {
      const arch = sampleSpline([0, 0.13, 0.15, 0.12, 0.09, 0.08], u);
      return [
        side * u * (1.26 - layer * 0.018),
        0.07 + v * 1.72,
        0.04 + arch * (0.25 + layer * 0.25),
      ];
    }),
  );
}

function createNotebook(): Model {
  const handwriting = [1.56, 1.36, 1.16].map((y, line) => {
    const path = mapRatios(50 - line * 9, (_, index): Vector => [
      -1.02 + index * 0.016 + 0.02 * Math.cos(index * 1.3),
      y +
        0.04 *
          Math.sin(index * 1.3) *
          (0.8 + sampleNoise([index, line, 0], 0.3) * 0.6),
      0.2,
    ]);
    return createTube(path, [0.008], createMatte('#4a6b70'));
  });
  return [
    createRoundedBox(
      [0, 0.93, 0],
      [2.66, 1.88, 0.07],
      0.034,
      createMatte('#23879b', 0.06),
    ),
    createPageBlock(-1),
    createPageBlock(1),
    ...handwriting,
    transformModels(
      { position: [0.62, 0.22, 0.2], scale: 1.38, roll: 3 },
      createPressedSprig(),
    ),
    createSurface(3, 12, createMatte('#dd6f4c'), (u, v) => [
      (u - 0.5) * 0.1 - v * v * 0.1,
      1.82 - v * 1.8,
      0.12 + v * 0.1,
    ]),
  ].flat();
}

function createPencil(): Model {
  return [
    createLathe('0.06,0.22 0.06,1.3', {
      ...createMatte('#f0b93c'),
      gloss: 0.3,
    }),
    createLathe('0.018,0.06 0.06,0.22', WOOD),
    createLathe('0,0 0.018,0.06', createMatte('#3a3f42')),
    createTube('0,1.3 0,1.38', [0.06], createMatte('#e58a80')),
  ].flat();
}

export function createDiaryScene(): Scene {
  return {
    models: [
      transformModels(
        { position: [0, 0.03, 0.45], pitch: -27, yaw: -12, scale: 1.08 },
        createNotebook(),
      ),
      transformModels(
        { position: [-0.5, 0.06, 1.35], roll: 90, yaw: 18 },
        createPencil(),
      ),
    ],
  };
}
