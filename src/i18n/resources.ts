import { en } from './locales/en';
import { zh } from './locales/zh';

// Hermes has no Intl.PluralRules, so Chinese has `_one` and `_other` keys like English.
export const resources = { en, zh: zh satisfies typeof en };
