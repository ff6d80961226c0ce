import type { WeatherCache } from '../weather';
import { getAge, isCacheFresh } from '../weatherAge';

const MINUTE_MS = 60_000;

const CACHE: WeatherCache = {
  fetchedAt: 0,
  lat: 0,
  lon: 0,
  tempC: 22,
  humidityPct: 55,
  uvIndex: 5,
  rainChancePct: 20,
};

it.each([
  [0, true],
  [179, true],
  [180, false],
  [-1, false],
])('reports a cache of %i minutes as fresh: %s', (ageMinutes, expected) => {
  expect(isCacheFresh(CACHE, ageMinutes * MINUTE_MS)).toBe(expected);
});

it.each([
  [0.5, { unit: 'justNow', value: 0 }],
  [59, { unit: 'minutes', value: 59 }],
  [119, { unit: 'hours', value: 1 }],
  [24 * 60, { unit: 'days', value: 1 }],
  [-1, null],
])('rounds an age of %d minutes to %j', (ageMinutes, expected) => {
  expect(getAge(0, ageMinutes * MINUTE_MS)).toEqual(expected);
});
