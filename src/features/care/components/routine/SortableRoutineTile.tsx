import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Sortable from 'react-native-sortables';
import type { RoutineItem } from '../../../../domain/routine';
import { TOUCH_TARGET } from '../../../../shared/theme';
import { Icon } from '../../../../shared/ui/Icon';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { TaskMove } from '../../hooks/useTaskOrder';
import { useTaskText } from '../../hooks/useTaskText';
import { RoutineTile } from './RoutineTile';

/** Below this width, in units of the text size, the picture would leave too little room for the title. */
const MIN_PICTURE_WIDTH = 350;

const ACCESSIBILITY_MOVES = ['up', 'down'] as const;

interface Props {
  item: RoutineItem;
  onToggle: (item: RoutineItem) => void;
  onMove: (taskId: string, move: TaskMove) => void;
  onOpenMenu: (taskId: string) => void;
}

export const SortableRoutineTile = memo(function SortableTile({
  item,
  onToggle,
  onMove,
  onOpenMenu,
}: Props) {
  const { t } = useTranslation('care');
  const { width, fontScale } = useWindowDimensions();
  const { title } = useTaskText(item);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const move = ACCESSIBILITY_MOVES.find(
      name => name === nativeEvent.actionName,
    );
    if (move) {
      onMove(item.id, move);
    }
  }

  return (
    <RoutineTile
      item={item}
      hasPicture={width / fontScale >= MIN_PICTURE_WIDTH}
      onToggle={onToggle}
      accessibilityActions={ACCESSIBILITY_MOVES.map(name => ({
        name,
        label: t(`routine.move.${name}`),
      }))}
      onAccessibilityAction={handleAccessibilityAction}
      handle={
        <Sortable.Handle style={styles.handle}>
          <View testID="drag-handle">
            <Icon name="drag-vertical" color="secondaryText" />
          </View>
        </Sortable.Handle>
      }
      accessory={
        <IconButton
          icon="dots-vertical"
          color="secondaryText"
          accessibilityLabel={t('routine.options', { title })}
          onPress={() => onOpenMenu(item.id)}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  // The touch target overlaps the start of the row, which keeps more width for the title.
  handle: {
    zIndex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    marginRight: -14,
    paddingLeft: 7,
  },
});
