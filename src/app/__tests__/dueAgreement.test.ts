import fc from 'fast-check';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { createTestPlant } from '../../../dev/testing/plants';
import { archivePlant, postponeWatering } from '../../data/plantEditing';
import { listPlants } from '../../data/repositories/plants';
import { loadRoutine } from '../../../dev/testing/routine';
import { loadScheduleContext } from '../../data/scheduleContext';
import { updateSettings } from '../../data/settings';
import { storedWeatherCache } from '../../data/weatherCache';
import { addDays, toCalendarDate } from '../../domain/calendarDate';
import {
  buildCareCalendar,
  groupPlantsByCareDays,
} from '../../domain/careCalendar';
import { countDaysUntilDue } from '../../domain/schedule';
import { PLANT_SPECIES_IDS } from '../../domain/species';
import { syncReminders } from '../../features/reminders';
import { filterAnnouncedPlants } from '../../features/reminders/notificationPayload';

const gardens = fc.record({
  dayOfYear: fc.integer({ min: 0, max: 364 }),
  elapsedDays: fc.integer({ min: 0, max: 12 }),
  hemisphere: fc.constantFrom('north', 'south'),
  tempC: fc.integer({ min: 20, max: 40 }),
  humidityPct: fc.integer({ min: 10, max: 100 }),
  plants: fc.array(
    fc.record({
      speciesId: fc.constantFrom(...PLANT_SPECIES_IDS),
      waterIntervalDays: fc.option(fc.integer({ min: 1, max: 20 })),
      wateredDaysAgo: fc.option(fc.integer({ min: 0, max: 15 })),
      postponedDays: fc.option(fc.integer({ min: 1, max: 8 }), { freq: 2 }),
      isArchived: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 2, maxLength: 8 },
  ),
});

async function createGarden({
  dayOfYear,
  elapsedDays,
  hemisphere,
  tempC,
  humidityPct,
  plants,
}) {
  const services = await createTestServices({ now: '2027-01-01T07:00' });
  services.clock.advanceDays(dayOfYear);
  const date = toCalendarDate(services.clock.now());
  for (const {
    wateredDaysAgo,
    postponedDays,
    isArchived,
    ...input
  } of plants) {
    const lastWateredOn =
      wateredDaysAgo === null ? undefined : addDays(date, -wateredDaysAgo);
    const plant = await createTestPlant(services, { ...input, lastWateredOn });
    if (postponedDays !== null) {
      await postponeWatering(services, plant, addDays(date, postponedDays));
    }
    if (isArchived) {
      await archivePlant(services, plant.id, 'died');
    }
  }
  services.clock.advanceDays(elapsedDays);
  await updateSettings(services, { hemisphere });
  const weather = { tempC, humidityPct, uvIndex: 1, rainChancePct: 0 };
  await storedWeatherCache.save(services, {
    ...weather,
    lat: 0,
    lon: 0,
    fetchedAt: services.clock.now(),
  });
  return services;
}

function listIds(plants) {
  return plants.map(plant => plant.id).sort();
}

it('agrees on today’s waterings in the badge, calendar, routine and reminder', async () => {
  await fc.assert(
    fc.asyncProperty(gardens, async garden => {
      const services = await createGarden(garden);
      const context = await loadScheduleContext(services);
      const allPlants = await listPlants(services.database, context.date);
      const plants = allPlants.filter(plant => plant.archivedAt === null);
      await syncReminders(services);

      const badgeIds = listIds(
        plants.filter(
          ({ care }) => countDaysUntilDue('water', care, context) <= 0,
        ),
      );
      const calendar = buildCareCalendar(
        groupPlantsByCareDays(plants, context),
        context,
        context.date,
      );
      const calendarPlants = (calendar.get(context.date) ?? [])
        .filter(group => group.type === 'water')
        .flatMap(group => group.plants);
      const routinePlants = (await loadRoutine(services))
        .filter(item => item.source === 'water' && !item.isDone)
        .map(item => item.plant);
      const reminder = services.notifications
        .getScheduled()
        .find(({ fireAt }) => toCalendarDate(fireAt) === context.date);

      expect({
        calendar: listIds(calendarPlants),
        routine: listIds(routinePlants),
        reminder: listIds(
          filterAnnouncedPlants(allPlants, reminder?.payload ?? ''),
        ),
      }).toEqual({ calendar: badgeIds, routine: badgeIds, reminder: badgeIds });
    }),
    { seed: 7, numRuns: 60 },
  );
});
