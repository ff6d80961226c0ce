import { loadSettings } from '../../src/data/settings';
import type { Services } from '../../src/services';
import type { SqlExecutor, SqlValue } from '../../src/services/database';
import { generateDemoGarden } from './demoGarden';
import { generateGarden } from './generatedGarden';
import type { GardenOptions, SampleGarden, SampleGardenName } from './types';

const GENERATORS: Record<
  SampleGardenName,
  (options: GardenOptions) => SampleGarden
> = {
  demo: generateDemoGarden,
  typical: options =>
    generateGarden({ plantCount: 60, eventCount: 10_000 }, options),
  large: options =>
    generateGarden({ plantCount: 600, eventCount: 100_000 }, options),
};

async function replaceRows(
  transaction: SqlExecutor,
  tableName: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  await transaction.execute(`DELETE FROM ${tableName}`);
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const values = columns.map((_, index) => `value ->> ${index}`);
  await transaction.execute(
    `INSERT INTO ${tableName} (${columns}) SELECT ${values} FROM json_each(?)`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))],
  );
}

/**
 * Replaces the rows of a prepared database with a sample garden, in the language of the settings.
 * Writes no photo file and emits no data change, so call it before rendering.
 */
export async function insertSampleGarden(
  services: Services,
  name: SampleGardenName,
  seed = 1,
): Promise<SampleGarden> {
  const { language } = await loadSettings(services);
  const now = services.clock.now();
  const garden = GENERATORS[name]({ now, seed, language });

  await services.database.transaction(async transaction => {
    await replaceRows(transaction, 'routine_tasks', []);
    await replaceRows(transaction, 'plants', garden.plants);
    await replaceRows(transaction, 'care_events', garden.careEvents);
    await replaceRows(transaction, 'diary_entries', garden.diaryEntries);
    await replaceRows(transaction, 'airing_windows', garden.airingWindows);
  });
  return garden;
}
