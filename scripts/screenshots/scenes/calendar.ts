import type { Page } from '@playwright/test';
import { pressButton } from '../../../e2e/support/actions';
import type { Scene, Translate } from '../types';

const DEMO = { scenario: 'demo' } as const;

async function openCalendar(page: Page, t: Translate): Promise<void> {
  await page
    .getByRole('radio', { name: t('garden:segments.calendar') })
    .click();
}

export const CALENDAR_SCENES: Scene[] = [
  { name: 'calendar-today', query: DEMO, run: openCalendar },
  { name: 'calendar-empty', run: openCalendar },
  {
    name: 'calendar-past-month',
    query: { scenario: 'typical' },
    async run(page, t) {
      await openCalendar(page, t);
      await pressButton(page, t('calendar:previousMonth'));
    },
  },
  {
    name: 'calendar-sitter',
    query: DEMO,
    async run(page, t) {
      await openCalendar(page, t);
      await pressButton(page, t('calendar:sitter.open'));
    },
  },
];
