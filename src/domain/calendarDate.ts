/** A local calendar day as `YYYY-MM-DD`. Values compare chronologically with `<` and `>`. */
export type CalendarDate = string;

/** A local clock time as `HH:mm`. */
export type ClockTime = string;

const DAY_MS = 24 * 60 * 60 * 1000;

function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

export function createCalendarDate(
  year: number,
  month: number,
  day: number,
): CalendarDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

/** Returns the day that contains `instant` in the device's time zone. */
export function toCalendarDate(instant: number | Date): CalendarDate {
  const date = new Date(instant);
  return createCalendarDate(
    date.getFullYear(),
    date.getMonth() + 1,
    date.getDate(),
  );
}

export function toClockTime(instant: number | Date): ClockTime {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 1 for January to 12 for December. */
export function getMonth(date: CalendarDate): number {
  return Number(date.slice(5, 7));
}

/** Builds the epoch milliseconds from local components, so `time` holds across a daylight-saving change. */
export function toTimestamp(
  date: CalendarDate,
  time: ClockTime = '00:00',
): number {
  return new Date(
    getYear(date),
    getMonth(date) - 1,
    Number(date.slice(8, 10)),
    Number(time.slice(0, 2)),
    Number(time.slice(3, 5)),
  ).getTime();
}

// Day arithmetic runs in UTC, where every day has 24 hours.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = new Date(Date.parse(date) + dayCount * DAY_MS);
  return createCalendarDate(
    result.getUTCFullYear(),
    result.getUTCMonth() + 1,
    result.getUTCDate(),
  );
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Both bounds are inclusive. */
export function listDates(
  from: CalendarDate,
  to: CalendarDate,
): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) =>
    addDays(from, index),
  );
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function getMonthStart(
  date: CalendarDate,
  monthCount = 0,
): CalendarDate {
  const monthIndex = getYear(date) * 12 + getMonth(date) - 1 + monthCount;
  return createCalendarDate(
    Math.floor(monthIndex / 12),
    (monthIndex % 12) + 1,
    1,
  );
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addDays(getMonthStart(date, 1), -1);
}

export function getEarlierDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a < b ? a : b;
}

export function getLaterDate(a: CalendarDate, b: CalendarDate): CalendarDate {
  return a > b ? a : b;
}

export function clampDate(
  date: CalendarDate,
  min: CalendarDate,
  max: CalendarDate,
): CalendarDate {
  return getEarlierDate(getLaterDate(date, min), max);
}

/** Returns the epoch milliseconds of the local day: `start` inclusive, `end` exclusive. */
export function getDayBounds(date: CalendarDate): {
  start: number;
  end: number;
} {
  return { start: toTimestamp(date), end: toTimestamp(addDays(date, 1)) };
}
