import Fuse from 'fuse.js';
import { GLOSSARY_TERMS, type GlossaryTerm } from '../../content/glossary';
import type { Language } from '../../domain/language';
import { compareNames } from '../../domain/nameOrder';
import { foldText } from '../../domain/text';

/** Allows one typo for every four characters of the query. */
const TYPO_THRESHOLD = 0.25;

interface SearchRecord {
  term: GlossaryTerm;
  names: string[];
  synonyms: string[];
  definitions: string[];
}

const RECORDS: readonly SearchRecord[] = GLOSSARY_TERMS.map(term => ({
  term,
  names: Object.values(term.term).map(foldText),
  synonyms: (term.synonyms ?? []).map(foldText),
  definitions: Object.values(term.definition).map(foldText),
}));

const fuzzyIndex = new Fuse(RECORDS, {
  keys: [{ name: 'names', weight: 3 }, 'synonyms'],
  threshold: TYPO_THRESHOLD,
  ignoreLocation: true,
});

function findContaining(
  field: 'names' | 'synonyms' | 'definitions',
  foldedQuery: string,
): SearchRecord[] {
  const words = foldedQuery.split(' ');
  return RECORDS.filter(record =>
    record[field].some(text => words.every(word => text.includes(word))),
  );
}

/** Tolerates typos only when no name or synonym matches, because "leaf" is one typo from "release". */
function findByName(foldedQuery: string): SearchRecord[] {
  const matches = [
    ...RECORDS.filter(record => record.names.includes(foldedQuery)),
    ...findContaining('names', foldedQuery),
    ...findContaining('synonyms', foldedQuery),
  ];
  return matches.length > 0
    ? matches
    : fuzzyIndex.search(foldedQuery).map(result => result.item);
}

/**
 * Returns the terms that match `query` in either language: by name, by synonym, then by definition.
 * A blank query returns every term, in the alphabetical or pinyin order of `language`.
 */
export function searchGlossary(
  query: string,
  language: Language,
): GlossaryTerm[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return [...GLOSSARY_TERMS].sort((a, b) =>
      compareNames(a.term[language], b.term[language]),
    );
  }
  const records = new Set([
    ...findByName(foldedQuery),
    ...findContaining('definitions', foldedQuery),
  ]);
  return Array.from(records, record => record.term);
}
