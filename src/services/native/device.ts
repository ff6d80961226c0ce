import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import { getCountry, getLocales } from 'react-native-localize';
import type { Device } from '../device';

export const device: Device = {
  getLocale: () => ({
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    // The region setting, which can differ from the region of the language.
    countryCode: getCountry(),
  }),
  setColorScheme(colorScheme) {
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    );
  },
  triggerHapticTick: () => HapticFeedback.trigger('impactLight'),
  hideLaunchScreen: () => BootSplash.hide({ fade: true }),
};
