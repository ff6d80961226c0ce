export { NotificationsDeniedNotice } from './components/NotificationsDeniedNotice';
export { useReminderSync } from './hooks/useReminderSync';
export { subscribeToReminderEvents } from './reminderEvents';
export { syncReminders } from './syncReminders';
