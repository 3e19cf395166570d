import { AppError, type ErrorCode } from '@/src/libs/app-error';

const ERROR_CODES: Record<string, ErrorCode> = {
  ENOENT: 'fileMissing',
  ENOSPC: 'diskFull',
  SQLITE_FULL: 'diskFull',
  SQLITE_CANTOPEN: 'databaseUnreadable',
  SQLITE_CORRUPT: 'databaseUnreadable',
  SQLITE_CORRUPT_VTAB: 'databaseUnreadable',
  SQLITE_NOTADB: 'databaseUnreadable',
};

/** Runs `operation` and converts an expected file system or SQLite error to an `AppError`. */
export async function mapNodeErrors<Result>(
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw code in ERROR_CODES ? new AppError(ERROR_CODES[code], message, { cause: error }) : error;
  }
}
