import { Color } from 'three';

/** Linear RGB. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

/** Converts an sRGB `#rrggbb` string to linear RGB, multiplied by `intensity`. */
export function parseColor(hex: string, intensity = 1): Rgb {
  const { r, g, b } = new Color(hex);
  return { r: r * intensity, g: g * intensity, b: b * intensity };
}

export function setColor(target: Rgb, color: Rgb): void {
  target.r = color.r;
  target.g = color.g;
  target.b = color.b;
}

/** Moves `target` towards `color` by `amount`, which is clamped to 0-1. */
export function mixColor(target: Rgb, color: Rgb, amount: number): void {
  const weight = Math.min(1, Math.max(0, amount));
  target.r += (color.r - target.r) * weight;
  target.g += (color.g - target.g) * weight;
  target.b += (color.b - target.b) * weight;
}

export function scaleColor(target: Rgb, factor: number): void {
  target.r *= factor;
  target.g *= factor;
  target.b *= factor;
}

export function addColor(target: Rgb, color: Rgb, weight: number): void {
  target.r += color.r * weight;
  target.g += color.g * weight;
  target.b += color.b * weight;
}
