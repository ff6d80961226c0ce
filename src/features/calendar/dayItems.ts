import type { CalendarDate } from '../../domain/calendarDate';
import type { PlannedCare } from '../../domain/careCalendar';
import type { CareEvent, GardenPlant } from '../../domain/plant';
import { isLoggedOn, type ScheduledCareType } from '../../domain/schedule';

export type DayItem = { id: string; plant: GardenPlant } & (
  | { status: 'logged'; event: CareEvent }
  /** `done` is today's scheduled care, which can be unticked. */
  | { status: 'due' | 'projected' | 'done'; type: ScheduledCareType }
);

interface DayInput {
  date: CalendarDate;
  today: CalendarDate;
  /** In name order. */
  plants: readonly GardenPlant[];
  plannedCare: readonly PlannedCare<GardenPlant>[];
  events: readonly CareEvent[];
}

/** Lists waterings, then fertilisings, then logged events, each in name order, so that a tick moves no row. */
export function listDayItems({
  date,
  today,
  plants,
  plannedCare,
  events,
}: DayInput): DayItem[] {
  function listScheduledItems(type: ScheduledCareType): DayItem[] {
    const statuses = new Map<GardenPlant, 'due' | 'projected'>();
    for (const group of plannedCare.filter(each => each.type === type)) {
      for (const plant of group.plants) {
        statuses.set(plant, group.isProjected ? 'projected' : 'due');
      }
    }
    const items: DayItem[] = [];
    for (const plant of plants) {
      const isDone = date === today && isLoggedOn(type, plant.care, today);
      const status = isDone ? 'done' : statuses.get(plant);
      if (status) {
        items.push({ id: `${type} ${plant.id}`, plant, type, status });
      }
    }
    return items;
  }

  const indexById = new Map(plants.map((plant, index) => [plant.id, index]));
  const loggedItems = events
    .map(event => ({ event, index: indexById.get(event.plantId) ?? -1 }))
    .sort((a, b) => a.index - b.index)
    .flatMap(({ event, index }): DayItem[] => {
      const plant = plants[index];
      return plant ? [{ id: event.id, plant, event, status: 'logged' }] : [];
    });

  return [
    ...listScheduledItems('water'),
    ...listScheduledItems('fertilise'),
    ...loggedItems,
  ];
}
