import { toCalendarDate } from '../../domain/calendarDate';
import type { Services } from '../../services';
import type { ProgressListener } from '../../services/files';
import {
  getPhotoDirectory,
  getPhotoPath,
  runWithPhotoLock,
} from '../photoStorage';
import {
  ARCHIVE_JSON_NAME,
  ARCHIVE_PHOTO_DIRECTORY,
  type FileLimit,
  findExceededLimit,
} from './format';
import { createProgressCounter, scaleProgress } from './progress';
import { removeWorkDirectory, runInWorkDirectory } from './workDirectories';
import { writeExport } from './writeExport';

export interface ExportFile {
  /** In the cache directory. */
  path: string;
  mimeType: string;
  /** The limit for which a restore would refuse the file. */
  exceededLimit: FileLimit | null;
  /** Referenced photos that an archive omits because they are not on the phone. */
  missingPhotoCount: number;
}

function buildFileName({ clock }: Services, extension: string): string {
  return `sprigday-${toCalendarDate(clock.now())}.${extension}`;
}

export function createJsonExport(
  services: Services,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  return runInWorkDirectory(services, async directory => {
    const path = `${directory}/${buildFileName(services, 'json')}`;
    await writeExport(services, path, onProgress);
    const jsonBytes = await services.fileSystem.getSizeBytes(path);
    return {
      path,
      mimeType: 'application/json',
      exceededLimit: findExceededLimit({ jsonBytes }),
      missingPhotoCount: 0,
    };
  });
}

/** Returns the total size of the copies in bytes. */
async function copyPhotos(
  services: Services,
  names: readonly string[],
  outputDirectory: string,
  onProgress: ProgressListener,
): Promise<number> {
  const { fileSystem } = services;
  const addProgress = createProgressCounter(onProgress, names.length);
  let totalBytes = 0;
  await fileSystem.makeDirectory(outputDirectory);
  for (const name of names) {
    const sourcePath = getPhotoPath(services, name);
    totalBytes += await fileSystem.getSizeBytes(sourcePath);
    await fileSystem.copyFile(sourcePath, `${outputDirectory}/${name}`);
    addProgress(1);
  }
  return totalBytes;
}

async function writeArchiveContents(
  services: Services,
  directory: string,
  onProgress: ProgressListener,
): Promise<Pick<ExportFile, 'exceededLimit' | 'missingPhotoCount'>> {
  const { fileSystem } = services;
  const jsonPath = `${directory}/${ARCHIVE_JSON_NAME}`;
  await fileSystem.makeDirectory(directory);
  const referencedNames = await writeExport(
    services,
    jsonPath,
    scaleProgress(onProgress, 0, 0.5),
  );
  const storedNames = new Set(
    await fileSystem.listDirectory(getPhotoDirectory(services)),
  );
  const names = referencedNames.filter(name => storedNames.has(name));
  const photoBytes = await copyPhotos(
    services,
    names,
    `${directory}/${ARCHIVE_PHOTO_DIRECTORY}`,
    scaleProgress(onProgress, 0.5, 1),
  );
  const jsonBytes = await fileSystem.getSizeBytes(jsonPath);
  return {
    exceededLimit: findExceededLimit({
      jsonBytes,
      unpackedBytes: jsonBytes + photoBytes,
      entryCount: 1 + names.length,
    }),
    missingPhotoCount: referencedNames.length - names.length,
  };
}

/** Writes a ZIP of the JSON export and the photos that it references. */
export function createPhotoBackup(
  services: Services,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  return runInWorkDirectory(services, async directory => {
    const contentsDirectory = `${directory}/contents`;
    const path = `${directory}/${buildFileName(services, 'zip')}`;
    const findings = await runWithPhotoLock(() =>
      writeArchiveContents(
        services,
        contentsDirectory,
        scaleProgress(onProgress, 0, 0.5),
      ),
    );
    await services.archive.create(
      contentsDirectory,
      path,
      scaleProgress(onProgress, 0.5, 1),
    );
    await removeWorkDirectory(services, contentsDirectory);
    return { path, mimeType: 'application/zip', ...findings };
  });
}
