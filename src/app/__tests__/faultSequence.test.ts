import { createTestServices } from '../../../dev/testing/createTestServices';
import { listAllEvents } from '../../../dev/testing/plants';
import { runRandomActions } from '../../../dev/testing/faults/runRandomActions';
import {
  getPhotoDirectory,
  listReferencedPhotos,
} from '../../data/photoStorage';
import { listPlants } from '../../data/repositories/plants';
import { loadScheduleContext } from '../../data/scheduleContext';
import { toCalendarDate } from '../../domain/calendarDate';
import { planWateringReminders } from '../../domain/reminderPlan';
import { encodeAnnouncedPlants } from '../../features/reminders/notificationPayload';

const SEED = 1;

describe('after 1,000 random actions', () => {
  let services;
  let result;

  beforeAll(async () => {
    services = await createTestServices();
    result = await runRandomActions(services, SEED, 1000);
  });

  it('has met failures and logged events', () => {
    expect(result.failedActionCount).toBeGreaterThan(20);
    expect(result.expectedEvents.length).toBeGreaterThan(50);
  });

  it('has exactly the events that the user was told were saved', async () => {
    const events = (await listAllEvents(services)).map(
      ({ plantId, type, at }) => `${plantId} ${type} ${toCalendarDate(at)}`,
    );
    expect(events.sort()).toEqual([...result.expectedEvents].sort());
  });

  it('has a file for each photo and no other', async () => {
    const fileNames = await services.fileSystem.listDirectory(
      getPhotoDirectory(services),
    );
    expect(fileNames.sort()).toEqual(
      (await listReferencedPhotos(services.database)).sort(),
    );
  });

  it('has reminders that match the data', async () => {
    const context = await loadScheduleContext(services);
    const plants = (await listPlants(services.database, context.date)).filter(
      plant => plant.archivedAt === null,
    );
    const expectedTriggers = planWateringReminders(plants, context, '08:00')
      .filter(({ fireAt }) => fireAt > services.clock.now())
      .map(({ fireAt, plants: duePlants }) => ({
        fireAt,
        payload: encodeAnnouncedPlants(duePlants),
      }));
    expect(services.notifications.getScheduled()).toMatchObject(
      expectedTriggers,
    );
  });

  it('shows the stored plants without a restart', () => {
    expect(result.staleSnapshotCount).toBe(0);
  });
});
