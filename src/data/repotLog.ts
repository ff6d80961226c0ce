import { v4 as createUuid } from 'uuid';
import type { Plant } from '../domain/plant';
import type { Services } from '../services';
import type { SqlExecutor } from '../services/database';
import { emitPlantChange, type Undo } from './plantChanges';
import { CARE_EVENTS_TABLE } from './repositories/careEvents';
import { PLANTS_TABLE } from './repositories/plants';
import { deleteRows, insertRows, updateRow } from './repositories/table';

export interface RepotInput {
  potDiameterCm: number;
  note: string;
}

/** Writes the event and the new diameter in one transaction. Undo reverts both. */
export async function logRepot(
  services: Services,
  plant: Pick<Plant, 'id' | 'potDiameterCm'>,
  { potDiameterCm, note }: RepotInput,
): Promise<Undo> {
  const { clock, database } = services;
  const eventId = createUuid();

  function setDiameter(
    transaction: SqlExecutor,
    diameterCm: number,
  ): Promise<void> {
    return updateRow(transaction, PLANTS_TABLE, plant.id, {
      potDiameterCm: diameterCm,
      updatedAt: clock.now(),
    });
  }

  await database.transaction(async transaction => {
    await insertRows(transaction, CARE_EVENTS_TABLE, [
      { id: eventId, plantId: plant.id, type: 'repot', at: clock.now(), note },
    ]);
    await setDiameter(transaction, potDiameterCm);
  });
  await emitPlantChange(services, [plant.id]);

  return async () => {
    await database.transaction(async transaction => {
      await deleteRows(transaction, CARE_EVENTS_TABLE, [eventId]);
      await setDiameter(transaction, plant.potDiameterCm);
    });
    await emitPlantChange(services, [plant.id]);
  };
}
