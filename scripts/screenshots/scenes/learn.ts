import type { Page } from '@playwright/test';
import { openTab } from '../../../e2e/support/actions';
import { GLOSSARY_TERMS_BY_ID } from '../../../src/content/glossary';
import type { Language } from '../../../src/domain/language';
import type { Scene, Translate } from '../types';

const FIRST_CHAPTER_TITLE = {
  en: 'Flowers in the oldest songs',
  zh: '古歌里的花',
};

async function openGlossary(page: Page, t: Translate): Promise<void> {
  await openTab(page, t('common:tabs.LearnTab'));
}

async function searchGlossary(
  page: Page,
  t: Translate,
  query: string,
): Promise<void> {
  await openGlossary(page, t);
  await page.getByRole('searchbox').fill(query);
}

async function openHistory(page: Page, t: Translate): Promise<void> {
  await openGlossary(page, t);
  await page.getByRole('radio', { name: t('learn:history.title') }).click();
}

async function openChapter(
  page: Page,
  t: Translate,
  language: Language,
): Promise<void> {
  await openHistory(page, t);
  await page.getByText(FIRST_CHAPTER_TITLE[language]).click();
}

export const LEARN_SCENES: Scene[] = [
  { name: 'learn-glossary', run: openGlossary },
  { name: 'learn-search', run: (page, t) => searchGlossary(page, t, 'leaf') },
  {
    name: 'learn-no-results',
    run: (page, t) => searchGlossary(page, t, 'bicycle'),
  },
  {
    name: 'learn-other-category',
    async run(page, t) {
      await searchGlossary(page, t, 'fertlizer');
      await page
        .getByRole('radio', { name: t('learn:glossary.categories.light') })
        .click();
    },
  },
  {
    name: 'learn-term',
    async run(page, t, language) {
      await searchGlossary(page, t, 'overwatering');
      await page
        .getByText(GLOSSARY_TERMS_BY_ID.overwatering.term[language], {
          exact: true,
        })
        .click();
    },
  },
  { name: 'learn-history', run: openHistory },
  { name: 'learn-chapter', run: openChapter },
  {
    name: 'learn-chapter-end',
    async run(page, t, language) {
      await openChapter(page, t, language);
      await page.getByText(t('learn:history.next')).click();
      await page
        .getByText(t('learn:history.previous'))
        .evaluate(element => element.scrollIntoView({ block: 'start' }));
    },
  },
];
