import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { GLOSSARY_CATEGORIES, GLOSSARY_TERMS } from '../../../content/glossary';
import { GUTTER } from '../../../shared/theme';
import { Chip } from '../../../shared/ui/Chip';
import { Column, Row } from '../../../shared/ui/Layout';
import { SearchField } from '../../../shared/ui/SearchField';
import type {
  CategoryFilter,
  GlossaryFilter,
} from '../hooks/useGlossaryFilter';

const CATEGORY_FILTERS: readonly CategoryFilter[] = [
  'all',
  ...GLOSSARY_CATEGORIES,
];

export function GlossaryFilters({
  filter,
}: {
  filter: GlossaryFilter;
}): ReactElement {
  const { t } = useTranslation('learn');
  return (
    <Column gap={6} style={styles.filters}>
      <SearchField
        label={t('glossary.search', { count: GLOSSARY_TERMS.length })}
        value={filter.query}
        onChange={filter.setQuery}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
      >
        <Row
          role="radiogroup"
          aria-label={t('glossary.category')}
          gap={8}
          style={styles.chips}
        >
          {CATEGORY_FILTERS.map(category => (
            <Chip
              key={category}
              label={t(`glossary.categories.${category}`)}
              fill="surface"
              isSelected={category === filter.category}
              onPress={() => filter.setCategory(category)}
            />
          ))}
        </Row>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target already extends 6 below its fill.
  filters: { marginBottom: -6 },
  scroller: { marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER },
});
