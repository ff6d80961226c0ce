export type PlatformName = 'android' | 'ios';

export const PLATFORMS: readonly PlatformName[] = ['android', 'ios'];

let currentPlatform: PlatformName = 'ios';

export function getPlatform(): PlatformName {
  return currentPlatform;
}

/** Selects the platform for the fakes and for the `react-native` of the current module registry. */
export function setPlatform(name: PlatformName, version = 36): void {
  currentPlatform = name;
  Object.defineProperties(require('react-native').Platform, {
    OS: { value: name, configurable: true },
    Version: { value: version, configurable: true },
  });
}
