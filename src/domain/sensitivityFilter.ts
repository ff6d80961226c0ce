import type { SpeciesParameters } from './species';

const MIN_HIDDEN_DIFFICULTY = 4;

/** While `isOn`, removes the species that are sensitive or have a difficulty of 4 or more. */
export function applySensitivityFilter<Species extends SpeciesParameters>(
  speciesList: readonly Species[],
  isOn: boolean,
): readonly Species[] {
  return isOn
    ? speciesList.filter(
        ({ sensitive, difficulty }) =>
          !sensitive && difficulty < MIN_HIDDEN_DIFFICULTY,
      )
    : speciesList;
}
