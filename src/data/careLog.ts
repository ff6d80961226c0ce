import { v4 as createUuid } from 'uuid';
import {
  type CalendarDate,
  toCalendarDate,
  toTimestamp,
} from '../domain/calendarDate';
import type { CareEvent, CareType } from '../domain/plant';
import { isCareDue } from '../domain/schedule';
import type { Services } from '../services';
import type { SqlExecutor } from '../services/database';
import { emitPlantChange, type Undo } from './plantChanges';
import {
  CARE_EVENTS_TABLE,
  listPlantEventsOnDate,
} from './repositories/careEvents';
import { findPlants } from './repositories/plants';
import { deleteRows, insertRows, updateRow } from './repositories/table';
import { loadScheduleContext } from './scheduleContext';

export interface CareInput {
  type: CareType;
  /** Defaults to today. */
  date?: CalendarDate;
  note?: string;
}

export interface LoggedCare {
  /** Zero when every plant already had this care on that day. */
  eventCount: number;
  undo: Undo;
}

/** A plant is watered or fertilised at most once a day; other care can repeat. */
function isOncePerDay(type: CareType): boolean {
  return type === 'water' || type === 'fertilise';
}

/** Care that is logged for another day has no known time, so it is stored at noon. */
export function getEventTimestamp(date: CalendarDate, now: number): number {
  return date === toCalendarDate(now) ? now : toTimestamp(date, '12:00');
}

async function insertEvents(
  transaction: SqlExecutor,
  plantIds: readonly string[],
  { type, at, note }: Omit<CareEvent, 'id' | 'plantId'>,
): Promise<CareEvent[]> {
  const existingEvents = isOncePerDay(type)
    ? await listPlantEventsOnDate(
        transaction,
        plantIds,
        type,
        toCalendarDate(at),
      )
    : [];
  const loggedPlantIds = new Set(existingEvents.map(event => event.plantId));
  const events = plantIds
    .filter(plantId => !loggedPlantIds.has(plantId))
    .map(plantId => ({ id: createUuid(), plantId, type, at, note }));
  await insertRows(transaction, CARE_EVENTS_TABLE, events);
  return events;
}

export async function deleteCareEvents(
  services: Services,
  events: readonly CareEvent[],
): Promise<void> {
  const ids = events.map(event => event.id);
  await deleteRows(services.database, CARE_EVENTS_TABLE, ids);
  await emitPlantChange(
    services,
    events.map(event => event.plantId),
  );
}

/** Logs one event for each plant in one transaction. */
export async function logCare(
  services: Services,
  plantIds: readonly string[],
  { type, date, note = '' }: CareInput,
): Promise<LoggedCare> {
  const now = services.clock.now();
  const at = date === undefined ? now : getEventTimestamp(date, now);
  const events = await services.database.transaction(transaction =>
    insertEvents(transaction, plantIds, { type, at, note }),
  );
  await emitPlantChange(services, plantIds);
  return {
    eventCount: events.length,
    undo: () => deleteCareEvents(services, events),
  };
}

/** Waters those of `plantIds` that are in the garden and due now. */
export async function waterDuePlants(
  services: Services,
  plantIds: readonly string[],
): Promise<LoggedCare> {
  const context = await loadScheduleContext(services);
  const plants = await findPlants(services.database, context.date, plantIds);
  const dueIds = plants
    .filter(plant => plant.archivedAt === null)
    .filter(plant => isCareDue('water', plant.care, context))
    .map(plant => plant.id);
  return logCare(services, dueIds, { type: 'water' });
}

/** Removes the plant's events of `type` on `date`. Undo puts them back with their notes. */
export async function removeCareOnDate(
  services: Services,
  plantId: string,
  type: CareType,
  date: CalendarDate,
): Promise<Undo> {
  const { database } = services;
  const events = await listPlantEventsOnDate(database, [plantId], type, date);
  await deleteCareEvents(services, events);
  return async () => {
    await insertRows(database, CARE_EVENTS_TABLE, events);
    await emitPlantChange(services, [plantId]);
  };
}

/** True when saving this care, as a new event or as an edit of `editedEvent`, would repeat once-a-day care. */
export async function isDuplicateCare(
  { database }: Services,
  plantId: string,
  { type, date }: Required<CareInput>,
  editedEvent?: CareEvent,
): Promise<boolean> {
  const events = isOncePerDay(type)
    ? await listPlantEventsOnDate(database, [plantId], type, date)
    : [];
  return events.length > 0 && !events.some(({ id }) => id === editedEvent?.id);
}

export async function updateCareEvent(
  services: Services,
  event: CareEvent,
  { type, date, note }: Required<CareInput>,
): Promise<void> {
  const at =
    date === toCalendarDate(event.at)
      ? event.at
      : getEventTimestamp(date, services.clock.now());
  await updateRow(services.database, CARE_EVENTS_TABLE, event.id, {
    type,
    at,
    note,
  });
  await emitPlantChange(services, [event.plantId]);
}
