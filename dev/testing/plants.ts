import { createPlant, type PlantInput } from '../../src/data/plantEditing';
import { CARE_EVENTS_TABLE } from '../../src/data/repositories/careEvents';
import { findPlants } from '../../src/data/repositories/plants';
import { buildSelectList } from '../../src/data/repositories/table';
import {
  type CalendarDate,
  toCalendarDate,
} from '../../src/domain/calendarDate';
import type { CareEvent, GardenPlant } from '../../src/domain/plant';
import type { Services } from '../../src/services';

/** An "Other plant", which is watered every 7 days and fertilised every 30. */
export const PLANT_INPUT: PlantInput = {
  nickname: 'Fern A',
  speciesId: 'other',
  speciesName: '',
  location: '',
  potDiameterCm: 15,
  acquiredOn: '2027-01-01',
  notes: '',
  waterIntervalDays: null,
  fertiliseIntervalDays: null,
  photo: null,
};

export async function loadPlant(
  { clock, database }: Services,
  plantId: string,
): Promise<GardenPlant> {
  const today = toCalendarDate(clock.now());
  const [plant] = await findPlants(database, today, [plantId]);
  if (!plant) {
    throw new Error(`No plant has id ${plantId}`);
  }
  return plant;
}

export async function createTestPlant(
  services: Services,
  {
    lastWateredOn,
    ...input
  }: Partial<PlantInput> & { lastWateredOn?: CalendarDate } = {},
): Promise<GardenPlant> {
  const fields = { ...PLANT_INPUT, ...input };
  return loadPlant(
    services,
    await createPlant(services, fields, lastWateredOn),
  );
}

/** Returns every event, oldest first. */
export function listAllEvents({ database }: Services): Promise<CareEvent[]> {
  return database.query<CareEvent>(
    `SELECT ${buildSelectList(CARE_EVENTS_TABLE)} FROM care_events ORDER BY at, rowid`,
  );
}

/** Picks a photo from the library, as a form holds it before saving. */
export async function pickTestPhoto({ photoPicker }: Services) {
  const result = await photoPicker.pick('photoLibrary');
  if (result.status !== 'picked') {
    throw new Error(`The photo picker returned ${result.status}`);
  }
  return { kind: 'picked', uri: result.uri } as const;
}
