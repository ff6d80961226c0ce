import { useCallback } from 'react';
import { updateTask } from '../../../data/routineEditing';
import type { RoutineItem } from '../../../domain/routine';
import { useCareActions } from '../../../shared/hooks/useCareActions';
import { useWrite } from '../../../shared/hooks/useWrite';

/** Returns a function that ticks or unticks an item. For care, that logs or removes today's event. */
export function useTaskToggle(): (item: RoutineItem) => Promise<boolean> {
  const careActions = useCareActions();
  const runWrite = useWrite();
  return useCallback(
    item => {
      if (item.source === 'water' || item.source === 'fertilise') {
        return item.isDone
          ? careActions.removeTodaysCare(item.plant, item.source)
          : careActions.logCare(item.plant, { type: item.source });
      }
      return runWrite(async services => {
        await updateTask(services, item.id, { done: !item.isDone });
        if (!item.isDone) {
          services.device.triggerHapticTick();
        }
      });
    },
    [careActions, runWrite],
  );
}
