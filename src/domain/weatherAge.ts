import type { WeatherCache } from './weather';

const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const CACHE_LIFETIME_MS = 3 * HOUR_MS;

/** True for 3 hours after the request. A `fetchedAt` after `now` means that the clock was set back. */
export function isCacheFresh(cache: WeatherCache | null, now: number): boolean {
  return (
    cache !== null &&
    cache.fetchedAt <= now &&
    now - cache.fetchedAt < CACHE_LIFETIME_MS
  );
}

export interface Age {
  unit: 'justNow' | 'minutes' | 'hours' | 'days';
  value: number;
}

/** Rounds down to the largest whole unit. Returns null when `fetchedAt` is after `now`. */
export function getAge(fetchedAt: number, now: number): Age | null {
  const ageMs = now - fetchedAt;
  if (ageMs < 0) {
    return null;
  }
  if (ageMs < MINUTE_MS) {
    return { unit: 'justNow', value: 0 };
  }
  if (ageMs < HOUR_MS) {
    return { unit: 'minutes', value: Math.floor(ageMs / MINUTE_MS) };
  }
  return ageMs < DAY_MS
    ? { unit: 'hours', value: Math.floor(ageMs / HOUR_MS) }
    : { unit: 'days', value: Math.floor(ageMs / DAY_MS) };
}
