import fs from 'node:fs';
import type { Page } from '@playwright/test';
import {
  addPlant,
  chooseFile,
  expect,
  openApp,
  openTab,
  restartApp,
  test,
} from './support';

async function pressExactButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Starts on Settings. Returns the path of the file that the share sheet received. */
async function shareFile(page: Page, action: RegExp): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressExactButton(page, action),
  ]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

/** Starts and ends on the Garden. Omits `exportedAt`, so that two exports can be compared. */
async function readExport(page: Page): Promise<Record<string, unknown>> {
  await pressExactButton(page, 'Settings');
  const path = await shareFile(page, /^Export data/);
  await pressExactButton(page, 'Back');
  return { ...JSON.parse(fs.readFileSync(path, 'utf8')), exportedAt: null };
}

function chooseBackup(page: Page, path: string): Promise<void> {
  return chooseFile(page, () => pressExactButton(page, /^Restore/), path);
}

function listPhotoFiles(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const { fileSystem } = window.sprigday.services;
    return fileSystem.listFiles(fileSystem.documentDirectory);
  });
}

test('acceptance 11: deleting a plant removes its timeline, also from the export', async ({
  page,
}) => {
  await openApp(page);
  await addPlant(page, 'Fern A');
  await pressExactButton(page, /^Watered/);
  await pressExactButton(page, /^Fertilised/);
  await pressExactButton(page, 'Diary entry');
  await page.getByRole('textbox', { name: 'What’s new?' }).fill('A new frond');
  await pressExactButton(page, 'Save');
  await expect(page.getByText('Diary entry saved')).toBeVisible();
  await pressExactButton(page, 'Back');
  expect(await readExport(page)).toMatchObject({
    plants: [{ nickname: 'Fern A' }],
    careEvents: [{ type: 'water' }, { type: 'fertilise' }],
    diaryEntries: [{ text: 'A new frond' }],
  });

  await page.getByText('Fern A', { exact: true }).click();
  await expect(page.getByText('A new frond')).toBeVisible();
  await pressExactButton(page, 'Plant options');
  await page.getByText('Delete plant').click();
  await pressExactButton(page, 'Delete');

  await expect(page.getByText('No plants yet')).toBeVisible();
  await expect(page.getByText('A new frond')).toHaveCount(0);
  expect(await readExport(page)).toMatchObject({
    plants: [],
    careEvents: [],
    diaryEntries: [],
    routineTasks: [],
  });
});

test('a backup brings back the data and photos after an erase and a restart', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await openTab(page, 'Care');
  await expect(page.getByText('Water Big Moss')).toBeVisible();
  await openTab(page, 'Garden');
  const expectedExport = await readExport(page);
  const expectedPhotos = await listPhotoFiles(page);

  await pressExactButton(page, 'Settings');
  const backupPath = await shareFile(page, /^Back up with photos/);
  await pressExactButton(page, /^Erase all data/);
  await pressExactButton(page, 'Erase everything');
  await expect(page.getByText('No plants yet')).toBeVisible();
  await pressExactButton(page, 'Settings');
  await chooseBackup(page, backupPath);
  await pressExactButton(page, 'Restore my garden');
  await expect(page.getByText('Your garden is restored')).toBeVisible();
  await restartApp(page);

  expect(await readExport(page)).toEqual(expectedExport);
  expect(await listPhotoFiles(page)).toEqual(expectedPhotos);
});

test('an export made in Chinese restores on a phone in English', async ({
  page,
  browser,
}) => {
  await openApp(page, { scenario: 'demo', language: 'zh' });
  await pressExactButton(page, '设置');
  const exportPath = await shareFile(page, /^导出数据/);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await pressExactButton(newPhone, 'Settings');
  await chooseBackup(newPhone, exportPath);
  await pressExactButton(newPhone, 'Restore my garden');

  await expect(newPhone.getByText('花园已恢复')).toBeVisible();
  await expect(newPhone.getByText('大龟', { exact: true })).toBeVisible();
  await newPhone.close();
});

test('a truncated backup is refused and the garden stays', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  const expectedExport = await readExport(page);
  await pressExactButton(page, 'Settings');
  const backupPath = await shareFile(page, /^Back up with photos/);
  fs.truncateSync(backupPath, 5000);

  await chooseBackup(page, backupPath);

  await expect(page.getByText(/cut short or damaged/)).toBeVisible();
  await restartApp(page);
  expect(await readExport(page)).toEqual(expectedExport);
});

test('no screen keeps a plant after an erase', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await page.getByText('Big Moss', { exact: true }).click();
  await openTab(page, 'Care');
  await expect(page.getByText('Water Big Moss')).toBeVisible();

  await pressExactButton(page, 'Settings');
  await pressExactButton(page, /^Erase all data/);
  await pressExactButton(page, 'Erase everything');

  await expect(page.getByText('No plants yet')).toBeVisible();
  await openTab(page, 'Care');
  await expect(page.getByText(/Big Moss/)).toHaveCount(0);
});
