import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GardenPlant } from '../../../domain/plant';
import { usePlant } from '../../../shared/hooks/useAppState';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Column } from '../../../shared/ui/Layout';
import { MissingPlantScreen } from '../../../shared/ui/MissingPlantScreen';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { NotificationsDeniedNotice } from '../../reminders';
import { GrowthCard } from '../components/GrowthCard';
import { IntervalSuggestion } from '../components/IntervalSuggestion';
import { PlantCard } from '../components/PlantCard';
import { PlantMenu } from '../components/PlantMenu';
import { Timeline } from '../components/Timeline';
import { ToolLinks } from '../components/ToolLinks';

function PlantOverview({ plant }: { plant: GardenPlant }): ReactElement {
  const { t } = useTranslation('plant');
  const isActive = plant.archivedAt === null;
  return (
    <Column>
      {isActive && <NotificationsDeniedNotice />}
      <PlantCard plant={plant} />
      {isActive && <IntervalSuggestion plant={plant} />}
      <GrowthCard plant={plant} />
      {plant.notes !== '' && (
        <Notice
          icon="note-text-outline"
          title={t('form.notes')}
          message={plant.notes}
        />
      )}
      {isActive && <ToolLinks plant={plant} />}
    </Column>
  );
}

export function PlantDetailScreen({
  route,
}: ScreenProps<'PlantDetail'>): ReactElement {
  const plant = usePlant(route.params.plantId);
  if (plant === null) {
    return <MissingPlantScreen />;
  }
  return (
    <Screen
      key={plant.id}
      title={plant.nickname}
      actions={<PlantMenu plant={plant} />}
    >
      <Timeline plant={plant} header={<PlantOverview plant={plant} />} />
    </Screen>
  );
}
