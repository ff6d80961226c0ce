import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { useStore } from 'zustand';
import type { Settings } from '../../data/settings';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Language } from '../../domain/language';
import type { GardenPlant } from '../../domain/plant';
import type { ScheduleContext } from '../../domain/schedule';
import { getSeason, type Season } from '../../domain/season';
import type { WeatherCache } from '../../domain/weather';
import type { AppSnapshot, AppStore } from '../state/appStore';
import { useRequiredContext } from './useRequiredContext';

export const AppStoreContext = createContext<AppStore | null>(null);

function useSnapshot<Value>(select: (snapshot: AppSnapshot) => Value): Value {
  return useStore(useRequiredContext(AppStoreContext), select);
}

/** Like `useSnapshot`, but a hidden screen does not re-render until it has focus again. */
function useFocusedSnapshot<Value>(
  select: (snapshot: AppSnapshot) => Value,
): Value {
  const store = useRequiredContext(AppStoreContext);
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useSnapshot(snapshot => snapshot.settings[key]);
}

export function useLanguage(): Language {
  return useSetting('language');
}

/** Re-renders at every clock refresh; prefer `useToday`. */
export function useNow(): number {
  return useFocusedSnapshot(snapshot => snapshot.now);
}

export function useToday(): CalendarDate {
  return useSnapshot(snapshot => snapshot.scheduleContext.date);
}

export function useScheduleContext(): ScheduleContext {
  return useSnapshot(snapshot => snapshot.scheduleContext);
}

export function useSeason(): Season {
  const { date, hemisphere } = useScheduleContext();
  return getSeason(date, hemisphere);
}

/** The cache at any age. `useScheduleContext().weather` is the weather that still applies. */
export function useWeatherCache(): WeatherCache | null {
  return useSnapshot(snapshot => snapshot.weatherCache);
}

/** In name order, archived plants included. */
export function useAllPlants(): readonly GardenPlant[] {
  return useFocusedSnapshot(snapshot => snapshot.plants);
}

/** The plants on the schedule, in name order. */
export function useActivePlants(): readonly GardenPlant[] {
  const plants = useAllPlants();
  return useMemo(
    () => plants.filter(plant => plant.archivedAt === null),
    [plants],
  );
}

export function usePlant(plantId: string | undefined): GardenPlant | null {
  return useFocusedSnapshot(
    snapshot => snapshot.plants.find(plant => plant.id === plantId) ?? null,
  );
}
