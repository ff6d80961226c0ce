import type { ComponentType } from 'react';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReporter';
import type { Database } from './database';
import type { DataChange } from './dataChange';
import type { DatePickerProps } from './datePicker';
import type { Device } from './device';
import type { Emitter } from './emitter';
import type { Archive, DocumentPicker, FileSystem, ShareSheet } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { ImageResizer, PhotoPicker } from './photos';
import type { DeviceLocation, NetworkStatus, WeatherSource } from './weather';

/** Everything the app needs from the device. The entry point creates it and passes it to `App`. */
export interface Services {
  clock: Clock;
  database: Database;
  dataChanges: Emitter<DataChange>;
  keyValueStore: KeyValueStore;
  notifications: Notifications;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  archive: Archive;
  location: DeviceLocation;
  networkStatus: NetworkStatus;
  /** Null in a build without `WEATHER_API_URL`. */
  weatherSource: WeatherSource | null;
  crashReporter: CrashReporter;
  device: Device;
  /** Open while mounted: a dialog on Android, inline on iOS. */
  DatePicker: ComponentType<DatePickerProps>;
}
