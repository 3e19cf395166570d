import { getTagNameKey } from '@/src/libs/tag-name';
import type { SqlExecutor } from '@/src/models/database';
import { selectTags } from '@/src/models/tag.model';
import type { NewTag } from '@/src/types/record.type';

/** Gives each tag that is already in use its existing spelling, so "Cats" reuses "cats". */
export async function resolveTagSpellings(
  executor: SqlExecutor,
  tags: NewTag[],
): Promise<NewTag[]> {
  if (tags.length === 0) {
    return [];
  }
  const nameKeys = tags.map(tag => getTagNameKey(tag.name));
  const storedTags = await selectTags(executor, 'nameKey', nameKeys);
  return tags.map((tag, index) => {
    const liveTag = storedTags.find(
      ({ nameKey, memeCount }) => nameKey === nameKeys[index] && memeCount > 0,
    );
    return { ...tag, name: liveTag?.name ?? tag.name };
  });
}
