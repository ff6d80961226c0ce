import { type CalendarDate, toCalendarDate } from '../domain/calendarDate';
import type { CareEvent, DiaryEntry } from '../domain/plant';
import type { SqlExecutor } from '../services/database';
import { listLatestEvents } from './repositories/careEvents';
import { listLatestEntries } from './repositories/diaryEntries';

export type TimelineItem = { id: string; date: CalendarDate; at: number } & (
  { kind: 'event'; event: CareEvent } | { kind: 'entry'; entry: DiaryEntry }
);

export interface Timeline {
  items: TimelineItem[];
  hasOlderItems: boolean;
}

function compareNewestFirst(a: TimelineItem, b: TimelineItem): number {
  if (a.date === b.date) {
    return b.at - a.at;
  }
  return a.date < b.date ? 1 : -1;
}

/** Returns the plant's `limit` latest care events and diary entries, newest first. */
export async function loadTimeline(
  executor: SqlExecutor,
  plantId: string,
  limit: number,
): Promise<Timeline> {
  const events = await listLatestEvents(executor, plantId, limit + 1);
  const entries = await listLatestEntries(executor, plantId, limit + 1);
  const items = [
    ...events.map((event): TimelineItem => ({
      kind: 'event',
      id: event.id,
      date: toCalendarDate(event.at),
      at: event.at,
      event,
    })),
    ...entries.map((entry): TimelineItem => ({
      kind: 'entry',
      id: entry.id,
      date: entry.on,
      at: entry.createdAt,
      entry,
    })),
  ].sort(compareNewestFirst);
  return { items: items.slice(0, limit), hasOlderItems: items.length > limit };
}
