import type { Hemisphere } from './season';

export const WINDOW_DIRECTIONS = [
  'north',
  'east',
  'west',
  'south',
  'dim',
] as const;
export type WindowDirection = (typeof WINDOW_DIRECTIONS)[number];

const BASE_HEAT: Record<Hemisphere, Record<WindowDirection, number>> = {
  north: { south: 90, west: 75, east: 60, north: 35, dim: 15 },
  south: { north: 90, west: 75, east: 60, south: 35, dim: 15 },
};

/** Returns the light at the window on the 0-100 heat scale. */
export function getBaseHeat(
  direction: WindowDirection,
  hemisphere: Hemisphere,
): number {
  return BASE_HEAT[hemisphere][direction];
}
