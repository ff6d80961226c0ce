import { v4 as createUuid } from 'uuid';
import type { Services } from '../services';
import type { SqlExecutor } from '../services/database';
import { createSerialQueue } from './serialQueue';

const MAX_PHOTO_EDGE_PX = 1600;

/** A photo in a form: already in app storage, or just picked and still temporary. */
export type PhotoSelection =
  { kind: 'stored'; fileName: string } | { kind: 'picked'; uri: string };

export class PhotoImportError extends Error {
  override name = 'PhotoImportError';
}

/** Holds off `removeUnreferencedPhotos` while a task has written a photo but not yet its row. */
export const runWithPhotoLock = createSerialQueue();

export function getPhotoDirectory({ fileSystem }: Services): string {
  return `${fileSystem.documentDirectory}/photos`;
}

export function getPhotoPath(services: Services, fileName: string): string {
  return `${getPhotoDirectory(services)}/${fileName}`;
}

export function toPhotoSelection(
  fileName: string | null,
): PhotoSelection | null {
  return fileName === null ? null : { kind: 'stored', fileName };
}

export function getPhotoUri(services: Services, photo: PhotoSelection): string {
  return photo.kind === 'picked'
    ? photo.uri
    : services.fileSystem.getUri(getPhotoPath(services, photo.fileName));
}

export async function listReferencedPhotos(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.query<{ fileName: string }>(
    `SELECT photo_uri AS fileName FROM plants WHERE photo_uri IS NOT NULL
     UNION SELECT photo_uri FROM diary_entries WHERE photo_uri IS NOT NULL`,
  );
  return rows.map(row => row.fileName);
}

/** Never rejects: a file that cannot be removed now is removed at the next launch. */
export function removeUnreferencedPhotos(services: Services): Promise<void> {
  const { crashReporter, database, fileSystem } = services;
  return runWithPhotoLock(async () => {
    const referencedNames = new Set(await listReferencedPhotos(database));
    const names = await fileSystem.listDirectory(getPhotoDirectory(services));
    for (const name of names.filter(each => !referencedNames.has(each))) {
      await fileSystem.remove(getPhotoPath(services, name));
    }
  }).catch(error => crashReporter.captureError(error));
}

async function importPhoto(services: Services, uri: string): Promise<string> {
  const { fileSystem, imageResizer } = services;
  const fileName = `${createUuid()}.jpg`;
  let resizedPath: string | undefined;
  try {
    await fileSystem.makeDirectory(getPhotoDirectory(services));
    resizedPath = await imageResizer.resize(uri, MAX_PHOTO_EDGE_PX);
    await fileSystem.moveFile(resizedPath, getPhotoPath(services, fileName));
    return fileName;
  } catch (error) {
    services.crashReporter.captureError(error);
    if (resizedPath !== undefined) {
      await Promise.allSettled([fileSystem.remove(resizedPath)]);
    }
    throw new PhotoImportError('Cannot copy the photo into app storage');
  }
}

/**
 * Copies a picked photo into app storage, then calls `writeRow` with the file name to store.
 * Afterwards the replaced file, or the new one if the write failed, is removed.
 */
export async function saveWithPhoto(
  services: Services,
  photo: PhotoSelection | null,
  writeRow: (photoUri: string | null) => Promise<void>,
): Promise<void> {
  try {
    await runWithPhotoLock(async () =>
      writeRow(
        photo?.kind === 'picked'
          ? await importPhoto(services, photo.uri)
          : (photo?.fileName ?? null),
      ),
    );
  } finally {
    await removeUnreferencedPhotos(services);
  }
}
