import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createTestPlant, listAllEvents } from '../../../../dev/testing/plants';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  pickDate,
  pressButton,
} from '../../../../dev/testing/userActions';

let services;

async function toggleWatering(isChecked) {
  fireEvent.press(
    await screen.findByRole('checkbox', {
      name: /Water Ivy/,
      checked: isChecked,
    }),
  );
  await screen.findByRole('checkbox', { checked: !isChecked });
}

beforeEach(async () => {
  services = await createTestServices();
  await createTestPlant(services, {
    nickname: 'Ivy',
    speciesId: 'spider-plant',
    location: 'Hall',
    lastWateredOn: '2027-04-03',
  });
  await renderApp(services);
  await chooseOption('Calendar');
});

it.each([
  ['logged care', 'Saturday 3 April, watering'],
  ['overdue care on today', 'Monday 12 April, watering'],
  ['a projected repeat', 'Monday 19 April, watering expected'],
])('marks %s', async (_, label) => {
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('marks the next month', async () => {
  await pressButton('Next month');
  expect(
    await screen.findByLabelText('Wednesday 12 May, fertilising'),
  ).toBeOnTheScreen();
});

it('lists the events of a past day', async () => {
  await chooseOption(/^Saturday 3 April/);
  expect(await screen.findByText('Watered · Hall')).toBeOnTheScreen();
});

it('logs today’s care on a tick', async () => {
  await toggleWatering(false);
  expect(await listAllEvents(services)).toHaveLength(2);
});

it('removes the event on a second tick', async () => {
  await toggleWatering(false);
  await toggleWatering(true);
  expect(await listAllEvents(services)).toHaveLength(1);
});

it('offers no tick on a future day', async () => {
  await chooseOption(/^Monday 19 April/);
  await screen.findByText('Hall · expected');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('shares a day-by-day list for the days away', async () => {
  await pressButton('Share with a plant sitter');
  await pickDate(/^Last day away/, '2027-04-27');
  await pressButton('Share the list');
  await waitFor(() => expect(services.shareSheet.sharedTexts).toHaveLength(1));
  const line = '• Ivy (Hall): Water when the top 2–3 cm is dry.';
  expect(services.shareSheet.sharedTexts[0].split('\n\n').slice(1)).toEqual([
    `Monday 19 April\n${line}`,
    `Monday 26 April\n${line}`,
  ]);
});
