import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { emitAppState } from '../../../dev/testing/emitAppState';
import { createTestPlant, pickTestPhoto } from '../../../dev/testing/plants';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { updateSettings } from '../../data/settings';
import * as plantImageModule from '../../shared/ui/PlantImage';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await createTestPlant(services);
});

afterEach(() => jest.restoreAllMocks());

describe('start-up', () => {
  it('uses the device’s language', async () => {
    services.device.setLocale({ languageCode: 'zh', countryCode: 'CN' });
    await renderApp(services);
    expect(screen.getByText('今天浇水')).toBeOnTheScreen();
  });

  it('asks for an update when the database is newer', async () => {
    await services.database.execute('PRAGMA user_version = 99');
    await renderApp(services);
    expect(screen.getByText('Please update Sprigday')).toBeOnTheScreen();
  });

  it('opens the garden on a retry after a failed read', async () => {
    services.database.failNext('PRAGMA user_version');
    await renderApp(services);
    await pressButton('Try again');
    expect(await screen.findByText('Fern A')).toBeOnTheScreen();
  });

  it('removes the originals of earlier picks', async () => {
    await pickTestPhoto(services);
    await renderApp(services);
    expect(services.fileSystem.listFiles()).toEqual([]);
  });

  it('opens Care from an airing notification', async () => {
    services.notifications.setLaunchPress({
      type: 'press',
      id: 'airing',
      channel: 'airing',
      payload: '',
    });
    await renderApp(services);
    expect(
      await screen.findByRole('tab', { name: 'Care', selected: true }),
    ).toBeOnTheScreen();
  });
});

it('returns to the Garden after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const renderSpy = jest
    .spyOn(plantImageModule, 'PlantImage')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await renderApp(services);
  renderSpy.mockRestore();
  await pressButton('Back to my garden');
  expect(await screen.findByText('Fern A')).toBeOnTheScreen();
});

describe('reminders', () => {
  const getFirstTriggerId = () => services.notifications.getScheduled()[0]?.id;

  beforeEach(async () => {
    await renderApp(services);
    await waitFor(() =>
      expect(getFirstTriggerId()).toBe('watering-2027-04-13'),
    );
  });

  it('are replanned after care', async () => {
    await pressButton('Watered, Fern A');
    await waitFor(() =>
      expect(getFirstTriggerId()).toBe('watering-2027-04-19'),
    );
  });

  it('are replanned in the foreground', async () => {
    await services.notifications.cancelScheduled(['watering-2027-04-13']);
    await emitAppState('active');
    await waitFor(() =>
      expect(getFirstTriggerId()).toBe('watering-2027-04-13'),
    );
  });

  it('are replanned without a timer after a write in the background', async () => {
    const configure = jest.spyOn(services.notifications, 'configure');
    await emitAppState('background');
    await act(() => updateSettings(services, { notify: false }));
    expect(configure).toHaveBeenCalled();
  });

  it('open the Garden on a press', async () => {
    await pressButton('Settings');
    await act(() => services.notifications.press('watering-2027-04-13'));
    expect(await screen.findByText('1 plant needs water')).toBeOnTheScreen();
  });
});
