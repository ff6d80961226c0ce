import {
  fakeNotifee,
  PLATFORMS,
  setPlatform,
} from '../../../../dev/testing/nativeLibraries';
import type { Notifications, ScheduledNotification } from '../../notifications';
import { createNotifications } from '../notifications';

const LABELS = {
  channelNames: { watering: 'Watering', airing: 'Airing' },
  waterAllAction: 'Water all',
};
const REMINDER: ScheduledNotification = {
  id: 'water-1',
  channel: 'watering',
  fireAt: Date.now() + 3_600_000,
  title: '1 plant needs water today',
  body: 'Fern <b> & Co',
  payload: '2027-04-17',
};
const EVENT = { id: 'water-1', channel: 'watering', payload: '2027-04-17' };

let notifications: Notifications;
const listener = jest.fn();

beforeEach(async () => {
  notifications = createNotifications();
  notifications.subscribe(listener);
  await notifications.configure(LABELS);
});

async function displayReminder(overrides?: Partial<ScheduledNotification>) {
  const reminder = { ...REMINDER, ...overrides };
  await notifications.schedule(reminder);
  await fakeNotifee.deliver(reminder.id);
}

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('schedules a trigger that fires without the exact-alarm permission', async () => {
    await displayReminder();
    expect(listener).toHaveBeenCalledWith({ ...EVENT, type: 'delivered' });
  });

  it('rejects a time in the past instead of throwing synchronously', async () => {
    await expect(
      notifications.schedule({ ...REMINDER, fireAt: 1 }),
    ).rejects.toThrow('future');
  });

  it('does not report the creation of a trigger', async () => {
    await notifications.schedule(REMINDER);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([
    [['water-1'], ['water-2']],
    [[], ['water-1', 'water-2']],
  ])('cancels %j and keeps %j', async (cancelledIds, expectedIds) => {
    await notifications.schedule(REMINDER);
    await notifications.schedule({ ...REMINDER, id: 'water-2' });
    await notifications.cancelScheduled(cancelledIds);
    expect(await notifications.getScheduledIds()).toEqual(expectedIds);
  });

  it.each([
    ['water-1', ['water-2']],
    [undefined, []],
  ])('dismisses id %s and leaves %j displayed', async (id, expectedIds) => {
    await displayReminder();
    await displayReminder({ id: 'water-2' });
    await notifications.dismiss(id);
    expect([...fakeNotifee.state.displayed.keys()]).toEqual(expectedIds);
  });

  it('gives an airing reminder no action', async () => {
    await displayReminder({ channel: 'airing' });
    expect(fakeNotifee.getActionTitles('water-1')).toEqual([]);
  });

  it.each([true, false])(
    'reports Water all when isForeground is %s',
    async isForeground => {
      await displayReminder();
      fakeNotifee.state.isForeground = isForeground;
      await fakeNotifee.pressAction('water-1', 'Water all');
      expect(listener).toHaveBeenLastCalledWith({ ...EVENT, type: 'waterAll' });
    },
  );

  it('keeps the background task running until its listeners finish', async () => {
    await displayReminder();
    let isFinished = false;
    notifications.subscribe(async () => {
      await new Promise(resolve => setTimeout(resolve, 10));
      isFinished = true;
    });
    fakeNotifee.state.isForeground = false;
    await fakeNotifee.pressAction('water-1', 'Water all');
    expect(isFinished).toBe(true);
  });

  it('returns a press from before the UI mounted once', async () => {
    await displayReminder();
    await fakeNotifee.press('water-1');
    expect(await notifications.consumeLaunchPress()).toEqual({
      ...EVENT,
      type: 'press',
    });
    expect(await notifications.consumeLaunchPress()).toBeNull();
  });

  it('has no launch press after Water all', async () => {
    await displayReminder();
    await fakeNotifee.pressAction('water-1', 'Water all');
    expect(await notifications.consumeLaunchPress()).toBeNull();
  });
});

it('returns the press that started the process on Android', async () => {
  setPlatform('android');
  await displayReminder();
  await fakeNotifee.press('water-1');
  expect(await createNotifications().consumeLaunchPress()).toEqual({
    ...EVENT,
    type: 'press',
  });
});

it.each([
  ['android', 'Fern &lt;b&gt; &amp; Co'],
  ['ios', 'Fern <b> & Co'],
] as const)('passes the body on %s as %s', async (platform, expectedBody) => {
  setPlatform(platform);
  await displayReminder();
  expect(fakeNotifee.state.displayed.get('water-1')?.body).toBe(expectedBody);
});

it('creates named channels with a sound', () => {
  expect([...fakeNotifee.state.channels.values()]).toMatchObject([
    { id: 'watering', name: 'Watering', sound: 'default' },
    { id: 'airing', name: 'Airing', sound: 'default' },
  ]);
});

it('rejects schedule before configure', async () => {
  await expect(createNotifications().schedule(REMINDER)).rejects.toThrow(
    'configure()',
  );
});
