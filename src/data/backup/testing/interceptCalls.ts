import type { Services } from '../../../services';
import type { SqlExecutor } from '../../../services/database';

/** Throws to make the call fail before it has any effect. */
type CallListener = (description: string) => void;

function interceptMethods<Service extends object>(
  service: Service,
  onCall: CallListener,
): Service {
  return new Proxy(service, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member !== 'function') {
        return member;
      }
      return async (...args: unknown[]) => {
        onCall(`${String(key)} ${String(args[0])}`);
        return member(...args);
      };
    },
  });
}

/** Returns `services` with `onCall` before every storage call, SQL statement and commit. */
export function interceptCalls(
  services: Services,
  onCall: CallListener,
): Services {
  const { query, execute } = services.database;
  return {
    ...services,
    archive: interceptMethods(services.archive, onCall),
    fileSystem: interceptMethods(services.fileSystem, onCall),
    keyValueStore: interceptMethods(services.keyValueStore, onCall),
    notifications: interceptMethods(services.notifications, onCall),
    database: {
      ...interceptMethods<SqlExecutor>({ query, execute }, onCall),
      transaction: operation =>
        services.database.transaction(async transaction => {
          const result = await operation(interceptMethods(transaction, onCall));
          onCall('COMMIT');
          return result;
        }),
    },
  };
}
