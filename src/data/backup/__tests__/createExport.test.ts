import { strFromU8, unzipSync } from 'fflate';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { insertSampleGarden } from '../../../../dev/sampleGardens';
import { getPhotoPath } from '../../photoStorage';
import { deletePlant } from '../../plantEditing';
import { storedWeatherCache } from '../../weatherCache';
import { COLLECTION_TABLES } from '../collections';
import { createJsonExport, createPhotoBackup } from '../createExport';
import { FILE_LIMITS } from '../format';
import { interceptCalls } from '../testing/interceptCalls';
import {
  exportArchive,
  exportJson,
  ignoreProgress,
  readStoredData,
} from '../testing/userActions';
import {
  createVersion1Services,
  type ExportDocument,
  writePhoto,
} from '../testing/version1';
import { removeStaleWorkDirectories } from '../workDirectories';

const BIG_MOSS_ID = '00000001-0000-4000-8000-000000000001';

let services: FakeServices;

beforeEach(async () => {
  services = await createVersion1Services();
});

async function exportDocument(): Promise<ExportDocument> {
  return JSON.parse(await exportJson(services));
}

function listCacheFiles(): string[] {
  return services.fileSystem.listFiles(services.fileSystem.cacheDirectory);
}

describe('the JSON export', () => {
  it('is named after the day', async () => {
    const { path } = await createJsonExport(services, ignoreProgress);
    expect(path).toMatch(/\/sprigday-2027-04-12\.json$/);
  });

  it('covers every table of user data', async () => {
    const { tables } = await readStoredData(services);
    const exportedTables = Object.values(COLLECTION_TABLES).map(
      table => table.name,
    );
    expect(Object.keys(tables).sort()).toEqual(
      [...exportedTables, 'settings_rollback'].sort(),
    );
  });

  it('derives lastRepotOn from the repot events', async () => {
    const { plants } = await exportDocument();
    expect(plants.map(plant => plant.lastRepotOn)).toEqual([
      '2027-03-06',
      null,
      null,
    ]);
  });

  it('marks a care task as done only when its event exists', async () => {
    const { routineTasks } = await exportDocument();
    expect(routineTasks.slice(0, 2)).toMatchObject([
      { source: 'water', done: true },
      { source: 'fertilise', done: false },
    ]);
  });

  it('omits a deleted plant and its history', async () => {
    await deletePlant(services, BIG_MOSS_ID);
    expect(await exportJson(services)).not.toContain(BIG_MOSS_ID);
  });

  it('omits the weather cache and its coordinates', async () => {
    await storedWeatherCache.save(services, {
      fetchedAt: services.clock.now(),
      lat: -33.87,
      lon: 151.21,
      tempC: 22,
      humidityPct: 55,
      uvIndex: 5,
      rainChancePct: 20,
    });
    expect(await exportJson(services)).not.toMatch(/33\.87|151\.21|tempC/);
  });

  it('is one snapshot when a plant is deleted while it is written', async () => {
    const expectedJson = await exportJson(services);
    let deletion: Promise<void> | undefined;
    const racingServices = interceptCalls(services, description => {
      if (description.includes('FROM diary_entries\n')) {
        deletion ??= deletePlant(services, BIG_MOSS_ID);
      }
    });

    const { path } = await createJsonExport(racingServices, ignoreProgress);

    await expect(deletion).resolves.toBeUndefined();
    expect(await services.fileSystem.readText(path)).toBe(expectedJson);
  });

  it('keeps ten typical gardens below half of the size limit', async () => {
    await insertSampleGarden(services, 'typical');
    const { path } = await createJsonExport(services, ignoreProgress);
    const sizeBytes = await services.fileSystem.getSizeBytes(path);
    expect(sizeBytes * 10).toBeLessThan(FILE_LIMITS.jsonBytes / 2);
  });

  it('reports a size that a restore would refuse', async () => {
    jest
      .spyOn(services.fileSystem, 'getSizeBytes')
      .mockResolvedValue(FILE_LIMITS.jsonBytes + 1);
    const file = await createJsonExport(services, ignoreProgress);
    expect(file.exceededLimit).toBe('jsonBytes');
  });

  it('leaves no partial file when a write fails', async () => {
    services.fileSystem.failNext('appendText', 3);
    await expect(exportJson(services)).rejects.toThrow('Injected failure');
    expect(listCacheFiles()).toEqual([]);
  });
});

describe('the backup with photos', () => {
  it('holds the JSON and only the referenced photos', async () => {
    writePhoto(services, 'orphan.jpg', 'pixels');
    const entries = unzipSync(await exportArchive(services));
    expect(Object.keys(entries)).toEqual([
      'photos/leaf.jpg',
      'photos/moss.jpg',
      'sprigday.json',
    ]);
  });

  it('holds the same JSON as the export', async () => {
    const entries = unzipSync(await exportArchive(services));
    expect(strFromU8(entries['sprigday.json'] as Uint8Array)).toBe(
      await exportJson(services),
    );
  });

  it('counts a photo that is missing on the phone instead of failing', async () => {
    await services.fileSystem.remove(getPhotoPath(services, 'leaf.jpg'));
    const file = await createPhotoBackup(services, ignoreProgress);
    expect(file.missingPhotoCount).toBe(1);
  });

  it('reports an unpacked size that a restore would refuse', async () => {
    jest
      .spyOn(services.fileSystem, 'getSizeBytes')
      .mockImplementation(async path =>
        path.endsWith('.jpg') ? FILE_LIMITS.unpackedBytes / 2 : 1,
      );
    const file = await createPhotoBackup(services, ignoreProgress);
    expect(file.exceededLimit).toBe('unpackedBytes');
  });

  it('reports progress that rises to 1', async () => {
    const fractions: number[] = [];
    await createPhotoBackup(services, fraction => fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves only the archive in the cache', async () => {
    const { path } = await createPhotoBackup(services, ignoreProgress);
    expect(listCacheFiles()).toEqual([path]);
  });
});

describe('an earlier export', () => {
  it('survives the next export', async () => {
    const { path } = await createJsonExport(services, ignoreProgress);
    await exportJson(services);
    expect(listCacheFiles()).toContain(path);
  });

  it.each([2, -2])(
    'is removed when the clock has moved by %i days',
    async dayCount => {
      await exportJson(services);
      services.clock.advanceDays(dayCount);
      await removeStaleWorkDirectories(services);
      expect(listCacheFiles()).toEqual([]);
    },
  );
});
