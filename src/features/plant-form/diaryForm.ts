import * as z from 'zod/mini';
import type { DiaryInput } from '../../data/diaryEditing';
import { type PhotoSelection, toPhotoSelection } from '../../data/photoStorage';
import type { CalendarDate } from '../../domain/calendarDate';
import type { FieldSchemas } from '../../domain/fieldSchemas';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../../domain/limits';
import type { DiaryEntry } from '../../domain/plant';

export interface DiaryFormInput extends Omit<DiaryInput, 'heightCm'> {
  heightCm: string;
}

/** `emptyMessage` is the error for an entry with no text, height or photo. */
export function createDiarySchema(
  fields: FieldSchemas,
  emptyMessage: string,
): z.ZodMiniType<DiaryInput, DiaryFormInput> {
  return z
    .object({
      on: fields.pastDate(),
      text: fields.text(TEXT_LIMITS.diaryText),
      heightCm: fields.optionalDecimal(NUMBER_LIMITS.heightCm),
      photo: z.custom<PhotoSelection | null>(),
    })
    .check(
      z.refine(
        ({ text, heightCm, photo }) =>
          text !== '' || heightCm !== null || photo !== null,
        { path: ['text'], error: emptyMessage },
      ),
    );
}

export function getDiaryFormValues(
  entry: DiaryEntry | null,
  today: CalendarDate,
): DiaryFormInput {
  return {
    on: entry?.on ?? today,
    text: entry?.text ?? '',
    heightCm: String(entry?.heightCm ?? ''),
    photo: toPhotoSelection(entry?.photoUri ?? null),
  };
}
