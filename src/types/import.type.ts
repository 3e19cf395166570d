import type { ErrorCode } from '@/src/libs/app-error';

export interface ImportProgress {
  /** The item being saved, counted from 1. It is 0 while archives are unpacked. */
  position: number;
  totalCount: number;
}

export interface ImportOptions {
  onProgress?: (progress: ImportProgress) => void;
  /** Stops the import after the current item. */
  signal?: AbortSignal;
}

export interface ImportFailure {
  /** Counted from 1. */
  position: number;
  /** Null for a photo, which has no meaningful file name. */
  name: string | null;
  code: ErrorCode;
}

export interface ImportSummary {
  totalCount: number;
  importedMemeIds: string[];
  duplicateCount: number;
  failures: ImportFailure[];
  wasStopped: boolean;
}
