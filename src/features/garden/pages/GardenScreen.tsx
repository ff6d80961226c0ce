import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllPlants } from '../../../shared/hooks/useAppState';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { IconButton } from '../../../shared/ui/IconButton';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { CalendarView } from '../../calendar';
import { PlantsView } from '../components/PlantsView';

const SEGMENTS = ['plants', 'calendar'] as const;

function ArchiveButton(): ReactElement | false {
  const { t } = useTranslation('garden');
  const navigation = useAppNavigation();
  const hasArchive = useAllPlants().some(plant => plant.archivedAt !== null);
  return (
    hasArchive && (
      <IconButton
        icon="archive-outline"
        fill="raised"
        accessibilityLabel={t('archive.title')}
        onPress={() => navigation.navigate('Archive')}
      />
    )
  );
}

export function GardenScreen(): ReactElement {
  const { t } = useTranslation(['garden', 'common']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('plants');
  return (
    <Screen
      isTabRoot
      title={t('common:tabs.GardenTab')}
      actions={<ArchiveButton />}
      accessory={
        <SegmentedControl
          accessibilityLabel={t('segments.label')}
          options={SEGMENTS.map(value => ({
            value,
            label: t(`segments.${value}`),
          }))}
          value={segment}
          onChange={setSegment}
        />
      }
    >
      {segment === 'plants' ? <PlantsView /> : <CalendarView />}
    </Screen>
  );
}
