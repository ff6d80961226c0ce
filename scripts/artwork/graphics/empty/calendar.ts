import { mapRatios } from '../math';
import {
  BRASS,
  createGlaze,
  createMatte,
  PAPER,
  WOOD,
} from '../scene/materials';
import { type Model, transformModels } from '../scene/mesh';
import { createSprig } from '../scene/plants';
import { createDrop } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createLathe, createRing, createRoundedBox } from '../scene/shapes';

const COLUMN_COUNT = 5;
const ROW_COUNT = 3;
const WATERING_DAY_INDEX = 7;

function createDays(): Model {
  const past = createMatte('#74bd94');
  const upcoming = createMatte('#d9cba9');
  return mapRatios(COLUMN_COUNT * ROW_COUNT, (_, index) => {
    const x = ((index % COLUMN_COUNT) - 2) * 0.32;
    const y = 1.14 - Math.floor(index / COLUMN_COUNT) * 0.37;
    if (index === WATERING_DAY_INDEX) {
      return createDrop([x, y - 0.03, 0.09], 0.25);
    }
    return createRoundedBox(
      [x, y, 0.05],
      [0.21, 0.22, 0.06],
      0.03,
      index < WATERING_DAY_INDEX ? past : upcoming,
    );
  }).flat();
}

function createCalendar(): Model {
  const rings = [-0.6, -0.2, 0.2, 0.6].map(x =>
    transformModels(
      { position: [x, 1.88, -0.04], yaw: 90 },
      createRing([0, 0, 0], 0.16, 0.028, BRASS),
    ),
  );
  const board = createRoundedBox(
    [0, 0.95, -0.08],
    [1.96, 1.92, 0.08],
    0.04,
    WOOD,
  );
  const front = transformModels(
    { pitch: -13 },
    board,
    createRoundedBox([0, 0.96, -0.01], [1.86, 1.76, 0.04], 0.02, PAPER),
    createRoundedBox([0, 1, 0.03], [1.84, 1.72, 0.04], 0.02, PAPER),
    createRoundedBox(
      [0, 1.66, 0.04],
      [1.86, 0.44, 0.07],
      0.03,
      createMatte('#dd6f4c'),
    ),
    createDays(),
    ...rings,
  );
  return [
    ...front,
    ...transformModels({ pitch: 13, position: [0, 0, -0.86] }, board),
  ];
}

export function createCalendarScene(): Scene {
  const vase = createLathe(
    '0,0 0.18,0.01 0.28,0.16 0.27,0.36 0.12,0.54 0.09,0.66 0.11,0.7 0.07,0.68 0.05,0.5',
    createGlaze('#2b9bb0'),
  );
  return {
    models: [
      transformModels(
        { position: [-0.28, 0, 0.4], yaw: 16, scale: 1.1 },
        createCalendar(),
      ),
      transformModels(
        { position: [1.12, 0, 0.55] },
        vase,
        createSprig('0,0.55 0.02,1.1 0.14,1.6', 6, 0.52),
      ),
    ],
  };
}
