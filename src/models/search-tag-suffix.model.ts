import type { SqlExecutor } from '@/src/models/database';
import { TAG_COLUMNS } from '@/src/models/tag.model';
import type { Tag } from '@/src/types/meme.type';

export interface TagSuffixes {
  nameKey: string;
  /** The first is the whole normalised name. */
  suffixes: string[];
}

export async function replaceTagSuffixes(
  transaction: SqlExecutor,
  tags: TagSuffixes[],
): Promise<void> {
  const tagsJson = JSON.stringify(tags.map(tag => [tag.nameKey, tag.suffixes]));
  await transaction.queryRows(
    `DELETE FROM searchTagSuffixes WHERE tagId IN (
      SELECT tags.id FROM json_each(?) AS tag CROSS JOIN tags ON tags.nameKey = tag.value ->> 0
    )`,
    [tagsJson],
  );
  await transaction.queryRows(
    `INSERT INTO searchTagSuffixes (suffix, tagId, isWholeName)
      SELECT suffix.value, tags.id, suffix.key = 0
      FROM json_each(?) AS tag
      CROSS JOIN tags ON tags.nameKey = tag.value ->> 0
      CROSS JOIN json_each(tag.value, '$[1]') AS suffix`,
    [tagsJson],
  );
}

/**
 * Returns the tags in use that every one of the normalised `words` matches: an equal name first,
 * then names that start with the first word, and within each rank the most used.
 */
export function selectMatchingTags(
  database: SqlExecutor,
  words: string[],
  limit: number,
): Promise<Tag[]> {
  return database.queryRows<Tag>(
    `SELECT ${TAG_COLUMNS} FROM json_each(?) AS word
      CROSS JOIN searchTagSuffixes
        ON suffix >= word.value AND suffix < word.value || char(0x10ffff)
      CROSS JOIN tags ON tags.id = tagId
      WHERE tags.memeCount > 0
      GROUP BY tags.id HAVING count(DISTINCT word.key) = ?
      ORDER BY max(isWholeName AND suffix = ?) DESC, max(isWholeName AND word.key = 0) DESC,
        tags.memeCount DESC, tags.nameKey
      LIMIT ?`,
    [JSON.stringify(words), words.length, words.join(' '), limit],
  );
}

/** Returns the tags in use whose normalised name is a substring of the text, most used first. */
export function selectContainedTags(
  database: SqlExecutor,
  normalizedText: string,
): Promise<(Tag & { normalizedName: string })[]> {
  return database.queryRows(
    `SELECT ${TAG_COLUMNS}, suffix AS normalizedName FROM searchTagSuffixes
      CROSS JOIN tags ON tags.id = tagId
      WHERE isWholeName AND instr(?, suffix) AND tags.memeCount > 0
      ORDER BY tags.memeCount DESC, tags.nameKey`,
    [normalizedText],
  );
}
