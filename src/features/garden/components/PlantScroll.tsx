import { type ReactElement, useEffect, useRef } from 'react';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSetting } from '../../../shared/hooks/useAppState';
import {
  useBottomInset,
  useContentStyle,
} from '../../../shared/hooks/useLayout';
import { GAP, GUTTER } from '../../../shared/theme';
import type { GardenItem } from '../hooks/useGardenItems';
import { GardenFooter } from './GardenFooter';
import { getItemKey, type PlantListProps } from './plantListProps';
import { PlantTile } from './PlantTile';

const MAX_TILE_WIDTH = 280;
/** The visible part of the next card, which shows that the list scrolls. */
const MIN_NEXT_TILE_WIDTH = 24;

export function PlantScroll({
  items,
  filterKey,
  header,
  emptyState,
}: PlantListProps): ReactElement {
  const contentStyle = useContentStyle();
  const paddingBottom = useBottomInset();
  const sort = useSetting('gardenSort');
  const { width, fontScale } = useWindowDimensions();
  const listRef = useRef<FlatList<GardenItem>>(null);
  const tileWidth =
    items.length === 1
      ? width - 2 * GUTTER
      : Math.min(
          MAX_TILE_WIDTH * Math.max(1, fontScale),
          width - GUTTER - GAP - MIN_NEXT_TILE_WIDTH,
        );
  const stride = tileWidth + GAP;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey, sort]);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, { paddingBottom }]}
    >
      {header}
      {items.length === 0 ? (
        emptyState
      ) : (
        <FlatList
          ref={listRef}
          horizontal
          data={items}
          keyExtractor={getItemKey}
          renderItem={({ item, index }) => (
            <PlantTile
              plant={item.plant}
              daysUntilWatering={item.daysUntilWatering}
              index={index}
              width={tileWidth}
            />
          )}
          getItemLayout={(_, index) => ({
            index,
            length: stride,
            offset: GUTTER + stride * index,
          })}
          initialNumToRender={2}
          maxToRenderPerBatch={3}
          windowSize={5}
          snapToInterval={stride}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.list}
          contentContainerStyle={styles.tiles}
        />
      )}
      <GardenFooter items={items} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 4 },
  list: { flexGrow: 1, flexShrink: 0, marginHorizontal: -GUTTER },
  tiles: { paddingLeft: GUTTER, paddingRight: GUTTER - GAP },
});
