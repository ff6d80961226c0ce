import type { KeyValueStore } from '../../src/services/keyValueStore';
import { createFailureInjector, type FailureControls } from './failures';

/** `failNext` matches the method name and its key, such as `setItem settings`. */
export interface FakeKeyValueStore extends KeyValueStore, FailureControls {
  items: Map<string, string>;
}

export function createFakeKeyValueStore(
  items = new Map<string, string>(),
): FakeKeyValueStore {
  const failures = createFailureInjector();
  return {
    ...failures.controls,
    items,
    async getItem(key) {
      failures.throwIfInjected(`getItem ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      failures.throwIfInjected(`setItem ${key}`);
      items.set(key, value);
    },
    async removeItem(key) {
      failures.throwIfInjected(`removeItem ${key}`);
      items.delete(key);
    },
    async clear() {
      failures.throwIfInjected('clear');
      items.clear();
    },
  };
}
