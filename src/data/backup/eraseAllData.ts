import type { Services } from '../../services';
import { getPhotoDirectory, runWithPhotoLock } from '../photoStorage';
import { deleteAllRows } from './collections';
import { deleteSettingsRollback } from './settingsRollback';
import { getWorkRoot } from './workDirectories';

async function removeTemporaryFiles(services: Services): Promise<void> {
  const { fileSystem, photoPicker } = services;
  await fileSystem.remove(getWorkRoot(services));
  await photoPicker.removeTemporaryFiles();
  // The system owns some entries of the cache directory and can refuse their removal.
  const names = await fileSystem.listDirectory(fileSystem.cacheDirectory);
  await Promise.allSettled(
    names.map(name =>
      fileSystem.remove(`${fileSystem.cacheDirectory}/${name}`),
    ),
  );
}

async function removeNotifications({ notifications }: Services): Promise<void> {
  await notifications.cancelScheduled(await notifications.getScheduledIds());
  await notifications.dismiss();
}

async function eraseGarden(services: Services): Promise<void> {
  const { database, fileSystem } = services;
  // `secure_delete` overwrites the rows as part of the commit; VACUUM drops those deleted earlier.
  await database.execute('PRAGMA secure_delete = ON');
  await database.transaction(async transaction => {
    await deleteAllRows(transaction);
    await deleteSettingsRollback(transaction);
  });
  await fileSystem.remove(getPhotoDirectory(services));
  await database.execute('VACUUM');
}

/**
 * Returns the app to a fresh install. Safe to call again after it rejects.
 * The garden goes last, so that an interrupted erase does not look complete.
 */
export async function eraseAllData(services: Services): Promise<void> {
  try {
    await runWithPhotoLock(async () => {
      await removeTemporaryFiles(services);
      await removeNotifications(services);
      await services.keyValueStore.clear();
      await eraseGarden(services);
    });
  } finally {
    await services.dataChanges.emit({ scope: 'all' });
  }
}
