import { useMemo, useState } from 'react';
import type { GlossaryCategory, GlossaryTerm } from '../../../content/glossary';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { searchGlossary } from '../searchGlossary';

export type CategoryFilter = GlossaryCategory | 'all';

export interface GlossaryFilter {
  query: string;
  category: CategoryFilter;
  terms: readonly GlossaryTerm[];
  /** The number of terms that match `query` in any category. */
  totalMatchCount: number;
  setQuery: (query: string) => void;
  setCategory: (category: CategoryFilter) => void;
}

export function useGlossaryFilter(): GlossaryFilter {
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CategoryFilter>('all');
  const matches = useMemo(
    () => searchGlossary(query, language),
    [query, language],
  );
  const terms = useMemo(
    () =>
      matches.filter(term => category === 'all' || term.category === category),
    [matches, category],
  );
  return {
    query,
    category,
    terms,
    totalMatchCount: matches.length,
    setQuery,
    setCategory,
  };
}
