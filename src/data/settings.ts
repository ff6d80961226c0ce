import * as z from 'zod/mini';
import { LANGUAGES } from '../domain/language';
import { HEMISPHERES } from '../domain/season';
import { TEMPERATURE_UNITS } from '../domain/temperature';
import { wizardAnswerSchema } from '../domain/wizardAnswers';
import type { Services } from '../services';
import { createSerialQueue } from './serialQueue';
import { defineStoredValue } from './storedValue';

export const LOCATION_MODES = ['device', 'manual'] as const;
export type LocationMode = (typeof LOCATION_MODES)[number];

export const THEMES = ['dark', 'light', 'system'] as const;

export const clockTimeSchema = z
  .string()
  .check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

export const settingsSchema = z.object({
  notify: z.boolean(),
  reminderTime: clockTimeSchema,
  language: z.enum(LANGUAGES),
  locationMode: z.enum(LOCATION_MODES),
  /** The id of a bundled city. */
  city: z.nullable(z.string()),
  unit: z.enum(TEMPERATURE_UNITS),
  theme: z.enum(THEMES),
  hemisphere: z.enum(HEMISPHERES),
  isHemisphereOfferDismissed: z.boolean(),
  sensitivityFilter: z.boolean(),
  gardenSort: z.enum(['due', 'name']),
  gardenLayout: z.enum(['scroll', 'grid']),
  wizardAnswer: z.nullable(wizardAnswerSchema),
});
export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings({ device }: Services): Settings {
  return {
    notify: true,
    reminderTime: '08:00',
    language: device.getLocale().languageCode === 'zh' ? 'zh' : 'en',
    locationMode: 'device',
    city: null,
    unit: 'C',
    theme: 'dark',
    hemisphere: 'north',
    isHemisphereOfferDismissed: false,
    sensitivityFilter: false,
    gardenSort: 'due',
    gardenLayout: 'scroll',
    wizardAnswer: null,
  };
}

// Partial, so that a setting added in a later release takes its default.
export const storedSettings = defineStoredValue(
  'settings',
  z.partial(settingsSchema),
);
const enqueueUpdate = createSerialQueue();

export async function loadSettings(services: Services): Promise<Settings> {
  return {
    ...getDefaultSettings(services),
    ...(await storedSettings.load(services)),
  };
}

export async function updateSettings(
  services: Services,
  changes: Partial<Settings>,
): Promise<void> {
  await enqueueUpdate(async () => {
    const settings = await loadSettings(services);
    await storedSettings.save(services, { ...settings, ...changes });
  });
  await services.dataChanges.emit({ scope: 'settings' });
}
