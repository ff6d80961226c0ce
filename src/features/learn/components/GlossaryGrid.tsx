import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import type { GlossaryTermId } from '../../../content/glossary';
import type { Language } from '../../../domain/language';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { GAP, GUTTER } from '../../../shared/theme';
import { GlossaryTermModal } from '../../../shared/ui/GlossaryTerm';
import { FadeIn } from '../../../shared/ui/motion';
import type { GlossaryFilter } from '../hooks/useGlossaryFilter';
import { GlossaryFilters } from './GlossaryFilters';
import { GlossaryTile } from './GlossaryTile';
import { NoGlossaryResults } from './NoGlossaryResults';

/** Fits the longest word of a term, such as "Photosynthesis", at the default text size. */
const MIN_TILE_WIDTHS: Record<Language, number> = { en: 150, zh: 136 };
const INITIAL_ROW_COUNT = 5;

function useTileLayout(): { columnCount: number; tileWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const minTileWidth = MIN_TILE_WIDTHS[useLanguage()] * fontScale;
  const rowWidth = width - 2 * GUTTER + GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (minTileWidth + GAP)));
  return { columnCount, tileWidth: rowWidth / columnCount - GAP };
}

export function GlossaryGrid({
  filter,
}: {
  filter: GlossaryFilter;
}): ReactElement {
  const contentStyle = useContentStyle();
  const { columnCount, tileWidth } = useTileLayout();
  const [openTermId, setOpenTermId] = useState<GlossaryTermId | null>(null);
  return (
    <>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={columnCount}
        data={filter.terms}
        numColumns={columnCount}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
        ListHeaderComponent={<GlossaryFilters filter={filter} />}
        ListEmptyComponent={<NoGlossaryResults filter={filter} />}
        renderItem={({ item, index }) => (
          <FadeIn index={index} style={{ width: tileWidth }}>
            <GlossaryTile term={item} onOpen={setOpenTermId} />
          </FadeIn>
        )}
      />
      {openTermId && (
        <GlossaryTermModal
          termId={openTermId}
          onClose={() => setOpenTermId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { gap: GAP } });
