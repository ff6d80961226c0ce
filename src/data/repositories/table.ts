import type { SqlExecutor } from '../../services/database';

/** Maps each field of `Row` to its column. Only these constants are interpolated into SQL. */
export interface Table<Row> {
  name: string;
  columns: Record<keyof Row & string, string>;
}

const INSERT_BATCH_SIZE = 2000;

/** Returns a select list that names each column after its field. */
export function buildSelectList<Row>(table: Table<Row>): string {
  return Object.entries<string>(table.columns)
    .map(([field, column]) => `${table.name}.${column} AS "${field}"`)
    .join(', ');
}

export async function findRow<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
): Promise<Row | null> {
  const [row] = await executor.query<Row>(
    `SELECT ${buildSelectList(table)} FROM ${table.name} WHERE id = ?`,
    [id],
  );
  return row ?? null;
}

/** Passes each batch as one JSON parameter. Booleans are stored as 0 and 1. */
export async function insertRows<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  rows: readonly Row[],
): Promise<void> {
  const fields = Object.keys(table.columns) as (keyof Row & string)[];
  const columns = fields.map(field => table.columns[field]).join(', ');
  const values = fields.map((_, index) => `value ->> ${index}`).join(', ');
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
    await executor.execute(
      `INSERT INTO ${table.name} (${columns}) SELECT ${values} FROM json_each(?)`,
      [JSON.stringify(batch.map(row => fields.map(field => row[field])))],
    );
  }
}

/** Sets the fields that `changes` defines. */
export async function updateRow<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
  changes: Partial<Row>,
): Promise<void> {
  const fields = (Object.keys(table.columns) as (keyof Row & string)[]).filter(
    field => changes[field] !== undefined,
  );
  const assignments = fields
    .map((field, index) => `${table.columns[field]} = ?1 ->> ${index}`)
    .join(', ');
  await executor.execute(
    `UPDATE ${table.name} SET ${assignments} WHERE id = ?2`,
    [JSON.stringify(fields.map(field => changes[field])), id],
  );
}

export async function deleteRows<Row>(
  executor: SqlExecutor,
  table: Table<Row>,
  ids: readonly string[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
