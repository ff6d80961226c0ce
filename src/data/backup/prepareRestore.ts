import type { Services } from '../../services';
import type {
  ArchiveEntry,
  PickedDocument,
  ProgressListener,
} from '../../services/files';
import { getPhotoDirectory } from '../photoStorage';
import { readArchiveLayout } from './archiveLayout';
import { type BackupData, findExceededLimit, listPhotoNames } from './format';
import { parseExport } from './parseExport';
import { scaleProgress } from './progress';
import { RestoreRefusedError } from './restoreProblem';
import { removeWorkDirectory, runInWorkDirectory } from './workDirectories';

/** A validated file. Pass it to `restoreBackup` or `discardRestore`, once. */
export interface PreparedRestore {
  fileName: string;
  data: BackupData;
  workDirectory: string;
  /** The extracted path of each referenced photo that the file contains, by file name. */
  extractedPhotos: ReadonlyMap<string, string>;
  /** Referenced photos that are in the file or already on the phone. */
  availablePhotoCount: number;
  missingPhotoCount: number;
}

type FileContents = Pick<PreparedRestore, 'data' | 'extractedPhotos'>;

async function readJsonFile(
  { fileSystem }: Services,
  path: string,
  onProgress: ProgressListener,
): Promise<BackupData> {
  const jsonBytes = await fileSystem.getSizeBytes(path);
  const limit = findExceededLimit({ jsonBytes });
  if (limit !== null) {
    throw new RestoreRefusedError({ cause: 'limitExceeded', limit });
  }
  return parseExport(await fileSystem.readText(path), onProgress);
}

async function readArchive(
  services: Services,
  archivePath: string,
  entries: readonly ArchiveEntry[],
  onProgress: ProgressListener,
): Promise<FileContents> {
  const { archive, crashReporter, fileSystem } = services;
  const layout = readArchiveLayout(entries);
  const outputDirectory = `${archivePath}-contents`;
  await archive
    .extract(archivePath, outputDirectory, scaleProgress(onProgress, 0, 0.7))
    .catch(error => {
      crashReporter.captureError(error);
      throw new RestoreRefusedError({ cause: 'extractionFailed' });
    });
  const data = await readJsonFile(
    services,
    `${outputDirectory}/${layout.jsonPath}`,
    scaleProgress(onProgress, 0.7, 1),
  );
  const photoDirectory = `${outputDirectory}/${layout.photoDirectory}`;
  const extractedNames = new Set(
    await fileSystem.listDirectory(photoDirectory),
  );
  const extractedPhotos = new Map(
    listPhotoNames(data)
      .filter(name => extractedNames.has(name))
      .map(name => [name, `${photoDirectory}/${name}`]),
  );
  return { data, extractedPhotos };
}

/** The contents decide between ZIP and JSON, because a messenger or a file provider can rename the file. */
async function readFile(
  services: Services,
  { name, path }: PickedDocument,
  onProgress: ProgressListener,
): Promise<FileContents> {
  const entries = await services.archive.listEntries(path).catch(() => []);
  if (entries.length > 0) {
    return readArchive(services, path, entries, onProgress);
  }
  if (/\.zip$/i.test(name)) {
    throw new RestoreRefusedError({ cause: 'damagedArchive' });
  }
  const data = await readJsonFile(services, path, onProgress);
  return { data, extractedPhotos: new Map() };
}

/**
 * Validates the whole file and changes no user data. Takes over the picked copy.
 * Rejects with a `RestoreRefusedError` when the file is at fault.
 */
export async function prepareRestore(
  services: Services,
  pickedFile: PickedDocument,
  onProgress: ProgressListener,
): Promise<PreparedRestore> {
  const { fileSystem } = services;
  try {
    return await runInWorkDirectory(services, async workDirectory => {
      const file = { name: pickedFile.name, path: `${workDirectory}/source` };
      await fileSystem.moveFile(pickedFile.path, file.path);
      const contents = await readFile(services, file, onProgress);

      const storedNames = new Set(
        await fileSystem.listDirectory(getPhotoDirectory(services)),
      );
      const names = listPhotoNames(contents.data);
      const availablePhotoCount = names.filter(
        name => contents.extractedPhotos.has(name) || storedNames.has(name),
      ).length;
      return {
        ...contents,
        fileName: file.name,
        workDirectory,
        availablePhotoCount,
        missingPhotoCount: names.length - availablePhotoCount,
      };
    });
  } catch (error) {
    await Promise.allSettled([fileSystem.remove(pickedFile.path)]);
    throw error;
  }
}

/** Never rejects. */
export function discardRestore(
  services: Services,
  { workDirectory }: PreparedRestore,
): Promise<void> {
  return removeWorkDirectory(services, workDirectory);
}
