import * as z from 'zod/mini';
import type { CalendarDate } from './calendarDate';
import type { NumberRange } from './limits';
import { cleanText, countCodePoints, parseNumber } from './text';

export type FieldError =
  | { code: 'required' | 'notNumber' | 'ambiguousNumber' | 'notInteger' }
  | { code: 'tooLong'; max: number; length: number }
  | { code: 'outOfRange'; min: number; max: number }
  | { code: 'futureDate' };

type FieldResult<Value> = { value: Value } | FieldError;
type FieldSchema<Value> = z.ZodMiniType<Value, string>;

/** Schemas that turn what the user typed into a stored value. */
export interface FieldSchemas {
  text(maxLength: number): FieldSchema<string>;
  requiredText(maxLength: number): FieldSchema<string>;
  decimal(range: NumberRange): FieldSchema<number>;
  optionalDecimal(range: NumberRange): FieldSchema<number | null>;
  integer(range: NumberRange): FieldSchema<number>;
  optionalInteger(range: NumberRange): FieldSchema<number | null>;
  pastDate(): FieldSchema<CalendarDate>;
  optionalPastDate(): FieldSchema<CalendarDate | null>;
}

function readText(input: string, max: number): FieldResult<string> {
  const value = cleanText(input);
  const length = countCodePoints(value);
  return length > max ? { code: 'tooLong', max, length } : { value };
}

function readDecimal(input: string, range: NumberRange): FieldResult<number> {
  const value = parseNumber(input);
  if (typeof value !== 'number') {
    return { code: value === 'ambiguous' ? 'ambiguousNumber' : 'notNumber' };
  }
  return value < range.min || value > range.max
    ? { code: 'outOfRange', ...range }
    : { value };
}

function readInteger(input: string, range: NumberRange): FieldResult<number> {
  const result = readDecimal(input, range);
  return 'value' in result && !Number.isInteger(result.value)
    ? { code: 'notInteger' }
    : result;
}

export function createFieldSchemas(
  today: CalendarDate,
  formatError: (error: FieldError) => string,
): FieldSchemas {
  function createSchema<Value>(
    read: (input: string) => FieldResult<Value>,
    blankResult: FieldResult<Value>,
  ): FieldSchema<Value> {
    return z.pipe(
      z.string(),
      z.transform((input: string, payload) => {
        const result = cleanText(input) === '' ? blankResult : read(input);
        if ('value' in result) {
          return result.value;
        }
        const message = formatError(result);
        payload.issues.push({ code: 'custom', message, input });
        return z.NEVER;
      }),
    );
  }

  const createRequired = <Value>(read: (input: string) => FieldResult<Value>) =>
    createSchema(read, { code: 'required' });
  const createOptional = <Value>(read: (input: string) => FieldResult<Value>) =>
    createSchema<Value | null>(read, { value: null });
  const readPastDate = (value: CalendarDate): FieldResult<CalendarDate> =>
    value > today ? { code: 'futureDate' } : { value };

  return {
    text: max => createSchema(input => readText(input, max), { value: '' }),
    requiredText: max => createRequired(input => readText(input, max)),
    decimal: range => createRequired(input => readDecimal(input, range)),
    optionalDecimal: range =>
      createOptional(input => readDecimal(input, range)),
    integer: range => createRequired(input => readInteger(input, range)),
    optionalInteger: range =>
      createOptional(input => readInteger(input, range)),
    pastDate: () => createRequired(readPastDate),
    optionalPastDate: () => createOptional(readPastDate),
  };
}
