import { AppError } from '@/src/libs/app-error';
import { countCodePoints } from '@/src/libs/clean-text';
import { MAX_QUERY_LENGTH } from '@/src/libs/limits';

import { CJK_RANGES, normalizeText } from './normalize-text';

const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`, 'u');
const EDGE_PUNCTUATION_PATTERN = /^\p{P}+|\p{P}+$/gu;
const PUNCTUATION_WORD_PATTERN = /^\p{P}+$/u;

export function isQueryTooLong(query: string): boolean {
  return countCodePoints(query.trim()) > MAX_QUERY_LENGTH;
}

export function splitOnWhitespace(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Returns the distinct normalised words of `query`. Throws `queryTooLong`. */
export function parseQueryWords(query: string): string[] {
  if (isQueryTooLong(query)) {
    throw new AppError('queryTooLong', `query exceeds ${MAX_QUERY_LENGTH} code points`);
  }
  const words = splitOnWhitespace(query)
    // Normalisation can produce whitespace, for example from a control character.
    .flatMap(word => splitOnWhitespace(normalizeText(word)))
    .map(word => (CJK_PATTERN.test(word) ? word.replace(EDGE_PUNCTUATION_PATTERN, '') : word));
  // The index has no punctuation between CJK characters, so `貓 & 狗` must not require its `&`.
  const hasCjkWord = words.some(word => CJK_PATTERN.test(word));
  return [...new Set(words.filter(word => !hasCjkWord || !PUNCTUATION_WORD_PATTERN.test(word)))];
}
