import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { insertSampleGarden } from '../../../dev/sampleGardens';
import { createTestServices } from '../../../dev/testing/createTestServices';
import type { GardenPlant } from '../../domain/plant';
import { listPlants } from '../repositories/plants';
import { logRepot } from '../repotLog';

const TODAY = '2027-04-12';
const INPUT = { potDiameterCm: 33, note: '' };

let services: FakeServices;
let plant: GardenPlant;

async function loadFirstPlant(): Promise<GardenPlant> {
  return (await listPlants(services.database, TODAY))[0]!;
}

beforeEach(async () => {
  services = await createTestServices();
  await insertSampleGarden(services, 'demo');
  plant = await loadFirstPlant();
});

it('sets lastRepotOn and the diameter', async () => {
  await logRepot(services, plant, INPUT);
  expect(await loadFirstPlant()).toMatchObject({
    lastRepotOn: TODAY,
    potDiameterCm: 33,
  });
});

it('reverts both on undo', async () => {
  const undo = await logRepot(services, plant, INPUT);
  await undo();
  const { lastRepotOn, potDiameterCm } = plant;
  expect(await loadFirstPlant()).toMatchObject({ lastRepotOn, potDiameterCm });
});

it('keeps no event when the diameter fails to save', async () => {
  services.database.failNext('UPDATE plants');
  await expect(logRepot(services, plant, INPUT)).rejects.toThrow();
  expect(await loadFirstPlant()).toEqual(plant);
});
