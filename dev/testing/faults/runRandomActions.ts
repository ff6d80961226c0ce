import { isDeepStrictEqual } from 'node:util';
import { loadAppData } from '../../../src/app/providers/loadAppData';
import { runWithPhotoLock } from '../../../src/data/photoStorage';
import { listPlants } from '../../../src/data/repositories/plants';
import { syncReminders } from '../../../src/features/reminders/syncReminders';
import type { AppStore } from '../../../src/shared/state/appStore';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createRandom } from '../../sampleGardens/random';
import { ACTIONS, addPlant } from './actions';

const RESTART_PROBABILITY = 0.03;
const CLOCK_CHANGE_PROBABILITY = 0.1;
const FAILURE_PROBABILITY = 0.3;
const HOUR_MS = 60 * 60 * 1000;

interface Result {
  expectedEvents: string[];
  failedActionCount: number;
  /** How often the plants in memory differed from the database after a clock refresh. */
  staleSnapshotCount: number;
}

async function restartApp(services: FakeServices): Promise<AppStore> {
  const startup = await loadAppData(services);
  if (!('store' in startup)) {
    throw new Error(`Start-up failed: ${startup.failure}`);
  }
  // The start-up clean-up holds the lock until it has finished.
  await runWithPhotoLock(() => syncReminders(services));
  return startup.store;
}

/** Runs user actions among restarts, clock changes and injected failures, and restarts the next day. */
export async function runRandomActions(
  services: FakeServices,
  seed: number,
  actionCount: number,
): Promise<Result> {
  const { clock, database, fileSystem, imageResizer, notifications } = services;
  const failingServices = [database, fileSystem, imageResizer, notifications];
  const random = createRandom(seed);
  const result: Result = {
    expectedEvents: [],
    failedActionCount: 0,
    staleSnapshotCount: 0,
  };
  let store = await restartApp(services);
  services.dataChanges.subscribe(change => store.refresh(change));

  for (let index = 0; index < actionCount; index += 1) {
    if (random.nextFraction() < CLOCK_CHANGE_PROBABILITY) {
      clock.advance(random.nextInteger(-48, 144) * HOUR_MS);
      await notifications.deliverDue();
    }
    if (random.nextFraction() < RESTART_PROBABILITY) {
      store = await restartApp(services);
    }
    await store.refresh();
    const { plants, scheduleContext: schedule } = store.getState();
    if (!isDeepStrictEqual(plants, await listPlants(database, schedule.date))) {
      result.staleSnapshotCount += 1;
    }

    if (random.nextFraction() < FAILURE_PROBABILITY) {
      random
        .nextItem([database, ...failingServices])
        .failNext('', random.nextInteger(1, 4));
    }
    // Ids are random, so the plant is chosen by a seeded order.
    const plant = random.nextItem(
      [...plants].sort((a, b) => a.createdAt - b.createdAt),
    );
    const action = plants.length === 0 ? addPlant : random.nextItem(ACTIONS);
    const events = result.expectedEvents;
    await action({ services, random, schedule, plants, plant, events }).catch(
      (error: Error) => {
        if (!/Injected failure|Cannot copy the photo/.test(error.message)) {
          throw error;
        }
        result.failedActionCount += 1;
      },
    );
    await syncReminders(services);
    failingServices.forEach(service => service.clearFailures());
    clock.advance(60_000);
  }

  clock.advanceDays(1);
  await notifications.deliverDue();
  await restartApp(services);
  return result;
}
