export interface Coordinates {
  lat: number;
  lon: number;
}

/** Temperature and humidity decide the weather factor; a source may lack the other two values. */
export interface Weather {
  tempC: number;
  humidityPct: number;
  uvIndex: number | null;
  rainChancePct: number | null;
}

export interface WeatherCache extends Weather, Coordinates {
  /** Epoch milliseconds. */
  fetchedAt: number;
}

const MAX_APPLICABLE_AGE_MS = 24 * 60 * 60 * 1000;

/** Returns the cache while it is at most 24 hours from `now`; older weather does not change intervals. */
export function getApplicableWeather(
  cache: WeatherCache | null,
  now: number,
): Weather | null {
  return cache && Math.abs(now - cache.fetchedAt) <= MAX_APPLICABLE_AGE_MS
    ? cache
    : null;
}

export type WeatherCondition = 'hot' | 'dry' | 'humid' | 'mild';

/** Thresholds are strict, and heat takes precedence over humidity. */
export function getWeatherCondition(weather: Weather | null): WeatherCondition {
  if (weather === null) {
    return 'mild';
  }
  if (weather.tempC > 30) {
    return 'hot';
  }
  if (weather.humidityPct < 30) {
    return 'dry';
  }
  return weather.humidityPct > 80 ? 'humid' : 'mild';
}
