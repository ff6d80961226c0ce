import fc from 'fast-check';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { insertSampleGarden } from '../../../../dev/sampleGardens';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { insertRows } from '../../repositories/table';
import { loadSettings, updateSettings } from '../../settings';
import { COLLECTION_TABLES } from '../collections';
import { eraseAllData } from '../eraseAllData';
import { type GardenRecords, listPhotoNames } from '../format';
import { arbitraryGarden, arbitrarySettings } from '../testing/arbitraryGarden';
import {
  exportArchive,
  exportJson,
  readStoredData,
  restoreFile,
} from '../testing/userActions';
import { writePhoto } from '../testing/version1';

const PARAMETERS = { seed: 20270412, numRuns: 30 };

async function createServicesWithGarden(
  garden: GardenRecords,
): Promise<FakeServices> {
  const services = await createTestServices();
  const { database } = services;
  await insertRows(database, COLLECTION_TABLES.plants, garden.plants);
  await insertRows(database, COLLECTION_TABLES.careEvents, garden.careEvents);
  await insertRows(
    database,
    COLLECTION_TABLES.diaryEntries,
    garden.diaryEntries,
  );
  await insertRows(
    database,
    COLLECTION_TABLES.airingWindows,
    garden.airingWindows,
  );
  await insertRows(
    database,
    COLLECTION_TABLES.routineTasks,
    garden.routineTasks,
  );
  for (const name of listPhotoNames(garden)) {
    writePhoto(services, name, `pixels of ${name}`);
  }
  return services;
}

it('gives back identical data after a backup in Chinese, an erase and a restore in English', async () => {
  await fc.assert(
    fc.asyncProperty(
      arbitraryGarden,
      arbitrarySettings,
      async (garden, settings) => {
        const services = await createServicesWithGarden(garden);
        await updateSettings(services, { ...settings, language: 'zh' });
        const expectedData = await readStoredData(services);

        const archive = await exportArchive(services);
        await eraseAllData(services);
        expect((await loadSettings(services)).language).toBe('en');
        await restoreFile(services, archive);

        expect(await readStoredData(services)).toEqual(expectedData);
      },
    ),
    PARAMETERS,
  );
});

it('exports the same JSON again after an erase and a restore', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryGarden, async garden => {
      const services = await createServicesWithGarden(garden);
      const json = await exportJson(services);

      await eraseAllData(services);
      await restoreFile(services, json);

      expect(await exportJson(services)).toBe(json);
    }),
    PARAMETERS,
  );
});

it('restores a garden that spans several pages and batches', async () => {
  const oldPhone = await createTestServices();
  await insertSampleGarden(oldPhone, 'typical');
  const newPhone = await createTestServices();

  await restoreFile(newPhone, await exportJson(oldPhone));

  expect(await readStoredData(newPhone)).toEqual(
    await readStoredData(oldPhone),
  );
});

it('restores the backup of an empty garden', async () => {
  const oldPhone = await createTestServices();
  const newPhone = await createTestServices();
  await insertSampleGarden(newPhone, 'demo');

  await restoreFile(newPhone, await exportArchive(oldPhone));

  expect(await readStoredData(newPhone)).toEqual(
    await readStoredData(oldPhone),
  );
});
