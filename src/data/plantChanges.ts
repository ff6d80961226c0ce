import type { Services } from '../services';

/** Reverts the write that returned it. */
export type Undo = () => Promise<void>;

/** Resolves when the cached reads show the change. */
export function emitPlantChange(
  services: Services,
  plantIds: readonly string[],
): Promise<void> {
  return services.dataChanges.emit({ scope: 'plants', plantIds });
}
