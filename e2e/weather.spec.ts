import type { Page } from '@playwright/test';
import { expect, openApp, openTab, restartApp, setNow, test } from './support';

async function openWeatherReader(page: Page): Promise<void> {
  await openTab(page, 'Identify');
  await page.getByRole('button', { name: /^Weather/ }).click();
}

test('acceptance 9: offline, the reader shows a 1-hour-old cache with its age', async ({
  page,
}) => {
  await openApp(page);
  await openWeatherReader(page);
  await page.getByText('Updated just now').waitFor();
  await page.evaluate(() => window.sprigday.controls.setOffline(true));
  await setNow(page, '2027-04-12T11:05');
  await restartApp(page);

  await openWeatherReader(page);

  await expect(page.getByText('1 h ago')).toBeVisible();
  for (const value of ['22 °C', '55%', '5', '20%']) {
    await expect(page.getByText(value, { exact: true })).toBeVisible();
  }
});

test('shows "no weather" when the request times out', async ({ page }) => {
  await openApp(page, { weather: 'slow' });
  await openWeatherReader(page);
  await expect(page.getByText('Spring · no weather')).toBeVisible({
    timeout: 20_000,
  });
});

test('uses a chosen city when the location is denied', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await openWeatherReader(page);
  await page.getByRole('button', { name: 'Choose a city' }).click();
  await page.getByRole('searchbox').fill('杭州');
  await page.getByRole('radio', { name: 'Hangzhou' }).click();
  await expect(page.getByText('Hangzhou · Spring')).toBeVisible();
});

test('applies a foreground refresh to the garden’s badges', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await expect(page.getByText('overdue 2 d').first()).toBeVisible();
  await page.evaluate(() => {
    const { setWeather, setPermission } = window.sprigday.controls;
    setWeather({
      weather: { tempC: 34, humidityPct: 50, uvIndex: 9, rainChancePct: 0 },
    });
    setPermission('location', 'granted');
  });
  await expect(page.getByText('overdue 4 d').first()).toBeVisible();
});
