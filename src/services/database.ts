export type SqlValue = string | number | null;

/** Runs one parameterised statement a call; SQLite ignores any further statement. */
export interface SqlExecutor {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  execute(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

/** One connection with one FIFO queue. It opens on first use, with foreign keys off. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `operation` resolves; rolls back and rethrows its error when it rejects.
   * `operation` must use only its `transaction` argument: a call on the database deadlocks the queue.
   */
  transaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
