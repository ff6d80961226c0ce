import { lerp, mixColors, parseColor, scaleColor, smoothstep } from '../math';
import {
  BRASS,
  createGlow,
  createMatte,
  GLASS,
  sampleNoise,
  WOOD,
} from '../scene/materials';
import {
  createSurface,
  type Material,
  type Model,
  transformModels,
} from '../scene/mesh';
import { createLeaf, createSeedling } from '../scene/plants';
import { createCloud, createPottedPlant, createFrame } from '../scene/props';
import type { Scene } from '../scene/renderScene';
import { createEllipsoid, createRoundedBox, createTube } from '../scene/shapes';

const HORIZON_COLOR = parseColor('#d5eef2');
const ZENITH_COLOR = parseColor('#69b6e8');
const HILL_COLOR = parseColor('#86c487');

const VIEW_MATERIAL: Material = {
  emission: 0.85,
  getColor: (u, v) =>
    mixColors(
      HILL_COLOR,
      mixColors(HORIZON_COLOR, ZENITH_COLOR, v),
      smoothstep(0, 0.01, v - 0.2 - 0.06 * Math.sin(u * 6)),
    ),
};

function createCurtain(): Model {
  const cloth = parseColor('#f6e7c8');
  const stripe = parseColor('#e08a63');
  const material: Material = {
    translucency: 0.6,
    getColor(u, v, point) {
      const isStripe = v > 0.8 && v < 0.95 && Math.sin((v - 0.8) * 104) > 0;
      return scaleColor(
        isStripe ? stripe : cloth,
        1 + 0.02 * sampleNoise(point, 45) + 0.01 * Math.sin(u * 300),
      );
    },
  };
  return createSurface(91, 41, material, (u, v) => {
    const pleat = Math.sin(u * 27 + v * 2.5) * lerp(0.045, 0.1, v);
    const x = 0.3 + u * lerp(0.62, 0.85, v) + 0.68 * v ** 2.2;
    const y = 2.22 - v * 1.72 + (0.14 + 0.56 * u) * v ** 3;
    return [x, y, 0.22 + pleat + 0.45 * v * v];
  });
}

function createCasement(): Model {
  const paint = createMatte('#2b9bb0');
  return transformModels(
    { position: [-0.36, 0, 0] },
    createFrame(0.68, 1.5, 0.08, paint),
    createRoundedBox([0, 0.75, 0], [0.68, 0.05, 0.06], 0.015, paint),
    createSurface(2, 2, { ...GLASS, getOpacity: () => 0.3 }, (u, v) => [
      (u - 0.5) * 0.68,
      v * 1.5,
      0,
    ]),
    createEllipsoid([-0.34, 0.75, 0.08], 0.045, BRASS),
  );
}

export function createAiringScene(): Scene {
  const breeze = createGlow('#ffffff', 0.95);
  const windowParts = [
    createRoundedBox(
      [0, 0.15, -0.02],
      [1.8, 0.3, 0.24],
      0.03,
      createMatte('#e6cdb2'),
    ),
    createRoundedBox([0, 0.33, 0.12], [2, 0.09, 0.6], 0.03, WOOD),
    transformModels(
      { position: [0, 0.4, 0] },
      createFrame(1.6, 1.66, 0.13, WOOD),
    ),
    createSurface(2, 2, VIEW_MATERIAL, (u, v) => [
      (u - 0.5) * 1.6,
      0.4 + v * 1.66,
      -0.06,
    ]),
    transformModels(
      { position: [-0.25, 1.65, -0.04], scale: [0.3, 0.3, 0.08] },
      createCloud(),
    ),
    transformModels(
      { position: [-0.82, 0.48, 0.1], yaw: 38 },
      createCasement(),
    ),
    createTube('-1,2.22,0.22 1.05,2.22,0.22', [0.028], BRASS),
    createCurtain(),
    transformModels(
      { position: [-0.3, 0.37, 0.2], scale: 0.42 },
      createPottedPlant(
        transformModels({ roll: 14, scale: 1.2 }, createSeedling()),
      ),
    ),
    createTube(
      '-0.66,1.46,0.3 -0.3,1.4,0.3 0.05,1.42,0.3 0.24,1.56,0.3 0.13,1.68,0.3 0.04,1.58,0.3',
      [0.008, 0.028, 0.018],
      breeze,
    ),
    createTube(
      '-0.36,1.28,0.3 0,1.27,0.3 0.26,1.2,0.3 0.34,1.04,0.3 0.2,0.96,0.3 0.14,1.07,0.3',
      [0.008, 0.028, 0.018],
      breeze,
    ),
  ];
  return {
    models: [
      transformModels(
        { position: [-0.12, 0, -0.05], scale: 1.03 },
        ...windowParts,
      ),
      transformModels(
        { position: [0.6, 0.12, 1], scale: 0.42, roll: 80 },
        createLeaf(0.6),
      ),
    ],
  };
}
