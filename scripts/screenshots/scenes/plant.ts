import type { Page } from '@playwright/test';
import { pressButton } from '../../../e2e/support/actions';
import type { Scene, Translate } from '../types';
import { openDemoPlant, scrollToText } from './gardenSteps';

const DEMO = { scenario: 'demo' } as const;

/** Opens the demo plant that has a diary, then presses the buttons with these translation keys. */
function createDetailScene(name: string, ...buttonKeys: string[]): Scene {
  return {
    name,
    query: DEMO,
    async run(page, t, language) {
      await openDemoPlant(page, language, 'withDiary');
      for (const key of buttonKeys) {
        await pressButton(page, t(key, { photoCount: 3 }));
      }
    },
  };
}

function createScrolledScene(name: string, textKey: string): Scene {
  return {
    name,
    query: DEMO,
    async run(page, t, language) {
      await openDemoPlant(page, language, 'withDiary');
      await page.getByText(t('plant:growth.title'), { exact: true }).waitFor();
      await scrollToText(page, t(textKey, { photoCount: 3 }));
    },
  };
}

async function openForm(page: Page, t: Translate): Promise<void> {
  await pressButton(page, t('common:actions.addPlant'));
}

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name }).fill(text);
}

export const PLANT_SCENES: Scene[] = [
  { name: 'form-new', query: DEMO, run: openForm },
  {
    name: 'form-species',
    async run(page, t) {
      await openForm(page, t);
      await pressButton(page, t('plant:form.species'));
    },
  },
  {
    name: 'form-errors',
    query: { camera: 'denied' },
    async run(page, t) {
      await openForm(page, t);
      await fillField(page, t('plant:form.potDiameter'), '12abc');
      await fillField(page, t('plant:form.waterIntervalDays'), '400');
      await pressButton(page, t('common:actions.save'));
      await scrollToText(page, t('plant:form.acquired'));
    },
  },
  {
    name: 'form-discard',
    async run(page, t) {
      await openForm(page, t);
      await fillField(page, t('plant:form.nickname'), 'Fern A');
      await pressButton(page, t('common:actions.back'));
    },
  },
  createDetailScene('form-diary', 'plant:diary.add', 'common:actions.save'),
  {
    name: 'form-diary-edit',
    query: DEMO,
    async run(page, t, language) {
      await openDemoPlant(page, language, 'withDiary');
      await page
        .getByText(t('plant:timeline.diary'), { exact: true })
        .first()
        .click();
      await pressButton(page, t('common:actions.edit'));
    },
  },
  {
    name: 'detail-new-in-winter',
    query: { now: '2027-01-10T10:00' },
    async run(page, t) {
      await openForm(page, t);
      await fillField(
        page,
        t('plant:form.nickname'),
        'Grandmother’s enormous old rubber plant',
      );
      await pressButton(page, t('common:actions.save'));
      await page.getByText(t('plant:timeline.empty')).waitFor();
    },
  },
  createDetailScene('detail-top'),
  createScrolledScene('detail-growth', 'plant:photos.all'),
  createScrolledScene('detail-timeline', 'plant:timeline.diary'),
  {
    name: 'detail-suggestion',
    query: DEMO,
    async run(page, t, language) {
      await pressButton(page, t('garden:search.open'));
      await page.getByRole('searchbox').fill('pothos');
      await openDemoPlant(page, language, 'withSuggestion');
      await scrollToText(page, t('plant:suggestion.dismiss'));
    },
  },
  createDetailScene('detail-menu', 'plant:menu.open'),
  createDetailScene(
    'detail-archive',
    'plant:menu.open',
    'plant:menu.archiveDetail',
  ),
  createDetailScene('detail-delete', 'plant:menu.open', 'plant:menu.delete'),
  createDetailScene('detail-postpone', 'plant:postpone.open'),
  createDetailScene('detail-log-care', 'plant:event.newTitle'),
  createDetailScene('detail-photos', 'plant:photos.all'),
  createDetailScene('detail-photo-viewer', 'plant:photos.latest'),
];
