import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { createStyles, RADII } from '../../../shared/theme';
import { Grid } from '../../../shared/ui/Grid';
import { IconDisc } from '../../../shared/ui/Icon';
import { FadeIn } from '../../../shared/ui/motion';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

const TOOLS = [
  {
    name: 'water',
    route: 'WaterThermometer',
    icon: 'thermometer-water',
    color: 'water',
  },
  {
    name: 'pests',
    route: 'PestFirstAid',
    icon: 'bug-outline',
    color: 'danger',
  },
  {
    name: 'sunlight',
    route: 'SunlightHeat',
    icon: 'white-balance-sunny',
    color: 'fertilise',
  },
  { name: 'repot', route: 'RepotAdvisor', icon: 'shovel', color: 'repot' },
  {
    name: 'airing',
    route: 'Ventilation',
    icon: 'weather-windy',
    color: 'accent',
  },
] as const;

export function ToolGrid(): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const styles = useStyles();
  return (
    <Grid>
      {TOOLS.map(({ name, route, icon, color }, index) => (
        <FadeIn key={name} index={index} style={styles.cell}>
          <Touchable
            onPress={() => navigation.navigate(route)}
            style={styles.tile}
          >
            <IconDisc name={icon} color={color} />
            <View>
              <Text variant="label">{t(`${name}.title`)}</Text>
              <Text variant="caption" color="secondaryText">
                {t(`${name}.summary`)}
              </Text>
            </View>
          </Touchable>
        </FadeIn>
      ))}
    </Grid>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    gap: 10,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
