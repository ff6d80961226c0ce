import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { TOUCH_TARGET, useTheme } from '../../../shared/theme';
import { Touchable } from '../../../shared/ui/Touchable';
import { TipNumber } from './TipNumber';

const RADIUS = TOUCH_TARGET / 2;

interface Props {
  index: number;
  /** Fractions of the leaf's width and height. */
  position: { x: number; y: number };
  zoom: SharedValue<number>;
  accessibilityLabel: string;
  isOpen: boolean;
  onPress: () => void;
}

/** An open hotspot is a hollow ring, which leaves its feature visible. */
function HotspotRing(): ReactElement {
  const { colors } = useTheme();
  const circle = { cx: RADIUS, cy: RADIUS, r: RADIUS - 3, fill: 'none' };
  return (
    <Svg width={TOUCH_TARGET} height={TOUCH_TARGET}>
      <Circle {...circle} stroke={colors.primary} strokeWidth={5} />
      <Circle {...circle} stroke={colors.onFill} strokeWidth={2} />
    </Svg>
  );
}

/** A child of the zoomed leaf, so it moves with its feature; the inverse scale keeps its touch size. */
export function Hotspot({
  index,
  position,
  zoom,
  accessibilityLabel,
  isOpen,
  onPress,
}: Props): ReactElement {
  const inverseScaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / zoom.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.hotspot,
        { left: `${position.x * 100}%`, top: `${position.y * 100}%` },
        inverseScaleStyle,
      ]}
    >
      <Touchable
        aria-label={accessibilityLabel}
        aria-expanded={isOpen}
        onPress={onPress}
        style={styles.target}
      >
        {isOpen ? <HotspotRing /> : <TipNumber index={index} />}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hotspot: { position: 'absolute', marginLeft: -RADIUS, marginTop: -RADIUS },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
});
