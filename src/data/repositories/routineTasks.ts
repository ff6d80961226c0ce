import type { CalendarDate } from '../../domain/calendarDate';
import type { RoutineTask } from '../../domain/routine';
import type { SqlExecutor } from '../../services/database';
import { buildSelectList, type Table } from './table';

export const ROUTINE_TASKS_TABLE: Table<RoutineTask> = {
  name: 'routine_tasks',
  columns: {
    id: 'id',
    date: 'date',
    title: 'title',
    plantId: 'plant_id',
    airingWindowId: 'airing_window_id',
    source: 'source',
    order: 'sort_order',
    done: 'done',
  },
};

export async function listRoutineTasks(
  executor: SqlExecutor,
  date: CalendarDate,
): Promise<RoutineTask[]> {
  const rows = await executor.query<
    Omit<RoutineTask, 'done'> & { done: number }
  >(
    `SELECT ${buildSelectList(ROUTINE_TASKS_TABLE)} FROM routine_tasks WHERE date = ? ORDER BY sort_order`,
    [date],
  );
  return rows.map(row => ({ ...row, done: row.done === 1 }));
}

/** Sets each task's order to its index in `ids`. */
export function updateTaskOrder(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<void> {
  return executor.execute(
    `UPDATE routine_tasks SET sort_order = entry.key
     FROM json_each(?) AS entry WHERE routine_tasks.id = entry.value`,
    [JSON.stringify(ids)],
  );
}

export function deleteGeneratedTasksBefore(
  executor: SqlExecutor,
  date: CalendarDate,
): Promise<void> {
  return executor.execute(
    "DELETE FROM routine_tasks WHERE date < ? AND source <> 'custom'",
    [date],
  );
}
