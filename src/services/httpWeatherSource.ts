import * as z from 'zod/mini';
import type { Weather } from '../domain/weather';
import type { WeatherSource } from './weather';

const percentSchema = z.number().check(z.gte(0), z.lte(100));
const uvIndexSchema = z.number().check(z.gte(0));

const forecastSchema = z.object({
  current: z.object({
    temperature_2m: z.number().check(z.gte(-100), z.lte(70)),
    relative_humidity_2m: percentSchema,
    uv_index: z.nullish(uvIndexSchema),
  }),
  daily: z.nullish(
    z.object({
      uv_index_max: z.nullish(z.array(z.nullable(uvIndexSchema))),
      precipitation_probability_max: z.nullish(
        z.array(z.nullable(percentSchema)),
      ),
    }),
  ),
});

/** Keeps the path and the query string of `baseUrl`, which can hold an API key. */
function buildForecastUrl(baseUrl: string, lat: number, lon: number): string {
  const [address = '', ...baseQuery] = baseUrl.split('?');
  const query = [
    `latitude=${lat.toFixed(2)}`,
    `longitude=${lon.toFixed(2)}`,
    'current=temperature_2m,relative_humidity_2m,uv_index',
    'daily=precipitation_probability_max,uv_index_max',
    'timezone=auto',
    'forecast_days=1',
    ...baseQuery,
  ];
  return `${address.replace(/\/+$/, '')}/v1/forecast?${query.join('&')}`;
}

function parseForecast(body: unknown): Weather {
  const { current, daily } = forecastSchema.parse(body);
  return {
    tempC: current.temperature_2m,
    humidityPct: current.relative_humidity_2m,
    // The current value is 0 at night, so the day's maximum suits light advice better.
    uvIndex: daily?.uv_index_max?.[0] ?? current.uv_index ?? null,
    rainChancePct: daily?.precipitation_probability_max?.[0] ?? null,
  };
}

/** Returns a client for the Open-Meteo forecast protocol. The caller owns the timeout and the cache. */
export function createHttpWeatherSource(baseUrl: string): WeatherSource {
  return {
    async get(lat, lon, signal) {
      const response = await fetch(buildForecastUrl(baseUrl, lat, lon), {
        signal,
      });
      if (!response.ok) {
        // The body is left out because it can echo the coordinates.
        throw new Error(`Weather request failed with HTTP ${response.status}`);
      }
      return parseForecast(await response.json());
    },
  };
}
