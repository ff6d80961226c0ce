const stores = new Map<string, Map<string, string>>();

function createAsyncStorage(name: string) {
  const items = stores.get(name) ?? new Map<string, string>();
  stores.set(name, items);
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    async setItem(key: string, value: string) {
      items.set(key, value);
    },
    async removeItem(key: string) {
      items.delete(key);
    },
    clear: async () => items.clear(),
  };
}

export const asyncStorageLibrary = {
  __esModule: true,
  default: createAsyncStorage('legacy'),
  createAsyncStorage,
};

export const fakeAsyncStorage = {
  reset: () => stores.forEach(items => items.clear()),
};
