import type { LeafType } from '../geometry/blade';
import { createStrapOutline } from '../geometry/outline';
import { mixColor, parseColor, scaleColor, setColor } from '../math/color';
import { fractalNoise, noise2D } from '../math/noise';
import { smoothstep } from '../math/scalar';
import type { Surface } from '../renderer/types';
import { applyCells, applyMottling, getDetailWeight } from '../surfaces/tissue';

const BLADE_COLOR = parseColor('#1a4427');
const MID_COLOR = parseColor('#3f7342');
const BAND_COLOR = parseColor('#8fae86');
const BORDER_COLOR = parseColor('#dccb52');
const BORDER_EDGE_COLOR = parseColor('#8da23c');
const TIP_COLOR = parseColor('#94703f');

const surface: Surface = (point, material) => {
  const { x, y, u, v, seed } = point;
  const reach = Math.abs(u);
  const fibers = noise2D(u * 34 + seed, y * 22) * getDetailWeight(point, 150);
  const zigzag =
    0.0065 * noise2D(x * 55 + seed, y * 12) +
    0.0028 * noise2D(x * 190, y * 25 + seed) +
    0.0014 * fibers;
  const bands = fractalNoise(x * 7 + seed, (y + zigzag) * 24, 3);
  setColor(material, BLADE_COLOR);
  material.roughness = 0.4;
  mixColor(material, MID_COLOR, 0.75 * smoothstep(-0.2, 0.05, bands));
  mixColor(material, BAND_COLOR, 0.85 * smoothstep(0.05, 0.34, bands));
  const borderStart =
    0.76 + 0.05 * noise2D(y * 4, seed + Math.sign(u)) + 0.012 * fibers;
  mixColor(
    material,
    BORDER_EDGE_COLOR,
    smoothstep(borderStart - 0.06, borderStart - 0.04, reach),
  );
  mixColor(
    material,
    BORDER_COLOR,
    smoothstep(borderStart - 0.01, borderStart + 0.03, reach),
  );
  mixColor(
    material,
    BORDER_EDGE_COLOR,
    smoothstep(0.965, 1, reach) + 0.6 * smoothstep(0.1, 0, v),
  );
  mixColor(material, TIP_COLOR, smoothstep(0.975, 0.99, v));
  applyMottling(point, material, 0.08);
  scaleColor(material, 1 + 0.06 * fibers);
  material.height +=
    0.00022 * noise2D(u * 7 + seed, y * 2.5) + 0.00003 * fibers;
  applyCells(point, material, 380, 1.8);
};

export const SNAKE_PLANT_LEAF: LeafType = {
  outline: createStrapOutline([
    0.024, 0.031, 0.039, 0.047, 0.054, 0.059, 0.062, 0.063, 0.061, 0.056, 0.047,
    0.033, 0.014, 0,
  ]),
  surface,
  cup: 3.6,
  ripple: 0.006,
  rippleCount: 3,
  thickness: 0.004,
  columnCount: 12,
  rowCount: 64,
};
