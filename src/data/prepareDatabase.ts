import type { Database } from '../services/database';
import { MIGRATIONS } from './migrations';

export class DatabaseTooNewError extends Error {
  override name = 'DatabaseTooNewError';
}

/** Configures the connection and applies each pending migration in its own transaction. Safe to call again. */
export async function prepareDatabase(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  await database.execute('PRAGMA foreign_keys = ON');
  // Android 12 and earlier give SQLite no directory for the journal of a large statement.
  await database.execute('PRAGMA temp_store = MEMORY');
  let isCurrent = false;
  while (!isCurrent) {
    // The version is read in the transaction: the UI and a background task can start together.
    isCurrent = await database.transaction(async transaction => {
      const [row] = await transaction.query<{ user_version: number }>(
        'PRAGMA user_version',
      );
      const version = row?.user_version ?? 0;
      if (version > migrations.length) {
        throw new DatabaseTooNewError(
          `Database version ${version} is above the supported version ${migrations.length}`,
        );
      }
      const statements = migrations[version];
      if (statements === undefined) {
        return true;
      }
      for (const statement of statements) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
      return false;
    });
  }
}
