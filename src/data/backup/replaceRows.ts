import type { SqlExecutor } from '../../services/database';
import type { ProgressListener } from '../../services/files';
import { insertRows, type Table } from '../repositories/table';
import { COLLECTION_NAMES, COLLECTION_TABLES, type RowOf } from './collections';
import type { CollectionName, GardenRecords } from './format';
import { createProgressCounter } from './progress';

const ROWS_PER_PROGRESS_STEP = 4000;

const TABLE_NAMES = COLLECTION_NAMES.map(name => COLLECTION_TABLES[name].name);

interface SchemaObject {
  type: string;
  sql: string;
}

/** Returns the definitions of the collections' tables and indexes, as the migrations left them. */
function listSchemaObjects(executor: SqlExecutor): Promise<SchemaObject[]> {
  return executor.query<SchemaObject>(
    `SELECT type, sql FROM sqlite_schema
     WHERE sql IS NOT NULL AND tbl_name IN (SELECT value FROM json_each(?))
     ORDER BY rowid`,
    [JSON.stringify(TABLE_NAMES)],
  );
}

async function insertCollection<Name extends CollectionName>(
  transaction: SqlExecutor,
  name: Name,
  rows: readonly RowOf<Name>[],
  addProgress: (rowCount: number) => void,
): Promise<void> {
  const table: Table<RowOf<Name>> = COLLECTION_TABLES[name];
  for (let start = 0; start < rows.length; start += ROWS_PER_PROGRESS_STEP) {
    const batch = rows.slice(start, start + ROWS_PER_PROGRESS_STEP);
    await insertRows(transaction, table, batch);
    addProgress(batch.length);
  }
}

/**
 * Recreates the tables and builds their indexes last. Updating every index for each deleted and
 * inserted row takes about twice as long for 100,000 events. A rollback also undoes DROP TABLE.
 */
export async function replaceRows(
  transaction: SqlExecutor,
  records: GardenRecords,
  onProgress: ProgressListener,
): Promise<void> {
  const schemaObjects = await listSchemaObjects(transaction);
  const addProgress = createProgressCounter(
    onProgress,
    COLLECTION_NAMES.reduce((count, name) => count + records[name].length, 0),
  );
  for (const tableName of [...TABLE_NAMES].reverse()) {
    await transaction.execute(`DROP TABLE ${tableName}`);
  }
  for (const { sql } of schemaObjects.filter(({ type }) => type === 'table')) {
    await transaction.execute(sql);
  }
  for (const name of COLLECTION_NAMES) {
    await insertCollection(transaction, name, records[name], addProgress);
  }
  for (const { sql } of schemaObjects.filter(({ type }) => type !== 'table')) {
    await transaction.execute(sql);
  }
}
