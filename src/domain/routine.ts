import type { AiringWindow } from './airing';
import type { CalendarDate } from './calendarDate';
import { getDaysUntilDue } from './memoizeByCare';
import type { GardenPlant } from './plant';
import {
  type CareState,
  countDaysUntilDue,
  isLoggedOn,
  SCHEDULED_CARE_TYPES,
  type ScheduleContext,
  type ScheduledCareType,
} from './schedule';

export const TASK_SOURCES = ['water', 'fertilise', 'airing', 'custom'] as const;
export type TaskSource = (typeof TASK_SOURCES)[number];

export interface RoutineTask {
  id: string;
  date: CalendarDate;
  /** Empty for a generated task, whose title follows the language. */
  title: string;
  plantId: string | null;
  airingWindowId: string | null;
  source: TaskSource;
  order: number;
  /** Stored for airing and custom tasks. A care task is done when its plant has that event on `date`. */
  done: boolean;
}

/** The stored rows that one day's routine is built from. */
export interface StoredRoutine {
  date: CalendarDate;
  /** In the user's order. */
  tasks: readonly RoutineTask[];
  airingWindows: readonly AiringWindow[];
}

/** A task as the user sees it. `id` is the task's id. */
export type RoutineItem = { id: string; isDone: boolean } & (
  | { source: ScheduledCareType; plant: GardenPlant; daysUntilDue: number }
  | { source: 'airing'; airingWindow: AiringWindow }
  | { source: 'custom'; title: string }
);

/** Care that is due on a day, or was logged on it and so may have been due. */
export interface CareCandidate {
  type: ScheduledCareType;
  plant: GardenPlant;
}

export type CareHistory = Pick<CareState, 'lastWateredOn' | 'lastFertilisedOn'>;

/** Lists waterings, then fertilisings, each in the order of `plants`. Skips archived plants. */
export function listCareCandidates(
  plants: readonly GardenPlant[],
  context: ScheduleContext,
): CareCandidate[] {
  return SCHEDULED_CARE_TYPES.flatMap(type =>
    plants
      .filter(({ archivedAt }) => archivedAt === null)
      .filter(
        ({ care }) =>
          isLoggedOn(type, care, context.date) ||
          getDaysUntilDue(care, context)[type] <= 0,
      )
      .map(plant => ({ type, plant })),
  );
}

/**
 * Keeps the candidates that were due before any care on `context.date`: waterings first, then the
 * longest overdue first. `earlierHistories` holds, by plant id, the care dates before that day.
 */
export function selectDueCare(
  candidates: readonly CareCandidate[],
  earlierHistories: ReadonlyMap<string, CareHistory>,
  context: ScheduleContext,
): CareCandidate[] {
  const dueCare = candidates.flatMap(({ type, plant }) => {
    const history = earlierHistories.get(plant.id);
    // The plant was deleted after the candidates were listed.
    if (history === undefined) {
      return [];
    }
    const { lastWateredOn, lastFertilisedOn } = history;
    const care = { ...plant.care, lastWateredOn, lastFertilisedOn };
    const daysUntilDue = countDaysUntilDue(type, care, context);
    return daysUntilDue <= 0 ? [{ type, plant, daysUntilDue }] : [];
  });
  return SCHEDULED_CARE_TYPES.flatMap(type =>
    dueCare
      .filter(care => care.type === type)
      .sort((a, b) => a.daysUntilDue - b.daysUntilDue),
  );
}

/** Returns null for care that is neither done nor still due. */
function buildCareItem(
  id: string,
  source: ScheduledCareType,
  plant: GardenPlant,
  context: ScheduleContext,
): RoutineItem | null {
  const isDone = isLoggedOn(source, plant.care, context.date);
  const daysUntilDue = getDaysUntilDue(plant.care, context)[source];
  const isDue = plant.archivedAt === null && daysUntilDue <= 0;
  return isDone || isDue ? { id, source, isDone, plant, daysUntilDue } : null;
}

/** Joins the tasks of `context.date` with their plants and airing windows. */
export function buildRoutineItems(
  { tasks, airingWindows }: StoredRoutine,
  plants: readonly GardenPlant[],
  context: ScheduleContext,
): RoutineItem[] {
  const plantsById = new Map<string | null, GardenPlant>(
    plants.map(plant => [plant.id, plant]),
  );

  function buildItem(task: RoutineTask): RoutineItem | null {
    const { id, source, title, done: isDone } = task;
    if (source === 'custom') {
      return { id, source, isDone, title };
    }
    if (source === 'airing') {
      const airingWindow = airingWindows.find(
        candidate => candidate.id === task.airingWindowId,
      );
      return airingWindow ? { id, source, isDone, airingWindow } : null;
    }
    const plant = plantsById.get(task.plantId);
    return plant ? buildCareItem(id, source, plant, context) : null;
  }

  return tasks.map(buildItem).filter(item => item !== null);
}

/** Returns the page of `count` items with the first open task, so that a tick seldom moves the rows. */
export function selectPreviewItems<Item extends { isDone: boolean }>(
  items: readonly Item[],
  count: number,
): Item[] {
  const firstOpenIndex = items.findIndex(item => !item.isDone);
  const pageStart = Math.floor(firstOpenIndex / count) * count;
  const start = Math.max(0, Math.min(pageStart, items.length - count));
  return items.slice(start, start + count);
}

export function moveTaskId(
  ids: readonly string[],
  id: string,
  toIndex: number,
): string[] {
  const otherIds = ids.filter(otherId => otherId !== id);
  return [...otherIds.slice(0, toIndex), id, ...otherIds.slice(toIndex)];
}

/** Sorts the ids that `orderedIds` names into its order. Every other id keeps its index. */
export function applyTaskOrder(
  ids: readonly string[],
  orderedIds: readonly string[],
): string[] {
  const idSet = new Set(ids);
  const movedIds = new Set(orderedIds.filter(id => idSet.has(id)));
  const queue = [...movedIds];
  return ids.map(id => (movedIds.has(id) ? queue.shift()! : id));
}

export function countDoneItems(items: readonly RoutineItem[]): number {
  return items.filter(item => item.isDone).length;
}
