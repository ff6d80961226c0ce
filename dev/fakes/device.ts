import type { Device, DeviceLocale } from '../../src/services/device';

export interface FakeDevice extends Device {
  hapticTickCount: number;
  isLaunchScreenVisible: boolean;
  setLocale(locale: DeviceLocale): void;
}

export function createFakeDevice(onLaunchScreenHide?: () => void): FakeDevice {
  let currentLocale: DeviceLocale = { languageCode: 'en', countryCode: 'GB' };
  const device: FakeDevice = {
    hapticTickCount: 0,
    isLaunchScreenVisible: true,
    getLocale: () => currentLocale,
    setColorScheme() {},
    triggerHapticTick() {
      device.hapticTickCount += 1;
    },
    async hideLaunchScreen() {
      device.isLaunchScreenVisible = false;
      onLaunchScreenHide?.();
    },
    setLocale(locale) {
      currentLocale = locale;
    },
  };
  return device;
}
