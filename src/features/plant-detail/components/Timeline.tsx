import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { loadTimeline, type TimelineItem } from '../../../data/timeline';
import type { GardenPlant } from '../../../domain/plant';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { Button } from '../../../shared/ui/Button';
import { Column } from '../../../shared/ui/Layout';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { EmptyState, QueryFallback } from '../../../shared/ui/states';
import { CareEventModal } from './CareEventModal';
import { TimelineItemMenu } from './TimelineItemMenu';
import { TimelineTile } from './TimelineTile';

const PAGE_SIZE = 20;

interface Props {
  plant: GardenPlant;
  /** Scrolls with the timeline, above it. */
  header: ReactElement;
}

export function Timeline({ plant, header }: Props): ReactElement {
  const { t } = useTranslation('plant');
  const contentStyle = useContentStyle();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [isLogging, setIsLogging] = useState(false);
  const [selectedItem, setSelectedItem] = useState<TimelineItem | null>(null);
  const query = useDatabaseQuery(['timeline', plant.id, limit], database =>
    loadTimeline(database, plant.id, limit),
  );

  function loadOlderItems(): void {
    if (query.data?.hasOlderItems) {
      setLimit(query.data.items.length + PAGE_SIZE);
    }
  }

  return (
    <>
      <FlatList
        data={query.data?.items}
        renderItem={({ item }) => (
          <TimelineTile
            item={item}
            speciesId={plant.speciesId}
            onPress={setSelectedItem}
          />
        )}
        ListHeaderComponent={
          <Column gap={4}>
            {header}
            <SectionHeader title={t('timeline.title')}>
              <Button
                variant="plain"
                icon="plus"
                label={t('event.newTitle')}
                onPress={() => setIsLogging(true)}
              />
            </SectionHeader>
          </Column>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          query.data ? (
            <EmptyState
              illustration="diary"
              isCompact
              message={t('timeline.empty')}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onEndReached={loadOlderItems}
        initialNumToRender={3}
        maxToRenderPerBatch={5}
        windowSize={5}
        contentContainerStyle={[contentStyle, styles.content]}
      />
      {isLogging && (
        <CareEventModal plant={plant} onClose={() => setIsLogging(false)} />
      )}
      {selectedItem && (
        <TimelineItemMenu
          plant={plant}
          item={selectedItem}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8 },
  header: { marginBottom: -8 },
});
