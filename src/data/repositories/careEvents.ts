import { type CalendarDate, getDayBounds } from '../../domain/calendarDate';
import type { CareEvent, CareType } from '../../domain/plant';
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
