import type { CollectionName, GardenRecords } from './format';
import { RestoreRefusedError, type ValueProblem } from './restoreProblem';

interface RelatedRecord {
  id: string;
  nickname?: string;
  plantId?: string | null;
  airingWindowId?: string | null;
}

interface Violation {
  problem: ValueProblem;
  section: CollectionName;
  field: string;
  /** -1 when no record violates the rule. */
  index: number;
}

/** A null key is never a duplicate, as in a UNIQUE constraint. */
function findDuplicateIndex<Row>(
  rows: readonly Row[],
  getKey: (row: Row) => string | null,
): number {
  const seenKeys = new Set<string | null>();
  return rows.findIndex(row => {
    const key = getKey(row);
    const isDuplicate = key !== null && seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

function findDanglingIndex(
  rows: readonly RelatedRecord[],
  field: 'plantId' | 'airingWindowId',
  targets: readonly RelatedRecord[],
): number {
  const targetIds = new Set(targets.map(target => target.id));
  return rows.findIndex(row => {
    const id = row[field];
    return typeof id === 'string' && !targetIds.has(id);
  });
}

function checkRelations(records: GardenRecords): Violation[] {
  const { plants, airingWindows, routineTasks } = records;
  const sections = Object.keys(records) as CollectionName[];
  return [
    ...sections.map((section): Violation => ({
      problem: { cause: 'duplicateId' },
      section,
      field: 'id',
      index: findDuplicateIndex<RelatedRecord>(records[section], row => row.id),
    })),
    ...sections.map((section): Violation => ({
      problem: { cause: 'unknownPlant' },
      section,
      field: 'plantId',
      index: findDanglingIndex(records[section], 'plantId', plants),
    })),
    {
      problem: { cause: 'unknownAiringWindow' },
      section: 'routineTasks',
      field: 'airingWindowId',
      index: findDanglingIndex(routineTasks, 'airingWindowId', airingWindows),
    },
    {
      problem: { cause: 'duplicateRecord' },
      section: 'airingWindows',
      field: 'startTime',
      index: findDuplicateIndex(airingWindows, window => window.startTime),
    },
    {
      problem: { cause: 'duplicateRecord' },
      section: 'routineTasks',
      field: 'plantId',
      index: findDuplicateIndex(
        routineTasks,
        ({ plantId, date, source }) =>
          plantId && `${plantId} ${date} ${source}`,
      ),
    },
    {
      problem: { cause: 'duplicateRecord' },
      section: 'routineTasks',
      field: 'airingWindowId',
      index: findDuplicateIndex(
        routineTasks,
        ({ airingWindowId, date }) =>
          airingWindowId && `${airingWindowId} ${date}`,
      ),
    },
  ];
}

/** Applies the schema's keys and references before any write, so that a refusal can name the record. */
export function validateRelations(records: GardenRecords): void {
  const violation = checkRelations(records).find(({ index }) => index >= 0);
  if (violation === undefined) {
    return;
  }
  const { problem, section, field, index } = violation;
  const record: RelatedRecord | undefined = records[section][index];
  const nickname =
    record?.nickname ??
    records.plants.find(plant => plant.id === record?.plantId)?.nickname;
  throw new RestoreRefusedError({
    ...problem,
    location: { section, index, nickname, field },
  });
}
