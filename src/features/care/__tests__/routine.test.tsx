import {
  act,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { logCare } from '../../../data/careLog';
import { addCustomTask } from '../../../data/routineEditing';
import { updateSettings } from '../../../data/settings';
import { pressControl, typeText } from '../../../../dev/testing/userActions';
import { createDemoServices, loadPlant, openCareTab } from '../testing/careTab';

const ROUTINE_BUTTON = /Today’s routine/;

let services: FakeServices;

beforeEach(async () => {
  services = await createDemoServices();
});

function findTask(name: RegExp, checked?: boolean) {
  return screen.findByRole('checkbox', { name, checked });
}

describe('the Care screen', () => {
  it('has an empty state on a fresh install', async () => {
    await openCareTab(undefined);
    expect(await screen.findByText('Nothing to do today')).toBeOnTheScreen();
  });

  it('logs a watering when its task is ticked', async () => {
    await openCareTab(services);
    await pressControl('checkbox', /Water Apple/);
    await findTask(/Water Apple/, true);
    expect((await loadPlant(services, 'Apple')).care.lastWateredOn).toBe(
      '2027-04-12',
    );
  });

  it('removes the watering when its task is unticked', async () => {
    const plant = await loadPlant(services, 'Apple');
    await logCare(services, [plant.id], { type: 'water' });
    await openCareTab(services);
    await pressControl('checkbox', /Water Apple/);
    await findTask(/Water Apple/, false);
    expect(await loadPlant(services, 'Apple')).toEqual(plant);
  });

  it('has an all-done state', async () => {
    await openCareTab(services);
    for (const name of [/Air the room/, /Water Big Moss/, /Water Apple/]) {
      await pressControl('checkbox', name);
    }
    expect(await screen.findByText('All done for today')).toBeOnTheScreen();
  });

  it('translates generated titles when the language changes', async () => {
    await openCareTab(services);
    await findTask(/Water Apple/);
    await act(() => updateSettings(services, { language: 'zh' }));
    expect(await findTask(/给Apple浇水/)).toBeOnTheScreen();
  });

  it('loads the routine on retry after a failed read', async () => {
    services.database.failNext('FROM routine_tasks');
    await openCareTab(services, /Try again/);
    expect(await findTask(/Water Apple/)).toBeOnTheScreen();
  });
});

describe('the Routine screen', () => {
  it('adds a custom task', async () => {
    await openCareTab(services, ROUTINE_BUTTON);
    await pressControl('button', 'Add task');
    await typeText('Task', '  Dust leaves ');
    await pressControl('button', 'Save');
    expect(await findTask(/Dust leaves/)).toBeOnTheScreen();
  });

  it.each([
    ['  ', 'Please fill this in.'],
    ['x'.repeat(61), 'Use at most 60 characters. This has 61.'],
  ])('rejects the title "%s"', async (title, expectedMessage) => {
    await openCareTab(services, ROUTINE_BUTTON);
    await pressControl('button', 'Add task');
    await typeText('Task', title);
    await pressControl('button', 'Save');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('renames a custom task', async () => {
    await addCustomTask(services, 'Dust leaves');
    await openCareTab(services, ROUTINE_BUTTON);
    await pressControl('button', 'Options for Dust leaves');
    await pressControl('button', /Rename task/);
    await typeText('Task', 'Turn pots');
    await pressControl('button', 'Save');
    expect(await findTask(/Turn pots/)).toBeOnTheScreen();
  });

  it('removes a custom task', async () => {
    await addCustomTask(services, 'Dust leaves');
    await openCareTab(services, ROUTINE_BUTTON);
    await pressControl('button', 'Options for Dust leaves');
    await pressControl('button', /Remove task/);
    await screen.findByText('Task removed');
    await waitFor(() => expect(screen.queryByText('Dust leaves')).toBeNull());
  });

  it('moves a task through its accessibility action', async () => {
    await openCareTab(services, ROUTINE_BUTTON);
    await screen.findByRole('button', { name: 'Options for Air the room' });
    await fireEventAsync(
      await findTask(/Air the room/),
      'accessibilityAction',
      { nativeEvent: { actionName: 'down' } },
    );
    await waitFor(() =>
      expect(screen.getAllByRole('checkbox')[1]).toHaveTextContent(
        /Air the room/,
      ),
    );
  });

  it('moves a task to the bottom from its menu', async () => {
    await openCareTab(services, ROUTINE_BUTTON);
    await pressControl('button', 'Options for Air the room');
    await pressControl('button', /Move to bottom/);
    await waitFor(() =>
      expect(screen.getAllByRole('checkbox')[2]).toHaveTextContent(
        /Air the room/,
      ),
    );
  });
});
