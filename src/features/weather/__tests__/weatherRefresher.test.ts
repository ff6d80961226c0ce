import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { updateSettings } from '../../../data/settings';
import { storedWeatherCache } from '../../../data/weatherCache';
import {
  getWeatherRefresher,
  type WeatherRefresher,
} from '../weatherRefresher';

const RESPONSE_DELAY_MS = 1000;

let services: FakeServices;
let refresher: WeatherRefresher;
let stopRefresher: () => void;

function waitForResponse(): Promise<void> {
  return jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
}

// Each test begins with a request for Beijing in flight.
beforeEach(async () => {
  services = await createTestServices();
  await updateSettings(services, { locationMode: 'manual', city: 'beijing' });
  services.weatherSource.configure({ delayMs: RESPONSE_DELAY_MS });
  jest.useFakeTimers();
  refresher = getWeatherRefresher(services);
  stopRefresher = refresher.start();
  await jest.advanceTimersByTimeAsync(1);
});

afterEach(() => {
  stopRefresher();
  jest.useRealTimers();
});

it('makes one request at a time', async () => {
  refresher.refresh();
  refresher.refresh();
  await waitForResponse();
  expect(services.weatherSource.requests).toHaveLength(1);
});

it('drops the response for the previous city', async () => {
  services.networkStatus.setOffline(true);
  await updateSettings(services, { city: 'shanghai' });
  await waitForResponse();
  expect(await storedWeatherCache.load(services)).toBeNull();
});

it('stores the weather of the new city', async () => {
  await updateSettings(services, { city: 'shanghai' });
  await waitForResponse();
  expect(await storedWeatherCache.load(services)).toMatchObject({ lat: 31.23 });
});

it('drops a response that arrives after an erase', async () => {
  await services.keyValueStore.clear();
  await services.dataChanges.emit({ scope: 'all' });
  await waitForResponse();
  expect(services.keyValueStore.items.size).toBe(0);
});

it('discards a response that arrives during an erase', async () => {
  await services.keyValueStore.clear();
  await waitForResponse();
  await services.dataChanges.emit({ scope: 'all' });
  await waitForResponse();
  expect(services.keyValueStore.items.size).toBe(0);
});

it('discards the cache when the location mode changes', async () => {
  await waitForResponse();
  await updateSettings(services, { locationMode: 'device' });
  expect(await storedWeatherCache.load(services)).toBeNull();
});

it('keeps the cache when another setting changes', async () => {
  await waitForResponse();
  await updateSettings(services, { unit: 'F' });
  expect(await storedWeatherCache.load(services)).not.toBeNull();
});

it('ends the refresh with a problem when the cache cannot be written', async () => {
  services.keyValueStore.failNext('setItem weatherCache');
  await waitForResponse();
  expect(refresher.status.getState()).toEqual({
    isRefreshing: false,
    problem: 'requestFailed',
  });
});
