import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getSpeciesProfile } from '../../../content/species';
import {
  FormDateField,
  FormTextField,
} from '../../../shared/forms/controlledFields';
import { useToday } from '../../../shared/hooks/useAppState';
import { Card } from '../../../shared/ui/Card';
import { Grid } from '../../../shared/ui/Grid';
import { Text } from '../../../shared/ui/Text';
import type { PlantFieldsProps } from '../plantForm';

const INTERVAL_FIELDS = ['waterIntervalDays', 'fertiliseIntervalDays'] as const;

export function CareFields({
  control,
  isNewPlant,
}: PlantFieldsProps & { isNewPlant: boolean }): ReactElement {
  const { t } = useTranslation('plant');
  const today = useToday();
  const species = getSpeciesProfile(useWatch({ control, name: 'speciesId' }));
  return (
    <Card>
      <FormTextField
        control={control}
        name="potDiameterCm"
        label={t('form.potDiameter')}
        suffix={t('units.cm')}
        inputMode="numeric"
      />
      <FormDateField
        control={control}
        name="acquiredOn"
        label={t('form.acquired')}
        maximumDate={today}
      />
      {isNewPlant && (
        <FormDateField
          control={control}
          name="lastWateredOn"
          label={t('form.lastWatered')}
          hint={t('form.lastWateredHint')}
          maximumDate={today}
          isOptional
        />
      )}
      <Grid>
        {INTERVAL_FIELDS.map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`form.${name}`)}
            placeholder={String(species[name])}
            suffix={t('units.days')}
            inputMode="numeric"
          />
        ))}
      </Grid>
      <Text variant="caption" color="secondaryText">
        {t('form.intervalHint')}
      </Text>
    </Card>
  );
}
