import { readEntries, writeEntries } from './indexedDb';

/** A Map that copies each change to IndexedDB without waiting for it. */
class PersistentMap<Value> extends Map<string, Value> {
  constructor(
    private readonly namespace: string,
    private readonly shouldPersist: (key: string) => boolean,
    entries: [string, Value][],
  ) {
    super();
    for (const [key, value] of entries) {
      super.set(key, value);
    }
  }

  override set(key: string, value: Value): this {
    if (this.shouldPersist(key)) {
      writeEntries(store => store.put(value, [this.namespace, key]));
    }
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    if (this.shouldPersist(key)) {
      writeEntries(store => store.delete([this.namespace, key]));
    }
    return super.delete(key);
  }

  override clear(): void {
    for (const key of [...this.keys()]) {
      this.delete(key);
    }
  }
}

export async function loadPersistentMap<Value>(
  namespace: string,
  shouldPersist: (key: string) => boolean = () => true,
): Promise<Map<string, Value>> {
  const entries = await readEntries<string, Value>(namespace);
  return new PersistentMap(namespace, shouldPersist, entries);
}
