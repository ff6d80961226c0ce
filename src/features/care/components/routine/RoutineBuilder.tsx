import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutineItem } from '../../../../domain/routine';
import { useToday } from '../../../../shared/hooks/useAppState';
import { useFormatters } from '../../../../shared/hooks/useFormatters';
import { Card } from '../../../../shared/ui/Card';
import { SectionHeader } from '../../../../shared/ui/SectionHeader';
import { useTaskOrder } from '../../hooks/useTaskOrder';
import { CustomTaskModal } from './CustomTaskModal';
import { RoutineList } from './RoutineList';
import { RoutineProgressBar, RoutineProgressLabel } from './RoutineProgress';
import { TaskMenuModal } from './TaskMenuModal';

interface Props {
  items: readonly RoutineItem[];
}

function RoutineSummary({ items }: Props): ReactElement {
  const { t } = useTranslation('care');
  const { formatDate } = useFormatters();
  const today = useToday();
  return (
    <Card>
      <SectionHeader
        title={
          items.every(item => item.isDone)
            ? t('routine.allDone.title')
            : formatDate(today, 'weekdayLong')
        }
      >
        <RoutineProgressLabel items={items} />
      </SectionHeader>
      <RoutineProgressBar items={items} />
    </Card>
  );
}

/** The sortable list of at least one task, with each task's menu. */
export function RoutineBuilder({ items }: Props): ReactElement {
  const { saveOrder, moveTask } = useTaskOrder(items);
  const [menuTaskId, setMenuTaskId] = useState<string | null>(null);
  const [renamedTask, setRenamedTask] = useState<{
    id: string;
    title: string;
  } | null>(null);
  const menuIndex = items.findIndex(item => item.id === menuTaskId);
  const menuItem = items[menuIndex];
  return (
    <>
      <RoutineList
        items={items}
        header={<RoutineSummary items={items} />}
        onReorder={saveOrder}
        onMove={moveTask}
        onOpenMenu={setMenuTaskId}
      />
      {menuItem && (
        <TaskMenuModal
          item={menuItem}
          index={menuIndex}
          itemCount={items.length}
          onMove={moveTask}
          onRename={setRenamedTask}
          onClose={() => setMenuTaskId(null)}
        />
      )}
      {renamedTask && (
        <CustomTaskModal
          task={renamedTask}
          onClose={() => setRenamedTask(null)}
        />
      )}
    </>
  );
}
