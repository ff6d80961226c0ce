import type { AiringWindow } from '../../domain/airing';
import type { SqlExecutor } from '../../services/database';
import { buildSelectList, type Table } from './table';

export const AIRING_WINDOWS_TABLE: Table<AiringWindow> = {
  name: 'airing_windows',
  columns: {
    id: 'id',
    startTime: 'start_time',
    minutes: 'minutes',
    remind: 'remind',
  },
};

export async function listAiringWindows(
  executor: SqlExecutor,
): Promise<AiringWindow[]> {
  const rows = await executor.query<
    Omit<AiringWindow, 'remind'> & { remind: number }
  >(
    `SELECT ${buildSelectList(AIRING_WINDOWS_TABLE)} FROM airing_windows ORDER BY start_time`,
  );
  return rows.map(row => ({ ...row, remind: row.remind === 1 }));
}
