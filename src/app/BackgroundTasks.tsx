import { useNotificationPrompt, useReminderSync } from '../features/reminders';
import { useWeatherRefresh } from '../features/weather';

/** Work that runs for as long as the app is open, whatever the screen. */
export function BackgroundTasks(): null {
  useNotificationPrompt();
  useReminderSync();
  useWeatherRefresh();
  return null;
}
