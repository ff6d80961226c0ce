import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useToday } from '../../../shared/hooks/useAppState';
import { useServices } from '../../../shared/hooks/useServices';
import { syncReminders } from '../syncReminders';

/** Keeps planning out of the time from a tap to its update, and merges a run of taps. */
const DEBOUNCE_MS = 500;

/** Replans at launch, on a new day, after a change, and when the app enters or leaves the foreground. */
export function useReminderSync(): void {
  const services = useServices();
  const today = useToday();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | null = null;

    function cancelRequest(): void {
      if (timer !== null) {
        clearTimeout(timer);
        timer = null;
      }
    }
    function syncNow(): void {
      cancelRequest();
      syncReminders(services);
    }
    function requestSync(): void {
      cancelRequest();
      // Timers stop in the background.
      if (AppState.currentState === 'active') {
        timer = setTimeout(syncNow, DEBOUNCE_MS);
      } else {
        syncNow();
      }
    }

    requestSync();
    const unsubscribe = services.dataChanges.subscribe(({ scope }) => {
      if (scope !== 'routine') {
        requestSync();
      }
    });
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        requestSync();
      } else if (timer !== null) {
        syncNow();
      }
    });
    return () => {
      cancelRequest();
      unsubscribe();
      subscription.remove();
    };
  }, [services, today]);
}
