import { useMemo } from 'react';
import { listEventsOnDate } from '../../../data/repositories/careEvents';
import type { CalendarDate } from '../../../domain/calendarDate';
import type { CareCalendar } from '../../../domain/careCalendar';
import {
  CARE_TYPES,
  type CareType,
  type GardenPlant,
} from '../../../domain/plant';
import { useAllPlants, useToday } from '../../../shared/hooks/useAppState';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { type DayItem, listDayItems } from '../dayItems';

/** Today's waterings and fertilisings come from the plants, not from the events. */
const UNSCHEDULED_TYPES: readonly CareType[] = ['repot', 'treat', 'other'];

interface DayItemsResult {
  items: DayItem[];
  query: { isError: boolean; refetch: () => unknown };
  isLoaded: boolean;
}

export function useDayItems(
  date: CalendarDate,
  calendar: CareCalendar<GardenPlant>,
): DayItemsResult {
  const today = useToday();
  const plants = useAllPlants();
  const query = useDatabaseQuery(['dayEvents', date, today], database =>
    listEventsOnDate(
      database,
      date === today ? UNSCHEDULED_TYPES : CARE_TYPES,
      date,
    ),
  );
  const events = query.isPlaceholderData ? undefined : query.data;
  const items = useMemo(
    () =>
      listDayItems({
        date,
        today,
        plants,
        plannedCare: calendar.get(date) ?? [],
        events: events ?? [],
      }),
    [calendar, date, events, plants, today],
  );
  return { items, query, isLoaded: events !== undefined };
}
