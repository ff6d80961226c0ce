import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findSpecies, getSpeciesProfile } from '../../../content/species';
import { PLANT_SPECIES_IDS } from '../../../domain/species';
import { FormTextField } from '../../../shared/forms/controlledFields';
import { Field, useFieldStyles } from '../../../shared/forms/Field';
import { useLanguage } from '../../../shared/hooks/useAppState';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { PlantThumbnail } from '../../../shared/ui/PlantImage';
import { Tick } from '../../../shared/ui/Tick';
import type { PlantFieldsProps } from '../plantForm';

export function SpeciesField({ control }: PlantFieldsProps): ReactElement {
  const { t } = useTranslation('plant');
  const language = useLanguage();
  const fieldStyles = useFieldStyles();
  const { field } = useController({ control, name: 'speciesId' });
  const [isOpen, setIsOpen] = useState(false);
  const name = getSpeciesProfile(field.value).name[language];
  return (
    <>
      <Field label={t('form.species')}>
        <ListRow
          title={name}
          aria-label={`${t('form.species')}, ${name}`}
          leading={
            <PlantThumbnail
              plant={{ speciesId: field.value, photoUri: null }}
            />
          }
          trailing={<Icon name="chevron-down" color="secondaryText" />}
          onPress={() => setIsOpen(true)}
          style={[fieldStyles.box, styles.row]}
        />
      </Field>
      {field.value === 'other' && (
        <FormTextField
          control={control}
          name="speciesName"
          label={t('form.speciesName')}
          placeholder={t('form.speciesNamePlaceholder')}
        />
      )}
      {isOpen && (
        <ModalFrame title={t('form.species')} onClose={() => setIsOpen(false)}>
          {PLANT_SPECIES_IDS.map(speciesId => (
            <ListRow
              key={speciesId}
              role="radio"
              aria-checked={speciesId === field.value}
              title={getSpeciesProfile(speciesId).name[language]}
              detail={findSpecies(speciesId)?.latinName ?? t('form.otherHint')}
              leading={<PlantThumbnail plant={{ speciesId, photoUri: null }} />}
              trailing={<Tick isChecked={speciesId === field.value} />}
              onPress={() => {
                field.onChange(speciesId);
                setIsOpen(false);
              }}
            />
          ))}
        </ModalFrame>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { padding: 4, paddingRight: 12 } });
