import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, openApp, restartApp, test } from './support';

async function countRows(page: Page, tableName: string): Promise<number> {
  const rows = await page.evaluate(
    sql => window.sprigday.services.database.query(sql),
    `SELECT id FROM ${tableName}`,
  );
  return rows.length;
}

test('keeps a cascading delete that a reload follows at once', async ({
  page,
}) => {
  await openApp(page, { scenario: 'demo' });
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => {
      window.sprigday.services.database
        .execute('DELETE FROM plants')
        .then(() => window.location.reload());
    }),
  ]);
  await page.locator('html[data-ready]').waitFor();

  expect(await countRows(page, 'care_events')).toBe(0);
});

test('keeps photo files over a reload', async ({ page }) => {
  await openApp(page, { scenario: 'demo' });
  await restartApp(page);

  const paths = await page.evaluate(() =>
    window.sprigday.services.fileSystem.listFiles(),
  );
  expect(paths).toHaveLength(3);
});

test('resizes a photo with EXIF orientation 6 to an upright JPEG', async ({
  page,
}) => {
  const photo = await sharp({
    create: { width: 4032, height: 3024, channels: 3, background: 'green' },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await openApp(page);

  const bytes = await page.evaluate(
    async uri => {
      const { fileSystem, imageResizer } = window.sprigday.services;
      return [...fileSystem.readBytes(await imageResizer.resize(uri, 1600))];
    },
    `data:image/jpeg;base64,${photo.toString('base64')}`,
  );

  expect(await sharp(Buffer.from(bytes)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  });
});

test('changes a permission from the desktop control panel', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/');
  await page
    .getByRole('group', { name: 'Camera' })
    .getByRole('button', { name: 'Denied' })
    .click();

  const status = await page.evaluate(() =>
    window.sprigday.services.permissions.getStatus('camera'),
  );
  expect(status).toBe('denied');
});

test('waters the due plants from a notification in the control panel', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/?scenario=demo&notifications=granted');
  const notifications = page.getByRole('region', { name: 'Notifications' });
  const waterAllButton = notifications
    .getByRole('button', { name: 'Water all' })
    .first();
  await waterAllButton.waitFor();
  const eventCount = await countRows(page, 'care_events');

  await waterAllButton.click();

  await expect.poll(() => countRows(page, 'care_events')).toBe(eventCount + 2);
});
