import type { Page } from '@playwright/test';
import { expect, openApp, openTab, type Presets, test } from './support';

async function openTool(
  page: Page,
  name: string,
  presets?: Presets,
): Promise<void> {
  await openApp(page, presets);
  await openTab(page, 'Care');
  await page.getByRole('button', { name }).click();
}

test('acceptance 7: a south window at 2 m reads 66', async ({ page }) => {
  await openTool(page, 'Sunlight');

  await page.getByRole('radio', { name: 'South' }).click();
  await page.getByRole('textbox', { name: 'Distance' }).fill('2');

  await expect(
    page.getByRole('progressbar', { name: 'Sunlight heat' }),
  ).toHaveAttribute('aria-valuenow', '66');
  await expect(page.getByText('66', { exact: true })).toBeVisible();
});

test('the slider sets the distance', async ({ page }) => {
  await openTool(page, 'Sunlight');
  const slider = page.getByRole('slider');

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(389, (await slider.boundingBox())!.y, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveValue(
    '8',
  );
});

test('acceptance 8: three yes answers give "Repot now"', async ({ page }) => {
  await openTool(page, 'Repotting');

  for (const index of [0, 1, 2]) {
    await page.getByRole('radio', { name: 'Yes' }).nth(index).click();
  }

  await expect(page.getByText('Repot now')).toBeVisible();
});

test('the picker finds one plant among 600', async ({ page }) => {
  await openTool(page, 'Water temperature', { scenario: 'large' });

  await page.getByTestId('subject-picker').click();
  await page.getByRole('searchbox').fill('bean 96');
  await page.getByRole('radio', { name: /^Bean 96 / }).click();

  await expect(page.getByTestId('subject-picker')).toContainText('Bean 96');
});

for (const toolName of ['Water temperature', 'Sunlight', 'Repotting']) {
  test(`"${toolName}" opens from Plant Detail with that plant`, async ({
    page,
  }) => {
    await openApp(page, { scenario: 'demo' });
    await page.getByText('Big Moss', { exact: true }).first().click();

    await page.getByRole('button', { name: toolName }).click();

    await expect(page.getByTestId('subject-picker')).toContainText('Big Moss');
  });
}
