import type { DiaryEntry } from '../../domain/plant';
import type { SqlExecutor } from '../../services/database';
import { buildSelectList, type Table } from './table';

export const DIARY_ENTRIES_TABLE: Table<DiaryEntry> = {
  name: 'diary_entries',
  columns: {
    id: 'id',
    plantId: 'plant_id',
    on: 'entry_on',
    text: 'text',
    heightCm: 'height_cm',
    photoUri: 'photo_uri',
    createdAt: 'created_at',
  },
};

/** Returns the plant's entries that have a height or a photo, oldest first. */
export function listGrowthEntries(
  executor: SqlExecutor,
  plantId: string,
): Promise<DiaryEntry[]> {
  return executor.query<DiaryEntry>(
    `SELECT ${buildSelectList(DIARY_ENTRIES_TABLE)} FROM diary_entries
     WHERE plant_id = ? AND (height_cm IS NOT NULL OR photo_uri IS NOT NULL)
     ORDER BY entry_on, created_at`,
    [plantId],
  );
}

/** Returns the plant's `limit` latest entries, newest first. */
export function listLatestEntries(
  executor: SqlExecutor,
  plantId: string,
  limit: number,
): Promise<DiaryEntry[]> {
  return executor.query<DiaryEntry>(
    `SELECT ${buildSelectList(DIARY_ENTRIES_TABLE)} FROM diary_entries
     WHERE plant_id = ? ORDER BY entry_on DESC, created_at DESC LIMIT ?`,
    [plantId, limit],
  );
}
