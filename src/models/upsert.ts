import type { SqlExecutor } from './database';

interface UpsertDefinition<Column extends string> {
  table: string;
  keyColumns: Column[];
  /** Written on insertion only. */
  constantColumns?: Column[];
  variableColumns: Column[];
  /** Limits the update of an existing row. `excluded` names the new values. */
  updateCondition?: string;
}

type Upsert<Row> = (transaction: SqlExecutor, rows: Row[]) => Promise<void>;

/** Returns a function that writes any number of rows in one statement, with one JSON parameter. */
export function buildUpsert<Row>({
  table,
  keyColumns,
  constantColumns = [],
  variableColumns,
  updateCondition = 'true',
}: UpsertDefinition<keyof Row & string>): Upsert<Row> {
  const columns = [...keyColumns, ...constantColumns, ...variableColumns];
  // The parser needs a WHERE clause between a SELECT and ON CONFLICT.
  const sql = `INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${columns.map((_column, index) => `value ->> ${index}`).join(', ')}
    FROM json_each(?) WHERE true
    ON CONFLICT (${keyColumns.join(', ')}) DO UPDATE
    SET ${variableColumns.map(column => `${column} = excluded.${column}`).join(', ')}
    WHERE ${updateCondition}`;

  return async (transaction, rows) => {
    if (rows.length > 0) {
      const tuples = rows.map(row => columns.map(column => row[column]));
      await transaction.queryRows(sql, [JSON.stringify(tuples)]);
    }
  };
}
