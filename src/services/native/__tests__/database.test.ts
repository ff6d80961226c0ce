import { fakeSqlite } from '../../../../dev/testing/nativeLibraries';
import type { Database } from '../../database';

/** Loads the adapter and the library's queue anew, as a reload of the JavaScript runtime does. */
function loadDatabase(): Database {
  jest.resetModules();
  return require('../database').createDatabase();
}

async function createPlantTable(): Promise<Database> {
  const database = loadDatabase();
  await database.execute('CREATE TABLE plants (name TEXT PRIMARY KEY)');
  return database;
}

const INSERT_FERN = "INSERT INTO plants VALUES ('Fern')";
const SELECT_PLANTS = 'SELECT name FROM plants';

it('does not open the file before the first statement', () => {
  loadDatabase();
  expect(fakeSqlite.getOpenNames()).toEqual([]);
});

it('binds parameters and returns rows as objects', async () => {
  const rows = await loadDatabase().query('SELECT ? AS name, ? AS note', [
    '绿萝',
    null,
  ]);
  expect(rows).toEqual([{ name: '绿萝', note: null }]);
});

it("commits a transaction and returns the operation's result", async () => {
  const database = await createPlantTable();
  const result = await database.transaction(async transaction => {
    await transaction.execute(INSERT_FERN);
    return 'saved';
  });
  expect(result).toBe('saved');
  expect(await database.query(SELECT_PLANTS)).toEqual([{ name: 'Fern' }]);
});

it('rolls back and rethrows the original error', async () => {
  const database = await createPlantTable();
  const error = new RangeError('Invalid plant');
  const result = database.transaction(async transaction => {
    await transaction.execute(INSERT_FERN);
    throw error;
  });
  await expect(result).rejects.toBe(error);
  expect(await database.query(SELECT_PLANTS)).toEqual([]);
});

it('queues a query behind a running transaction', async () => {
  const database = await createPlantTable();
  const [, rows] = await Promise.all([
    database.transaction(transaction => transaction.execute(INSERT_FERN)),
    database.query(SELECT_PLANTS),
  ]);
  expect(rows).toEqual([{ name: 'Fern' }]);
});

it('accepts a new transaction after a failed COMMIT', async () => {
  const database = await createPlantTable();
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute(
    'CREATE TABLE events (plant REFERENCES plants DEFERRABLE INITIALLY DEFERRED)',
  );
  await expect(
    database.transaction(transaction =>
      transaction.execute("INSERT INTO events VALUES ('Missing')"),
    ),
  ).rejects.toThrow('FOREIGN KEY');

  const rows = await database.transaction(transaction =>
    transaction.query('SELECT * FROM events'),
  );
  expect(rows).toEqual([]);
});

it('reopens a native connection that outlived a reload', async () => {
  await (await createPlantTable()).execute(INSERT_FERN);
  expect(await loadDatabase().query(SELECT_PLANTS)).toEqual([{ name: 'Fern' }]);
});
