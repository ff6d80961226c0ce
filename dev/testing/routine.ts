import { listPlants } from '../../src/data/repositories/plants';
import { syncRoutineTasks } from '../../src/data/routineLoading';
import { loadScheduleContext } from '../../src/data/scheduleContext';
import {
  buildRoutineItems,
  listCareCandidates,
  type RoutineItem,
} from '../../src/domain/routine';
import type { Services } from '../../src/services';

/** The steps of `useRoutine`, without React. */
export async function loadRoutine(services: Services): Promise<RoutineItem[]> {
  const context = await loadScheduleContext(services);
  const plants = await listPlants(services.database, context.date);
  const candidates = listCareCandidates(plants, context);
  const routine = await syncRoutineTasks(
    services.database,
    candidates,
    context,
  );
  return buildRoutineItems(routine, plants, context);
}
