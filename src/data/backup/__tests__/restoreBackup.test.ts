import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadSettings } from '../../settings';
import { storedWeatherCache } from '../../weatherCache';
import { discardRestore, prepareRestore } from '../prepareRestore';
import {
  createZip,
  exportArchive,
  type FileContents,
  ignoreProgress,
  pickFile,
  readStoredData,
  restoreFile,
} from '../testing/userActions';
import {
  createVersion1Services,
  editExport,
  readFixture,
  VERSION_1_PHOTOS,
  writePhoto,
} from '../testing/version1';

const JSON_TEXT = readFixture('version-1.json');

function createEntries(
  prefix: string,
  separator = '/',
): Record<string, string> {
  return {
    [`${prefix}sprigday.json`]: JSON_TEXT,
    [`${prefix}photos${separator}leaf.jpg`]: VERSION_1_PHOTOS['leaf.jpg'],
    [`${prefix}photos${separator}moss.jpg`]: VERSION_1_PHOTOS['moss.jpg'],
  };
}

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject =
    typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeCodeUnit(unit: string): string {
  return `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

let services: FakeServices;

beforeEach(async () => {
  services = await createVersion1Services();
});

it.each([
  ['a byte order mark', `\ufeff${JSON_TEXT}`],
  ['CRLF line endings', JSON_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(JSON_TEXT), null, '\t')],
  ['reordered keys', JSON.stringify(JSON.parse(JSON_TEXT), reverseKeys)],
  ['\\u escapes', JSON_TEXT.replace(/[^ -~\n]/g, escapeCodeUnit)],
  ['an unknown field', editExport(root => (root.plants[0].colour = 'green'))],
])('restores JSON re-saved with %s like the original', async (_, json) => {
  const newPhone = await createTestServices();
  await restoreFile(newPhone, json);
  expect(await readStoredData(newPhone)).toEqual({
    ...(await readStoredData(services)),
    photos: {},
  });
});

it.each<[string, FileContents]>([
  [
    'Finder',
    createZip({
      'My garden/': '',
      'My garden/.DS_Store': 'view options',
      'My garden/photos/': '',
      ...createEntries('My garden/'),
      '__MACOSX/My garden/._sprigday.json': 'resource fork',
      '__MACOSX/My garden/photos/._leaf.jpg': 'resource fork',
    }),
  ],
  [
    'Windows',
    createZip({
      ...createEntries('花园\\', '\\'),
      '花园\\photos\\Thumbs.db': 'thumbnails',
    }),
  ],
])('restores a ZIP re-packed by %s like the original', async (_, archive) => {
  const newPhone = await createTestServices();
  await restoreFile(newPhone, archive);
  expect(await readStoredData(newPhone)).toEqual(
    await readStoredData(services),
  );
});

it('restores a ZIP whose only JSON file has another name', async () => {
  const newPhone = await createTestServices();
  await restoreFile(newPhone, createZip({ 'garden.JSON': JSON_TEXT }));
  expect((await readStoredData(newPhone)).tables.plants).toHaveLength(3);
});

describe('photos', () => {
  it('stay on the phone when a JSON file refers to them', async () => {
    await restoreFile(services, JSON_TEXT);
    expect((await readStoredData(services)).photos).toEqual(VERSION_1_PHOTOS);
  });

  it('are removed when the restored data does not refer to them', async () => {
    await restoreFile(
      services,
      editExport(root => (root.plants[0].photoUri = null)),
    );
    expect(Object.keys((await readStoredData(services)).photos)).toEqual([
      'leaf.jpg',
    ]);
  });

  it('keep their names when the phone has identical files', async () => {
    const expectedData = await readStoredData(services);
    await restoreFile(services, await exportArchive(services));
    expect(await readStoredData(services)).toEqual(expectedData);
  });

  it('come from the backup when the phone has another picture of the same name and size', async () => {
    const archive = await exportArchive(services);
    writePhoto(
      services,
      'moss.jpg',
      VERSION_1_PHOTOS['moss.jpg'].toUpperCase(),
    );

    await restoreFile(services, archive);

    const { tables, photos } = await readStoredData(services);
    expect(photos[String(tables.plants?.[0]?.photo_uri)]).toBe(
      VERSION_1_PHOTOS['moss.jpg'],
    );
  });

  it('count as missing when neither the file nor the phone has them', async () => {
    const json = editExport(root => (root.plants[0].photoUri = 'lost.jpg'));
    const prepared = await prepareRestore(
      services,
      await pickFile(services, json),
      ignoreProgress,
    );
    expect(prepared).toMatchObject({
      availablePhotoCount: 1,
      missingPhotoCount: 1,
    });
  });
});

it('gives a setting that the file omits its default', async () => {
  await restoreFile(
    services,
    editExport(root => delete root.settings.unit),
  );
  expect((await loadSettings(services)).unit).toBe('C');
});

it('discards the weather of another location', async () => {
  await storedWeatherCache.save(services, {
    fetchedAt: services.clock.now(),
    lat: -33.87,
    lon: 151.21,
    tempC: 35,
    humidityPct: 20,
    uvIndex: 9,
    rainChancePct: 0,
  });
  await restoreFile(
    services,
    editExport(root => (root.settings.city = 'beijing')),
  );
  expect(await storedWeatherCache.load(services)).toBeNull();
});

it('keeps every table, index and constraint', async () => {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const expectedSchema = await services.database.query(sql);
  await restoreFile(services, JSON_TEXT);
  expect(await services.database.query(sql)).toEqual(expectedSchema);
});

it('emits one change for all data', async () => {
  const listener = jest.fn();
  services.dataChanges.subscribe(listener);
  await restoreFile(services, JSON_TEXT);
  expect(listener.mock.calls).toEqual([[{ scope: 'all' }]]);
});

it('leaves no temporary file after a restore', async () => {
  await restoreFile(services, createZip(createEntries('')));
  expect(
    services.fileSystem.listFiles(services.fileSystem.cacheDirectory),
  ).toEqual([]);
});

it('leaves no temporary file after a cancelled restore', async () => {
  const file = await pickFile(services, createZip(createEntries('')));
  await discardRestore(
    services,
    await prepareRestore(services, file, ignoreProgress),
  );
  expect(
    services.fileSystem.listFiles(services.fileSystem.cacheDirectory),
  ).toEqual([]);
});
