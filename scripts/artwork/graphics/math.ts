import { getElement } from './arrays';

/** Red, green and blue, each from 0 to 1. */
export type Rgb = readonly [number, number, number];

export function clamp(value: number, minimum = 0, maximum = 1): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function lerp(start: number, end: number, ratio: number): number {
  return start + (end - start) * ratio;
}

export function smoothstep(start: number, end: number, value: number): number {
  const ratio = clamp((value - start) / (end - start));
  return ratio * ratio * (3 - 2 * ratio);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Catmull-Rom interpolation of evenly spaced `values` at `ratio` (0 to 1). */
export function sampleSpline(values: readonly number[], ratio: number): number {
  const lastIndex = values.length - 1;
  if (lastIndex === 0) {
    return getElement(values, 0);
  }
  const position = clamp(ratio) * lastIndex;
  const index = Math.min(Math.floor(position), lastIndex - 1);
  const t = position - index;
  const start = getElement(values, index);
  const end = getElement(values, index + 1);
  const previous = index > 0 ? getElement(values, index - 1) : 2 * start - end;
  const next =
    index + 1 < lastIndex ? getElement(values, index + 2) : 2 * end - start;
  const quadratic = 2 * previous - 5 * start + 4 * end - next;
  const cubic = 3 * (start - end) + next - previous;
  return start + 0.5 * t * (end - previous + t * (quadratic + t * cubic));
}

/** Calls `mapper` at `count` evenly spaced ratios from 0 to 1 inclusive. */
export function mapRatios<T>(
  count: number,
  mapper: (ratio: number, index: number) => T,
): T[] {
  return Array.from({ length: count }, (_, index) =>
    mapper(index / Math.max(1, count - 1), index),
  );
}

/** Parses `#rrggbb`. */
export function parseColor(hex: string): Rgb {
  const parseChannel = (offset: number) =>
    parseInt(hex.slice(offset, offset + 2), 16) / 255;
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function mixColors(start: Rgb, end: Rgb, ratio: number): Rgb {
  return [
    lerp(start[0], end[0], ratio),
    lerp(start[1], end[1], ratio),
    lerp(start[2], end[2], ratio),
  ];
}

export function scaleColor(color: Rgb, factor: number): Rgb {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}
