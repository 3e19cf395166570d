import { HAN_VARIANT_GROUPS } from './han-variants.generated';

/** The body of a character class: Han, kana, Zhuyin and Hangul, without their punctuation. */
export const CJK_RANGES =
  '\\u3005-\\u3007\\u3041-\\u309f\\u30a1-\\u30fa\\u30fc-\\u30ff\\u3105-\\u312f\\u31a0-\\u31bf' +
  '\\u31f0-\\u31ff\\u3400-\\u4dbf\\u4e00-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\u{20000}-\\u{3ffff}';

const QUOTATION_MARKS = '\'"`´«»ʻʼ‘-‟′-‷‹›「-』〝-〟';
const INVISIBLE_CHARACTERS = '\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff';
const VARIATION_SELECTORS = '\\ufe00-\\ufe0f\\u{e0100}-\\u{e01ef}';
const DIACRITICS = '\\u0300-\\u036f';
// With the `u` flag, this range matches unpaired surrogates only.
const SURROGATES = '\\ud800-\\udfff';

const IGNORED_PATTERN = new RegExp(
  `[${QUOTATION_MARKS}${INVISIBLE_CHARACTERS}${VARIATION_SELECTORS}${DIACRITICS}${SURROGATES}]`,
  'gu',
);
/** ASCII text without quotation marks needs no Unicode normalisation, which is the slow step. */
const NON_PLAIN_PATTERN = /[^\n -!#-&(-_a-~]/;
const CONTROL_PATTERN = /[\0-\x1f\x7f-\x9f]/g;
const VARIANT_PATTERN = /[ς〜\u30a1-\u30f6ヽヾ\u3400-\u9fff]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Group 1 is a CJK character, and the rest of the match separates it from the next one. */
export const CJK_SEPARATOR_PATTERN = new RegExp(
  `([${CJK_RANGES}])[\\s\\p{P}]+(?=[${CJK_RANGES}])`,
  'gu',
);

function buildCanonicalForms(): Map<string, string> {
  const canonicalForms = new Map([
    ['ς', 'σ'],
    ['〜', '~'],
    ['ヽ', 'ゝ'],
    ['ヾ', 'ゞ'],
  ]);
  for (let code = 'ァ'.charCodeAt(0); code <= 'ヶ'.charCodeAt(0); code += 1) {
    const hiragana = String.fromCharCode(code - KATAKANA_TO_HIRAGANA_OFFSET);
    canonicalForms.set(String.fromCharCode(code), hiragana);
  }
  for (const group of HAN_VARIANT_GROUPS.split(' ')) {
    for (let index = 1; index < group.length; index += 1) {
      canonicalForms.set(group[index], group[0]);
    }
  }
  return canonicalForms;
}

let canonicalForms: Map<string, string> | undefined;

function getCanonicalForm(character: string): string {
  canonicalForms ??= buildCanonicalForms();
  return canonicalForms.get(character) ?? character;
}

/** The steps of `normalizeText` that depend on one character and its combining marks only. */
export function foldCharacters(text: string): string {
  if (!NON_PLAIN_PATTERN.test(text)) {
    return text.toLowerCase().replaceAll('\n', ' ');
  }
  return (
    text
      // Before decomposition for `´`, which becomes a space, and after it for `é` and `＂`.
      .replace(IGNORED_PATTERN, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(IGNORED_PATTERN, '')
      .normalize('NFC')
      .replace(CONTROL_PATTERN, ' ')
      .replace(VARIANT_PATTERN, getCanonicalForm)
  );
}

/**
 * Returns the form in which text, tags and query words are compared. A change to its output needs
 * a new `SEARCH_INDEX_VERSION`.
 */
export function normalizeText(text: string): string {
  return foldCharacters(text).replace(CJK_SEPARATOR_PATTERN, '$1');
}
