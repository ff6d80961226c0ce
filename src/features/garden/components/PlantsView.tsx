import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivePlants, useSetting } from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Fab } from '../../../shared/ui/Fab';
import { Column } from '../../../shared/ui/Layout';
import { EmptyState } from '../../../shared/ui/states';
import { NotificationsDeniedNotice } from '../../reminders';
import { HemisphereOffer } from '../../settings';
import { useGardenFilter } from '../hooks/useGardenFilter';
import { useGardenItems } from '../hooks/useGardenItems';
import { EmptyGarden } from './EmptyGarden';
import { GardenToolbar } from './GardenToolbar';
import { PlantGrid } from './PlantGrid';
import { PlantScroll } from './PlantScroll';
import { WateringSummary } from './WateringSummary';

export function PlantsView(): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const navigation = useAppNavigation();
  const plants = useActivePlants();
  const filter = useGardenFilter(plants);
  const items = useGardenItems(filter.plants);
  const PlantList =
    useSetting('gardenLayout') === 'grid' ? PlantGrid : PlantScroll;

  if (plants.length === 0) {
    return <EmptyGarden />;
  }
  return (
    <>
      <PlantList
        items={items}
        filterKey={`${filter.selectedLocation} ${filter.query}`}
        header={
          <Column gap={4}>
            <Column>
              <NotificationsDeniedNotice />
              <HemisphereOffer />
              <WateringSummary
                items={items}
                isFiltered={items.length < plants.length}
              />
            </Column>
            <GardenToolbar filter={filter} plantCount={plants.length} />
          </Column>
        }
        emptyState={
          <EmptyState illustration="search" message={t('noMatches')} isCompact>
            <Button
              variant="surface"
              label={t('showAll')}
              onPress={() => {
                filter.setQuery(null);
                filter.selectLocation(null);
              }}
            />
          </EmptyState>
        }
      />
      <Fab
        accessibilityLabel={t('common:actions.addPlant')}
        onPress={() => navigation.navigate('PlantForm')}
      />
    </>
  );
}
