import type { Services } from '../../services';
import type { SqlExecutor } from '../../services/database';
import type { ProgressListener } from '../../services/files';
import { listReferencedPhotos } from '../photoStorage';
import { buildSelectList, type Table } from '../repositories/table';
import { loadSettings } from '../settings';
import {
  COLLECTION_NAMES,
  COLLECTION_TABLES,
  countAllRows,
  type RowOf,
} from './collections';
import {
  formatInstant,
  mapAiringWindows,
  mapCareEvents,
  mapDiaryEntries,
  mapPlants,
  mapRoutineTasks,
  type RecordMapper,
} from './exportRecords';
import { type CollectionName, FORMAT_NAME, FORMAT_VERSION } from './format';
import { createProgressCounter } from './progress';

const PAGE_SIZE = 2000;

const RECORD_MAPPERS: { [Name in CollectionName]: RecordMapper<RowOf<Name>> } =
  {
    plants: mapPlants,
    careEvents: mapCareEvents,
    diaryEntries: mapDiaryEntries,
    airingWindows: mapAiringWindows,
    routineTasks: mapRoutineTasks,
  };

/** Escapes U+FFFD, which a restore otherwise takes for the sign of a wrong encoding. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value).replaceAll('\ufffd', '\\ufffd');
}

async function buildHeader(services: Services): Promise<string> {
  const { wizardAnswer, ...settings } = await loadSettings(services);
  const header = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    exportedAt: formatInstant(services.clock.now()),
    settings,
    wizardAnswer: wizardAnswer && {
      ...wizardAnswer,
      savedAt: formatInstant(wizardAnswer.savedAt),
    },
  };
  return Object.entries(header)
    .map(([key, value]) => `"${key}": ${serializeValue(value)}`)
    .join(',\n');
}

/** Reads in insertion order, so that a restore keeps the order of rows whose sort keys are equal. */
async function readPage<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  afterRowId: number,
): Promise<{ rows: Row[]; lastRowId: number }> {
  const page = await executor.query<Row & { rowId: number }>(
    `SELECT rowid AS rowId, ${buildSelectList(table)} FROM ${table.name}
     WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [afterRowId, PAGE_SIZE],
  );
  return {
    // `JSON.stringify` omits an undefined property.
    rows: page.map(row => ({ ...row, rowId: undefined })),
    lastRowId: page.at(-1)?.rowId ?? afterRowId,
  };
}

async function appendCollection<Name extends CollectionName>(
  snapshot: SqlExecutor,
  name: Name,
  appendText: (text: string) => Promise<void>,
  addProgress: (rowCount: number) => void,
): Promise<void> {
  const table: Table<RowOf<Name>> = COLLECTION_TABLES[name];
  const mapRecords: RecordMapper<RowOf<Name>> = RECORD_MAPPERS[name];
  await appendText(`,\n"${name}": [`);
  let separator = '\n';
  let page = await readPage(snapshot, table, 0);
  while (page.rows.length > 0) {
    const records = await mapRecords(page.rows, snapshot);
    await appendText(separator + records.map(serializeValue).join(',\n'));
    addProgress(records.length);
    separator = ',\n';
    page = await readPage(snapshot, table, page.lastRowId);
  }
  await appendText('\n]');
}

/**
 * Writes the JSON export to `path`, one record a line, from one snapshot of the database.
 * Returns the photo file names that the snapshot references.
 */
export async function writeExport(
  services: Services,
  path: string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const { database, fileSystem } = services;
  const appendText = (text: string): Promise<void> =>
    fileSystem.appendText(path, text);

  await fileSystem.writeText(path, `{\n${await buildHeader(services)}`);
  return database.transaction(async snapshot => {
    const rowCount = await countAllRows(snapshot);
    const addProgress = createProgressCounter(onProgress, rowCount);
    for (const name of COLLECTION_NAMES) {
      await appendCollection(snapshot, name, appendText, addProgress);
    }
    await appendText('\n}\n');
    return listReferencedPhotos(snapshot);
  });
}
