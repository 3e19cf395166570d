import { AppError, type ErrorCode } from '@/src/libs/app-error';

/** Maps the `code` of a native rejection to the app's code. */
export type NativeErrorCodes = Partial<Record<string, ErrorCode>>;

export const FILE_ERROR_CODES: NativeErrorCodes = {
  ENOENT: 'fileMissing',
  'NSCocoaErrorDomain:4': 'fileMissing', // NSFileNoSuchFileError
  'NSCocoaErrorDomain:260': 'fileMissing', // NSFileReadNoSuchFileError
  'NSCocoaErrorDomain:640': 'diskFull', // NSFileWriteOutOfSpaceError
  'NSPOSIXErrorDomain:2': 'fileMissing', // ENOENT
  'NSPOSIXErrorDomain:28': 'diskFull', // ENOSPC
};

/** A native rejection is not always an `Error`, but it always has these fields. */
export interface NativeError {
  code: string;
  message: string;
}

/** Converts a rejection to an `AppError`. An unlisted native code becomes `defaultCode`. */
export async function mapNativeErrors<Result>(
  operation: Promise<Result>,
  errorCodes: NativeErrorCodes,
  defaultCode: ErrorCode = 'unexpected',
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    const { code, message } = error as NativeError;
    throw new AppError(errorCodes[code] ?? defaultCode, message, { cause: error });
  }
}

/** Resolves with `value` when the rejection has `nativeCode`, which then stands for an outcome. */
export async function resolveOnErrorCode<Result>(
  operation: Promise<Result>,
  nativeCode: string,
  value: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NativeError).code === nativeCode) return value;
    throw error;
  }
}
