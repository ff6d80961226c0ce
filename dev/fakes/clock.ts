import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import type { Clock } from '../../src/services/clock';

/** A date, epoch milliseconds, or a local ISO string such as `2027-04-12T10:00`. */
export type TimeInput = Date | number | string;

export interface FakeClock extends Clock {
  set(time: TimeInput): void;
  advance(durationMs: number): void;
  /** Adds calendar days and keeps the local time of day. */
  advanceDays(dayCount: number): void;
}

export function parseTime(time: TimeInput): number {
  const epochMs = Number(typeof time === 'string' ? parseISO(time) : time);
  if (Number.isNaN(epochMs)) {
    throw new Error(`Invalid time: ${String(time)}`);
  }
  return epochMs;
}

/** The clock moves only through its controls, unless `getBaseTime` is a running clock such as `Date.now`. */
export function createFakeClock(
  initialTime: TimeInput,
  getBaseTime: () => number = () => 0,
): FakeClock {
  let offsetMs = 0;
  const clock: FakeClock = {
    now: () => getBaseTime() + offsetMs,
    set(time) {
      offsetMs = parseTime(time) - getBaseTime();
    },
    advance(durationMs) {
      offsetMs += durationMs;
    },
    advanceDays: dayCount => clock.set(addDays(clock.now(), dayCount)),
  };
  clock.set(initialTime);
  return clock;
}
