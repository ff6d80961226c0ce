import { QueryClientProvider } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { rollBackUncommittedSettings } from '../../data/backup/settingsRollback';
import { removeStaleWorkDirectories } from '../../data/backup/workDirectories';
import { removeUnreferencedPhotos } from '../../data/photoStorage';
import {
  DatabaseTooNewError,
  prepareDatabase,
} from '../../data/prepareDatabase';
import { loadSettings } from '../../data/settings';
import { i18n } from '../../i18n';
import type { Services } from '../../services';
import { AppStoreContext } from '../../shared/hooks/useAppState';
import { useServices } from '../../shared/hooks/useServices';
import { type AppStore, createAppStore } from '../../shared/state/appStore';
import { FailureScreen } from '../FailureScreen';
import { useDataSync } from './useDataSync';

type Startup = { store: AppStore } | { failure: 'tooNew' | 'unreadable' };

async function loadData(services: Services): Promise<Startup> {
  try {
    await i18n.changeLanguage((await loadSettings(services)).language);
    await prepareDatabase(services.database);
    await rollBackUncommittedSettings(services);
    const store = await createAppStore(services);
    removeUnreferencedPhotos(services);
    removeStaleWorkDirectories(services);
    return { store };
  } catch (error) {
    services.crashReporter.captureError(error);
    const isTooNew = error instanceof DatabaseTooNewError;
    return { failure: isTooNew ? 'tooNew' : 'unreadable' };
  }
}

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
    loadData(services).then(setStartup);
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
