import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findSpecies, getSpeciesProfile } from '../../../content/species';
import { GENERAL_LIGHT_RANGE } from '../../../domain/heat';
import { getBaseHeat, type WindowDirection } from '../../../domain/light';
import { useLanguage, useSetting } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { GlossaryLinks } from '../../../shared/ui/GlossaryTerm';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import { SubjectPicker } from '../components/subject/SubjectPicker';
import { HeatCard } from '../components/sunlight/HeatCard';
import { PlacementCard } from '../components/sunlight/PlacementCard';
import { useDistanceField } from '../hooks/useDistanceField';
import { useSubject } from '../hooks/useSubject';

export function SunlightHeatScreen({
  route,
}: ScreenProps<'SunlightHeat'>): ReactElement {
  const { t } = useTranslation('care');
  const language = useLanguage();
  const hemisphere = useSetting('hemisphere');
  const wizardAnswer = useSetting('wizardAnswer');
  const [subject, selectSubject] = useSubject(route.params?.plantId);
  const [direction, setDirection] = useState<WindowDirection>(
    wizardAnswer?.light ?? 'east',
  );
  const distanceField = useDistanceField();
  const species = findSpecies(subject.speciesId);
  const { lightAdvice } = getSpeciesProfile(subject.speciesId);
  return (
    <ScrollScreen title={t('sunlight.title')}>
      <SubjectPicker
        subject={subject}
        includesSpecies
        onSelect={selectSubject}
      />
      <HeatCard
        baseHeat={getBaseHeat(direction, hemisphere)}
        distanceM={distanceField.distanceM}
        range={species ?? GENERAL_LIGHT_RANGE}
      />
      <PlacementCard
        direction={direction}
        onChangeDirection={setDirection}
        distanceField={distanceField}
      />
      <Notice
        icon="white-balance-sunny"
        color="fertilise"
        title={t(species ? 'sunlight.advice' : 'sunlight.generalAdvice')}
        message={lightAdvice[language]}
      />
      <GlossaryLinks
        termIds={['aspect', 'indirect-light', 'leaf-scorch']}
        fill="surface"
      />
    </ScrollScreen>
  );
}
