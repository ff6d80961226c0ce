import { createContext, memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import type { CalendarDate } from '../../../domain/calendarDate';
import { CARE_TYPES } from '../../../domain/plant';
import { useToday } from '../../../shared/hooks/useAppState';
import { useRequiredContext } from '../../../shared/hooks/useRequiredContext';
import {
  BAR_MAX_FONT_SCALE,
  createStyles,
  TOUCH_TARGET,
  useTheme,
} from '../../../shared/theme';
import { CARE_STYLES } from '../../../shared/ui/careStyles';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';
import type { FormatDayLabel } from '../hooks/useDayLabel';
import type { DayDots } from '../hooks/useMonthDots';

interface Month {
  dotsByDate: Record<CalendarDate, DayDots>;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  formatLabel: FormatDayLabel;
}

export const MonthContext = createContext<Month | null>(null);

/** The dots are separate props, so that a day re-renders only when it changes. */
interface DayCellProps
  extends DayDots, Pick<Month, 'onSelect' | 'formatLabel'> {
  date: CalendarDate;
  dayNumber: number;
  isSelected: boolean;
}

const DayCell = memo(function DayCellContent({
  date,
  dayNumber,
  isSelected,
  onSelect,
  formatLabel,
  ...dots
}: DayCellProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const isToday = date === useToday();
  const types = CARE_TYPES.filter(type => dots[type]);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatLabel(date, dots)}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.tile,
          types.length > 0 && styles.tileWithDots,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Text
          variant={isSelected || isToday ? 'label' : 'body'}
          color={isSelected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {dayNumber}
        </Text>
        <View style={styles.dots}>
          {types.map(type => {
            const color =
              colors[isSelected ? 'onFill' : CARE_STYLES[type].color];
            const fill = dots[type] === 'filled' && { backgroundColor: color };
            return (
              <View
                key={type}
                style={[styles.dot, { borderColor: color }, fill]}
              />
            );
          })}
        </View>
      </View>
    </Touchable>
  );
});

export function CalendarDay({
  date,
}: {
  date?: DateData;
}): ReactElement | null {
  const { dotsByDate, selectedDate, onSelect, formatLabel } =
    useRequiredContext(MonthContext);
  return date ? (
    <DayCell
      {...dotsByDate[date.dateString]}
      date={date.dateString}
      dayNumber={date.day}
      isSelected={date.dateString === selectedDate}
      onSelect={onSelect}
      formatLabel={formatLabel}
    />
  ) : null;
}

const useStyles = createStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch', minHeight: TOUCH_TARGET, padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  tileWithDots: { borderColor: colors.raised, backgroundColor: colors.raised },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dots: { flexDirection: 'row', gap: 1.5, height: 9, paddingTop: 1 },
  dot: { width: 7, height: 7, borderRadius: 4, borderWidth: 1.2 },
}));
