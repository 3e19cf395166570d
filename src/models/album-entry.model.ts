import type { AlbumEntryStatus } from '@/src/types/album.type';
import type { MimeType } from '@/src/types/meme.type';

import type { SqlExecutor } from './database';

/** The FROM and WHERE clauses of each work queue. Each matches one partial index. */
const QUEUES = {
  toAdd: `albumEntries INDEXED BY albumEntriesToAdd
    WHERE deletedAt IS NULL AND status IN ('pending', 'detached')`,
  failed: `albumEntries INDEXED BY albumEntriesFailed
    WHERE deletedAt IS NULL AND status = 'failed'`,
  toRemove: 'albumEntries INDEXED BY albumEntriesToRemove WHERE needsRemoval = 1',
  toMark: `albumEntries INDEXED BY albumEntriesToMark
    WHERE deletedAt IS NULL AND status = 'added' AND favoritedBySync IS NULL`,
  checked: 'albumEntries INDEXED BY albumEntriesChecked WHERE favoritedBySync IS NOT NULL',
  checkedAndDeleted: `albumEntries INDEXED BY albumEntriesCheckedAndDeleted
    WHERE favoritedBySync IS NOT NULL AND deletedAt IS NOT NULL AND needsRemoval = 0`,
};

export type AlbumQueue = keyof typeof QUEUES;

export interface AlbumEntry {
  id: number;
  contentHash: string;
  deletedAt: number | null;
  needsRemoval: 0 | 1;
  status: AlbumEntryStatus;
  photosAssetId: string | null;
  /** Set from just before an asset's creation until its id is stored. */
  creationStartedAt: number | null;
  favoritedBySync: 0 | 1 | null;
}

export type LinkedEntry = Pick<AlbumEntry, 'id' | 'status'> & { photosAssetId: string };

export interface EntryToAdd extends AlbumEntry {
  filePath: string;
  mimeType: MimeType;
  isAnimated: 0 | 1;
  /** Whether the cloud has the meme, so that another iPhone can have added it to the album. */
  isSynced: 0 | 1;
}

export async function countEntries(executor: SqlExecutor, queue: AlbumQueue): Promise<number> {
  const [{ entryCount }] = await executor.queryRows<{ entryCount: number }>(
    `SELECT count(*) AS entryCount FROM ${QUEUES[queue]}`,
  );
  return entryCount;
}

/** Oldest first. Without `limit`, returns the whole queue. */
export function selectEntries(
  executor: SqlExecutor,
  queue: AlbumQueue,
  limit = -1,
): Promise<AlbumEntry[]> {
  return executor.queryRows(`SELECT * FROM ${QUEUES[queue]} ORDER BY id LIMIT ?`, [limit]);
}

/** Oldest first. */
export function selectEntriesToAdd(executor: SqlExecutor, limit: number): Promise<EntryToAdd[]> {
  return executor.queryRows(
    `SELECT entries.*, filePath, mimeType, isAnimated, remoteVersion IS NOT NULL AS isSynced
      FROM (SELECT * FROM ${QUEUES.toAdd} ORDER BY id LIMIT ?) AS entries
      CROSS JOIN memes USING (contentHash)`,
    [limit],
  );
}

/** Returns every entry that has an asset. */
export function selectLinkedEntries(executor: SqlExecutor): Promise<LinkedEntry[]> {
  return executor.queryRows(
    'SELECT id, status, photosAssetId FROM albumEntries WHERE photosAssetId IS NOT NULL',
  );
}

export async function updateEntries(
  executor: SqlExecutor,
  entries: Pick<AlbumEntry, 'id'>[],
  changes: Partial<Omit<AlbumEntry, 'id' | 'contentHash' | 'deletedAt'>>,
): Promise<void> {
  if (entries.length > 0) {
    const assignments = Object.keys(changes).map(column => `${column} = ?`);
    await executor.queryRows(
      `UPDATE albumEntries SET ${assignments.join(', ')}
        WHERE id IN (SELECT value FROM json_each(?))`,
      [...Object.values(changes), JSON.stringify(entries.map(entry => entry.id))],
    );
  }
}

export async function requeueFailedEntries(executor: SqlExecutor): Promise<void> {
  await executor.queryRows(
    `UPDATE albumEntries SET status = 'pending' WHERE id IN (SELECT id FROM ${QUEUES.failed})`,
  );
}

export async function requeueLiveEntries(executor: SqlExecutor): Promise<void> {
  await executor.queryRows(
    "UPDATE albumEntries SET status = 'pending' WHERE deletedAt IS NULL AND status != 'pending'",
  );
}
