import { BRASS, createMatte, PAPER } from '../scene/materials';
import { type Material, type Model, transformModels } from '../scene/mesh';
import { createPressedSprig, createFrame } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createRoundedBox, createTube } from '../scene/shapes';

const CARDBOARD = createMatte('#cfa06a', 0.035);

function createBox(): Model {
  return [
    ...[-0.55, 0.55].map(z =>
      createRoundedBox([0, 0.45, z], [1.8, 0.9, 0.05], 0.02, CARDBOARD),
    ),
    ...[-0.88, 0.88].map(x =>
      createRoundedBox([x, 0.45, 0], [0.05, 0.9, 1.12], 0.02, CARDBOARD),
    ),
    createRoundedBox([0, 0.03, 0], [1.76, 0.04, 1.1], 0.01, CARDBOARD),
    createRoundedBox([0, 0.48, 0.58], [0.7, 0.36, 0.02], 0.01, PAPER),
    transformModels(
      { position: [0, 0.3, 0.59] },
      createFrame(0.7, 0.36, 0.04, BRASS),
    ),
    createTube(
      '-0.22,0.53,0.59 0.22,0.53,0.59',
      [0.014],
      createMatte('#6d7f76'),
    ),
    createTube(
      '-0.22,0.42,0.59 0.08,0.42,0.59',
      [0.014],
      createMatte('#6d7f76'),
    ),
  ].flat();
}

function createSheet(material: Material): Model {
  return createRoundedBox([0, 0.85, 0], [1.2, 1.7, 0.02], 0.01, material);
}

export function createArchiveScene(): Scene {
  const specimen = transformModels(
    { position: [0, 0.36, 0.012], scale: 1.18 },
    createPressedSprig(),
  );
  const lid = createRoundedBox(
    [0, 0.6, 0],
    [1.25, 1.2, 0.18],
    0.03,
    createMatte('#2b8fa3', 0.04),
  );
  return {
    models: [
      transformModels(
        { yaw: 20, position: [-0.15, 0, 0.2] },
        createBox(),
        transformModels(
          { position: [-0.14, 0.22, -0.2], roll: -11, pitch: -8 },
          createSheet(createMatte('#d9c9a4')),
        ),
        transformModels(
          { position: [0.12, 0.26, -0.04], roll: 12, pitch: -8 },
          createSheet(createMatte('#e3b79a')),
        ),
        transformModels(
          { position: [-0.04, 0.56, 0.26], roll: 2, pitch: -10 },
          createSheet(PAPER),
          specimen,
        ),
        transformModels(
          { position: [1.42, 0.03, 0], yaw: 90, pitch: -22 },
          lid,
        ),
      ),
    ],
  };
}
