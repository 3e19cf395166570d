import { CJK_RANGES } from './normalize-text';

const ZHUYIN_TAIL_PATTERN = /[ㄅ-ㄯ][ㄅ-ㄯˉˊˇˋ˙\s]*$/;
const ROMAJI_TAIL_PATTERN = new RegExp(`(?<=[${CJK_RANGES}])[a-zａ-ｚ]+$`, 'u');
/** Hiragana that follow committed text and await conversion to kanji. */
const KANA_TAIL_PATTERN = /(?<=[\u3400-\u9fff\s])[ぁ-ゖ][ぁ-ゖー]*[a-zａ-ｚ]*$/;

/**
 * Returns what `query` may have been before the keyboard's unfinished composition, longest first.
 * A text field reports marked and committed text as one string, so only the script tells them apart.
 */
export function listCommittedPrefixes(query: string): string[] {
  const trimmedQuery = query.trim();
  return [ZHUYIN_TAIL_PATTERN, ROMAJI_TAIL_PATTERN, KANA_TAIL_PATTERN]
    .filter(pattern => pattern.test(trimmedQuery))
    .map(pattern => trimmedQuery.replace(pattern, '').trimEnd());
}
