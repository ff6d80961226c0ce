import { createNoise2D, createNoise3D } from 'simplex-noise';

import { hashIntegers, Random } from './random';

const permutationRandom = new Random(1);
export const noise2D = createNoise2D(() => permutationRandom.next());
export const noise3D = createNoise3D(() => permutationRandom.next());

/** Sum of `octaveCount` octaves of simplex noise, roughly from -1 to 1. */
export function fractalNoise(x: number, y: number, octaveCount = 3): number {
  let sum = 0;
  let amplitude = 0.6;
  let frequency = 1;
  for (let octave = 0; octave < octaveCount; octave++) {
    sum += amplitude * noise2D(x * frequency + octave * 17, y * frequency);
    amplitude *= 0.55;
    frequency *= 2.1;
  }
  return sum;
}

export interface VoronoiCell {
  centerDistance: number;
  /** Approximate distance to the border with the next cell. */
  borderDistance: number;
  /** A value in [0, 1) that is constant within the cell. */
  value: number;
}

const TABLE_SIZE = 128;
const SITE_OFFSETS = Float32Array.from(
  { length: TABLE_SIZE * TABLE_SIZE * 2 },
  (_, index) => hashIntegers(index, 7),
);
/** Keeps table indices positive for negative coordinates. */
const COORDINATE_BIAS = TABLE_SIZE * 1024;

/** Voronoi noise with one site per unit square. */
export function getVoronoiCell(x: number, y: number): VoronoiCell {
  const biasedX = x + COORDINATE_BIAS;
  const biasedY = y + COORDINATE_BIAS;
  const cellX = Math.floor(biasedX);
  const cellY = Math.floor(biasedY);
  let nearest = Infinity;
  let secondNearest = Infinity;
  let nearestIndex = 0;
  for (let row = cellY - 1; row <= cellY + 1; row++) {
    for (let column = cellX - 1; column <= cellX + 1; column++) {
      const index =
        ((row % TABLE_SIZE) * TABLE_SIZE + (column % TABLE_SIZE)) * 2;
      const deltaX = column + SITE_OFFSETS[index]! - biasedX;
      const deltaY = row + SITE_OFFSETS[index + 1]! - biasedY;
      const squared = deltaX * deltaX + deltaY * deltaY;
      if (squared < nearest) {
        secondNearest = nearest;
        nearest = squared;
        nearestIndex = index;
      } else if (squared < secondNearest) {
        secondNearest = squared;
      }
    }
  }
  const centerDistance = Math.sqrt(nearest);
  return {
    centerDistance,
    borderDistance: Math.sqrt(secondNearest) - centerDistance,
    value: (SITE_OFFSETS[nearestIndex]! * 997) % 1,
  };
}
