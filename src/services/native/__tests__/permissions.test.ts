import {
  fakeNotifee,
  fakeSystemPermissions,
  PLATFORMS,
  setPlatform,
} from '../../../../dev/testing/nativeLibraries';
import { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import { keyValueStore } from '../keyValueStore';
import { permissions } from '../permissions';

function denyPrompts() {
  fakeNotifee.state.promptAnswer = AuthorizationStatus.DENIED;
  fakeSystemPermissions.promptAnswer = 'blocked';
}

describe.each([
  ['android', 'notifications'],
  ['android', 'location'],
  ['ios', 'notifications'],
  ['ios', 'location'],
  ['ios', 'camera'],
] as const)('on %s, the %s permission', (platform, name) => {
  beforeEach(() => setPlatform(platform));

  it('is undetermined before the first request', async () => {
    expect(await permissions.getStatus(name)).toBe('undetermined');
  });

  it('is granted after the user accepts', async () => {
    expect(await permissions.request(name)).toBe('granted');
    expect(await permissions.getStatus(name)).toBe('granted');
  });

  it('is denied after the user refuses', async () => {
    denyPrompts();
    expect(await permissions.request(name)).toBe('denied');
    expect(await permissions.getStatus(name)).toBe('denied');
  });

  it('stays denied after the key-value store is cleared', async () => {
    denyPrompts();
    await permissions.request(name);
    await keyValueStore.clear();
    expect(await permissions.getStatus(name)).toBe('denied');
  });
});

it.each(PLATFORMS)(
  'needs no photo library permission on %s',
  async platform => {
    setPlatform(platform);
    expect(await permissions.getStatus('photoLibrary')).toBe('granted');
  },
);

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('needs no camera permission', async () => {
    expect(await permissions.getStatus('camera')).toBe('granted');
  });

  it('reports a blocked watering channel as denied', async () => {
    await permissions.request('notifications');
    fakeNotifee.state.blockedChannelIds.add('watering');
    expect(await permissions.getStatus('notifications')).toBe('denied');
  });

  it('reports disabled notifications as denied before API 33, which has no prompt', async () => {
    setPlatform('android', 32);
    fakeNotifee.state.authorization = AuthorizationStatus.DENIED;
    expect(await permissions.getStatus('notifications')).toBe('denied');
  });

  it('follows a grant made in system settings', async () => {
    denyPrompts();
    await permissions.request('notifications');
    fakeNotifee.state.authorization = AuthorizationStatus.AUTHORIZED;
    expect(await permissions.getStatus('notifications')).toBe('granted');
  });

  it('can ask for location again after a one-time grant expires', async () => {
    await permissions.request('location');
    fakeSystemPermissions.decisions.clear();
    expect(await permissions.getStatus('location')).toBe('undetermined');
  });
});

it("opens the app's page in system settings", async () => {
  await permissions.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
