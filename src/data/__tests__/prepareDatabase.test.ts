import { createTestServices } from '../../../dev/testing/createTestServices';
import { createTestPlant } from '../../../dev/testing/plants';
import { MIGRATIONS } from '../migrations';
import { DatabaseTooNewError, prepareDatabase } from '../prepareDatabase';

const ADD_COLUMN = 'ALTER TABLE plants ADD COLUMN extra TEXT';

let database;

async function readVersion() {
  const [row] = await database.query('PRAGMA user_version');
  return row.user_version;
}

beforeEach(async () => {
  const services = await createTestServices();
  await createTestPlant(services);
  database = services.database;
});

it('applies a pending migration to existing rows', async () => {
  await prepareDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);
  expect(await database.query('SELECT nickname, extra FROM plants')).toEqual([
    { nickname: 'Fern A', extra: null },
  ]);
});

it('rolls back a migration that fails halfway', async () => {
  const migrations = [...MIGRATIONS, ['DELETE FROM plants', 'NOT SQL']];
  await expect(prepareDatabase(database, migrations)).rejects.toThrow();
  expect(await database.query('SELECT id FROM plants')).toHaveLength(1);
  expect(await readVersion()).toBe(MIGRATIONS.length);
});

it('applies a migration once when two callers start together', async () => {
  const migrations = [...MIGRATIONS, [ADD_COLUMN]];
  await Promise.all([
    prepareDatabase(database, migrations),
    prepareDatabase(database, migrations),
  ]);
  expect(await readVersion()).toBe(migrations.length);
});

it('refuses a newer database and leaves it unchanged', async () => {
  await database.execute('PRAGMA user_version = 99');
  await expect(prepareDatabase(database)).rejects.toThrow(DatabaseTooNewError);
  expect(await readVersion()).toBe(99);
});

it('keeps temporary storage in memory', async () => {
  expect(await database.query('PRAGMA temp_store')).toEqual([
    { temp_store: 2 },
  ]);
});

it('enforces the pot diameter in the schema', async () => {
  await expect(
    database.execute('UPDATE plants SET pot_diameter_cm = 81'),
  ).rejects.toThrow(/CHECK/);
});
