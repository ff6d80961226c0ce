import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { insertSampleGarden } from '../../../../dev/sampleGardens';
import { renderApp } from '../../../../dev/testing/renderApp';
import { version } from '../../../../package.json';
import {
  loadSettings,
  type Settings,
  updateSettings,
} from '../../../data/settings';
import { chooseOption, openSettings } from '../testing/openSettings';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function expectStoredSettings(
  expected: Partial<Settings>,
): Promise<void> {
  await waitFor(async () =>
    expect(await loadSettings(services)).toMatchObject(expected),
  );
}

describe('reminders', () => {
  it('asks for the permission when they are switched on', async () => {
    await updateSettings(services, { notify: false });
    await openSettings(services);
    fireEvent.press(screen.getByRole('switch'));
    await waitFor(() =>
      expect(services.permissions.requests).toEqual(['notifications']),
    );
  });

  it('explains a refused permission', async () => {
    await updateSettings(services, { notify: false });
    services.permissions.setPromptAnswer('notifications', 'denied');
    await openSettings(services);
    fireEvent.press(screen.getByRole('switch'));
    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('offers the prompt to a garden that was never asked', async () => {
    await insertSampleGarden(services, 'demo');
    await openSettings(services);
    fireEvent.press(await screen.findByText('Allow notifications'));
    await waitFor(() =>
      expect(services.permissions.requests).toEqual(['notifications']),
    );
  });

  it('cancels pending notifications when they are switched off', async () => {
    services.permissions.setStatus('notifications', 'granted');
    await insertSampleGarden(services, 'demo');
    await openSettings(services);
    await waitFor(() =>
      expect(services.notifications.getScheduled()).not.toEqual([]),
    );
    fireEvent.press(screen.getByRole('switch'));
    await waitFor(() =>
      expect(services.notifications.getScheduled()).toEqual([]),
    );
  });

  it('saves the reminder time', async () => {
    await openSettings(services);
    fireEvent.press(screen.getByText('08:00'));
    fireEvent.changeText(screen.getByTestId('date-picker'), '19:30');
    await expectStoredSettings({ reminderTime: '19:30' });
  });
});

describe('display', () => {
  it('starts in the language of the device', async () => {
    services.device.setLocale({ languageCode: 'zh', countryCode: 'CN' });
    await renderApp(services);
    expect(await screen.findByLabelText('设置')).toBeOnTheScreen();
  });

  it('applies a language at once', async () => {
    await openSettings(services);
    chooseOption('简体中文');
    expect(await screen.findByText('提醒时间')).toBeOnTheScreen();
  });

  it.each([
    ['Light', { theme: 'light' }],
    ['System', { theme: 'system' }],
    ['°F', { unit: 'F' }],
  ] as const)('saves the option %s', async (name, expected) => {
    await openSettings(services);
    chooseOption(name);
    await expectStoredSettings(expected);
  });

  it('keeps the previous option and says so when saving fails', async () => {
    await openSettings(services);
    services.keyValueStore.failNext('setItem settings');
    chooseOption('°F');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
  });
});

describe('about', () => {
  beforeEach(() => openSettings(services));

  it('shows the version of package.json', () => {
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('opens the privacy page', async () => {
    fireEvent.press(screen.getByText('Privacy'));
    expect(await screen.findByText('Crash reports')).toBeOnTheScreen();
  });

  it('opens the licence text of a library', async () => {
    fireEvent.press(screen.getByText('Licences'));
    fireEvent.press(await screen.findByText('zustand'));
    expect(
      await screen.findByText(/^Permission is hereby granted/),
    ).toBeOnTheScreen();
  });
});
