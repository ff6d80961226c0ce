import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../../dev/testing/renderApp';
import { FILE_LIMITS } from '../../../data/backup/format';
import { saveSettingsRollback } from '../../../data/backup/settingsRollback';
import { readStoredData } from '../../../data/backup/testing/userActions';
import {
  createVersion1Services,
  editExport,
  readFixture,
} from '../../../data/backup/testing/version1';
import { getPhotoPath } from '../../../data/photoStorage';
import { updateSettings } from '../../../data/settings';

const JSON_TEXT = readFixture('version-1.json');
const RENAMED_JSON = editExport(
  root => (root.plants[0].nickname = 'Restored Moss'),
);

let services: FakeServices;

async function pressByText(label: string): Promise<void> {
  const element = await screen.findByText(label);
  // The handler's promise is not returned: it stays pending while an operation runs.
  await act(async () => {
    fireEvent.press(element);
  });
}

async function openSettings(existingServices?: FakeServices): Promise<void> {
  services = await renderApp(existingServices);
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));
}

async function chooseFile(contents: string): Promise<void> {
  services.documentPicker.setNextDocument('garden.json', contents);
  await pressByText('Restore');
}

async function expectSharedFile(name: string, mimeType: string): Promise<void> {
  await waitFor(() =>
    expect(services.shareSheet.sharedFiles).toMatchObject([{ name, mimeType }]),
  );
}

describe('with a garden', () => {
  beforeEach(async () => openSettings(await createVersion1Services()));

  it('shares the JSON export', async () => {
    await pressByText('Export data');
    await expectSharedFile('sprigday-2027-04-12.json', 'application/json');
  });

  it('shares the backup with photos', async () => {
    await pressByText('Back up with photos');
    await expectSharedFile('sprigday-2027-04-12.zip', 'application/zip');
  });

  it('shows the progress of a backup', async () => {
    jest
      .spyOn(services.archive, 'create')
      .mockImplementation((_source, _path, onProgress) => {
        onProgress(0.5);
        return new Promise(() => {});
      });
    await pressByText('Back up with photos');
    await waitFor(() =>
      expect(
        screen.getByRole('progressbar', { name: 'Packing your garden…' }),
      ).toHaveAccessibilityValue({ now: 75 }),
    );
  });

  it('shares a backup that lacks a photo after saying so', async () => {
    await services.fileSystem.remove(getPhotoPath(services, 'leaf.jpg'));
    await pressByText('Back up with photos');
    expect(await screen.findByText('1 photo is missing')).toBeOnTheScreen();
    await pressByText('Share backup');
    await expectSharedFile('sprigday-2027-04-12.zip', 'application/zip');
  });

  it('warns of an export that is too large to restore', async () => {
    jest
      .spyOn(services.fileSystem, 'getSizeBytes')
      .mockResolvedValue(FILE_LIMITS.jsonBytes + 1);
    await pressByText('Export data');
    expect(await screen.findByText(/larger than the 50 MB/)).toBeOnTheScreen();
  });

  it('shows a failed export', async () => {
    services.fileSystem.failNext('appendText');
    await pressByText('Export data');
    expect(await screen.findByText(/couldn’t be made/)).toBeOnTheScreen();
  });

  it('says what a restore would replace', async () => {
    await chooseFile(JSON_TEXT);
    expect(await screen.findByText(/replaces the 3 plants/)).toBeOnTheScreen();
  });

  it('changes nothing when the restore is cancelled', async () => {
    const expectedData = await readStoredData(services);
    await chooseFile(RENAMED_JSON);
    await pressByText('Cancel');
    expect(await readStoredData(services)).toEqual(expectedData);
  });

  it('shows the restored plants on the Garden', async () => {
    await chooseFile(RENAMED_JSON);
    await pressByText('Replace my data');
    expect(await screen.findByText('Restored Moss')).toBeOnTheScreen();
    expect(screen.queryByText('Big Moss')).toBeNull();
  });

  it('confirms the restore in the restored language', async () => {
    await chooseFile(editExport(root => (root.settings.language = 'zh')));
    await pressByText('Replace my data');
    expect(await screen.findByText('花园已恢复')).toBeOnTheScreen();
  });

  it('names the record and field of a refused value', async () => {
    await chooseFile(editExport(root => (root.plants[0].potDiameterCm = 200)));
    expect(await screen.findByText(/range of 5 to 80/)).toBeOnTheScreen();
    expect(screen.getByText('Plant 1 · Big Moss')).toBeOnTheScreen();
    expect(screen.getByText('Pot diameter (potDiameterCm)')).toBeOnTheScreen();
  });

  it('does not report a refused file as a crash', async () => {
    await chooseFile('{"app": "another"}');
    await screen.findByText(/wasn’t made by Sprigday/);
    expect(services.crashReporter.capturedErrors).toEqual([]);
  });

  it('shows a failed restore', async () => {
    await chooseFile(RENAMED_JSON);
    services.database.failNext('INSERT INTO care_events');
    await pressByText('Replace my data');
    expect(await screen.findByText(/garden is as it was/)).toBeOnTheScreen();
  });

  it('erases nothing before the confirmation', async () => {
    await pressByText('Erase all data');
    await pressByText('Cancel');
    expect((await readStoredData(services)).tables.plants).toHaveLength(3);
  });

  it('lands on the empty Garden after an erase', async () => {
    await pressByText('Erase all data');
    await pressByText('Erase everything');
    await screen.findByText('All data erased');
    expect(screen.getByText('No plants yet')).toBeOnTheScreen();
  });

  it('shows a failed erase', async () => {
    services.keyValueStore.failNext('clear');
    await pressByText('Erase all data');
    await pressByText('Erase everything');
    expect(
      await screen.findByText(/Not everything could be erased/),
    ).toBeOnTheScreen();
  });
});

describe('on a new phone', () => {
  beforeEach(async () => {
    await openSettings();
    await chooseFile(JSON_TEXT);
  });

  it('says that the photos of a JSON file will not come back', async () => {
    expect(await screen.findByText(/2 photos are neither/)).toBeOnTheScreen();
  });

  it('asks for the notification permission after the restore', async () => {
    await pressByText('Restore my garden');
    await waitFor(() =>
      expect(services.permissions.requests).toContain('notifications'),
    );
  });

  it('plans the reminders of the restored plants', async () => {
    await pressByText('Restore my garden');
    await waitFor(() =>
      expect(services.notifications.getScheduled()).not.toEqual([]),
    );
  });
});

it('launches with the old settings after an interrupted restore', async () => {
  services = await createVersion1Services();
  await saveSettingsRollback(services);
  await updateSettings(services, { language: 'zh' });
  await renderApp(services);
  expect(
    await screen.findByRole('button', { name: 'Settings' }),
  ).toBeOnTheScreen();
});
