import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { insertSampleGarden } from '../../../../dev/sampleGardens';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { emitAppState } from '../../../../dev/testing/emitAppState';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';
import { loadSettings } from '../../../data/settings';
import type { Services } from '../../../services';

const HOUR_MS = 60 * 60 * 1000;
const HOT_WEATHER = {
  tempC: 34,
  humidityPct: 50,
  uvIndex: 9,
  rainChancePct: 0,
};

let services: FakeServices;

async function openReader(): Promise<void> {
  await renderApp(services);
  fireEvent.press(screen.getByRole('tab', { name: 'Identify' }));
  await pressButton(/^Weather/);
}

async function returnOfflineAfter(durationMs: number): Promise<void> {
  await screen.findByText('Updated just now');
  services.networkStatus.setOffline(true);
  services.clock.advance(durationMs);
  await act(async () => emitAppState('active'));
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('the location permission', () => {
  it('is not requested at launch', async () => {
    await renderApp(services);
    expect(services.permissions.requests).not.toContain('location');
  });

  it('is requested once when the screen opens', async () => {
    await openReader();
    await screen.findByText('Updated just now');
    expect(services.permissions.requests).toEqual(['location']);
  });

  it('is not requested without a weather source', async () => {
    const overrides: Partial<Services> = { weatherSource: null };
    Object.assign(services, overrides);
    await openReader();
    await screen.findByText('Spring · no weather');
    expect(services.permissions.requests).toEqual([]);
  });

  it('can be replaced by a city when denied', async () => {
    services.permissions.setPromptAnswer('location', 'denied');
    await openReader();
    await pressButton('Choose a city');
    fireEvent.changeText(await screen.findByLabelText('Search cities'), '成都');
    fireEvent.press(screen.getByRole('radio', { name: /Chengdu/ }));
    expect(await screen.findByText('Chengdu · Spring')).toBeOnTheScreen();
    expect(await loadSettings(services)).toMatchObject({
      locationMode: 'manual',
      city: 'chengdu',
    });
  });
});

describe('the weather', () => {
  it('shows a loading state during a slow request', async () => {
    services.weatherSource.configure({ delayMs: 7000 });
    await openReader();
    expect(await screen.findByText('Checking the weather…')).toBeOnTheScreen();
  });

  it('shows a missing reading as missing, not as 0', async () => {
    services.weatherSource.configure({
      weather: { ...HOT_WEATHER, uvIndex: null, rainChancePct: null },
    });
    await openReader();
    expect(await screen.findAllByText('No data')).toHaveLength(2);
  });

  it('can be requested again after a failure', async () => {
    services.weatherSource.configure({ outcome: 'fail' });
    await openReader();
    await screen.findByText('The weather service isn’t answering.');
    services.weatherSource.configure({ outcome: 'succeed' });
    await pressButton('Try again');
    expect(await screen.findByText('Updated just now')).toBeOnTheScreen();
  });

  it('shows the age of the cache while offline', async () => {
    await openReader();
    await returnOfflineAfter(5 * HOUR_MS);
    expect(await screen.findByText('Updated 5 h ago')).toBeOnTheScreen();
  });

  it('no longer applies after 24 hours', async () => {
    await openReader();
    await returnOfflineAfter(25 * HOUR_MS);
    expect(await screen.findByText(/no longer applies/)).toBeOnTheScreen();
  });
});

describe('the plant list', () => {
  it('explains an interval that the heat shortens', async () => {
    await insertSampleGarden(services, 'demo');
    services.weatherSource.configure({ weather: HOT_WEATHER });
    await openReader();
    expect(
      await screen.findByText(
        'Normally every 5 days, a fifth shorter in this heat: 4 days.',
      ),
    ).toBeOnTheScreen();
  });

  it('warns of scorching when the UV index is high', async () => {
    await insertSampleGarden(services, 'demo');
    services.weatherSource.configure({ weather: HOT_WEATHER });
    await openReader();
    expect(await screen.findAllByText(/enough to scorch/)).not.toHaveLength(0);
  });

  it('renders only the first plants of a large garden', async () => {
    await insertSampleGarden(services, 'typical');
    await openReader();
    await screen.findByText('Updated just now');
    expect(screen.getAllByText(/^days?$/).length).toBeLessThan(10);
  });

  it('has an empty state', async () => {
    await openReader();
    await screen.findByText('Updated just now');
    expect(screen.getByText('No plants to advise on')).toBeOnTheScreen();
  });
});
