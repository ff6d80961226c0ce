import type { Page } from '@playwright/test';
import type { Presets } from '../../e2e/support/preview';
import type { Language } from '../../src/domain/language';

/** Translates `namespace:key` into the language of the capture. */
export type Translate = (
  key: string,
  options?: Record<string, unknown>,
) => string;

export interface Scene {
  /** Unique and kebab-case; `--filter` matches it. */
  name: string;
  /** The preview's query parameters, such as `{ scenario: 'demo' }`. */
  query?: Presets;
  /** Starts on the Garden tab, and resolves when the state to capture is on screen. */
  run(page: Page, t: Translate, language: Language): Promise<void>;
}

export interface Variant {
  width: number;
  height: number;
  fontScale: number;
  theme: 'dark' | 'light';
  language: Language;
}

export interface Capture {
  sceneName: string;
  variant: Variant;
  imagePath: string;
  /** Scene failures, console errors, and serious or critical axe findings. */
  problems: string[];
}
