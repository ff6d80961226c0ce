import { useTranslation } from 'react-i18next';
import type { RoutineItem } from '../../../domain/routine';
import { joinDetails } from '../../../i18n/formatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';

interface TaskText {
  title: string;
  detail: string;
}

export function useTaskText(item: RoutineItem): TaskText {
  const { t } = useTranslation(['care', 'common']);
  const { formatWateringDue } = useFormatters();
  switch (item.source) {
    case 'custom':
      return { title: item.title, detail: '' };
    case 'airing': {
      const { startTime, minutes } = item.airingWindow;
      return {
        title: t('routine.airingTask'),
        detail: joinDetails(startTime, t('airing.minutes', { minutes })),
      };
    }
    default: {
      const { source, plant, daysUntilDue } = item;
      return {
        title: t(`common:care.task.${source}`, { nickname: plant.nickname }),
        detail: joinDetails(
          plant.location,
          daysUntilDue < 0 && formatWateringDue(daysUntilDue),
        ),
      };
    }
  }
}
