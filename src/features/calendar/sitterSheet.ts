import { getSpeciesProfile } from '../../content/species';
import { type CalendarDate, listDates } from '../../domain/calendarDate';
import type { CareCalendar } from '../../domain/careCalendar';
import type { Language } from '../../domain/language';
import type { Plant } from '../../domain/plant';
import { i18n } from '../../i18n';
import type { Formatters } from '../../i18n/formatters';

export const MAX_DAYS_AWAY = 60;

export interface Absence {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export interface SitterDay {
  date: CalendarDate;
  plants: Plant[];
}

/** Returns the days away that have a watering. */
export function listSitterDays(
  calendar: CareCalendar<Plant>,
  { firstDate, lastDate }: Absence,
): SitterDay[] {
  return listDates(firstDate, lastDate)
    .map(date => ({
      date,
      plants: (calendar.get(date) ?? [])
        .filter(group => group.type === 'water')
        .flatMap(group => group.plants),
    }))
    .filter(day => day.plants.length > 0);
}

function compareLocations(a: Plant, b: Plant): number {
  return Number(a.location > b.location) - Number(a.location < b.location);
}

/** Returns plain text, with each day’s plants grouped by location. */
export function formatSitterSheet(
  days: readonly SitterDay[],
  { firstDate, lastDate }: Absence,
  language: Language,
  { formatDate }: Formatters,
): string {
  const t = i18n.getFixedT(language, 'calendar');
  function formatPlant({ nickname, location, speciesId }: Plant): string {
    const locationText = location && t('sitter.sheet.location', { location });
    const soilTest = getSpeciesProfile(speciesId).soilTest[language];
    return `• ${nickname}${locationText}${t('sitter.sheet.separator')}${soilTest}`;
  }
  const title = t('sitter.sheet.title', {
    from: formatDate(firstDate),
    to: formatDate(lastDate),
  });
  const sections = days.map(({ date, plants }) =>
    [
      formatDate(date, 'weekdayLong'),
      ...[...plants].sort(compareLocations).map(formatPlant),
    ].join('\n'),
  );
  return [`${title}\n${t('sitter.sheet.advice')}`, ...sections].join('\n\n');
}
