import { rollBackUncommittedSettings } from '../../data/backup/settingsRollback';
import { waterDuePlants } from '../../data/careLog';
import { prepareDatabase } from '../../data/prepareDatabase';
import { listPlants } from '../../data/repositories/plants';
import { toCalendarDate } from '../../domain/calendarDate';
import type { Services } from '../../services';
import type { NotificationEvent } from '../../services/notifications';
import { filterAnnouncedPlants } from './notificationPayload';
import { syncReminders } from './syncReminders';

async function waterAnnouncedPlants(
  services: Services,
  { id, payload }: NotificationEvent,
): Promise<void> {
  const today = toCalendarDate(services.clock.now());
  const plants = await listPlants(services.database, today);
  const plantIds = filterAnnouncedPlants(plants, payload).map(
    plant => plant.id,
  );
  await waterDuePlants(services, plantIds);
  // After a failed write the notification stays, so that the user can try again.
  await services.notifications.dismiss(id);
}

/** Handles "Water all" and extends the plan after a delivery. Needs no React tree. */
export function subscribeToReminderEvents(services: Services): () => void {
  return services.notifications.subscribe(async event => {
    if (event.type === 'press') {
      return;
    }
    try {
      await prepareDatabase(services.database);
      await rollBackUncommittedSettings(services);
      if (event.type === 'waterAll') {
        await waterAnnouncedPlants(services, event);
      }
      await syncReminders(services);
    } catch (error) {
      services.crashReporter.captureError(error);
    }
  });
}
