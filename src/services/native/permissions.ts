import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { NotificationChannel } from '../notifications';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../permissions';

interface PermissionHandler {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const ANDROID_13_API_LEVEL = 33;
const WATERING_CHANNEL: NotificationChannel = 'watering';
const NOTIFICATIONS_REQUESTED_KEY = 'notificationsRequested';
const LOCATION_DENIED_KEY = 'locationDenied';

/**
 * Android reports "never asked" and "denied" alike, so these flags tell them apart. They describe
 * this installation: their own store keeps them out of backups and of "Erase all data".
 */
const getAndroidFlags = () => createAsyncStorage('permissions');

async function hasAndroidFlag(key: string): Promise<boolean> {
  return (await getAndroidFlags().getItem(key)) !== null;
}

/** The system photo picker and Android's camera app need no permission. */
const alwaysGranted: PermissionHandler = {
  getStatus: async () => 'granted',
  request: async () => 'granted',
};

function toIosStatus(status: LibraryStatus): PermissionStatus {
  if (status === 'granted' || status === 'limited') {
    return 'granted';
  }
  // In this library `denied` means "can be requested" and `blocked` means refused.
  return status === 'denied' ? 'undetermined' : 'denied';
}

function createIosHandler(
  name: keyof typeof PERMISSIONS.IOS,
): PermissionHandler {
  return {
    getStatus: async () => toIosStatus(await check(PERMISSIONS.IOS[name])),
    request: async () => toIosStatus(await request(PERMISSIONS.IOS[name])),
  };
}

const iosNotifications: PermissionHandler = {
  async getStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'undetermined';
    }
    return authorizationStatus === AuthorizationStatus.DENIED
      ? 'denied'
      : 'granted';
  },
  async request() {
    await notifee.requestPermission();
    return iosNotifications.getStatus();
  },
};

const androidNotifications: PermissionHandler = {
  async getStatus() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
      const isBlocked = await notifee.isChannelBlocked(WATERING_CHANNEL);
      return isBlocked ? 'denied' : 'granted';
    }
    const canPrompt =
      Number(Platform.Version) >= ANDROID_13_API_LEVEL &&
      !(await hasAndroidFlag(NOTIFICATIONS_REQUESTED_KEY));
    return canPrompt ? 'undetermined' : 'denied';
  },
  async request() {
    await notifee.requestPermission();
    await getAndroidFlags().setItem(NOTIFICATIONS_REQUESTED_KEY, 'true');
    return androidNotifications.getStatus();
  },
};

const androidLocation: PermissionHandler = {
  async getStatus() {
    const status = await check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION);
    if (status === 'granted') {
      return 'granted';
    }
    const wasDenied = await hasAndroidFlag(LOCATION_DENIED_KEY);
    return wasDenied ? 'denied' : 'undetermined';
  },
  async request() {
    const status = await request(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION);
    // Only a refusal is recorded, so that an expired "Only this time" grant can be requested again.
    if (status === 'granted') {
      await getAndroidFlags().removeItem(LOCATION_DENIED_KEY);
      return 'granted';
    }
    await getAndroidFlags().setItem(LOCATION_DENIED_KEY, 'true');
    return 'denied';
  },
};

const ANDROID_HANDLERS: Record<PermissionName, PermissionHandler> = {
  notifications: androidNotifications,
  camera: alwaysGranted,
  photoLibrary: alwaysGranted,
  location: androidLocation,
};

const IOS_HANDLERS: Record<PermissionName, PermissionHandler> = {
  notifications: iosNotifications,
  camera: createIosHandler('CAMERA'),
  photoLibrary: alwaysGranted,
  location: createIosHandler('LOCATION_WHEN_IN_USE'),
};

function getHandler(name: PermissionName): PermissionHandler {
  return (Platform.OS === 'android' ? ANDROID_HANDLERS : IOS_HANDLERS)[name];
}

export const permissions: Permissions = {
  getStatus: name => getHandler(name).getStatus(),
  request: name => getHandler(name).request(),
  openSettings: () => Linking.openSettings(),
};
