import {
  type CalendarDate,
  getDayBounds,
  toCalendarDate,
} from '../../domain/calendarDate';
import { CARE_TYPES, type CareEvent, type CareType } from '../../domain/plant';
import type { SqlExecutor } from '../../services/database';
import { buildSelectList, type Table } from './table';

export const CARE_EVENTS_TABLE: Table<CareEvent> = {
  name: 'care_events',
  columns: {
    id: 'id',
    plantId: 'plant_id',
    type: 'type',
    at: 'at',
    note: 'note',
  },
};

export function listPlantEventsOnDate(
  executor: SqlExecutor,
  plantIds: readonly string[],
  type: CareType,
  date: CalendarDate,
): Promise<CareEvent[]> {
  const { start, end } = getDayBounds(date);
  return executor.query<CareEvent>(
    `SELECT ${buildSelectList(CARE_EVENTS_TABLE)}
     FROM care_events INDEXED BY care_events_by_plant_type
     WHERE plant_id IN (SELECT value FROM json_each(?)) AND type = ? AND at >= ? AND at < ?`,
    [JSON.stringify(plantIds), type, start, end],
  );
}

/** Returns the plant's `limit` latest events, newest first. */
export function listLatestEvents(
  executor: SqlExecutor,
  plantId: string,
  limit: number,
): Promise<CareEvent[]> {
  return executor.query<CareEvent>(
    `SELECT ${buildSelectList(CARE_EVENTS_TABLE)} FROM care_events
     WHERE plant_id = ? ORDER BY at DESC, rowid DESC LIMIT ?`,
    [plantId, limit],
  );
}

/** Returns the distinct days of the plant's `limit` latest waterings up to `today`, oldest first. */
export async function listWateringDates(
  executor: SqlExecutor,
  plantId: string,
  today: CalendarDate,
  limit: number,
): Promise<CalendarDate[]> {
  const rows = await executor.query<{ at: number }>(
    `SELECT at FROM care_events WHERE plant_id = ? AND type = 'water' AND at < ?
     ORDER BY at DESC LIMIT ?`,
    [plantId, getDayBounds(today).end, limit],
  );
  return [...new Set(rows.map(row => toCalendarDate(row.at)))].reverse();
}

export function listEventsOnDate(
  executor: SqlExecutor,
  types: readonly CareType[],
  date: CalendarDate,
): Promise<CareEvent[]> {
  const { start, end } = getDayBounds(date);
  return executor.query<CareEvent>(
    `SELECT ${buildSelectList(CARE_EVENTS_TABLE)} FROM care_events
     WHERE type IN (SELECT value FROM json_each(?)) AND at >= ? AND at < ?`,
    [JSON.stringify(types), start, end],
  );
}

export interface LoggedCareType {
  date: CalendarDate;
  type: CareType;
}

/** Returns which types were logged on each of `dates`, with one index lookup per day and type. */
export function listLoggedCareTypes(
  executor: SqlExecutor,
  dates: readonly CalendarDate[],
): Promise<LoggedCareType[]> {
  const days = dates.map(date => ({ date, ...getDayBounds(date) }));
  return executor.query<LoggedCareType>(
    `SELECT days.value ->> 'date' AS date, types.value AS type
     FROM json_each(?) AS days, json_each(?) AS types
     WHERE EXISTS (
       SELECT 1 FROM care_events WHERE type = types.value
       AND at >= days.value ->> 'start' AND at < days.value ->> 'end'
     )`,
    [JSON.stringify(days), JSON.stringify(CARE_TYPES)],
  );
}
