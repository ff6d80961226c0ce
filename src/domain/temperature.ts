export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

/** A 10 °C difference is 18 °F. */
export function convertTemperatureDifference(
  differenceC: number,
  unit: TemperatureUnit,
): number {
  return unit === 'F' ? differenceC * 1.8 : differenceC;
}

export function convertTemperature(
  tempC: number,
  unit: TemperatureUnit,
): number {
  return convertTemperatureDifference(tempC, unit) + (unit === 'F' ? 32 : 0);
}
