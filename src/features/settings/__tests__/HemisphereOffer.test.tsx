import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadSettings, updateSettings } from '../../../data/settings';
import { storedWeatherCache } from '../../../data/weatherCache';
import { chooseOption, openSettings } from '../testing/openSettings';

const OFFER_TITLE = 'South of the equator?';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

it('is hidden in a northern region', async () => {
  await openSettings(services);
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

it('is shown for a southern city', async () => {
  await updateSettings(services, { locationMode: 'manual', city: 'sydney' });
  await openSettings(services);
  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

it('ignores a stored city in the device mode', async () => {
  await updateSettings(services, { city: 'sydney' });
  await openSettings(services);
  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

it('is shown for weather from a southern position', async () => {
  await storedWeatherCache.save(services, {
    fetchedAt: services.clock.now(),
    lat: -33.87,
    lon: 151.21,
    tempC: 22,
    humidityPct: 55,
    uvIndex: 5,
    rainChancePct: 20,
  });
  await openSettings(services);
  expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
});

describe('in a southern region', () => {
  beforeEach(async () => {
    services.device.setLocale({ languageCode: 'en', countryCode: 'AU' });
    await openSettings(services);
  });

  it('switches the hemisphere', async () => {
    fireEvent.press(screen.getByText('Switch'));
    await screen.findByText('Now using southern seasons');
    expect((await loadSettings(services)).hemisphere).toBe('south');
  });

  it('undoes the switch', async () => {
    fireEvent.press(screen.getByText('Switch'));
    fireEvent.press(await screen.findByText('Undo'));
    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('stores a dismissal and keeps the hemisphere', async () => {
    fireEvent.press(screen.getByText('No thanks'));
    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
    expect(await loadSettings(services)).toMatchObject({
      hemisphere: 'north',
      isHemisphereOfferDismissed: true,
    });
  });

  it('treats a choice in Settings as the answer', async () => {
    chooseOption('Northern');
    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  });
});
