import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  type CareInput,
  isDuplicateCare,
  updateCareEvent,
} from '../../../data/careLog';
import { toCalendarDate } from '../../../domain/calendarDate';
import { TEXT_LIMITS } from '../../../domain/limits';
import { CARE_TYPES, type CareEvent, type Plant } from '../../../domain/plant';
import {
  FormDateField,
  FormTextField,
} from '../../../shared/forms/controlledFields';
import { FormModal } from '../../../shared/forms/discardGuards';
import { useFieldSchemas } from '../../../shared/forms/useFieldSchemas';
import { useToday } from '../../../shared/hooks/useAppState';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { useWrite } from '../../../shared/hooks/useWrite';
import { Button } from '../../../shared/ui/Button';
import { ChipGroup } from '../../../shared/ui/Chip';

type CareValues = Required<CareInput>;

interface Props {
  plant: Plant;
  /** The event to edit; without it, the modal logs a new one. */
  event?: CareEvent;
  onClose: () => void;
}

export function CareEventModal({ plant, event, onClose }: Props): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const { logCare } = useCareActions();
  const runWrite = useWrite();
  const fields = useFieldSchemas();
  const today = useToday();
  const { control, formState, handleSubmit, setError } = useForm<CareValues>({
    resolver: zodResolver(
      z.object({
        type: z.enum(CARE_TYPES),
        date: fields.pastDate(),
        note: fields.text(TEXT_LIMITS.careNote),
      }),
    ),
    defaultValues: {
      type: event?.type ?? 'water',
      date: event ? toCalendarDate(event.at) : today,
      note: event?.note ?? '',
    },
  });
  const { field: typeField } = useController({ control, name: 'type' });

  const saveEvent = handleSubmit(values =>
    runWrite(async services => {
      if (await isDuplicateCare(services, plant.id, values, event)) {
        setError('date', { message: t('event.duplicate') });
      } else if (event) {
        await updateCareEvent(services, event, values);
        onClose();
      } else if (await logCare(plant, values)) {
        onClose();
      }
    }),
  );

  return (
    <FormModal
      title={t(event ? 'event.editTitle' : 'event.newTitle')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <ChipGroup
        accessibilityLabel={t('event.type')}
        options={CARE_TYPES.map(value => ({
          value,
          label: t(`common:care.done.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormDateField
        control={control}
        name="date"
        label={t('date')}
        maximumDate={today}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('event.note')}
        multiline
      />
      <Button
        label={t('common:actions.save')}
        isBusy={formState.isSubmitting}
        onPress={saveEvent}
      />
    </FormModal>
  );
}
