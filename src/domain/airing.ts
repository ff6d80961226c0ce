import type { ClockTime } from './calendarDate';

export interface AiringWindow {
  id: string;
  startTime: ClockTime;
  minutes: number;
  remind: boolean;
}

export type AiringInput = Omit<AiringWindow, 'id'>;
type AiringPeriod = Pick<AiringWindow, 'startTime' | 'minutes'>;

export const MINUTES_PER_DAY = 24 * 60;

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** A period can end after midnight: 23:50 for 20 minutes ends at 00:10. */
export function getEndTime({ startTime, minutes }: AiringPeriod): ClockTime {
  const endMinute = (toMinuteOfDay(startTime) + minutes) % MINUTES_PER_DAY;
  return [Math.floor(endMinute / 60), endMinute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns 0 to 1439: the minutes from `from` to the next occurrence of `to`. */
function countMinutesUntil(from: ClockTime, to: ClockTime): number {
  return (
    (toMinuteOfDay(to) - toMinuteOfDay(from) + MINUTES_PER_DAY) %
    MINUTES_PER_DAY
  );
}

/** The start is inclusive and the end exclusive. */
export function isAiringAt(period: AiringPeriod, time: ClockTime): boolean {
  return countMinutesUntil(period.startTime, time) < period.minutes;
}

export function findOverlappingWindow(
  period: AiringPeriod,
  airingWindows: readonly AiringWindow[],
): AiringWindow | undefined {
  return airingWindows.find(
    other =>
      isAiringAt(other, period.startTime) ||
      isAiringAt(period, other.startTime),
  );
}

/** Returns the window in progress at `time`, or else the next to start. `airingWindows` is in start order. */
export function findUpcomingWindow(
  airingWindows: readonly AiringWindow[],
  time: ClockTime,
): AiringWindow | undefined {
  return (
    airingWindows.find(other => isAiringAt(other, time)) ??
    airingWindows.find(other => other.startTime > time) ??
    airingWindows[0]
  );
}

const DEFAULT_MINUTES = 20;
const SUGGESTED_START_TIMES = ['09:00', '15:00', '12:00', '18:00'];

/** The defaults for a new window: the first suggested start time that is still free. */
export function suggestAiringWindow(
  airingWindows: readonly AiringWindow[],
): AiringInput {
  const suggestions = SUGGESTED_START_TIMES.map(startTime => ({
    startTime,
    minutes: DEFAULT_MINUTES,
    remind: false,
  }));
  return (
    suggestions.find(period => !findOverlappingWindow(period, airingWindows)) ??
    suggestions[0]!
  );
}
