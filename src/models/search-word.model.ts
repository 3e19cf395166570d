import type { SqlExecutor } from '@/src/models/database';

/** Adds (`+`) or subtracts (`-`) the words of the index rows with `sortKeys`. */
export async function updateWordCounts(
  transaction: SqlExecutor,
  sign: '+' | '-',
  sortKeys: number[],
): Promise<void> {
  await transaction.queryRows(
    `INSERT INTO searchWords (word, memeCount)
      SELECT word.value, ${sign}count(*) FROM searchIndex, json_each(searchIndex.words) AS word
      WHERE searchIndex.rowid IN (SELECT value FROM json_each(?)) GROUP BY word.value
      ON CONFLICT (word) DO UPDATE SET memeCount = memeCount + excluded.memeCount`,
    [JSON.stringify(sortKeys)],
  );
}

export async function deleteUnusedWords(transaction: SqlExecutor): Promise<void> {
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
