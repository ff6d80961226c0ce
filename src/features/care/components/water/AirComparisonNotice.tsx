import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertTemperatureDifference } from '../../../../domain/temperature';
import {
  compareWaterWithAir,
  type WaterRange,
} from '../../../../domain/waterTemperature';
import { useSeason, useSetting } from '../../../../shared/hooks/useAppState';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { Notice } from '../../../../shared/ui/Notice';
import { WeatherAttribution } from '../../../weather';

interface Props {
  range: WaterRange;
  airTempC: number | null;
}

export function AirComparisonNotice({ range, airTempC }: Props): ReactElement {
  const { t } = useTranslation('care');
  const { formatTemperature } = useFormatters();
  const unit = useSetting('unit');
  const season = useSeason();

  if (airTempC === null) {
    return (
      <Notice
        icon="cloud-off-outline"
        color="secondaryText"
        title={t('water.noWeather.title')}
        message={t('water.noWeather.message')}
      />
    );
  }

  const { air, differenceC, hasWinterWarning } = compareWaterWithAir(
    range,
    airTempC,
    season,
  );
  const degrees = Math.round(convertTemperatureDifference(differenceC, unit));
  const values = {
    temperature: formatTemperature(airTempC),
    difference: `${degrees}\u00a0°${unit}`,
  };
  const comparison = degrees === 0 ? 'inRange' : air;
  return (
    <View>
      {hasWinterWarning ? (
        <Notice
          icon="snowflake-alert"
          color="danger"
          title={t('water.winterWarning.title')}
          message={t('water.winterWarning.message', values)}
        />
      ) : (
        <Notice
          icon="cloud-outline"
          color="water"
          title={t('water.air.title', values)}
          message={t(`water.air.${comparison}`, values)}
        />
      )}
      <WeatherAttribution />
    </View>
  );
}
