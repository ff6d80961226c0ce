import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

interface Props {
  /** `horizontal` runs from left to right; `radial` from above the centre outwards. */
  shape: 'horizontal' | 'radial';
  from: string;
  to: string;
  fromOpacity?: number;
  toOpacity?: number;
}

/** Fills its parent, which clips it with `overflow: 'hidden'`. */
export const Gradient = memo(function GradientFill({
  shape,
  from,
  to,
  fromOpacity = 1,
  toOpacity = 1,
}: Props) {
  const id = useId();
  const stops = [
    <Stop key="from" offset={0} stopColor={from} stopOpacity={fromOpacity} />,
    <Stop key="to" offset={1} stopColor={to} stopOpacity={toOpacity} />,
  ];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          {shape === 'radial' ? (
            <RadialGradient id={id} cx="50%" cy="40%" r="70%">
              {stops}
            </RadialGradient>
          ) : (
            <LinearGradient id={id}>{stops}</LinearGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
