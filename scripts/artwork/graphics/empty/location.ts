import { mixColors, parseColor, scaleColor, smoothstep } from '../math';
import {
  BRASS,
  createMatte,
  PAPER,
  sampleNoise,
  SOIL,
} from '../scene/materials';
import {
  createSurface,
  type Material,
  type Model,
  transformModels,
} from '../scene/mesh';
import { createSeedling, createSprig } from '../scene/plants';
import type { Scene } from '../scene/renderScene';
import { createEllipsoid, createLathe, createRing } from '../scene/shapes';

const MAP_COLORS = {
  land: parseColor('#f1e6cb'),
  park: parseColor('#a5cf8a'),
  river: parseColor('#7dbfe8'),
  road: parseColor('#e6b75e'),
};

const MAP_MATERIAL: Material = {
  getColor(u, v, point) {
    const isMargin = Math.min(u, 1 - u, v, 1 - v) < 0.035;
    if (isMargin) {
      return MAP_COLORS.land;
    }
    const parkWeight = smoothstep(0.1, 0.14, sampleNoise([u * 1.4, v, 2], 2.4));
    const riverWeight = smoothstep(
      0.055,
      0.045,
      Math.abs(v - 0.72 - 0.13 * Math.sin(u * 8)),
    );
    const roadDistance = Math.min(
      Math.abs(u - 0.14 - v * 0.16),
      Math.abs(u - 0.9 + v * 0.2),
      Math.abs(v - 0.2 - u * 0.15) * 0.6,
    );
    const terrain = mixColors(
      mixColors(MAP_COLORS.land, MAP_COLORS.park, parkWeight),
      MAP_COLORS.river,
      riverWeight,
    );
    return scaleColor(
      mixColors(
        terrain,
        MAP_COLORS.road,
        smoothstep(0.014, 0.009, roadDistance),
      ),
      0.95 + 0.015 * sampleNoise(point, 40),
    );
  },
};

function createPin(): Model {
  const body = createLathe(
    '0,0 0.09,0.08 0.32,0.45 0.58,0.88 0.69,1.3 0.6,1.66 0.34,1.9 0,1.98',
    { ...createMatte('#e2603f', 0.02), gloss: 0.5 },
  );
  return [
    transformModels({ scale: [1, 1, 0.45] }, body),
    createEllipsoid([0, 1.3, 0.28], [0.36, 0.36, 0.07], PAPER),
    createRing([0, 1.3, 0.28], 0.37, 0.03, BRASS),
    transformModels(
      { position: [0, 1.07, 0.37], scale: [0.44, 0.5, 0.2] },
      createSeedling(),
    ),
  ].flat();
}

export function createLocationScene(): Scene {
  const foldedMap = createSurface(81, 9, MAP_MATERIAL, (u, v) => {
    const foldHeight = 0.13 * Math.abs(((u * 4) % 2) - 1);
    return [(u - 0.5) * 2.5, 0.02 + foldHeight, (v - 0.5) * 1.9];
  });
  return {
    models: [
      transformModels({ yaw: -12 }, foldedMap),
      transformModels(
        { position: [-0.3, 0.08, 0.2], scale: 1.16, pitch: -6, yaw: 8 },
        createPin(),
      ),
      createEllipsoid([0.72, 0.05, 0.3], [0.2, 0.08, 0.2], SOIL),
      createSprig('0.72,0.05,0.3 0.76,0.6,0.3 0.98,1.15,0.3', 6, 0.52),
    ],
  };
}
