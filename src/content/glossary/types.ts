import type { LocalizedText } from '../../domain/language';

export const GLOSSARY_CATEGORIES = [
  'water',
  'light',
  'soil',
  'growth',
  'health',
  'culture',
] as const;
export type GlossaryCategory = (typeof GLOSSARY_CATEGORIES)[number];

/** A term as declared in a category file. `GlossaryTerm` narrows its `id`. */
export interface GlossaryEntry {
  id: string;
  category: GlossaryCategory;
  term: LocalizedText;
  definition: LocalizedText;
  example: LocalizedText;
  /** Search keywords in either language: American spellings, other names and related words. */
  synonyms?: readonly string[];
}
