import * as z from 'zod/mini';
import type { NumberRange } from '../../domain/limits';
import { countCodePoints } from '../../domain/text';
import type { ValueProblem } from './restoreProblem';

/** NUL, at which SQLite truncates text, or an unpaired surrogate, which UTF-8 cannot encode. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** Excludes separators, percent escapes and a leading dot, so that a name cannot leave its directory. */
const PHOTO_NAME_PATTERN = /^[\w-][\w.-]{0,127}$/;

/** Returns a check whose issue carries `problem`, for `toValueProblem`. */
export function createCheck<Value>(
  isValid: (value: Value) => boolean,
  problem: ValueProblem,
  field?: string,
): z.core.$ZodCheck<Value> {
  const path = field === undefined ? [] : [field];
  return z.refine<Value>(isValid, { params: problem, path });
}

export function createTextSchema(max: number): z.ZodMiniString<string> {
  return z.string().check(
    createCheck<string>(
      text => text.length <= max || countCodePoints(text) <= max,
      { cause: 'tooLong', max },
    ),
    createCheck<string>(text => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
      cause: 'invalidValue',
    }),
  );
}

export function createRangeCheck({
  min,
  max,
}: NumberRange): z.core.$ZodCheck<number> {
  return createCheck(value => value >= min && value <= max, {
    cause: 'outOfRange',
    min,
    max,
  });
}

/** Reads an absent value as null. */
export function allowNull<Value>(
  schema: z.ZodMiniType<Value>,
): z.ZodMiniType<Value | null> {
  return z.prefault(z.nullable(schema), null);
}

export const idSchema = z.guid();

export const dateSchema = z.iso.date();

/** Other tools write a space for the `T`, and `+0800` for `+08:00`. */
function normalizeInstant(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

/** Converts ISO 8601 with an offset to epoch milliseconds. */
export const instantSchema = z.pipe(
  z
    .string()
    .check(z.overwrite(normalizeInstant), z.iso.datetime({ offset: true })),
  z.transform((text: string) => Date.parse(text)),
);

export const photoNameSchema = z.string().check(
  createCheck<string>(name => PHOTO_NAME_PATTERN.test(name), {
    cause: 'invalidPhotoName',
  }),
);

const FORMAT_PROBLEMS: Record<string, ValueProblem> = {
  guid: { cause: 'invalidId' },
  date: { cause: 'invalidDate' },
  datetime: { cause: 'invalidInstant' },
  // Only `clockTimeSchema` uses a plain regular expression.
  regex: { cause: 'invalidClockTime' },
};

/** `issue` must come from a parse with `reportInput`. */
export function toValueProblem(issue: z.core.$ZodIssue): ValueProblem {
  if (issue.code === 'custom') {
    return issue.params as ValueProblem;
  }
  if (issue.input === undefined || issue.input === null) {
    return { cause: 'missingValue' };
  }
  if (issue.code === 'invalid_value') {
    return { cause: 'unknownChoice', choices: issue.values.join(', ') };
  }
  const formatProblem =
    issue.code === 'invalid_format' ? FORMAT_PROBLEMS[issue.format] : undefined;
  return formatProblem ?? { cause: 'invalidValue' };
}
