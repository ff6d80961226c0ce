import type { NumberRange } from './limits';
import type { SpeciesParameters } from './species';

export const MAX_HEAT = 100;
const HEAT_LOSS_PER_METRE = 12;

/** Beyond this distance every window reads 0. */
export const MAX_LIT_DISTANCE_M = 8;

export type LightRange = Pick<SpeciesParameters, 'lightMin' | 'lightMax'>;
export type HeatVerdict = 'tooDark' | 'good' | 'tooStrong';

/** Bright indirect light, for a plant without species data. */
export const GENERAL_LIGHT_RANGE: LightRange = { lightMin: 35, lightMax: 70 };

/** Returns a whole number from 0 to 100. `baseHeat` comes from `getBaseHeat`. */
export function calculateHeat(baseHeat: number, distanceM: number): number {
  const heat = Math.round(baseHeat - HEAT_LOSS_PER_METRE * distanceM);
  return Math.min(MAX_HEAT, Math.max(0, heat));
}

/** Both bounds of the range are inclusive. */
export function getHeatVerdict(
  heat: number,
  { lightMin, lightMax }: LightRange,
): HeatVerdict {
  if (heat < lightMin) {
    return 'tooDark';
  }
  return heat > lightMax ? 'tooStrong' : 'good';
}

/** Returns the distances, to 0.1 m, whose verdict is good; null when the window is too dark throughout. */
export function findSuitableDistances(
  baseHeat: number,
  range: LightRange,
): NumberRange | null {
  const distances = Array.from(
    { length: MAX_LIT_DISTANCE_M * 10 + 1 },
    (_, index) => index / 10,
  ).filter(
    distanceM =>
      getHeatVerdict(calculateHeat(baseHeat, distanceM), range) === 'good',
  );
  return distances.length === 0
    ? null
    : { min: Math.min(...distances), max: Math.max(...distances) };
}

/** Returns the distance in metres at which the heat reaches 0. */
export function calculateLitDistance(baseHeat: number): number {
  return baseHeat / HEAT_LOSS_PER_METRE;
}
