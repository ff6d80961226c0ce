import * as z from 'zod/mini';
import { listAiringWindows } from '../../data/repositories/airingWindows';
import { listPlants } from '../../data/repositories/plants';
import { loadScheduleContext } from '../../data/scheduleContext';
import { createSerialQueue } from '../../data/serialQueue';
import { loadSettings, type Settings } from '../../data/settings';
import { defineStoredValue } from '../../data/storedValue';
import { toCalendarDate } from '../../domain/calendarDate';
import {
  MAX_PENDING_TRIGGERS,
  planAiringReminders,
  planWateringReminders,
} from '../../domain/reminderPlan';
import { i18n } from '../../i18n';
import type { Services } from '../../services';
import type { ScheduledNotification } from '../../services/notifications';
import {
  buildAiringNotification,
  buildWateringNotification,
  getWateringNotificationId,
} from './buildNotifications';

/** A trigger nearer than this could be in the past by the time it reaches the system. */
const MIN_LEAD_TIME_MS = 5000;

/** The fire time of each scheduled notification, by id. */
const storedFireTimes = defineStoredValue(
  'reminderFireTimes',
  z.record(z.string(), z.number()),
);

const enqueueSync = createSerialQueue();

async function planNotifications(
  services: Services,
  { language, reminderTime }: Settings,
): Promise<ScheduledNotification[]> {
  const t = i18n.getFixedT(language, 'reminders');
  const context = await loadScheduleContext(services);
  const plants = await listPlants(services.database, context.date);
  const waterings = planWateringReminders(
    plants.filter(plant => plant.archivedAt === null),
    context,
    reminderTime,
  );
  const airings = planAiringReminders(
    await listAiringWindows(services.database),
    context.date,
    services.clock.now(),
    MAX_PENDING_TRIGGERS - waterings.length,
  );
  return [
    ...waterings.map(reminder => buildWateringNotification(reminder, t)),
    ...airings.map(reminder => buildAiringNotification(reminder, t)),
  ];
}

async function applyPlan(
  services: Services,
  plan: readonly ScheduledNotification[],
): Promise<void> {
  const { clock, notifications } = services;
  const now = clock.now();
  const todayId = getWateringNotificationId(toCalendarDate(now));
  const previousTimes = (await storedFireTimes.load(services)) ?? {};
  const isElapsed = (fireAt = Infinity): boolean =>
    fireAt <= now + MIN_LEAD_TIME_MS;

  // A day has one watering notification, even if the reminder time moves after it.
  const hasFiredToday = isElapsed(previousTimes[todayId]);
  const upcomingTriggers = plan.filter(
    ({ id, fireAt }) =>
      !isElapsed(fireAt) && !(id === todayId && hasFiredToday),
  );
  // An inexact alarm can be late, so an elapsed trigger that is still planned stays pending.
  const elapsedTriggers = plan.filter(({ id }) => isElapsed(previousTimes[id]));

  // On Android, cancelling an id races with creating it again, so kept ids are only replaced.
  const keptIds = new Set(
    [...upcomingTriggers, ...elapsedTriggers].map(({ id }) => id),
  );
  const scheduledIds = await notifications.getScheduledIds();
  await notifications.cancelScheduled(
    scheduledIds.filter(id => !keptIds.has(id)),
  );
  for (const notification of upcomingTriggers) {
    await notifications.schedule(notification);
  }

  await storedFireTimes.save(services, {
    ...Object.fromEntries(
      Object.entries(previousTimes).filter(
        ([id]) => keptIds.has(id) || (id === todayId && hasFiredToday),
      ),
    ),
    ...Object.fromEntries(
      upcomingTriggers.map(({ id, fireAt }) => [id, fireAt]),
    ),
  });
}

/** Makes the pending triggers match the data. Never rejects: the next change or launch tries again. */
export function syncReminders(services: Services): Promise<void> {
  return enqueueSync(async () => {
    const settings = await loadSettings(services);
    const t = i18n.getFixedT(settings.language, 'reminders');
    await services.notifications.configure({
      channelNames: {
        watering: t('channels.watering'),
        airing: t('channels.airing'),
      },
      waterAllAction: t('waterAll'),
    });
    const plan = settings.notify
      ? await planNotifications(services, settings)
      : [];
    await applyPlan(services, plan);
  }).catch(error => services.crashReporter.captureError(error));
}
