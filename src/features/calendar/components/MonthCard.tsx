import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';
import {
  type CalendarDate,
  getMonthStart,
  listDates,
} from '../../../domain/calendarDate';
import type { CareCalendar } from '../../../domain/careCalendar';
import { useToday } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { BAR_MAX_FONT_SCALE, createStyles } from '../../../shared/theme';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import { Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { useDayLabel } from '../hooks/useDayLabel';
import { useMonthDots } from '../hooks/useMonthDots';
import { CalendarDay, MonthContext } from './CalendarDay';

const MONDAY = 1;
const MONDAY_TO_SUNDAY = listDates('2024-01-01', '2024-01-07');

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function WeekdayNames(): ReactElement {
  const { formatDate } = useFormatters();
  const styles = useStyles();
  return (
    <Row aria-hidden gap={0} style={styles.weekdays}>
      {MONDAY_TO_SUNDAY.map(date => (
        <Text
          key={date}
          variant="caption"
          color="secondaryText"
          isCentered
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.flexible}
        >
          {formatDate(date, 'weekdayInitial')}
        </Text>
      ))}
    </Row>
  );
}

interface Props {
  monthStart: CalendarDate;
  selectedDate: CalendarDate;
  calendar: CareCalendar<unknown>;
  /** Null selects the current day. */
  onSelect: (date: CalendarDate | null) => void;
}

export function MonthCard({
  monthStart,
  selectedDate,
  calendar,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const currentMonthStart = getMonthStart(useToday());
  const dotsByDate = useMonthDots(monthStart, calendar);
  const formatLabel = useDayLabel();
  const month = useMemo(
    () => ({ dotsByDate, selectedDate, onSelect, formatLabel }),
    [dotsByDate, selectedDate, onSelect, formatLabel],
  );

  function moveMonth(monthCount: number): void {
    const date = getMonthStart(monthStart, monthCount);
    onSelect(date === currentMonthStart ? null : date);
  }

  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('previousMonth')}
          onPress={() => moveMonth(-1)}
        />
        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="subtitle"
          isCentered
          style={styles.flexible}
        >
          {formatDate(monthStart, 'monthAndYear')}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('nextMonth')}
          onPress={() => moveMonth(1)}
        />
      </Row>
      <MonthContext value={month}>
        {/* The key stops the library from announcing the new month in English. */}
        <Calendar
          key={monthStart}
          current={monthStart}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={WeekdayNames}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
        />
      </MonthContext>
      {monthStart !== currentMonthStart && (
        <Button
          variant="plain"
          label={t('backToToday')}
          onPress={() => onSelect(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({
  card: { gap: 0, padding: 4, paddingBottom: 8 },
  weekdays: { paddingBottom: 4 },
  flexible: { flex: 1 },
}));
