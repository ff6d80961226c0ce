import type { Services } from '../../services';
import type { SqlExecutor } from '../../services/database';
import { runWithPhotoLock } from '../photoStorage';
import { type Settings, storedSettings } from '../settings';

// The settings are in the key-value store, outside any database transaction. A restore therefore
// commits a copy of the old settings first, and its own transaction deletes that copy.
// A copy that still exists afterwards means that the restore did not commit.

/** Keeps an existing copy: the key-value store then still holds an uncommitted restore's settings. */
export async function saveSettingsRollback(services: Services): Promise<void> {
  const settings = (await storedSettings.load(services)) ?? {};
  await services.database.execute(
    'INSERT OR IGNORE INTO settings_rollback (id, settings) VALUES (1, ?)',
    [JSON.stringify(settings)],
  );
}

export function deleteSettingsRollback(executor: SqlExecutor): Promise<void> {
  return executor.execute('DELETE FROM settings_rollback');
}

/**
 * Puts back the settings that a failed or interrupted restore replaced. Call it before reading them
 * at launch. Waits for a running restore. Never rejects: the next launch tries again.
 */
export function rollBackUncommittedSettings(services: Services): Promise<void> {
  const { crashReporter, database } = services;
  return runWithPhotoLock(async () => {
    const [row] = await database.query<{ settings: string }>(
      'SELECT settings FROM settings_rollback',
    );
    if (row !== undefined) {
      const settings = JSON.parse(row.settings) as Partial<Settings>;
      await storedSettings.save(services, settings);
      await deleteSettingsRollback(database);
    }
  }).catch(error => crashReporter.captureError(error));
}
