import type { ErrorCode } from '@/src/libs/app-error';

import type { Language } from './language.type';

export interface InboxSummary {
  version: number;
  /** Null follows the system. */
  language: Language | null;
  /** Most used first. */
  tags: string[];
}

export interface InboxManifest {
  version: number;
  tags: string[];
}

/** Leaves out duplicates, which the extension has already reported. */
export interface InboxReport {
  importedCount: number;
  failureCodes: ErrorCode[];
}
