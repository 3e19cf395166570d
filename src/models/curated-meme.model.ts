import type { SqlExecutor } from './database';

export interface CuratedMemeRow {
  id: string;
  filePath: string;
  deletedAt: number | null;
}

/** Returns the id of a live meme for each saved catalog id. */
export async function selectLiveCuratedMemeIds(
  executor: SqlExecutor,
): Promise<Map<string, string>> {
  const rows = await executor.queryRows<{ curatedId: string; id: string }>(
    `SELECT curatedId, id FROM memes INDEXED BY memesCurated
      WHERE curatedId IS NOT NULL AND deletedAt IS NULL`,
  );
  return new Map(rows.map(row => [row.curatedId, row.id]));
}

/** Includes soft-deleted memes. There are several when the host has replaced the item's image. */
export function selectCuratedMemes(
  executor: SqlExecutor,
  curatedId: string,
): Promise<CuratedMemeRow[]> {
  return executor.queryRows<CuratedMemeRow>(
    'SELECT id, filePath, deletedAt FROM memes WHERE curatedId = ? ORDER BY sortKey DESC',
    [curatedId],
  );
}
