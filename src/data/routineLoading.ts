import { v4 as createUuid } from 'uuid';
import { addDays, type CalendarDate } from '../domain/calendarDate';
import {
  type CareCandidate,
  type RoutineTask,
  selectDueCare,
  type StoredRoutine,
} from '../domain/routine';
import type { ScheduleContext } from '../domain/schedule';
import type { Database, SqlExecutor } from '../services/database';
import { listAiringWindows } from './repositories/airingWindows';
import { findPlants } from './repositories/plants';
import {
  deleteGeneratedTasksBefore,
  listRoutineTasks,
  ROUTINE_TASKS_TABLE,
} from './repositories/routineTasks';
import { insertRows } from './repositories/table';

type TaskDraft = Pick<RoutineTask, 'source'> &
  Partial<Pick<RoutineTask, 'title' | 'plantId' | 'airingWindowId'>>;

/** Inserts `drafts` after `tasks`, the day's current list, and returns the whole list. */
export async function appendTasks(
  transaction: SqlExecutor,
  date: CalendarDate,
  tasks: readonly RoutineTask[],
  drafts: readonly TaskDraft[],
): Promise<RoutineTask[]> {
  const firstOrder = (tasks.at(-1)?.order ?? -1) + 1;
  const newTasks = drafts.map((draft, index) => ({
    id: createUuid(),
    date,
    title: '',
    plantId: null,
    airingWindowId: null,
    order: firstOrder + index,
    done: false,
    ...draft,
  }));
  await insertRows(transaction, ROUTINE_TASKS_TABLE, newTasks);
  return [...tasks, ...newTasks];
}

function listMissingAirings({
  tasks,
  airingWindows,
}: StoredRoutine): TaskDraft[] {
  return airingWindows
    .filter(({ id }) => !tasks.some(task => task.airingWindowId === id))
    .map(({ id }) => ({ source: 'airing', airingWindowId: id }));
}

async function listMissingCare(
  transaction: SqlExecutor,
  tasks: readonly RoutineTask[],
  candidates: readonly CareCandidate[],
  context: ScheduleContext,
): Promise<TaskDraft[]> {
  const taskKeys = new Set(tasks.map(task => `${task.source}:${task.plantId}`));
  const missingCare = candidates.filter(
    ({ type, plant }) => !taskKeys.has(`${type}:${plant.id}`),
  );
  if (missingCare.length === 0) {
    return [];
  }
  // Yesterday's state tells whether care that is already logged today was due.
  const earlierPlants = await findPlants(
    transaction,
    addDays(context.date, -1),
    missingCare.map(({ plant }) => plant.id),
  );
  const earlierHistories = new Map(
    earlierPlants.map(plant => [plant.id, plant.care]),
  );
  return selectDueCare(missingCare, earlierHistories, context).map(
    ({ type, plant }) => ({ source: type, plantId: plant.id }),
  );
}

/** Appends a task for each airing window and each due candidate that lacks one, and returns the day's rows. */
export function syncRoutineTasks(
  database: Database,
  candidates: readonly CareCandidate[],
  context: ScheduleContext,
): Promise<StoredRoutine> {
  const { date } = context;
  return database.transaction(async transaction => {
    const tasks = await listRoutineTasks(transaction, date);
    const airingWindows = await listAiringWindows(transaction);
    const drafts = [
      ...listMissingAirings({ date, tasks, airingWindows }),
      ...(await listMissingCare(transaction, tasks, candidates, context)),
    ];
    if (drafts.length === 0) {
      return { date, tasks, airingWindows };
    }
    // Yesterday's tasks stay, because a change of time zone can move the date back.
    await deleteGeneratedTasksBefore(transaction, addDays(date, -1));
    return {
      date,
      tasks: await appendTasks(transaction, date, tasks, drafts),
      airingWindows,
    };
  });
}
