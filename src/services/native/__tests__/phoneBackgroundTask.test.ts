import {
  fakeNotifee,
  PLATFORMS,
  setPlatform,
  type PlatformName,
} from '../../../../dev/testing/nativeLibraries';
import type { PlantInput } from '../../../data/plantEditing';
import type { Services } from '../../index';

const FERN: PlantInput = {
  nickname: 'Fern A',
  speciesId: 'other',
  speciesName: '',
  location: '',
  potDiameterCm: 15,
  acquiredOn: '2027-04-10',
  notes: '',
  waterIntervalDays: null,
  fertiliseIntervalDays: null,
  photo: null,
};
const REMINDER_ID = 'watering-2027-04-11';

// A background task never mounts App, and this suite reloads every module for each process.
jest.mock('../../../app/App', () => ({ App: null }));

/** Discards all JavaScript state. The database, the stores and the triggers stay. */
function restartProcess(platform: PlatformName, time: Date): void {
  jest.resetModules();
  setPlatform(platform);
  jest.spyOn(Date, 'now').mockReturnValue(time.getTime());
}

function loadServices(): Services {
  return require('../createNativeServices').createNativeServices();
}

async function savePlantWithReminders(): Promise<void> {
  const services = loadServices();
  await require('../../../data/prepareDatabase').prepareDatabase(
    services.database,
  );
  await require('../../../data/plantEditing').createPlant(services, FERN);
  await require('../../../features/reminders').syncReminders(services);
}

afterEach(() => jest.mocked(Date.now).mockRestore());

describe.each(PLATFORMS)('Water all with the app closed on %s', platform => {
  beforeEach(async () => {
    restartProcess(platform, new Date(2027, 3, 10, 22));
    await savePlantWithReminders();

    restartProcess(platform, new Date(2027, 3, 11, 12));
    fakeNotifee.state.isForeground = false;
    require('../../../../index');
    await fakeNotifee.deliver(REMINDER_ID);
    await fakeNotifee.pressAction(REMINDER_ID, 'Water all');
  });

  it('logs one watering', async () => {
    restartProcess(platform, new Date(2027, 3, 11, 13));
    const events = await loadServices().database.query(
      'SELECT type FROM care_events',
    );
    expect(events).toEqual([{ type: 'water' }]);
  });

  it('moves the first reminder to the next due day', () => {
    const [firstId] = [...fakeNotifee.state.triggers.keys()].sort();
    expect(firstId).toBe('watering-2027-04-18');
  });

  it('dismisses the notification', () => {
    expect(fakeNotifee.state.displayed.size).toBe(0);
  });
});
