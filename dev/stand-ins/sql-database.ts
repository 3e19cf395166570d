import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/src/types/platform';

import { mapNodeErrors } from './node-error';
import { assertFreeSpace, type Volume } from './volume';

const NUMBERED_PARAMETER_PATTERN = /\?\d/;
const CONTROL_STATEMENT_PATTERN = /^\s*(BEGIN|PRAGMA)/i;

/** The phone's binding truncates a string at its first NUL. */
function truncateAtNul(value: SqlValue): SqlValue {
  return typeof value === 'string' && value.includes('\0') ? value.split('\0', 1)[0] : value;
}

function createBindings(sql: string, parameters: SqlValue[]): unknown {
  const values = parameters.map(truncateAtNul);
  // better-sqlite3 treats `?1` as a parameter named "1".
  return NUMBERED_PARAMETER_PATTERN.test(sql)
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values;
}

export async function openSqlDatabase(path: string, volume: Volume): Promise<SqlDatabase> {
  const connection = await mapNodeErrors(() => new Database(path));
  // The system SQLite on iOS starts with foreign keys off.
  connection.pragma('foreign_keys = OFF');
  const statementCache = new Map<string, Database.Statement>();

  function prepareStatement(sql: string): Database.Statement {
    // SQLite applies some pragmas while it prepares them, so those are prepared on every call.
    if (CONTROL_STATEMENT_PATTERN.test(sql)) return connection.prepare(sql);
    const statement = statementCache.get(sql) ?? connection.prepare(sql);
    statementCache.set(sql, statement);
    if (!statement.readonly) assertFreeSpace(volume, 1);
    return statement;
  }

  return {
    executeSql: <Row>(sql: string, parameters: SqlValue[] = []) =>
      mapNodeErrors(() => {
        const statement = prepareStatement(sql);
        const bindings = createBindings(sql, parameters);
        if (statement.reader) return statement.all(bindings) as Row[];
        statement.run(bindings);
        return [];
      }),
    close: async () => {
      connection.close();
    },
  };
}
