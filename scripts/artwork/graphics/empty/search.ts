import { lerp, mapRatios, scaleColor } from '../math';
import {
  BRASS,
  createGlow,
  GLASS,
  STEM,
  TEAL_ENAMEL,
} from '../scene/materials';
import {
  type Material,
  type Model,
  transformModels,
  transformPoint,
} from '../scene/mesh';
import { createLeaf, getLeafColor } from '../scene/plants';
import type { Scene } from '../scene/renderScene';
import {
  createEllipsoid,
  createLathe,
  createRing,
  createTube,
} from '../scene/shapes';

const LENS_RADIUS = 0.62;

/** The lens is opaque and textured with the enlarged leaf. */
const MAGNIFIED_LEAF: Material = {
  emission: 0.7,
  getColor(_u, _v, [x, , z]) {
    const vignette = 1.1 - 0.35 * (x * x + z * z) ** 2;
    return scaleColor(
      getLeafColor(x * 0.55 + 0.08, 0.5 - z * 0.19, 0.65),
      vignette,
    );
  },
};

function createMagnifier(): Model {
  const glint = mapRatios(6, ratio =>
    transformPoint([0, LENS_RADIUS * 0.78, 0.12], {
      roll: lerp(-25, 20, ratio),
    }),
  );
  return [
    transformModels(
      { pitch: 90, roll: 26, scale: LENS_RADIUS },
      createLathe('0,0 1,0', MAGNIFIED_LEAF),
    ),
    createEllipsoid([0, 0, 0], [LENS_RADIUS, LENS_RADIUS, 0.16], {
      ...GLASS,
      getOpacity: () => 0.06,
    }),
    createTube(glint, [0.012, 0.026, 0.012], createGlow('#f2fbea', 1)),
    createRing([0, 0, 0], LENS_RADIUS, 0.07, BRASS),
    createTube('0,-0.68 0,-0.92', [0.055, 0.055, 0.085], BRASS),
    createTube('0,-0.96 0,-1.62', [0.095, 0.105, 0.125], TEAL_ENAMEL),
  ].flat();
}

export function createSearchScene(): Scene {
  return {
    models: [
      createTube(
        '-0.02,0.03,0.1 -0.14,0.16,0.05 -0.26,0.4',
        [0.04, 0.03],
        STEM,
      ),
      transformModels(
        { position: [-0.24, 0.36, 0], scale: 2.05, roll: -20, pitch: -10 },
        createLeaf(0.35, 0.7, 0.06),
      ),
      transformModels(
        { position: [-0.1, 0.1, 0.1], scale: 1.1, roll: -72, pitch: 20 },
        createLeaf(0.8, 0.56, 0.1),
      ),
      transformModels(
        { position: [-0.04, 1.42, 0.72], roll: -38, pitch: -8 },
        createMagnifier(),
      ),
    ],
  };
}
