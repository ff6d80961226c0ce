import * as z from 'zod/mini';
import type { AiringWindow } from '../../domain/airing';
import type { CalendarDate } from '../../domain/calendarDate';
import { NUMBER_LIMITS, TEXT_LIMITS } from '../../domain/limits';
import {
  ARCHIVE_REASONS,
  CARE_TYPES,
  type CareEvent,
  type DiaryEntry,
  type Plant,
} from '../../domain/plant';
import { type RoutineTask, TASK_SOURCES } from '../../domain/routine';
import { PLANT_SPECIES_IDS } from '../../domain/species';
import { wizardAnswerSchema } from '../../domain/wizardAnswers';
import { clockTimeSchema, settingsSchema } from '../settings';
import { FORMAT_VERSION } from './format';
import {
  allowNull,
  createCheck,
  createRangeCheck,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  photoNameSchema,
} from './valueSchemas';

export interface ExportedPlant extends Plant {
  lastRepotOn: CalendarDate | null;
}

/** A watering or fertilising task, whose `done` is derived from its event. */
export function isCareTask({ source }: RoutineTask): boolean {
  return source === 'water' || source === 'fertilise';
}

/** Requires a value in `field` of each record for which `isRequired` holds. */
function requireWhen<Row>(
  field: keyof Row & string,
  isRequired: (row: Row) => boolean,
): z.core.$ZodCheck<Row> {
  return createCheck<Row>(
    row => row[field] !== null || !isRequired(row),
    { cause: 'missingValue' },
    field,
  );
}

const intervalSchema = allowNull(
  z.int().check(createRangeCheck(NUMBER_LIMITS.intervalDays)),
);

export const plantSchema: z.ZodMiniType<ExportedPlant> = z
  .object({
    id: idSchema,
    nickname: createTextSchema(TEXT_LIMITS.nickname).check(
      createCheck<string>(text => text.trim() !== '', {
        cause: 'missingValue',
      }),
    ),
    speciesId: z.enum(PLANT_SPECIES_IDS),
    speciesName: createTextSchema(TEXT_LIMITS.speciesName),
    location: createTextSchema(TEXT_LIMITS.location),
    potDiameterCm: z.int().check(createRangeCheck(NUMBER_LIMITS.potDiameterCm)),
    acquiredOn: dateSchema,
    lastRepotOn: allowNull(dateSchema),
    photoUri: allowNull(photoNameSchema),
    notes: createTextSchema(TEXT_LIMITS.plantNotes),
    waterIntervalDays: intervalSchema,
    fertiliseIntervalDays: intervalSchema,
    postponedOn: allowNull(dateSchema),
    postponedUntil: allowNull(dateSchema),
    dismissedIntervalDays: allowNull(z.int()),
    archivedAt: allowNull(instantSchema),
    archiveReason: allowNull(z.enum(ARCHIVE_REASONS)),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .check(
    requireWhen<Plant>('postponedOn', plant => plant.postponedUntil !== null),
    requireWhen<Plant>('postponedUntil', plant => plant.postponedOn !== null),
    requireWhen<Plant>('archivedAt', plant => plant.archiveReason !== null),
    requireWhen<Plant>('archiveReason', plant => plant.archivedAt !== null),
  );

export const careEventSchema: z.ZodMiniType<CareEvent> = z.object({
  id: idSchema,
  plantId: idSchema,
  type: z.enum(CARE_TYPES),
  at: instantSchema,
  note: createTextSchema(TEXT_LIMITS.careNote),
});

export const diaryEntrySchema: z.ZodMiniType<DiaryEntry> = z.object({
  id: idSchema,
  plantId: idSchema,
  on: dateSchema,
  text: createTextSchema(TEXT_LIMITS.diaryText),
  heightCm: allowNull(
    z.number().check(createRangeCheck(NUMBER_LIMITS.heightCm)),
  ),
  photoUri: allowNull(photoNameSchema),
  createdAt: instantSchema,
});

export const airingWindowSchema: z.ZodMiniType<AiringWindow> = z.object({
  id: idSchema,
  startTime: clockTimeSchema,
  minutes: z.int().check(createRangeCheck(NUMBER_LIMITS.airingMinutes)),
  remind: z.boolean(),
});

export const routineTaskSchema: z.ZodMiniType<RoutineTask> = z
  .object({
    id: idSchema,
    date: dateSchema,
    title: createTextSchema(TEXT_LIMITS.taskTitle),
    plantId: allowNull(idSchema),
    airingWindowId: allowNull(idSchema),
    source: z.enum(TASK_SOURCES),
    order: z.int(),
    done: z.boolean(),
  })
  .check(
    requireWhen<RoutineTask>('plantId', isCareTask),
    requireWhen<RoutineTask>(
      'airingWindowId',
      task => task.source === 'airing',
    ),
  );

export const exportedSettingsSchema = z.partial(
  z.omit(settingsSchema, { wizardAnswer: true }),
);

export const exportedWizardAnswerSchema = allowNull(
  z.extend(wizardAnswerSchema, { savedAt: instantSchema }),
);

const collectionSchema = z.array(z.unknown());

/** Every collection is required: reading a missing one as empty would discard history unnoticed. */
export const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  exportedAt: instantSchema,
  plants: collectionSchema,
  careEvents: collectionSchema,
  diaryEntries: collectionSchema,
  airingWindows: collectionSchema,
  routineTasks: collectionSchema,
});
