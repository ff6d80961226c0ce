/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import fc from 'fast-check';
import {
  addDays,
  getDayBounds,
  listDates,
  toCalendarDate,
  toClockTime,
  toTimestamp,
} from '../calendarDate';
import { buildCareCalendar, groupPlantsByCareDays } from '../careCalendar';
import { planWateringReminders } from '../reminderPlan';
import { findFirstDueDate, isCareDue, projectCareDates } from '../schedule';
import { getSeason } from '../season';

const OPTIONS = { seed: 20270412, numRuns: 60 };

const dates = fc
  .integer({ min: 0, max: 730 })
  .map(days => addDays('2027-01-01', days));
const types = fc.constantFrom('water', 'fertilise');

const gardens = dates.chain(date => {
  const pastDates = fc
    .integer({ min: -60, max: 0 })
    .map(days => addDays(date, days));
  const care = fc.record({
    waterIntervalDays: fc.integer({ min: 1, max: 60 }),
    fertiliseIntervalDays: fc.integer({ min: 1, max: 120 }),
    createdOn: pastDates,
    lastWateredOn: fc.option(pastDates),
    lastFertilisedOn: fc.option(pastDates),
    postponedOn: pastDates,
    postponedUntil: fc
      .integer({ min: -5, max: 20 })
      .map(days => addDays(date, days)),
  });
  return fc.record({
    plants: fc.array(fc.record({ care }), { minLength: 1, maxLength: 5 }),
    context: fc.record({
      date: fc.constant(date),
      hemisphere: fc.constantFrom('north', 'south'),
      weather: fc.option(
        fc.record({
          tempC: fc.integer({ min: -10, max: 40 }),
          humidityPct: fc.integer({ min: 0, max: 100 }),
        }),
      ),
    }),
  });
});

describe.each([
  ['UTC', 0],
  ['Asia/Shanghai', -480],
  ['America/New_York', 300],
  ['Europe/London', 0],
  ['America/Santiago', 180],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
])('in %s', (timeZone, januaryOffsetMinutes) => {
  beforeAll(() => global.setTimeZone(timeZone));

  it('runs with the offset of that zone', () => {
    expect(new Date(2027, 0, 15).getTimezoneOffset()).toBe(
      januaryOffsetMinutes,
    );
  });

  it('bounds every day of a year by its first and last millisecond', () => {
    for (const date of listDates('2027-01-01', '2027-12-31')) {
      const { start, end } = getDayBounds(date);
      expect([start - 1, start, end - 1].map(toCalendarDate)).toEqual([
        addDays(date, -1),
        date,
        date,
      ]);
    }
  });

  it('makes a late watering due from the start of the seventh day', () => {
    const care = {
      waterIntervalDays: 7,
      lastWateredOn: toCalendarDate(toTimestamp('2027-04-10', '23:50')),
      postponedOn: null,
      postponedUntil: null,
    };
    const isDueAt = (date, time) =>
      isCareDue('water', care, {
        date: toCalendarDate(toTimestamp(date, time)),
        hemisphere: 'north',
        weather: null,
      });
    expect([
      isDueAt('2027-04-16', '23:59'),
      isDueAt('2027-04-17', '00:00'),
    ]).toEqual([false, true]);
  });

  it('fires every reminder on its day at the reminder time', () => {
    fc.assert(
      fc.property(gardens, ({ plants, context }) => {
        const reminders = planWateringReminders(plants, context, '08:00');
        expect(
          reminders.map(({ fireAt }) => [
            toCalendarDate(fireAt),
            toClockTime(fireAt),
          ]),
        ).toEqual(reminders.map(({ date }) => [date, '08:00']));
      }),
      OPTIONS,
    );
  });
});

it('finds the same first due day as a search day by day', () => {
  fc.assert(
    fc.property(gardens, types, ({ plants: [{ care }], context }, type) => {
      const expectedDate = listDates(
        context.date,
        addDays(context.date, 300),
      ).find(date => isCareDue(type, care, { ...context, date }));
      expect(findFirstDueDate(type, care, context)).toBe(expectedDate);
    }),
    OPTIONS,
  );
});

it('projects no fertilising in winter', () => {
  fc.assert(
    fc.property(gardens, ({ plants: [{ care }], context }) => {
      const lastDate = addDays(context.date, 365);
      const seasons = projectCareDates(
        'fertilise',
        care,
        context,
        lastDate,
      ).map(date => getSeason(date, context.hemisphere));
      expect(seasons).not.toContain('winter');
    }),
    OPTIONS,
  );
});

it('announces exactly the plants that are due on each reminder day', () => {
  fc.assert(
    fc.property(gardens, ({ plants, context }) => {
      for (const reminder of planWateringReminders(plants, context, '08:00')) {
        const duePlants = plants.filter(({ care }) =>
          isCareDue('water', care, { ...context, date: reminder.date }),
        );
        expect(duePlants).not.toHaveLength(0);
        expect(reminder.plants).toEqual(duePlants);
      }
    }),
    OPTIONS,
  );
});

it('gives each plant of a calendar group the days of its own projection', () => {
  fc.assert(
    fc.property(gardens, types, ({ plants, context }, type) => {
      const lastDate = addDays(context.date, 120);
      const groups = groupPlantsByCareDays(plants, context);
      const calendar = buildCareCalendar(groups, context, lastDate);
      for (const plant of plants) {
        const calendarDates = listDates(context.date, lastDate).filter(date =>
          calendar
            .get(date)
            ?.some(
              group => group.type === type && group.plants.includes(plant),
            ),
        );
        expect(calendarDates).toEqual(
          projectCareDates(type, plant.care, context, lastDate),
        );
      }
    }),
    OPTIONS,
  );
});
