import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Plant } from '../../../domain/plant';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { GUTTER } from '../../../shared/theme';
import { Chip } from '../../../shared/ui/Chip';

const TOOLS = [
  { route: 'PestFirstAid', icon: 'bug-outline' },
  { route: 'SunlightHeat', icon: 'white-balance-sunny' },
  { route: 'RepotAdvisor', icon: 'shovel' },
  { route: 'WaterThermometer', icon: 'thermometer-water' },
] as const;

export function ToolLinks({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useAppNavigation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.links}
      contentContainerStyle={styles.content}
    >
      {TOOLS.map(({ route, icon }) => (
        <Chip
          key={route}
          icon={icon}
          fill="surface"
          label={t(`tools.${route}`)}
          onPress={() => navigation.navigate(route, { plantId: plant.id })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  links: { marginHorizontal: -GUTTER, marginVertical: -4 },
  content: { gap: 8, paddingHorizontal: GUTTER },
});
