import type { Page } from '@playwright/test';
import type { Scene, Translate } from '../types';

async function openSettings(page: Page, t: Translate): Promise<void> {
  await page
    .getByRole('button', { name: t('common:actions.settings'), exact: true })
    .click();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function showSetting(textKey: string): Scene['run'] {
  return async (page, t) => {
    await openSettings(page, t);
    await scrollToText(page, t(textKey));
  };
}

async function openLicences(page: Page, t: Translate): Promise<void> {
  await openSettings(page, t);
  await page.getByText(t('settings:about.licencesDetail')).click();
}

async function chooseSydney(page: Page, t: Translate): Promise<void> {
  await openSettings(page, t);
  await page
    .getByRole('radio', { name: t('settings:location.modes.manual') })
    .click();
  await page.getByRole('searchbox').fill('Sydney');
  await page.getByText(/^(Sydney|悉尼)$/).click();
}

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings-top', run: openSettings },
  {
    name: 'settings-notifications-denied',
    query: { notifications: 'denied' },
    run: openSettings,
  },
  {
    name: 'settings-notifications-off',
    async run(page, t) {
      await openSettings(page, t);
      await page.getByRole('switch').click();
    },
  },
  {
    name: 'settings-location',
    run: showSetting('settings:location.modes.device'),
  },
  {
    name: 'settings-location-denied',
    query: { location: 'denied' },
    run: showSetting('settings:location.hints.denied'),
  },
  {
    name: 'settings-no-weather',
    query: { weather: 'none' },
    run: showSetting('settings:location.hints.unavailable'),
  },
  {
    name: 'settings-southern-city',
    async run(page, t) {
      await chooseSydney(page, t);
      await scrollToText(page, t('settings:hemisphereOffer.title'));
    },
  },
  { name: 'settings-about', run: showSetting('settings:about.privacyDetail') },
  {
    name: 'settings-privacy',
    async run(page, t) {
      await openSettings(page, t);
      await page.getByText(t('settings:about.privacyDetail')).click();
    },
  },
  { name: 'settings-licences', run: openLicences },
  {
    name: 'settings-licence-text',
    async run(page, t) {
      await openLicences(page, t);
      await page.getByText('Plus Jakarta Sans').click();
    },
  },
];
