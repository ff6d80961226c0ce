import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../i18n/formatters';
import {
  useScheduleContext,
  useSeason,
} from '../../../shared/hooks/useAppState';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createStyles } from '../../../shared/theme';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { IconDisc } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import type { GardenItem } from '../hooks/useGardenItems';

interface Props {
  items: readonly GardenItem[];
  /** True when `items` is only a part of the garden. */
  isFiltered: boolean;
}

export function WateringSummary({ items, isFiltered }: Props): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const { formatTemperature } = useFormatters();
  const { waterDuePlants } = useCareActions();
  const { weather } = useScheduleContext();
  const season = useSeason();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dueIds = items
    .filter(item => item.daysUntilWatering <= 0)
    .map(item => item.plant.id);
  const isDone = dueIds.length === 0;

  return (
    <Card style={!isLargeText && styles.card}>
      <ListRow
        title={
          isDone
            ? t(isFiltered ? 'summary.doneHere' : 'summary.done')
            : t('summary.due', { count: dueIds.length })
        }
        detail={joinDetails(
          t(`common:seasons.${season}`),
          weather &&
            t('summary.outside', {
              temperature: formatTemperature(weather.tempC),
            }),
        )}
        trailing={isDone && <IconDisc name="check" />}
        onPress={() => navigation.navigate('WeatherReader')}
        style={!isLargeText && styles.text}
      />
      {!isDone && (
        <Button
          label={t('summary.waterAll')}
          onPress={() => waterDuePlants(dueIds)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingRight: 12,
  },
  text: { flex: 1 },
}));
