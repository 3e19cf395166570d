import { AppError, getErrorCode } from '@/src/libs/app-error';
import { selectPendingPushCount } from '@/src/models/push-queue.model';
import type { ServiceContext } from '@/src/service/service-context';
import type { SettingsService } from '@/src/service/settings.service';
import type { SyncActivity, SyncStatus } from '@/src/types/sync.type';

import { SyncPausedError } from './guarded-store';
import { resetCloudLink, runSync } from './run-sync';
import { createSyncStatusTracker } from './sync-status';
import { createSyncTimer } from './sync-timer';

export interface SyncService {
  /** Syncs now, on each foreground and shortly after each change, and retries after a failure. */
  startSync(): void;
  /** Resolves when the run has ended, and never rejects: the status holds the outcome. */
  syncNow(): Promise<void>;
  /** Ends a pause: permits the upload of the library to the account that the pause names. */
  confirmUpload(): Promise<void>;
  /** Returns the same object until `syncStatusChanged`. */
  getStatus(): SyncStatus;
}

function getFailureActivity(error: unknown): SyncActivity {
  if (error instanceof SyncPausedError) {
    return { phase: 'paused', reason: error.reason, accountId: error.accountId };
  }
  const errorCode = getErrorCode(error);
  return errorCode === 'cloudSignedOut' ? { phase: 'signedOut' } : { phase: 'failed', errorCode };
}

export async function createSyncService(
  context: ServiceContext,
  settingsService: SettingsService,
): Promise<SyncService> {
  const { database, events, jobs, platform } = context;
  const isEnabled = (): boolean => settingsService.getSettings().syncEnabled;
  const tracker = await createSyncStatusTracker(context, { phase: isEnabled() ? 'idle' : 'off' });
  const getActivity = (): SyncActivity => tracker.getStatus().activity;
  const timer = createSyncTimer();
  let activeRun: AbortController | undefined;
  let isStarted = false;
  let shouldRetrySkipped = false;
  let confirmedAccountId: string | null = null;

  function handleFailure(error: unknown): SyncActivity {
    const activity = getFailureActivity(error);
    if (activity.phase === 'failed' && activity.errorCode === 'unexpected') {
      platform.system.logError(error);
    }
    if (isStarted && activity.phase !== 'paused') {
      timer.scheduleRetry(syncNow, error instanceof AppError ? error.retryAfterSeconds : undefined);
    }
    return activity;
  }

  async function performRun(signal: AbortSignal): Promise<void> {
    const setActivity = (activity: SyncActivity): void =>
      signal.aborted ? undefined : tracker.setActivity(activity);
    const options = { signal, shouldRetrySkipped };
    shouldRetrySkipped = false;
    try {
      if (confirmedAccountId !== null) {
        await resetCloudLink(context, confirmedAccountId);
        confirmedAccountId = null;
      }
      const { unavailableFileCount } = await runSync(context, {
        ...options,
        reportProgress: progress => setActivity({ phase: 'syncing', progress }),
      });
      await tracker.reloadTotals(unavailableFileCount);
      timer.resetBackoff();
      setActivity({ phase: 'idle' });
    } catch (error) {
      if (!signal.aborted) {
        setActivity(handleFailure(error));
        await tracker.reloadTotals();
      }
    }
  }

  const requestRun = jobs.createSerialJob(async () => {
    if (isEnabled()) {
      timer.cancelCall();
      activeRun = new AbortController();
      await performRun(activeRun.signal);
    }
  });

  function syncNow(): Promise<void> {
    shouldRetrySkipped = true;
    return requestRun();
  }

  // A run emits `libraryChanged` too, so only a record that needs a push starts another.
  const pushPendingChanges: () => Promise<void> = jobs.createSerialJob(async () => {
    const { phase } = getActivity();
    if (phase === 'syncing') {
      timer.scheduleAfterChange(pushPendingChanges);
    } else if (phase === 'idle' && (await selectPendingPushCount(database)) > 0) {
      await requestRun();
    }
  });

  function handleForeground(): void {
    const activity = getActivity();
    // A busy cloud has named its own retry delay.
    if (activity.phase !== 'failed' || activity.errorCode !== 'cloudBusy') {
      void syncNow();
    }
  }

  function handleLibraryChange(): void {
    if (isEnabled() && !jobs.isStopping()) {
      timer.scheduleAfterChange(pushPendingChanges);
    }
  }

  function cancelWork(): void {
    activeRun?.abort();
    timer.cancelCall();
    timer.resetBackoff();
  }

  events.on('stopping', cancelWork);
  events.on('settingsChanged', ({ syncEnabled }) => {
    if (!syncEnabled) {
      cancelWork();
      tracker.setActivity({ phase: 'off' });
    } else if (getActivity().phase === 'off') {
      tracker.setActivity({ phase: 'idle' });
      if (isStarted) {
        void syncNow();
      }
    }
  });

  return {
    startSync() {
      isStarted = true;
      events.on('foregrounded', handleForeground);
      events.on('libraryChanged', handleLibraryChange);
      void syncNow();
    },
    syncNow,
    confirmUpload() {
      const activity = getActivity();
      confirmedAccountId = activity.phase === 'paused' ? activity.accountId : null;
      return syncNow();
    },
    getStatus: tracker.getStatus,
  };
}
