import { v4 as createUuid } from 'uuid';
import type { Services } from '../../services';

/** The app that receives a shared file can still be reading it after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/** Holds one directory per export or restore, named `<epoch milliseconds>-<uuid>`. */
export function getWorkRoot({ fileSystem }: Services): string {
  return `${fileSystem.cacheDirectory}/backup`;
}

/** Never rejects: a directory that stays is removed once it is stale. */
export function removeWorkDirectory(
  { crashReporter, fileSystem }: Services,
  directory: string,
): Promise<void> {
  return fileSystem
    .remove(directory)
    .catch(error => crashReporter.captureError(error));
}

/** Removes old exports and what an interrupted operation left behind. Never rejects. */
export async function removeStaleWorkDirectories(
  services: Services,
): Promise<void> {
  const { clock, crashReporter, fileSystem } = services;
  const root = getWorkRoot(services);
  try {
    for (const name of await fileSystem.listDirectory(root)) {
      // The age is negative after the clock was set back.
      const ageMs = clock.now() - Number.parseInt(name, 10);
      if (Math.abs(ageMs) > RETENTION_MS) {
        await fileSystem.remove(`${root}/${name}`);
      }
    }
  } catch (error) {
    crashReporter.captureError(error);
  }
}

/** Runs `operation` with a new directory, which is removed if it rejects. */
export async function runInWorkDirectory<Result>(
  services: Services,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  await removeStaleWorkDirectories(services);
  const name = `${services.clock.now()}-${createUuid()}`;
  const directory = `${getWorkRoot(services)}/${name}`;
  try {
    await services.fileSystem.makeDirectory(directory);
    return await operation(directory);
  } catch (error) {
    await removeWorkDirectory(services, directory);
    throw error;
  }
}
