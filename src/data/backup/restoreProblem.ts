import type { CollectionName, FileLimit } from './format';

export type FileProblem =
  | {
      cause:
        | 'emptyFile'
        | 'notUtf8'
        | 'damagedJson'
        | 'foreignFile'
        | 'damagedArchive'
        | 'extractionFailed'
        | 'noExportInArchive'
        | 'severalExportsInArchive'
        | 'unsafeEntryName';
    }
  | { cause: 'newerVersion'; version: number }
  | { cause: 'limitExceeded'; limit: FileLimit };

export type ValueProblem =
  | {
      cause:
        | 'missingValue'
        | 'invalidValue'
        | 'invalidId'
        | 'invalidDate'
        | 'invalidInstant'
        | 'invalidClockTime'
        | 'invalidPhotoName'
        | 'duplicateId'
        | 'duplicateRecord'
        | 'unknownPlant'
        | 'unknownAiringWindow';
    }
  | { cause: 'unknownChoice'; choices: string }
  | { cause: 'tooLong'; max: number }
  | { cause: 'outOfRange'; min: number; max: number };

export interface ValueLocation {
  section: CollectionName | 'settings' | 'wizardAnswer' | 'header';
  /** The record's zero-based index in a collection. */
  index?: number;
  /** The nickname of the plant that the record is, or belongs to. */
  nickname?: string;
  /** Absent when the whole record or section is invalid. */
  field?: string;
}

export type RestoreProblem =
  FileProblem | (ValueProblem & { location: ValueLocation });

/** The file cannot be restored. Nothing on the phone has changed. */
export class RestoreRefusedError extends Error {
  override name = 'RestoreRefusedError';

  constructor(readonly problem: RestoreProblem) {
    super(`Restore refused with cause ${problem.cause}`);
  }
}
