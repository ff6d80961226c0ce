import type { AiringWindow } from '../../domain/airing';
import type { CareEvent, DiaryEntry, Plant } from '../../domain/plant';
import type { RoutineTask } from '../../domain/routine';
import type { Settings } from '../settings';

export const FORMAT_NAME = 'sprigday';
export const FORMAT_VERSION = 1;

/** Entry names in a backup archive. */
export const ARCHIVE_JSON_NAME = 'sprigday.json';
export const ARCHIVE_PHOTO_DIRECTORY = 'photos';

/** Inclusive. Sizes are decimal, as file managers show them. */
export const FILE_LIMITS = {
  jsonBytes: 50_000_000,
  unpackedBytes: 2_000_000_000,
  entryCount: 20_000,
} as const;
export type FileLimit = keyof typeof FILE_LIMITS;

export interface GardenRecords {
  plants: Plant[];
  careEvents: CareEvent[];
  diaryEntries: DiaryEntry[];
  airingWindows: AiringWindow[];
  routineTasks: RoutineTask[];
}
export type CollectionName = keyof GardenRecords;

/** A validated export, in the types that the app stores. */
export interface BackupData extends GardenRecords {
  /** Epoch milliseconds. */
  exportedAt: number;
  /** A setting that the file omits takes its default. */
  settings: Partial<Settings>;
}

export function findExceededLimit(
  figures: Partial<Record<FileLimit, number>>,
): FileLimit | null {
  const limits = Object.keys(FILE_LIMITS) as FileLimit[];
  return (
    limits.find(limit => (figures[limit] ?? 0) > FILE_LIMITS[limit]) ?? null
  );
}

/** Returns each referenced file name once. */
export function listPhotoNames({
  plants,
  diaryEntries,
}: GardenRecords): string[] {
  const names = [...plants, ...diaryEntries].flatMap(
    record => record.photoUri ?? [],
  );
  return [...new Set(names)];
}
