export type NotificationChannel = 'watering' | 'airing';

export interface ScheduledNotification {
  id: string;
  /** A `watering` notification has the "Water all" action. */
  channel: NotificationChannel;
  /** Epoch milliseconds. */
  fireAt: number;
  /** Plain text; the adapter escapes it where the platform parses HTML. */
  title: string;
  body: string;
  /** Opaque string, returned in the notification's events. */
  payload: string;
}

export interface NotificationLabels {
  channelNames: Record<NotificationChannel, string>;
  waterAllAction: string;
}

export interface NotificationEvent {
  type: 'press' | 'waterAll' | 'delivered';
  id: string;
  channel: NotificationChannel;
  payload: string;
}

export type NotificationListener = (
  event: NotificationEvent,
) => Promise<void> | void;

export interface Notifications {
  /** Creates or renames the channels and the action. Call it before `schedule`. */
  configure(labels: NotificationLabels): Promise<void>;
  /** Creates a one-time trigger or replaces the one with the same id. Rejects unless `fireAt` is in the future. */
  schedule(notification: ScheduledNotification): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelScheduled(ids: readonly string[]): Promise<void>;
  /** Removes one displayed notification, or all of them when `id` is omitted. */
  dismiss(id?: string): Promise<void>;
  /** Receives foreground and background events. A background task lasts until every listener has settled. */
  subscribe(listener: NotificationListener): () => void;
  /** Returns, once, the press that started the process or arrived before the UI mounted. */
  consumeLaunchPress(): Promise<NotificationEvent | null>;
}
