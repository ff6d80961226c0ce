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
import { type AppStore, createAppStore } from '../../shared/state/appStore';

export type Startup =
  { store: AppStore } | { failure: 'tooNew' | 'unreadable' };

/** Opens the stored data and clears what an interrupted run left. A failure changes no data. */
export async function loadAppData(services: Services): Promise<Startup> {
  try {
    await i18n.changeLanguage((await loadSettings(services)).language);
    await prepareDatabase(services.database);
    await rollBackUncommittedSettings(services);
    const store = await createAppStore(services);
    removeUnreferencedPhotos(services);
    removeStaleWorkDirectories(services);
    // A picked original can hold GPS data, and no form is open yet.
    services.photoPicker
      .removeTemporaryFiles()
      .catch(error => services.crashReporter.captureError(error));
    return { store };
  } catch (error) {
    services.crashReporter.captureError(error);
    const isTooNew = error instanceof DatabaseTooNewError;
    return { failure: isTooNew ? 'tooNew' : 'unreadable' };
  }
}
