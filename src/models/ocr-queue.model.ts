import type { Meme, OcrStatus } from '@/src/types/meme.type';

import type { SqlExecutor } from './database';

export type PendingMeme = Pick<Meme, 'id' | 'filePath'>;

/** Newest first. */
export function selectPendingMemes(executor: SqlExecutor, limit: number): Promise<PendingMeme[]> {
  return executor.queryRows<PendingMeme>(
    `SELECT id, filePath FROM memes INDEXED BY memesPendingOcr
      WHERE deletedAt IS NULL AND ocrStatus = 'pending' ORDER BY sortKey DESC LIMIT ?`,
    [limit],
  );
}

/** Omits memes with text from the user, which only an explicit Re-run may replace. */
export async function selectFailedMemeIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(
    "SELECT id FROM memes WHERE ocrStatus = 'failed' AND textOrigin IS NOT 'user'",
  );
  return rows.map(row => row.id);
}

export async function updateOcrStatus(
  executor: SqlExecutor,
  memeIds: string[],
  expectedStatuses: OcrStatus[],
  newStatus: OcrStatus,
): Promise<void> {
  await executor.queryRows(
    `UPDATE memes SET ocrStatus = ? WHERE id IN (SELECT value FROM json_each(?))
      AND ocrStatus IN (SELECT value FROM json_each(?))`,
    [newStatus, JSON.stringify(memeIds), JSON.stringify(expectedStatuses)],
  );
}
