import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TimelineItem } from '../../../data/timeline';
import type { PlantSpeciesId } from '../../../domain/species';
import { joinDetails } from '../../../i18n/formatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { createStyles, GAP, RADII } from '../../../shared/theme';
import { CARE_STYLES } from '../../../shared/ui/careStyles';
import { Icon, IconDisc } from '../../../shared/ui/Icon';
import { Column, Row } from '../../../shared/ui/Layout';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

const DIARY_STYLE = { icon: 'notebook-outline', color: 'accent' } as const;

interface Props {
  item: TimelineItem;
  speciesId: PlantSpeciesId;
  onPress: (item: TimelineItem) => void;
}

export const TimelineTile = memo(function TimelineTileContent({
  item,
  speciesId,
  onPress,
}: Props) {
  const { t } = useTranslation(['plant', 'common']);
  const { formatRelativeDate } = useFormatters();
  const styles = useStyles();
  const isEvent = item.kind === 'event';
  const { icon, color } = isEvent ? CARE_STYLES[item.event.type] : DIARY_STYLE;
  const text = isEvent ? item.event.note : item.entry.text;
  const { heightCm = null, photoUri = null } = isEvent ? {} : item.entry;
  return (
    <Touchable onPress={() => onPress(item)} style={styles.tile}>
      <Row>
        <IconDisc name={icon} color={color} size={40} />
        <Column gap={0} isFlexible>
          <Text variant="label">
            {isEvent
              ? t(`common:care.done.${item.event.type}`)
              : t('timeline.diary')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {joinDetails(
              formatRelativeDate(item.date),
              heightCm !== null && t('growth.height', { heightCm }),
            )}
          </Text>
        </Column>
        <Icon name="dots-horizontal" size={20} color="secondaryText" />
      </Row>
      {text !== '' && <Text>{text}</Text>}
      {photoUri !== null && (
        <PlantImage plant={{ speciesId, photoUri }} style={styles.photo} />
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tile: {
    gap: 8,
    padding: GAP,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
  },
  photo: { width: '100%', height: 190, borderRadius: 14 },
}));
