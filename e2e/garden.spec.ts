import type { Page } from '@playwright/test';
import {
  addPlant,
  chooseFile,
  expect,
  openApp,
  restartApp,
  setNow,
  test,
} from './support';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function addPlantAndReturn(page: Page, nickname: string) {
  await addPlant(page, nickname);
  await getButton(page, /^Back$/).click();
}

test('acceptance 1: a fresh install shows "No plants yet" and an add button', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText('No plants yet')).toBeVisible();
  await expect(getButton(page, 'Add plant')).toBeVisible();
});

test('acceptance 2: the card of a new plant shows "water today"', async ({
  page,
}) => {
  await openApp(page);
  await addPlantAndReturn(page, 'Fern A');
  await expect(getButton(page, /Fern A.*water today/)).toBeVisible();
});

test('acceptance 3: a watering in spring is next due in 7 days', async ({
  page,
}) => {
  await openApp(page, { weather: 'none' });
  await addPlantAndReturn(page, 'Fern A');
  await getButton(page, 'Watered').click();
  await expect(getButton(page, /Fern A.*in 7 d/)).toBeVisible();
});

test('acceptance 4: a watering in January is next due in 11 days', async ({
  page,
}) => {
  await openApp(page, { weather: 'none' });
  await addPlantAndReturn(page, 'Fern A');
  await getButton(page, 'Watered').click();
  await expect(getButton(page, /in 7 d/)).toBeVisible();
  await setNow(page, '2027-01-15T10:00');
  await expect(getButton(page, /water today/)).toBeVisible();
  await getButton(page, 'Watered').click();
  await expect(getButton(page, /Fern A.*in 11 d/)).toBeVisible();
});

test('acceptance 10: denied notifications show the banner and the badge', async ({
  page,
}) => {
  await openApp(page, { notifications: 'denied' });
  await addPlant(page, 'Fern A');
  await expect(getButton(page, 'Notifications are off')).toBeVisible();
  await getButton(page, /^Back$/).click();
  await expect(getButton(page, 'Notifications are off')).toBeVisible();
  await expect(getButton(page, /Fern A.*water today/)).toBeVisible();
});

test('the badge follows the date while the app stays open', async ({
  page,
}) => {
  await page.clock.install();
  await openApp(page, { scenario: 'demo', now: '2027-04-12T23:50' });
  await expect(page.getByText('overdue 2 d')).toBeVisible();
  await page.clock.fastForward('15:00');
  await expect(page.getByText('overdue 3 d')).toBeVisible();
});

test('a first plant takes two taps and typing', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add plant').click();
  await expect(page.getByRole('textbox', { name: 'Nickname' })).toBeFocused();
  await page.keyboard.type('Fern A');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Fern A' })).toBeVisible();
});

test('Back from a plant that the wizard added leads to the Garden', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Find my plant').click();
  for (const name of [/East/, /Under 5/, /^Yes/]) {
    await page.getByRole('radio', { name }).click();
  }
  await getButton(page, 'Add to my garden').first().click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Fern A');
  await getButton(page, 'Save').click();
  await page.getByText('Next watering').waitFor();
  await getButton(page, /^Back$/).click();
  await expect(getButton(page, /Fern A.*water today/)).toBeVisible();
});

test('one tap waters all due plants, and a restart keeps it', async ({
  page,
}) => {
  await openApp(page, { scenario: 'typical' });
  await getButton(page, 'Water all').click();
  await expect(page.getByText('Nothing needs water')).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('Nothing needs water')).toBeVisible();
});

test('the notification’s "Water all" updates the open Garden', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await page.waitForFunction(
    () => window.sprigday.services.notifications.getScheduled().length > 0,
  );
  await page.evaluate(() =>
    window.sprigday.services.notifications.pressWaterAll('watering-2027-04-13'),
  );
  await expect(page.getByText('Nothing needs water')).toBeVisible();
});

test('a tick in the calendar updates the badge', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await page.getByRole('radio', { name: 'Calendar' }).click();
  await page.getByRole('checkbox', { name: 'Water Apple' }).click();
  await expect(page.getByText('1 to do')).toBeVisible();
  await page.getByRole('radio', { name: 'Plants' }).click();
  await expect(page.getByText('1 plant needs water')).toBeVisible();
});

test('the timeline pages back to the oldest item', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await getButton(page, /Round-leaf calathea/).click();
  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText('Settled in on the desk.')).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
});

test('the photo viewer pages with its buttons', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await getButton(page, /Round-leaf calathea/).click();
  await getButton(page, /^First/).click();
  await getButton(page, 'Next photo').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
});

test('a saved photo is shown after a restart', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add plant').click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Fern A');
  await chooseFile(
    page,
    () => getButton(page, 'Choose photo').click(),
    'assets/images/species/boston-fern.webp',
  );
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Save').click();
  await page.getByText('Next watering').waitFor();
  await restartApp(page);
  await expect(
    getButton(page, /Fern A.*water today/).locator('img'),
  ).toHaveAttribute('src', /^blob:/);
});
