import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Species } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIntervalExplanation } from '../../../shared/hooks/useIntervalExplanation';
import { CARE_STYLES } from '../../../shared/ui/careStyles';
import { InfoTile } from '../../../shared/ui/InfoTile';
import { Text } from '../../../shared/ui/Text';
import { ParameterCard } from './ParameterCard';
import { type Range, RangeBar } from './RangeBar';

const WATER_TEMPERATURE_SCALE_C: Range = { min: 10, max: 35 };

interface Props {
  species: Species;
}

export function WateringCard({ species }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const explainInterval = useIntervalExplanation();
  return (
    <ParameterCard
      {...CARE_STYLES.water}
      label={t('detail.water')}
      value={t('detail.interval', { count: species.waterIntervalDays })}
      termIds={['soil-test', 'overwatering']}
    >
      <Text>{species.soilTest[language]}</Text>
      <InfoTile
        icon="calendar-today"
        color="water"
        label={t('detail.rightNow')}
        value={explainInterval(species.waterIntervalDays)}
      />
    </ParameterCard>
  );
}

export function WaterTemperatureCard({ species }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const { formatTemperature } = useFormatters();
  const range = { min: species.waterTempMinC, max: species.waterTempMaxC };
  return (
    <ParameterCard
      icon="thermometer-water"
      color="water"
      label={t('detail.waterTemperature')}
      value={t('detail.temperatureRange', {
        min: formatTemperature(range.min),
        max: formatTemperature(range.max),
      })}
      termIds={['tepid-water', 'hard-water']}
    >
      <RangeBar
        range={range}
        scale={WATER_TEMPERATURE_SCALE_C}
        minLabel={formatTemperature(WATER_TEMPERATURE_SCALE_C.min)}
        maxLabel={formatTemperature(WATER_TEMPERATURE_SCALE_C.max)}
        color="water"
      />
      <Text>{species.waterQualityAdvice[language]}</Text>
    </ParameterCard>
  );
}

export function HumidityCard({ species }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  return (
    <ParameterCard
      icon="water-percent"
      color="accent"
      label={t('detail.humidity')}
      value={t('detail.humidityValue', { value: species.humidityPct })}
      termIds={['humidity']}
    >
      <Text>{species.humidityAdvice[language]}</Text>
    </ParameterCard>
  );
}

export function FertilisingCard({ species }: Props): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  return (
    <ParameterCard
      {...CARE_STYLES.fertilise}
      label={t('detail.feeding')}
      value={t('detail.interval', { count: species.fertiliseIntervalDays })}
      termIds={['fertiliser', 'growing-season']}
    >
      <Text>{species.feedingAdvice[language]}</Text>
    </ParameterCard>
  );
}

export function EffortCard({ species }: Props): ReactElement {
  const { t } = useTranslation('identify');
  return (
    <ParameterCard
      icon="clock-outline"
      color="repot"
      label={t('detail.effort')}
      value={t('detail.minutes', { count: species.minutesPerWeek })}
    >
      <Text>
        {t(species.sensitive ? 'detail.sensitive' : 'detail.tolerant')}
      </Text>
    </ParameterCard>
  );
}
