import { findSpecies } from '../../content/species';
import { getLightNeed, getSunCondition } from '../lightAdvice';

it.each([
  ['spring', null, null],
  ['autumn', 5, null],
  ['spring', 5.5, 'highUv'],
  ['winter', 6, 'highUv'],
  ['winter', 1, 'winter'],
  ['winter', null, 'winter'],
  ['summer', 2, 'lowUv'],
  ['spring', 0, 'lowUv'],
  ['summer', 3, 'summer'],
  ['summer', null, 'summer'],
] as const)('classifies %s with UV %s as %s', (season, uvIndex, expected) => {
  expect(getSunCondition(season, uvIndex)).toBe(expected);
});

it.each([
  ['echeveria', 'sun'],
  ['snake-plant', 'adaptable'],
  ['boston-fern', 'indirect'],
  ['other', 'unknown'],
] as const)('classifies the light need of %s as %s', (speciesId, expected) => {
  expect(getLightNeed(findSpecies(speciesId))).toBe(expected);
});
