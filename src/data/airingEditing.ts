import { v4 as createUuid } from 'uuid';
import type { AiringInput, AiringWindow } from '../domain/airing';
import { toCalendarDate } from '../domain/calendarDate';
import type { Services } from '../services';
import type { Undo } from './plantChanges';
import { AIRING_WINDOWS_TABLE } from './repositories/airingWindows';
import {
  listRoutineTasks,
  ROUTINE_TASKS_TABLE,
} from './repositories/routineTasks';
import { deleteRows, insertRows, updateRow } from './repositories/table';

function emitAiringChange(services: Services): Promise<void> {
  return services.dataChanges.emit({ scope: 'airing' });
}

/** Returns the new window's id. */
export async function createAiringWindow(
  services: Services,
  input: AiringInput,
): Promise<string> {
  const id = createUuid();
  await insertRows(services.database, AIRING_WINDOWS_TABLE, [{ ...input, id }]);
  await emitAiringChange(services);
  return id;
}

export async function updateAiringWindow(
  services: Services,
  id: string,
  changes: Partial<AiringInput>,
): Promise<void> {
  await updateRow(services.database, AIRING_WINDOWS_TABLE, id, changes);
  await emitAiringChange(services);
}

/** The schema's cascade deletes the window's tasks. Undo restores today's task with its order and tick. */
export async function deleteAiringWindow(
  services: Services,
  airingWindow: AiringWindow,
): Promise<Undo> {
  const { clock, database } = services;
  const tasks = await listRoutineTasks(database, toCalendarDate(clock.now()));
  await deleteRows(database, AIRING_WINDOWS_TABLE, [airingWindow.id]);
  await emitAiringChange(services);
  return async () => {
    await database.transaction(async transaction => {
      await insertRows(transaction, AIRING_WINDOWS_TABLE, [airingWindow]);
      await insertRows(
        transaction,
        ROUTINE_TASKS_TABLE,
        tasks.filter(task => task.airingWindowId === airingWindow.id),
      );
    });
    await emitAiringChange(services);
  };
}
