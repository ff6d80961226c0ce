import * as z from 'zod/mini';
import type { ProgressListener } from '../../services/files';
import {
  type BackupData,
  type CollectionName,
  FORMAT_NAME,
  FORMAT_VERSION,
} from './format';
import { createMissingRepotEvents } from './missingRepotEvents';
import { createProgressCounter } from './progress';
import {
  airingWindowSchema,
  careEventSchema,
  diaryEntrySchema,
  envelopeSchema,
  exportedSettingsSchema,
  exportedWizardAnswerSchema,
  isCareTask,
  plantSchema,
  routineTaskSchema,
} from './recordSchemas';
import { RestoreRefusedError, type ValueLocation } from './restoreProblem';
import { validateRelations } from './validateRelations';
import { toValueProblem } from './valueSchemas';

/** Validation yields to the UI after this many records. */
const VALIDATION_BATCH_SIZE = 5000;

/**
 * What decoding another encoding as UTF-8 leaves: NUL, or U+FFFD before further text.
 * A final U+FFFD is a truncated character, and an export escapes any that the user typed.
 */
const UNDECODED_TEXT_PATTERN = /\0|\ufffd[^\ufffd]/;

const ZIP_SIGNATURE = 'PK\x03\x04';

const signatureSchema = z.looseObject({ format: z.literal(FORMAT_NAME) });
const namedPlantSchema = z.object({ id: z.unknown(), nickname: z.string() });
const plantReferenceSchema = z.object({ plantId: z.string() });

function parseJson(fileText: string): unknown {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new RestoreRefusedError({ cause: 'emptyFile' });
  }
  if (text.startsWith(ZIP_SIGNATURE)) {
    throw new RestoreRefusedError({ cause: 'damagedArchive' });
  }
  if (UNDECODED_TEXT_PATTERN.test(text)) {
    throw new RestoreRefusedError({ cause: 'notUtf8' });
  }
  try {
    return JSON.parse(text);
  } catch {
    const isExport = text.startsWith('{') || text.includes(`"${FORMAT_NAME}"`);
    const cause = isExport ? 'damagedJson' : 'foreignFile';
    throw new RestoreRefusedError({ cause });
  }
}

function parseDocument(text: string): Record<string, unknown> {
  const root = signatureSchema.safeParse(parseJson(text)).data;
  if (root === undefined) {
    throw new RestoreRefusedError({ cause: 'foreignFile' });
  }
  const version = root.formatVersion;
  if (typeof version === 'number' && version > FORMAT_VERSION) {
    throw new RestoreRefusedError({ cause: 'newerVersion', version });
  }
  return root;
}

function parseValue<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
  getLocation: () => ValueLocation,
): Value {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const issue = result.error.issues[0] as z.core.$ZodIssue;
  throw new RestoreRefusedError({
    ...toValueProblem(issue),
    location: { ...getLocation(), field: issue.path[0]?.toString() },
  });
}

/** Returns the nickname of the unvalidated `record`, or of the plant that it refers to. */
function findNickname(
  record: unknown,
  plants: readonly unknown[],
): string | undefined {
  const plantId = plantReferenceSchema.safeParse(record).data?.plantId;
  return plantId === undefined
    ? namedPlantSchema.safeParse(record).data?.nickname
    : plants
        .map(plant => namedPlantSchema.safeParse(plant).data)
        .find(plant => plant?.id === plantId)?.nickname;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Validates all of `text`. Rejects with a `RestoreRefusedError` for the first problem. */
export async function parseExport(
  text: string,
  onProgress: ProgressListener,
): Promise<BackupData> {
  const root = parseDocument(text);
  const envelope = parseValue(envelopeSchema, root, () => ({
    section: 'header',
  }));
  const settings = parseValue(exportedSettingsSchema, root.settings, () => ({
    section: 'settings',
  }));
  const wizardAnswer = parseValue(
    exportedWizardAnswerSchema,
    root.wizardAnswer,
    () => ({ section: 'wizardAnswer' }),
  );
  const addProgress = createProgressCounter(
    onProgress,
    Object.values(envelope)
      .filter(Array.isArray)
      .reduce((count, inputs) => count + inputs.length, 0),
  );

  async function parseCollection<Row>(
    section: CollectionName,
    schema: z.ZodMiniType<Row>,
  ): Promise<Row[]> {
    const rows: Row[] = [];
    for (const [index, input] of envelope[section].entries()) {
      const getLocation = (): ValueLocation => ({
        section,
        index,
        nickname: findNickname(input, envelope.plants),
      });
      rows.push(parseValue(schema, input, getLocation));
      if (rows.length % VALIDATION_BATCH_SIZE === 0) {
        addProgress(VALIDATION_BATCH_SIZE);
        await yieldToEventLoop();
      }
    }
    addProgress(rows.length % VALIDATION_BATCH_SIZE);
    return rows;
  }

  const records = {
    plants: await parseCollection('plants', plantSchema),
    careEvents: await parseCollection('careEvents', careEventSchema),
    diaryEntries: await parseCollection('diaryEntries', diaryEntrySchema),
    airingWindows: await parseCollection('airingWindows', airingWindowSchema),
    routineTasks: await parseCollection('routineTasks', routineTaskSchema),
  };
  validateRelations(records);

  return {
    ...records,
    exportedAt: envelope.exportedAt,
    settings: { ...settings, wizardAnswer },
    careEvents: records.careEvents.concat(
      createMissingRepotEvents(records.plants, records.careEvents),
    ),
    routineTasks: records.routineTasks.map(task =>
      isCareTask(task) ? { ...task, done: false } : task,
    ),
  };
}
