import { fakeNetwork } from '../../../../dev/testing/nativeLibraries';
import { createNetworkStatus } from '../networkStatus';

it.each([
  [true, false],
  [null, false],
  [false, true],
])('maps isConnected %s to isOffline %s', async (isConnected, expected) => {
  fakeNetwork.isConnected = isConnected;
  expect(await createNetworkStatus().isOffline()).toBe(expected);
});

it('sends no reachability probe', async () => {
  await createNetworkStatus().isOffline();
  expect(fakeNetwork.probeCount).toBe(0);
});
