import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addDays } from '../../../domain/calendarDate';
import {
  DEFAULT_POSTPONEMENT_DAYS,
  isCareDue,
  isLoggedOn,
} from '../../../domain/schedule';
import { joinDetails } from '../../../i18n/formatters';
import {
  useScheduleContext,
  useToday,
} from '../../../shared/hooks/useAppState';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsShortScreen } from '../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { GAP } from '../../../shared/theme';
import { Badge, WateringBadge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { CARE_STYLES } from '../../../shared/ui/careStyles';
import { Row } from '../../../shared/ui/Layout';
import { FadeIn, Pulse } from '../../../shared/ui/motion';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import type { GardenItem } from '../hooks/useGardenItems';

interface Props extends GardenItem {
  index: number;
  width: number;
  /** The grid's square card. */
  isCompact?: boolean;
}

function DueBadges({ plant, daysUntilWatering }: GardenItem): ReactElement {
  const { t } = useTranslation('garden');
  const context = useScheduleContext();
  return (
    <>
      <Pulse trigger={plant.care.lastWateredOn}>
        <WateringBadge daysUntilDue={daysUntilWatering} />
      </Pulse>
      {isCareDue('fertilise', plant.care, context) && (
        <Badge
          icon={CARE_STYLES.fertilise.icon}
          fill="scrim"
          label={t('tile.fertilise')}
        />
      )}
    </>
  );
}

function WateringButtons({
  plant,
  daysUntilWatering,
  isCompact,
}: GardenItem & Pick<Props, 'isCompact'>): ReactElement {
  const { t } = useTranslation();
  const { logCare, postponeWatering } = useCareActions();
  const today = useToday();
  const isDue = daysUntilWatering <= 0;
  const isBesideFab = useIsShortScreen() && !isCompact;
  return (
    <Row isWrapping gap={8} style={isBesideFab && styles.buttonsBesideFab}>
      <Button
        variant={isDue ? 'primary' : 'secondary'}
        icon={isLoggedOn('water', plant.care, today) ? 'check' : 'water'}
        label={t('care.done.water')}
        accessibilityLabel={`${t('care.done.water')}, ${plant.nickname}`}
        onPress={() => logCare(plant, { type: 'water' })}
        style={styles.button}
      />
      {isDue && !isCompact && (
        <Button
          variant="secondary"
          label={t('care.stillDamp')}
          accessibilityLabel={`${t('care.stillDamp')}, ${plant.nickname}`}
          onPress={() =>
            postponeWatering(plant, addDays(today, DEFAULT_POSTPONEMENT_DAYS))
          }
          style={styles.button}
        />
      )}
    </Row>
  );
}

export const PlantTile = memo(function PlantTileContent({
  index,
  width,
  isCompact = false,
  ...item
}: Props) {
  const { getSpeciesName } = useFormatters();
  const navigation = useAppNavigation();
  const { plant } = item;
  return (
    <FadeIn
      index={index}
      style={[styles.tile, isCompact && styles.compactTile, { width }]}
    >
      <PictureCard
        picture={<PlantImage plant={plant} />}
        aspectRatio={isCompact ? 1 : undefined}
        badges={<DueBadges {...item} />}
        footer={<WateringButtons {...item} isCompact={isCompact} />}
        onPress={() =>
          navigation.navigate('PlantDetail', { plantId: plant.id })
        }
        style={styles.card}
      >
        <Text variant={isCompact ? 'subtitle' : 'title'} numberOfLines={2}>
          {plant.nickname}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {isCompact
            ? plant.location || getSpeciesName(plant)
            : joinDetails(getSpeciesName(plant), plant.location)}
        </Text>
      </PictureCard>
    </FadeIn>
  );
});

const styles = StyleSheet.create({
  tile: { marginRight: GAP },
  compactTile: { marginBottom: GAP - 4 },
  card: { flexGrow: 1 },
  buttonsBesideFab: { paddingRight: 28 },
  button: { flexGrow: 1, paddingHorizontal: 8 },
});
