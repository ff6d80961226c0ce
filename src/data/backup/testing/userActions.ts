import { strFromU8, strToU8, zipSync } from 'fflate';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import type { Services } from '../../../services';
import type { PickedDocument } from '../../../services/files';
import { getPhotoDirectory, getPhotoPath } from '../../photoStorage';
import { loadSettings, type Settings } from '../../settings';
import { createJsonExport, createPhotoBackup } from '../createExport';
import { prepareRestore } from '../prepareRestore';
import { restoreBackup } from '../restoreBackup';
import { type RestoreProblem, RestoreRefusedError } from '../restoreProblem';

export type FileContents = string | Uint8Array;

export interface StoredData {
  /** The raw rows of every table, by table name. */
  tables: Record<string, Record<string, unknown>[]>;
  settings: Settings;
  /** The contents by file name. */
  photos: Record<string, string>;
}

export function ignoreProgress(): void {}

/** Reads what the phone stores without going through the export. */
export async function readStoredData(
  services: FakeServices,
): Promise<StoredData> {
  const { database, fileSystem } = services;
  const tables: StoredData['tables'] = {};
  const tableRows = await database.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  for (const { name } of tableRows) {
    tables[name] = await database.query(`SELECT * FROM ${name} ORDER BY rowid`);
  }
  const photos: StoredData['photos'] = {};
  for (const name of await fileSystem.listDirectory(
    getPhotoDirectory(services),
  )) {
    photos[name] = await fileSystem.readText(getPhotoPath(services, name));
  }
  return { tables, settings: await loadSettings(services), photos };
}

export async function exportJson(services: FakeServices): Promise<string> {
  const { path } = await createJsonExport(services, ignoreProgress);
  return strFromU8(services.fileSystem.readBytes(path));
}

export async function exportArchive(
  services: FakeServices,
): Promise<Uint8Array> {
  const { path } = await createPhotoBackup(services, ignoreProgress);
  return services.fileSystem.readBytes(path);
}

/** `entries` maps each entry name to its text. */
export function createZip(entries: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(entries).map(([name, text]) => [name, strToU8(text)]),
    ),
  );
}

export async function pickFile(
  { documentPicker }: FakeServices,
  contents: FileContents,
  name = 'backup',
): Promise<PickedDocument> {
  documentPicker.setNextDocument(name, contents);
  return (await documentPicker.pick()) as PickedDocument;
}

export async function restorePickedFile(
  services: Services,
  file: PickedDocument,
): Promise<void> {
  const prepared = await prepareRestore(services, file, ignoreProgress);
  await restoreBackup(services, prepared, ignoreProgress);
}

export async function restoreFile(
  services: FakeServices,
  contents: FileContents,
  name?: string,
): Promise<void> {
  await restorePickedFile(services, await pickFile(services, contents, name));
}

/** Returns why the file is refused, or null when it is restored. */
export async function getRefusal(
  services: FakeServices,
  contents: FileContents,
  name?: string,
): Promise<RestoreProblem | null> {
  try {
    await restoreFile(services, contents, name);
    return null;
  } catch (error) {
    if (error instanceof RestoreRefusedError) {
      return error.problem;
    }
    throw error;
  }
}
