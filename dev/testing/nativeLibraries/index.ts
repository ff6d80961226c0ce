/*
 * Replaces each native library with a fake of its own API, and resets the fakes before each test.
 * Import this module before the code under test. The fakes keep their state over
 * `jest.resetModules()`, as a phone does when the app's process restarts.
 */
import { asyncStorageLibrary, fakeAsyncStorage } from './asyncStorage';
import * as device from './device';
import { fakeContainer, fileSystemLibrary } from './fileSystem';
import { fakeNetwork, netInfoLibrary } from './netInfo';
import { fakeSqlite, nitroModulesLibrary } from './nitroModules';
import { fakeNotifee, notifeeLibrary } from './notifee';
import { fakeSystemPermissions, permissionsLibrary } from './permissions';
import { setPlatform } from './platform';
import * as dialogs from './systemDialogs';
import { zipArchiveLibrary } from './zipArchive';

const LIBRARIES = {
  '@bam.tech/react-native-image-resizer': device.imageResizerLibrary,
  '@dr.pogodin/react-native-fs': fileSystemLibrary,
  '@notifee/react-native': notifeeLibrary,
  '@react-native-async-storage/async-storage': asyncStorageLibrary,
  '@react-native-community/datetimepicker': dialogs.dateTimePickerLibrary,
  '@react-native-community/netinfo': netInfoLibrary,
  '@react-native-documents/picker': dialogs.documentPickerLibrary,
  'react-native-bootsplash': device.bootSplashLibrary,
  'react-native-config': device.configLibrary,
  'react-native-geolocation-service': device.geolocationLibrary,
  'react-native-haptic-feedback': device.hapticFeedbackLibrary,
  'react-native-image-picker': dialogs.imagePickerLibrary,
  'react-native-localize': device.localizeLibrary,
  'react-native-nitro-modules': nitroModulesLibrary,
  'react-native-permissions': permissionsLibrary,
  'react-native-share': dialogs.shareLibrary,
  'react-native-zip-archive': zipArchiveLibrary,
};

for (const [name, library] of Object.entries(LIBRARIES)) {
  jest.doMock(name, () => library);
}

beforeEach(async () => {
  jest.clearAllMocks();
  setPlatform('ios');
  fakeAsyncStorage.reset();
  fakeContainer.reset();
  fakeNetwork.reset();
  fakeNotifee.reset();
  fakeSystemPermissions.reset();
  await fakeSqlite.reset();
});

afterAll(fakeContainer.remove);

export * from './device';
export * from './platform';
export * from './systemDialogs';
export {
  fakeNetwork,
  fakeNotifee,
  fakeSqlite,
  fakeSystemPermissions,
  fileSystemLibrary,
};
