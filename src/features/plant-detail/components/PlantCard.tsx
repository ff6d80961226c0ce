import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findSpecies } from '../../../content/species';
import { unarchivePlant } from '../../../data/plantEditing';
import { toCalendarDate } from '../../../domain/calendarDate';
import type { GardenPlant } from '../../../domain/plant';
import { countDaysUntilDue } from '../../../domain/schedule';
import { joinDetails } from '../../../i18n/formatters';
import { useScheduleContext } from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIsShortScreen } from '../../../shared/hooks/useLayout';
import { useWrite } from '../../../shared/hooks/useWrite';
import { Badge, WateringBadge } from '../../../shared/ui/Badge';
import { Button } from '../../../shared/ui/Button';
import { Pulse } from '../../../shared/ui/motion';
import { PictureCard } from '../../../shared/ui/PictureCard';
import { PlantImage } from '../../../shared/ui/PlantImage';
import { Text } from '../../../shared/ui/Text';
import { CareSchedule } from './CareSchedule';
import { QuickActions } from './QuickActions';

interface Props {
  plant: GardenPlant;
}

function StatusBadge({ plant }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const context = useScheduleContext();
  const { archivedAt, archiveReason, care } = plant;
  return archivedAt !== null && archiveReason !== null ? (
    <Badge
      icon="archive-outline"
      fill="scrim"
      label={joinDetails(
        t(`archiveReasons.${archiveReason}`),
        formatDate(toCalendarDate(archivedAt)),
      )}
    />
  ) : (
    <Pulse trigger={care.lastWateredOn}>
      <WateringBadge daysUntilDue={countDaysUntilDue('water', care, context)} />
    </Pulse>
  );
}

function ArchiveNote({ plant }: Props): ReactElement {
  const { t } = useTranslation('plant');
  const runWrite = useWrite();
  return (
    <>
      <Text color="secondaryText">{t('archive.note')}</Text>
      <Button
        icon="sprout"
        label={t('archive.bringBack')}
        onPress={() => runWrite(services => unarchivePlant(services, plant.id))}
      />
    </>
  );
}

export function PlantCard({ plant }: Props): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const { getSpeciesName } = useFormatters();
  const isShortScreen = useIsShortScreen();
  const species = findSpecies(plant.speciesId);
  const knownSafety = species?.petSafe ? 'safe' : 'toxic';
  return (
    <PictureCard
      aspectRatio={isShortScreen ? 2 : 16 / 11}
      picture={<PlantImage plant={plant} />}
      badges={<StatusBadge plant={plant} />}
      footer={
        plant.archivedAt === null ? (
          <>
            <CareSchedule plant={plant} />
            <QuickActions plant={plant} />
          </>
        ) : (
          <ArchiveNote plant={plant} />
        )
      }
    >
      <Text variant="title">{getSpeciesName(plant)}</Text>
      <Text variant="caption" color="secondaryText">
        {joinDetails(
          plant.location,
          t('detail.pot', { diameter: plant.potDiameterCm }),
          t(`common:petSafety.${species ? knownSafety : 'unknown'}`),
        )}
      </Text>
    </PictureCard>
  );
}
