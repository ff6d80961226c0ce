import type {
  AndroidChannel,
  Event,
  InitialNotification,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';
import { getPlatform } from './platform';

/** The published mock is stateless, but it exports the real enums without the native module. */
const enums: typeof import('@notifee/react-native') = require('@notifee/react-native/jest-mock');
const { AlarmType, AuthorizationStatus, EventType } = enums;

type Observer = (event: Event) => Promise<void> | void;

function createState() {
  return {
    channels: new Map<string, AndroidChannel>(),
    categories: [] as IOSNotificationCategory[],
    triggers: new Map<
      string,
      { notification: Notification; trigger: TimestampTrigger }
    >(),
    displayed: new Map<string, Notification>(),
    blockedChannelIds: new Set<string>(),
    authorization: AuthorizationStatus.NOT_DETERMINED,
    /** What the user chooses in the permission prompt. */
    promptAnswer: AuthorizationStatus.AUTHORIZED,
    isForeground: true,
    initialNotification: null as InitialNotification | null,
    foregroundObserver: null as Observer | null,
    backgroundObserver: null as Observer | null,
  };
}

let state = createState();

async function emitEvent(event: Event): Promise<void> {
  await (state.isForeground
    ? state.foregroundObserver?.(event)
    : state.backgroundObserver?.(event));
}

function getDisplayed(id: string): Notification {
  const notification = state.displayed.get(id);
  if (!notification) {
    throw new Error(`Notification ${id} is not displayed`);
  }
  return notification;
}

/** Android accepts an exact alarm without the special permission, and never fires it. */
function canFire({ alarmManager }: TimestampTrigger): boolean {
  return (
    getPlatform() === 'ios' ||
    (typeof alarmManager === 'object' &&
      alarmManager.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE)
  );
}

/** Maps each button title of `notification` to its action id. */
function getActionIds({ android, ios }: Notification): Map<string, string> {
  if (getPlatform() === 'android') {
    return new Map(
      android?.actions?.map(action => [action.title, action.pressAction.id]),
    );
  }
  const category = state.categories.find(({ id }) => id === ios?.categoryId);
  return new Map(category?.actions?.map(({ title, id }) => [title, id]));
}

async function getNotificationSettings() {
  const isUnaskedOnAndroid =
    getPlatform() === 'android' &&
    state.authorization === AuthorizationStatus.NOT_DETERMINED;
  return {
    authorizationStatus: isUnaskedOnAndroid
      ? AuthorizationStatus.DENIED
      : state.authorization,
  };
}

const api = {
  async createChannels(channels: AndroidChannel[]) {
    channels.forEach(channel => state.channels.set(channel.id, channel));
  },
  async setNotificationCategories(categories: IOSNotificationCategory[]) {
    state.categories = categories;
  },
  /** Not async: the library throws its validation errors synchronously. */
  createTriggerNotification(
    notification: Notification & { id: string },
    trigger: TimestampTrigger,
  ) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    const channelId = notification.android?.channelId ?? '';
    if (getPlatform() === 'android' && !state.channels.has(channelId)) {
      throw new Error(`Channel '${channelId}' does not exist.`);
    }
    state.triggers.set(notification.id, { notification, trigger });
    emitEvent({
      type: EventType.TRIGGER_NOTIFICATION_CREATED,
      detail: { notification },
    });
    return Promise.resolve(notification.id);
  },
  getTriggerNotificationIds: async () => [...state.triggers.keys()],
  async cancelTriggerNotifications(ids = [...state.triggers.keys()]) {
    ids.forEach(id => state.triggers.delete(id));
  },
  async cancelDisplayedNotification(id: string) {
    state.displayed.delete(id);
  },
  async cancelDisplayedNotifications() {
    state.displayed.clear();
  },
  async getInitialNotification() {
    const initial = state.initialNotification;
    state.initialNotification =
      initial &&
      ({
        notification: initial.notification,
      } as InitialNotification);
    return initial;
  },
  onForegroundEvent(observer: Observer) {
    state.foregroundObserver = observer;
  },
  onBackgroundEvent(observer: Observer) {
    state.backgroundObserver = observer;
  },
  getNotificationSettings,
  requestPermission() {
    if (state.authorization === AuthorizationStatus.NOT_DETERMINED) {
      state.authorization = state.promptAnswer;
    }
    return getNotificationSettings();
  },
  isChannelBlocked: async (id: string) => state.blockedChannelIds.has(id),
};

export const notifeeLibrary = { ...enums, __esModule: true, default: api };

export const fakeNotifee = {
  get state() {
    return state;
  },
  reset() {
    state = createState();
  },
  /** Fires the trigger `id`. iOS reports the delivery only in the foreground. */
  async deliver(id: string) {
    const pending = state.triggers.get(id);
    if (!pending || !canFire(pending.trigger)) {
      throw new Error(`The system has no alarm for ${id}`);
    }
    const { notification } = pending;
    state.triggers.delete(id);
    state.displayed.set(id, notification);
    if (getPlatform() === 'android' || state.isForeground) {
      await emitEvent({ type: EventType.DELIVERED, detail: { notification } });
    }
  },
  /** Taps the notification. On Android that needs a `pressAction`. */
  async press(id: string) {
    const notification = getDisplayed(id);
    const isAndroid = getPlatform() === 'android';
    const pressAction = isAndroid
      ? notification.android?.pressAction
      : { id: 'default' };
    if (pressAction) {
      const detail = { notification, pressAction };
      state.initialNotification = isAndroid ? detail : null;
      await emitEvent({ type: EventType.PRESS, detail });
    }
  },
  getActionTitles: (id: string) => [...getActionIds(getDisplayed(id)).keys()],
  /** Resolves when the observer has finished, which ends a headless task. */
  async pressAction(id: string, title: string) {
    const notification = getDisplayed(id);
    const actionId = getActionIds(notification).get(title);
    if (actionId === undefined) {
      throw new Error(`Notification ${id} has no action titled '${title}'`);
    }
    await emitEvent({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: actionId } },
    });
  },
};
