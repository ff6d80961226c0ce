import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  type CalendarDate,
  getMonthEnd,
  getMonthStart,
} from '../../../domain/calendarDate';
import { useActivePlants, useToday } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Column } from '../../../shared/ui/Layout';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { EmptyState, QueryFallback } from '../../../shared/ui/states';
import { Text } from '../../../shared/ui/Text';
import type { DayItem } from '../dayItems';
import { useCareCalendar } from '../hooks/useCareCalendar';
import { useDayItems } from '../hooks/useDayItems';
import { DayItemTile } from './DayItemTile';
import { MonthCard } from './MonthCard';

function DayHeading({
  date,
  items,
}: {
  date: CalendarDate;
  items: readonly DayItem[];
}): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const isToday = date === useToday();
  const openCount = items.filter(
    ({ status }) => status === 'due' || status === 'projected',
  ).length;
  return (
    <SectionHeader
      title={
        isToday
          ? t('today', { date: formatDate(date, 'long') })
          : formatDate(date, 'weekdayLong')
      }
    >
      {openCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('toDo', { openCount })}
        </Text>
      )}
    </SectionHeader>
  );
}

function CalendarAction(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useAppNavigation();
  return useActivePlants().length > 0 ? (
    <Button
      variant="surface"
      icon="share-variant-outline"
      label={t('sitter.open')}
      onPress={() => navigation.navigate('PlantSitter')}
    />
  ) : (
    <Button
      icon="plus"
      label={t('common:actions.addPlant')}
      onPress={() => navigation.navigate('PlantForm')}
    />
  );
}

/** With more items than this, the action goes above the list, where it can be reached. */
const MAX_SHORT_LIST_LENGTH = 6;

export function CalendarView(): ReactElement {
  const { t } = useTranslation('calendar');
  const contentStyle = useContentStyle();
  const today = useToday();
  // Null follows the current day across midnight.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const date = chosenDate ?? today;
  const calendar = useCareCalendar(getMonthEnd(date));
  const { items, query, isLoaded } = useDayItems(date, calendar);
  const isLongList = items.length > MAX_SHORT_LIST_LENGTH;

  return (
    <FlatList
      data={items}
      renderItem={({ item }) => (
        <DayItemTile {...item} isToday={date === today} />
      )}
      ListHeaderComponent={
        <Column>
          <MonthCard
            monthStart={getMonthStart(date)}
            selectedDate={date}
            calendar={calendar}
            onSelect={setChosenDate}
          />
          {isLongList && <CalendarAction />}
          <DayHeading date={date} items={items} />
        </Column>
      }
      ListEmptyComponent={
        isLoaded ? (
          <EmptyState
            illustration="calendar"
            isCompact
            message={t(date < today ? 'nothingLogged' : 'nothingDue')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      ListFooterComponent={isLongList ? null : <CalendarAction />}
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={3}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 8 } });
