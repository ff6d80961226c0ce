import { v4 as createUuid } from 'uuid';
import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { ArchiveReason, Plant } from '../domain/plant';
import type { Services } from '../services';
import { getEventTimestamp } from './careLog';
import {
  type PhotoSelection,
  removeUnreferencedPhotos,
  saveWithPhoto,
} from './photoStorage';
import { emitPlantChange, type Undo } from './plantChanges';
import { CARE_EVENTS_TABLE } from './repositories/careEvents';
import { PLANTS_TABLE } from './repositories/plants';
import { deleteRows, insertRows, updateRow } from './repositories/table';

export interface PlantInput extends Pick<
  Plant,
  | 'nickname'
  | 'speciesId'
  | 'speciesName'
  | 'location'
  | 'potDiameterCm'
  | 'acquiredOn'
  | 'notes'
  | 'waterIntervalDays'
  | 'fertiliseIntervalDays'
> {
  photo: PhotoSelection | null;
}

/** Returns the new plant's id. `lastWateredOn` is stored as a watering event. */
export async function createPlant(
  services: Services,
  { photo, ...fields }: PlantInput,
  lastWateredOn: CalendarDate | null = null,
): Promise<string> {
  const id = createUuid();
  const now = services.clock.now();
  await saveWithPhoto(services, photo, photoUri =>
    services.database.transaction(async transaction => {
      await insertRows(transaction, PLANTS_TABLE, [
        {
          ...fields,
          id,
          photoUri,
          postponedOn: null,
          postponedUntil: null,
          dismissedIntervalDays: null,
          archivedAt: null,
          archiveReason: null,
          createdAt: now,
          updatedAt: now,
        },
      ]);
      if (lastWateredOn !== null) {
        const at = getEventTimestamp(lastWateredOn, now);
        await insertRows(transaction, CARE_EVENTS_TABLE, [
          { id: createUuid(), plantId: id, type: 'water', at, note: '' },
        ]);
      }
    }),
  );
  await emitPlantChange(services, [id]);
  return id;
}

export async function updatePlantFields(
  services: Services,
  plantId: string,
  changes: Partial<Plant>,
): Promise<void> {
  await updateRow(services.database, PLANTS_TABLE, plantId, {
    ...changes,
    updatedAt: services.clock.now(),
  });
  await emitPlantChange(services, [plantId]);
}

export function updatePlant(
  services: Services,
  plantId: string,
  { photo, ...fields }: PlantInput,
): Promise<void> {
  return saveWithPhoto(services, photo, photoUri =>
    updatePlantFields(services, plantId, { ...fields, photoUri }),
  );
}

/** The schema's cascades delete the plant's events, diary entries and tasks. */
export async function deletePlant(
  services: Services,
  plantId: string,
): Promise<void> {
  await deleteRows(services.database, PLANTS_TABLE, [plantId]);
  await removeUnreferencedPhotos(services);
  await emitPlantChange(services, [plantId]);
}

export async function postponeWatering(
  services: Services,
  { id, postponedOn, postponedUntil }: Plant,
  date: CalendarDate,
): Promise<Undo> {
  await updatePlantFields(services, id, {
    postponedOn: toCalendarDate(services.clock.now()),
    postponedUntil: date,
  });
  return () => updatePlantFields(services, id, { postponedOn, postponedUntil });
}

export function archivePlant(
  services: Services,
  plantId: string,
  archiveReason: ArchiveReason,
): Promise<void> {
  const archivedAt = services.clock.now();
  return updatePlantFields(services, plantId, { archivedAt, archiveReason });
}

export function unarchivePlant(
  services: Services,
  plantId: string,
): Promise<void> {
  return updatePlantFields(services, plantId, {
    archivedAt: null,
    archiveReason: null,
  });
}
