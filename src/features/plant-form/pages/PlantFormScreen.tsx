import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createPlant, updatePlant } from '../../../data/plantEditing';
import type { Services } from '../../../services';
import { FormTextField } from '../../../shared/forms/controlledFields';
import { useFieldSchemas } from '../../../shared/forms/useFieldSchemas';
import { usePlant, useToday } from '../../../shared/hooks/useAppState';
import {
  type ScreenProps,
  useAppNavigation,
} from '../../../shared/navigation/routes';
import { Card } from '../../../shared/ui/Card';
import { CareFields } from '../components/CareFields';
import { FormScreen } from '../components/FormScreen';
import { LocationField } from '../components/LocationField';
import { PhotoField } from '../components/PhotoField';
import { SpeciesField } from '../components/SpeciesField';
import {
  createPlantSchema,
  getPlantFormValues,
  type PlantFormInput,
  type PlantFormOutput,
} from '../plantForm';

export function PlantFormScreen({
  route: { params },
}: ScreenProps<'PlantForm'>): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useAppNavigation();
  const plant = usePlant(params?.plantId);
  const form = useForm<PlantFormInput, unknown, PlantFormOutput>({
    resolver: zodResolver(createPlantSchema(useFieldSchemas())),
    defaultValues: getPlantFormValues(plant, useToday(), params?.speciesId),
  });
  const { control } = form;
  const speciesId = useWatch({ control, name: 'speciesId' });

  async function savePlant(
    services: Services,
    { lastWateredOn, ...input }: PlantFormOutput,
  ): Promise<string> {
    if (plant === null) {
      return createPlant(services, input, lastWateredOn);
    }
    await updatePlant(services, plant.id, input);
    return plant.id;
  }

  function openNewPlant(plantId: string): void {
    // Whatever opened the form, Back from the new plant leads to the unfiltered Garden.
    const routes = [
      { name: 'Garden' },
      { name: 'PlantDetail', params: { plantId } },
    ];
    navigation.popTo('Tabs', {
      screen: 'GardenTab',
      params: { state: { routes } },
    });
  }

  return (
    <FormScreen
      title={t(plant ? 'form.editTitle' : 'form.newTitle')}
      form={form}
      draft={params?.draft}
      save={savePlant}
      onSaved={plant ? () => navigation.goBack() : openNewPlant}
    >
      <Card>
        <FormTextField
          control={control}
          name="nickname"
          label={t('form.nickname')}
          placeholder={t('form.nicknamePlaceholder')}
          autoFocus={plant === null}
          autoCapitalize="words"
        />
        <SpeciesField control={control} />
        <LocationField control={control} />
        <PhotoField
          speciesId={speciesId}
          draftTarget={{ name: 'PlantForm', params: { plantId: plant?.id } }}
        />
      </Card>
      <CareFields control={control} isNewPlant={plant === null} />
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label={t('form.notes')}
          placeholder={t('form.notesPlaceholder')}
          multiline
        />
      </Card>
    </FormScreen>
  );
}
