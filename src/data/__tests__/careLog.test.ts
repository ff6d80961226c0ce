import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createTestPlant,
  listAllEvents,
  loadPlant,
} from '../../../dev/testing/plants';
import {
  deleteCareEvents,
  logCare,
  updateCareEvent,
  waterDuePlants,
} from '../careLog';
import { archivePlant } from '../plantEditing';

let services;
let plant;

beforeEach(async () => {
  services = await createTestServices();
  plant = await createTestPlant(services);
});

describe('logCare', () => {
  it('creates no second watering on the same day', async () => {
    await Promise.all([
      logCare(services, [plant.id], { type: 'water' }),
      logCare(services, [plant.id], { type: 'water' }),
    ]);
    expect(await listAllEvents(services)).toHaveLength(1);
  });

  it('allows two treatments on the same day', async () => {
    await logCare(services, [plant.id], { type: 'treat' });
    await logCare(services, [plant.id], { type: 'treat' });
    expect(await listAllEvents(services)).toHaveLength(2);
  });

  it('keeps the first watering when a repeated one is undone', async () => {
    await logCare(services, [plant.id], { type: 'water' });
    const { undo } = await logCare(services, [plant.id], { type: 'water' });
    await undo();
    expect(await listAllEvents(services)).toHaveLength(1);
  });

  it('stores a note as text', async () => {
    const note = `'); DROP TABLE plants; -- "\\ 🌿\n["a"]`;
    await logCare(services, [plant.id], { type: 'other', note });
    expect(await listAllEvents(services)).toMatchObject([{ note }]);
  });

  it('keeps the latest date when earlier care is logged afterwards', async () => {
    await logCare(services, [plant.id], { type: 'water' });
    await logCare(services, [plant.id], { type: 'water', date: '2027-04-01' });
    expect((await loadPlant(services, plant.id)).care.lastWateredOn).toBe(
      '2027-04-12',
    );
  });
});

describe('a clock that is set back', () => {
  it('ignores later events', async () => {
    await logCare(services, [plant.id], { type: 'water' });
    services.clock.set('2027-01-10T10:00');
    expect((await loadPlant(services, plant.id)).care.lastWateredOn).toBeNull();
  });

  it('counts a later creation as today', async () => {
    services.clock.set('2027-01-10T10:00');
    expect((await loadPlant(services, plant.id)).care.createdOn).toBe(
      '2027-01-10',
    );
  });
});

describe('waterDuePlants', () => {
  it('skips plants that are not due, archived or unknown', async () => {
    const freshPlant = await createTestPlant(services, {
      lastWateredOn: '2027-04-11',
    });
    const archivedPlant = await createTestPlant(services);
    await archivePlant(services, archivedPlant.id, 'died');
    const ids = [plant.id, freshPlant.id, archivedPlant.id, 'unknown'];
    expect((await waterDuePlants(services, ids)).eventCount).toBe(1);
  });

  it('logs nothing when the commit fails', async () => {
    const otherPlant = await createTestPlant(services);
    services.database.failNext('COMMIT');
    await expect(
      waterDuePlants(services, [plant.id, otherPlant.id]),
    ).rejects.toThrow();
    expect(await listAllEvents(services)).toEqual([]);
  });
});

describe('lastRepotOn', () => {
  let latestEvent;

  beforeEach(async () => {
    await logCare(services, [plant.id], { type: 'repot', date: '2027-02-01' });
    await logCare(services, [plant.id], { type: 'repot', date: '2027-03-01' });
    latestEvent = (await listAllEvents(services)).at(-1);
  });

  it('follows an edit', async () => {
    await updateCareEvent(services, latestEvent, {
      type: 'repot',
      date: '2027-03-20',
      note: '',
    });
    expect((await loadPlant(services, plant.id)).lastRepotOn).toBe(
      '2027-03-20',
    );
  });

  it('follows a deletion', async () => {
    await deleteCareEvents(services, [latestEvent]);
    expect((await loadPlant(services, plant.id)).lastRepotOn).toBe(
      '2027-02-01',
    );
  });
});
