import { AFRICA } from './africa';
import { AMERICAS } from './americas';
import { ASIA_PACIFIC } from './asiaPacific';
import { CHINA } from './china';
import { EUROPE } from './europe';
import type { City, CityGroup } from './types';

export type { City } from './types';

function expandCityGroup({ region, countryCode, cities }: CityGroup): City[] {
  return cities.map(([id, en, zh, lat, lon]) => ({
    id,
    name: { en, zh },
    region,
    countryCode,
    lat,
    lon,
  }));
}

export const CITIES: readonly City[] = [
  ...CHINA,
  ...ASIA_PACIFIC,
  ...EUROPE,
  ...AFRICA,
  ...AMERICAS,
].flatMap(expandCityGroup);

/** Returns null when `id` is not in the bundled list. */
export function findCity(id: string): City | null {
  return CITIES.find(city => city.id === id) ?? null;
}
