import { useState } from 'react';

import { AppError } from '@/src/libs/app-error';
import { MAX_TAGS_PER_MEME } from '@/src/libs/limits';
import { getTagNameKey, parseTagName, splitTagInput } from '@/src/libs/tag-name';

export interface TagDraft {
  text: string;
  names: string[];
  setText(text: string): void;
  /** Throws `tagLimitReached`. */
  toggleTag(name: string): void;
  /** Turns `text` into chips and returns all names. Throws `tagTooLong` or `tagLimitReached`. */
  commitText(): string[];
}

export function includesTag(names: string[], name: string): boolean {
  return names.map(getTagNameKey).includes(getTagNameKey(name));
}

function addTag(names: string[], name: string): string[] {
  if (includesTag(names, name)) return names;
  if (names.length >= MAX_TAGS_PER_MEME) {
    throw new AppError('tagLimitReached', `The draft already has ${names.length} tags`);
  }
  return [...names, parseTagName(name)];
}

export function useTagDraft(): TagDraft {
  const [text, setText] = useState('');
  const [names, setNames] = useState<string[]>([]);

  return {
    text,
    names,
    setText,
    toggleTag(name) {
      const otherNames = names.filter(other => !includesTag([other], name));
      setNames(includesTag(names, name) ? otherNames : addTag(names, name));
    },
    commitText() {
      const allNames = splitTagInput(text).reduce(addTag, names);
      setNames(allNames);
      setText('');
      return allNames;
    },
  };
}
