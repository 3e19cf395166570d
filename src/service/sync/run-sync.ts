import { AppError, getErrorCode } from '@/src/libs/app-error';
import { resetSyncState, selectSyncState, updateSyncState } from '@/src/models/sync-state.model';
import type { ServiceContext } from '@/src/service/service-context';
import type { SyncProgress } from '@/src/types/sync.type';

import { createGuardedStore, getAccountId, SyncPausedError } from './guarded-store';
import { pullRecords, retrySkippedRecords } from './pull-records';
import { pushRecords, type PushResult } from './push-records';
import type { SyncSession } from './sync-session';

const MAX_PUSH_ATTEMPT_COUNT = 3;

interface RunOptions {
  signal: AbortSignal;
  shouldRetrySkipped: boolean;
  /** Called with null once the account is verified. */
  reportProgress(progress: SyncProgress | null): void;
}

/** Binds the library to `accountId`, and queues every record for a push. */
export async function resetCloudLink(context: ServiceContext, accountId: string): Promise<void> {
  await context.recordWriter.runTransaction(transaction => resetSyncState(transaction, accountId));
}

async function pullWithValidCursor(session: SyncSession, accountId: string): Promise<void> {
  try {
    await pullRecords(session);
  } catch (error) {
    if (getErrorCode(error) !== 'cloudCursorExpired') {
      throw error;
    }
    // The zone may be a new one, in which no stored version is valid.
    await resetCloudLink(session, accountId);
    await pullRecords(session);
  }
}

async function pushUntilSaved(session: SyncSession, accountId: string): Promise<PushResult> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const result = await pushRecords(session);
    if (result.conflictCount === 0) {
      return result;
    }
    if (attemptCount === MAX_PUSH_ATTEMPT_COUNT) {
      throw new AppError(
        'cloudBusy',
        `${result.conflictCount} records still conflict after ${attemptCount} attempts`,
      );
    }
    await pullWithValidCursor(session, accountId);
  }
}

/** Pulls, then pushes. Rejects with a `SyncPausedError` when an upload needs permission. */
export async function runSync(
  context: ServiceContext,
  { signal, shouldRetrySkipped, reportProgress }: RunOptions,
): Promise<PushResult> {
  const { database, platform } = context;
  const accountId = await getAccountId(platform.syncStore, signal);
  const state = await selectSyncState(database);
  if (state.accountId !== null && state.accountId !== accountId) {
    throw new SyncPausedError('accountChanged', accountId);
  }
  reportProgress(null);

  const store = createGuardedStore(platform.syncStore, accountId, signal);
  const session: SyncSession = { ...context, store, signal, reportProgress };
  // With a cursor, an absent zone means that the user deleted it, and only the user may undo that.
  if (state.cursor === null) {
    await store.ensureZone();
    await updateSyncState(database, 'accountId', accountId);
  }
  try {
    await pullWithValidCursor(session, accountId);
    if (shouldRetrySkipped) {
      await retrySkippedRecords(session);
    }
    const result = await pushUntilSaved(session, accountId);
    await updateSyncState(database, 'lastSyncedAt', platform.clock.getTime());
    return result;
  } catch (error) {
    const isDataDeleted = getErrorCode(error) === 'cloudDataDeleted';
    throw isDataDeleted ? new SyncPausedError('dataDeleted', accountId) : error;
  }
}
