import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { saveTaskOrder } from '../../../data/routineEditing';
import { moveTaskId, type RoutineItem } from '../../../domain/routine';
import { useToday } from '../../../shared/hooks/useAppState';
import { useWrite } from '../../../shared/hooks/useWrite';

export type TaskMove = 'top' | 'up' | 'down' | 'bottom';

interface TaskOrder {
  /** Resolves to whether the order was saved. */
  saveOrder(orderedIds: readonly string[]): Promise<boolean>;
  moveTask(taskId: string, move: TaskMove): Promise<void>;
}

/** The returned functions keep their identity when `items` changes, so that rows do not re-render. */
export function useTaskOrder(items: readonly RoutineItem[]): TaskOrder {
  const { t } = useTranslation('care');
  const today = useToday();
  const runWrite = useWrite();
  const itemsRef = useRef(items);
  useEffect(() => {
    itemsRef.current = items;
  }, [items]);

  return useMemo(() => {
    function saveOrder(orderedIds: readonly string[]): Promise<boolean> {
      return runWrite(services => saveTaskOrder(services, today, orderedIds));
    }

    async function moveTask(taskId: string, move: TaskMove): Promise<void> {
      const ids = itemsRef.current.map(item => item.id);
      const index = ids.indexOf(taskId);
      const toIndex = {
        top: 0,
        up: Math.max(0, index - 1),
        down: Math.min(ids.length - 1, index + 1),
        bottom: ids.length - 1,
      }[move];
      if (await saveOrder(moveTaskId(ids, taskId, toIndex))) {
        AccessibilityInfo.announceForAccessibility(
          t('routine.moved', { position: toIndex + 1, total: ids.length }),
        );
      }
    }

    return { saveOrder, moveTask };
  }, [runWrite, t, today]);
}
