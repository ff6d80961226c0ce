import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { updateSettings } from '../settings';
import { storedWeatherCache } from '../weatherCache';
import { refreshWeather, type WeatherProblem } from '../weatherRefresh';

const HOUR_MS = 60 * 60 * 1000;

let services: FakeServices;

function runRefresh(): Promise<WeatherProblem | null> {
  return refreshWeather(services, new AbortController().signal);
}

beforeEach(async () => {
  services = await createTestServices();
  services.permissions.setStatus('location', 'granted');
});

afterEach(() => {
  jest.useRealTimers();
});

describe('without a cache', () => {
  it('stores the weather with its time and position', async () => {
    await runRefresh();
    expect(await storedWeatherCache.load(services)).toEqual({
      fetchedAt: services.clock.now(),
      lat: 31.23,
      lon: 121.47,
      tempC: 22,
      humidityPct: 55,
      uvIndex: 5,
      rainChancePct: 20,
    });
  });

  it('emits a weather change', async () => {
    const listener = jest.fn();
    services.dataChanges.subscribe(listener);
    await runRefresh();
    expect(listener.mock.calls).toEqual([[{ scope: 'weather' }]]);
  });

  it('sends coordinates with two decimals', async () => {
    await runRefresh();
    expect(services.weatherSource.requests).toEqual([
      { lat: 31.23, lon: 121.47 },
    ]);
  });

  it('requests the manual city without the location permission', async () => {
    services.permissions.setStatus('location', 'denied');
    await updateSettings(services, { locationMode: 'manual', city: 'beijing' });
    await runRefresh();
    expect(services.weatherSource.requests).toEqual([
      { lat: 39.9, lon: 116.41 },
    ]);
  });

  it('reports a city id that is not in the list', async () => {
    await updateSettings(services, { locationMode: 'manual', city: 'unknown' });
    expect(await runRefresh()).toBe('noCity');
  });

  it('reports an undetermined permission instead of prompting', async () => {
    services.permissions.setStatus('location', 'undetermined');
    expect(await runRefresh()).toBe('permissionNeeded');
    expect(services.permissions.requests).toEqual([]);
  });

  it('reports a device without a position', async () => {
    services.location.setCoordinates(null);
    expect(await runRefresh()).toBe('noPosition');
  });

  it('makes no request while offline', async () => {
    services.networkStatus.setOffline(true);
    expect(await runRefresh()).toBe('offline');
    expect(services.weatherSource.requests).toEqual([]);
  });

  it('reads no position without a weather source', async () => {
    const getCoordinates = jest.spyOn(services.location, 'getCoordinates');
    const { signal } = new AbortController();
    await refreshWeather({ ...services, weatherSource: null }, signal);
    expect(getCoordinates).not.toHaveBeenCalled();
  });

  it.each([
    [7_900, null],
    [8_100, 'requestFailed'],
  ])('resolves a response after %i ms to %s', async (delayMs, expected) => {
    jest.useFakeTimers();
    services.weatherSource.configure({ delayMs });
    const result = runRefresh();
    await jest.advanceTimersByTimeAsync(delayMs);
    expect(await result).toBe(expected);
  });

  it('times out when the source ignores its signal', async () => {
    jest.useFakeTimers();
    services.weatherSource.get = () => new Promise(() => undefined);
    const result = runRefresh();
    await jest.advanceTimersByTimeAsync(8_000);
    expect(await result).toBe('requestFailed');
  });
});

describe('with a cache', () => {
  beforeEach(runRefresh);

  it.each([
    [2.9, 1],
    [3, 2],
  ])('after %d hours has made %i requests', async (ageHours, expectedCount) => {
    services.clock.advance(ageHours * HOUR_MS);
    await runRefresh();
    expect(services.weatherSource.requests).toHaveLength(expectedCount);
  });

  it.each(['fail', 'refuse'] as const)(
    'keeps it when the outcome is %s',
    async outcome => {
      const expectedCache = await storedWeatherCache.load(services);
      services.clock.advance(4 * HOUR_MS);
      services.weatherSource.configure({ outcome });
      await runRefresh();
      expect(await storedWeatherCache.load(services)).toEqual(expectedCache);
    },
  );

  it('reports no problem while it is fresh and the device has no position', async () => {
    services.location.setCoordinates(null);
    expect(await runRefresh()).toBeNull();
  });

  it('reuses it after a move within the area', async () => {
    services.location.setCoordinates({ lat: 31.3, lon: 121.5 });
    await runRefresh();
    expect(services.weatherSource.requests).toHaveLength(1);
  });

  it('discards it after a distant move, even while offline', async () => {
    services.location.setCoordinates({ lat: 39.9, lon: 116.41 });
    services.networkStatus.setOffline(true);
    await runRefresh();
    expect(await storedWeatherCache.load(services)).toBeNull();
  });

  it('discards it when the location permission is revoked', async () => {
    services.permissions.setStatus('location', 'denied');
    await runRefresh();
    expect(await storedWeatherCache.load(services)).toBeNull();
  });
});
