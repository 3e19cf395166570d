import type { SqlExecutor } from './database';

export interface SyncState {
  /** The cloud account that the library syncs with. Null before the first sync. */
  accountId: string | null;
  cursor: string | null;
  lastSyncedAt: number | null;
}

export async function selectSyncState(executor: SqlExecutor): Promise<SyncState> {
  const [state] = await executor.queryRows<SyncState>('SELECT * FROM syncState');
  return state;
}

export async function updateSyncState<Column extends keyof SyncState>(
  executor: SqlExecutor,
  column: Column,
  value: SyncState[Column],
): Promise<void> {
  await executor.queryRows(`UPDATE syncState SET ${column} = ?`, [value]);
}

/** Discards all knowledge of the cloud. The next sync pulls every record, and pushes the rest. */
export async function resetSyncState(transaction: SqlExecutor, accountId: string): Promise<void> {
  // A deletion in one account must not delete the same image in another account's library.
  await transaction.queryRows(
    `UPDATE memes SET updatedAt = 0
      WHERE deletedAt IS NOT NULL AND (SELECT accountId FROM syncState) != ?`,
    [accountId],
  );
  await transaction.queryRows(
    'DELETE FROM tombstones WHERE (SELECT accountId FROM syncState) != ?',
    [accountId],
  );
  for (const table of ['memes', 'tombstones']) {
    await transaction.queryRows(`UPDATE ${table} SET needsPush = 1, remoteVersion = NULL`);
  }
  await transaction.queryRows('DELETE FROM cloudFiles');
  await transaction.queryRows('DELETE FROM skippedRecords');
  await transaction.queryRows(
    'UPDATE syncState SET accountId = ?, cursor = NULL, lastSyncedAt = NULL',
    [accountId],
  );
}
