import { SEARCH_INDEX_VERSION } from '@/src/libs/search/index-tokens';

import type { SqlExecutor } from './database';
import { type SearchDocument, updateSearchIndex } from './search-index.model';

interface SearchState {
  indexVersion: number;
  rebuildCursor: number | null;
}

export async function selectSearchState(executor: SqlExecutor): Promise<SearchState> {
  const [state] = await executor.queryRows<SearchState>('SELECT * FROM searchState');
  return state;
}

/** Records that a rebuild to the current version is due, from the oldest meme. */
export async function resetRebuildCursor(executor: SqlExecutor): Promise<void> {
  await executor.queryRows('UPDATE searchState SET indexVersion = ?, rebuildCursor = ?', [
    SEARCH_INDEX_VERSION,
    Number.MIN_SAFE_INTEGER,
  ]);
}

export async function selectRebuildCounts(
  executor: SqlExecutor,
): Promise<{ doneCount: number; totalCount: number }> {
  const [counts] = await executor.queryRows<{ doneCount: number; totalCount: number }>(
    `SELECT liveCount AS totalCount,
        (SELECT count(*) FROM memes WHERE deletedAt IS NULL AND sortKey <= rebuildCursor) AS doneCount
      FROM libraryTotals, searchState`,
  );
  return counts;
}

async function selectNextDocuments(
  transaction: SqlExecutor,
  limit: number,
): Promise<SearchDocument[]> {
  const rows = await transaction.queryRows<{ sortKey: number; text: string; tags: string }>(
    `SELECT sortKey, ocrText AS text, (
        SELECT json_group_array(json_object('nameKey', nameKey, 'name', tags.name))
        FROM memeTags JOIN tags ON tags.id = tagId
        WHERE memeId = memes.id AND liveSortKey IS NOT NULL) AS tags
      FROM memes WHERE deletedAt IS NULL AND sortKey > (SELECT rebuildCursor FROM searchState)
      ORDER BY sortKey LIMIT ?`,
    [limit],
  );
  return rows.map(row => ({ ...row, tags: JSON.parse(row.tags) }));
}

/**
 * Replaces the index rows of the next `batchSize` live memes, deletes the rows among them that have
 * no live meme, and advances the cursor. A result under `batchSize` means that the rebuild is over.
 */
export async function rebuildNextBatch(
  transaction: SqlExecutor,
  batchSize: number,
): Promise<number> {
  const documents = await selectNextDocuments(transaction, batchSize);
  const nextCursor = documents.length < batchSize ? null : documents[batchSize - 1].sortKey;
  const existingRows = await transaction.queryRows<{ sortKey: number }>(
    `SELECT rowid AS sortKey FROM searchIndex
      WHERE rowid > (SELECT rebuildCursor FROM searchState) AND rowid <= CAST(? AS INTEGER)`,
    [nextCursor ?? Number.MAX_SAFE_INTEGER],
  );
  const removedSortKeys = existingRows.map(row => row.sortKey);
  await updateSearchIndex(transaction, { removedSortKeys, documents });
  await transaction.queryRows('UPDATE searchState SET rebuildCursor = ?', [nextCursor]);
  return documents.length;
}
