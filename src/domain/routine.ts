import type { CalendarDate } from './calendarDate';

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
