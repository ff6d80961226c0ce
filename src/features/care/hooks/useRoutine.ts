import { replaceEqualDeep, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { syncRoutineTasks } from '../../../data/routineLoading';
import {
  buildRoutineItems,
  listCareCandidates,
  type RoutineItem,
} from '../../../domain/routine';
import {
  useAllPlants,
  useScheduleContext,
} from '../../../shared/hooks/useAppState';
import { useDatabaseQuery } from '../../../shared/hooks/useDatabaseQuery';

interface Routine {
  /** Undefined until today's tasks are read. An unchanged item keeps its identity. */
  items: readonly RoutineItem[] | undefined;
  query: UseQueryResult<unknown>;
}

/** Today's routine. Reading it also stores the tasks that have become due. */
export function useRoutine(): Routine {
  const plants = useAllPlants();
  const context = useScheduleContext();
  const candidates = useMemo(
    () => listCareCandidates(plants, context),
    [plants, context],
  );
  // The candidates can change without a write, such as with the weather, so they are part of the key.
  const candidateKey = candidates
    .map(({ type, plant }) => `${type}:${plant.id}`)
    .join();
  const query = useDatabaseQuery(
    ['routine', context.date, candidateKey],
    database => syncRoutineTasks(database, candidates, context),
  );

  const routine = query.data?.date === context.date ? query.data : undefined;
  const itemsRef = useRef<RoutineItem[] | undefined>(undefined);
  const items = useMemo(() => {
    itemsRef.current = replaceEqualDeep(
      itemsRef.current,
      routine && buildRoutineItems(routine, plants, context),
    );
    return itemsRef.current;
  }, [routine, plants, context]);

  return { items, query };
}
