import type { CuratedItem } from '@/src/types/catalog.type';
import { type Language, LANGUAGES } from '@/src/types/language.type';
import type { NewTag } from '@/src/types/record.type';

import { getTagNameKey } from './tag-name';

interface CuratedTag {
  name: string;
  nameKey: string;
  items: CuratedItem[];
}

/** Returns the tags of all languages, `firstLanguage` first. A shared spelling is one tag. */
export function mergeCuratedTags(item: CuratedItem, firstLanguage: Language): NewTag[] {
  const tagsByKey = new Map<string, NewTag>();
  for (const language of new Set([firstLanguage, ...LANGUAGES])) {
    for (const name of item.tags[language]) {
      const nameKey = getTagNameKey(name);
      const tag = tagsByKey.get(nameKey) ?? { name, curatedLanguages: [] };
      tagsByKey.set(nameKey, {
        ...tag,
        curatedLanguages: [...tag.curatedLanguages, language].sort(),
      });
    }
  }
  return [...tagsByKey.values()];
}

/** Returns each tag of `language` with its items, most used first. */
export function groupItemsByTag(items: CuratedItem[], language: Language): CuratedTag[] {
  const tagsByKey = new Map<string, CuratedTag>();
  for (const item of items) {
    for (const name of item.tags[language]) {
      const nameKey = getTagNameKey(name);
      const tag = tagsByKey.get(nameKey) ?? { name, nameKey, items: [] };
      tag.items.push(item);
      tagsByKey.set(nameKey, tag);
    }
  }
  return [...tagsByKey.values()].sort((left, right) => right.items.length - left.items.length);
}

/** Returns the other items that share a tag with `item`. A rarer shared tag ranks higher. */
export function listRelatedItems(
  item: CuratedItem,
  items: CuratedItem[],
  language: Language,
): CuratedItem[] {
  const nameKeys = item.tags[language].map(getTagNameKey);
  const scores = new Map<CuratedItem, number>();
  for (const tag of groupItemsByTag(items, language)) {
    if (nameKeys.includes(tag.nameKey)) {
      for (const other of tag.items.filter(({ id }) => id !== item.id)) {
        scores.set(other, (scores.get(other) ?? 0) + 1 / tag.items.length);
      }
    }
  }
  return [...scores].sort(([, left], [, right]) => right - left).map(([other]) => other);
}
