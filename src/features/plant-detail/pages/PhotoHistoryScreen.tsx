import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { usePlant } from '../../../shared/hooks/useAppState';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MissingPlantScreen } from '../../../shared/ui/MissingPlantScreen';
import { Screen } from '../../../shared/ui/Screen';
import { EmptyState, QueryFallback } from '../../../shared/ui/states';
import { PHOTO_ROW_STYLE, PhotoTile } from '../components/PhotoTile';
import { useGrowthEntries } from '../hooks/useGrowthEntries';

export function PhotoHistoryScreen({
  route,
}: ScreenProps<'PhotoHistory'>): ReactElement {
  const { t } = useTranslation('plant');
  const contentStyle = useContentStyle();
  const plant = usePlant(route.params.plantId);
  const { photoEntries, query } = useGrowthEntries(route.params.plantId);
  if (plant === null) {
    return <MissingPlantScreen />;
  }
  return (
    <Screen title={t('photos.title', { nickname: plant.nickname })}>
      <FlatList
        numColumns={2}
        data={photoEntries}
        renderItem={({ item }) => <PhotoTile plant={plant} entry={item} />}
        ListEmptyComponent={
          query.isSuccess ? (
            <EmptyState illustration="diary" message={t('photos.empty')} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        initialNumToRender={4}
        windowSize={3}
        columnWrapperStyle={PHOTO_ROW_STYLE}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
