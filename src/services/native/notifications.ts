import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createEmitter } from '../emitter';
import type {
  NotificationChannel,
  NotificationEvent,
  NotificationLabels,
  Notifications,
  ScheduledNotification,
} from '../notifications';

const CHANNELS: readonly NotificationChannel[] = ['watering', 'airing'];
/** Notifee opens the app for this id only. */
const OPEN_ACTION_ID = 'default';
const WATER_ALL_ACTION_ID = 'waterAll';

/** Android parses notification text as HTML; iOS shows it as it is. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

function toNotifeeNotification(
  { id, channel, title, body, payload, fireAt }: ScheduledNotification,
  labels: NotificationLabels,
): Notification {
  const waterAllAction = {
    title: encodeText(labels.waterAllAction),
    pressAction: { id: WATER_ALL_ACTION_ID },
  };
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: { channel, payload },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      // Android 7 has no channels and reads the sound from the notification.
      sound: 'default',
      timestamp: fireAt,
      showTimestamp: true,
      pressAction: { id: OPEN_ACTION_ID },
      actions: channel === 'watering' ? [waterAllAction] : [],
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      }),
    },
    ios: { sound: 'default', categoryId: channel, threadId: channel },
  };
}

function getEventType({
  type,
  detail,
}: Event): NotificationEvent['type'] | null {
  switch (type) {
    case EventType.PRESS:
      return 'press';
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.ACTION_PRESS:
      return detail.pressAction?.id === WATER_ALL_ACTION_ID ? 'waterAll' : null;
    default:
      return null;
  }
}

/** Returns null for events that listeners must not see, such as the creation of a trigger. */
function toNotificationEvent(event: Event): NotificationEvent | null {
  const type = getEventType(event);
  const { id, data } = event.detail.notification ?? {};
  const channel = CHANNELS.find(name => name === data?.channel);
  if (!type || !id || !channel || typeof data?.payload !== 'string') {
    return null;
  }
  return { type, id, channel, payload: data.payload };
}

/** iOS reports the launch press as an ordinary event instead. */
async function getAndroidLaunchPress(): Promise<NotificationEvent | null> {
  if (Platform.OS !== 'android') {
    return null;
  }
  const initial = await notifee.getInitialNotification();
  // An old launch intent is returned again, without `pressAction`.
  return initial?.pressAction?.id === OPEN_ACTION_ID
    ? toNotificationEvent({ type: EventType.PRESS, detail: initial })
    : null;
}

/** Call it once, at module scope: a background event starts the bundle without a React tree. */
export function createNotifications(): Notifications {
  const events = createEmitter<NotificationEvent>();
  let labels: NotificationLabels | null = null;
  let launchPress: NotificationEvent | null = null;
  let isLaunching = true;

  async function handleEvent(notifeeEvent: Event): Promise<void> {
    const event = toNotificationEvent(notifeeEvent);
    if (event === null) {
      return;
    }
    if (event.type === 'press' && isLaunching) {
      launchPress = event;
    }
    await events.emit(event);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async configure(newLabels) {
      await notifee.createChannels(
        CHANNELS.map(channel => ({
          id: channel,
          name: newLabels.channelNames[channel],
          importance: AndroidImportance.DEFAULT,
          sound: 'default',
        })),
      );
      await notifee.setNotificationCategories([
        {
          id: 'watering',
          actions: [
            { id: WATER_ALL_ACTION_ID, title: newLabels.waterAllAction },
          ],
        },
      ]);
      labels = newLabels;
    },
    async schedule(notification) {
      if (labels === null) {
        throw new Error('configure() must be called before schedule()');
      }
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification, labels),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: notification.fireAt,
          // Exact types silently schedule nothing without a special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancelScheduled(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications([...ids]);
      }
    },
    dismiss: id =>
      id === undefined
        ? notifee.cancelDisplayedNotifications()
        : notifee.cancelDisplayedNotification(id),
    subscribe: events.subscribe,
    async consumeLaunchPress() {
      const press = (await getAndroidLaunchPress()) ?? launchPress;
      launchPress = null;
      isLaunching = false;
      return press;
    },
  };
}
