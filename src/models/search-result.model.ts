import { buildTierExpressions } from '@/src/libs/search/index-tokens';
import type { Meme } from '@/src/types/meme.type';
import type { ResultPosition } from '@/src/types/search.type';

import type { SqlExecutor } from './database';
import { MEME_COLUMNS, type MemeRow, parseMemeRow } from './meme.model';

/** The sortKeys of each tier, newest first. */
export type TierSortKeys = Record<ResultPosition['tier'], number[]>;

interface MatchRange {
  /** Excludes this position and all before it. */
  after?: ResultPosition;
  /** Applies to both tiers together. */
  limit: number;
  /** The text tier returns this many even when the tag tier has reached `limit`. */
  minTextCount?: number;
}

// FTS5 ignores a rowid bound that is not an integer.
const SELECT_TIER = `SELECT rowid AS sortKey FROM searchIndex
  WHERE searchIndex MATCH ? AND rowid < CAST(? AS INTEGER) ORDER BY rowid DESC`;

/** FTS5 reads each tier in rowid order and stops at the limit, however many memes match. */
export async function selectMatchSortKeys(
  database: SqlExecutor,
  words: string[],
  { after, limit, minTextCount = 0 }: MatchRange,
): Promise<TierSortKeys> {
  const expressions = buildTierExpressions(words);
  const getUpperBound = (tier: ResultPosition['tier']): number =>
    after?.tier === tier ? after.sortKey : Number.MAX_SAFE_INTEGER;
  const [row] = await database.queryRows<{ tag: string; text: string }>(
    `WITH tagTier AS MATERIALIZED (${SELECT_TIER} LIMIT ?)
      SELECT (SELECT json_group_array(sortKey) FROM tagTier) AS tag,
        (SELECT json_group_array(sortKey) FROM (
          ${SELECT_TIER} LIMIT max(?, ? - (SELECT count(*) FROM tagTier))
        )) AS text`,
    [
      ...[expressions.tag, getUpperBound('tag'), after?.tier === 'text' ? 0 : limit],
      ...[expressions.text, getUpperBound('text'), minTextCount, limit],
    ],
  );
  return { tag: JSON.parse(row.tag), text: JSON.parse(row.text) };
}

/** Returns the id of every match, in result order. */
export async function selectMatchIds(database: SqlExecutor, words: string[]): Promise<string[]> {
  const expressions = buildTierExpressions(words);
  const rows = await database.queryRows<{ id: string }>(
    `SELECT memes.id FROM json_each(?) AS tier
      CROSS JOIN searchIndex ON searchIndex MATCH tier.value
      CROSS JOIN memes ON memes.sortKey = searchIndex.rowid
      ORDER BY tier.key, memes.sortKey DESC`,
    [JSON.stringify([expressions.tag, expressions.text])],
  );
  return rows.map(row => row.id);
}

/** Returns, for each list of words, whether any meme matches it. */
export async function selectHasMatch(
  database: SqlExecutor,
  wordLists: string[][],
): Promise<boolean[]> {
  const rows = await database.queryRows<{ hasMatch: number }>(
    `SELECT EXISTS (SELECT 1 FROM searchIndex WHERE searchIndex MATCH candidate.value) AS hasMatch
      FROM json_each(?) AS candidate ORDER BY candidate.key`,
    [JSON.stringify(wordLists.map(words => buildTierExpressions(words).any))],
  );
  return rows.map(row => row.hasMatch === 1);
}

/** Keeps the order of `sortKeys`, and omits a meme that was deleted since the index was read. */
export async function selectLiveMemes(database: SqlExecutor, sortKeys: number[]): Promise<Meme[]> {
  const rows = await database.queryRows<MemeRow>(
    `SELECT ${MEME_COLUMNS} FROM json_each(?) AS requested
      CROSS JOIN memes ON memes.sortKey = requested.value
      WHERE deletedAt IS NULL ORDER BY requested.key`,
    [JSON.stringify(sortKeys)],
  );
  return rows.map(parseMemeRow);
}
