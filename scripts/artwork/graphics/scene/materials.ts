import { createNoise3D } from 'simplex-noise';
import { parseColor, scaleColor, smoothstep } from '../math';
import { createRandom } from '../random';
import type { Material } from './mesh';
import type { Vector } from './vector';

const noise = createNoise3D(createRandom('materials'));

export function sampleNoise([x, y, z]: Vector, frequency: number): number {
  return noise(x * frequency, y * frequency, z * frequency);
}

/** A matte colour with fine grain and broad mottling of amplitude `grain`. */
export function createMatte(hex: string, grain = 0.03): Material {
  const color = parseColor(hex);
  return {
    gloss: 0.06,
    getColor: (_u, _v, point) =>
      scaleColor(
        color,
        1 +
          grain *
            (sampleNoise(point, 42) +
              0.5 * sampleNoise(point, 11) +
              0.6 * sampleNoise(point, 3)),
      ),
  };
}

/** A glossy glaze with dark iron speckles. */
export function createGlaze(hex: string): Material {
  const { getColor } = createMatte(hex, 0.018);
  return {
    gloss: 0.55,
    getColor: (u, v, point) =>
      scaleColor(
        getColor(u, v, point),
        1 - 0.25 * smoothstep(0.68, 0.85, sampleNoise(point, 26)),
      ),
  };
}

export function createGlow(hex: string, emission = 0.6): Material {
  return { ...createMatte(hex, 0.012), emission };
}

const WOOD_COLOR = parseColor('#cf9c66');

export const WOOD: Material = {
  gloss: 0.12,
  getColor: (_u, _v, [x, y, z]) =>
    scaleColor(
      WOOD_COLOR,
      1 +
        0.07 * noise(x * 22, y * 2, z * 22) +
        0.04 * noise(x * 60, y * 5, z * 60),
    ),
};
export const TERRACOTTA = createMatte('#cf7449', 0.04);
export const SOIL = createMatte('#5b4030', 0.28);
export const PAPER = createMatte('#f6ecd6', 0.014);
export const STEM = { ...createMatte('#78ad4c'), gloss: 0.2 };
export const BRASS = { ...createMatte('#e0b050'), gloss: 0.9 };
export const TEAL_ENAMEL = { ...createMatte('#2b9bb0', 0.022), gloss: 0.6 };
export const WATER = { ...createGlow('#6dbdf5', 0.3), gloss: 1 };
export const GLASS: Material = {
  ...createGlow('#bfe6ea', 0.5),
  gloss: 1,
  getOpacity: () => 0.14,
};
