import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles, TOUCH_TARGET, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import type { ChoiceProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  icon?: IconName;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
  /** `raised` on a card, `surface` on the screen's background. */
  fill?: 'raised' | 'surface';
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  isSelected,
  fill = 'raised',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const backgroundColor = colors[isSelected ? 'primary' : fill];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && (
          <Icon
            name={icon}
            size={16}
            color={isSelected ? 'onFill' : 'accent'}
          />
        )}
        <Text
          variant={isSelected ? 'captionBold' : 'caption'}
          color={isSelected ? 'onFill' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto lines. Their touch targets already space the lines. */
export function ChipRow(props: Omit<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View {...props} style={styles.row} />;
}

export function ChipGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  fill,
}: ChoiceProps<Value> & Pick<ChipProps, 'fill'>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={accessibilityLabel}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          fill={fill}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 18,
  },
  label: { flexShrink: 1 },
}));
