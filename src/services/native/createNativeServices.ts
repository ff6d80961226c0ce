import Config from 'react-native-config';
import { createEmitter } from '../emitter';
import { createHttpWeatherSource } from '../httpWeatherSource';
import type { Services } from '../index';
import { archive } from './archive';
import { createCrashReporter } from './crashReporter';
import { createDatabase } from './database';
import { DatePicker } from './DatePicker';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imageResizer } from './imageResizer';
import { keyValueStore } from './keyValueStore';
import { deviceLocation } from './location';
import { createNetworkStatus } from './networkStatus';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { shareSheet } from './shareSheet';

/** Call it once per process: the database connection and Notifee's background handler are global. */
export function createNativeServices(): Services {
  const weatherApiUrl = Config.WEATHER_API_URL?.trim();
  return {
    clock: { now: () => Date.now() },
    database: createDatabase(),
    dataChanges: createEmitter(),
    keyValueStore,
    notifications: createNotifications(),
    permissions,
    photoPicker,
    imageResizer,
    fileSystem,
    shareSheet,
    documentPicker,
    archive,
    location: deviceLocation,
    networkStatus: createNetworkStatus(),
    weatherSource: weatherApiUrl
      ? createHttpWeatherSource(weatherApiUrl)
      : null,
    crashReporter: createCrashReporter(Config.SENTRY_DSN?.trim()),
    device,
    DatePicker,
  };
}
