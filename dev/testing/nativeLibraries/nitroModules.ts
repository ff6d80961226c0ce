import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';
import type { SqlValue } from '../../../src/services/database';
import { runStatement } from '../../fakes/database';

/*
 * Replaces only the native half of react-native-nitro-sqlite. The library's own JavaScript runs on
 * top, so its queue, its deadlocks and its error wrapping are the real ones.
 */

let sqlJs: SqlJsStatic;
const files = new Map<string, Database>();
const openNames = new Set<string>();

function execute(name: string, sql: string, params: SqlValue[] = []) {
  const connection = files.get(name);
  if (!connection || !openNames.has(name)) {
    throw new Error(`Database ${name} is not open`);
  }
  const results = runStatement(connection, { sql, params });
  return { results, rowsAffected: connection.getRowsModified() };
}

const hybridObject = {
  init() {},
  open(name: string) {
    if (openNames.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    const connection = files.get(name) ?? new sqlJs.Database();
    connection.run('PRAGMA foreign_keys = OFF');
    files.set(name, connection);
    openNames.add(name);
  },
  close(name: string) {
    if (!openNames.delete(name)) {
      throw new Error(`Database ${name} is not open`);
    }
  },
  execute,
  executeAsync: async (...args: Parameters<typeof execute>) => execute(...args),
};

export const nitroModulesLibrary = {
  NitroModules: { createHybridObject: () => hybridObject },
};

export const fakeSqlite = {
  async reset() {
    sqlJs ??= await initSqlJs();
    files.forEach(connection => connection.close());
    files.clear();
    openNames.clear();
  },
  getOpenNames: () => [...openNames],
};
