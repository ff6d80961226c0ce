import { useMemo } from 'react';
import { listLoggedCareTypes } from '../../../data/repositories/careEvents';
import {
  type CalendarDate,
  getMonthEnd,
  listDates,
} from '../../../domain/calendarDate';
import type { CareCalendar } from '../../../domain/careCalendar';
import type { CareType } from '../../../domain/plant';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

export type DayDots = Partial<Record<CareType, 'filled' | 'hollow'>>;

/** A dot is filled for logged and due care, and hollow when the day has only projected repeats. */
export function useMonthDots(
  monthStart: CalendarDate,
  calendar: CareCalendar<unknown>,
): Record<CalendarDate, DayDots> {
  const dates = useMemo(
    () => listDates(monthStart, getMonthEnd(monthStart)),
    [monthStart],
  );
  const { data: loggedTypes } = useDatabaseQuery(
    ['loggedCareTypes', monthStart],
    database => listLoggedCareTypes(database, dates),
  );
  return useMemo(() => {
    const dotsByDate: Record<CalendarDate, DayDots> = {};
    for (const date of dates) {
      const dots: DayDots = {};
      for (const { type, isProjected } of calendar.get(date) ?? []) {
        dots[type] = isProjected ? (dots[type] ?? 'hollow') : 'filled';
      }
      dotsByDate[date] = dots;
    }
    for (const { date, type } of loggedTypes ?? []) {
      dotsByDate[date] = { ...dotsByDate[date], [type]: 'filled' };
    }
    return dotsByDate;
  }, [calendar, dates, loggedTypes]);
}
