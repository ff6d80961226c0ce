import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { joinDetails } from '../../../i18n/formatters';
import { useScheduleContext } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { type ColorName, createStyles, RADII } from '../../../shared/theme';
import { Grid } from '../../../shared/ui/Grid';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Column } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { Touchable } from '../../../shared/ui/Touchable';

/** Below this window width, the icon is above the text. */
const MIN_INLINE_ICON_WIDTH = 360;

interface ShortcutProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
  onPress: () => void;
}

function ShortcutTile({
  icon,
  color,
  title,
  detail,
  onPress,
}: ShortcutProps): ReactElement {
  const styles = useStyles();
  const isInline = useWindowDimensions().width >= MIN_INLINE_ICON_WIDTH;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.tile, isInline && styles.inlineTile]}
    >
      <Icon name={icon} color={color} size={24} />
      <Column gap={0} isFlexible={isInline}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

function useWeatherDetail(): string {
  const { t } = useTranslation('identify');
  const { formatTemperature } = useFormatters();
  const { weather } = useScheduleContext();
  if (weather === null) {
    return t('explorer.weatherDetail');
  }
  const { tempC, uvIndex } = weather;
  return joinDetails(
    formatTemperature(tempC),
    uvIndex !== null && t('explorer.uvIndex', { value: Math.round(uvIndex) }),
  );
}

export function ToolShortcuts(): ReactElement {
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const weatherDetail = useWeatherDetail();
  return (
    <Grid>
      <ShortcutTile
        icon="auto-fix"
        color="accent"
        title={t('explorer.wizardTitle')}
        detail={t('explorer.wizardDetail')}
        onPress={() => navigation.navigate('Wizard')}
      />
      <ShortcutTile
        icon="weather-partly-cloudy"
        color="fertilise"
        title={t('explorer.weatherTitle')}
        detail={weatherDetail}
        onPress={() => navigation.navigate('WeatherReader')}
      />
    </Grid>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    rowGap: 4,
    columnGap: 10,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  inlineTile: { flexDirection: 'row', alignItems: 'center' },
}));
