import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import type { Capture } from './types';
import { formatLayout, formatVariant } from './variants';

const CAPTURES_PER_SHEET = 8;
const COLUMN_COUNT = 4;

const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-grid; gap: 12px 16px; padding: 12px 16px; background: #303234; color: #fff; font: 15px/20px sans-serif; }
  figure { margin: 0; }
  figcaption { margin-bottom: 6px; }
  img { display: block; width: 100%; border-radius: 14px; }
  .failed { color: #ff9c8a; }`;

function renderFigure({ sceneName, variant, imagePath, problems }: Capture) {
  const image = readFileSync(imagePath).toString('base64');
  return `
    <figure style="width: ${variant.width}px">
      <figcaption class="${problems.length > 0 ? 'failed' : ''}">
        <b>${sceneName}</b><br>${formatVariant(variant)}
      </figcaption>
      <img src="data:image/png;base64,${image}">
    </figure>`;
}

function renderSheet(captures: Capture[]): string {
  const columnCount = Math.min(COLUMN_COUNT, captures.length);
  return `
    <style>${SHEET_STYLE}</style>
    <main style="grid-template-columns: repeat(${columnCount}, auto)">
      ${captures.map(renderFigure).join('')}
    </main>`;
}

/** Writes one series of sheets for each size and text scale, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  captures: Capture[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await browser.newPage({
    viewport: { width: 1800, height: 1900 },
  });
  const layouts = new Set(captures.map(({ variant }) => formatLayout(variant)));
  const sheetPaths: string[] = [];

  for (const layout of layouts) {
    const series = captures.filter(
      ({ variant }) => formatLayout(variant) === layout,
    );
    for (let start = 0; start < series.length; start += CAPTURES_PER_SHEET) {
      const sheetNumber = start / CAPTURES_PER_SHEET + 1;
      const sheetPath = path.join(
        outputDirectory,
        `sheet-${layout}-${String(sheetNumber).padStart(2, '0')}.png`,
      );
      await page.setContent(
        renderSheet(series.slice(start, start + CAPTURES_PER_SHEET)),
      );
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await page.close();
  return sheetPaths;
}
