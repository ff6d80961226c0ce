import { createGlaze, STEM } from '../scene/materials';
import { transformModels } from '../scene/mesh';
import { createBush, createFlower } from '../scene/plants';
import { createPottedPlant } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createTube } from '../scene/shapes';
import { parseVectors } from '../scene/vector';

const FLOWER_POSITIONS = parseVectors(
  '-0.02,1.16,0.25 -0.56,0.86,0.36 0.56,0.9,0.36 0.08,0.6,0.62 -0.72,0.34,0.62',
);

export function createDoneScene(): Scene {
  const flower = createFlower('#e4486a', '#ffb4b0');
  const flowers = FLOWER_POSITIONS.flatMap((position, index) => {
    const [x, y, z] = position;
    return [
      createTube(
        [
          [0, 0, 0],
          [x * 0.4, y * 0.62, z * 0.4],
          [x, y, z - 0.02],
        ],
        [0.016],
        STEM,
      ),
      transformModels(
        { position, scale: 0.3 - index * 0.022, pitch: -24, yaw: x * 36 },
        transformModels({ roll: index * 23 }, flower),
      ),
    ];
  });
  const plant = [
    transformModels({ scale: [1.25, 1.03, 1] }, createBush()),
    ...flowers,
  ].flat();
  return {
    models: [
      transformModels(
        { scale: 1.07, position: [0, 0, 0.2] },
        createPottedPlant(plant, createGlaze('#2b9bb0')),
      ),
      transformModels(
        { position: [0.98, 0.05, 0.75], scale: 0.22, pitch: -62 },
        flower,
      ),
    ],
  };
}
