import { createFakeDatabase } from '../fakes/database';

async function createDatabase() {
  const database = createFakeDatabase();
  await database.execute('CREATE TABLE items (name TEXT)');
  return database;
}

describe('fake database', () => {
  it('opens with foreign keys off', async () => {
    const rows = await createFakeDatabase().query('PRAGMA foreign_keys');
    expect(rows).toEqual([{ foreign_keys: 0 }]);
  });

  it('runs only the first statement of a call', async () => {
    const database = await createDatabase();
    await database.execute(
      "INSERT INTO items VALUES ('a'); INSERT INTO items VALUES ('b')",
    );
    expect(await database.query('SELECT * FROM items')).toEqual([
      { name: 'a' },
    ]);
  });

  it('queues a read behind a running transaction', async () => {
    const database = await createDatabase();
    const write = database.transaction(async transaction => {
      await new Promise(resolve => setTimeout(resolve, 5));
      await transaction.execute("INSERT INTO items VALUES ('a')");
    });
    expect(await database.query('SELECT * FROM items')).toHaveLength(1);
    await write;
  });

  it('rolls back a transaction whose second statement fails', async () => {
    const database = await createDatabase();
    database.failNext(/^INSERT/, 2);
    const write = database.transaction(async transaction => {
      await transaction.execute("INSERT INTO items VALUES ('a')");
      await transaction.execute("INSERT INTO items VALUES ('b')");
    });
    await expect(write).rejects.toThrow("VALUES ('b')");
    expect(await database.query('SELECT * FROM items')).toEqual([]);
  });

  it('injects each failure once', async () => {
    const database = await createDatabase();
    database.failNext();
    await expect(database.query('SELECT 1')).rejects.toThrow('Injected');
    await expect(database.query('SELECT 1')).resolves.toHaveLength(1);
  });
});
