import type { RoutineTask } from '../../domain/routine';
import type { Table } from './table';

export const ROUTINE_TASKS_TABLE: Table<RoutineTask> = {
  name: 'routine_tasks',
  columns: {
    id: 'id',
    date: 'date',
    title: 'title',
    plantId: 'plant_id',
    airingWindowId: 'airing_window_id',
    source: 'source',
    order: 'sort_order',
    done: 'done',
  },
};
