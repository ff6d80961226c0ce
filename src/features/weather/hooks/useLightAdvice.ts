import { useTranslation } from 'react-i18next';
import { findSpecies, getSpeciesProfile } from '../../../content/species';
import { getLightNeed, getSunCondition } from '../../../domain/lightAdvice';
import type { PlantSpeciesId } from '../../../domain/species';
import {
  useLanguage,
  useScheduleContext,
  useSeason,
} from '../../../shared/hooks/useAppState';

/** Returns the light advice for the species in today's season and UV index. */
export function useLightAdvice(speciesId: PlantSpeciesId): string {
  const { t } = useTranslation('weather');
  const language = useLanguage();
  const { weather } = useScheduleContext();
  const condition = getSunCondition(useSeason(), weather?.uvIndex ?? null);
  return condition === null
    ? getSpeciesProfile(speciesId).lightAdvice[language]
    : t(`lightAdvice.${condition}.${getLightNeed(findSpecies(speciesId))}`);
}
