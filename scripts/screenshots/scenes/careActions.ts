import type { Page } from '@playwright/test';
import type { Translate } from '../types';

export type Action = (page: Page, t: Translate) => Promise<void>;

export function pressButton(key: string): Action {
  return (page, t) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
}

export function pressRadio(key: string, index = 0): Action {
  return (page, t) =>
    page
      .getByRole('radio', { name: t(key), exact: true })
      .nth(index)
      .click();
}

export function fillField(key: string, text: string): Action {
  return (page, t) => page.getByRole('textbox', { name: t(key) }).fill(text);
}

export function scrollToText(key: string): Action {
  return (page, t) =>
    page
      .getByText(t(key), { exact: true })
      .last()
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export function tickTasks(count: number): Action {
  return async page => {
    for (let index = 0; index < count; index++) {
      await page.getByRole('checkbox').nth(index).click();
    }
  };
}

export function cacheWeather(tempC: number): Action {
  return page =>
    page.evaluate(async value => {
      const { controls, services } = window.sprigday;
      const weather = {
        tempC: value,
        humidityPct: 55,
        uvIndex: 2,
        rainChancePct: 20,
      };
      const cache = {
        ...weather,
        lat: 0,
        lon: 0,
        fetchedAt: services.clock.now(),
      };
      await services.keyValueStore.setItem(
        'weatherCache',
        JSON.stringify(cache),
      );
      controls.returnToForeground();
    }, tempC);
}
