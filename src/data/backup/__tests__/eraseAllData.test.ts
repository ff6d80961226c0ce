import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { syncReminders } from '../../../features/reminders';
import { deletePlant } from '../../plantEditing';
import { eraseAllData } from '../eraseAllData';
import { interceptCalls } from '../testing/interceptCalls';
import {
  exportArchive,
  pickFile,
  readStoredData,
} from '../testing/userActions';
import { createVersion1Services } from '../testing/version1';

const FERNANDO_ID = '00000001-0000-4000-8000-000000000003';

let services: FakeServices;

beforeEach(async () => {
  services = await createVersion1Services();
});

it('leaves the rows and settings of a fresh install', async () => {
  await eraseAllData(services);
  expect(await readStoredData(services)).toEqual(
    await readStoredData(await createTestServices()),
  );
});

it('clears the whole key-value store', async () => {
  await services.keyValueStore.setItem('anyKey', 'value');
  await eraseAllData(services);
  expect(services.keyValueStore.items.size).toBe(0);
});

it('removes photos, exports and temporary files', async () => {
  await exportArchive(services);
  await pickFile(services, 'a picked document');
  await services.photoPicker.pick('camera');
  await eraseAllData(services);
  expect(services.fileSystem.listFiles()).toEqual([]);
});

it('finishes when the system protects an entry of the cache directory', async () => {
  const path = `${services.fileSystem.cacheDirectory}/Snapshots`;
  await services.fileSystem.makeDirectory(path);
  services.fileSystem.failNext(`remove ${path}`);
  await expect(eraseAllData(services)).resolves.toBeUndefined();
});

it('removes pending and displayed notifications', async () => {
  const { notifications } = services;
  await syncReminders(services);
  services.clock.advanceDays(2);
  await notifications.deliverDue();
  expect(notifications.getDisplayed()).not.toEqual([]);

  await eraseAllData(services);

  expect([
    ...notifications.getScheduled(),
    ...notifications.getDisplayed(),
  ]).toEqual([]);
});

it('leaves no text in the database file, also of rows deleted earlier', async () => {
  await deletePlant(services, FERNANDO_ID);
  await eraseAllData(services);
  const bytes = await services.database.withConnection(connection =>
    connection.export(),
  );
  expect(Buffer.from(bytes).toString()).not.toMatch(
    /Big Moss|split leaf|圆圆|Fernando|Spider mites/,
  );
});

it('emits one change for all data', async () => {
  const listener = jest.fn();
  services.dataChanges.subscribe(listener);
  await eraseAllData(services);
  expect(listener.mock.calls).toEqual([[{ scope: 'all' }]]);
});

it('still shows the garden after a kill that left the settings stored', async () => {
  const killedServices = interceptCalls(services, description => {
    if (description.startsWith('clear')) {
      throw new Error('Killed');
    }
  });
  await expect(eraseAllData(killedServices)).rejects.toThrow('Killed');
  expect((await readStoredData(services)).tables.plants).toHaveLength(3);
});

it('completes when it runs again after a failure', async () => {
  services.database.failNext('COMMIT');
  await expect(eraseAllData(services)).rejects.toThrow('Injected failure');
  await eraseAllData(services);
  expect(await readStoredData(services)).toEqual(
    await readStoredData(await createTestServices()),
  );
});
