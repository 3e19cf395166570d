import SQLite, {
  type ResultSet,
  type SQLError,
  type SQLiteDatabase,
} from 'react-native-sqlite-storage';

import { AppError, type ErrorCode } from '@/src/libs/app-error';
import { awaitWithTimeout } from '@/src/libs/timeout';
import type { SqlDatabase, SqlValue } from '@/src/types/platform';

import { protectEmptyStrings, removeNulCharacters } from './sql-parameters';

const DATABASE_NAME = 'quipbox.sqlite';
const OPEN_TIMEOUT_MILLISECONDS = 15_000;
/** The library reports Web SQL codes. This one stands for SQLITE_FULL. */
const QUOTA_ERROR_CODE = 4;
/** SQLITE_CORRUPT and SQLITE_NOTADB have no Web SQL code, so only their messages identify them. */
const CORRUPTION_PATTERN = /^(database disk image is malformed|malformed database|file is not a)/;

function classifyError({ code, message }: SQLError): ErrorCode {
  if (code === QUOTA_ERROR_CODE) return 'diskFull';
  return CORRUPTION_PATTERN.test(message) ? 'databaseUnreadable' : 'unexpected';
}

/** Uses callbacks, because the library's promise resolves even when the open fails. */
function openConnection(): Promise<SQLiteDatabase> {
  const opening = new Promise<SQLiteDatabase>((resolve, reject) => {
    // The default location is excluded from device backups.
    SQLite.openDatabase({ name: DATABASE_NAME, location: 'Library' }, resolve, error =>
      reject(new AppError('databaseUnreadable', error.message, { cause: error })),
    );
  });
  // The library calls neither callback when sqlite3_open_v2 fails.
  const message = `${DATABASE_NAME} did not open in ${OPEN_TIMEOUT_MILLISECONDS} ms`;
  return awaitWithTimeout(
    opening,
    OPEN_TIMEOUT_MILLISECONDS,
    new AppError('databaseUnreadable', message),
  );
}

function executeStatement<Row>(
  connection: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const values = parameters.map(removeNulCharacters);
  return new Promise((resolve, reject) => {
    // The published types put a transaction first. On a database, each callback has one argument.
    connection.executeSql(
      protectEmptyStrings(sql, values),
      values,
      (result: unknown) => resolve((result as ResultSet).rows.raw()),
      (cause: unknown) => {
        const error = cause as SQLError;
        reject(new AppError(classifyError(error), error.message, { cause }));
      },
    );
  });
}

export async function openDatabase(): Promise<SqlDatabase> {
  const connection = await openConnection();
  let isClosed = false;

  return {
    async executeSql<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      // The library would queue the statement until the next open.
      if (isClosed) throw new Error(`The connection to ${DATABASE_NAME} is closed`);
      return executeStatement<Row>(connection, sql, parameters);
    },
    async close() {
      if (isClosed) return;
      await new Promise<void>((resolve, reject) => connection.close(resolve, reject));
      isClosed = true;
    },
  };
}
