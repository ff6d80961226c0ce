import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createTestPlant,
  listAllEvents,
  loadPlant,
  pickTestPhoto,
  PLANT_INPUT,
} from '../../../dev/testing/plants';
import { createDiaryEntry } from '../diaryEditing';
import {
  getPhotoDirectory,
  getPhotoPath,
  removeUnreferencedPhotos,
} from '../photoStorage';
import { deletePlant, updatePlant } from '../plantEditing';
import { loadRoutine } from '../../../dev/testing/routine';

let services;

function listPhotoNames() {
  return services.fileSystem.listDirectory(getPhotoDirectory(services));
}

async function countRows(tableName) {
  return (await services.database.query(`SELECT 1 FROM ${tableName}`)).length;
}

async function createPlantWithPhoto(input = {}) {
  return createTestPlant(services, {
    photo: await pickTestPhoto(services),
    ...input,
  });
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('creating a plant', () => {
  it('stores "last watered" as an event', async () => {
    await createTestPlant(services, { lastWateredOn: '2027-04-10' });
    expect(await listAllEvents(services)).toMatchObject([{ type: 'water' }]);
  });

  it('prefers its own interval to the species’', async () => {
    const plant = await createTestPlant(services, {
      speciesId: 'snake-plant',
      waterIntervalDays: 3,
    });
    expect(plant.care).toMatchObject({
      waterIntervalDays: 3,
      fertiliseIntervalDays: 60,
    });
  });

  it('stores the photo by file name', async () => {
    const plant = await createPlantWithPhoto();
    expect(await listPhotoNames()).toEqual([plant.photoUri]);
  });

  it('resizes the photo to a 1600 px long edge', async () => {
    await createPlantWithPhoto();
    expect(services.imageResizer.requests).toMatchObject([{ maxEdgePx: 1600 }]);
  });

  it.each([
    [
      'the event insert',
      () => services.database.failNext('INSERT INTO care_events'),
    ],
    ['the resize', () => services.imageResizer.failNext()],
    ['the photo move', () => services.fileSystem.failNext('moveFile')],
  ])('leaves no row and no file when %s fails', async (_, injectFailure) => {
    const photo = await pickTestPhoto(services);
    const filesBefore = services.fileSystem.listFiles();
    injectFailure();
    await expect(
      createTestPlant(services, { photo, lastWateredOn: '2027-04-10' }),
    ).rejects.toThrow();
    expect(await countRows('plants')).toBe(0);
    expect(services.fileSystem.listFiles()).toEqual(filesBefore);
  });
});

describe('replacing a photo', () => {
  it('removes the old file', async () => {
    const { id, photoUri: oldName } = await createPlantWithPhoto();
    await updatePlant(services, id, {
      ...PLANT_INPUT,
      photo: await pickTestPhoto(services),
    });
    const { photoUri: newName } = await loadPlant(services, id);
    expect(newName).not.toBe(oldName);
    expect(await listPhotoNames()).toEqual([newName]);
  });

  it('keeps only the old file when the write fails', async () => {
    const { id, photoUri } = await createPlantWithPhoto();
    const photo = await pickTestPhoto(services);
    services.database.failNext('UPDATE plants');
    await expect(
      updatePlant(services, id, { ...PLANT_INPUT, photo }),
    ).rejects.toThrow();
    expect(await listPhotoNames()).toEqual([photoUri]);
  });
});

describe('deleting a plant', () => {
  beforeEach(async () => {
    const { id } = await createPlantWithPhoto({ lastWateredOn: '2027-04-01' });
    const photo = await pickTestPhoto(services);
    await createDiaryEntry(services, id, {
      on: '2027-04-12',
      text: '',
      heightCm: null,
      photo,
    });
    await loadRoutine(services);
    await deletePlant(services, id);
  });

  it.each(['care_events', 'diary_entries', 'routine_tasks'])(
    'deletes its %s',
    async tableName => {
      expect(await countRows(tableName)).toBe(0);
    },
  );

  it('deletes its photos', async () => {
    expect(await listPhotoNames()).toEqual([]);
  });
});

describe('removeUnreferencedPhotos', () => {
  it('removes a file that an interrupted save left', async () => {
    const { photoUri } = await createPlantWithPhoto();
    await services.fileSystem.writeText(
      getPhotoPath(services, 'orphan.jpg'),
      'x',
    );
    await removeUnreferencedPhotos(services);
    expect(await listPhotoNames()).toEqual([photoUri]);
  });

  it('removes nothing when the database cannot be read', async () => {
    const { photoUri } = await createPlantWithPhoto();
    services.database.failNext('SELECT');
    await removeUnreferencedPhotos(services);
    expect(await listPhotoNames()).toEqual([photoUri]);
  });
});
