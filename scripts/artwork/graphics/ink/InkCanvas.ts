import { createNoise2D, type NoiseFunction2D } from 'simplex-noise';
import { getElement, TRIPLE_INDICES } from '../arrays';
import { clamp, type Rgb, smoothstep } from '../math';
import { createRandom, type Random } from '../random';
import { type RawImage, SUPERSAMPLING } from '../writeImage';
import type { Point } from './geometry';
import { PAPER_COLOR } from './palette';

const WIDTH = 960 * SUPERSAMPLING;
const HEIGHT = 540 * SUPERSAMPLING;

export interface InkBehavior {
  /** Distance in output pixels that ink bleeds beyond the edge of a mark. */
  bleed?: number;
  /** Fraction of earlier ink removed under the mark, to place it in front. */
  occlusion?: number;
}

export type PixelVisitor = (index: number, x: number, y: number) => void;

/** Rice paper that accumulates pigment as optical density (Beer-Lambert). */
export class InkCanvas {
  readonly random: Random;
  readonly noise: NoiseFunction2D;
  /** High-frequency paper texture per pixel, about -1 to 1. */
  readonly grain = new Float32Array(WIDTH * HEIGHT);
  /** Low-frequency variation in absorbency per pixel, about -1 to 1. */
  private readonly absorbency = new Float32Array(WIDTH * HEIGHT);
  private readonly density = new Float32Array(WIDTH * HEIGHT * 3);

  constructor(seed: string) {
    this.random = createRandom(seed);
    const noise = createNoise2D(this.random);
    this.noise = noise;
    this.visitAllPixels((index, x, y) => {
      this.grain[index] =
        0.6 * noise(x / 1.7, y / 1.7) + 0.5 * noise(x / 4.5, y / 4.5);
      this.absorbency[index] =
        0.65 * noise(x / 46, y / 46) +
        0.35 * noise(x / 15, y / 15) +
        0.18 * noise(x / 6, y / 6);
    });
  }

  /** Visits the bounding box of `points`, expanded by `margin`. */
  visitPixels(
    points: readonly Point[],
    margin: number,
    visitor: PixelVisitor,
  ): void {
    const xs = points.map(point => point[0]);
    const ys = points.map(point => point[1]);
    const toPixel = (value: number, limit: number) =>
      clamp(Math.round(value * SUPERSAMPLING), 0, limit);
    const left = toPixel(Math.min(...xs) - margin, WIDTH);
    const right = toPixel(Math.max(...xs) + margin, WIDTH);
    const top = toPixel(Math.min(...ys) - margin, HEIGHT);
    const bottom = toPixel(Math.max(...ys) + margin, HEIGHT);
    for (let row = top; row < bottom; row++) {
      for (let column = left; column < right; column++) {
        visitor(
          row * WIDTH + column,
          column / SUPERSAMPLING,
          row / SUPERSAMPLING,
        );
      }
    }
  }

  /** Adds pigment to a pixel at signed `edgeDistance` (negative inside) from a mark. */
  depositInk(
    index: number,
    edgeDistance: number,
    tone: number,
    color: Rgb,
    { bleed = 0, occlusion = 0 }: InkBehavior,
  ): void {
    const grain = getElement(this.grain, index);
    const absorbency = getElement(this.absorbency, index);
    const distance =
      edgeDistance + grain * (0.35 + bleed * 0.1) + absorbency * 0.4;
    const softness = 0.4 + bleed * 0.25 * clamp(absorbency + 0.3);
    const coverage = smoothstep(softness, -softness, distance);
    const bleedDistance = bleed * clamp(0.5 + absorbency * 0.7 + grain * 0.3);
    const halo =
      bleedDistance > 0
        ? 0.26 * smoothstep(bleedDistance, bleedDistance * 0.3, distance)
        : 0;
    // Pigment migrates to the edge of a drying mark.
    const edgeGain = 1 + 0.28 * smoothstep(-2.6, 0, distance);
    const mottling =
      1 + absorbency * (0.12 + Math.min(bleed, 6) * 0.035) + grain * 0.07;
    const amount =
      Math.max(0, tone) * Math.max(coverage * edgeGain, halo) * mottling;
    for (const channel of TRIPLE_INDICES) {
      const offset = index * 3 + channel;
      this.density[offset] =
        getElement(this.density, offset) * (1 - occlusion * coverage) -
        Math.log(color[channel]) * amount;
    }
  }

  toImage(): RawImage {
    const pixels = new Uint8ClampedArray(this.density.length);
    this.visitAllPixels((index, x, y) => {
      const vignette = ((x - 480) / 560) ** 4 + ((y - 270) / 380) ** 4;
      const aging =
        0.04 * vignette +
        0.012 * this.noise(x / 260, y / 260) +
        0.005 * getElement(this.absorbency, index);
      const fiber = Math.max(0, this.noise((x + y * 0.4) / 24, y / 2.2) - 0.6);
      const texture = 1 + getElement(this.grain, index) * 0.011 + fiber * 0.1;
      for (const channel of TRIPLE_INDICES) {
        const offset = index * 3 + channel;
        // Aged paper absorbs more blue than red.
        const density =
          getElement(this.density, offset) + aging * (1 + channel * 0.6);
        pixels[offset] =
          255 * PAPER_COLOR[channel] * texture * Math.exp(-density);
      }
    });
    return { pixels, width: WIDTH, height: HEIGHT, channels: 3 };
  }

  private visitAllPixels(visitor: PixelVisitor): void {
    this.visitPixels([[0, 0]], WIDTH, visitor);
  }
}
