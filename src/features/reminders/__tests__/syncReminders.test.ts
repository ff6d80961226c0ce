import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createTestPlant } from '../../../../dev/testing/plants';
import { createAiringWindow } from '../../../data/airingEditing';
import { logCare } from '../../../data/careLog';
import { archivePlant } from '../../../data/plantEditing';
import { updateSettings } from '../../../data/settings';
import { storedWeatherCache } from '../../../data/weatherCache';
import {
  countDaysBetween,
  toCalendarDate,
  toTimestamp,
} from '../../../domain/calendarDate';
import { syncReminders } from '../syncReminders';

let services;

async function syncAndList() {
  await syncReminders(services);
  return services.notifications.getScheduled();
}

async function syncAndListDates() {
  return (await syncAndList()).map(({ fireAt }) => toCalendarDate(fireAt));
}

beforeEach(async () => {
  services = await createTestServices({ now: '2027-04-12T07:00' });
});

describe('the plan', () => {
  it('is empty without plants', async () => {
    expect(await syncAndList()).toEqual([]);
  });

  it('starts at 08:00 on day 7 after a watering at 14:30', async () => {
    services.clock.set('2027-04-12T14:30');
    await createTestPlant(services, { lastWateredOn: '2027-04-12' });
    expect((await syncAndList())[0].fireAt).toBe(
      toTimestamp('2027-04-19', '08:00'),
    );
  });

  it('starts at a distant first due day', async () => {
    await createTestPlant(services, {
      waterIntervalDays: 32,
      lastWateredOn: '2027-04-12',
    });
    expect((await syncAndListDates())[0]).toBe('2027-05-14');
  });

  it('applies the weather at planning time', async () => {
    await createTestPlant(services, {
      waterIntervalDays: 10,
      lastWateredOn: '2027-04-12',
    });
    await storedWeatherCache.save(services, {
      fetchedAt: services.clock.now(),
      lat: 0,
      lon: 0,
      tempC: 35,
      humidityPct: 50,
      uvIndex: 5,
      rainChancePct: 0,
    });
    expect((await syncAndListDates())[0]).toBe('2027-04-20');
  });

  it('reaches months ahead', async () => {
    await createTestPlant(services);
    const lastDate = (await syncAndListDates()).at(-1);
    expect(countDaysBetween('2027-04-12', lastDate)).toBeGreaterThan(90);
  });

  it('leaves out an archived plant', async () => {
    const { id } = await createTestPlant(services);
    await syncReminders(services);
    await archivePlant(services, id, 'givenAway');
    expect(await syncAndList()).toEqual([]);
  });

  it('is cancelled when reminders are switched off', async () => {
    await createTestPlant(services);
    await syncReminders(services);
    await updateSettings(services, { notify: false });
    expect(await syncAndList()).toEqual([]);
  });

  it('fills at most 50 triggers, and airing takes none from watering', async () => {
    await createTestPlant(services);
    const wateringsAlone = await syncAndList();
    for (const startTime of ['09:00', '12:00', '15:00', '18:00']) {
      await createAiringWindow(services, {
        startTime,
        minutes: 20,
        remind: true,
      });
    }
    const notifications = await syncAndList();
    expect(notifications).toHaveLength(50);
    expect(
      notifications.filter(({ channel }) => channel === 'watering'),
    ).toEqual(wateringsAlone);
  });

  it('is completed by the next sync after a failure', async () => {
    await createTestPlant(services);
    services.notifications.failNext('schedule', 3);
    const partialCount = (await syncAndList()).length;
    expect((await syncAndList()).length).toBeGreaterThan(partialCount);
  });
});

describe('the text', () => {
  it('counts the plants that are due on each day', async () => {
    await createTestPlant(services, { nickname: 'Fern' });
    await createTestPlant(services, {
      nickname: 'Ivy',
      lastWateredOn: '2027-04-06',
    });
    expect((await syncAndList()).slice(0, 2)).toMatchObject([
      { title: '1 plant needs water today', body: 'Fern' },
      { title: '2 plants need water today', body: 'Fern, Ivy' },
    ]);
  });

  it('lists five names and counts the rest', async () => {
    for (const nickname of 'ABCDEFG') {
      await createTestPlant(services, { nickname });
    }
    expect((await syncAndList())[0].body).toBe('A, B, C, D, E and 2 more');
  });

  it('follows the language', async () => {
    await createTestPlant(services);
    await updateSettings(services, { language: 'zh' });
    expect((await syncAndList())[0].title).toBe('今天有 1 盆植物要浇水');
  });

  it('keeps markup and placeholders in a nickname as text', async () => {
    const nickname = '<b>{{count}}</b> $t(waterAll) &';
    await createTestPlant(services, { nickname });
    expect((await syncAndList())[0].body).toBe(nickname);
  });
});

describe('today’s notification', () => {
  let plant;

  beforeEach(async () => {
    plant = await createTestPlant(services);
    await syncReminders(services);
  });

  it('is cancelled when the plant is watered first', async () => {
    await logCare(services, [plant.id], { type: 'water' });
    expect((await syncAndListDates())[0]).toBe('2027-04-19');
  });

  it('stays pending while an inexact alarm is late', async () => {
    services.clock.set('2027-04-12T08:10');
    expect((await syncAndListDates())[0]).toBe('2027-04-12');
  });

  it('is not repeated when the reminder time moves after it', async () => {
    services.clock.set('2027-04-12T09:00');
    await services.notifications.deliverDue();
    await updateSettings(services, { reminderTime: '18:00' });
    await syncReminders(services);
    expect((await syncAndListDates())[0]).toBe('2027-04-13');
  });

  it('is cancelled when the reminder time moves into the past', async () => {
    await updateSettings(services, { reminderTime: '06:00' });
    expect((await syncAndListDates())[0]).toBe('2027-04-13');
  });
});
