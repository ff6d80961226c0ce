import type { ReactElement } from 'react';
import { usePlant } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { MissingPlantScreen } from '../../../shared/ui/MissingPlantScreen';
import { Screen } from '../../../shared/ui/Screen';
import { QueryFallback } from '../../../shared/ui/states';
import { PhotoGallery } from '../components/PhotoGallery';
import { useGrowthEntries } from '../hooks/useGrowthEntries';

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { plantId, entryId } = route.params;
  const plant = usePlant(plantId);
  const { photoEntries, query } = useGrowthEntries(plantId);
  if (plant === null) {
    return <MissingPlantScreen />;
  }
  const index = photoEntries.findIndex(entry => entry.id === entryId);
  return (
    <Screen title={plant.nickname}>
      {index >= 0 ? (
        <PhotoGallery
          speciesId={plant.speciesId}
          entries={photoEntries}
          initialIndex={index}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
