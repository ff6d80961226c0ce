import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Browser, Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { collectPageErrors, openApp } from '../../e2e/support/preview';
import type { Language } from '../../src/domain/language';
import { resources } from '../../src/i18n/resources';
import type { Capture, Scene, Translate, Variant } from './types';
import { formatVariant } from './variants';

/** Longer than the app's entrance and navigation animations. */
const ANIMATION_DURATION_MS = 700;

export interface CaptureContext {
  browser: Browser;
  baseURL: string;
  outputDirectory: string;
}

async function createTranslator(language: Language): Promise<Translate> {
  const translate = await createInstance().init({
    resources,
    lng: language,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`Missing translation key: ${key}`);
    },
  });
  // Scenes pass plain strings instead of the app's typed keys.
  return translate as unknown as Translate;
}

/** A tall phone has a notch and a home indicator; a short one has only a status bar. */
function getInsets({ height }: Variant): string {
  return height >= 800 ? '47,34' : '20,0';
}

async function findAccessibilityProblems(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '');
        const summary = failureSummary?.replace(/\s+/g, ' ');
        return `axe ${id}: ${element.slice(0, 160)}\n    ${summary}`;
      }),
    );
}

/** A failed scene still produces an image, which shows where it stopped. */
export async function captureScene(
  { browser, baseURL, outputDirectory }: CaptureContext,
  scene: Scene,
  variant: Variant,
): Promise<Capture> {
  const { width, height, fontScale, theme, language } = variant;
  const context = await browser.newContext({
    baseURL,
    viewport: { width, height },
    deviceScaleFactor: 2,
  });
  context.setDefaultTimeout(10_000);
  context.setDefaultNavigationTimeout(60_000);
  const page = await context.newPage();
  const problems = collectPageErrors(page);

  try {
    const insets = getInsets(variant);
    await openApp(page, { theme, language, fontScale, insets, ...scene.query });
    await scene.run(page, await createTranslator(language), language);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
  } catch (error) {
    problems.push(`scene failed: ${String(error)}`);
  }

  const fileName = `${scene.name}-${formatVariant(variant)}.png`;
  const imagePath = path.join(outputDirectory, fileName);
  await page.screenshot({ path: imagePath, timeout: 60_000 });
  problems.push(...(await findAccessibilityProblems(page)));
  await context.close();
  return { sceneName: scene.name, variant, imagePath, problems };
}
