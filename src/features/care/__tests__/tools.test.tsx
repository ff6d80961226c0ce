import { fireEventAsync, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { listPlantEventsOnDate } from '../../../data/repositories/careEvents';
import { updateSettings } from '../../../data/settings';
import { storedWeatherCache } from '../../../data/weatherCache';
import { pressControl, typeText } from '../../../../dev/testing/userActions';
import {
  chooseSubject,
  createDemoServices,
  loadPlant,
  openCareTab,
} from '../testing/careTab';

const DISTANCE_LABEL = 'Distance from the window';

describe('water temperature', () => {
  async function createWinterServices(): Promise<FakeServices> {
    const services = await createDemoServices('2027-01-12T10:00');
    await storedWeatherCache.save(services, {
      fetchedAt: services.clock.now(),
      lat: 0,
      lon: 0,
      tempC: 0,
      humidityPct: 50,
      uvIndex: null,
      rainChancePct: null,
    });
    return services;
  }

  it('shows the range of a chosen species in an empty garden', async () => {
    await openCareTab(undefined, /Water temperature/);
    await chooseSubject(/Snake plant/);
    expect(await screen.findByText('18–24 °C')).toBeOnTheScreen();
  });

  it('labels the range as general for another species', async () => {
    await openCareTab(await createDemoServices(), /Water temperature/);
    await chooseSubject(/Penny/);
    expect(await screen.findByText(/A general range/)).toBeOnTheScreen();
  });

  it('warns in winter and labels the air as outdoor', async () => {
    await openCareTab(await createWinterServices(), /Water temperature/);
    expect(
      await screen.findByText(/The outdoor air is 0 °C.*at least 20 °C warmer/),
    ).toBeOnTheScreen();
  });

  it('states a difference of 20 °C as 36 °F', async () => {
    const services = await createWinterServices();
    await updateSettings(services, { unit: 'F' });
    await openCareTab(services, /Water temperature/);
    expect(
      await screen.findByText(/is 32 °F.*at least 36 °F warmer/),
    ).toBeOnTheScreen();
  });
});

describe('sunlight', () => {
  it.each([
    ['', 'Please fill this in.'],
    ['-1', 'Enter a number from 0 to 20.'],
    ['2abc', 'Enter a number, using digits only.'],
  ])('rejects the distance "%s"', async (text, expectedMessage) => {
    await openCareTab(undefined, /Sunlight/);
    await typeText(DISTANCE_LABEL, text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reads a north window as the sunny one in the southern hemisphere', async () => {
    const services = await createDemoServices();
    await updateSettings(services, { hemisphere: 'south' });
    await openCareTab(services, /Sunlight/);
    await pressControl('radio', 'North');
    await typeText(DISTANCE_LABEL, '2,2');
    expect(
      screen.getByRole('progressbar', { name: /Sunlight heat/ }),
    ).toHaveAccessibilityValue({ now: 64 });
  });

  it('states the suitable distances', async () => {
    await openCareTab(undefined, /Sunlight/);
    await pressControl('radio', 'South');
    expect(
      screen.getByText('Best 1.7–4.6 m from this window'),
    ).toBeOnTheScreen();
  });
});

describe('repotting', () => {
  it('prefills the 12-month answer from the history', async () => {
    const services = await createDemoServices();
    services.clock.advanceDays(365);
    await openCareTab(services, /Repotting/);
    await chooseSubject(/Big Moss/);
    expect(await screen.findByText('1 of 4 signs')).toBeOnTheScreen();
  });

  it('clears the answers when the plant changes', async () => {
    await openCareTab(await createDemoServices(), /Repotting/);
    await chooseSubject(/Apple/);
    await fireEventAsync.press(
      screen.getAllByRole('radio', { name: 'Yes' })[0]!,
    );
    await chooseSubject(/Big Moss/);
    expect(await screen.findByText('0 of 4 signs')).toBeOnTheScreen();
  });

  it('saves the suggested diameter', async () => {
    const services = await createDemoServices();
    await openCareTab(services, /Repotting/);
    await chooseSubject(/Big Moss/);
    await pressControl('button', 'Log repotting');
    await pressControl('button', 'Save');
    await screen.findByText('Repotted Big Moss');
    expect(await loadPlant(services, 'Big Moss')).toMatchObject({
      lastRepotOn: '2027-04-12',
      potDiameterCm: 29,
    });
  });
});

describe('pest first aid', () => {
  it('saves a treatment with the cause and the ticked steps', async () => {
    const services = await createDemoServices();
    await openCareTab(services, /Pest first aid/);
    await pressControl('button', /Aphids/);
    await pressControl('checkbox', /Wash them off/);
    await chooseSubject(/Apple/);
    await pressControl('button', 'Save treatment');
    await screen.findByText('Treatment saved for Apple');
    const { id } = await loadPlant(services, 'Apple');
    expect(
      await listPlantEventsOnDate(
        services.database,
        [id],
        'treat',
        '2027-04-12',
      ),
    ).toMatchObject([{ note: 'Aphids · 1 of 6 steps done' }]);
  });

  it('offers to add a plant in an empty garden', async () => {
    await openCareTab(undefined, /Pest first aid/);
    await pressControl('button', /Aphids/);
    expect(
      await screen.findByText(/Add a plant to your garden/),
    ).toBeOnTheScreen();
  });
});
