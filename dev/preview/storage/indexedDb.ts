import { clear, createStore, promisifyRequest } from 'idb-keyval';

/** One object store, so that writes commit in the order in which they were made. Keys are `[namespace, key]`. */
const withStore = createStore('sprigday-preview', 'entries');

export function getNamespaceRange(namespace: string): IDBKeyRange {
  // An array sorts after every number and string.
  return IDBKeyRange.bound([namespace], [namespace, []]);
}

/** Returns the entries of `namespace` in key order. */
export function readEntries<Key, Value>(
  namespace: string,
): Promise<[Key, Value][]> {
  const range = getNamespaceRange(namespace);
  return withStore('readonly', async store => {
    const [keys, values] = await Promise.all([
      promisifyRequest(store.getAllKeys(range)),
      promisifyRequest(store.getAll(range)),
    ]);
    return keys.map((key, index): [Key, Value] => [
      (key as unknown[])[1] as Key,
      values[index],
    ]);
  });
}

/** Commits explicitly, so that the write completes even when the page unloads before it resolves. */
export function writeEntries(
  write: (store: IDBObjectStore) => void,
): Promise<void> {
  return withStore('readwrite', store => {
    write(store);
    store.transaction.commit();
    return promisifyRequest(store.transaction);
  });
}

export function flushStorage(): Promise<void> {
  return writeEntries(() => {});
}

export function clearStorage(): Promise<void> {
  return clear(withStore);
}
