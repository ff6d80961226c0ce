import { expect, openApp, openTab, test } from './support';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Learn');
});

test('finds a misspelt term and opens its definition', async ({ page }) => {
  await page.getByRole('searchbox').fill('fertlizer');
  await page
    .getByRole('button', { name: 'Fertiliser, Soil', exact: true })
    .click();
  await expect(page.getByRole('dialog', { name: 'Fertiliser' })).toContainText(
    'For example',
  );
});

test('finds an English term by one Chinese character', async ({ page }) => {
  await page.getByRole('searchbox').fill('根');
  await expect(page.getByText('Root rot', { exact: true })).toBeVisible();
});

test('keeps the search field focused while the results run out', async ({
  page,
}) => {
  await page.getByRole('searchbox').pressSequentially('bicycle');
  await expect(page.getByText('Nothing for “bicycle”')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('scrolls to the last term', async ({ page }) => {
  await page.getByText('Aerial root').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Wilting', { exact: true })).toBeInViewport({
      timeout: 200,
    });
  }).toPass();
});

test('opens the next chapter at its start', async ({ page }) => {
  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByText('A book for every flower').click();
  await page.getByText('Next · Yuan').click();
  await expect(page.getByText('Chapter 6 of 9')).toBeInViewport();
});

test('returns to the timeline from a later chapter', async ({ page }) => {
  await page.getByRole('radio', { name: 'History' }).click();
  await page.getByText('A book for every flower').click();
  await page.getByText('Next · Yuan').click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('radio', { name: 'History' })).toBeChecked();
});
