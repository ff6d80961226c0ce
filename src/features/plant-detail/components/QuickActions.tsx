import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GardenPlant } from '../../../domain/plant';
import { isCareDue, isWateringPostponed } from '../../../domain/schedule';
import { useScheduleContext } from '../../../shared/hooks/useAppState';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { Row } from '../../../shared/ui/Layout';
import { PostponeModal } from './PostponeModal';

export function QuickActions({ plant }: { plant: GardenPlant }): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const { logCare } = useCareActions();
  const navigation = useAppNavigation();
  const context = useScheduleContext();
  const [isPostponing, setIsPostponing] = useState(false);
  const isPostponed = isWateringPostponed(plant.care, context);
  return (
    <Row isWrapping gap={8}>
      <Button
        label={t('common:care.done.water')}
        onPress={() => logCare(plant, { type: 'water' })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label={t('common:care.done.fertilise')}
        onPress={() => logCare(plant, { type: 'fertilise' })}
        style={styles.button}
      />
      <Button
        variant="secondary"
        label={t('diary.add')}
        onPress={() => navigation.navigate('DiaryEntry', { plantId: plant.id })}
        style={styles.button}
      />
      {(isPostponed || isCareDue('water', plant.care, context)) && (
        <Button
          variant="secondary"
          icon="calendar-clock-outline"
          label={t(isPostponed ? 'postpone.change' : 'postpone.open')}
          onPress={() => setIsPostponing(true)}
          style={styles.button}
        />
      )}
      {isPostponing && (
        <PostponeModal plant={plant} onClose={() => setIsPostponing(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 6 },
});
