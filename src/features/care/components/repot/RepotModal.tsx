import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { logRepot } from '../../../../data/repotLog';
import { NUMBER_LIMITS } from '../../../../domain/limits';
import type { GardenPlant } from '../../../../domain/plant';
import { suggestPotDiameter } from '../../../../domain/repotting';
import { FormTextField } from '../../../../shared/forms/controlledFields';
import { FormModal } from '../../../../shared/forms/discardGuards';
import { useFieldSchemas } from '../../../../shared/forms/useFieldSchemas';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { useWrite } from '../../../../shared/hooks/useWrite';
import { Button } from '../../../../shared/ui/Button';

interface Props {
  plant: GardenPlant;
  onSaved: () => void;
  onClose: () => void;
}

export function RepotModal({ plant, onSaved, onClose }: Props): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const schemas = useFieldSchemas();
  const runWrite = useWrite();
  const showSnackbar = useSnackbar();
  const { nickname, potDiameterCm: currentDiameterCm } = plant;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ potDiameterCm: schemas.integer(NUMBER_LIMITS.potDiameterCm) }),
    ),
    defaultValues: {
      potDiameterCm: String(suggestPotDiameter(currentDiameterCm)),
    },
  });

  const saveRepot = handleSubmit(({ potDiameterCm }) =>
    runWrite(async services => {
      const note = t('repot.eventNote', {
        from: currentDiameterCm,
        to: potDiameterCm,
      });
      const undo = await logRepot(services, plant, { potDiameterCm, note });
      services.device.triggerHapticTick();
      showSnackbar({ text: t('common:care.logged.repot', { nickname }), undo });
      onSaved();
      onClose();
    }),
  );

  return (
    <FormModal
      title={t('repot.modalTitle', { nickname })}
      hasChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="potDiameterCm"
        label={t('repot.diameter')}
        hint={t('repot.diameterHint', { diameter: currentDiameterCm })}
        suffix={t('units.centimetre')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Button
        label={t('common:actions.save')}
        isBusy={formState.isSubmitting}
        onPress={saveRepot}
      />
    </FormModal>
  );
}
