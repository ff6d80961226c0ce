import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  archivePlant,
  deletePlant,
  unarchivePlant,
} from '../../../data/plantEditing';
import {
  ARCHIVE_REASONS,
  type ArchiveReason,
  type Plant,
} from '../../../domain/plant';
import { useSnackbar } from '../../../shared/hooks/useSnackbar';
import { useWrite } from '../../../shared/hooks/useWrite';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { ConfirmModal } from '../../../shared/ui/ConfirmModal';
import { IconButton } from '../../../shared/ui/IconButton';
import { MenuModal } from '../../../shared/ui/MenuModal';

interface ModalProps {
  plant: Plant;
  onClose: () => void;
}

const REASON_ICONS = { died: 'leaf-off', givenAway: 'gift-outline' } as const;

function ArchiveModal({ plant, onClose }: ModalProps): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const showSnackbar = useSnackbar();
  const runWrite = useWrite();
  const { id, nickname } = plant;

  function archiveWithReason(reason: ArchiveReason): void {
    runWrite(async services => {
      await archivePlant(services, id, reason);
      showSnackbar({
        text: t('archive.done', { nickname }),
        undo: () => unarchivePlant(services, id),
      });
    });
  }

  return (
    <MenuModal
      title={t('archive.question', { nickname })}
      onClose={onClose}
      items={ARCHIVE_REASONS.map(reason => ({
        icon: REASON_ICONS[reason],
        label: t(`common:archiveReasons.${reason}`),
        onPress: () => archiveWithReason(reason),
      }))}
    />
  );
}

function DeleteModal({ plant, onClose }: ModalProps): ReactElement {
  const { t } = useTranslation(['plant', 'common']);
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  return (
    <ConfirmModal
      title={t('delete.question', { nickname: plant.nickname })}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        navigation.goBack();
        runWrite(services => deletePlant(services, plant.id));
      }}
    />
  );
}

export function PlantMenu({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation('plant');
  const navigation = useAppNavigation();
  const [modal, setModal] = useState<'menu' | 'archive' | 'delete' | null>(
    null,
  );
  const closeModal = (): void => setModal(null);
  const { id: plantId, speciesId } = plant;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        fill="raised"
        accessibilityLabel={t('menu.open')}
        onPress={() => setModal('menu')}
      />
      {modal === 'menu' && (
        <MenuModal
          title={plant.nickname}
          onClose={closeModal}
          items={[
            {
              icon: 'pencil-outline',
              label: t('form.editTitle'),
              onPress: () => navigation.navigate('PlantForm', { plantId }),
            },
            speciesId !== 'other' && {
              icon: 'leaf-circle-outline',
              label: t('menu.species'),
              onPress: () =>
                navigation.navigate('SpeciesDetail', { speciesId }),
            },
            plant.archivedAt === null && {
              icon: 'archive-outline',
              label: t('menu.archive'),
              detail: t('menu.archiveDetail'),
              onPress: () => setModal('archive'),
            },
            {
              icon: 'trash-can-outline',
              label: t('menu.delete'),
              isDestructive: true,
              onPress: () => setModal('delete'),
            },
          ]}
        />
      )}
      {modal === 'archive' && (
        <ArchiveModal plant={plant} onClose={closeModal} />
      )}
      {modal === 'delete' && <DeleteModal plant={plant} onClose={closeModal} />}
    </>
  );
}
