import type { LocalizedText } from '../../domain/language';

export interface City {
  /** Stored in the user's settings, so an existing id must not change. */
  id: string;
  name: LocalizedText;
  /** Province for cities with `countryCode` CN, otherwise country or territory. */
  region: LocalizedText;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** Decimal degrees, north positive, rounded to two decimals. */
  lat: number;
  /** Decimal degrees, east positive, rounded to two decimals. */
  lon: number;
}

type CityRow = readonly [
  id: string,
  nameEn: string,
  nameZh: string,
  lat: number,
  lon: number,
];

/** Source format of the data files: the cities that share one region. */
export interface CityGroup extends Pick<City, 'region' | 'countryCode'> {
  cities: readonly CityRow[];
}
