import { type ReactElement, type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  css,
  type CSSTransitionProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../theme';

const FIRST_SCREEN_ITEM_COUNT = 6;

const RISE = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

const POP = css.keyframes({
  from: { transform: [{ scale: 0.7 }] },
  '60%': { transform: [{ scale: 1.12 }] },
  to: { transform: [{ scale: 1 }] },
});

const animations = css.create({
  rise: {
    animationName: RISE,
    animationDuration: DURATIONS_MS.enter,
    animationFillMode: 'backwards',
  },
  pop: { animationName: POP, animationDuration: DURATIONS_MS.enter },
});

/** A style for an `Animated.View` that eases changes of `property`, unless motion is reduced. */
export function useTransitionStyle(
  property: keyof ViewStyle,
): CSSTransitionProperties<ViewStyle> {
  return {
    transitionProperty: property,
    transitionDuration: useReducedMotion() ? 0 : DURATIONS_MS.slide,
  };
}

interface Props {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades and raises an item on mount, staggered by `index`, for the first screenful only. */
export function FadeIn({
  index = 0,
  style,
  children,
}: Props & { index?: number }): ReactElement {
  const [initialIndex] = useState(index);
  const isAnimated =
    !useReducedMotion() && initialIndex < FIRST_SCREEN_ITEM_COUNT;
  return (
    <Animated.View
      style={[
        style,
        isAnimated && animations.rise,
        { animationDelay: initialIndex * DURATIONS_MS.stagger },
      ]}
    >
      {children}
    </Animated.View>
  );
}

/** Pops when `trigger` changes to a value other than the one that it had on mount. */
export function Pulse({
  trigger,
  style,
  children,
}: Props & { trigger: string | boolean | null }): ReactElement {
  const [initialTrigger] = useState(trigger);
  const isAnimated = !useReducedMotion() && trigger !== initialTrigger;
  return (
    <Animated.View
      key={String(trigger)}
      style={[style, isAnimated && animations.pop]}
    >
      {children}
    </Animated.View>
  );
}
