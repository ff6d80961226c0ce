import type { Page } from '@playwright/test';
import { expect, openApp, restartApp, test } from './support';

async function openSettings(page: Page, name = 'Settings'): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

async function chooseCity(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name: 'City', exact: true }).click();
  await page.getByRole('searchbox').fill(name);
  await page.getByText(name, { exact: true }).click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openSettings(page);
});

test('keeps the settings after a restart', async ({ page }) => {
  for (const name of ['Light', '°F', 'Southern', '简体中文']) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
  await restartApp(page);
  await openSettings(page, '设置');
  for (const name of ['浅色', '°F', '南半球', '简体中文']) {
    await expect(page.getByRole('radio', { name })).toBeChecked();
  }
});

test('translates the screens that were already open', async ({ page }) => {
  await page.getByRole('radio', { name: '简体中文' }).click();
  await page.getByRole('button', { name: '返回' }).click();
  await expect(page.getByRole('tab', { name: '花园' })).toBeVisible();
});

test('changes the reminder time', async ({ page }) => {
  await page.getByRole('button', { name: 'Reminder time, 08:00' }).click();
  await page.getByTestId('date-picker').fill('19:30');
  await expect(
    page.getByRole('button', { name: 'Reminder time, 19:30' }),
  ).toBeVisible();
});

test('shows the city that was picked', async ({ page }) => {
  await chooseCity(page, 'Chengdu');
  await expect(
    page.getByRole('button', { name: 'Change city, Chengdu' }),
  ).toBeVisible();
});

test('switches to southern seasons from the offer for a southern city', async ({
  page,
}) => {
  await chooseCity(page, 'Sydney');
  await page.getByRole('button', { name: 'Switch', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Southern' })).toBeChecked();
});
