import initSqlJs, { type Database as Connection } from 'sql.js';
import type {
  Database,
  SqlExecutor,
  SqlValue,
} from '../../src/services/database';
import { createFailureInjector, type FailureControls } from './failures';

export interface Statement {
  sql: string;
  params: readonly SqlValue[];
}

/** `failNext` matches the SQL text. A transaction's last statement is `COMMIT`. */
export interface FakeDatabase extends Database, FailureControls {
  /** Every statement since the last `clearStatements`, without BEGIN, COMMIT and ROLLBACK. */
  statements: Statement[];
  clearStatements(): void;
  /** Runs `operation` on the sql.js connection in queue order, without logging or failure injection. */
  withConnection<Result>(
    operation: (connection: Connection) => Result | Promise<Result>,
  ): Promise<Result>;
}

export interface FakeDatabaseOptions {
  /** Defaults to an empty in-memory database. */
  openConnection?: () => Promise<Connection>;
  /** Receives the statements of each successful call or transaction, before it resolves. */
  onCommit?: (statements: Statement[]) => Promise<void>;
}

async function openEmptyConnection(): Promise<Connection> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** Compiles only the first statement of `sql`, as the phone's library does. */
export function runStatement<Row>(
  connection: Connection,
  { sql, params }: Statement,
): Row[] {
  const prepared = connection.prepare(sql);
  try {
    prepared.bind([...params]);
    const rows: Row[] = [];
    while (prepared.step()) {
      rows.push(prepared.getAsObject() as Row);
    }
    return rows;
  } finally {
    prepared.free();
  }
}

export function createFakeDatabase({
  openConnection = openEmptyConnection,
  onCommit,
}: FakeDatabaseOptions = {}): FakeDatabase {
  const failures = createFailureInjector();
  const statementLog: Statement[] = [];
  let connectionPromise: Promise<Connection> | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function withConnection<Result>(
    operation: (connection: Connection) => Result | Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(async () => {
      connectionPromise ??= openConnection();
      return operation(await connectionPromise);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  /** Runs `operation` as one queue entry, and reports its statements to `onCommit` when it resolves. */
  function enqueueOperation<Result>(
    operation: (
      executor: SqlExecutor,
      connection: Connection,
    ) => Promise<Result>,
  ): Promise<Result> {
    return withConnection(async connection => {
      const completedStatements: Statement[] = [];
      let isFinished = false;

      async function query<Row>(sql: string, params: readonly SqlValue[] = []) {
        if (isFinished) {
          throw new Error(`Transaction has already finished: ${sql}`);
        }
        const statement = { sql, params };
        statementLog.push(statement);
        failures.throwIfInjected(sql);
        const rows = runStatement<Row>(connection, statement);
        completedStatements.push(statement);
        return rows;
      }

      const executor: SqlExecutor = {
        query,
        async execute(sql, params) {
          await query(sql, params);
        },
      };
      const result = await operation(executor, connection).finally(() => {
        isFinished = true;
      });
      await onCommit?.(completedStatements);
      return result;
    });
  }

  return {
    ...failures.controls,
    statements: statementLog,
    clearStatements() {
      statementLog.length = 0;
    },
    withConnection,
    query: (sql, params) =>
      enqueueOperation(executor => executor.query(sql, params)),
    execute: (sql, params) =>
      enqueueOperation(executor => executor.execute(sql, params)),
    transaction: operation =>
      enqueueOperation(async (executor, connection) => {
        connection.run('BEGIN');
        try {
          const result = await operation(executor);
          failures.throwIfInjected('COMMIT');
          connection.run('COMMIT');
          return result;
        } catch (error) {
          connection.run('ROLLBACK');
          throw error;
        }
      }),
  };
}
