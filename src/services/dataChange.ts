/** Describes a committed write, so that cached reads and reminders can follow it. */
export type DataChange =
  /** The rows, events or diary entries of these plants changed. */
  | { scope: 'plants'; plantIds: readonly string[] }
  | { scope: 'routine' | 'airing' | 'settings' | 'weather' | 'permissions' }
  /** A restore or an erase replaced everything. */
  | { scope: 'all' };
