import type { FileChange } from '@/src/types/platform';

import type { SqlExecutor } from './database';

/** The records that need a push form one queue for each action on their cloud file. */
export type PushQueue = FileChange['action'];

export interface PushQueueEntry {
  contentHash: string;
  orderKey: string | number;
}

// A skipped cloud record is never overwritten.
const IS_PENDING = 'needsPush = 1 AND contentHash NOT IN (SELECT contentHash FROM skippedRecords)';
const PENDING_TOMBSTONES = `tombstones INDEXED BY tombstonesNeedingPush WHERE ${IS_PENDING}`;
const PENDING_MEMES = `memes INDEXED BY memesNeedingPush WHERE ${IS_PENDING}`;

const QUEUES: Record<PushQueue, { rows: string; orderColumn: string }> = {
  delete: { rows: PENDING_TOMBSTONES, orderColumn: 'contentHash' },
  keep: { rows: `${PENDING_MEMES} AND contentHash IN cloudFiles`, orderColumn: 'sortKey' },
  upload: { rows: `${PENDING_MEMES} AND contentHash NOT IN cloudFiles`, orderColumn: 'sortKey' },
};

/** Returns the entries that follow `previousEntry`. Memes are in order of newest first. */
export function selectPushQueuePage(
  executor: SqlExecutor,
  queue: PushQueue,
  previousEntry: PushQueueEntry | undefined,
  limit: number,
): Promise<PushQueueEntry[]> {
  const { rows, orderColumn } = QUEUES[queue];
  return executor.queryRows(
    `SELECT contentHash, ${orderColumn} AS orderKey FROM ${rows}
      ${previousEntry ? `AND ${orderColumn} < ?` : ''} ORDER BY ${orderColumn} DESC LIMIT ?`,
    previousEntry ? [previousEntry.orderKey, limit] : [limit],
  );
}

export async function selectPendingPushCount(executor: SqlExecutor): Promise<number> {
  const [{ pendingCount }] = await executor.queryRows<{ pendingCount: number }>(
    `SELECT (SELECT count(*) FROM ${PENDING_TOMBSTONES}) + (SELECT count(*) FROM ${PENDING_MEMES})
      AS pendingCount`,
  );
  return pendingCount;
}
