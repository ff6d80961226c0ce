export { NotificationsDeniedNotice } from './components/NotificationsDeniedNotice';
export { useNotificationPrompt } from './hooks/useNotificationPrompt';
export { useReminderSync } from './hooks/useReminderSync';
export { subscribeToReminderEvents } from './reminderEvents';
export { syncReminders } from './syncReminders';
