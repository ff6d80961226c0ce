import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/states';
import type { GlossaryFilter } from '../hooks/useGlossaryFilter';

export function NoGlossaryResults({
  filter,
}: {
  filter: GlossaryFilter;
}): ReactElement {
  const { t } = useTranslation('learn');
  const title = t('glossary.noResults.title', { query: filter.query.trim() });
  if (filter.totalMatchCount > 0) {
    return (
      <EmptyState
        illustration="search"
        title={title}
        message={t('glossary.noResults.elsewhere', {
          count: filter.totalMatchCount,
        })}
        isCompact
      >
        <Button
          label={t('glossary.noResults.searchAll')}
          onPress={() => filter.setCategory('all')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="search"
      title={title}
      message={t('glossary.noResults.message')}
      isCompact
    >
      <Button
        label={t('glossary.noResults.browse')}
        onPress={() => filter.setQuery('')}
      />
    </EmptyState>
  );
}
