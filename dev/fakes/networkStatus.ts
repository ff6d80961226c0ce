import type { NetworkStatus } from '../../src/services/weather';

export interface FakeNetworkStatus extends NetworkStatus {
  setOffline(isOffline: boolean): void;
}

export function createFakeNetworkStatus(): FakeNetworkStatus {
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    setOffline(value) {
      isOffline = value;
    },
  };
}
