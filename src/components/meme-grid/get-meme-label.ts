import type { TFunction } from 'i18next';

import type { Meme } from '@/src/types/meme.type';

const MAX_LABEL_TEXT_LENGTH = 200;

/** Returns the recognised text on one line, cut to a length that is useful when read aloud. */
export function getTextExcerpt(meme: Meme): string {
  return [...meme.ocrText.replace(/\s+/g, ' ').trim()].slice(0, MAX_LABEL_TEXT_LENGTH).join('');
}

/** Returns the accessibility label of a meme: its tags, then its recognised text. */
export function getMemeLabel(meme: Meme, t: TFunction): string {
  return (
    [...meme.tags, getTextExcerpt(meme)].filter(Boolean).join(', ') || t('library.tile.unnamed')
  );
}
