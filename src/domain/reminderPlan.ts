import type { AiringWindow } from './airing';
import {
  addDays,
  type CalendarDate,
  type ClockTime,
  getEarlierDate,
  toTimestamp,
} from './calendarDate';
import {
  type CareState,
  findFirstDueDate,
  getDueDate,
  type ScheduleContext,
} from './schedule';
import { getSeason, type Season } from './season';

export const MAX_PENDING_TRIGGERS = 50;

/** Days from each watering reminder to the next: three weeks daily, then spaced out over half a year. */
const WATERING_GAPS_DAYS = [
  ...Array<number>(21).fill(1),
  ...[3, 4, 7, 7, 14, 14, 30, 30, 60],
];

export interface WateringReminder<Plant> {
  date: CalendarDate;
  fireAt: number;
  plants: Plant[];
}

export interface AiringReminder {
  date: CalendarDate;
  fireAt: number;
  window: AiringWindow;
}

/** Plans at most one reminder a day from the first due day on, assuming no further care. */
export function planWateringReminders<Plant extends { care: CareState }>(
  plants: readonly Plant[],
  context: ScheduleContext,
  reminderTime: ClockTime,
): WateringReminder<Plant>[] {
  if (plants.length === 0) {
    return [];
  }

  // A watering's due date depends on the evaluated day only through its season.
  const dueDatesBySeason: Partial<Record<Season, CalendarDate[]>> = {};
  function listDuePlants(date: CalendarDate): Plant[] {
    const season = getSeason(date, context.hemisphere);
    const dueDates = (dueDatesBySeason[season] ??= plants.map(plant =>
      getDueDate('water', plant.care, { ...context, date }),
    ));
    return plants.filter((_, index) => dueDates[index]! <= date);
  }
  function findNextDueDay(date: CalendarDate): CalendarDate {
    return listDuePlants(date).length > 0
      ? date
      : plants
          .map(({ care }) =>
            findFirstDueDate('water', care, { ...context, date }),
          )
          .reduce(getEarlierDate);
  }

  const reminders: WateringReminder<Plant>[] = [];
  let earliestDate = context.date;
  for (const gapDays of WATERING_GAPS_DAYS) {
    const date = findNextDueDay(earliestDate);
    const fireAt = toTimestamp(date, reminderTime);
    reminders.push({ date, fireAt, plants: listDuePlants(date) });
    earliestDate = addDays(date, gapDays);
  }
  return reminders;
}

/** Plans the `maxCount` earliest airings that have not ended at `now`. */
export function planAiringReminders(
  windows: readonly AiringWindow[],
  today: CalendarDate,
  now: number,
  maxCount: number,
): AiringReminder[] {
  const remindedWindows = windows.filter(window => window.remind);
  const dates = Array.from({ length: maxCount + 1 }, (_, index) =>
    addDays(today, index),
  );
  return dates
    .flatMap(date =>
      remindedWindows.map(window => ({
        date,
        fireAt: toTimestamp(date, window.startTime),
        window,
      })),
    )
    .filter(({ fireAt, window }) => fireAt + window.minutes * 60_000 > now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, maxCount);
}
