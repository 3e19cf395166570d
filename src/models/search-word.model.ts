import type { SqlExecutor } from '@/src/models/database';

/**
 * Subtracts the words of the index rows with `sortKeys`, and adds `addedWords`. Call it before those
 * rows change. It writes only the net changes, which are few when a meme keeps its text.
 */
export async function updateWordCounts(
  transaction: SqlExecutor,
  sortKeys: number[],
  addedWords: string[],
): Promise<void> {
  await transaction.queryRows(
    `INSERT INTO searchWords (word, memeCount)
      SELECT word, sum(change) FROM (
        SELECT entry.value AS word, -1 AS change FROM searchIndex, json_each(searchIndex.words) AS entry
        WHERE searchIndex.rowid IN (SELECT value FROM json_each(?))
        UNION ALL SELECT value, 1 FROM json_each(?)
      ) WHERE true GROUP BY word HAVING sum(change) != 0
      ON CONFLICT (word) DO UPDATE SET memeCount = memeCount + excluded.memeCount`,
    [JSON.stringify(sortKeys), JSON.stringify(addedWords)],
  );
  await transaction.queryRows('DELETE FROM searchWords WHERE memeCount = 0');
}

/** Returns those of `candidates` that occur in a live meme, most frequent first. */
export async function selectKnownWords(
  database: SqlExecutor,
  candidates: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ word: string }>(
    `SELECT word FROM searchWords WHERE word IN (SELECT value FROM json_each(?))
      ORDER BY memeCount DESC, word`,
    [JSON.stringify(candidates)],
  );
  return rows.map(row => row.word);
}
