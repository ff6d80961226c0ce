import { CULTURE_TERMS } from './culture';
import { GROWTH_TERMS } from './growth';
import { HEALTH_TERMS } from './health';
import { LIGHT_TERMS } from './light';
import { SOIL_TERMS } from './soil';
import type { GlossaryEntry } from './types';
import { WATER_TERMS } from './water';

export { GLOSSARY_CATEGORIES, type GlossaryCategory } from './types';

const ENTRIES = [
  ...WATER_TERMS,
  ...LIGHT_TERMS,
  ...SOIL_TERMS,
  ...GROWTH_TERMS,
  ...HEALTH_TERMS,
  ...CULTURE_TERMS,
];

export type GlossaryTermId = (typeof ENTRIES)[number]['id'];

export interface GlossaryTerm extends GlossaryEntry {
  id: GlossaryTermId;
}

export const GLOSSARY_TERMS: readonly GlossaryTerm[] = ENTRIES;

// Every key exists because GlossaryTermId is derived from the same entries.
export const GLOSSARY_TERMS_BY_ID = Object.fromEntries(
  GLOSSARY_TERMS.map(term => [term.id, term]),
) as Record<GlossaryTermId, GlossaryTerm>;
