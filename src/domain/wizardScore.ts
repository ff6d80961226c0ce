import { getBaseHeat, type WindowDirection } from './light';
import type { Hemisphere } from './season';
import type { SpeciesParameters } from './species';
import type { TimeBand, WizardAnswer } from './wizardAnswers';

export const SCORE_PARTS = ['light', 'time', 'pets'] as const;
export type ScorePart = (typeof SCORE_PARTS)[number];

export const MAX_POINTS: Record<ScorePart, number> = {
  light: 40,
  time: 30,
  pets: 30,
};

const MATCH_COUNT = 3;

export type WizardChoices = Omit<WizardAnswer, 'savedAt'>;

export interface SpeciesMatch<Species extends SpeciesParameters> {
  species: Species;
  points: Record<ScorePart, number>;
  /** The sum of `points`, 0 to 100. */
  score: number;
}

export function isLightSuitable(
  { lightMin, lightMax }: SpeciesParameters,
  direction: WindowDirection,
  hemisphere: Hemisphere,
): boolean {
  const heat = getBaseHeat(direction, hemisphere);
  return heat >= lightMin && heat <= lightMax;
}

/** A band is a weekly ceiling, so more time never loses points. */
function isTimeSufficient(minutesPerWeek: number, time: TimeBand): boolean {
  switch (time) {
    case 'under5':
      return minutesPerWeek < 5 * 7;
    case 'from5To15':
      return minutesPerWeek <= 15 * 7;
    case 'over15':
      return true;
  }
}

export function scoreSpecies<Species extends SpeciesParameters>(
  species: Species,
  { light, time, petsOrKids }: WizardChoices,
  hemisphere: Hemisphere,
): SpeciesMatch<Species> {
  const points = {
    light: isLightSuitable(species, light, hemisphere) ? MAX_POINTS.light : 0,
    time: isTimeSufficient(species.minutesPerWeek, time) ? MAX_POINTS.time : 0,
    pets: !petsOrKids || species.petSafe ? MAX_POINTS.pets : 0,
  };
  return { species, points, score: points.light + points.time + points.pets };
}

/** Higher score, then lower difficulty, then pet-safe, then id. */
function compareMatches(
  a: SpeciesMatch<SpeciesParameters>,
  b: SpeciesMatch<SpeciesParameters>,
): number {
  return (
    b.score - a.score ||
    a.species.difficulty - b.species.difficulty ||
    Number(b.species.petSafe) - Number(a.species.petSafe) ||
    (a.species.id < b.species.id ? -1 : 1)
  );
}

/** Returns the best three of `candidates`, best first. */
export function findTopMatches<Species extends SpeciesParameters>(
  candidates: readonly Species[],
  choices: WizardChoices,
  hemisphere: Hemisphere,
): SpeciesMatch<Species>[] {
  return candidates
    .map(species => scoreSpecies(species, choices, hemisphere))
    .sort(compareMatches)
    .slice(0, MATCH_COUNT);
}
