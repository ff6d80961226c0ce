import { getSpeciesProfile } from '../../src/content/species';
import {
  addDays,
  countDaysBetween,
  toTimestamp,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import { calculateWateringIntervalDays } from '../../src/domain/schedule';
import { getSeason } from '../../src/domain/season';
import type { PlantSpeciesId } from '../../src/domain/species';
import type { Random } from './random';
import type { CareEventRow } from './types';

const MINUTE_MS = 60 * 1000;

export interface CareHistoryOptions {
  plantId: string;
  speciesId: PlantSpeciesId;
  today: CalendarDate;
  /** Negative when overdue. Capped so that the last watering is before today. */
  daysUntilDue: number;
  eventCount: number;
  /** The owner's real gap between waterings, as a multiple of the advised interval. */
  gapFactor?: number;
}

export function createMorningTimestamp(
  random: Random,
  date: CalendarDate,
): number {
  return toTimestamp(date, '07:00') + random.nextInteger(0, 150) * MINUTE_MS;
}

/** Returns exactly `eventCount` waterings and fertilisings, newest first. */
export function generateCareHistory(
  random: Random,
  options: CareHistoryOptions,
): CareEventRow[] {
  const { plantId, today, daysUntilDue, eventCount, gapFactor = 1 } = options;
  const { waterIntervalDays, fertiliseIntervalDays } = getSpeciesProfile(
    options.speciesId,
  );
  const events: CareEventRow[] = [];

  function getIntervalDays(date: CalendarDate): number {
    const season = getSeason(date, 'north');
    return calculateWateringIntervalDays(waterIntervalDays, season, null);
  }

  function addEvent(type: CareEventRow['type'], at: number): void {
    events.push({
      id: random.nextUuid(),
      plant_id: plantId,
      type,
      at,
      note: '',
    });
  }

  let date = addDays(
    today,
    Math.min(-1, daysUntilDue - getIntervalDays(today)),
  );
  let laterFertilisingDate = addDays(
    today,
    random.nextInteger(0, fertiliseIntervalDays),
  );
  while (events.length < eventCount) {
    const at = createMorningTimestamp(random, date);
    addEvent('water', at);
    const isFertilisingDay =
      getSeason(date, 'north') !== 'winter' &&
      countDaysBetween(date, laterFertilisingDate) >=
        fertiliseIntervalDays - waterIntervalDays;
    if (isFertilisingDay && events.length < eventCount) {
      addEvent('fertilise', at - MINUTE_MS);
      laterFertilisingDate = date;
    }
    const variation = 0.9 + random.nextFraction() * 0.25;
    const gapDays = Math.round(getIntervalDays(date) * gapFactor * variation);
    date = addDays(date, -Math.max(1, gapDays));
  }
  return events;
}
