import { QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AppStoreContext } from '../../shared/hooks/useAppState';
import { useServices } from '../../shared/hooks/useServices';
import type { AppStore } from '../../shared/state/appStore';
import { FailureScreen } from '../FailureScreen';
import { loadAppData, type Startup } from './loadAppData';
import { useDataSync } from './useDataSync';

interface Props {
  children: ReactNode;
}

function LoadedDataProvider({
  store,
  children,
}: Props & { store: AppStore }): ReactElement {
  const queryClient = useDataSync(store);
  return (
    <AppStoreContext value={store}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AppStoreContext>
  );
}

/** Renders nothing, behind the launch screen, until the settings and the garden have loaded. */
export function DataProvider({ children }: Props): ReactElement | null {
  const services = useServices();
  const [startup, setStartup] = useState<Startup | null>(null);
  const load = useCallback(() => {
    loadAppData(services).then(setStartup);
  }, [services]);
  useEffect(load, [load]);

  if (startup === null) {
    return null;
  }
  return 'store' in startup ? (
    <LoadedDataProvider store={startup.store}>{children}</LoadedDataProvider>
  ) : (
    <FailureScreen failure={startup.failure} onRetry={load} />
  );
}
