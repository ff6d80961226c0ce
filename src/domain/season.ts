import { type CalendarDate, getMonth, getMonthStart } from './calendarDate';

export const HEMISPHERES = ['north', 'south'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export type Season = 'spring' | 'summer' | 'autumn' | 'winter';

const SPRING_START_MONTHS: Record<Hemisphere, number> = { north: 3, south: 9 };

/** Returns 0 to 11. */
function countMonthsSinceSpring(
  date: CalendarDate,
  hemisphere: Hemisphere,
): number {
  return (getMonth(date) - SPRING_START_MONTHS[hemisphere] + 12) % 12;
}

export function getSeason(date: CalendarDate, hemisphere: Hemisphere): Season {
  const monthCount = countMonthsSinceSpring(date, hemisphere);
  if (monthCount < 3) {
    return 'spring';
  }
  if (monthCount < 6) {
    return 'summer';
  }
  return monthCount < 9 ? 'autumn' : 'winter';
}

export function getNextSeasonStart(date: CalendarDate): CalendarDate {
  return getMonthStart(date, 3 - (getMonth(date) % 3));
}

/** Returns the latest first day of spring on or before `date`. */
export function getLatestSpringStart(
  date: CalendarDate,
  hemisphere: Hemisphere,
): CalendarDate {
  return getMonthStart(date, -countMonthsSinceSpring(date, hemisphere));
}
