import Geolocation from 'react-native-geolocation-service';
import type { DeviceLocation } from '../weather';

const POSITION_TIMEOUT_MS = 10_000;
/** Covers a provider that never calls back, not even with its own timeout error. */
const CALLBACK_TIMEOUT_MS = POSITION_TIMEOUT_MS + 2_000;
const MAX_POSITION_AGE_MS = 60 * 60 * 1000;

export const deviceLocation: DeviceLocation = {
  getCoordinates() {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No position in ${CALLBACK_TIMEOUT_MS} ms`)),
        CALLBACK_TIMEOUT_MS,
      );
      Geolocation.getCurrentPosition(
        ({ coords }) => {
          clearTimeout(timer);
          resolve({ lat: coords.latitude, lon: coords.longitude });
        },
        ({ code }) => {
          clearTimeout(timer);
          reject(new Error(`Position request failed with code ${code}`));
        },
        {
          accuracy: { android: 'low', ios: 'threeKilometers' },
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
          // Android's own LocationManager works without Google services and opens no dialog.
          forceLocationManager: true,
          showLocationDialog: false,
        },
      );
    });
  },
};
