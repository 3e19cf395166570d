export type ErrorCode =
  // Storage
  | 'databaseUnreadable'
  | 'databaseTooNew'
  | 'diskFull'
  | 'fileMissing'
  // Images
  | 'fileEmpty'
  | 'fileTooLarge'
  | 'formatUnsupported'
  | 'imageTooManyPixels'
  | 'imageUndecodable'
  | 'recognitionTimeout'
  | 'textTooLong'
  // Tags and search
  | 'tagEmpty'
  | 'tagTooLong'
  | 'tagLimitReached'
  | 'queryTooLong'
  // Sharing
  | 'tooManyImages'
  | 'shareFailed'
  | 'inboxEntryDamaged'
  | 'inboxEntryTooNew'
  // Catalog
  | 'catalogUnreachable'
  | 'catalogInvalid'
  | 'catalogTooLarge'
  | 'downloadFailed'
  // Archives
  | 'archiveDamaged'
  | 'archiveEmpty'
  | 'archiveTooLarge'
  | 'backupInvalid'
  | 'backupTooNew'
  | 'backupImageMissing'
  // Cloud sync
  | 'cloudSignedOut'
  | 'cloudUnreachable'
  | 'cloudBusy'
  | 'cloudFull'
  | 'cloudCursorExpired'
  | 'cloudDataDeleted'
  | 'cloudFileMissing'
  // Premium
  | 'storeUnavailable'
  | 'purchaseRefused'
  | 'photoAccessDenied'
  | 'photoChangeRefused'
  // Any failure that is not an AppError
  | 'unexpected';

interface AppErrorOptions {
  cause?: unknown;
  retryAfterSeconds?: number;
}

/** An expected failure. `message` is for developers; the interface translates `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: AppErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
