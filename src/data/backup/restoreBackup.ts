import { v4 as createUuid } from 'uuid';
import type { Services } from '../../services';
import type { ProgressListener } from '../../services/files';
import {
  getPhotoDirectory,
  getPhotoPath,
  removeUnreferencedPhotos,
  runWithPhotoLock,
} from '../photoStorage';
import { getDefaultSettings, loadSettings, storedSettings } from '../settings';
import { storedWeatherCache } from '../weatherCache';
import type { BackupData } from './format';
import { discardRestore, type PreparedRestore } from './prepareRestore';
import { createProgressCounter, scaleProgress } from './progress';
import { replaceRows } from './replaceRows';
import {
  deleteSettingsRollback,
  rollBackUncommittedSettings,
  saveSettingsRollback,
} from './settingsRollback';

/**
 * Moves the extracted photos into app storage without touching an existing file.
 * Returns `data` with a new name for each photo whose name belongs to a different picture.
 */
async function addPhotos(
  services: Services,
  { data, extractedPhotos }: PreparedRestore,
  onProgress: ProgressListener,
): Promise<BackupData> {
  const { fileSystem } = services;
  const addProgress = createProgressCounter(onProgress, extractedPhotos.size);
  const newNames = new Map<string | null, string>();
  await fileSystem.makeDirectory(getPhotoDirectory(services));
  for (const [name, extractedPath] of extractedPhotos) {
    const storedPath = getPhotoPath(services, name);
    if (!(await fileSystem.exists(storedPath))) {
      await fileSystem.moveFile(extractedPath, storedPath);
    } else if (!(await fileSystem.areFilesEqual(extractedPath, storedPath))) {
      const newName = `${createUuid()}.jpg`;
      await fileSystem.moveFile(extractedPath, getPhotoPath(services, newName));
      newNames.set(name, newName);
    }
    addProgress(1);
  }

  const renamePhoto = <Row extends { photoUri: string | null }>(
    row: Row,
  ): Row => ({ ...row, photoUri: newNames.get(row.photoUri) ?? row.photoUri });
  return {
    ...data,
    plants: data.plants.map(renamePhoto),
    diaryEntries: data.diaryEntries.map(renamePhoto),
  };
}

/** The transaction's commit is the last step, and the only one that makes the restore take effect. */
async function replaceData(
  services: Services,
  data: BackupData,
  onProgress: ProgressListener,
): Promise<void> {
  const settings = { ...getDefaultSettings(services), ...data.settings };
  const { locationMode, city } = await loadSettings(services);
  if (settings.locationMode !== locationMode || settings.city !== city) {
    await storedWeatherCache.remove(services);
  }
  await saveSettingsRollback(services);
  await services.database.transaction(async transaction => {
    await replaceRows(transaction, data, onProgress);
    await deleteSettingsRollback(transaction);
    await storedSettings.save(services, settings);
  });
}

/** Replaces all user data. When it rejects, the previous rows, photos and settings are intact. */
export async function restoreBackup(
  services: Services,
  prepared: PreparedRestore,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    await runWithPhotoLock(async () => {
      const photoProgress = scaleProgress(onProgress, 0, 0.3);
      const data = await addPhotos(services, prepared, photoProgress);
      await replaceData(services, data, scaleProgress(onProgress, 0.3, 1));
    });
    // A displayed reminder names plants of the replaced garden.
    await Promise.allSettled([services.notifications.dismiss()]);
  } catch (error) {
    await rollBackUncommittedSettings(services);
    throw error;
  } finally {
    await removeUnreferencedPhotos(services);
    await discardRestore(services, prepared);
    await services.dataChanges.emit({ scope: 'all' });
  }
}
