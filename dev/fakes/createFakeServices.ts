import type { Services } from '../../src/services';
import type { DataChange } from '../../src/services/dataChange';
import { createEmitter } from '../../src/services/emitter';
import { FakeWeatherSource } from '../FakeWeatherSource';
import { createFakeArchive, type FakeArchive } from './archive';
import { createFakeClock, type FakeClock, type TimeInput } from './clock';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from './crashReporter';
import { createFakeDatabase, type FakeDatabase } from './database';
import { createFakeDevice, type FakeDevice } from './device';
import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from './documentPicker';
import { FakeDatePicker } from './FakeDatePicker';
import { createFakeFileSystem, type FakeFileSystem } from './fileSystem';
import {
  createFakeKeyValueStore,
  type FakeKeyValueStore,
} from './keyValueStore';
import { createFakeLocation, type FakeLocation } from './location';
import {
  createFakeNetworkStatus,
  type FakeNetworkStatus,
} from './networkStatus';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import {
  createFakeImageResizer,
  createFakePhotoPicker,
  type FakeImageResizer,
  type FakePhotoPicker,
} from './photos';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet';

/** A Monday in spring, local time. */
export const DEFAULT_NOW = '2027-04-12T10:00';

export interface FakeServices extends Services {
  clock: FakeClock;
  database: FakeDatabase;
  keyValueStore: FakeKeyValueStore;
  notifications: FakeNotifications;
  permissions: FakePermissions;
  photoPicker: FakePhotoPicker;
  imageResizer: FakeImageResizer;
  fileSystem: FakeFileSystem;
  shareSheet: FakeShareSheet;
  documentPicker: FakeDocumentPicker;
  archive: FakeArchive;
  location: FakeLocation;
  networkStatus: FakeNetworkStatus;
  weatherSource: FakeWeatherSource;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
}

/** A service given here replaces the default one, also inside the services that depend on it. */
export interface FakeServicesOptions extends Partial<FakeServices> {
  now?: TimeInput;
}

export function createFakeServices({
  now = DEFAULT_NOW,
  clock = createFakeClock(now),
  fileSystem = createFakeFileSystem(),
  permissions = createFakePermissions(),
  ...overrides
}: FakeServicesOptions = {}): FakeServices {
  return {
    clock,
    fileSystem,
    permissions,
    database: createFakeDatabase(),
    dataChanges: createEmitter<DataChange>(),
    keyValueStore: createFakeKeyValueStore(),
    notifications: createFakeNotifications(clock),
    photoPicker: createFakePhotoPicker(fileSystem, permissions),
    imageResizer: createFakeImageResizer(fileSystem),
    shareSheet: createFakeShareSheet(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    archive: createFakeArchive(fileSystem),
    location: createFakeLocation(permissions),
    networkStatus: createFakeNetworkStatus(),
    weatherSource: new FakeWeatherSource(),
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(),
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
