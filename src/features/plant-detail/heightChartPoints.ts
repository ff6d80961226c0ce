import { type CalendarDate, countDaysBetween } from '../../domain/calendarDate';

export interface ChartPoint {
  x: number;
  y: number;
}

/**
 * Scales two or more measurements, oldest first, to fractions of the chart: `x` by date and `y`
 * by height. If all are from one day they are spread evenly; equal heights lie in the middle.
 */
export function getChartPoints(
  entries: readonly { on: CalendarDate; heightCm: number }[],
): ChartPoint[] {
  const firstDate = entries[0]!.on;
  const spanDays = countDaysBetween(firstDate, entries.at(-1)!.on);
  const heights = entries.map(entry => entry.heightCm);
  const minCm = Math.min(...heights);
  const spanCm = Math.max(...heights) - minCm;
  return entries.map(({ on, heightCm }, index) => ({
    x:
      spanDays === 0
        ? index / (entries.length - 1)
        : countDaysBetween(firstDate, on) / spanDays,
    y: spanCm === 0 ? 0.5 : (heightCm - minCm) / spanCm,
  }));
}
