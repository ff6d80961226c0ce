import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';
import type { RoutineItem } from '../../../../domain/routine';
import {
  useBottomInset,
  useContentStyle,
} from '../../../../shared/hooks/useLayout';
import { useServices } from '../../../../shared/hooks/useServices';
import { Button } from '../../../../shared/ui/Button';
import { FAB_CLEARANCE } from '../../../../shared/ui/Fab';
import { useProgressiveCount } from '../../hooks/useProgressiveCount';
import type { TaskMove } from '../../hooks/useTaskOrder';
import { useTaskToggle } from '../../hooks/useTaskToggle';
import { SortableRoutineTile } from './SortableRoutineTile';

/** The sortable grid is not virtualised, so rows beyond a page mount on request. */
const PAGE_SIZE = 100;

interface Props {
  items: readonly RoutineItem[];
  header: ReactNode;
  /** Resolves to whether the order was saved. */
  onReorder: (orderedIds: readonly string[]) => Promise<boolean>;
  onMove: (taskId: string, move: TaskMove) => void;
  onOpenMenu: (taskId: string) => void;
}

export function RoutineList({
  items,
  header,
  onReorder,
  onMove,
  onOpenMenu,
}: Props): ReactElement {
  const { t } = useTranslation('care');
  const { device } = useServices();
  const contentStyle = useContentStyle();
  const paddingBottom = useBottomInset() + FAB_CLEARANCE;
  const toggleTask = useTaskToggle();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isDragging, setIsDragging] = useState(false);
  const [failedSaveCount, setFailedSaveCount] = useState(0);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const rowCount = useProgressiveCount(
    Math.min(items.length, rowLimit),
    isDragging,
  );
  const rows = useMemo(() => items.slice(0, rowCount), [items, rowCount]);

  const renderItem = useCallback<SortableGridRenderItem<RoutineItem>>(
    ({ item }) => (
      <SortableRoutineTile
        item={item}
        onToggle={toggleTask}
        onMove={onMove}
        onOpenMenu={onOpenMenu}
      />
    ),
    [onMove, onOpenMenu, toggleTask],
  );

  function handleDragStart(): void {
    device.triggerHapticTick();
    setIsDragging(true);
  }

  async function handleDragEnd({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<RoutineItem>): Promise<void> {
    if (
      fromIndex !== toIndex &&
      !(await onReorder(data.map(item => item.id)))
    ) {
      setFailedSaveCount(count => count + 1);
    }
    setIsDragging(false);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={[contentStyle, { paddingBottom }]}
    >
      {header}
      <Sortable.Grid
        // The grid keeps a dragged order by itself, so a failed save remounts it with the stored one.
        key={failedSaveCount}
        data={rows}
        renderItem={renderItem}
        rowGap={10}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.03}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        scrollableRef={scrollRef}
        onDragStart={handleDragStart}
        onDragEnd={handleDragEnd}
      />
      {rowCount === rowLimit && items.length > rowLimit && (
        <Button
          label={t('routine.showMore', { remaining: items.length - rowLimit })}
          variant="surface"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Animated.ScrollView>
  );
}
