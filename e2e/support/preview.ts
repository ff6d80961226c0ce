import type { Page } from '@playwright/test';
import type { SampleGardenName } from '../../dev/sampleGardens/types';
import type { Language } from '../../src/domain/language';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/permissions';

/** A Monday in spring, local time. */
const DEFAULT_NOW = '2027-04-12T10:00';

/** The preview's query parameters. */
export type Presets = Partial<
  Record<PermissionName, PermissionStatus> & {
    scenario: SampleGardenName;
    seed: number;
    weather: 'fail' | 'refuse' | 'slow' | 'none';
    offline: 1;
    language: Language;
    theme: 'dark' | 'light' | 'system';
    now: string;
    fontScale: number;
    insets: string;
  }
>;

async function waitForApp(page: Page): Promise<void> {
  await page.locator('html[data-ready]').waitFor({ timeout: 60_000 });
}

/** Opens the preview, on 12 April 2027 at 10:00 unless `presets.now` is set. */
export async function openApp(page: Page, presets: Presets = {}) {
  const entries = Object.entries({ now: DEFAULT_NOW, ...presets });
  const query = new URLSearchParams(
    entries.map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`/?${query}`);
  await waitForApp(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForApp(page);
}

/** Sets the device clock to a local ISO date-time and returns to the foreground. */
export async function setNow(page: Page, now: string): Promise<void> {
  await page.evaluate(time => window.sprigday.controls.setNow(time), now);
}

/** Returns a list that receives each console error and uncaught exception of `page`. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
      errors.push(message.text());
    }
  });
  return errors;
}
