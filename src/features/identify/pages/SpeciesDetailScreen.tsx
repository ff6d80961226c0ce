import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPECIES_BY_ID } from '../../../content/species';
import { useLanguage } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Notice } from '../../../shared/ui/Notice';
import { ScrollScreen } from '../../../shared/ui/Screen';
import {
  EffortCard,
  FertilisingCard,
  HumidityCard,
  WateringCard,
  WaterTemperatureCard,
} from '../components/CareCards';
import { LightCard } from '../components/LightCard';
import { SpeciesHero } from '../components/SpeciesHero';

export function SpeciesDetailScreen({
  route,
}: ScreenProps<'SpeciesDetail'>): ReactElement {
  const { t } = useTranslation('identify');
  const language = useLanguage();
  const species = SPECIES_BY_ID[route.params.speciesId];
  return (
    <ScrollScreen title={species.name[language]}>
      <SpeciesHero species={species} />
      <Notice
        icon={species.petSafe ? 'paw' : 'paw-off'}
        color={species.petSafe ? 'accent' : 'danger'}
        title={t(species.petSafe ? 'detail.safeTitle' : 'detail.toxicTitle')}
        message={species.toxicity[language]}
      />
      <LightCard species={species} />
      <WateringCard species={species} />
      <WaterTemperatureCard species={species} />
      <HumidityCard species={species} />
      <FertilisingCard species={species} />
      <EffortCard species={species} />
    </ScrollScreen>
  );
}
