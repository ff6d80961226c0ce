import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { toCalendarDate } from '../../../domain/calendarDate';
import type { Plant } from '../../../domain/plant';
import { joinDetails } from '../../../i18n/formatters';
import { useAllPlants } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { PlantThumbnail } from '../../../shared/ui/PlantImage';
import { Screen } from '../../../shared/ui/Screen';
import { EmptyState } from '../../../shared/ui/states';
import { TaskTile } from '../../../shared/ui/TaskTile';

function ArchivedPlantTile({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, getSpeciesName } = useFormatters();
  const navigation = useAppNavigation();
  const { archivedAt, archiveReason } = plant;
  return (
    <TaskTile
      color="accent"
      title={plant.nickname}
      detail={joinDetails(
        getSpeciesName(plant),
        archiveReason && t(`archiveReasons.${archiveReason}`),
        archivedAt !== null && formatDate(toCalendarDate(archivedAt)),
      )}
      leading={<PlantThumbnail plant={plant} />}
      onPress={() => navigation.navigate('PlantDetail', { plantId: plant.id })}
    />
  );
}

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation('garden');
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const plants = useAllPlants().filter(plant => plant.archivedAt !== null);
  const isEmpty = plants.length === 0;
  return (
    <Screen title={t('archive.title')}>
      <FlatList
        data={plants}
        renderItem={({ item }) => <ArchivedPlantTile plant={item} />}
        ListHeaderComponent={
          <EmptyState
            illustration="archive"
            isCompact={!isEmpty}
            message={t(isEmpty ? 'archive.empty' : 'archive.message')}
          >
            {isEmpty && (
              <Button label={t('archive.back')} onPress={navigation.goBack} />
            )}
          </EmptyState>
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}
