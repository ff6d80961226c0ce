import { pressButton } from '../../../e2e/support/actions';
import type { Scene } from '../types';
import { openDemoPlant } from './gardenSteps';

const DEMO = { scenario: 'demo' } as const;

export const GARDEN_SCENES: Scene[] = [
  {
    name: 'garden-empty',
    run: (page, t) => page.getByText(t('garden:empty.title')).waitFor(),
  },
  {
    name: 'garden-scroll',
    query: { ...DEMO, location: 'granted' },
    run: (page, t) => page.getByText(t('garden:summary.waterAll')).waitFor(),
  },
  {
    name: 'garden-watered',
    query: DEMO,
    run: (page, t) => pressButton(page, t('garden:summary.waterAll')),
  },
  {
    name: 'garden-write-error',
    query: DEMO,
    async run(page, t) {
      await page.evaluate(() =>
        window.sprigday.services.database.failNext('INSERT'),
      );
      await pressButton(page, t('garden:summary.waterAll'));
    },
  },
  {
    name: 'garden-notifications-denied',
    query: { ...DEMO, notifications: 'denied' },
    run: (page, t) => page.getByText(t('reminders:denied.title')).waitFor(),
  },
  {
    name: 'garden-view-options',
    query: DEMO,
    run: (page, t) => pressButton(page, t('garden:view.title')),
  },
  {
    name: 'garden-grid',
    query: { scenario: 'typical' },
    async run(page, t) {
      await pressButton(page, t('garden:view.title'));
      await pressButton(page, t('garden:view.showGrid'));
    },
  },
  {
    name: 'garden-no-matches',
    query: DEMO,
    async run(page, t) {
      await pressButton(page, t('garden:search.open'));
      await page.getByRole('searchbox').fill('cactus');
    },
  },
  {
    name: 'garden-archive',
    query: DEMO,
    run: (page, t) => pressButton(page, t('garden:archive.title')),
  },
  {
    name: 'garden-archived-plant',
    query: DEMO,
    async run(page, t, language) {
      await pressButton(page, t('garden:archive.title'));
      await openDemoPlant(page, language, 'archived');
    },
  },
  {
    name: 'garden-database-too-new',
    async run(page, t) {
      await page.evaluate(async () => {
        const { services, controls } = window.sprigday;
        await services.database.execute('PRAGMA user_version = 99');
        await controls.flushStorage();
      });
      await page.reload();
      await page.getByText(t('common:errors.tooNewTitle')).waitFor();
    },
  },
];
