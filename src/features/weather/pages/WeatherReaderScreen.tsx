import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import type { GardenPlant } from '../../../domain/plant';
import { useActivePlants } from '../../../shared/hooks/useAppState';
import { useContentStyle } from '../../../shared/hooks/useLayout';
import { useServices } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { Column } from '../../../shared/ui/Layout';
import { Screen } from '../../../shared/ui/Screen';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { EmptyState } from '../../../shared/ui/states';
import { HemisphereOffer } from '../../settings';
import { PlantAdviceTile } from '../components/PlantAdviceTile';
import { WeatherSummary } from '../components/WeatherSummary';

function renderPlant({ item }: ListRenderItemInfo<GardenPlant>): ReactElement {
  return <PlantAdviceTile plant={item} />;
}

export function WeatherReaderScreen(): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const { weatherSource } = useServices();
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const plants = useActivePlants();
  return (
    <Screen
      title={t('title')}
      actions={
        weatherSource && (
          <IconButton
            icon="map-marker-outline"
            fill="raised"
            accessibilityLabel={t('actions.changeLocation')}
            onPress={() => navigation.navigate('CityPicker')}
          />
        )
      }
    >
      <FlatList
        data={plants}
        renderItem={renderPlant}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Column>
            <WeatherSummary />
            <HemisphereOffer />
            {plants.length > 0 && <SectionHeader title={t('plants.title')} />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="garden"
            title={t('plants.emptyTitle')}
            message={t('plants.emptyMessage')}
            isCompact
          >
            <Button
              icon="plus"
              label={t('common:actions.addPlant')}
              onPress={() => navigation.navigate('PlantForm')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
