import type { CalendarDate } from './calendarDate';
import { memoizeByCare } from './memoizeByCare';
import {
  type CareState,
  findFirstDueDate,
  projectCareDates,
  SCHEDULED_CARE_TYPES,
  type ScheduleContext,
  type ScheduledCareType,
} from './schedule';

/** Plants that need one type of care on the same days. */
export interface CareGroup<Plant> {
  type: ScheduledCareType;
  care: CareState;
  plants: Plant[];
}

export interface PlannedCare<Plant> extends CareGroup<Plant> {
  /** False for the next due day; true for a repeat that assumes the earlier care is done on time. */
  isProjected: boolean;
}

export type CareCalendar<Plant> = Map<CalendarDate, PlannedCare<Plant>[]>;

// The first due day and the interval determine all later days.
const getGroupKeys = memoizeByCare((care, context) => ({
  water: `water ${findFirstDueDate('water', care, context)} ${care.waterIntervalDays}`,
  fertilise: `fertilise ${findFirstDueDate('fertilise', care, context)} ${care.fertiliseIntervalDays}`,
}));

export function groupPlantsByCareDays<Plant extends { care: CareState }>(
  plants: readonly Plant[],
  context: ScheduleContext,
): CareGroup<Plant>[] {
  const groups = new Map<string, CareGroup<Plant>>();
  for (const plant of plants) {
    for (const type of SCHEDULED_CARE_TYPES) {
      const key = getGroupKeys(plant.care, context)[type];
      const group = groups.get(key) ?? { type, care: plant.care, plants: [] };
      group.plants.push(plant);
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}

/** Returns the planned care of each day from `context.date` to `lastDate`. Overdue care is on the first day. */
export function buildCareCalendar<Plant>(
  groups: readonly CareGroup<Plant>[],
  context: ScheduleContext,
  lastDate: CalendarDate,
): CareCalendar<Plant> {
  const calendar: CareCalendar<Plant> = new Map();
  for (const group of groups) {
    const dates = projectCareDates(group.type, group.care, context, lastDate);
    dates.forEach((date, index) => {
      const items = calendar.get(date) ?? [];
      items.push({ ...group, isProjected: index > 0 });
      calendar.set(date, items);
    });
  }
  return calendar;
}
