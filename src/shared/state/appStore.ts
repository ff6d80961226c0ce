import { createStore, type StoreApi } from 'zustand/vanilla';
import { findPlants, listPlants } from '../../data/repositories/plants';
import { createSerialQueue } from '../../data/serialQueue';
import { loadSettings, type Settings } from '../../data/settings';
import { storedWeatherCache } from '../../data/weatherCache';
import { toCalendarDate } from '../../domain/calendarDate';
import type { GardenPlant } from '../../domain/plant';
import type { ScheduleContext } from '../../domain/schedule';
import { getApplicableWeather, type WeatherCache } from '../../domain/weather';
import type { Services } from '../../services';
import type { DataChange } from '../../services/dataChange';
import { mergePlants } from './mergePlants';

/** The data that most screens read, held in memory so that they render without waiting. */
export interface AppSnapshot {
  /** The time of the last refresh, in epoch milliseconds. */
  now: number;
  settings: Settings;
  weatherCache: WeatherCache | null;
  scheduleContext: ScheduleContext;
  /** In name order, archived plants included. An unchanged plant keeps its identity. */
  plants: readonly GardenPlant[];
}

export interface AppStore extends StoreApi<AppSnapshot> {
  /** Re-reads the clock and whatever `change` affects. */
  refresh(change?: DataChange): Promise<void>;
}

async function readSnapshot(
  services: Services,
  previous: AppSnapshot | null,
  change?: DataChange,
): Promise<AppSnapshot> {
  const now = services.clock.now();
  const date = toCalendarDate(now);
  const settings =
    previous && change?.scope !== 'settings'
      ? previous.settings
      : await loadSettings(services);
  const weatherCache =
    previous && change?.scope !== 'weather'
      ? previous.weatherCache
      : await storedWeatherCache.load(services);

  let plants =
    previous?.scheduleContext.date === date
      ? previous.plants
      : await listPlants(services.database, date);
  if (change?.scope === 'plants') {
    const rows = await findPlants(services.database, date, change.plantIds);
    plants = mergePlants(plants, change.plantIds, rows);
  }

  const { hemisphere } = settings;
  const weather = getApplicableWeather(weatherCache, now);
  const context = previous?.scheduleContext;
  const isSameContext =
    context?.date === date &&
    context.hemisphere === hemisphere &&
    context.weather === weather;
  const scheduleContext = isSameContext
    ? context
    : { date, hemisphere, weather };
  return { now, settings, weatherCache, scheduleContext, plants };
}

export async function createAppStore(services: Services): Promise<AppStore> {
  const initialSnapshot = await readSnapshot(services, null);
  const store = createStore<AppSnapshot>(() => initialSnapshot);
  const enqueue = createSerialQueue();
  let hasFailedRead = false;

  async function applyChange(change?: DataChange): Promise<void> {
    const isFullReload = hasFailedRead || change?.scope === 'all';
    try {
      const previous = isFullReload ? null : store.getState();
      store.setState(await readSnapshot(services, previous, change));
      hasFailedRead = false;
    } catch (error) {
      hasFailedRead = true;
      services.crashReporter.captureError(error);
    }
  }

  return { ...store, refresh: change => enqueue(() => applyChange(change)) };
}
