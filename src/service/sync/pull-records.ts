import { processInBatches } from '@/src/libs/batches';
import { selectSkippedRecords } from '@/src/models/skipped-record.model';
import { selectSyncState, updateSyncState } from '@/src/models/sync-state.model';
import type { PulledPage, RemoteRecord } from '@/src/types/platform';

import { assertNotAborted } from './guarded-store';
import { mergeRemoteRecords } from './merge-remote-records';
import type { SyncSession } from './sync-session';

/** An interruption repeats at most this many downloads. */
const BATCH_SIZE = 25;

/**
 * Merges every change after the stored cursor. A cursor commits after all records of its page, so
 * an interrupted pull repeats the page and passes over the records that it has merged.
 */
export async function pullRecords(session: SyncSession): Promise<void> {
  let { cursor } = await selectSyncState(session.database);
  let completedCount = 0;

  async function mergeBatch(batch: RemoteRecord[]): Promise<void> {
    assertNotAborted(session.signal);
    completedCount += await mergeRemoteRecords(session, batch);
    if (completedCount > 0) {
      session.reportProgress({ direction: 'download', completedCount });
    }
  }

  let page: PulledPage;
  do {
    page = await session.store.pullChanges(cursor);
    await processInBatches(page.records, mergeBatch, BATCH_SIZE);
    cursor = page.cursor;
    await updateSyncState(session.database, 'cursor', cursor);
  } while (page.hasMore);
}

/** An app update can read a newer format, and a missing file can become available. */
export async function retrySkippedRecords(session: SyncSession): Promise<void> {
  let batch = await selectSkippedRecords(session.database, 0, BATCH_SIZE);
  while (batch.length > 0) {
    assertNotAborted(session.signal);
    await mergeRemoteRecords(session, batch);
    batch = await selectSkippedRecords(session.database, batch[batch.length - 1].rowId, BATCH_SIZE);
  }
}
