import type { ErrorCode } from '@/src/libs/app-error';

/** Why a cloud record was not merged. The record stays in the cloud unchanged. */
export type SkipReason = 'invalid' | 'newerFormat' | 'fileUnavailable';

/** Why sync waits for the user's permission to upload. */
export type PauseReason = 'accountChanged' | 'dataDeleted';

export type SyncProgress =
  | { direction: 'download'; completedCount: number }
  | { direction: 'upload'; completedCount: number; totalCount: number };

export type SyncActivity =
  | { phase: 'off' | 'idle' | 'signedOut' }
  /** `progress` is null until a record transfers. */
  | { phase: 'syncing'; progress: SyncProgress | null }
  | { phase: 'paused'; reason: PauseReason; accountId: string }
  | { phase: 'failed'; errorCode: ErrorCode };

export interface SyncStatus {
  activity: SyncActivity;
  lastSyncedAt: number | null;
  /** `localFileUnavailable` counts the memes whose file on this device is missing or damaged. */
  skippedCounts: Record<SkipReason | 'localFileUnavailable', number>;
}
