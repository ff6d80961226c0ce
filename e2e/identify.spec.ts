import type { Locator, Page } from '@playwright/test';
import { expect, openApp, openTab, restartApp, test } from './support';

const HARD_SPECIES = /fern|calathea|jasmine/i;

interface Point {
  x: number;
  y: number;
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} has no bounding box`);
  }
  const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  return { ...box, centre };
}

/** Moves one real touch point from each of `from` to the point of `to` with the same index. */
async function dragTouches(page: Page, from: Point[], to: Point[]) {
  const stepCount = 12;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: from.map((start, id) => {
        const end = to[id] ?? start;
        return {
          id,
          x: start.x + ((end.x - start.x) * step) / stepCount,
          y: start.y + ((end.y - start.y) * step) / stepCount,
        };
      }),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

function pinchLeaf(page: Page, fromDistance: number, toDistance: number) {
  const getFingers = (distance: number) => [
    { x: 195 - distance / 2, y: 300 },
    { x: 195 + distance / 2, y: 300 },
  ];
  return dragTouches(page, getFingers(fromDistance), getFingers(toDistance));
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Identify');
});

test('acceptance 5: the filter hides sensitive and difficult species', async ({
  page,
}) => {
  const cards = page.getByRole('button', { name: /Difficulty \d of 5/ });
  await expect(cards).toHaveCount(10);
  await expect(cards.filter({ hasText: HARD_SPECIES })).toHaveCount(3);

  await page.getByRole('switch', { name: 'Easy ones only' }).click();

  await expect(cards).toHaveCount(7);
  await expect(cards.filter({ hasText: HARD_SPECIES })).toHaveCount(0);
  await expect(page.getByRole('img', { name: /Difficulty [45]/ })).toHaveCount(
    0,
  );
});

test('remembers the filter after a restart', async ({ page }) => {
  await page.getByRole('switch').click();
  await page.getByText('7 species').waitFor();
  await restartApp(page);
  await openTab(page, 'Identify');
  await expect(page.getByRole('switch')).toBeChecked();
});

test('acceptance 6: with pets, toxic species get no safety points and the top 3 are in score order', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Find my plant' }).click();
  await page.getByRole('radio', { name: 'Dim corner' }).click();
  await page.getByRole('radio', { name: 'Under 5 minutes' }).click();
  await page.getByRole('radio', { name: 'Yes' }).click();

  await expect(page.getByRole('listitem')).toHaveText([
    /Parlour palm.*100points.*Safety30 of 30/,
    /pothos.*70points.*Toxic to pets.*Safety0 of 30/i,
    /Snake plant.*70points.*Toxic to pets.*Safety0 of 30/,
  ]);
});

test('adds a species to the garden from its page', async ({ page }) => {
  await page.getByRole('button', { name: 'Spider plant' }).click();
  await page.getByRole('button', { name: 'Add to my garden' }).click();
  await page.getByRole('textbox', { name: 'Nickname' }).fill('Charlotte');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('heading', { name: 'Charlotte' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: /Charlotte.*Spider plant/ }),
  ).toBeVisible();
});

test.describe('Leaf Magnifier', () => {
  test.use({ hasTouch: true });

  const getReadout = (page: Page) =>
    page.getByRole('textbox', { name: 'Zoom' });
  const getLeaf = (page: Page) =>
    page.getByRole('img', { name: 'Close-up of the leaf' }).first();
  const getHotspot = (page: Page) =>
    page.getByRole('button', { name: 'Spot 2' });

  /** The hotspot's centre as fractions of the leaf. */
  async function getHotspotPosition(page: Page): Promise<Point> {
    const leaf = await getBox(getLeaf(page));
    const { centre } = await getBox(getHotspot(page));
    return {
      x: (centre.x - leaf.x) / leaf.width,
      y: (centre.y - leaf.y) / leaf.height,
    };
  }

  test.beforeEach(async ({ page }) => {
    await page.getByRole('button', { name: 'Monstera' }).click();
    await page.getByRole('button', { name: 'Magnify leaf' }).click();
    await expect(getReadout(page)).toHaveValue('1.0×');
  });

  test('zooms in with a two-finger pinch', async ({ page }) => {
    await pinchLeaf(page, 80, 280);
    await expect(getReadout(page)).toHaveValue(/^[23]\.\d×$/);
  });

  test('stops a pinch at 8×', async ({ page }) => {
    await pinchLeaf(page, 40, 320);
    await pinchLeaf(page, 40, 320);
    await expect(getReadout(page)).toHaveValue('8.0×');
  });

  test('stops a pinch at 1×', async ({ page }) => {
    await pinchLeaf(page, 100, 200);
    await expect(getReadout(page)).not.toHaveValue('1.0×');
    await pinchLeaf(page, 320, 40);
    await expect(getReadout(page)).toHaveValue('1.0×');
  });

  test('zooms in with a double tap', async ({ page }) => {
    await page.mouse.dblclick(60, 200, { delay: 20 });
    await expect(getReadout(page)).toHaveValue('8.0×');
  });

  test('stops a pan at the edge of the leaf', async ({ page }) => {
    const initialLeaf = await getBox(getLeaf(page));
    await page.getByRole('button', { name: 'Zoom in' }).click();
    await expect(getReadout(page)).toHaveValue('2.0×');
    await dragTouches(page, [{ x: 30, y: 200 }], [{ x: 370, y: 200 }]);
    await expect
      .poll(async () => (await getBox(getLeaf(page))).x)
      .toBeCloseTo(initialLeaf.x, 0);
  });

  test('keeps a hotspot on its feature', async ({ page }) => {
    const expectedPosition = await getHotspotPosition(page);
    await pinchLeaf(page, 80, 280);
    await expect(getReadout(page)).not.toHaveValue('1.0×');
    await expect
      .poll(() => getHotspotPosition(page))
      .toEqual({
        x: expect.closeTo(expectedPosition.x),
        y: expect.closeTo(expectedPosition.y),
      });
  });

  test('keeps the touch size of a hotspot', async ({ page }) => {
    await pinchLeaf(page, 80, 280);
    await expect(getReadout(page)).not.toHaveValue('1.0×');
    await expect
      .poll(async () => (await getBox(getHotspot(page))).width)
      .toBeCloseTo(48, 0);
  });

  test('opens a tip when its hotspot is tapped', async ({ page }) => {
    await getHotspot(page).tap();
    await expect(page.getByText('smooth green rims')).toBeVisible();
  });
});
