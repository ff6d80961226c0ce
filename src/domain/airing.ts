import type { ClockTime } from './calendarDate';

export interface AiringWindow {
  id: string;
  startTime: ClockTime;
  minutes: number;
  remind: boolean;
}
