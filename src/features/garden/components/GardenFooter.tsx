import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../domain/calendarDate';
import {
  useScheduleContext,
  useToday,
} from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { FAB_CLEARANCE } from '../../../shared/ui/Fab';
import { Icon } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { WeatherAttribution } from '../../weather';
import type { GardenItem } from '../hooks/useGardenItems';

function findNextItem(items: readonly GardenItem[]): GardenItem | null {
  let nextItem: GardenItem | null = null;
  for (const item of items) {
    const nextDays = nextItem?.daysUntilWatering ?? Infinity;
    if (item.daysUntilWatering > 0 && item.daysUntilWatering < nextDays) {
      nextItem = item;
    }
  }
  return nextItem;
}

function NextWatering({ plant, daysUntilWatering }: GardenItem): ReactElement {
  const { t } = useTranslation('garden');
  const { formatDate } = useFormatters();
  const date = addDays(useToday(), daysUntilWatering);
  return (
    <Row gap={8}>
      <Icon name="calendar-arrow-right" size={20} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.text}>
        {t(daysUntilWatering === 1 ? 'next.tomorrow' : 'next.onDay', {
          nickname: plant.nickname,
          day: formatDate(date, daysUntilWatering < 7 ? 'weekday' : undefined),
        })}
      </Text>
    </Row>
  );
}

/** Fills the space beside the add button, so that the button covers no card at the end of a scroll. */
export function GardenFooter({
  items,
}: {
  items: readonly GardenItem[];
}): ReactElement {
  const { weather } = useScheduleContext();
  const nextItem = findNextItem(items);
  return (
    <View style={styles.footer}>
      {nextItem && <NextWatering {...nextItem} />}
      {weather && (
        <View style={styles.attribution}>
          <WeatherAttribution />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    justifyContent: 'center',
    alignItems: 'flex-start',
    minHeight: FAB_CLEARANCE - 4,
    paddingRight: FAB_CLEARANCE,
  },
  // The link's touch target is taller than its text.
  attribution: { marginVertical: -11 },
  text: { flexShrink: 1 },
});
