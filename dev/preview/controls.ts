import { syncReminders } from '../../src/features/reminders';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions';
import { parseTime, type TimeInput } from '../fakes/clock';
import type { FakeServices } from '../fakes/createFakeServices';
import {
  DEFAULT_WEATHER_BEHAVIOUR,
  type FakeWeatherBehaviour,
} from '../FakeWeatherSource';
import type { SampleGardenName } from '../sampleGardens/types';
import { clearStorage, flushStorage } from './storage/indexedDb';
import { loadPersistentMap } from './storage/persistentMap';

/** The state of the simulated phone and its surroundings. It survives a reload. */
export interface Conditions {
  clockOffsetMs: number;
  isOffline: boolean;
  weather: FakeWeatherBehaviour;
}

const DEFAULT_CONDITIONS: Conditions = {
  clockOffsetMs: 0,
  isOffline: false,
  weather: DEFAULT_WEATHER_BEHAVIOUR,
};

export interface PreviewControls {
  getConditions(): Conditions;
  /** Sets the running clock, then returns to the foreground. Null follows the browser's clock. */
  setNow(time: TimeInput | null): void;
  /** Sets the status, then returns to the foreground. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  setOffline(isOffline: boolean): void;
  setWeather(patch: Partial<FakeWeatherBehaviour>): void;
  /** Emits the AppState `active` event. */
  returnToForeground(): void;
  /** Plans the reminders now, without the app's debounce. */
  replanReminders(): Promise<void>;
  /** Replaces the garden. A running app needs a reload afterwards. */
  loadSampleGarden(name: SampleGardenName, seed?: number): Promise<void>;
  /** Removes all stored state; the next load is a fresh install. */
  clearStorage(): Promise<void>;
  /** Resolves when every write so far is in IndexedDB. */
  flushStorage(): Promise<void>;
}

function returnToForeground(): void {
  // react-native-web derives AppState from this event.
  document.dispatchEvent(new Event('visibilitychange'));
}

export async function createPreviewControls(
  services: FakeServices,
  saveDatabaseSnapshot: () => Promise<void>,
): Promise<PreviewControls> {
  const storedConditions = await loadPersistentMap<Conditions>('conditions');

  function getConditions(): Conditions {
    return storedConditions.get('current') ?? DEFAULT_CONDITIONS;
  }

  function applyConditions({ clockOffsetMs, isOffline, weather }: Conditions) {
    services.clock.set(Date.now() + clockOffsetMs);
    services.networkStatus.setOffline(isOffline);
    services.weatherSource.configure(weather);
  }

  function updateConditions(patch: Partial<Conditions>): void {
    storedConditions.set('current', { ...getConditions(), ...patch });
    applyConditions(getConditions());
  }

  applyConditions(getConditions());

  return {
    getConditions,
    setNow(time) {
      const clockOffsetMs = time === null ? 0 : parseTime(time) - Date.now();
      updateConditions({ clockOffsetMs });
      services.notifications.deliverDue();
      returnToForeground();
    },
    setPermission(name, status) {
      services.permissions.setStatus(name, status);
      returnToForeground();
    },
    setOffline: isOffline => updateConditions({ isOffline }),
    setWeather: patch =>
      updateConditions({ weather: { ...getConditions().weather, ...patch } }),
    returnToForeground,
    replanReminders: () => syncReminders(services),
    async loadSampleGarden(name, seed) {
      const { seedPreview } = await import('./seedPreview');
      await seedPreview(services, name, seed);
      await saveDatabaseSnapshot();
    },
    clearStorage,
    flushStorage,
  };
}
