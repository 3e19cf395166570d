import type { SqlExecutor } from '@/src/models/database';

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
