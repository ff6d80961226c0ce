import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { addCustomTask, updateTask } from '../../../../data/routineEditing';
import { TEXT_LIMITS } from '../../../../domain/limits';
import { FormTextField } from '../../../../shared/forms/controlledFields';
import { FormModal } from '../../../../shared/forms/discardGuards';
import { useFieldSchemas } from '../../../../shared/forms/useFieldSchemas';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { useWrite } from '../../../../shared/hooks/useWrite';
import { Button } from '../../../../shared/ui/Button';
import { Chip, ChipRow } from '../../../../shared/ui/Chip';

const SUGGESTIONS = [
  'wipeLeaves',
  'turnPots',
  'checkPests',
  'emptySaucers',
] as const;

interface Props {
  /** The task to rename; none adds a task. */
  task?: { id: string; title: string };
  onClose: () => void;
}

export function CustomTaskModal({ task, onClose }: Props): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const schemas = useFieldSchemas();
  const runWrite = useWrite();
  const showSnackbar = useSnackbar();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(
      z.object({ title: schemas.requiredText(TEXT_LIMITS.taskTitle) }),
    ),
    defaultValues: { title: task?.title ?? '' },
  });

  const saveTask = handleSubmit(({ title }) =>
    runWrite(async services => {
      if (task) {
        await updateTask(services, task.id, { title });
      } else {
        await addCustomTask(services, title);
        showSnackbar({ text: t('routine.added') });
      }
      onClose();
    }),
  );

  return (
    <FormModal
      title={t(task ? 'routine.rename' : 'routine.add')}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('routine.taskLabel')}
        hint={t('routine.taskHint')}
        autoFocus={task !== undefined}
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : () => saveTask()}
      />
      {!task && (
        <ChipRow>
          {SUGGESTIONS.map(suggestion => {
            const label = t(`routine.suggestions.${suggestion}`);
            return (
              <Chip
                key={suggestion}
                label={label}
                onPress={() =>
                  setValue('title', label, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            );
          })}
        </ChipRow>
      )}
      <Button
        label={t('common:actions.save')}
        isBusy={formState.isSubmitting}
        onPress={saveTask}
      />
    </FormModal>
  );
}
