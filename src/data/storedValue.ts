import type * as z from 'zod/mini';
import type { Services } from '../services';

/** A JSON value in the key-value store. */
export interface StoredValue<Value> {
  /** Returns null when the value is absent or does not match its schema. */
  load(services: Services): Promise<Value | null>;
  save(services: Services, value: Value): Promise<void>;
  remove(services: Services): Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function defineStoredValue<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
): StoredValue<Value> {
  return {
    async load({ keyValueStore }) {
      const text = await keyValueStore.getItem(key);
      return text === null
        ? null
        : (schema.safeParse(parseJson(text)).data ?? null);
    },
    save: ({ keyValueStore }, value) =>
      keyValueStore.setItem(key, JSON.stringify(value)),
    remove: ({ keyValueStore }) => keyValueStore.removeItem(key),
  };
}
