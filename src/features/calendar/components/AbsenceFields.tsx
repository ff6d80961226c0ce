import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addDays,
  type CalendarDate,
  clampDate,
} from '../../../domain/calendarDate';
import { DateField } from '../../../shared/forms/PickerField';
import { useToday } from '../../../shared/hooks/useAppState';
import { type Absence, MAX_DAYS_AWAY } from '../sitterSheet';

const MAX_DAYS_AHEAD = 365;

interface Props {
  absence: Absence;
  onChange: (absence: Absence) => void;
}

export function AbsenceFields({ absence, onChange }: Props): ReactElement {
  const { t } = useTranslation('calendar');
  const today = useToday();
  const getLatestLastDate = (firstDate: CalendarDate): CalendarDate =>
    addDays(firstDate, MAX_DAYS_AWAY - 1);

  function setFirstDate(firstDate: CalendarDate): void {
    const latestDate = getLatestLastDate(firstDate);
    const lastDate = clampDate(absence.lastDate, firstDate, latestDate);
    onChange({ firstDate, lastDate });
  }

  return (
    <>
      <DateField
        label={t('sitter.firstDay')}
        value={absence.firstDate}
        minimumDate={today}
        maximumDate={addDays(today, MAX_DAYS_AHEAD)}
        onChange={setFirstDate}
      />
      <DateField
        label={t('sitter.lastDay')}
        hint={t('sitter.limit', { days: MAX_DAYS_AWAY })}
        value={absence.lastDate}
        minimumDate={absence.firstDate}
        maximumDate={getLatestLastDate(absence.firstDate)}
        onChange={lastDate => onChange({ ...absence, lastDate })}
      />
    </>
  );
}
