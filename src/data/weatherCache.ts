import * as z from 'zod/mini';
import type { WeatherCache } from '../domain/weather';
import { defineStoredValue } from './storedValue';

/** Emit a `weather` data change after saving or removing it. */
export const storedWeatherCache = defineStoredValue<WeatherCache>(
  'weatherCache',
  z.object({
    fetchedAt: z.number(),
    lat: z.number(),
    lon: z.number(),
    tempC: z.number(),
    humidityPct: z.number(),
    uvIndex: z.nullable(z.number()),
    rainChancePct: z.nullable(z.number()),
  }),
);
