import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabParams } from '../../shared/navigation/routes';
import {
  BAR_MAX_FONT_SCALE,
  createStyles,
  RADII,
  useTheme,
} from '../../shared/theme';
import { Gradient } from '../../shared/ui/Gradient';
import { Icon, type IconName } from '../../shared/ui/Icon';
import { SlidingPill } from '../../shared/ui/SlidingPill';
import { Text } from '../../shared/ui/Text';
import { Touchable } from '../../shared/ui/Touchable';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  IdentifyTab: 'leaf-circle-outline',
  GardenTab: 'sprout',
  CareTab: 'watering-can-outline',
  LearnTab: 'book-open-page-variant-outline',
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  function selectTab(key: string, name: string): void {
    // A stack returns to its first screen on the `tabPress` of its focused tab.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      <Gradient shape="horizontal" from={colors.barStart} to={colors.barEnd} />
      <View role="tablist" style={styles.tabs}>
        <SlidingPill
          index={state.index}
          count={state.routes.length}
          color="raised"
        />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, name)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <Text
                variant={isSelected ? 'captionBold' : 'caption'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    marginTop: -RADII.bar,
    padding: 8,
    borderTopLeftRadius: RADII.bar,
    borderTopRightRadius: RADII.bar,
    overflow: 'hidden',
    boxShadow: `0 -1px 6px ${colors.barShadow}`,
  },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingVertical: 7 },
}));
