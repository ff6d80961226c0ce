import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GardenPlant } from '../../../domain/plant';
import { calculateWateringIntervalDays } from '../../../domain/schedule';
import {
  useScheduleContext,
  useSeason,
} from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIntervalExplanation } from '../../../shared/hooks/useIntervalExplanation';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { type ColorName, createStyles } from '../../../shared/theme';
import { Card } from '../../../shared/ui/Card';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Layout';
import { ListRow } from '../../../shared/ui/ListRow';
import { PlantThumbnail } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { useLightAdvice } from '../hooks/useLightAdvice';

interface AdviceRowProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

function AdviceRow({ icon, color, text }: AdviceRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={8} style={styles.advice}>
      <Icon name={icon} color={color} size={18} />
      <Text variant="caption" style={styles.adviceText}>
        {text}
      </Text>
    </Row>
  );
}

function IntervalFigure({ dayCount }: { dayCount: number }): ReactElement {
  const { t } = useTranslation('weather');
  const styles = useStyles();
  return (
    <Column gap={0} style={styles.figure}>
      <Text variant="title" color="water">
        {dayCount}
      </Text>
      <Text variant="caption" color="secondaryText">
        {t('plants.days', { count: dayCount })}
      </Text>
    </Column>
  );
}

export const PlantAdviceTile = memo(function PlantAdviceCard({
  plant,
}: {
  plant: GardenPlant;
}) {
  const { getSpeciesName } = useFormatters();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const explainInterval = useIntervalExplanation();
  const lightAdvice = useLightAdvice(plant.speciesId);
  const { weather } = useScheduleContext();
  const season = useSeason();
  const baseIntervalDays = plant.care.waterIntervalDays;
  const intervalDays = calculateWateringIntervalDays(
    baseIntervalDays,
    season,
    weather,
  );
  return (
    <Card style={styles.card}>
      <ListRow
        title={plant.nickname}
        detail={getSpeciesName(plant)}
        trailing={<IntervalFigure dayCount={intervalDays} />}
        leading={<PlantThumbnail plant={plant} />}
        onPress={() =>
          navigation.navigate('PlantDetail', { plantId: plant.id })
        }
      />
      <AdviceRow
        icon="water"
        color="water"
        text={explainInterval(baseIntervalDays)}
      />
      <AdviceRow
        icon="white-balance-sunny"
        color="fertilise"
        text={lightAdvice}
      />
    </Card>
  );
});

const useStyles = createStyles(() => ({
  card: { gap: 10, padding: 14 },
  figure: { alignItems: 'center' },
  advice: { alignItems: 'flex-start' },
  adviceText: { flex: 1 },
}));
