import { ALL_SPECIES, SPECIES_BY_ID } from '../../content/species';
import { WINDOW_DIRECTIONS } from '../light';
import { HEMISPHERES } from '../season';
import { applySensitivityFilter } from '../sensitivityFilter';
import type { SpeciesParameters } from '../species';
import { TIME_BANDS } from '../wizardAnswers';
import {
  findTopMatches,
  scoreSpecies,
  type WizardChoices,
} from '../wizardScore';

const CHOICES: WizardChoices = {
  light: 'east',
  time: 'under5',
  petsOrKids: false,
};

function createSpecies(changes: Partial<SpeciesParameters>): SpeciesParameters {
  return { ...SPECIES_BY_ID['spider-plant'], ...changes };
}

function listRankedIds(candidates: SpeciesParameters[]): string[] {
  return findTopMatches(candidates, CHOICES, 'north').map(
    ({ species }) => species.id,
  );
}

describe('scoreSpecies', () => {
  it.each([
    [60, 70, 40],
    [50, 60, 40],
    [61, 70, 0],
    [50, 59, 0],
  ])(
    'gives a light range of %i to %i at an east window %i points',
    (lightMin, lightMax, expectedPoints) => {
      const species = createSpecies({ lightMin, lightMax });
      const { points } = scoreSpecies(species, CHOICES, 'north');
      expect(points.light).toBe(expectedPoints);
    },
  );

  it('treats a north window as sunny in the southern hemisphere', () => {
    const choices: WizardChoices = { ...CHOICES, light: 'north' };
    const { points } = scoreSpecies(SPECIES_BY_ID.echeveria, choices, 'south');
    expect(points.light).toBe(40);
  });

  it.each([
    [34, 'under5', 30],
    [35, 'under5', 0],
    [5, 'from5To15', 30],
    [105, 'from5To15', 30],
    [106, 'from5To15', 0],
    [5, 'over15', 30],
    [500, 'over15', 30],
  ] as const)(
    'gives %i minutes a week in band %s %i points',
    (minutesPerWeek, time, expectedPoints) => {
      const species = createSpecies({ minutesPerWeek });
      const { points } = scoreSpecies(species, { ...CHOICES, time }, 'north');
      expect(points.time).toBe(expectedPoints);
    },
  );

  it.each([
    { petSafe: true, petsOrKids: true, expectedPoints: 30 },
    { petSafe: false, petsOrKids: true, expectedPoints: 0 },
    { petSafe: false, petsOrKids: false, expectedPoints: 30 },
  ])(
    'gives $expectedPoints points for petSafe $petSafe and petsOrKids $petsOrKids',
    ({ petSafe, petsOrKids, expectedPoints }) => {
      const species = createSpecies({ petSafe });
      const choices = { ...CHOICES, petsOrKids };
      expect(scoreSpecies(species, choices, 'north').points.pets).toBe(
        expectedPoints,
      );
    },
  );

  it('adds the three parts', () => {
    expect(scoreSpecies(createSpecies({}), CHOICES, 'north').score).toBe(100);
  });
});

describe('a tie', () => {
  it('goes to the lower difficulty first', () => {
    expect(
      listRankedIds([
        createSpecies({ id: 'echeveria', difficulty: 2, petSafe: true }),
        createSpecies({ id: 'monstera', difficulty: 1, petSafe: false }),
      ]),
    ).toEqual(['monstera', 'echeveria']);
  });

  it('goes to the pet-safe species at equal difficulty', () => {
    expect(
      listRankedIds([
        createSpecies({ id: 'echeveria', petSafe: false }),
        createSpecies({ id: 'monstera', petSafe: true }),
      ]),
    ).toEqual(['monstera', 'echeveria']);
  });

  it('goes to the first id last', () => {
    expect(
      listRankedIds([
        createSpecies({ id: 'monstera' }),
        createSpecies({ id: 'echeveria' }),
      ]),
    ).toEqual(['echeveria', 'monstera']);
  });
});

const ANSWER_SETS: WizardChoices[] = WINDOW_DIRECTIONS.flatMap(light =>
  TIME_BANDS.flatMap(time =>
    [true, false].map(petsOrKids => ({ light, time, petsOrKids })),
  ),
);

describe.each(
  HEMISPHERES.flatMap(hemisphere =>
    [true, false].map(isFilterOn => ({ hemisphere, isFilterOn })),
  ),
)(
  'the catalogue in the $hemisphere with isFilterOn $isFilterOn',
  ({ hemisphere, isFilterOn }) => {
    const candidates = applySensitivityFilter(ALL_SPECIES, isFilterOn);

    it.each(ANSWER_SETS)(
      'returns the three highest scores in order for $light, $time, petsOrKids $petsOrKids',
      choices => {
        const expectedScores = candidates
          .map(species => scoreSpecies(species, choices, hemisphere).score)
          .sort((a, b) => b - a)
          .slice(0, 3);
        const matches = findTopMatches(candidates, choices, hemisphere);
        expect(matches.map(({ score }) => score)).toEqual(expectedScores);
      },
    );

    it.each(ANSWER_SETS.filter(({ petsOrKids }) => petsOrKids))(
      'ranks a pet-safe species first for $light, $time with pets',
      choices => {
        const [bestMatch] = findTopMatches(candidates, choices, hemisphere);
        expect(bestMatch?.species.petSafe).toBe(true);
      },
    );
  },
);
