import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysUntilDue } from '../../../domain/schedule';
import { joinDetails } from '../../../i18n/formatters';
import { useScheduleContext } from '../../../shared/hooks/useAppState';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { CARE_STYLES } from '../../../shared/ui/careStyles';
import { PlantThumbnail } from '../../../shared/ui/PlantImage';
import { TaskTile } from '../../../shared/ui/TaskTile';
import type { DayItem } from '../dayItems';

type Props = DayItem & { isToday: boolean };

/** Today's waterings and fertilisings can be ticked; any other item opens its plant. */
export const DayItemTile = memo(function DayItemTileContent(
  item: Props,
): ReactElement {
  const { t } = useTranslation(['common', 'calendar']);
  const { logCare, removeTodaysCare } = useCareActions();
  const context = useScheduleContext();
  const navigation = useAppNavigation();
  const { plant } = item;
  const leading = <PlantThumbnail plant={plant} />;
  const openPlant = (): void =>
    navigation.navigate('PlantDetail', { plantId: plant.id });

  if (item.status === 'logged') {
    const { type, note } = item.event;
    return (
      <TaskTile
        color={CARE_STYLES[type].color}
        title={plant.nickname}
        detail={joinDetails(t(`care.done.${type}`), note || plant.location)}
        leading={leading}
        onPress={openPlant}
      />
    );
  }

  const { type, status, isToday } = item;
  const overdueDays = isToday
    ? -countDaysUntilDue(type, plant.care, context)
    : 0;
  const toggleCare = (): Promise<boolean> =>
    status === 'done'
      ? removeTodaysCare(plant, type)
      : logCare(plant, { type });
  return (
    <TaskTile
      color={CARE_STYLES[type].color}
      title={t(`care.task.${type}`, { nickname: plant.nickname })}
      detail={joinDetails(
        plant.location,
        overdueDays > 0 && t('due.overdue', { days: overdueDays }),
        status === 'projected' && t('calendar:projected'),
      )}
      leading={leading}
      isDone={isToday ? status === 'done' : undefined}
      onPress={isToday ? toggleCare : openPlant}
    />
  );
});
