import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { type ColorName, createStyles, useTheme } from '../theme';
import { useTransitionStyle } from './motion';

interface Props {
  accessibilityLabel: string;
  /** 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  color = 'accent',
}: Props): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  const transitionStyle = useTransitionStyle('width');
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: colors[color],
          },
          transitionStyle,
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3 },
}));
