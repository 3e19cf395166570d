import { join } from 'node:path';

import Database from 'better-sqlite3';
import { NativeModules } from 'react-native';

import type { SqlValue } from '@/src/types/platform';

type Callback = (value: unknown) => void;

interface Statement {
  qid: number;
  sql: string;
  params: SqlValue[];
}

/** The Web SQL codes of SQLite.m. Every other error has code 0. */
const WEB_SQL_CODES: Record<string, number> = { SQLITE_FULL: 4, SQLITE_ERROR: 5 };

/** The bridge cuts a string at NUL, and empty `NSData` can bind as NULL. Numbers bind as REAL. */
function convertParameter(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.split('\0')[0] || null : value;
}

function executeStatement(connection: Database.Database, { qid, sql, params }: Statement) {
  try {
    const statement = connection.prepare(sql);
    const values = params.map(convertParameter);
    // better-sqlite3 treats `?1` as a parameter named "1".
    const bindings = /\?\d/.test(sql) ? { ...[null, ...values] } : values;
    const result = statement.reader
      ? { rows: statement.all(bindings), rowsAffected: 0 }
      : { rows: [], rowsAffected: statement.run(bindings).changes };
    return { qid, type: 'success', result };
  } catch (error) {
    const { code, message } = error as InstanceType<Database.SqliteError>;
    return { qid, type: 'error', result: { code: WEB_SQL_CODES[code] ?? 0, message } };
  }
}

/** Installs a model of react-native-sqlite-storage's SQLite.m that keeps its files in `directory`. */
export function installSqliteModule(directory: string) {
  let connection: Database.Database;

  const nativeModule = {
    open: jest.fn((options: { name: string }, onSuccess: Callback, onError: Callback) => {
      connection = new Database(join(directory, options.name));
      try {
        connection.pragma('foreign_keys = OFF');
        connection.pragma('journal_mode = WAL');
        connection.exec('SELECT count(*) FROM sqlite_master');
        setImmediate(onSuccess, 'Database opened');
      } catch {
        connection.close();
        setImmediate(onError, 'Unable to open database');
      }
    }),
    close(_options: unknown, onSuccess: Callback) {
      connection.close();
      setImmediate(onSuccess, 'DB closed');
    },
    backgroundExecuteSqlBatch({ executes }: { executes: Statement[] }, onSuccess: Callback) {
      setImmediate(() => onSuccess(executes.map(item => executeStatement(connection, item))));
    },
  };
  NativeModules.SQLite = nativeModule;
  return nativeModule;
}
