import { type City, findCity } from '../../content/cities';
import { useSetting } from './useAppState';

/** The stored city, in either location mode. */
export function useChosenCity(): City | null {
  const cityId = useSetting('city');
  return cityId === null ? null : findCity(cityId);
}
