import type { TFunction } from 'i18next';
import { FILE_LIMITS, type FileLimit } from '../../data/backup/format';
import type {
  RestoreProblem,
  ValueLocation,
} from '../../data/backup/restoreProblem';
import { resources } from '../../i18n/resources';

type FieldName = keyof typeof resources.en.backup.fields;

/** Each limit in the unit that its message uses. */
const DISPLAYED_LIMITS: Record<FileLimit, number> = {
  jsonBytes: FILE_LIMITS.jsonBytes / 1e6,
  unpackedBytes: FILE_LIMITS.unpackedBytes / 1e9,
  entryCount: FILE_LIMITS.entryCount,
};

export function describeLimit(
  limit: FileLimit,
  t: TFunction<'backup'>,
): string {
  return t(`limits.${limit}`, { max: DISPLAYED_LIMITS[limit] });
}

export function describeCause(
  problem: RestoreProblem,
  t: TFunction<'backup'>,
): string {
  return problem.cause === 'limitExceeded'
    ? describeLimit(problem.limit, t)
    : t(`causes.${problem.cause}`, { replace: problem });
}

/** "Care record 12 · Big Moss". Records are numbered from 1. */
export function describeRecord(
  { section, index, nickname }: ValueLocation,
  t: TFunction<'backup'>,
): string {
  const name =
    index === undefined
      ? t(`sections.${section}`)
      : t('refusal.record', {
          section: t(`sections.${section}`),
          number: index + 1,
        });
  return nickname?.trim() ? `${name} · ${nickname}` : name;
}

function isFieldName(field: string): field is FieldName {
  return field in resources.en.backup.fields;
}

/** "Pot diameter (potDiameterCm)": the name in the app, then the name in the file. */
export function describeField(field: string, t: TFunction<'backup'>): string {
  return isFieldName(field)
    ? t('refusal.fieldName', { label: t(`fields.${field}`), field })
    : field;
}
