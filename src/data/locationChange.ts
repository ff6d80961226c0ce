import type { Services } from '../services';
import { type Settings, updateSettings } from './settings';
import { storedWeatherCache } from './weatherCache';

/** Saves the location settings and discards the weather of the previous location. */
export async function changeLocation(
  services: Services,
  changes: Partial<Pick<Settings, 'locationMode' | 'city'>>,
): Promise<void> {
  await storedWeatherCache.remove(services);
  await updateSettings(services, changes);
  await services.dataChanges.emit({ scope: 'weather' });
}
