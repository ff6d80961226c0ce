import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createTestPlant, listAllEvents } from '../../../../dev/testing/plants';
import { postponeWatering } from '../../../data/plantEditing';
import { subscribeToReminderEvents } from '../reminderEvents';
import { syncReminders } from '../syncReminders';

const NOTIFICATION_ID = 'watering-2027-04-12';

let services;
let announcedPlants;

async function pressWaterAll() {
  await services.notifications.pressWaterAll(NOTIFICATION_ID);
  return (await listAllEvents(services)).map(event => event.plantId).sort();
}

beforeEach(async () => {
  services = await createTestServices({ now: '2027-04-12T07:00' });
  subscribeToReminderEvents(services);
  announcedPlants = [
    await createTestPlant(services),
    await createTestPlant(services),
  ];
  await syncReminders(services);
  services.clock.set('2027-04-12T08:00');
  await services.notifications.deliverDue();
});

it('waters the announced plants and no plant that became due later', async () => {
  await createTestPlant(services);
  expect(await pressWaterAll()).toEqual(
    announcedPlants.map(plant => plant.id).sort(),
  );
});

it('skips an announced plant that is no longer due', async () => {
  await postponeWatering(services, announcedPlants[0], '2027-04-14');
  expect(await pressWaterAll()).toEqual([announcedPlants[1].id]);
});

it('replans the reminders', async () => {
  await pressWaterAll();
  expect(services.notifications.getScheduled()[0].id).toBe(
    'watering-2027-04-19',
  );
});

it('dismisses the notification', async () => {
  await pressWaterAll();
  expect(services.notifications.getDisplayed()).toEqual([]);
});

it('keeps the notification when the write fails', async () => {
  services.database.failNext('INSERT');
  await pressWaterAll();
  expect(services.notifications.getDisplayed()).toHaveLength(1);
});
