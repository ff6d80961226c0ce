import { ALL_SPECIES, type Species } from '../../../content/species';
import { applySensitivityFilter } from '../../../domain/sensitivityFilter';
import { useSetting } from '../../../shared/hooks/useAppState';

/** The catalogue after the sensitivity filter. */
export function useVisibleSpecies(): readonly Species[] {
  return applySensitivityFilter(ALL_SPECIES, useSetting('sensitivityFilter'));
}
