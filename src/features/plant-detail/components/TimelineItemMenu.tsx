import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCareEvents } from '../../../data/careLog';
import { deleteDiaryEntry } from '../../../data/diaryEditing';
import type { TimelineItem } from '../../../data/timeline';
import type { Plant } from '../../../domain/plant';
import { joinDetails } from '../../../i18n/formatters';
import { useFormatters } from '../../../shared/hooks/useFormatters';
import { useWrite } from '../../../shared/hooks/useWrite';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { ConfirmModal } from '../../../shared/ui/ConfirmModal';
import { MenuRow } from '../../../shared/ui/MenuModal';
import { ModalFrame } from '../../../shared/ui/ModalFrame';
import { CareEventModal } from './CareEventModal';

interface Props {
  plant: Plant;
  item: TimelineItem;
  onClose: () => void;
}

export function TimelineItemMenu({
  plant,
  item,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const { formatRelativeDate } = useFormatters();
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const [step, setStep] = useState<'menu' | 'edit' | 'delete'>('menu');
  const name =
    item.kind === 'event'
      ? t(`common:care.done.${item.event.type}`)
      : t('timeline.diary');

  function openScreen(route: 'DiaryEntry' | 'PhotoViewer'): void {
    onClose();
    navigation.navigate(route, { plantId: plant.id, entryId: item.id });
  }

  async function deleteItem(): Promise<void> {
    await runWrite(services =>
      item.kind === 'event'
        ? deleteCareEvents(services, [item.event])
        : deleteDiaryEntry(services, item.entry),
    );
    onClose();
  }

  if (step === 'edit' && item.kind === 'event') {
    return (
      <CareEventModal plant={plant} event={item.event} onClose={onClose} />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmModal
        title={t('timeline.deleteQuestion')}
        message={t(`timeline.deleteMessage.${item.kind}`)}
        confirmLabel={t('common:actions.delete')}
        onConfirm={deleteItem}
        onClose={onClose}
      />
    );
  }
  return (
    <ModalFrame
      title={joinDetails(name, formatRelativeDate(item.date))}
      onClose={onClose}
    >
      {item.kind === 'entry' && item.entry.photoUri !== null && (
        <MenuRow
          icon="image-outline"
          label={t('photos.view')}
          onPress={() => openScreen('PhotoViewer')}
        />
      )}
      <MenuRow
        icon="pencil-outline"
        label={t('common:actions.edit')}
        onPress={() =>
          item.kind === 'event' ? setStep('edit') : openScreen('DiaryEntry')
        }
      />
      <MenuRow
        icon="trash-can-outline"
        label={t('common:actions.delete')}
        isDestructive
        onPress={() => setStep('delete')}
      />
    </ModalFrame>
  );
}
