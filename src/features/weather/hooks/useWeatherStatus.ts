import { useCallback, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { isCacheFresh } from '../../../domain/weatherAge';
import {
  useNow,
  useSetting,
  useWeatherCache,
} from '../../../shared/hooks/useAppState';
import { useRequestPermission } from '../../../shared/hooks/usePermission';
import { useServices } from '../../../shared/hooks/useServices';
import { getWeatherRefresher, type RefreshStatus } from '../weatherRefresher';

interface WeatherStatus extends RefreshStatus {
  /** Prompts for the location if it is needed and undetermined, then refreshes. */
  requestRefresh: () => Promise<void>;
}

/** Requests a refresh on mount and when the cache expires on screen. */
export function useWeatherStatus(): WeatherStatus {
  const services = useServices();
  const refresher = getWeatherRefresher(services);
  const requestPermission = useRequestPermission();
  const locationMode = useSetting('locationMode');
  const cache = useWeatherCache();
  const now = useNow();
  const isStale = cache !== null && !isCacheFresh(cache, now);

  const requestRefresh = useCallback(async () => {
    if (services.weatherSource !== null && locationMode === 'device') {
      await requestPermission('location').catch(error =>
        services.crashReporter.captureError(error),
      );
    }
    refresher.refresh();
  }, [locationMode, refresher, requestPermission, services]);

  const handleMount = useEffectEvent(requestRefresh);
  useEffect(() => {
    handleMount();
  }, []);
  useEffect(() => {
    if (isStale) {
      refresher.refresh();
    }
  }, [isStale, refresher]);

  return { ...useStore(refresher.status), requestRefresh };
}
