import type { TFunction } from 'i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import type { Plant } from '../../domain/plant';
import type {
  AiringReminder,
  WateringReminder,
} from '../../domain/reminderPlan';
import type { ScheduledNotification } from '../../services/notifications';
import { encodeAnnouncedPlants } from './notificationPayload';

const MAX_LISTED_NAMES = 5;

export function getWateringNotificationId(date: CalendarDate): string {
  return `watering-${date}`;
}

export function buildWateringNotification(
  { date, fireAt, plants }: WateringReminder<Plant>,
  t: TFunction<'reminders'>,
): ScheduledNotification {
  const names = plants
    .slice(0, MAX_LISTED_NAMES)
    .map(plant => plant.nickname)
    .join(t('watering.separator'));
  const hiddenCount = plants.length - MAX_LISTED_NAMES;
  return {
    id: getWateringNotificationId(date),
    channel: 'watering',
    fireAt,
    title: t('watering.title', { count: plants.length }),
    body: hiddenCount > 0 ? names + t('watering.more', { hiddenCount }) : names,
    payload: encodeAnnouncedPlants(plants),
  };
}

export function buildAiringNotification(
  { date, fireAt, window }: AiringReminder,
  t: TFunction<'reminders'>,
): ScheduledNotification {
  return {
    id: `airing-${date}-${window.startTime}`,
    channel: 'airing',
    fireAt,
    title: t('airing.title'),
    body: t('airing.body', { minutes: window.minutes }),
    payload: '',
  };
}
