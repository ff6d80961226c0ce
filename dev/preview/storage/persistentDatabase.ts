import initSqlJs, { type Database as Connection } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import {
  createFakeDatabase,
  runStatement,
  type Statement,
} from '../../fakes/database';
import { getNamespaceRange, readEntries, writeEntries } from './indexedDb';

/** One committed call or transaction. Replay needs its SQL to be deterministic. */
interface JournalEntry {
  statements: Statement[];
  hasForeignKeys: boolean;
}

const WRITE_PATTERN =
  /\b(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER)\b|user_version\s*=/i;

/** A load whose replay takes longer than this saves a new snapshot. */
const MAX_REPLAY_MS = 50;

/** A commit above this size waits for its save, which could otherwise outlast a reload. */
const MAX_BACKGROUND_SAVE_CHARACTERS = 100_000;

function hasForeignKeys(connection: Connection): boolean {
  return connection.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0] === 1;
}

function setForeignKeys(connection: Connection, isEnabled: boolean): void {
  connection.run(`PRAGMA foreign_keys = ${Number(isEnabled)}`);
}

function countCharacters(statements: Statement[]): number {
  return statements
    .flatMap(({ sql, params }) => [sql, ...params])
    .reduce<number>((total, value) => total + String(value).length, 0);
}

function replayJournal(connection: Connection, journal: JournalEntry[]): void {
  for (const entry of journal) {
    setForeignKeys(connection, entry.hasForeignKeys);
    connection.run('BEGIN');
    entry.statements.forEach(statement => runStatement(connection, statement));
    connection.run('COMMIT');
  }
  setForeignKeys(connection, false);
}

async function writeSnapshot(connection: Connection): Promise<void> {
  const start = performance.now();
  const hadForeignKeys = hasForeignKeys(connection);
  // `export` reopens the connection, which resets its pragmas.
  const bytes = connection.export();
  setForeignKeys(connection, hadForeignKeys);
  await writeEntries(store => {
    store.put(bytes, ['snapshot', 0]);
    store.delete(getNamespaceRange('journal'));
  });
  performance.measure('preview:database-snapshot', { start });
}

/**
 * Stores the database as a snapshot and a journal of later commits.
 * A commit saves only its own statements, so its cost does not depend on the database's size.
 */
export async function openPersistentDatabase() {
  const start = performance.now();
  const [sqlJs, [snapshot], journal] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    readEntries<number, Uint8Array>('snapshot'),
    readEntries<number, JournalEntry>('journal'),
  ]);
  const connection = new sqlJs.Database(snapshot?.[1]);

  const replayStart = performance.now();
  replayJournal(
    connection,
    journal.map(([, entry]) => entry),
  );
  if (performance.now() - replayStart > MAX_REPLAY_MS) {
    await writeSnapshot(connection);
  }
  performance.measure('preview:database-load', { start });

  let lastSequenceNumber = journal.at(-1)?.[0] ?? 0;

  async function appendToJournal(committedStatements: Statement[]) {
    const statements = committedStatements.filter(({ sql }) =>
      WRITE_PATTERN.test(sql),
    );
    if (statements.length === 0) {
      return;
    }
    const saveStart = performance.now();
    const entry = { statements, hasForeignKeys: hasForeignKeys(connection) };
    lastSequenceNumber += 1;
    const key = ['journal', lastSequenceNumber];
    const save = writeEntries(store => store.put(entry, key));
    if (countCharacters(statements) > MAX_BACKGROUND_SAVE_CHARACTERS) {
      await save;
    }
    performance.measure('preview:database-save', { start: saveStart });
  }

  const database = createFakeDatabase({
    openConnection: async () => connection,
    onCommit: appendToJournal,
  });
  return {
    database,
    saveSnapshot: () => database.withConnection(writeSnapshot),
  };
}
