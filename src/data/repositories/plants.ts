import { getSpeciesProfile } from '../../content/species';
import {
  type CalendarDate,
  getDayBounds,
  getEarlierDate,
  toCalendarDate,
} from '../../domain/calendarDate';
import { comparePlantsByName } from '../../domain/nameOrder';
import type { CareType, GardenPlant, Plant } from '../../domain/plant';
import type { SqlExecutor } from '../../services/database';
import { buildSelectList, type Table } from './table';

export const PLANTS_TABLE: Table<Plant> = {
  name: 'plants',
  columns: {
    id: 'id',
    nickname: 'nickname',
    speciesId: 'species_id',
    speciesName: 'species_name',
    location: 'location',
    potDiameterCm: 'pot_diameter_cm',
    acquiredOn: 'acquired_on',
    photoUri: 'photo_uri',
    notes: 'notes',
    waterIntervalDays: 'water_interval_days',
    fertiliseIntervalDays: 'fertilise_interval_days',
    postponedOn: 'postponed_on',
    postponedUntil: 'postponed_until',
    dismissedIntervalDays: 'dismissed_interval_days',
    archivedAt: 'archived_at',
    archiveReason: 'archive_reason',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
};

interface GardenPlantRow extends Plant {
  lastWateredAt: number | null;
  lastFertilisedAt: number | null;
  lastRepotAt: number | null;
}

function buildLatestEventSubquery(type: CareType): string {
  return `(SELECT MAX(at) FROM care_events
    WHERE plant_id = plants.id AND type = '${type}' AND at < ?1)`;
}

// ?1 is the end of the current day: later events are ignored, so a clock set back gives sensible dates.
const SELECT_GARDEN_PLANTS = `SELECT ${buildSelectList(PLANTS_TABLE)},
  ${buildLatestEventSubquery('water')} AS lastWateredAt,
  ${buildLatestEventSubquery('fertilise')} AS lastFertilisedAt,
  ${buildLatestEventSubquery('repot')} AS lastRepotAt
  FROM plants`;

function toOptionalDate(timestamp: number | null): CalendarDate | null {
  return timestamp === null ? null : toCalendarDate(timestamp);
}

function toGardenPlant(row: GardenPlantRow, today: CalendarDate): GardenPlant {
  const { lastWateredAt, lastFertilisedAt, lastRepotAt, ...plant } = row;
  const species = getSpeciesProfile(plant.speciesId);
  const isPostponed = plant.postponedOn !== null && plant.postponedOn <= today;
  return {
    ...plant,
    lastRepotOn: toOptionalDate(lastRepotAt),
    care: {
      waterIntervalDays: plant.waterIntervalDays ?? species.waterIntervalDays,
      fertiliseIntervalDays:
        plant.fertiliseIntervalDays ?? species.fertiliseIntervalDays,
      createdOn: getEarlierDate(toCalendarDate(plant.createdAt), today),
      lastWateredOn: toOptionalDate(lastWateredAt),
      lastFertilisedOn: toOptionalDate(lastFertilisedAt),
      postponedOn: isPostponed ? plant.postponedOn : null,
      postponedUntil: isPostponed ? plant.postponedUntil : null,
    },
  };
}

/** Returns every plant, archived ones included, in name order. */
export async function listPlants(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<GardenPlant[]> {
  const rows = await executor.query<GardenPlantRow>(SELECT_GARDEN_PLANTS, [
    getDayBounds(today).end,
  ]);
  return rows.map(row => toGardenPlant(row, today)).sort(comparePlantsByName);
}

/** Returns the plants among `ids` that exist, in no particular order. */
export async function findPlants(
  executor: SqlExecutor,
  today: CalendarDate,
  ids: readonly string[],
): Promise<GardenPlant[]> {
  const rows = await executor.query<GardenPlantRow>(
    `${SELECT_GARDEN_PLANTS} WHERE id IN (SELECT value FROM json_each(?2))`,
    [getDayBounds(today).end, JSON.stringify(ids)],
  );
  return rows.map(row => toGardenPlant(row, today));
}
