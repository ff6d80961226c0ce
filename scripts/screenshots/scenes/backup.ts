import fs from 'node:fs';
import type { Page } from '@playwright/test';
import type { Scene, Translate } from '../types';

const EXPORT_PATH = 'src/data/backup/testing/fixtures/version-1.json';
const DEMO = { scenario: 'demo' } as const;

async function showCard(page: Page, t: Translate): Promise<void> {
  await page
    .getByRole('button', { name: t('common:actions.settings'), exact: true })
    .click();
  await page
    .getByText(t('backup:export.detail'))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function pressText(page: Page, text: string): Promise<void> {
  return page.getByText(text, { exact: true }).click();
}

async function chooseExport(
  page: Page,
  t: Translate,
  edit = (json: string) => json,
): Promise<void> {
  await showCard(page, t);
  await page.evaluate(
    json =>
      window.sprigday.services.documentPicker.setNextDocument(
        'sprigday-2027-04-12.json',
        json,
      ),
    edit(fs.readFileSync(EXPORT_PATH, 'utf8')),
  );
  await pressText(page, t('backup:restore.title'));
  await page.getByRole('dialog').waitFor();
}

/** Makes every later call of a stand-in's method hang, so that an operation stays in progress. */
async function suspendMethod(
  page: Page,
  service: 'archive' | 'keyValueStore',
  method: string,
): Promise<void> {
  await page.evaluate(
    `window.sprigday.services.${service}.${method} = () => new Promise(() => {}); null`,
  );
}

export const BACKUP_SCENES: Scene[] = [
  { name: 'backup-card', run: showCard },
  {
    name: 'backup-progress',
    query: DEMO,
    async run(page, t) {
      await showCard(page, t);
      await suspendMethod(page, 'archive', 'create');
      await pressText(page, t('backup:archive.title'));
      await page.getByText('50%').waitFor();
    },
  },
  {
    name: 'backup-missing-photos',
    query: DEMO,
    async run(page, t) {
      await showCard(page, t);
      await page.evaluate(() => {
        const { fileSystem } = window.sprigday.services;
        return fileSystem.remove(`${fileSystem.documentDirectory}/photos`);
      });
      await pressText(page, t('backup:archive.title'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'backup-too-large',
    async run(page, t) {
      await showCard(page, t);
      await page.evaluate(
        'window.sprigday.services.fileSystem.getSizeBytes = async () => 6e7; null',
      );
      await pressText(page, t('backup:export.title'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'backup-restore-replace',
    query: DEMO,
    run: (page, t) => chooseExport(page, t),
  },
  { name: 'backup-restore-new-phone', run: (page, t) => chooseExport(page, t) },
  {
    name: 'backup-restore-progress',
    async run(page, t) {
      await chooseExport(page, t);
      await suspendMethod(page, 'keyValueStore', 'removeItem');
      await pressText(page, t('backup:summary.restore'));
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'backup-restore-failed',
    async run(page, t) {
      await chooseExport(page, t);
      await page.evaluate(() =>
        window.sprigday.services.database.failNext('INSERT INTO plants'),
      );
      await pressText(page, t('backup:summary.restore'));
      await page.getByText(t('backup:restore.failed')).waitFor();
    },
  },
  {
    name: 'backup-refused-file',
    run: (page, t) => chooseExport(page, t, json => json.slice(0, 900)),
  },
  {
    name: 'backup-refused-record',
    run: (page, t) =>
      chooseExport(page, t, json => json.replace('leaf.jpg', '../leaf.jpg')),
  },
  {
    name: 'backup-erase',
    query: DEMO,
    async run(page, t) {
      await showCard(page, t);
      await pressText(page, t('backup:erase.title'));
    },
  },
  {
    name: 'backup-erase-progress',
    async run(page, t) {
      await showCard(page, t);
      await suspendMethod(page, 'keyValueStore', 'clear');
      await pressText(page, t('backup:erase.title'));
      await pressText(page, t('backup:erase.confirm'));
    },
  },
  {
    name: 'backup-erased',
    query: DEMO,
    async run(page, t) {
      await showCard(page, t);
      await pressText(page, t('backup:erase.title'));
      await pressText(page, t('backup:erase.confirm'));
      await page.getByRole('alert').waitFor();
    },
  },
];
