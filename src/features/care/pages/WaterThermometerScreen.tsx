import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSpecies, getSpeciesProfile } from '../../../content/species';
import type { Season } from '../../../domain/season';
import { GENERAL_WATER_RANGE } from '../../../domain/waterTemperature';
import {
  useLanguage,
  useScheduleContext,
  useSeason,
} from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { GlossaryLinks } from '../../../shared/ui/GlossaryTerm';
import type { IconName } from '../../../shared/ui/Icon';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { SubjectPicker } from '../components/subject/SubjectPicker';
import { AirComparisonNotice } from '../components/water/AirComparisonNotice';
import { WaterRangeCard } from '../components/water/WaterRangeCard';
import { useSubject } from '../hooks/useSubject';

const SEASON_ICONS: Record<Season, IconName> = {
  spring: 'flower-tulip-outline',
  summer: 'white-balance-sunny',
  autumn: 'leaf-maple',
  winter: 'snowflake',
};

export function WaterThermometerScreen({
  route,
}: ScreenProps<'WaterThermometer'>): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
  const season = useSeason();
  const airTempC = useScheduleContext().weather?.tempC ?? null;
  const [subject, selectSubject] = useSubject(route.params?.plantId);
  const species = findSpecies(subject.speciesId);
  const range = species ?? GENERAL_WATER_RANGE;
  const { waterQualityAdvice } = getSpeciesProfile(subject.speciesId);
  return (
    <ScrollScreen title={t('water.title')}>
      <SubjectPicker
        subject={subject}
        includesSpecies
        onSelect={selectSubject}
      />
      <WaterRangeCard
        range={range}
        isGeneral={species === null}
        airTempC={airTempC}
      />
      <AirComparisonNotice range={range} airTempC={airTempC} />
      <Notice
        icon={SEASON_ICONS[season]}
        title={t(`water.seasons.${season}.title`)}
        message={t(`water.seasons.${season}.message`)}
      />
      <Notice
        icon="cup-water"
        color="water"
        title={t('water.quality')}
        message={waterQualityAdvice[language]}
      />
      <GlossaryLinks termIds={['tepid-water', 'hard-water']} fill="surface" />
    </ScrollScreen>
  );
}
