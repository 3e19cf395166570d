import { selectSkippedCounts } from '@/src/models/skipped-record.model';
import { selectSyncState } from '@/src/models/sync-state.model';
import type { ServiceContext } from '@/src/service/service-context';
import type { SyncActivity, SyncStatus } from '@/src/types/sync.type';

export interface SyncStatusTracker {
  getStatus(): SyncStatus;
  setActivity(activity: SyncActivity): void;
  /** Reads `lastSyncedAt` and the skipped counts again. The default keeps the previous count. */
  reloadTotals(localFileUnavailable?: number): Promise<void>;
}

type SyncTotals = Omit<SyncStatus, 'activity'>;

/** Holds the status, and emits `syncStatusChanged` for each change. */
export async function createSyncStatusTracker(
  { database, events }: ServiceContext,
  initialActivity: SyncActivity,
): Promise<SyncStatusTracker> {
  async function readTotals(localFileUnavailable: number): Promise<SyncTotals> {
    const { lastSyncedAt } = await selectSyncState(database);
    const skippedCounts = { ...(await selectSkippedCounts(database)), localFileUnavailable };
    return { lastSyncedAt, skippedCounts };
  }

  let status: SyncStatus = { activity: initialActivity, ...(await readTotals(0)) };

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    events.emit('syncStatusChanged', status);
  }

  return {
    getStatus: () => status,
    setActivity: activity => updateStatus({ activity }),
    async reloadTotals(localFileUnavailable = status.skippedCounts.localFileUnavailable) {
      updateStatus(await readTotals(localFileUnavailable));
    },
  };
}
