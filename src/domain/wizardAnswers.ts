import * as z from 'zod/mini';
import { WINDOW_DIRECTIONS } from './light';

/** Minutes a day. */
export const TIME_BANDS = ['under5', 'from5To15', 'over15'] as const;
export type TimeBand = (typeof TIME_BANDS)[number];

export const wizardAnswerSchema = z.object({
  light: z.enum(WINDOW_DIRECTIONS),
  time: z.enum(TIME_BANDS),
  petsOrKids: z.boolean(),
  /** Epoch milliseconds. */
  savedAt: z.number(),
});
export type WizardAnswer = z.infer<typeof wizardAnswerSchema>;
