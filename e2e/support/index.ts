import { test as baseTest, expect } from '@playwright/test';
import { collectPageErrors } from './preview';

export { expect };
export { addPlant, chooseFile, openTab } from './actions';
export { openApp, restartApp, setNow, type Presets } from './preview';

/** Fails a test whose page logs a console error or throws. */
export const test = baseTest.extend<{ pageErrors: string[] }>({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors = collectPageErrors(page);
      await runTest(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});
