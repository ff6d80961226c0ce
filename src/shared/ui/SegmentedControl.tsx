import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BAR_MAX_FONT_SCALE, createStyles, TOUCH_TARGET } from '../theme';
import { SlidingPill } from './SlidingPill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  const index = options.findIndex(option => option.value === value);
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={styles.track}
    >
      {index >= 0 && (
        <SlidingPill
          index={index}
          count={options.length}
          color="primary"
          inset={4}
        />
      )}
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={option.value === value ? 'onFill' : 'secondaryText'}
            isCentered
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: 999,
    backgroundColor: colors.sunken,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
  },
}));
