import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { getSpeciesProfile } from '../content/species';
import {
  type CalendarDate,
  countDaysBetween,
  getYear,
  toTimestamp,
} from '../domain/calendarDate';
import type { Language } from '../domain/language';
import type { Plant } from '../domain/plant';
import {
  convertTemperature,
  type TemperatureUnit,
} from '../domain/temperature';
import { i18n } from '.';

const LOCALES = { en: enGB, zh: zhCN };

const DATE_PATTERNS = {
  short: { en: 'd MMM', zh: 'M月d日' },
  shortWithYear: { en: 'd MMM y', zh: 'y年M月d日' },
  long: { en: 'd MMMM', zh: 'M月d日' },
  weekday: { en: 'EEEE', zh: 'EEE' },
  weekdayInitial: { en: 'EEEEE', zh: 'EEEEE' },
  weekdayShort: { en: 'EEE d MMM', zh: 'M月d日 EEE' },
  weekdayLong: { en: 'EEEE d MMMM', zh: 'M月d日 EEEE' },
  monthAndYear: { en: 'MMMM y', zh: 'y年M月' },
};

export type DateStyle = keyof typeof DATE_PATTERNS;

export interface Formatters {
  /** The default style is "28 Apr", with the year when it is not the current one. */
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** "Today", "Tomorrow", "Yesterday", or the date. */
  formatRelativeDate(date: CalendarDate): string;
  /** "water today", "overdue 2 d" or "in 7 d". */
  formatWateringDue(daysUntilDue: number): string;
  /** Whole degrees in the user's unit: "22 °C". */
  formatTemperature(tempC: number): string;
  getSpeciesName(plant: Pick<Plant, 'speciesId' | 'speciesName'>): string;
}

/** Joins the parts that are not empty with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function createFormatters(
  language: Language,
  unit: TemperatureUnit,
  today: CalendarDate,
): Formatters {
  const t = i18n.getFixedT(language);

  function formatDate(date: CalendarDate, style?: DateStyle): string {
    const defaultStyle =
      getYear(date) === getYear(today) ? 'short' : 'shortWithYear';
    const pattern = DATE_PATTERNS[style ?? defaultStyle][language];
    return format(toTimestamp(date), pattern, { locale: LOCALES[language] });
  }

  return {
    formatDate,
    formatRelativeDate(date) {
      switch (countDaysBetween(today, date)) {
        case -1:
          return t('dates.yesterday');
        case 0:
          return t('dates.today');
        case 1:
          return t('dates.tomorrow');
        default:
          return formatDate(date);
      }
    },
    formatWateringDue(daysUntilDue) {
      if (daysUntilDue === 0) {
        return t('due.waterToday');
      }
      return t(daysUntilDue < 0 ? 'due.overdue' : 'due.inDays', {
        days: Math.abs(daysUntilDue),
      });
    },
    formatTemperature: tempC =>
      `${Math.round(convertTemperature(tempC, unit))}\u00a0°${unit}`,
    getSpeciesName: ({ speciesId, speciesName }) =>
      (speciesId === 'other' && speciesName) ||
      getSpeciesProfile(speciesId).name[language],
  };
}
