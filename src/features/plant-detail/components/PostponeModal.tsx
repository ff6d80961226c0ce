import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/calendarDate';
import { NUMBER_LIMITS } from '../../../domain/limits';
import type { Plant } from '../../../domain/plant';
import { DEFAULT_POSTPONEMENT_DAYS } from '../../../domain/schedule';
import { DateField } from '../../../shared/forms/PickerField';
import { useToday } from '../../../shared/hooks/useAppState';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { Button } from '../../../shared/ui/Button';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { Text } from '../../../shared/ui/Text';

interface Props {
  plant: Plant;
  onClose: () => void;
}

export function PostponeModal({ plant, onClose }: Props): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const { postponeWatering } = useCareActions();
  const today = useToday();
  const [date, setDate] = useState(addDays(today, DEFAULT_POSTPONEMENT_DAYS));

  async function confirmPostponement(): Promise<void> {
    if (await postponeWatering(plant, date)) {
      onClose();
    }
  }

  return (
    <ModalFrame title={t('common:care.stillDamp')} onClose={onClose}>
      <Text color="secondaryText">{t('postpone.message')}</Text>
      <DateField
        label={t('postpone.date')}
        value={date}
        minimumDate={addDays(today, 1)}
        maximumDate={addDays(today, NUMBER_LIMITS.intervalDays.max)}
        onChange={setDate}
      />
      <Button label={t('postpone.confirm')} onPress={confirmPostponement} />
    </ModalFrame>
  );
}
