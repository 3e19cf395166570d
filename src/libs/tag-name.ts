import { AppError } from './app-error';
import { cleanText, countCodePoints } from './clean-text';
import { MAX_TAG_LENGTH } from './limits';

// The joiners U+200C and U+200D are absent, because emoji sequences need them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
// The lookahead keeps the keycap emoji, which starts with a number sign.
const LEADING_NUMBER_SIGNS = /^(?:[#＃](?![\uFE0F\u20E3])\s*)+/;
const TAG_SEPARATORS = /[,，、､\r\n]|\s(?=[#＃]\S)/;

/** Returns the spelling to store. */
export function cleanTagName(input: string): string {
  return cleanText(input.replace(INVISIBLE_CHARACTERS, ''))
    .replace(LEADING_NUMBER_SIGNS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the identity of a tag: two names with the same key are the same tag. */
export function getTagNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Splits typed or pasted text into cleaned, non-empty names. Does not check their length. */
export function splitTagInput(input: string): string[] {
  return input
    .split(TAG_SEPARATORS)
    .map(cleanTagName)
    .filter(name => name !== '');
}

export function isTagNameTooLong(name: string): boolean {
  return countCodePoints(name) > MAX_TAG_LENGTH;
}

/** Returns the cleaned name. Throws `tagEmpty` or `tagTooLong`. */
export function parseTagName(input: string): string {
  const name = cleanTagName(input);
  if (name === '') {
    throw new AppError('tagEmpty', 'Tag name is empty after cleaning');
  }
  if (isTagNameTooLong(name)) {
    throw new AppError(
      'tagTooLong',
      `Tag name has ${countCodePoints(name)} code points; the maximum is ${MAX_TAG_LENGTH}`,
    );
  }
  return name;
}
