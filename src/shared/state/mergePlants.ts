import { comparePlantsByName } from '../../domain/nameOrder';
import type { GardenPlant } from '../../domain/plant';

/** Replaces the plants of `changedIds` with `rows`; an id without a row was deleted. Keeps name order. */
export function mergePlants(
  plants: readonly GardenPlant[],
  changedIds: readonly string[],
  rows: readonly GardenPlant[],
): GardenPlant[] {
  const changedIdSet = new Set(changedIds);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const mergedPlants: GardenPlant[] = [];
  for (const plant of plants) {
    const row = rowsById.get(plant.id);
    if (!changedIdSet.has(plant.id)) {
      mergedPlants.push(plant);
    } else if (row?.nickname === plant.nickname) {
      mergedPlants.push(row);
      rowsById.delete(plant.id);
    }
  }
  // Collation is slow on the phone, so only a new or renamed plant causes a sort.
  return rowsById.size === 0
    ? mergedPlants
    : [...mergedPlants, ...rowsById.values()].sort(comparePlantsByName);
}
