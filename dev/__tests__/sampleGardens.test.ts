import { getSpeciesProfile } from '../../src/content/species';
import {
  countDaysBetween,
  toCalendarDate,
} from '../../src/domain/calendarDate';
import { insertSampleGarden } from '../sampleGardens';
import type { SampleGarden, SampleGardenName } from '../sampleGardens/types';
import { createTestServices } from '../testing/createTestServices';

async function createGarden(name: SampleGardenName, seed?: number) {
  return insertSampleGarden(await createTestServices(), name, seed);
}

/** On the default date, in spring, the interval equals the species' base interval. */
function listDaysUntilDue({ plants, careEvents }: SampleGarden): number[] {
  return plants
    .filter(plant => plant.archived_at === null)
    .map(plant => {
      const waterings = careEvents.filter(
        event => event.plant_id === plant.id && event.type === 'water',
      );
      const lastDate = toCalendarDate(
        Math.max(...waterings.map(({ at }) => at)),
      );
      const { waterIntervalDays } = getSpeciesProfile(plant.species_id);
      return waterIntervalDays - countDaysBetween(lastDate, '2027-04-12');
    });
}

it('inserts 60 plants and 10,000 events for the typical garden', async () => {
  const services = await createTestServices();
  await insertSampleGarden(services, 'typical');
  const rows = await services.database.query(
    `SELECT (SELECT count(*) FROM plants) AS plantCount,
            (SELECT count(*) FROM care_events) AS eventCount`,
  );
  expect(rows).toEqual([{ plantCount: 60, eventCount: 10_000 }]);
});

it('makes a minority of the typical garden due', async () => {
  const dueCount = listDaysUntilDue(await createGarden('typical')).filter(
    days => days <= 0,
  ).length;
  expect(dueCount).toBeGreaterThanOrEqual(5);
  expect(dueCount).toBeLessThanOrEqual(20);
});

it('gives the demo garden one overdue plant and one due today', async () => {
  expect(listDaysUntilDue(await createGarden('demo'))).toEqual([
    -2, 0, 4, 5, 5, 6,
  ]);
});

it('generates the same garden from the same seed', async () => {
  expect(await createGarden('demo', 7)).toEqual(await createGarden('demo', 7));
});

it('generates another garden from another seed', async () => {
  expect(await createGarden('demo', 7)).not.toEqual(
    await createGarden('demo', 8),
  );
});
