import { useMemo } from 'react';
import type { CalendarDate } from '../../../domain/calendarDate';
import {
  buildCareCalendar,
  type CareCalendar,
  groupPlantsByCareDays,
} from '../../../domain/careCalendar';
import type { GardenPlant } from '../../../domain/plant';
import {
  useActivePlants,
  useScheduleContext,
} from '../../../shared/hooks/useAppState';

/** The garden's planned care from today to `lastDate`. */
export function useCareCalendar(
  lastDate: CalendarDate,
): CareCalendar<GardenPlant> {
  const plants = useActivePlants();
  const context = useScheduleContext();
  const groups = useMemo(
    () => groupPlantsByCareDays(plants, context),
    [plants, context],
  );
  return useMemo(
    () => buildCareCalendar(groups, context, lastDate),
    [groups, context, lastDate],
  );
}
