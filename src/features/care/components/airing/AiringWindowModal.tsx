import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { clockTimeSchema } from '../../../../data/settings';
import {
  type AiringWindow,
  findOverlappingWindow,
  getEndTime,
  suggestAiringWindow,
} from '../../../../domain/airing';
import { NUMBER_LIMITS } from '../../../../domain/limits';
import { FormTextField } from '../../../../shared/forms/controlledFields';
import { FormModal } from '../../../../shared/forms/discardGuards';
import { TimeField } from '../../../../shared/forms/PickerField';
import { useFieldSchemas } from '../../../../shared/forms/useFieldSchemas';
import { Button } from '../../../../shared/ui/Button';
import { ToggleRow } from '../../../../shared/ui/ToggleRow';
import { useAiringActions } from '../../hooks/useAiringActions';

interface Props {
  /** The window to edit; none adds a window. */
  airingWindow?: AiringWindow;
  airingWindows: readonly AiringWindow[];
  onClose: () => void;
}

export function AiringWindowModal({
  airingWindow,
  airingWindows,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const schemas = useFieldSchemas();
  const { saveWindow, deleteWindow } = useAiringActions();
  const otherWindows = airingWindows.filter(
    ({ id }) => id !== airingWindow?.id,
  );
  const { startTime, minutes, remind } =
    airingWindow ?? suggestAiringWindow(airingWindows);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(
      z.object({
        startTime: clockTimeSchema,
        minutes: schemas.integer(NUMBER_LIMITS.airingMinutes),
        remind: z.boolean(),
      }),
    ),
    defaultValues: { startTime, minutes: String(minutes), remind },
  });

  const submitWindow = handleSubmit(async input => {
    const overlap = findOverlappingWindow(input, otherWindows);
    if (overlap) {
      setError('startTime', {
        message: t('airing.overlap', {
          start: overlap.startTime,
          end: getEndTime(overlap),
        }),
      });
    } else if (await saveWindow(airingWindow?.id, input)) {
      onClose();
    }
  });

  return (
    <FormModal
      title={t(airingWindow ? 'airing.edit' : 'airing.add')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <Controller
        control={control}
        name="startTime"
        render={({ field, fieldState }) => (
          <TimeField
            label={t('airing.startTime')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="minutes"
        label={t('airing.duration')}
        hint={t('airing.durationHint', NUMBER_LIMITS.airingMinutes)}
        suffix={t('units.minute')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="remind"
        render={({ field }) => (
          <ToggleRow
            title={t('airing.remind')}
            detail={t('airing.remindHint')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={t('common:actions.save')}
        isBusy={formState.isSubmitting}
        onPress={submitWindow}
      />
      {airingWindow && (
        <Button
          label={t('common:actions.delete')}
          variant="plainDanger"
          onPress={() => {
            onClose();
            deleteWindow(airingWindow);
          }}
        />
      )}
    </FormModal>
  );
}
