import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import {
  createTestPlant,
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

let services;

async function openNewPlantForm() {
  await renderApp(services);
  await pressButton('Add plant');
  await typeText('Nickname', 'Fern B');
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('a new plant', () => {
  beforeEach(openNewPlantForm);

  it('needs only a nickname', async () => {
    await pressButton('Save');
    expect(
      await screen.findByText('15 cm pot · toxicity unknown'),
    ).toBeOnTheScreen();
  });

  it('asks for the notification permission only once it is saved', async () => {
    expect(services.permissions.requests).toEqual([]);
    await pressButton('Save');
    await waitFor(() =>
      expect(services.permissions.requests).toEqual(['notifications']),
    );
  });

  it('is scheduled from its species and last watering', async () => {
    await pressButton('Species, Other plant');
    await chooseOption(/Snake plant/);
    await pickDate(/^Last watered/, '2027-04-10');
    await pressButton('Save');
    expect(await screen.findByText('in 16 d')).toBeOnTheScreen();
  });

  it.each([
    ['Nickname', '  ', 'Please fill this in.'],
    ['Nickname', 'x'.repeat(41), 'Use at most 40 characters. This has 41.'],
    ['Pot diameter', '81', 'Enter a number from 5 to 80.'],
    ['Water every', '12abc', 'Enter a number, using digits only.'],
  ])(
    'keeps the input of %s "%s" and shows its error',
    async (label, input, message) => {
      await typeText(label, input);
      await pressButton('Save');
      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(label).props.value).toBe(input);
    },
  );

  it('keeps the input after a failed save', async () => {
    services.database.failNext('INSERT INTO plants');
    await pressButton('Save');
    await screen.findByText(/couldn’t be saved/);
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Fern B');
  });

  it('names the photo as the cause when its copy fails', async () => {
    await pressButton('Choose photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    services.fileSystem.failNext('moveFile');
    await pressButton('Save');
    expect(
      await screen.findByText(/photo couldn’t be copied/),
    ).toBeOnTheScreen();
  });

  it('keeps the input when the user declines to discard it', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Fern B');
  });

  it('is discarded after confirmation', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('No plants yet')).toBeOnTheScreen();
  });

  it('is recovered when the process ends while the camera is open', async () => {
    const pick = jest
      .spyOn(services.photoPicker, 'pick')
      .mockReturnValue(new Promise(() => {}));
    fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
    await waitFor(() => expect(pick).toHaveBeenCalled());
    screen.unmount();
    await renderApp(services);
    expect(await screen.findByDisplayValue('Fern B')).toBeOnTheScreen();
  });
});

describe('photo permissions', () => {
  it('hides a source once its prompt is denied', async () => {
    services.permissions.setPromptAnswer('camera', 'denied');
    await openNewPlantForm();
    await pressButton('Take photo');
    await screen.findByText('Camera access is off in system settings.');
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it('hides the field when both sources are denied', async () => {
    services.permissions.setStatus('camera', 'denied');
    services.permissions.setStatus('photoLibrary', 'denied');
    await openNewPlantForm();
    await screen.findByText(/allow camera or photo access/);
    expect(screen.queryByText('Photo (optional)')).toBeNull();
  });
});

it('suggests an existing location', async () => {
  await createTestPlant(services, { location: 'Balcony' });
  await openNewPlantForm();
  await typeText('Location (optional)', 'bal');
  await pressButton(/^Balcony$/);
  expect(screen.getByLabelText('Location (optional)')).toHaveDisplayValue(
    'Balcony',
  );
});

it('keeps the saved photo when the picker is cancelled', async () => {
  const { id, photoUri } = await createTestPlant(services, {
    photo: await pickTestPhoto(services),
  });
  await renderApp(services);
  await pressButton(/Other plant/);
  await pressButton('Plant options');
  await pressButton('Edit plant');
  services.photoPicker.setNextChoice('cancelled');
  await pressButton('Choose photo');
  await typeText('Nickname', 'Renamed');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Renamed' });
  expect((await loadPlant(services, id)).photoUri).toBe(photoUri);
});
