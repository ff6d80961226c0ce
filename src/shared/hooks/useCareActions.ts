import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type CareInput,
  logCare,
  removeCareOnDate,
  waterDuePlants,
} from '../../data/careLog';
import { postponeWatering } from '../../data/plantEditing';
import { type CalendarDate, toCalendarDate } from '../../domain/calendarDate';
import type { CareType, Plant } from '../../domain/plant';
import { useFormatters } from './useFormatters';
import { useSnackbar } from './useSnackbar';
import { useWrite } from './useWrite';

/** Each action shows its result with Undo, and resolves to whether it succeeded. */
export interface CareActions {
  logCare(plant: Plant, input: CareInput): Promise<boolean>;
  removeTodaysCare(plant: Plant, type: CareType): Promise<boolean>;
  waterDuePlants(plantIds: readonly string[]): Promise<boolean>;
  postponeWatering(plant: Plant, date: CalendarDate): Promise<boolean>;
}

export function useCareActions(): CareActions {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const showSnackbar = useSnackbar();
  const runWrite = useWrite();

  return useMemo(
    () => ({
      logCare: ({ id, nickname }, input) =>
        runWrite(async services => {
          const { eventCount, undo } = await logCare(services, [id], input);
          if (eventCount === 0) {
            showSnackbar({ text: t('care.alreadyLogged', { nickname }) });
            return;
          }
          services.device.triggerHapticTick();
          const text = t(`care.logged.${input.type}`, { nickname });
          showSnackbar({ text, undo });
        }),
      removeTodaysCare: ({ id, nickname }, type) =>
        runWrite(async services => {
          const today = toCalendarDate(services.clock.now());
          const undo = await removeCareOnDate(services, id, type, today);
          showSnackbar({ text: t('care.removed', { nickname }), undo });
        }),
      waterDuePlants: plantIds =>
        runWrite(async services => {
          const { eventCount, undo } = await waterDuePlants(services, plantIds);
          if (eventCount > 0) {
            services.device.triggerHapticTick();
            const text = t('care.wateredAll', { count: eventCount });
            showSnackbar({ text, undo });
          }
        }),
      postponeWatering: (plant, date) =>
        runWrite(async services => {
          const undo = await postponeWatering(services, plant, date);
          const text = t('care.postponed', {
            nickname: plant.nickname,
            date: formatDate(date, 'weekdayShort'),
          });
          showSnackbar({ text, undo });
        }),
    }),
    [formatDate, runWrite, showSnackbar, t],
  );
}
