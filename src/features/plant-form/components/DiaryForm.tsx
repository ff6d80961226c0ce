import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  createDiaryEntry,
  deleteDiaryEntry,
  type DiaryInput,
  updateDiaryEntry,
} from '../../../data/diaryEditing';
import type { DiaryEntry, Plant } from '../../../domain/plant';
import type { Services } from '../../../services';
import {
  FormDateField,
  FormTextField,
} from '../../../shared/forms/controlledFields';
import { useFieldSchemas } from '../../../shared/forms/useFieldSchemas';
import { useToday } from '../../../shared/hooks/useAppState';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Card } from '../../../shared/ui/Card';
import { Column, Row } from '../../../shared/ui/Layout';
import { PlantThumbnail } from '../../../shared/ui/PlantImage';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import {
  createDiarySchema,
  type DiaryFormInput,
  getDiaryFormValues,
} from '../diaryForm';
import { FormScreen } from './FormScreen';
import { PhotoField } from './PhotoField';

export interface DiaryFormProps {
  plant: Plant;
  entry: DiaryEntry | null;
  draft?: Record<string, string>;
}

export function DiaryForm({
  plant,
  entry,
  draft,
}: DiaryFormProps): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const form = useForm<DiaryFormInput, unknown, DiaryInput>({
    resolver: zodResolver(
      createDiarySchema(useFieldSchemas(), t('diary.empty')),
    ),
    defaultValues: getDiaryFormValues(entry, today),
  });
  const { control } = form;

  async function saveEntry(
    services: Services,
    input: DiaryInput,
  ): Promise<void> {
    if (entry) {
      return updateDiaryEntry(services, entry, input);
    }
    const newEntry = await createDiaryEntry(services, plant.id, input);
    showSnackbar({
      text: t('diary.saved'),
      undo: () => deleteDiaryEntry(services, newEntry),
    });
  }

  return (
    <FormScreen
      title={t('diary.title')}
      form={form}
      draft={draft}
      save={saveEntry}
      onSaved={() => navigation.goBack()}
    >
      <Card>
        <Row>
          <PlantThumbnail plant={plant} />
          <Column isFlexible>
            <SectionHeader title={plant.nickname} />
          </Column>
        </Row>
        <FormDateField
          control={control}
          name="on"
          label={t('date')}
          maximumDate={today}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('diary.text')}
          placeholder={t('diary.textPlaceholder')}
          multiline
        />
        <FormTextField
          control={control}
          name="heightCm"
          label={t('diary.height')}
          suffix={t('units.cm')}
          inputMode="decimal"
        />
        <PhotoField
          speciesId={plant.speciesId}
          draftTarget={{
            name: 'DiaryEntry',
            params: { plantId: plant.id, entryId: entry?.id },
          }}
        />
      </Card>
    </FormScreen>
  );
}
