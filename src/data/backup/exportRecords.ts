import type { AiringWindow } from '../../domain/airing';
import { getDayBounds, toCalendarDate } from '../../domain/calendarDate';
import type { CareEvent, DiaryEntry, Plant } from '../../domain/plant';
import type { RoutineTask } from '../../domain/routine';
import type { SqlExecutor } from '../../services/database';
import { isCareTask } from './recordSchemas';

/** Converts one page of stored rows to the records of the export. */
export type RecordMapper<Row> = (
  rows: readonly Row[],
  executor: SqlExecutor,
) => object[] | Promise<object[]>;

export function formatInstant(instant: number): string {
  return new Date(instant).toISOString();
}

export const mapPlants: RecordMapper<Plant> = async (plants, executor) => {
  const repottings = await executor.query<{ plantId: string; at: number }>(
    `SELECT plant_id AS plantId, MAX(at) AS at
     FROM care_events INDEXED BY care_events_by_plant_type
     WHERE plant_id IN (SELECT value FROM json_each(?)) AND type = 'repot'
     GROUP BY plant_id`,
    [JSON.stringify(plants.map(plant => plant.id))],
  );
  const repotDates = new Map(
    repottings.map(({ plantId, at }) => [plantId, toCalendarDate(at)]),
  );
  return plants.map(plant => ({
    ...plant,
    archivedAt:
      plant.archivedAt === null ? null : formatInstant(plant.archivedAt),
    createdAt: formatInstant(plant.createdAt),
    updatedAt: formatInstant(plant.updatedAt),
    lastRepotOn: repotDates.get(plant.id) ?? null,
  }));
};

export const mapCareEvents: RecordMapper<CareEvent> = events =>
  events.map(event => ({ ...event, at: formatInstant(event.at) }));

export const mapDiaryEntries: RecordMapper<DiaryEntry> = entries =>
  entries.map(entry => ({
    ...entry,
    createdAt: formatInstant(entry.createdAt),
  }));

// SQLite returns booleans as 0 and 1.
export const mapAiringWindows: RecordMapper<AiringWindow> = windows =>
  windows.map(window => ({ ...window, remind: Boolean(window.remind) }));

async function findLoggedTaskIds(
  executor: SqlExecutor,
  careTasks: readonly RoutineTask[],
): Promise<Set<string>> {
  const lookups = careTasks.map(({ id, plantId, source, date }) => ({
    id,
    plantId,
    source,
    ...getDayBounds(date),
  }));
  const rows = await executor.query<{ id: string }>(
    `SELECT task.value ->> 'id' AS id FROM json_each(?) AS task
     WHERE EXISTS (
       SELECT 1 FROM care_events INDEXED BY care_events_by_plant_type
       WHERE plant_id = task.value ->> 'plantId'
         AND care_events.type = task.value ->> 'source'
         AND at >= task.value ->> 'start' AND at < task.value ->> 'end')`,
    [JSON.stringify(lookups)],
  );
  return new Set(rows.map(row => row.id));
}

export const mapRoutineTasks: RecordMapper<RoutineTask> = async (
  tasks,
  executor,
) => {
  const loggedIds = await findLoggedTaskIds(executor, tasks.filter(isCareTask));
  return tasks.map(task => ({
    ...task,
    done: isCareTask(task) ? loggedIds.has(task.id) : Boolean(task.done),
  }));
};
