import { CJK_RANGES, normalizeText } from './normalize-text';

/** One match a start position: a whole non-CJK word, or any other single character. */
const TAG_SEGMENT_PATTERN = new RegExp(`(?:(?![${CJK_RANGES}])[\\p{L}\\p{N}\\p{M}])+|\\S`, 'gu');

export function normalizeTagName(name: string): string {
  return normalizeText(name).replace(/\s+/g, ' ').trim();
}

/** Returns the offsets in `normalizedName` at which a query word may start to match. */
export function listTagMatchOffsets(normalizedName: string): number[] {
  return Array.from(normalizedName.matchAll(TAG_SEGMENT_PATTERN), match => match.index);
}

/** Returns the rest of `normalizedName` from each match offset. The first is the whole name. */
export function listTagSuffixes(normalizedName: string): string[] {
  return listTagMatchOffsets(normalizedName).map(offset => normalizedName.slice(offset));
}

/** Delimits the segments of `normalizedText`, so that `includes` on two results compares whole words. */
export function delimitSegments(normalizedText: string): string {
  return ` ${normalizedText.match(TAG_SEGMENT_PATTERN)?.join(' ') ?? ''} `;
}
