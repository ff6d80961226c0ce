import { createStore, type StoreApi } from 'zustand/vanilla';
import { loadSettings } from '../../data/settings';
import {
  discardWeatherCache,
  refreshWeather,
  type WeatherProblem,
} from '../../data/weatherRefresh';
import type { Services } from '../../services';
import type { DataChange } from '../../services/dataChange';

export interface RefreshStatus {
  isRefreshing: boolean;
  /** The result of the last completed refresh. */
  problem: WeatherProblem | null;
}

/** Runs at most one weather refresh at a time. */
export interface WeatherRefresher {
  status: StoreApi<RefreshStatus>;
  /** Starts a refresh unless one is running. */
  refresh(): void;
  /** Refreshes now and after each relevant data change, until the returned function is called. */
  start(): () => void;
}

/** Equal for two settings that select the same location. */
async function loadLocationKey(services: Services): Promise<string> {
  const { locationMode, city } = await loadSettings(services);
  return locationMode === 'manual' ? `city:${city}` : 'device';
}

function createWeatherRefresher(services: Services): WeatherRefresher {
  const status = createStore<RefreshStatus>(() => ({
    isRefreshing: false,
    problem: null,
  }));
  let activeRun: AbortController | null = null;
  let locationKey: string | null = null;

  function reportError(error: unknown): void {
    services.crashReporter.captureError(error);
  }

  function cancelRun(): void {
    activeRun?.abort();
    activeRun = null;
  }

  /** Replaces the active run. The new run begins after `prerequisite`. */
  async function startRun(prerequisite?: Promise<void>): Promise<void> {
    cancelRun();
    const run = new AbortController();
    activeRun = run;
    status.setState({ isRefreshing: true });

    let problem: WeatherProblem | null;
    try {
      await prerequisite;
      problem = await refreshWeather(services, run.signal);
    } catch (error) {
      reportError(error);
      problem = 'requestFailed';
    }
    if (activeRun === run) {
      activeRun = null;
      status.setState({ isRefreshing: false, problem });
    }
  }

  /** Resolves to whether the location setting changed. */
  async function updateLocationKey(): Promise<boolean> {
    const currentKey = await loadLocationKey(services);
    const hasChanged = currentKey !== locationKey;
    locationKey = currentKey;
    return hasChanged;
  }

  /** The emitter awaits this listener, so it awaits no request. */
  async function handleDataChange({ scope }: DataChange): Promise<void> {
    if (scope === 'all') {
      startRun(discardWeatherCache(services));
      await updateLocationKey();
    } else if (scope === 'settings' && (await updateLocationKey())) {
      startRun(discardWeatherCache(services));
    } else if (scope === 'permissions') {
      startRun();
    }
  }

  return {
    status,
    refresh() {
      if (activeRun === null) {
        startRun();
      }
    },
    start() {
      updateLocationKey().catch(reportError);
      const unsubscribe = services.dataChanges.subscribe(handleDataChange);
      startRun();
      return () => {
        unsubscribe();
        cancelRun();
      };
    },
  };
}

const refreshersByServices = new WeakMap<Services, WeatherRefresher>();

/** The background task and the Weather Reader share one refresher. */
export function getWeatherRefresher(services: Services): WeatherRefresher {
  const refresher =
    refreshersByServices.get(services) ?? createWeatherRefresher(services);
  refreshersByServices.set(services, refresher);
  return refresher;
}
