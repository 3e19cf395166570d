/** Raise it when normalisation or the tokens change: the app then rebuilds the index. */
export const SEARCH_INDEX_VERSION = 1;

// FTS5's ascii tokenizer splits at ASCII punctuation and keeps every non-ASCII character.
// Normalised text has no full-width forms, so these are free to serve as escapes and as a marker.
const ASCII_PUNCTUATION_PATTERN = /[!-/:-@[-`{-~]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const TAG_MARKER = 'Ｔ';

const TRIGRAM_LENGTH = 3;
const TRIGRAM_PATTERN = /(?=(\S{1,3}))\S/gu;

function escapePunctuation(normalizedText: string): string {
  return normalizedText.replace(ASCII_PUNCTUATION_PATTERN, character =>
    String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
  );
}

/** `cats` gives `cat ats ts s`. The short tokens also keep a phrase from crossing into the next word. */
export function buildTextTokens(normalizedText: string): string {
  return escapePunctuation(normalizedText).replace(TRIGRAM_PATTERN, '$1 ');
}

/** Returns one marked token for each query word that matches the tag with these `suffixes`. */
export function buildTagTokens(suffixes: string[]): string {
  const tokens = new Set<string>();
  for (const suffix of suffixes) {
    let token = TAG_MARKER;
    for (const character of escapePunctuation(suffix.split(' ')[0])) {
      token += character;
      tokens.add(token);
    }
  }
  return [...tokens].join(' ');
}

function buildTextTerm(word: string): string {
  const tokens = buildTextTokens(word).trimEnd().split(' ');
  return tokens.length < TRIGRAM_LENGTH
    ? `"${tokens[0]}"*`
    : `"${tokens.slice(0, 1 - TRIGRAM_LENGTH).join(' ')}"`;
}

function buildTagTerm(word: string): string {
  return `"${TAG_MARKER}${escapePunctuation(word)}"`;
}

/** FTS5 expressions for the two ranks of a result list. No meme matches both. */
export interface TierExpressions {
  tag: string;
  text: string;
  /** The union of both. */
  any: string;
}

/** `words` must be normalised and not empty. Every term is quoted, so none acts as an operator. */
export function buildTierExpressions(words: string[]): TierExpressions {
  const tagTerms = words.map(buildTagTerm);
  const textTerms = words.map(buildTextTerm);
  const anyWordInTag = `(${tagTerms.join(' OR ')})`;
  const everyWordAnywhere = words
    .map((_, index) => `(${tagTerms[index]} OR ${textTerms[index]})`)
    .join(' AND ');
  return {
    tag: words.length === 1 ? anyWordInTag : `${anyWordInTag} AND ${everyWordAnywhere}`,
    text: `(${textTerms.join(' AND ')}) NOT ${anyWordInTag}`,
    any: everyWordAnywhere,
  };
}
