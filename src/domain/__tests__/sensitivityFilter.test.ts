import { ALL_SPECIES, SPECIES_BY_ID } from '../../content/species';
import { applySensitivityFilter } from '../sensitivityFilter';

it('keeps every species while off', () => {
  expect(applySensitivityFilter(ALL_SPECIES, false)).toHaveLength(10);
});

it.each([
  { difficulty: 3, sensitive: false, expectedCount: 1 },
  { difficulty: 4, sensitive: false, expectedCount: 0 },
  { difficulty: 1, sensitive: true, expectedCount: 0 },
])(
  'keeps $expectedCount species with difficulty $difficulty and sensitive $sensitive',
  ({ difficulty, sensitive, expectedCount }) => {
    const species = { ...SPECIES_BY_ID.monstera, difficulty, sensitive };
    expect(applySensitivityFilter([species], true)).toHaveLength(expectedCount);
  },
);
