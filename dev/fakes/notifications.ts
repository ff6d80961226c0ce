import type { Clock } from '../../src/services/clock';
import { createEmitter } from '../../src/services/emitter';
import type {
  NotificationEvent,
  NotificationLabels,
  Notifications,
  ScheduledNotification,
} from '../../src/services/notifications';
import { createFailureInjector, type FailureControls } from './failures';

/**
 * `failNext` matches the method name and its id, such as `schedule <id>`.
 * The controls that emit an event resolve when every listener has settled.
 */
export interface FakeNotifications extends Notifications, FailureControls {
  getLabels(): NotificationLabels | null;
  /** Returns the pending triggers, earliest first. */
  getScheduled(): ScheduledNotification[];
  getDisplayed(): ScheduledNotification[];
  /** Displays every trigger whose time has come on the clock, and emits `delivered` for each. */
  deliverDue(): Promise<void>;
  /** Taps a displayed or pending notification. */
  press(id: string): Promise<void>;
  /** Presses "Water all" on a displayed or pending watering notification. */
  pressWaterAll(id: string): Promise<void>;
  /** Sets the result of the next `consumeLaunchPress`. */
  setLaunchPress(event: NotificationEvent): void;
}

export function createFakeNotifications(
  clock: Clock,
  scheduled = new Map<string, ScheduledNotification>(),
): FakeNotifications {
  const failures = createFailureInjector();
  const events = createEmitter<NotificationEvent>();
  const displayed = new Map<string, ScheduledNotification>();
  let labels: NotificationLabels | null = null;
  let launchPress: NotificationEvent | null = null;

  function getScheduled(): ScheduledNotification[] {
    return [...scheduled.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  function getNotification(id: string): ScheduledNotification {
    const notification = displayed.get(id) ?? scheduled.get(id);
    if (!notification) {
      throw new Error(`No displayed or pending notification has id ${id}`);
    }
    return notification;
  }

  function emitEvent(
    type: NotificationEvent['type'],
    { id, channel, payload }: ScheduledNotification,
  ): Promise<void> {
    return events.emit({ type, id, channel, payload });
  }

  return {
    ...failures.controls,
    async configure(newLabels) {
      failures.throwIfInjected('configure');
      labels = newLabels;
    },
    async schedule(notification) {
      failures.throwIfInjected(`schedule ${notification.id}`);
      if (!labels) {
        throw new Error('configure must be called before schedule');
      }
      if (notification.fireAt <= clock.now()) {
        throw new Error(`fireAt ${notification.fireAt} is not in the future`);
      }
      scheduled.set(notification.id, notification);
    },
    async getScheduledIds() {
      failures.throwIfInjected('getScheduledIds');
      return [...scheduled.keys()];
    },
    async cancelScheduled(ids) {
      failures.throwIfInjected(`cancelScheduled ${ids.join(' ')}`);
      ids.forEach(id => scheduled.delete(id));
    },
    async dismiss(id) {
      if (id === undefined) {
        displayed.clear();
      } else {
        displayed.delete(id);
      }
    },
    subscribe: events.subscribe,
    async consumeLaunchPress() {
      const event = launchPress;
      launchPress = null;
      return event;
    },
    getLabels: () => labels,
    getScheduled,
    getDisplayed: () => [...displayed.values()],
    async deliverDue() {
      const dueNotifications = getScheduled().filter(
        notification => notification.fireAt <= clock.now(),
      );
      for (const notification of dueNotifications) {
        scheduled.delete(notification.id);
        displayed.set(notification.id, notification);
        await emitEvent('delivered', notification);
      }
    },
    async press(id) {
      const notification = getNotification(id);
      displayed.delete(id);
      await emitEvent('press', notification);
    },
    async pressWaterAll(id) {
      const notification = getNotification(id);
      if (notification.channel !== 'watering') {
        throw new Error(`Notification ${id} has no "Water all" action`);
      }
      await emitEvent('waterAll', notification);
    },
    setLaunchPress(event) {
      launchPress = event;
    },
  };
}
