import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updatePlantFields } from '../../../data/plantEditing';
import { listWateringDates } from '../../../data/repositories/careEvents';
import {
  MAX_WATERING_COUNT,
  suggestIntervalDays,
} from '../../../domain/intervalSuggestion';
import type { GardenPlant, Plant } from '../../../domain/plant';
import { useScheduleContext } from '../../../shared/hooks/useAppState';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';
import { useWrite } from '../../../shared/hooks/useWrite';
import { Button } from '../../../shared/ui/Button';
import { Grid } from '../../../shared/ui/Grid';
import { Notice } from '../../../shared/ui/Notice';

export function IntervalSuggestion({
  plant,
}: {
  plant: GardenPlant;
}): ReactElement | null {
  const { t } = useTranslation('plant');
  const { date, hemisphere } = useScheduleContext();
  const runWrite = useWrite();
  const { data: wateringDates = [] } = useDatabaseQuery(
    ['wateringDates', plant.id, date],
    database => listWateringDates(database, plant.id, date, MAX_WATERING_COUNT),
  );
  const intervalDays = plant.care.waterIntervalDays;
  const count = suggestIntervalDays({
    wateringDates,
    intervalDays,
    dismissedIntervalDays: plant.dismissedIntervalDays,
    hemisphere,
  });
  if (count === null) {
    return null;
  }

  const updatePlant = (changes: Partial<Plant>): Promise<boolean> =>
    runWrite(services => updatePlantFields(services, plant.id, changes));
  return (
    <Notice
      icon="lightbulb-on-outline"
      color="fertilise"
      title={t('suggestion.title', { count })}
      message={t('suggestion.message', { count: intervalDays })}
    >
      <Grid gap={8}>
        <Button
          label={t('suggestion.accept', { count })}
          onPress={() => updatePlant({ waterIntervalDays: count })}
        />
        <Button
          variant="secondary"
          label={t('suggestion.dismiss')}
          onPress={() => updatePlant({ dismissedIntervalDays: count })}
        />
      </Grid>
    </Notice>
  );
}
