import {
  createFakeDatabase,
  type FakeDatabase,
} from '../../../../dev/fakes/database';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { MIGRATIONS } from '../../migrations';
import { prepareDatabase } from '../../prepareDatabase';
import {
  exportJson,
  readStoredData,
  restoreFile,
} from '../testing/userActions';
import { createVersion1Services, readFixture } from '../testing/version1';

async function readSchema(database: FakeDatabase): Promise<string[]> {
  const rows = await database.query<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

it('keeps the first migration as the version 1 database has it', async () => {
  const fixtureDatabase = createFakeDatabase();
  await fixtureDatabase.withConnection(connection =>
    connection.exec(readFixture('version-1.sql')),
  );
  const migratedDatabase = createFakeDatabase();
  await prepareDatabase(migratedDatabase, MIGRATIONS.slice(0, 1));

  expect(await readSchema(migratedDatabase)).toEqual(
    await readSchema(fixtureDatabase),
  );
});

it('opens the version 1 database with every record and setting', async () => {
  const services = await createVersion1Services();
  const expectedExport = JSON.parse(readFixture('version-1.json'));

  expect(JSON.parse(await exportJson(services))).toMatchObject({
    ...expectedExport,
    formatVersion: expect.any(Number),
    exportedAt: expect.any(String),
  });
});

it('restores the version 1 export to the contents of the version 1 database', async () => {
  const { tables, settings } = await readStoredData(
    await createVersion1Services(),
  );
  const services = await createTestServices();

  await restoreFile(services, readFixture('version-1.json'));

  expect(await readStoredData(services)).toEqual({
    tables,
    settings,
    photos: {},
  });
});
