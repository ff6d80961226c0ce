import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { insertSampleGarden } from '../../../dev/sampleGardens';
import { createTestServices } from '../../../dev/testing/createTestServices';
import type { GardenPlant } from '../../domain/plant';
import type { RoutineItem } from '../../domain/routine';
import { deleteAiringWindow } from '../airingEditing';
import { logCare, removeCareOnDate } from '../careLog';
import { archivePlant, deletePlant, postponeWatering } from '../plantEditing';
import { listAiringWindows } from '../repositories/airingWindows';
import { listPlants } from '../repositories/plants';
import { listRoutineTasks } from '../repositories/routineTasks';
import {
  addCustomTask,
  deleteCustomTask,
  saveTaskOrder,
  updateTask,
} from '../routineEditing';
import { loadRoutine } from '../../../dev/testing/routine';

const TODAY = '2027-04-12';

let services: FakeServices;

beforeEach(async () => {
  services = await createTestServices();
  await insertSampleGarden(services, 'demo');
});

async function findPlant(nickname: string): Promise<GardenPlant> {
  const plants = await listPlants(services.database, TODAY);
  return plants.find(plant => plant.nickname === nickname)!;
}

function formatItem(item: RoutineItem): string {
  const name =
    'plant' in item
      ? `${item.source} ${item.plant.nickname}`
      : 'title' in item
        ? item.title
        : item.source;
  return item.isDone ? `${name} (done)` : name;
}

async function loadLabels(): Promise<string[]> {
  return (await loadRoutine(services)).map(formatItem);
}

async function loadIds(): Promise<string[]> {
  return (await loadRoutine(services)).map(item => item.id);
}

async function waterPlant(nickname: string): Promise<void> {
  await logCare(services, [(await findPlant(nickname)).id], { type: 'water' });
}

describe('generated tasks', () => {
  it('lists airing first, then the longest overdue watering', async () => {
    expect(await loadLabels()).toEqual([
      'airing',
      'water Big Moss',
      'water Apple',
    ]);
  });

  it('creates no second task on a second load', async () => {
    expect(await loadIds()).toEqual(await loadIds());
  });

  it('lists a due fertilising', async () => {
    services.clock.advanceDays(45);
    expect(await loadLabels()).toContain('fertilise Apple');
  });

  it('ticks a task whose care is logged elsewhere', async () => {
    await loadRoutine(services);
    await waterPlant('Apple');
    expect(await loadLabels()).toContain('water Apple (done)');
  });

  it('shows a due plant as done when it was watered before the first load', async () => {
    await waterPlant('Apple');
    expect(await loadLabels()).toContain('water Apple (done)');
  });

  it('omits a plant that was watered before it was due', async () => {
    await waterPlant('Spike');
    expect((await loadLabels()).join()).not.toContain('Spike');
  });

  it('unticks a task whose event is removed', async () => {
    await waterPlant('Apple');
    await loadRoutine(services);
    await removeCareOnDate(
      services,
      (await findPlant('Apple')).id,
      'water',
      TODAY,
    );
    expect(await loadLabels()).toContain('water Apple');
  });

  it.each<[string, (plant: GardenPlant) => Promise<unknown>]>([
    ['postponed', plant => postponeWatering(services, plant, '2027-04-14')],
    ['archived', plant => archivePlant(services, plant.id, 'died')],
    ['deleted', plant => deletePlant(services, plant.id)],
  ])('hides the open task of a plant that is %s', async (_, changePlant) => {
    await loadRoutine(services);
    await changePlant(await findPlant('Apple'));
    expect(await loadLabels()).toEqual(['airing', 'water Big Moss']);
  });

  it('appends care that becomes due later, keeping order and ticks', async () => {
    const plant = await findPlant('Big Moss');
    const undo = await postponeWatering(services, plant, '2027-04-14');
    const ids = await loadIds();
    await updateTask(services, ids[0]!, { done: true });
    await saveTaskOrder(services, TODAY, ids.reverse());
    await undo();
    expect(await loadLabels()).toEqual([
      'water Apple',
      'airing (done)',
      'water Big Moss',
    ]);
  });

  it('deletes the generated tasks of days before yesterday', async () => {
    await loadRoutine(services);
    services.clock.advanceDays(2);
    await loadRoutine(services);
    expect(await listRoutineTasks(services.database, TODAY)).toEqual([]);
  });

  it('restores a ticked airing task when its deletion is undone', async () => {
    await updateTask(services, (await loadIds())[0]!, { done: true });
    const [airingWindow] = await listAiringWindows(services.database);
    const undo = await deleteAiringWindow(services, airingWindow!);
    await undo();
    expect((await loadLabels())[0]).toBe('airing (done)');
  });

  it('scans neither care_events nor routine_tasks', async () => {
    services.database.clearStatements();
    await loadRoutine(services);
    for (const { sql, params } of [...services.database.statements]) {
      const plan = await services.database.query(
        `EXPLAIN QUERY PLAN ${sql}`,
        params,
      );
      expect(JSON.stringify(plan)).not.toMatch(
        /SCAN (care_events|routine_tasks)/,
      );
    }
  });
});

describe('custom tasks', () => {
  let taskId: string;

  beforeEach(async () => {
    await loadRoutine(services);
    await addCustomTask(services, 'Dust leaves');
    taskId = (await loadIds()).at(-1)!;
  });

  it('appends a new task', async () => {
    expect((await loadLabels()).at(-1)).toBe('Dust leaves');
  });

  it('renames a task', async () => {
    await updateTask(services, taskId, { title: 'Turn pots' });
    expect((await loadLabels()).at(-1)).toBe('Turn pots');
  });

  it('omits a task on the next day', async () => {
    services.clock.advanceDays(1);
    expect(await loadLabels()).not.toContain('Dust leaves');
  });

  it('restores a deleted task with its index and tick', async () => {
    await updateTask(services, taskId, { done: true });
    await saveTaskOrder(services, TODAY, (await loadIds()).reverse());
    const undo = await deleteCustomTask(services, taskId);
    await undo();
    expect((await loadLabels())[0]).toBe('Dust leaves (done)');
  });
});
