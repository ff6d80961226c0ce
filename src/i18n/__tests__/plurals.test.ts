import type { i18n as I18n } from 'i18next';

describe('without Intl.PluralRules, as in Hermes', () => {
  const { PluralRules } = Intl;
  let i18n: I18n;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    // Loaded after the deletion, so that i18next cannot cache a rule from Node.
    i18n = require('..').i18n;
  });

  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    ['en', 0, '0 plants need water today'],
    ['en', 1, '1 plant needs water today'],
    ['en', 3, '3 plants need water today'],
    ['zh', 1, '今天有 1 盆植物要浇水'],
    ['zh', 3, '今天有 3 盆植物要浇水'],
  ])('selects the %s form for %i', (language, count, expectedText) => {
    const t = i18n.getFixedT(language, 'reminders');
    expect(t('watering.title', { count })).toBe(expectedText);
  });
});
