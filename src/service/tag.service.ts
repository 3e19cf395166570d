import { MAX_TAGS_PER_MEME } from '@/src/libs/limits';
import {
  addRecordTags,
  getAppliedTags,
  removeRecordTag,
  renameRecordTag,
  restoreRecordTag,
} from '@/src/libs/record-edits';
import { getTagNameKey, parseTagName } from '@/src/libs/tag-name';
import { selectSelectionTags, selectTaggedMemeIds } from '@/src/models/meme-tag.model';
import {
  selectLiveTagCount,
  selectLiveTags,
  selectTags,
  selectTopTags,
} from '@/src/models/tag.model';
import type { Language } from '@/src/types/language.type';
import type { SelectionTag, Tag } from '@/src/types/meme.type';

import { loadTagSpellings } from './library/tag-spellings';
import type { ServiceContext } from './service-context';

/** What `restoreTag` needs to reverse a deletion. */
export interface TagDeletion {
  nameKey: string;
  memeIds: string[];
}

export interface TagService {
  /** Returns the tags of live memes, most used first. */
  listTags(): Promise<Tag[]>;
  listTopTags(language: Language, limit: number): Promise<Tag[]>;
  listSelectionTags(memeIds: string[]): Promise<SelectionTag[]>;
  countTags(): Promise<number>;
  /** Returns null when no live meme has the tag. */
  getTag(tagId: string): Promise<Tag | null>;
  /** Returns null when no live meme has the tag. */
  findTagByName(name: string): Promise<Tag | null>;
  /**
   * Rejects an invalid name before any change. A meme that would exceed the tag limit gets none of
   * the names, and counts as refused.
   */
  addTags(memeIds: string[], names: string[]): Promise<{ refusedCount: number }>;
  removeTag(memeIds: string[], nameKey: string): Promise<void>;
  /** Merges the tag into another when `newName` is already in use. */
  renameTag(tag: Tag, newName: string): Promise<void>;
  deleteTag(tag: Tag): Promise<TagDeletion>;
  restoreTag(deletion: TagDeletion): Promise<void>;
}

export function createTagService({ database, recordWriter }: ServiceContext): TagService {
  async function findLiveTag(keyColumn: 'id' | 'nameKey', key: string): Promise<Tag | null> {
    const tags = await selectTags(database, keyColumn, [key]);
    return tags.find(tag => tag.memeCount > 0) ?? null;
  }

  function findTagByName(name: string): Promise<Tag | null> {
    return findLiveTag('nameKey', getTagNameKey(name));
  }

  async function addTags(memeIds: string[], names: string[]): Promise<{ refusedCount: number }> {
    const typedTags = names.map(name => ({ name: parseTagName(name), curatedLanguages: [] }));
    const tags = typedTags.map(await loadTagSpellings(database, typedTags));
    let refusedCount = 0;
    await recordWriter.editMemes(memeIds, (record, now) => {
      const taggedRecord = addRecordTags(record, tags, now);
      if (taggedRecord !== record && getAppliedTags(taggedRecord).length > MAX_TAGS_PER_MEME) {
        refusedCount += 1;
        return record;
      }
      return taggedRecord;
    });
    return { refusedCount };
  }

  function removeTag(memeIds: string[], nameKey: string): Promise<void> {
    return recordWriter.editMemes(memeIds, (record, now) => removeRecordTag(record, nameKey, now));
  }

  async function renameTag(tag: Tag, newName: string): Promise<void> {
    const typedName = parseTagName(newName);
    const existingTag = await findTagByName(typedName);
    const name = existingTag && existingTag.id !== tag.id ? existingTag.name : typedName;
    if (name !== tag.name) {
      await recordWriter.editMemes(await selectTaggedMemeIds(database, tag.id), (record, now) =>
        renameRecordTag(record, tag.nameKey, name, now),
      );
    }
  }

  async function deleteTag({ id, nameKey }: Tag): Promise<TagDeletion> {
    const memeIds = await selectTaggedMemeIds(database, id);
    await removeTag(memeIds, nameKey);
    return { nameKey, memeIds };
  }

  return {
    listTags: () => selectLiveTags(database),
    listTopTags: (language, limit) => selectTopTags(database, language, limit),
    listSelectionTags: memeIds => selectSelectionTags(database, memeIds),
    countTags: () => selectLiveTagCount(database),
    getTag: tagId => findLiveTag('id', tagId),
    findTagByName,
    addTags,
    removeTag,
    renameTag,
    deleteTag,
    restoreTag: ({ nameKey, memeIds }) =>
      recordWriter.editMemes(memeIds, (record, now) => restoreRecordTag(record, nameKey, now)),
  };
}
