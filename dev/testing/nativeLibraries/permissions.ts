import type { PermissionStatus } from 'react-native-permissions';
import { getPlatform } from './platform';

const PERMISSIONS = {
  ANDROID: {
    ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
  },
  IOS: {
    CAMERA: 'ios.permission.CAMERA',
    LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE',
  },
};

export const fakeSystemPermissions = {
  /** The user's decisions. A permission that was never requested has no entry. */
  decisions: new Map<string, PermissionStatus>(),
  /** What the user chooses in the next prompt. */
  promptAnswer: 'granted' as PermissionStatus,
  reset() {
    this.decisions.clear();
    this.promptAnswer = 'granted';
  },
};

export const permissionsLibrary = {
  PERMISSIONS,
  /** Android never reports `blocked` here. */
  async check(permission: string): Promise<PermissionStatus> {
    const status = fakeSystemPermissions.decisions.get(permission) ?? 'denied';
    return getPlatform() === 'android' && status === 'blocked'
      ? 'denied'
      : status;
  },
  async request(permission: string): Promise<PermissionStatus> {
    const { decisions, promptAnswer } = fakeSystemPermissions;
    const status = decisions.get(permission) ?? promptAnswer;
    decisions.set(permission, status);
    return status;
  },
};
