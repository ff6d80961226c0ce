import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSpeciesProfile } from '../../../content/species';
import { getLaterDate } from '../../../domain/calendarDate';
import type { GardenPlant } from '../../../domain/plant';
import {
  getDueDate,
  isWateringPostponed,
  SCHEDULED_CARE_TYPES,
} from '../../../domain/schedule';
import {
  useLanguage,
  useScheduleContext,
  useSeason,
} from '../../../shared/hooks/useAppState';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useIntervalExplanation } from '../../../shared/hooks/useIntervalExplanation';
import { CARE_STYLES } from '../../../shared/ui/careStyles';
import { Grid } from '../../../shared/ui/Grid';
import { InfoTile } from '../../../shared/ui/InfoTile';
import { Text } from '../../../shared/ui/Text';

/** The next dates, the reason for the interval and the soil test. */
export function CareSchedule({ plant }: { plant: GardenPlant }): ReactElement {
  const { t } = useTranslation('plant');
  const { formatRelativeDate } = useFormatters();
  const explainInterval = useIntervalExplanation();
  const language = useLanguage();
  const context = useScheduleContext();
  const isWinter = useSeason() === 'winter';
  const sentences = [
    isWateringPostponed(plant.care, context) && t('detail.postponed'),
    explainInterval(plant.care.waterIntervalDays),
    getSpeciesProfile(plant.speciesId).soilTest[language],
    isWinter && t('detail.winterPause'),
  ];
  return (
    <>
      <Grid gap={8}>
        {SCHEDULED_CARE_TYPES.map(type => (
          <InfoTile
            key={type}
            {...CARE_STYLES[type]}
            label={t(`detail.next.${type}`)}
            value={formatRelativeDate(
              getLaterDate(getDueDate(type, plant.care, context), context.date),
            )}
          />
        ))}
      </Grid>
      <Text variant="caption" color="secondaryText">
        {sentences.filter(Boolean).join(t('sentenceSeparator'))}
      </Text>
    </>
  );
}
