import type { SqlExecutor } from './database';

/** Returns the live content hashes that start with the hex digit `prefix`, one to a line. */
export async function selectLiveHashLines(executor: SqlExecutor, prefix: string): Promise<string> {
  // NOT IN lets SQLite answer from the contentHash index, without reading each row.
  const [{ lines }] = await executor.queryRows<{ lines: string | null }>(
    `SELECT group_concat(contentHash, char(10)) AS lines FROM memes
    WHERE contentHash >= ? AND contentHash < ?
      AND contentHash NOT IN (SELECT contentHash FROM memes WHERE deletedAt IS NOT NULL)`,
    [prefix, `${prefix}g`],
  );
  return lines ?? '';
}

/** Returns the distinct first digits of the memes' hashes, with null for a meme that has no row. */
export async function selectHashPrefixes(
  executor: SqlExecutor,
  memeIds: string[],
): Promise<(string | null)[]> {
  const rows = await executor.queryRows<{ prefix: string | null }>(
    `SELECT DISTINCT substr(memes.contentHash, 1, 1) AS prefix
    FROM json_each(?) AS ids LEFT JOIN memes ON memes.id = ids.value`,
    [JSON.stringify(memeIds)],
  );
  return rows.map(row => row.prefix);
}
