import type { Page } from '@playwright/test';
import type { Language } from '../../../src/domain/language';

const DEMO_NICKNAMES = {
  overdue: { en: 'Big Moss', zh: '大龟' },
  withDiary: { en: 'Apple', zh: '小苹果' },
  withSuggestion: { en: 'Goldie', zh: '金金' },
  archived: { en: 'Fernando', zh: '卷卷' },
};

export async function openDemoPlant(
  page: Page,
  language: Language,
  key: keyof typeof DEMO_NICKNAMES,
): Promise<void> {
  await page.getByText(DEMO_NICKNAMES[key][language], { exact: true }).click();
}

export async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}
