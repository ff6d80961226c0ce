import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useActivePlants,
  usePlant,
} from '../../../../shared/hooks/useAppState';
import { useCareActions } from '../../../../shared/hooks/useCareActions';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { Button } from '../../../../shared/ui/Button';
import { Notice } from '../../../../shared/ui/Notice';
import { PlantPicker } from '../subject/SubjectPicker';

interface Props {
  initialPlantId: string | undefined;
  /** The note of the saved event. */
  note: string;
}

export function SaveTreatmentCard({
  initialPlantId,
  note,
}: Props): ReactElement {
  const { t } = useTranslation(['care', 'common']);
  const navigation = useAppNavigation();
  const careActions = useCareActions();
  const [plantId, setPlantId] = useState(initialPlantId);
  const [isSaving, setIsSaving] = useState(false);
  const plant = usePlant(plantId);
  const canSave = useActivePlants().length > 0 || plant !== null;

  async function saveTreatment(): Promise<void> {
    if (plant === null) {
      return;
    }
    setIsSaving(true);
    if (await careActions.logCare(plant, { type: 'treat', note })) {
      navigation.goBack();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Notice
      icon="notebook-edit-outline"
      title={t('pests.record.title')}
      message={t(canSave ? 'pests.record.message' : 'pests.record.noPlants')}
    >
      <PlantPicker plant={plant} fill="raised" onSelect={setPlantId} />
      {canSave ? (
        <Button
          label={t('pests.record.save')}
          isDisabled={plant === null}
          isBusy={isSaving}
          onPress={saveTreatment}
        />
      ) : (
        <Button
          label={t('common:actions.addPlant')}
          icon="plus"
          variant="secondary"
          onPress={() => navigation.navigate('PlantForm')}
        />
      )}
    </Notice>
  );
}
