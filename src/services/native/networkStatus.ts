import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../weather';

export function createNetworkStatus(): NetworkStatus {
  // On iOS the default reachability probe polls a Google host from the first call on.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOffline: async () => (await NetInfo.fetch()).isConnected === false,
  };
}
