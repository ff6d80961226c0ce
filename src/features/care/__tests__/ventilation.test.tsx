import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createAiringWindow } from '../../../data/airingEditing';
import { pressControl, typeText } from '../../../../dev/testing/userActions';
import { openCareTab } from '../testing/careTab';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
  await createAiringWindow(services, {
    startTime: '09:00',
    minutes: 20,
    remind: false,
  });
  await openCareTab(services, /Ventilation/);
});

it('adds a window at the next free suggestion', async () => {
  await pressControl('button', 'Add airing time');
  await pressControl('button', 'Save');
  expect(await screen.findByText('15:00–15:20')).toBeOnTheScreen();
});

it('edits a window without reporting an overlap with itself', async () => {
  await pressControl('button', /09:00–09:20/);
  await typeText('Duration', '45');
  await pressControl('button', 'Save');
  expect(await screen.findByText('09:00–09:45')).toBeOnTheScreen();
});

it('deletes a window', async () => {
  await pressControl('button', /09:00–09:20/);
  await pressControl('button', 'Delete');
  expect(await screen.findByText('No airing times yet')).toBeOnTheScreen();
});

it('rejects a duplicate window', async () => {
  await pressControl('button', 'Add airing time');
  await pressControl('button', /Start time/);
  await fireEventAsync.changeText(screen.getByTestId('date-picker'), '09:00');
  await pressControl('button', 'Save');
  expect(
    await screen.findByText(/You already air from 09:00 to 09:20/),
  ).toBeOnTheScreen();
});

it.each(['4', '121'])('rejects a duration of %s minutes', async minutes => {
  await pressControl('button', 'Add airing time');
  await typeText('Duration', minutes);
  await pressControl('button', 'Save');
  expect(
    await screen.findByText('Enter a number from 5 to 120.'),
  ).toBeOnTheScreen();
});

it('keeps the input when the save fails', async () => {
  await pressControl('button', 'Add airing time');
  await typeText('Duration', '45');
  services.database.failNext('INSERT INTO airing_windows');
  await pressControl('button', 'Save');
  await screen.findByText(/couldn’t be saved/);
  expect(screen.getByLabelText('Duration')).toHaveDisplayValue('45');
});

it('schedules the reminder when it is switched on', async () => {
  await pressControl('switch', 'Reminder at 09:00');
  await waitFor(() =>
    expect(services.notifications.getScheduled()[0]?.fireAt).toBe(
      new Date(2027, 3, 13, 9).getTime(),
    ),
  );
});

it('explains a denied permission when a reminder is switched on', async () => {
  services.permissions.setPromptAnswer('notifications', 'denied');
  await pressControl('switch', 'Reminder at 09:00');
  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
});
