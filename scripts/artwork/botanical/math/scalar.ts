export const TAU = Math.PI * 2;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

export function clamp(value: number, min = 0, max = 1): number {
  return Math.min(max, Math.max(min, value));
}

export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Hermite step from 0 at `edge0` to 1 at `edge1`. The edges may be in descending order. */
export function smoothstep(
  edge0: number,
  edge1: number,
  value: number,
): number {
  const t = clamp((value - edge0) / (edge1 - edge0));
  return t * t * (3 - 2 * t);
}

/** Bell curve that is 1 at `distance` 0 and 1/e at `width`. */
export function gaussian(distance: number, width: number): number {
  const ratio = distance / width;
  return ratio > 4 || ratio < -4 ? 0 : Math.exp(-ratio * ratio);
}

/** Distance from `phase` to the nearest integer, from 0 to 0.5. */
export function getPhaseDistance(phase: number): number {
  return Math.abs(phase - Math.round(phase));
}

/** Faster than `Math.hypot`, which matters in per-sample code. */
export function getLength(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}
