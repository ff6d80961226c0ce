import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
  type Transaction,
} from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../database';

/** The Android backup rules name this file. */
const DATABASE_NAME = 'sprigday.sqlite';

function openConnection(): NitroSQLiteConnection {
  try {
    return open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native connection outlives a reload of the JavaScript runtime.
    NitroSQLite.native.close(DATABASE_NAME);
    return open({ name: DATABASE_NAME });
  }
}

function createExecutor(
  getTarget: () => Pick<Transaction, 'executeAsync'>,
): SqlExecutor {
  return {
    async query<Row>(sql: string, params: readonly SqlValue[] = []) {
      const { rows } = await getTarget().executeAsync(sql, [...params]);
      return rows._array as Row[];
    },
    async execute(sql, params = []) {
      await getTarget().executeAsync(sql, [...params]);
    },
  };
}

/** The library leaves the transaction open when COMMIT fails, which would block every later one. */
function commitOrRollBack(transaction: Transaction): void {
  try {
    transaction.commit();
  } catch (commitError) {
    try {
      NitroSQLite.native.execute(DATABASE_NAME, 'ROLLBACK');
    } catch {
      // SQLite has already rolled back, as it does when the disk is full.
    }
    throw commitError;
  }
}

export function createDatabase(): Database {
  let connection: NitroSQLiteConnection | undefined;
  const getConnection = () => (connection ??= openConnection());

  return {
    ...createExecutor(getConnection),
    async transaction(operation) {
      // The library replaces a thrown error with a NitroSQLiteError; callers need the original.
      let operationError: unknown;
      try {
        return await getConnection().transaction(async transaction => {
          try {
            const result = await operation(createExecutor(() => transaction));
            commitOrRollBack(transaction);
            return result;
          } catch (error) {
            operationError = error;
            throw error;
          }
        });
      } catch (error) {
        throw operationError ?? error;
      }
    },
  };
}
