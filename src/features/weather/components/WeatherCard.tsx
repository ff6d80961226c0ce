import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../domain/calendarDate';
import {
  getWeatherCondition,
  type WeatherCache,
} from '../../../domain/weather';
import { getAge, isCacheFresh } from '../../../domain/weatherAge';
import { joinDetails } from '../../../i18n/formatters';
import {
  useLanguage,
  useNow,
  useScheduleContext,
  useSeason,
  useSetting,
} from '../../../shared/hooks/useAppState';
import { useChosenCity } from '../../../shared/hooks/useChosenCity';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsLargeText } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme';
import { Card } from '../../../shared/ui/Card';
import { Grid } from '../../../shared/ui/Grid';
import { Column, Row } from '../../../shared/ui/Layout';
import { Text } from '../../../shared/ui/Text';
import { getSkyCondition } from '../skyCondition';
import { ReadingTile } from './ReadingTile';
import { SkyPicture } from './SkyPicture';
import { WeatherAttribution } from './WeatherAttribution';

interface Props {
  cache: WeatherCache;
}

function useLocationName(): string {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const isManual = useSetting('locationMode') === 'manual';
  const city = useChosenCity();
  return isManual && city ? city.name[language] : t('deviceLocation');
}

function useAgeLabel(cache: WeatherCache, isRefreshing: boolean): string {
  const { t } = useTranslation('weather');
  const { formatDate } = useFormatters();
  const now = useNow();
  const age = getAge(cache.fetchedAt, now);
  const ageText = age
    ? t(`age.${age.unit}`, { value: age.value })
    : formatDate(toCalendarDate(cache.fetchedAt));
  return joinDetails(
    t('age.updated', { age: ageText }),
    isRefreshing && !isCacheFresh(cache, now) && t('age.updating'),
  );
}

function Readings({ cache }: Props): ReactElement {
  const { t } = useTranslation('weather');
  const { humidityPct, uvIndex, rainChancePct } = cache;

  function formatPercent(value: number | null): string {
    return value === null
      ? t('readings.missing')
      : t('readings.percent', { value: Math.round(value) });
  }

  return (
    <Grid columnCount={3} gap={8}>
      <ReadingTile
        icon="water-percent"
        color="accent"
        label={t('readings.humidity')}
        value={formatPercent(humidityPct)}
      />
      <ReadingTile
        icon="white-balance-sunny"
        color="fertilise"
        label={t('readings.uvIndex')}
        value={
          uvIndex === null ? t('readings.missing') : String(Math.round(uvIndex))
        }
      />
      <ReadingTile
        icon="weather-rainy"
        color="water"
        label={t('readings.rainChance')}
        value={formatPercent(rainChancePct)}
      />
    </Grid>
  );
}

export function WeatherCard({
  cache,
  isRefreshing,
}: Props & { isRefreshing: boolean }): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { formatTemperature } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const season = useSeason();
  const { weather } = useScheduleContext();
  const locationName = useLocationName();
  const ageLabel = useAgeLabel(cache, isRefreshing);
  return (
    <Card style={styles.card}>
      <Row gap={4}>
        <Column gap={0} isFlexible>
          <Text variant="label" color="accent">
            {joinDetails(locationName, t(`common:seasons.${season}`))}
          </Text>
          <Text variant="display">{formatTemperature(cache.tempC)}</Text>
          <Text variant="caption" color="secondaryText">
            {ageLabel}
          </Text>
        </Column>
        {!isLargeText && <SkyPicture condition={getSkyCondition(cache)} />}
      </Row>
      <Readings cache={cache} />
      <Column gap={0}>
        <Text color={weather ? 'text' : 'danger'} isCentered>
          {t(
            `conditions.${weather ? getWeatherCondition(weather) : 'expired'}`,
          )}
        </Text>
        <WeatherAttribution />
      </Column>
    </Card>
  );
}

const useStyles = createStyles(() => ({ card: { paddingBottom: 2 } }));
