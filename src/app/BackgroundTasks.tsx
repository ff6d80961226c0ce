import { useNotificationPrompt, useReminderSync } from '../features/reminders';

/** Work that runs for as long as the app is open, whatever the screen. */
export function BackgroundTasks(): null {
  useNotificationPrompt();
  useReminderSync();
  return null;
}
