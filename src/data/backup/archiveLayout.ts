import type { ArchiveEntry } from '../../services/files';
import {
  ARCHIVE_JSON_NAME,
  ARCHIVE_PHOTO_DIRECTORY,
  findExceededLimit,
} from './format';
import { RestoreRefusedError } from './restoreProblem';

/** Paths are relative to the directory that the archive is extracted into. */
export interface ArchiveLayout {
  jsonPath: string;
  photoDirectory: string;
}

/** An absolute path, a drive letter or a `..` segment. */
const UNSAFE_NAME_PATTERN = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;

/** Finder's resource forks and hidden files. */
const METADATA_NAME_PATTERN = /(^|\/)(__MACOSX\/|\.[^/]+$)/;

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Accepts any wrapper directory, and a renamed export if it is the only JSON file. */
function findJsonEntry(files: readonly ArchiveEntry[]): ArchiveEntry {
  const jsonFiles = files.filter(
    ({ name }) => /\.json$/i.test(name) && !METADATA_NAME_PATTERN.test(name),
  );
  const exactMatches = jsonFiles.filter(
    ({ name }) => getBaseName(name) === ARCHIVE_JSON_NAME,
  );
  const [entry, ...others] = exactMatches.length > 0 ? exactMatches : jsonFiles;
  if (entry === undefined) {
    throw new RestoreRefusedError({ cause: 'noExportInArchive' });
  }
  if (others.length > 0) {
    throw new RestoreRefusedError({ cause: 'severalExportsInArchive' });
  }
  return entry;
}

/** Checks the names and declared sizes of `entries`, before anything is extracted. */
export function readArchiveLayout(
  entries: readonly ArchiveEntry[],
): ArchiveLayout {
  // Some Windows tools write backslashes, which extraction treats as separators.
  const normalizedEntries = entries.map(entry => ({
    ...entry,
    name: entry.name.replaceAll('\\', '/'),
  }));
  if (normalizedEntries.some(({ name }) => UNSAFE_NAME_PATTERN.test(name))) {
    throw new RestoreRefusedError({ cause: 'unsafeEntryName' });
  }
  const files = normalizedEntries.filter(({ name }) => !name.endsWith('/'));
  const jsonEntry = findJsonEntry(files);
  const limit = findExceededLimit({
    jsonBytes: jsonEntry.sizeBytes,
    unpackedBytes: files.reduce((total, file) => total + file.sizeBytes, 0),
    entryCount: files.length,
  });
  if (limit !== null) {
    throw new RestoreRefusedError({ cause: 'limitExceeded', limit });
  }
  const jsonPath = jsonEntry.name;
  const parentPrefix = jsonPath.slice(0, -getBaseName(jsonPath).length);
  return { jsonPath, photoDirectory: parentPrefix + ARCHIVE_PHOTO_DIRECTORY };
}
