import { CITIES, type City } from '../../content/cities';
import type { Language } from '../../domain/language';
import { compareNames } from '../../domain/nameOrder';
import { foldText } from '../../domain/text';

/** Also drops separators and a final 市 or 省, so that "xian" matches "Xi’an" and "北京市" matches "北京". */
function foldName(text: string): string {
  return foldText(text)
    .replace(/[\s'’.,-]/g, '')
    .replace(/(.)[市省]$/, '$1');
}

/** 0 when a name starts with `query`, 1 when a name or region contains it, otherwise null. */
function getMatchRank({ name, region }: City, query: string): number | null {
  const names = Object.values(name).map(foldName);
  if (names.some(cityName => cityName.startsWith(query))) {
    return 0;
  }
  const regions = Object.values(region).map(foldName);
  return [...names, ...regions].some(text => text.includes(query)) ? 1 : null;
}

/** Matches every language. Results are ordered by match rank, then by name in `language`. */
export function searchCities(query: string, language: Language): City[] {
  const foldedQuery = foldName(query);
  return CITIES.flatMap(city => {
    const rank = getMatchRank(city, foldedQuery);
    return rank === null ? [] : [{ city, rank }];
  })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        compareNames(a.city.name[language], b.city.name[language]),
    )
    .map(({ city }) => city);
}
