import type { Coordinates } from '../../src/domain/weather';
import type { Permissions } from '../../src/services/permissions';
import type { DeviceLocation } from '../../src/services/weather';

const SHANGHAI: Coordinates = { lat: 31.230416, lon: 121.473701 };

export interface FakeLocation extends DeviceLocation {
  /** Null means that the device finds no position. */
  setCoordinates(coordinates: Coordinates | null): void;
}

export function createFakeLocation(permissions: Permissions): FakeLocation {
  let position: Coordinates | null = SHANGHAI;
  return {
    async getCoordinates() {
      if ((await permissions.getStatus('location')) !== 'granted') {
        throw new Error('Location permission is not granted');
      }
      if (!position) {
        throw new Error('Location request timed out');
      }
      return position;
    },
    setCoordinates(coordinates) {
      position = coordinates;
    },
  };
}
