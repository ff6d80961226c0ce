import type { LeafType } from '../geometry/blade';
import { createStrapOutline } from '../geometry/outline';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { noise2D } from '../math/noise';
import { gaussian, smoothstep, TAU } from '../math/scalar';
import type { Surface } from '../renderer/types';
import { applyCells, applyMottling, getDetailWeight } from '../surfaces/tissue';

const MARGIN_COLOR = parseColor('#37792f');
const STREAK_COLOR = parseColor('#8fba62');
const STRIPE_COLOR = parseColor('#dde3b6');
const BASE_COLOR = parseColor('#cbdca0');
const YELLOWED_COLOR = parseColor('#d2b548');
const DEAD_COLOR = parseColor('#7a4a26');

/** `brownFraction` is the share of the length that has died back from the tip. */
export function createSpiderPlantSurface(brownFraction: number): Surface {
  return (point, material) => {
    const { u, v, seed } = point;
    const streaks = noise2D(u * 9 + seed, v * 1.2);
    const stripeDistance = Math.abs(u) + 0.09 * streaks;
    setColor(material, MARGIN_COLOR);
    material.roughness = 0.38;
    material.translucency = 0.45;
    mixColor(
      material,
      STREAK_COLOR,
      smoothstep(0.52, 0.46, stripeDistance) + 0.2 * streaks,
    );
    mixColor(material, STRIPE_COLOR, smoothstep(0.37, 0.31, stripeDistance));
    mixColor(material, BASE_COLOR, 0.8 * smoothstep(0.12, 0, v));
    applyMottling(point, material, 0.05);
    if (brownFraction > 0) {
      const dieback =
        v -
        1 +
        brownFraction +
        0.012 * u * u +
        0.007 * noise2D(u * 5, v * 30 + seed);
      mixColor(material, YELLOWED_COLOR, smoothstep(-0.04, 0, dieback));
      mixColor(
        material,
        DEAD_COLOR,
        smoothstep(-0.006, 0.002, dieback) * (1 - 0.12 * streaks),
      );
      scaleColor(material, 1 - 0.55 * gaussian(dieback - 0.004, 0.006));
      material.roughness += 0.35 * smoothstep(0, 0.01, dieback);
    }
    const veins = Math.cos(u * 8 * TAU) * getDetailWeight(point, 250);
    scaleColor(material, 1 - 0.055 * veins);
    material.height -= 0.00004 * veins + 0.0006 * gaussian(u, 0.07);
    applyCells(point, material, 520, 3);
  };
}

export const SPIDER_PLANT_LEAF: LeafType = {
  outline: createStrapOutline([
    0.018, 0.021, 0.026, 0.029, 0.03, 0.029, 0.027, 0.023, 0.018, 0.01, 0,
  ]),
  surface: createSpiderPlantSurface(0),
  fold: 0.6,
  ripple: 0.002,
  columnCount: 6,
  rowCount: 40,
};
