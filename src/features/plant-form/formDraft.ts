import * as z from 'zod/mini';
import { defineStoredValue } from '../../data/storedValue';

const draftTargetSchema = z.union([
  z.object({
    name: z.literal('PlantForm'),
    params: z.object({ plantId: z.optional(z.string()) }),
  }),
  z.object({
    name: z.literal('DiaryEntry'),
    params: z.object({ plantId: z.string(), entryId: z.optional(z.string()) }),
  }),
]);

/** The route that a draft belongs to. */
export type DraftTarget = z.infer<typeof draftTargetSchema>;

/** Exists only while a photo picker is open, since Android may end the process behind the camera. */
export const storedFormDraft = defineStoredValue(
  'formDraft',
  z.object({
    target: draftTargetSchema,
    texts: z.record(z.string(), z.string()),
  }),
);
