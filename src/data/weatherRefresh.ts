import { findCity } from '../content/cities';
import type { Coordinates, Weather } from '../domain/weather';
import { isCacheFresh } from '../domain/weatherAge';
import { isSameArea, roundCoordinates } from '../domain/weatherLocation';
import type { Services } from '../services';
import type { WeatherSource } from '../services/weather';
import { loadSettings } from './settings';
import { storedWeatherCache } from './weatherCache';

export const WEATHER_TIMEOUT_MS = 8000;

type LocationProblem =
  'permissionNeeded' | 'permissionDenied' | 'noCity' | 'noPosition';

/** The reason why there is no fresh weather. */
export type WeatherProblem =
  LocationProblem | 'noSource' | 'offline' | 'requestFailed';

export async function discardWeatherCache(services: Services): Promise<void> {
  await storedWeatherCache.remove(services);
  await services.dataChanges.emit({ scope: 'weather' });
}

/** Never prompts for the permission. */
async function resolveLocation(
  services: Services,
): Promise<Coordinates | LocationProblem> {
  const { locationMode, city } = await loadSettings(services);
  if (locationMode === 'manual') {
    return findCity(city ?? '') ?? 'noCity';
  }
  const status = await services.permissions.getStatus('location');
  if (status !== 'granted') {
    return status === 'denied' ? 'permissionDenied' : 'permissionNeeded';
  }
  return services.location.getCoordinates().catch(() => 'noPosition');
}

/** Resolves to null on a failure, on the timeout, or when `signal` aborts. */
function requestWeather(
  source: WeatherSource,
  { lat, lon }: Coordinates,
  signal: AbortSignal,
): Promise<Weather | null> {
  return new Promise(resolve => {
    const request = new AbortController();
    const timer = setTimeout(abortRequest, WEATHER_TIMEOUT_MS);

    function settleRequest(weather: Weather | null): void {
      clearTimeout(timer);
      resolve(weather);
    }
    function abortRequest(): void {
      request.abort();
      settleRequest(null);
    }

    signal.addEventListener('abort', abortRequest);
    source
      .get(lat, lon, request.signal)
      .then(settleRequest, () => settleRequest(null));
  });
}

/**
 * Requests the weather unless the cache is fresh, and discards a cache that belongs to another
 * area or to a denied location. Resolves to null when the cache is fresh afterwards.
 * Once `signal` aborts, nothing is written and the result is meaningless.
 */
export async function refreshWeather(
  services: Services,
  signal: AbortSignal,
): Promise<WeatherProblem | null> {
  const { weatherSource, networkStatus, clock, dataChanges } = services;
  if (weatherSource === null) {
    return 'noSource';
  }

  const position = await resolveLocation(services);
  const cache = await storedWeatherCache.load(services);
  const isCacheInvalid =
    typeof position === 'string'
      ? position === 'permissionDenied'
      : cache !== null && !isSameArea(cache, position);
  if (cache !== null && isCacheInvalid && !signal.aborted) {
    await discardWeatherCache(services);
  } else if (isCacheFresh(cache, clock.now())) {
    return null;
  }

  if (typeof position === 'string') {
    return position;
  }
  if (await networkStatus.isOffline()) {
    return 'offline';
  }
  const coordinates = roundCoordinates(position);
  const weather = signal.aborted
    ? null
    : await requestWeather(weatherSource, coordinates, signal);
  if (weather === null || signal.aborted) {
    return 'requestFailed';
  }

  await storedWeatherCache.save(services, {
    ...weather,
    ...coordinates,
    fetchedAt: clock.now(),
  });
  await dataChanges.emit({ scope: 'weather' });
  return null;
}
