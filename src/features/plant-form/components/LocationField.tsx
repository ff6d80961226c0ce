import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { listLocations, mapLocationNames } from '../../../domain/locations';
import { foldText } from '../../../domain/text';
import { FormTextField } from '../../../shared/forms/controlledFields';
import { useActivePlants } from '../../../shared/hooks/useAppState';
import { Chip } from '../../../shared/ui/Chip';
import { Column } from '../../../shared/ui/Layout';
import type { PlantFieldsProps } from '../plantForm';

const MAX_SUGGESTION_COUNT = 8;

export function LocationField({ control }: PlantFieldsProps): ReactElement {
  const { t } = useTranslation('plant');
  const plants = useActivePlants();
  const locations = useMemo(
    () => listLocations(mapLocationNames(plants)),
    [plants],
  );
  const { field } = useController({ control, name: 'location' });
  const suggestions = locations
    .filter(name => name !== field.value)
    .filter(name => foldText(name).includes(foldText(field.value)))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Column gap={0}>
      <FormTextField
        control={control}
        name="location"
        label={t('form.location')}
        placeholder={t('form.locationPlaceholder')}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map(name => (
            <Chip
              key={name}
              label={name}
              onPress={() => field.onChange(name)}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: 8 } });
