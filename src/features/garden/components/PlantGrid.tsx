import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import {
  useBottomInset,
  useContentStyle,
  useIsLargeText,
} from '../../../shared/hooks/useLayout';
import { GAP, GUTTER } from '../../../shared/theme';
import { GardenFooter } from './GardenFooter';
import { getItemKey, type PlantListProps } from './plantListProps';
import { PlantTile } from './PlantTile';

export function PlantGrid({
  items,
  header,
  emptyState,
}: PlantListProps): ReactElement {
  const contentStyle = useContentStyle();
  const paddingBottom = useBottomInset();
  const columnCount = useIsLargeText() ? 1 : 2;
  const { width } = useWindowDimensions();
  const tileWidth = (width - 2 * GUTTER + GAP) / columnCount - GAP;
  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => (
        <PlantTile
          isCompact
          plant={item.plant}
          daysUntilWatering={item.daysUntilWatering}
          index={index}
          width={tileWidth}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={<GardenFooter items={items} />}
      initialNumToRender={2}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 4 } });
