import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, RADII } from '../theme';

const MIN_TWO_COLUMN_WIDTH = 260;
const MIN_TALL_SCREEN_HEIGHT = 640;

/** True when the text is too large for two items side by side. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}

/** True when pictures must shrink to keep a screen's main action in view. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}

/** The distance from a screen's bottom edge that the tab bar or the home bar covers. */
export function useBottomInset(): number {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return isInTabs ? RADII.bar : insets.bottom;
}

/** Padding and gap for a screen's content, which extends under the rounded corners of both bars. */
export function useContentStyle(): ViewStyle {
  return {
    paddingTop: RADII.bar + GAP,
    paddingBottom: useBottomInset() + GUTTER,
    paddingHorizontal: GUTTER,
    gap: GAP,
  };
}
