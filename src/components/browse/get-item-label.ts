import type { TFunction } from 'i18next';

/** Returns the accessibility label of a curated meme with `tags`. */
export function getItemLabel(tags: string[], t: TFunction): string {
  return tags.join(', ') || t('library.tile.unnamed');
}
