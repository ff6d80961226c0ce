import { geolocationLibrary } from '../../../../dev/testing/nativeLibraries';
import { deviceLocation } from '../location';

const { getCurrentPosition } = geolocationLibrary;

function providePosition() {
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 39.9, longitude: 116.4 } }),
  );
}

afterEach(() => jest.useRealTimers());

it('returns the coordinates', async () => {
  providePosition();
  expect(await deviceLocation.getCoordinates()).toEqual({
    lat: 39.9,
    lon: 116.4,
  });
});

it('requests a recent coarse position without Google services', async () => {
  providePosition();
  await deviceLocation.getCoordinates();
  expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
    accuracy: { android: 'low' },
    forceLocationManager: true,
    maximumAge: 3_600_000,
  });
});

it("rejects with the library's error code", async () => {
  getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code: 1 }),
  );
  await expect(deviceLocation.getCoordinates()).rejects.toThrow('code 1');
});

it('rejects when the library never calls back', async () => {
  jest.useFakeTimers();
  const result = deviceLocation.getCoordinates();
  jest.advanceTimersByTime(12_000);
  await expect(result).rejects.toThrow('No position');
});
