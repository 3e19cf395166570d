import { getTagNameKey } from '@/src/libs/tag-name';
import type { SqlExecutor } from '@/src/models/database';
import { selectTags } from '@/src/models/tag.model';
import type { NewTag } from '@/src/types/record.type';

/**
 * Returns a function that gives one of `tags` the spelling that is already in use, or else its
 * first spelling in `tags`, so that "Cats" reuses "cats".
 */
export async function loadTagSpellings(
  executor: SqlExecutor,
  tags: NewTag[],
): Promise<(tag: NewTag) => NewTag> {
  const spellings = new Map([...tags].reverse().map(({ name }) => [getTagNameKey(name), name]));
  const storedTags =
    tags.length > 0 ? await selectTags(executor, 'nameKey', [...spellings.keys()]) : [];
  for (const { nameKey, name } of storedTags.filter(tag => tag.memeCount > 0)) {
    spellings.set(nameKey, name);
  }
  return tag => ({ ...tag, name: spellings.get(getTagNameKey(tag.name)) ?? tag.name });
}
