import type { Language } from '@/src/types/language.type';
import type { Tag } from '@/src/types/meme.type';
import type { TagEntry } from '@/src/types/record.type';

import type { SqlExecutor } from './database';
import { buildUpsert } from './upsert';

export const TAG_COLUMNS = 'tags.id, tags.name, tags.nameKey, tags.memeCount';

interface TagRow extends Omit<Tag, 'memeCount'> {
  namedAt: number;
  createdAt: number;
}

const upsertRows = buildUpsert<TagRow>({
  table: 'tags',
  keyColumns: ['nameKey'],
  constantColumns: ['id', 'createdAt'],
  variableColumns: ['name', 'namedAt'],
  updateCondition: '(excluded.namedAt, excluded.name) > (namedAt, name)',
});

/** Creates missing tags, and gives each tag the spelling of its latest addition. */
export function upsertTags(
  transaction: SqlExecutor,
  entries: TagEntry[],
  createUuid: () => string,
): Promise<void> {
  // Each spelling is written, so that `updateCondition` alone breaks a tie between two of them.
  const latestEntries = new Map<string, TagEntry>();
  for (const entry of entries) {
    if (entry.addedAt > (latestEntries.get(entry.name)?.addedAt ?? -1)) {
      latestEntries.set(entry.name, entry);
    }
  }
  return upsertRows(
    transaction,
    [...latestEntries.values()].map(({ name, nameKey, addedAt }) => ({
      id: createUuid(),
      name,
      nameKey,
      namedAt: addedAt,
      createdAt: addedAt,
    })),
  );
}

/** Includes tags that have no live meme. */
export function selectTags(
  executor: SqlExecutor,
  keyColumn: 'id' | 'nameKey',
  keys: string[],
): Promise<Tag[]> {
  return executor.queryRows<Tag>(
    `SELECT ${TAG_COLUMNS} FROM tags WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
}

/** Most used first. */
export function selectLiveTags(executor: SqlExecutor): Promise<Tag[]> {
  return executor.queryRows<Tag>(
    `SELECT ${TAG_COLUMNS} FROM tags WHERE memeCount > 0 ORDER BY memeCount DESC, nameKey`,
  );
}

export async function selectLiveTagCount(executor: SqlExecutor): Promise<number> {
  const [{ tagCount }] = await executor.queryRows<{ tagCount: number }>(
    'SELECT count(*) AS tagCount FROM tags WHERE memeCount > 0',
  );
  return tagCount;
}

/** Omits a tag that only the catalog supplied, and only for languages other than `language`. */
export function selectTopTags(
  executor: SqlExecutor,
  language: Language,
  limit: number,
): Promise<Tag[]> {
  return executor.queryRows<Tag>(
    `SELECT ${TAG_COLUMNS} FROM tags WHERE memeCount > 0 AND EXISTS (
        SELECT 1 FROM memeTags WHERE tagId = tags.id AND liveSortKey IS NOT NULL
          AND (curatedLanguages = '[]' OR instr(curatedLanguages, json_quote(?))))
      ORDER BY memeCount DESC, nameKey LIMIT ?`,
    [language, limit],
  );
}
