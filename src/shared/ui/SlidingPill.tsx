import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { type ColorName, DURATIONS_MS, useTheme } from '../theme';

interface Props {
  index: number;
  count: number;
  color: ColorName;
  inset?: number;
}

/** Slides behind the selected one of its parent's `count` equal columns. */
export function SlidingPill({
  index,
  count,
  color,
  inset = 0,
}: Props): ReactElement {
  const { colors } = useTheme();
  const transitionDuration = useReducedMotion() ? 0 : DURATIONS_MS.slide;
  return (
    <Animated.View
      style={[
        styles.column,
        {
          width: `${100 / count}%`,
          left: `${(100 * index) / count}%`,
          padding: inset,
          transitionProperty: 'left',
          transitionDuration,
        },
      ]}
    >
      <View style={[styles.pill, { backgroundColor: colors[color] }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  pill: { flex: 1, borderRadius: 999 },
});
