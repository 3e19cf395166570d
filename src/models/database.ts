import { Mutex } from 'async-mutex';

import type { SqlDatabase, SqlValue } from '@/src/types/platform';

/** What a model needs: the database itself for a single statement, or an open transaction. */
export interface SqlExecutor {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /** `callback` must use only `transaction`: a call on the database would wait for the commit. */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // A commit must be durable before the file deletion that follows it.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'PRAGMA cache_size = -16384',
  // Each multi-row statement keeps a journal, which would otherwise be a temporary file.
  'PRAGMA temp_store = MEMORY',
];

/** Serialises all access to `connection`, so that no read sees an uncommitted write. */
export async function createDatabase(connection: SqlDatabase): Promise<Database> {
  const mutex = new Mutex();
  const executor: SqlExecutor = {
    queryRows: (sql, parameters) => connection.executeSql(sql, parameters),
  };

  async function executeTransaction<Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    try {
      await connection.executeSql('BEGIN IMMEDIATE');
      const result = await callback(executor);
      await connection.executeSql('COMMIT');
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, such as SQLITE_FULL. ROLLBACK then
      // rejects too, and the original error is the one to report.
      await Promise.allSettled([connection.executeSql('ROLLBACK')]);
      throw error;
    }
  }

  for (const pragma of PRAGMAS) {
    await connection.executeSql(pragma);
  }

  return {
    queryRows: (sql, parameters) => mutex.runExclusive(() => executor.queryRows(sql, parameters)),
    runTransaction: callback => mutex.runExclusive(() => executeTransaction(callback)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
