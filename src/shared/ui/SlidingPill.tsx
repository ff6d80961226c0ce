import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { type ColorName, useTheme } from '../theme';
import { useTransitionStyle } from './motion';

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
  const transitionStyle = useTransitionStyle('left');
  return (
    <Animated.View
      style={[
        styles.column,
        {
          width: `${100 / count}%`,
          left: `${(100 * index) / count}%`,
          padding: inset,
        },
        transitionStyle,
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
