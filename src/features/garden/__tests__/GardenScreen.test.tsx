import { screen, waitFor } from '@testing-library/react-native';
import { insertSampleGarden } from '../../../../dev/sampleGardens';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { emitAppState } from '../../../../dev/testing/emitAppState';
import { createTestPlant, listAllEvents } from '../../../../dev/testing/plants';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  pressButton,
  typeText,
} from '../../../../dev/testing/userActions';
import { updateSettings } from '../../../data/settings';
import * as pictureCardModule from '../../../shared/ui/PictureCard';

let services;

function listCardNames() {
  return screen
    .queryAllByRole('button', { name: /^Watered, / })
    .map(button => button.props.accessibilityLabel.replace('Watered, ', ''));
}

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => jest.restoreAllMocks());

describe('with two due plants', () => {
  beforeEach(async () => {
    await createTestPlant(services, { nickname: 'Aloe', location: 'Study' });
    await createTestPlant(services, {
      nickname: 'Basil',
      location: 'Kitchen',
      lastWateredOn: '2027-04-03',
    });
    await renderApp(services);
  });

  it('puts the longest overdue first', () => {
    expect(listCardNames()).toEqual(['Basil', 'Aloe']);
  });

  it('sorts by name on request', async () => {
    await pressButton('Sort and view');
    await chooseOption('By name');
    await waitFor(() => expect(listCardNames()).toEqual(['Aloe', 'Basil']));
  });

  it('keeps a watered card in its position', async () => {
    await pressButton('Watered, Basil');
    await screen.findByText('in 7 d');
    expect(listCardNames()).toEqual(['Basil', 'Aloe']);
  });

  it('re-renders only the watered card', async () => {
    const renderSpy = jest.spyOn(pictureCardModule, 'PictureCard');
    await pressButton('Watered, Basil');
    await screen.findByText('in 7 d');
    const nicknames = renderSpy.mock.calls.map(
      ([props]) => props.picture.props.plant.nickname,
    );
    expect(nicknames).toEqual(['Basil']);
  });

  it('restores the badge on Undo', async () => {
    await pressButton('Watered, Basil');
    await pressButton('Undo');
    expect(await screen.findByText('overdue 2 d')).toBeOnTheScreen();
  });

  it('postpones by two days with "Still damp"', async () => {
    await pressButton('Still damp, Basil');
    expect(await screen.findByText('in 2 d')).toBeOnTheScreen();
  });

  it('waters only the chosen location with "Water all"', async () => {
    await chooseOption('Study');
    await pressButton('Water all');
    expect(await screen.findByText('Watered 1 plant')).toBeOnTheScreen();
  });

  it('reverts "Water all" with one Undo', async () => {
    await pressButton('Water all');
    await pressButton('Undo');
    await screen.findByText('2 plants need water');
    expect(await listAllEvents(services)).toHaveLength(1);
  });

  it('shows a failed write and keeps the badge', async () => {
    services.database.failNext('INSERT');
    await pressButton('Watered, Basil');
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByText('overdue 2 d')).toBeOnTheScreen();
  });

  it('follows the date on return to the foreground', async () => {
    services.clock.advanceDays(1);
    await emitAppState('active');
    expect(await screen.findByText('overdue 3 d')).toBeOnTheScreen();
  });

  it('links to system settings after the permission is revoked in the background', async () => {
    services.permissions.setStatus('notifications', 'denied');
    await emitAppState('active');
    await pressButton(/Notifications are off/);
    expect(services.permissions.openSettingsCount).toBe(1);
  });

  it('offers no search', () => {
    expect(screen.queryByRole('button', { name: 'Search plants' })).toBeNull();
  });
});

it.each([
  ['2027-11-30T10:00', 1],
  ['2027-12-01T10:00', 0],
])('on %s shows %i fertilising badge', async (now, expectedCount) => {
  await createTestPlant(services);
  services.clock.set(now);
  await renderApp(services);
  expect(screen.queryAllByText('fertilise')).toHaveLength(expectedCount);
});

it.each([
  ['ＬＵＮＡ', 'Luna'],
  ['绿萝', 'Goldie'],
  ['money living', 'Penny'],
])('finds "%s"', async (query, expectedName) => {
  await insertSampleGarden(services, 'demo');
  await renderApp(services);
  await pressButton('Search plants');
  await typeText('Name, species, room', query);
  expect(listCardNames()).toEqual([expectedName]);
});

it.each(['scroll', 'grid'])(
  'runs as many statements and mounts as many cards in the %s for 600 plants as for 60',
  async gardenLayout => {
    async function measureGarden(name) {
      const gardenServices = await createTestServices();
      await insertSampleGarden(gardenServices, name);
      await updateSettings(gardenServices, { gardenLayout, notify: false });
      gardenServices.database.clearStatements();
      await renderApp(gardenServices);
      const counts = [
        gardenServices.database.statements.length,
        listCardNames().length,
      ];
      screen.unmount();
      return counts;
    }
    expect(await measureGarden('large')).toEqual(
      await measureGarden('typical'),
    );
  },
);
