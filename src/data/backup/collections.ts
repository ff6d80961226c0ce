import type { SqlExecutor } from '../../services/database';
import { AIRING_WINDOWS_TABLE } from '../repositories/airingWindows';
import { CARE_EVENTS_TABLE } from '../repositories/careEvents';
import { DIARY_ENTRIES_TABLE } from '../repositories/diaryEntries';
import { PLANTS_TABLE } from '../repositories/plants';
import { ROUTINE_TASKS_TABLE } from '../repositories/routineTasks';
import type { Table } from '../repositories/table';
import type { CollectionName, GardenRecords } from './format';

export type RowOf<Name extends CollectionName> = GardenRecords[Name][number];

/** A table follows the tables that it references. */
export const COLLECTION_TABLES: {
  [Name in CollectionName]: Table<RowOf<Name>>;
} = {
  plants: PLANTS_TABLE,
  careEvents: CARE_EVENTS_TABLE,
  diaryEntries: DIARY_ENTRIES_TABLE,
  airingWindows: AIRING_WINDOWS_TABLE,
  routineTasks: ROUTINE_TASKS_TABLE,
};

export const COLLECTION_NAMES = Object.keys(
  COLLECTION_TABLES,
) as readonly CollectionName[];

export async function countAllRows(executor: SqlExecutor): Promise<number> {
  const counts = COLLECTION_NAMES.map(
    name => `(SELECT COUNT(*) FROM ${COLLECTION_TABLES[name].name})`,
  );
  const [row] = await executor.query<{ rowCount: number }>(
    `SELECT ${counts.join(' + ')} AS rowCount`,
  );
  return row?.rowCount ?? 0;
}

/** Empties the referencing tables first, which is faster than a cascade. */
export async function deleteAllRows(transaction: SqlExecutor): Promise<void> {
  for (const name of [...COLLECTION_NAMES].reverse()) {
    await transaction.execute(`DELETE FROM ${COLLECTION_TABLES[name].name}`);
  }
}
