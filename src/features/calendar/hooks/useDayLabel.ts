import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/calendarDate';
import { CARE_TYPES } from '../../../domain/plant';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import type { DayDots } from './useMonthDots';

export type FormatDayLabel = (date: CalendarDate, dots: DayDots) => string;

/** Returns the formatter of a day's accessibility label. A month calls this once, not once per day. */
export function useDayLabel(): FormatDayLabel {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  return useCallback(
    (date, dots) => {
      const dotLabels = CARE_TYPES.filter(type => dots[type]).map(type =>
        dots[type] === 'hollow'
          ? t('projectedType', { type: t(`types.${type}`) })
          : t(`types.${type}`),
      );
      return [formatDate(date, 'weekdayLong'), ...dotLabels].join(', ');
    },
    [formatDate, t],
  );
}
