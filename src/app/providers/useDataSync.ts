import { QueryCache, QueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import type { Services } from '../../services';
import type { DataChange } from '../../services/dataChange';
import { DATABASE_QUERY_KEY } from '../../shared/hooks/useDatabaseQuery';
import { useForegroundEffect } from '../../shared/hooks/useForegroundEffect';
import { PERMISSION_QUERY_KEY } from '../../shared/hooks/usePermission';
import { useServices } from '../../shared/hooks/useServices';
import type { AppStore } from '../../shared/state/appStore';

const CLOCK_REFRESH_INTERVAL_MS = 10_000;

/** The query key prefix that each scope invalidates; null for none. */
const INVALIDATED_KEYS: Record<DataChange['scope'], string[] | null> = {
  plants: [DATABASE_QUERY_KEY],
  routine: [DATABASE_QUERY_KEY],
  airing: [DATABASE_QUERY_KEY],
  permissions: [PERMISSION_QUERY_KEY],
  settings: null,
  weather: null,
  all: [],
};

function createQueryClient({ crashReporter }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: error => crashReporter.captureError(error),
    }),
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
    },
  });
}

/** Keeps `store` and the returned query cache in step with writes, the clock and the foreground. */
export function useDataSync(store: AppStore): QueryClient {
  const services = useServices();
  const [queryClient] = useState(() => createQueryClient(services));

  const applyChange = useCallback(
    async (change: DataChange) => {
      const queryKey = INVALIDATED_KEYS[change.scope];
      await Promise.all([
        store.refresh(change),
        queryKey && queryClient.invalidateQueries({ queryKey }),
      ]);
    },
    [queryClient, store],
  );

  // A layout effect subscribes before the screens' effects can write.
  useLayoutEffect(
    () => services.dataChanges.subscribe(applyChange),
    [applyChange, services],
  );
  useForegroundEffect(
    useCallback(() => applyChange({ scope: 'all' }), [applyChange]),
  );
  useEffect(() => {
    const timer = setInterval(() => store.refresh(), CLOCK_REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      queryClient.clear();
    };
  }, [queryClient, store]);

  return queryClient;
}
