import type { Page } from '@playwright/test';
import { openTab } from '../../../e2e/support/actions';
import { setNow } from '../../../e2e/support/preview';
import type { Language } from '../../../src/domain/language';
import type { Weather } from '../../../src/domain/weather';
import type { Scene, Translate } from '../types';

const SPIDER_PLANT = { en: 'Spider plant', zh: '吊兰' };
const MONSTERA = { en: 'Monstera', zh: '龟背竹' };

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function openExplorer(page: Page, t: Translate): Promise<void> {
  return openTab(page, t('common:tabs.IdentifyTab'));
}

async function openSpecies(page: Page, t: Translate, language: Language) {
  await openExplorer(page, t);
  await pressButton(page, MONSTERA[language]);
}

async function openMagnifier(page: Page, t: Translate, language: Language) {
  await openSpecies(page, t, language);
  await pressButton(page, t('identify:detail.magnify'));
}

/** Answers the first `answerCount` questions: a dim corner, little time, pets. */
async function answerWizard(page: Page, t: Translate, answerCount: number) {
  await openExplorer(page, t);
  await pressButton(page, t('identify:explorer.wizardTitle'));
  const answerKeys = [
    'common:windows.dim',
    'identify:wizard.time.labels.under5',
    'identify:wizard.pets.yesDetail',
  ];
  for (const key of answerKeys.slice(0, answerCount)) {
    await page.getByRole('radio', { name: t(key) }).click();
  }
}

async function openWeather(page: Page, t: Translate): Promise<void> {
  await openExplorer(page, t);
  await pressButton(page, t('identify:explorer.weatherTitle'));
}

function createSkyScene(name: string, readings: Partial<Weather>): Scene {
  const weather = {
    tempC: 18,
    humidityPct: 55,
    uvIndex: 3,
    rainChancePct: 20,
    ...readings,
  };
  return {
    name,
    query: { scenario: 'demo' },
    async run(page, t) {
      await page.evaluate(
        value =>
          window.sprigday.services.weatherSource.configure({ weather: value }),
        weather,
      );
      await openWeather(page, t);
    },
  };
}

async function openCachedWeather(page: Page, t: Translate, now: string) {
  await openWeather(page, t);
  await page.getByText(t('weather:readings.humidity')).waitFor();
  await page.evaluate(() => window.sprigday.controls.setOffline(true));
  await setNow(page, now);
}

async function openCityPicker(page: Page, t: Translate): Promise<void> {
  await openWeather(page, t);
  await pressButton(page, t('weather:actions.changeLocation'));
}

const SPECIES_SCENES: Scene[] = [
  {
    name: 'species-explorer',
    query: { location: 'granted' },
    run: openExplorer,
  },
  {
    name: 'species-explorer-filtered',
    async run(page, t) {
      await openExplorer(page, t);
      await page.getByRole('switch').click();
    },
  },
  { name: 'species-detail', run: openSpecies },
  {
    name: 'species-detail-light',
    async run(page, t, language) {
      await openSpecies(page, t, language);
      await scrollToText(page, t('identify:detail.goodSpots'));
    },
  },
  {
    name: 'species-detail-care',
    async run(page, t, language) {
      await openSpecies(page, t, language);
      await scrollToText(page, t('identify:detail.humidity'));
    },
  },
  { name: 'magnifier', run: openMagnifier },
  {
    name: 'magnifier-outer-hotspots',
    async run(page, t, language) {
      await openExplorer(page, t);
      await pressButton(page, SPIDER_PLANT[language]);
      await pressButton(page, t('identify:detail.magnify'));
    },
  },
  {
    name: 'magnifier-tip',
    async run(page, t, language) {
      await openMagnifier(page, t, language);
      const hotspot = t('identify:magnifier.hotspot', { number: 2, title: '' });
      await pressButton(page, hotspot);
    },
  },
];

const WIZARD_SCENES: Scene[] = [
  { name: 'wizard-light', run: (page, t) => answerWizard(page, t, 0) },
  { name: 'wizard-time', run: (page, t) => answerWizard(page, t, 1) },
  { name: 'wizard-pets', run: (page, t) => answerWizard(page, t, 2) },
  { name: 'wizard-results', run: (page, t) => answerWizard(page, t, 3) },
  {
    name: 'wizard-results-toxic',
    async run(page, t) {
      await answerWizard(page, t, 3);
      await scrollToText(page, t('identify:results.changeAnswers'));
    },
  },
  {
    name: 'wizard-toxic-confirmation',
    async run(page, t) {
      await answerWizard(page, t, 3);
      await pressButton(page, t('identify:add.action'));
    },
  },
];

const WEATHER_SCENES: Scene[] = [
  { name: 'weather-fresh', query: { scenario: 'demo' }, run: openWeather },
  {
    name: 'weather-winter-advice',
    query: { scenario: 'demo', now: '2027-01-12T10:00', weather: 'none' },
    run: openWeather,
  },
  createSkyScene('weather-clear', { tempC: 33, uvIndex: 9, rainChancePct: 0 }),
  createSkyScene('weather-rain', {
    humidityPct: 90,
    uvIndex: 1,
    rainChancePct: 80,
  }),
  createSkyScene('weather-snow', { tempC: -4, uvIndex: 0, rainChancePct: 70 }),
  { name: 'weather-no-plants', run: openWeather },
  {
    name: 'weather-loading',
    query: { scenario: 'demo', weather: 'slow' },
    run: openWeather,
  },
  {
    name: 'weather-failed',
    query: { scenario: 'demo', weather: 'fail' },
    run: openWeather,
  },
  {
    name: 'weather-location-denied',
    query: { scenario: 'demo', location: 'denied' },
    run: openWeather,
  },
  {
    name: 'weather-offline',
    query: { scenario: 'demo' },
    run: (page, t) => openCachedWeather(page, t, '2027-04-12T15:30'),
  },
  {
    name: 'weather-expired',
    query: { scenario: 'demo' },
    run: (page, t) => openCachedWeather(page, t, '2027-04-14T15:30'),
  },
  { name: 'city-picker', run: openCityPicker },
  {
    name: 'city-picker-no-match',
    async run(page, t) {
      await openCityPicker(page, t);
      await page.getByRole('searchbox').fill('Atlantis');
    },
  },
  {
    name: 'weather-southern-city',
    query: { scenario: 'demo' },
    async run(page, t) {
      await openCityPicker(page, t);
      await page.getByRole('searchbox').fill('Sydney');
      await page.getByRole('radio').click();
    },
  },
];

export const IDENTIFY_SCENES: Scene[] = [
  ...SPECIES_SCENES,
  ...WIZARD_SCENES,
  ...WEATHER_SCENES,
];
