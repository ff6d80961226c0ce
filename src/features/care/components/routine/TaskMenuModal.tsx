import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteCustomTask } from '../../../../data/routineEditing';
import type { RoutineItem } from '../../../../domain/routine';
import { useSnackbar } from '../../../../shared/hooks/useSnackbar';
import { useWrite } from '../../../../shared/hooks/useWrite';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import type { IconName } from '../../../../shared/ui/Icon';
import { type MenuItem, MenuModal } from '../../../../shared/ui/MenuModal';
import type { TaskMove } from '../../hooks/useTaskOrder';
import { useTaskText } from '../../hooks/useTaskText';

const MOVE_ICONS: Record<TaskMove, IconName> = {
  top: 'arrow-collapse-up',
  up: 'arrow-up',
  down: 'arrow-down',
  bottom: 'arrow-collapse-down',
};

interface Props {
  item: RoutineItem;
  index: number;
  itemCount: number;
  onMove: (taskId: string, move: TaskMove) => void;
  onRename: (task: { id: string; title: string }) => void;
  onClose: () => void;
}

export function TaskMenuModal({
  item,
  index,
  itemCount,
  onMove,
  onRename,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const showSnackbar = useSnackbar();
  const { title } = useTaskText(item);

  function createMoveItem(move: TaskMove): MenuItem {
    return {
      icon: MOVE_ICONS[move],
      label: t(`routine.move.${move}`),
      onPress: () => onMove(item.id, move),
    };
  }

  function removeTask(): void {
    runWrite(async services => {
      const undo = await deleteCustomTask(services, item.id);
      showSnackbar({ text: t('routine.removed'), undo });
    });
  }

  return (
    <MenuModal
      title={title}
      onClose={onClose}
      items={[
        index > 1 && createMoveItem('top'),
        index > 0 && createMoveItem('up'),
        index < itemCount - 1 && createMoveItem('down'),
        index < itemCount - 2 && createMoveItem('bottom'),
        'plant' in item && {
          icon: 'sprout-outline',
          label: t('routine.openPlant'),
          onPress: () =>
            navigation.navigate('PlantDetail', { plantId: item.plant.id }),
        },
        item.source === 'airing' && {
          icon: 'weather-windy',
          label: t('routine.openAiring'),
          onPress: () => navigation.navigate('Ventilation'),
        },
        item.source === 'custom' && {
          icon: 'pencil-outline',
          label: t('routine.rename'),
          onPress: () => onRename(item),
        },
        item.source === 'custom' && {
          icon: 'trash-can-outline',
          label: t('routine.remove'),
          isDestructive: true,
          onPress: removeTask,
        },
      ]}
    />
  );
}
