import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadSettings, updateSettings } from '../../../data/settings';
import { storedWeatherCache } from '../../../data/weatherCache';
import { chooseOption, openSettings } from '../testing/openSettings';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

it('keeps the device mode when the city picker is left without a choice', async () => {
  await openSettings(services);
  chooseOption('City');
  await screen.findByPlaceholderText(/^Search/);
  fireEvent.press(screen.getByLabelText('Back'));
  expect(
    await screen.findByRole('radio', { name: 'My location' }),
  ).toBeChecked();
});

it('returns to the stored city without opening the picker', async () => {
  await updateSettings(services, { city: 'beijing' });
  await openSettings(services);
  chooseOption('City');
  expect(
    await screen.findByLabelText('Change city, Beijing'),
  ).toBeOnTheScreen();
});

it('asks for the permission when the device mode is chosen', async () => {
  await updateSettings(services, { locationMode: 'manual', city: 'beijing' });
  await openSettings(services);
  chooseOption('My location');
  await waitFor(async () =>
    expect((await loadSettings(services)).locationMode).toBe('device'),
  );
  expect(services.permissions.requests).toEqual(['location']);
});

it('discards the weather of the previous location', async () => {
  await updateSettings(services, { city: 'beijing' });
  await storedWeatherCache.save(services, {
    fetchedAt: services.clock.now(),
    lat: 51.51,
    lon: -0.13,
    tempC: 12,
    humidityPct: 70,
    uvIndex: 2,
    rainChancePct: 40,
  });
  services.networkStatus.setOffline(true);
  await openSettings(services);
  chooseOption('City');
  await waitFor(async () =>
    expect(await storedWeatherCache.load(services)).toBeNull(),
  );
});

it('links to system settings when the location is denied', async () => {
  services.permissions.setStatus('location', 'denied');
  await openSettings(services);
  fireEvent.press(await screen.findByText('Open system settings'));
  expect(services.permissions.openSettingsCount).toBe(1);
});

it('replaces the location controls in a build without a weather source', async () => {
  await openSettings(Object.assign(services, { weatherSource: null }));
  expect(screen.getByText(/doesn’t look up the weather/)).toBeOnTheScreen();
  expect(screen.queryByText('My location')).not.toBeOnTheScreen();
});

it('shifts the season and the sunniest window in the southern hemisphere', async () => {
  await openSettings(services);
  chooseOption('Southern');
  expect(
    await screen.findByText(
      'It’s autumn now, and north windows get the most sun.',
    ),
  ).toBeOnTheScreen();
});
