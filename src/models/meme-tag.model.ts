import type { SelectionTag } from '@/src/types/meme.type';
import type { TagEntry } from '@/src/types/record.type';

import type { SqlExecutor } from './database';
import { TAG_COLUMNS } from './tag.model';

const IS_APPLIED = 'addedAt > ifnull(removedAt, -1)';

export interface MemeTagWrite {
  memeId: string;
  entry: TagEntry;
  liveSortKey: number | null;
}

/** Each entry's tag must exist. */
export async function upsertMemeTags(
  transaction: SqlExecutor,
  writes: MemeTagWrite[],
): Promise<void> {
  if (writes.length === 0) {
    return;
  }
  const tuples = writes.map(({ memeId, entry, liveSortKey }) => [
    memeId,
    entry.nameKey,
    entry.name,
    entry.curatedLanguages,
    entry.addedAt,
    entry.removedAt,
    liveSortKey,
  ]);
  await transaction.queryRows(
    `INSERT INTO memeTags (memeId, tagId, name, curatedLanguages, addedAt, removedAt, liveSortKey)
      SELECT value ->> 0, (SELECT tags.id FROM tags WHERE nameKey = value ->> 1),
        value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
      FROM json_each(?) WHERE true
      ON CONFLICT (memeId, tagId) DO UPDATE SET name = excluded.name,
        curatedLanguages = excluded.curatedLanguages, addedAt = excluded.addedAt,
        removedAt = excluded.removedAt, liveSortKey = excluded.liveSortKey`,
    [JSON.stringify(tuples)],
  );
}

/** Includes soft-deleted memes. */
export async function selectTaggedMemeIds(executor: SqlExecutor, tagId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ memeId: string }>(
    `SELECT memeId FROM memeTags WHERE tagId = ? AND ${IS_APPLIED} ORDER BY liveSortKey`,
    [tagId],
  );
  return rows.map(row => row.memeId);
}

/** In the order of first addition. */
export function selectSelectionTags(
  executor: SqlExecutor,
  memeIds: string[],
): Promise<SelectionTag[]> {
  return executor.queryRows<SelectionTag>(
    `SELECT ${TAG_COLUMNS}, count(*) AS selectedCount FROM memeTags JOIN tags ON tags.id = tagId
      WHERE memeId IN (SELECT value FROM json_each(?)) AND ${IS_APPLIED}
      GROUP BY tags.id ORDER BY min(addedAt), nameKey`,
    [JSON.stringify(memeIds)],
  );
}
