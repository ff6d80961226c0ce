import Fuse from 'fuse.js';
import { GLOSSARY_TERMS, type GlossaryTerm } from '../../content/glossary';
import { foldText } from '../../domain/text';

/** The largest share of a query's characters that may be typos: one in five, or two in eight. */
const TYPO_THRESHOLD = 0.25;

/** A shorter query matches names only, because one letter occurs in every definition. */
const MIN_DEFINITION_QUERY_LENGTH = 2;

const RECORDS = GLOSSARY_TERMS.map(term => ({
  term,
  names: Object.values(term.term).map(foldText),
  synonyms: (term.synonyms ?? []).map(foldText),
  definitions: Object.values(term.definition).map(foldText),
}));

type SearchRecord = (typeof RECORDS)[number];

const nameIndex = new Fuse(RECORDS, {
  keys: [{ name: 'names', weight: 3 }, 'synonyms'],
  threshold: TYPO_THRESHOLD,
  ignoreLocation: true,
});

/** Returns the terms that match `query` in either language, best match first. */
export function searchGlossary(query: string): readonly GlossaryTerm[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return GLOSSARY_TERMS;
  }
  const exactMatches = RECORDS.filter(record =>
    record.names.includes(foldedQuery),
  );
  const nameMatches = nameIndex.search(foldedQuery).map(result => result.item);
  const definitionMatches = findInDefinitions(foldedQuery);
  const records = new Set([
    ...exactMatches,
    ...nameMatches,
    ...definitionMatches,
  ]);
  return Array.from(records, record => record.term);
}

function findInDefinitions(foldedQuery: string): SearchRecord[] {
  if (foldedQuery.length < MIN_DEFINITION_QUERY_LENGTH) {
    return [];
  }
  return RECORDS.filter(record =>
    record.definitions.some(text => text.includes(foldedQuery)),
  );
}
