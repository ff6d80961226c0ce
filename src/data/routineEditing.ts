import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import { applyTaskOrder, type RoutineTask } from '../domain/routine';
import type { Services } from '../services';
import type { Undo } from './plantChanges';
import {
  listRoutineTasks,
  ROUTINE_TASKS_TABLE,
  updateTaskOrder,
} from './repositories/routineTasks';
import {
  deleteRows,
  findRow,
  insertRows,
  updateRow,
} from './repositories/table';
import { appendTasks } from './routineLoading';

function emitRoutineChange(services: Services): Promise<void> {
  return services.dataChanges.emit({ scope: 'routine' });
}

/** Appends the task to today's routine. */
export async function addCustomTask(
  services: Services,
  title: string,
): Promise<void> {
  const date = toCalendarDate(services.clock.now());
  await services.database.transaction(async transaction => {
    const tasks = await listRoutineTasks(transaction, date);
    await appendTasks(transaction, date, tasks, [{ source: 'custom', title }]);
  });
  await emitRoutineChange(services);
}

/** Renames a custom task, or ticks a custom or airing task. A care task is ticked by logging its event. */
export async function updateTask(
  services: Services,
  taskId: string,
  changes: Pick<RoutineTask, 'title'> | Pick<RoutineTask, 'done'>,
): Promise<void> {
  await updateRow(services.database, ROUTINE_TASKS_TABLE, taskId, changes);
  await emitRoutineChange(services);
}

export async function deleteCustomTask(
  services: Services,
  taskId: string,
): Promise<Undo> {
  const { database } = services;
  const task = await findRow(database, ROUTINE_TASKS_TABLE, taskId);
  await deleteRows(database, ROUTINE_TASKS_TABLE, [taskId]);
  await emitRoutineChange(services);
  return async () => {
    await insertRows(database, ROUTINE_TASKS_TABLE, task ? [task] : []);
    await emitRoutineChange(services);
  };
}

/** Tasks that `orderedIds` omits, such as hidden ones, keep their index. */
export async function saveTaskOrder(
  services: Services,
  date: CalendarDate,
  orderedIds: readonly string[],
): Promise<void> {
  await services.database.transaction(async transaction => {
    const tasks = await listRoutineTasks(transaction, date);
    const ids = tasks.map(task => task.id);
    await updateTaskOrder(transaction, applyTaskOrder(ids, orderedIds));
  });
  await emitRoutineChange(services);
}
