import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { removeUnreferencedPhotos } from '../../photoStorage';
import { rollBackUncommittedSettings } from '../settingsRollback';
import { interceptCalls } from '../testing/interceptCalls';
import {
  createZip,
  pickFile,
  readStoredData,
  restorePickedFile,
  type StoredData,
} from '../testing/userActions';
import { createVersion1Services, editExport } from '../testing/version1';

// A fixed name for the renamed photo makes the results of separate restores comparable.
jest.mock('uuid', () => ({ v4: () => 'generated' }));

/** Differs from the phone in rows and settings. It adds a photo, drops one and replaces one under its name. */
const ARCHIVE = createZip({
  'sprigday.json': editExport(root => {
    root.plants[0].nickname = 'Restored Moss';
    root.careEvents.pop();
    root.diaryEntries[0].photoUri = 'new.jpg';
    root.settings.language = 'zh';
    root.settings.city = 'beijing';
  }),
  'photos/moss.jpg': 'pixels of Restored Moss',
  'photos/new.jpg': 'pixels of a new leaf',
});

interface RestoreRun {
  services: FakeServices;
  steps: string[];
  isRejected: boolean;
}

async function runRestore(
  shouldFail: (stepIndex: number) => boolean,
): Promise<RestoreRun> {
  const services = await createVersion1Services();
  const steps: string[] = [];
  const failingServices = interceptCalls(services, description => {
    steps.push(description);
    if (shouldFail(steps.length - 1)) {
      throw new Error(`Injected failure: ${description}`);
    }
  });
  const file = await pickFile(services, ARCHIVE, 'backup.zip');
  const [result] = await Promise.allSettled([
    restorePickedFile(failingServices, file),
  ]);
  return { services, steps, isRejected: result.status === 'rejected' };
}

async function runLaunchRecovery(services: FakeServices): Promise<void> {
  await rollBackUncommittedSettings(services);
  await removeUnreferencedPhotos(services);
}

let oldData: StoredData;
let newData: StoredData;
let steps: string[];
let commitIndex: number;

beforeAll(async () => {
  oldData = await readStoredData(await createVersion1Services());
  const run = await runRestore(() => false);
  newData = await readStoredData(run.services);
  steps = run.steps;
  commitIndex = steps.indexOf('COMMIT');
});

it('replaces rows, photos and settings when no step fails', () => {
  expect(newData).toMatchObject({
    tables: { plants: [{ nickname: 'Restored Moss' }, {}, {}] },
    settings: { language: 'zh' },
  });
  expect(Object.values(newData.photos)).toEqual([
    'pixels of Restored Moss',
    'pixels of a new leaf',
  ]);
});

it('leaves the old data whole whenever one failed step rejects the restore', async () => {
  for (const [index, step] of steps.entries()) {
    const { services, isRejected } = await runRestore(each => each === index);
    if (isRejected) {
      expect({ step, ...(await readStoredData(services)) }).toEqual({
        step,
        ...oldData,
      });
    }
  }
});

it('leaves the new data whole whenever it resolves despite one failed step', async () => {
  for (const [index, step] of steps.entries()) {
    const { services, isRejected } = await runRestore(each => each === index);
    if (!isRejected) {
      await runLaunchRecovery(services);
      expect({ step, ...(await readStoredData(services)) }).toEqual({
        step,
        ...newData,
      });
    }
  }
});

it('has the old data after a kill up to the commit, and the new data after a later one', async () => {
  for (const [index, step] of steps.entries()) {
    // After a kill no further call has an effect, including those of the error handling.
    const { services } = await runRestore(each => each >= index);
    await runLaunchRecovery(services);
    const expectedData = index <= commitIndex ? oldData : newData;
    expect({ step, ...(await readStoredData(services)) }).toEqual({
      step,
      ...expectedData,
    });
  }
});

it('still has the old settings when the first recovery fails too', async () => {
  const { services } = await runRestore(each => each >= commitIndex);
  services.keyValueStore.failNext('setItem settings');
  await runLaunchRecovery(services);
  await runLaunchRecovery(services);
  expect(await readStoredData(services)).toEqual(oldData);
});
