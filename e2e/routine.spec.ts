import type { Locator, Page } from '@playwright/test';
import { expect, openApp, openTab, restartApp, setNow, test } from './support';

const INITIAL_TITLES = ['Air the room', 'Water Big Moss', 'Water Apple'];
const DRAGGED_TITLES = ['Water Apple', 'Air the room', 'Water Big Moss'];

async function openRoutine(page: Page): Promise<void> {
  await openTab(page, 'Care');
  await page.getByRole('button', { name: 'Today’s routine' }).click();
  await page.getByTestId('drag-handle').first().waitFor();
}

function getTasks(page: Page): Locator {
  return page.getByRole('checkbox');
}

/** The grid positions its rows, so their order on screen can differ from the document's. */
function getTitlesByPosition(page: Page): Promise<string[]> {
  return getTasks(page).evaluateAll(rows =>
    rows
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map(row => (row as HTMLElement).innerText.match(/[A-Z].*/)![0]),
  );
}

/** The grid ignores a touch until it has measured its rows and positioned them absolutely. */
async function waitForGridLayout(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const handle = document.querySelector('[data-testid="drag-handle"]');
    const firstRow = handle?.closest('[style*="position: absolute"]');
    return (
      firstRow?.querySelectorAll('[data-testid="drag-handle"]').length === 1
    );
  });
}

/** Holds the handle of the task at `index` and moves it to `targetY`, without releasing it. */
async function dragTask(
  page: Page,
  index: number,
  targetY: number,
): Promise<void> {
  const handle = page.getByTestId('drag-handle').nth(index);
  await waitForGridLayout(page);
  await handle.hover();
  const { x, width } = (await handle.boundingBox())!;
  await page.mouse.down();
  // The gesture activates on a timer, and fails if the pointer moves before that.
  await page.waitForTimeout(300);
  await page.mouse.move(x + width / 2, targetY, { steps: 20 });
}

async function dragLastTaskToTop(page: Page): Promise<void> {
  const { y } = (await getTasks(page).first().boundingBox())!;
  await dragTask(page, 2, y);
  await expect.poll(() => getTitlesByPosition(page)).toEqual(DRAGGED_TITLES);
  await page.mouse.up();
}

test('acceptance 12: keeps the order and the done state over a restart', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await openRoutine(page);
  const bigMoss = page.getByRole('checkbox', { name: 'Water Big Moss' });

  await dragLastTaskToTop(page);
  await bigMoss.click();
  await expect(bigMoss).toBeChecked();
  await restartApp(page);
  await openRoutine(page);

  await expect.poll(() => getTitlesByPosition(page)).toEqual(DRAGGED_TITLES);
  await expect(bigMoss).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('returns to the stored order when a drag fails to save', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await openRoutine(page);
  await page.evaluate(() =>
    window.sprigday.services.database.failNext('UPDATE routine_tasks'),
  );

  await dragLastTaskToTop(page);

  await expect(page.getByRole('alert')).toContainText('couldn’t be saved');
  await expect.poll(() => getTitlesByPosition(page)).toEqual(INITIAL_TITLES);
});

test('scrolls while a task is held at the bottom edge', async ({ page }) => {
  await openApp(page, { scenario: 'typical' });
  await openRoutine(page);
  await expect(getTasks(page)).toHaveCount(13);
  await expect(getTasks(page).last()).not.toBeInViewport();

  await dragTask(page, 0, 780);

  await expect(getTasks(page).last()).toBeInViewport();
});

test('mounts the tasks after the first 100 on request', async ({ page }) => {
  await openApp(page, { scenario: 'large' });
  await openRoutine(page);

  await page.getByText('Show more (44 left)').click({ timeout: 30_000 });

  await expect(page.getByTestId('drag-handle')).toHaveCount(144, {
    timeout: 30_000,
  });
});

test('starts a new routine after midnight', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await openRoutine(page);
  await page.getByRole('checkbox', { name: 'Air the room' }).click();
  await page.getByRole('checkbox', { name: 'Water Apple' }).click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);

  await setNow(page, '2027-04-13T00:01');

  await expect
    .poll(() => getTitlesByPosition(page))
    .toEqual(['Air the room', 'Water Big Moss']);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});
