import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GlossaryTermId } from '../../../content/glossary';
import type { Species } from '../../../content/species';
import { WINDOW_DIRECTIONS } from '../../../domain/light';
import { getLightNeed, type LightNeed } from '../../../domain/lightAdvice';
import { isLightSuitable } from '../../../domain/wizardScore';
import { joinDetails } from '../../../i18n/formatters';
import { useLanguage, useSetting } from '../../../shared/hooks/useAppState';
import { InfoTile } from '../../../shared/ui/InfoTile';
import { Text } from '../../../shared/ui/Text';
import { ParameterCard } from './ParameterCard';
import { type Range, RangeBar } from './RangeBar';

const HEAT_SCALE: Range = { min: 0, max: 100 };

const TERM_IDS: Record<LightNeed, readonly GlossaryTermId[]> = {
  sun: ['full-sun', 'leggy-growth'],
  adaptable: ['low-light', 'direct-sun'],
  indirect: ['indirect-light', 'direct-sun'],
  unknown: [],
};

export function LightCard({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const language = useLanguage();
  const hemisphere = useSetting('hemisphere');
  const range = { min: species.lightMin, max: species.lightMax };
  const suitableWindows = WINDOW_DIRECTIONS.filter(direction =>
    isLightSuitable(species, direction, hemisphere),
  ).map(direction => t(`common:windows.${direction}`));
  return (
    <ParameterCard
      icon="white-balance-sunny"
      color="fertilise"
      label={t('detail.light')}
      value={t('detail.lightRange', range)}
      termIds={TERM_IDS[getLightNeed(species)]}
    >
      <RangeBar
        range={range}
        scale={HEAT_SCALE}
        minLabel={t('detail.lightLow')}
        maxLabel={t('detail.lightHigh')}
        color="fertilise"
      />
      <Text>{species.lightAdvice[language]}</Text>
      <InfoTile
        icon="window-closed-variant"
        color="fertilise"
        label={t('detail.goodSpots')}
        value={joinDetails(...suitableWindows)}
      />
    </ParameterCard>
  );
}
