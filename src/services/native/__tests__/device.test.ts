import {
  bootSplashLibrary,
  hapticFeedbackLibrary,
} from '../../../../dev/testing/nativeLibraries';
import { device } from '../device';

it("takes the country from the device's region, not from its language", () => {
  expect(device.getLocale()).toEqual({ languageCode: 'en', countryCode: 'AU' });
});

it('triggers a light impact', () => {
  device.triggerHapticTick();
  expect(hapticFeedbackLibrary.trigger).toHaveBeenCalledWith('impactLight');
});

it('fades the launch screen out', async () => {
  await device.hideLaunchScreen();
  expect(bootSplashLibrary.hide).toHaveBeenCalledWith({ fade: true });
});
