import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  createTestPlant,
  listAllEvents,
  loadPlant,
  pickTestPhoto,
} from '../../../../dev/testing/plants';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  chooseOption,
  pickDate,
  pressButton,
  typeText,
} from '../../../../dev/testing/userActions';
import { OTHER_PLANT } from '../../../content/species';
import { logCare } from '../../../data/careLog';
import { createDiaryEntry } from '../../../data/diaryEditing';

let services;
let plant;

async function openPlant() {
  await renderApp(services);
  await pressButton(/Other plant/);
  await screen.findByText('History');
}

async function logWaterings(...dates) {
  for (const date of dates) {
    await logCare(services, [plant.id], { type: 'water', date });
  }
}

beforeEach(async () => {
  services = await createTestServices();
  plant = await createTestPlant(services);
});

it('explains the winter interval', async () => {
  services.clock.set('2028-01-10T10:00');
  await openPlant();
  expect(
    screen.getByText(
      /Normally every 7 days, half as long again in winter: 11 days/,
    ),
  ).toBeOnTheScreen();
});

it('postpones to a chosen date', async () => {
  await openPlant();
  await pressButton(/Still damp/);
  await pickDate(/^Check again on/, '2027-04-17');
  await pressButton('Postpone');
  expect(await screen.findByText('in 5 d')).toBeOnTheScreen();
});

it('shows the species picture when the photo file is missing', async () => {
  await createTestPlant(services, { photo: await pickTestPhoto(services) });
  await renderApp(services);
  const photo = screen
    .UNSAFE_getAllByType(Image)
    .find(image => image.props.source.uri);
  fireEvent(photo, 'error');
  expect(photo.props.source).toBe(OTHER_PLANT.image);
});

describe('the timeline', () => {
  it('logs earlier care with a note', async () => {
    await openPlant();
    await pressButton('Log care');
    await chooseOption('Treated');
    await pickDate(/^Date/, '2027-04-02');
    await typeText('Note (optional)', 'Soap spray');
    await pressButton('Save');
    expect(
      await screen.findByRole('button', { name: 'Soap spray' }),
    ).toHaveTextContent(/Treated2 Apr/);
  });

  it('refuses a second watering for a day and keeps the note', async () => {
    await logWaterings('2027-04-12');
    await openPlant();
    await pressButton('Log care');
    await typeText('Note (optional)', 'Rainwater');
    await pressButton('Save');
    await screen.findByText(/already logged for this day/);
    expect(screen.getByDisplayValue('Rainwater')).toBeOnTheScreen();
  });

  it('reschedules after an event is edited', async () => {
    await logWaterings('2027-04-10');
    await openPlant();
    await pressButton(/10 Apr/);
    await pressButton('Edit');
    await pickDate(/^Date/, '2027-04-08');
    await pressButton('Save');
    expect(await screen.findByText('in 3 d')).toBeOnTheScreen();
  });

  it('reschedules after an event is deleted', async () => {
    await logWaterings('2027-04-10');
    await openPlant();
    await pressButton(/10 Apr/);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(await screen.findByText('water today')).toBeOnTheScreen();
  });
});

describe('the diary', () => {
  it('refuses an entry with no text, height or photo', async () => {
    await openPlant();
    await pressButton('Diary entry');
    await pressButton('Save');
    expect(await screen.findByText(/Write something/)).toBeOnTheScreen();
  });

  it('shows the growth after an entry with only a height', async () => {
    await createDiaryEntry(services, plant.id, {
      on: '2027-03-01',
      text: '',
      heightCm: 10.1,
      photo: null,
    });
    await openPlant();
    await pressButton('Diary entry');
    await typeText('Height (optional)', '12,5');
    await pressButton('Save');
    expect(await screen.findByText('12.5 cm · +2.4 cm')).toBeOnTheScreen();
  });

  it('shows an edited entry', async () => {
    await createDiaryEntry(services, plant.id, {
      on: '2027-03-01',
      text: 'A bud',
      heightCm: null,
      photo: null,
    });
    await openPlant();
    await pressButton(/A bud/);
    await pressButton('Edit');
    await typeText('What’s new?', 'Two buds');
    await pressButton('Save');
    expect(await screen.findByText('Two buds')).toBeOnTheScreen();
  });
});

describe('a suggested interval', () => {
  beforeEach(async () => {
    await logWaterings('2027-03-01', '2027-03-13', '2027-03-25', '2027-04-06');
    await openPlant();
  });

  it('applies when accepted', async () => {
    await pressButton('Use 12 days');
    expect(
      await screen.findByText(/Every 12 days in spring/),
    ).toBeOnTheScreen();
  });

  it('changes nothing when dismissed', async () => {
    await pressButton('No thanks');
    await waitFor(() => expect(screen.queryByText('Use 12 days')).toBeNull());
    expect((await loadPlant(services, plant.id)).care.waterIntervalDays).toBe(
      7,
    );
  });
});

describe('an archived plant', () => {
  beforeEach(async () => {
    await logWaterings('2027-04-10');
    await openPlant();
    await pressButton('Plant options');
    await pressButton(/^Archive/);
    await pressButton('Given away');
    await screen.findByText(/off the schedule/);
  });

  it('leaves the Garden and keeps its history', async () => {
    await pressButton('Back');
    expect(await screen.findByText('No plants yet')).toBeOnTheScreen();
    expect(await listAllEvents(services)).toHaveLength(1);
  });

  it('can be brought back', async () => {
    await pressButton('Bring back to my garden');
    expect(await screen.findByText('in 5 d')).toBeOnTheScreen();
  });
});
