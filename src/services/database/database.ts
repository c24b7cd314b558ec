import { createTaskQueue } from '@/services/async/task-queue';

export type SqlValue = string | number | null;

/** One SQLite connection. Values are always bound as `parameters`, never written into `sql`. */
export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. Every other use of the database
   * waits until then, so `operation` must use only `transaction`.
   */
  runTransaction<Result>(operation: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

async function executeTransaction<Result>(
  connection: SqlExecutor,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. `error` is the cause.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

/** Serializes the use of `connection`, so that no statement joins another caller's transaction. */
export function createDatabase(connection: SqlExecutor): Database {
  const enqueueTask = createTaskQueue();
  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      enqueueTask(() => connection.executeStatement(sql, parameters)),
    selectRows: (sql, parameters) => enqueueTask(() => connection.selectRows(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => executeTransaction(connection, operation)),
  };
}
