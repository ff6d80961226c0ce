import { v4 as createUuid } from 'uuid';
import { type CalendarDate, toTimestamp } from '../../domain/calendarDate';
import type { CareEvent } from '../../domain/plant';
import type { ExportedPlant } from './recordSchemas';

const HOUR_MS = 60 * 60 * 1000;

/** The exporting phone's time zone is unknown; zones range from UTC-12 to UTC+14. */
function isOnDateInAnyTimeZone(instant: number, date: CalendarDate): boolean {
  const hoursFromUtcMidnight = (instant - Date.parse(date)) / HOUR_MS;
  return hoursFromUtcMidnight >= -14 && hoursFromUtcMidnight < 24 + 12;
}

/** The app stores only events, so a `lastRepotOn` without its event becomes one at noon. */
export function createMissingRepotEvents(
  plants: readonly ExportedPlant[],
  careEvents: readonly CareEvent[],
): CareEvent[] {
  const unmatchedDates = new Map<string, CalendarDate>();
  for (const { id, lastRepotOn } of plants) {
    if (lastRepotOn !== null) {
      unmatchedDates.set(id, lastRepotOn);
    }
  }
  for (const { plantId, type, at } of careEvents) {
    const date = type === 'repot' ? unmatchedDates.get(plantId) : undefined;
    if (date !== undefined && isOnDateInAnyTimeZone(at, date)) {
      unmatchedDates.delete(plantId);
    }
  }
  return [...unmatchedDates].map(([plantId, date]) => ({
    id: createUuid(),
    plantId,
    type: 'repot',
    at: toTimestamp(date, '12:00'),
    note: '',
  }));
}
