import {
  deleteCareEvents,
  logCare,
  waterDuePlants,
} from '../../../src/data/careLog';
import { createDiaryEntry } from '../../../src/data/diaryEditing';
import {
  archivePlant,
  createPlant,
  deletePlant,
  postponeWatering,
  unarchivePlant,
  updatePlant,
} from '../../../src/data/plantEditing';
import { logRepot } from '../../../src/data/repotLog';
import { listLatestEvents } from '../../../src/data/repositories/careEvents';
import { loadRoutine } from '../routine';
import { addDays, toCalendarDate } from '../../../src/domain/calendarDate';
import {
  CARE_TYPES,
  type CareType,
  type GardenPlant,
} from '../../../src/domain/plant';
import { isCareDue, type ScheduleContext } from '../../../src/domain/schedule';
import type { FakeServices } from '../../fakes/createFakeServices';
import type { Random } from '../../sampleGardens/random';
import { pickTestPhoto, PLANT_INPUT } from '../plants';

interface ActionContext {
  services: FakeServices;
  random: Random;
  schedule: ScheduleContext;
  plants: readonly GardenPlant[];
  /** The plant to act on. */
  plant: GardenPlant;
  /** The expected events as `plantId type date`. An action changes them only after it succeeds. */
  events: string[];
}

type Action = (context: ActionContext) => Promise<unknown>;

function addEvent(
  events: string[],
  plantId: string,
  type: CareType,
  date: string,
): void {
  const event = `${plantId} ${type} ${date}`;
  const isOncePerDay = type === 'water' || type === 'fertilise';
  if (!isOncePerDay || !events.includes(event)) {
    events.push(event);
  }
}

export async function addPlant({
  services,
  random,
  schedule,
  events,
}: Omit<ActionContext, 'plant'>): Promise<void> {
  const nickname = `Plant ${random.nextInteger(1, 99)}`;
  const photo = await pickTestPhoto(services);
  const date = addDays(schedule.date, -random.nextInteger(0, 9));
  const id = await createPlant(
    services,
    { ...PLANT_INPUT, nickname, photo },
    date,
  );
  addEvent(events, id, 'water', date);
}

const logEarlierCare: Action = async ({
  services,
  random,
  schedule,
  plant,
  events,
}) => {
  const type = random.nextItem(CARE_TYPES);
  const date = addDays(schedule.date, -random.nextInteger(0, 5));
  await logCare(services, [plant.id], { type, date });
  addEvent(events, plant.id, type, date);
};

const logAndUndo: Action = async ({ services, schedule, plant, events }) => {
  const { undo } = await logCare(services, [plant.id], { type: 'treat' });
  addEvent(events, plant.id, 'treat', schedule.date);
  await undo();
  events.pop();
};

const waterAll: Action = async ({ services, schedule, plants, events }) => {
  await waterDuePlants(
    services,
    plants.map(({ id }) => id),
  );
  plants
    .filter(
      ({ archivedAt, care }) =>
        archivedAt === null && isCareDue('water', care, schedule),
    )
    .forEach(({ id }) => addEvent(events, id, 'water', schedule.date));
};

const repot: Action = async ({ services, schedule, plant, events }) => {
  await logRepot(services, plant, { potDiameterCm: 20, note: '' });
  addEvent(events, plant.id, 'repot', schedule.date);
};

const deleteLatestEvent: Action = async ({ services, plant, events }) => {
  const [event] = await listLatestEvents(services.database, plant.id, 1);
  if (event) {
    await deleteCareEvents(services, [event]);
    events.splice(
      events.indexOf(`${plant.id} ${event.type} ${toCalendarDate(event.at)}`),
      1,
    );
  }
};

const removePlant: Action = async ({ services, plant, events }) => {
  await deletePlant(services, plant.id);
  const otherEvents = events.filter(event => !event.startsWith(plant.id));
  events.splice(0, events.length, ...otherEvents);
};

const replacePhoto: Action = async ({ services, plant }) =>
  updatePlant(services, plant.id, {
    ...PLANT_INPUT,
    photo: await pickTestPhoto(services),
  });

const writeDiary: Action = async ({ services, schedule, plant }) =>
  createDiaryEntry(services, plant.id, {
    on: schedule.date,
    text: 'A new leaf',
    heightCm: null,
    photo: await pickTestPhoto(services),
  });

const toggleArchive: Action = ({ services, plant }) =>
  plant.archivedAt === null
    ? archivePlant(services, plant.id, 'givenAway')
    : unarchivePlant(services, plant.id);

const postpone: Action = ({ services, schedule, plant }) =>
  postponeWatering(services, plant, addDays(schedule.date, 2));

const openRoutine: Action = ({ services }) => loadRoutine(services);

/** An action is listed once per unit of weight. */
export const ACTIONS: readonly Action[] = [
  ...Array<Action>(2).fill(addPlant),
  ...Array<Action>(10).fill(logEarlierCare),
  ...Array<Action>(3).fill(waterAll),
  logAndUndo,
  repot,
  deleteLatestEvent,
  removePlant,
  replacePhoto,
  writeDiary,
  toggleArchive,
  postpone,
  openRoutine,
];
