import { screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressControl } from '../../../../dev/testing/userActions';
import { loadSettings, updateSettings } from '../../../data/settings';

let services: FakeServices;

async function openFromExplorer(name: RegExp): Promise<void> {
  await renderApp(services);
  await pressControl('tab', 'Identify');
  await pressControl('button', name);
}

function saveAnswers(petsOrKids: boolean): Promise<void> {
  return updateSettings(services, {
    wizardAnswer: { light: 'dim', time: 'under5', petsOrKids, savedAt: 0 },
  });
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('Species Explorer', () => {
  it('says how many species the filter hides', async () => {
    await renderApp(services);
    await pressControl('tab', 'Identify');
    await pressControl('switch', 'Easy ones only');
    expect(
      await screen.findByText('3 sensitive or difficult species are hidden.'),
    ).toBeOnTheScreen();
  });
});

describe('Species Detail', () => {
  it('shows the water temperature in the chosen unit', async () => {
    await updateSettings(services, { unit: 'F' });
    await openFromExplorer(/^Monstera/);
    expect(await screen.findByText(/68\s°F to 77\s°F/)).toBeOnTheScreen();
  });

  it('names the suitable windows of the hemisphere', async () => {
    await updateSettings(services, { hemisphere: 'south' });
    await openFromExplorer(/^Echeveria/);
    expect(
      await screen.findByText('North window · West window'),
    ).toBeOnTheScreen();
  });

  it('asks before adding a toxic species to a home with pets', async () => {
    await saveAnswers(true);
    await openFromExplorer(/^Monstera/);
    await pressControl('button', /^Add to my garden/);
    expect(await screen.findByText('Monstera is toxic')).toBeOnTheScreen();
  });

  it('opens the form after the confirmation', async () => {
    await saveAnswers(true);
    await openFromExplorer(/^Monstera/);
    await pressControl('button', /^Add to my garden/);
    await pressControl('button', 'Add anyway');
    expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
  });

  it('opens the form directly for a home without pets', async () => {
    await saveAnswers(false);
    await openFromExplorer(/^Monstera/);
    await pressControl('button', /^Add to my garden/);
    expect(await screen.findByLabelText('Nickname')).toBeOnTheScreen();
  });
});

describe('Wizard', () => {
  it('keeps an answer after Back', async () => {
    await openFromExplorer(/^Find my plant/);
    await pressControl('radio', /^West window/);
    await screen.findByText('Under 5 minutes');
    await pressControl('button', 'Back');
    expect(screen.getByRole('radio', { name: /^West window/ })).toBeChecked();
  });

  it('saves the three answers', async () => {
    await openFromExplorer(/^Find my plant/);
    await pressControl('radio', /^West window/);
    await pressControl('radio', /^Over 15 minutes/);
    await pressControl('radio', /^Yes/);
    await screen.findByText('Best match');
    expect((await loadSettings(services)).wizardAnswer).toEqual({
      light: 'west',
      time: 'over15',
      petsOrKids: true,
      savedAt: services.clock.now(),
    });
  });

  it('marks the toxic matches of a home with pets', async () => {
    await saveAnswers(true);
    await openFromExplorer(/^Find my plant/);
    await pressControl('button', 'See my matches');
    expect(screen.getAllByText('Toxic to pets and children')).toHaveLength(2);
  });
});

describe('Leaf Magnifier', () => {
  beforeEach(async () => {
    await openFromExplorer(/^Monstera/);
    await pressControl('button', 'Magnify leaf');
  });

  it('opens the tip of a hotspot', async () => {
    await pressControl('button', 'Spot 2: Oval holes');
    expect(screen.getByText(/smooth green rims/)).toBeOnTheScreen();
  });

  it('lists the full tips for screen readers', async () => {
    expect(
      await screen.findByLabelText(/^Oval holes\. Holes with smooth/),
    ).toBeOnTheScreen();
  });

  it('turns off Android’s downsampling', async () => {
    expect(await screen.findByLabelText(/^Close-up of the leaf/)).toHaveProp(
      'resizeMethod',
      'none',
    );
  });
});
