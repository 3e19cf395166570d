import { normalizeText } from '@/src/libs/search/normalize-text';
import { parseQueryWords } from '@/src/libs/search/query-words';
import type { Meme } from '@/src/types/meme.type';

const CJK_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Bopomofo}ー]/u;

function isLatinWordCharacter(character: string): boolean {
  return /[\p{L}\p{N}\p{M}]/u.test(character) && !CJK_PATTERN.test(character);
}

/** A match may start anywhere except in the middle of a non-CJK word. */
function matchesTag(name: string, word: string): boolean {
  const characters = [...normalizeText(name)];
  return characters.some((character, index) => {
    const isMidWord =
      index > 0 && isLatinWordCharacter(characters[index - 1]) && isLatinWordCharacter(character);
    return !isMidWord && characters.slice(index).join('').startsWith(word);
  });
}

/** Applies the documented matching rules to every meme, with no index. Returns ids in rank order. */
export function searchByBruteForce(memes: Meme[], query: string): string[] {
  const words = parseQueryWords(query);
  const isInTags = (meme: Meme, word: string): boolean =>
    meme.tags.some(name => matchesTag(name, word));
  const getRank = (meme: Meme): number => (words.some(word => isInTags(meme, word)) ? 0 : 1);

  return memes
    .filter(meme => meme.deletedAt === null && words.length > 0)
    .filter(meme =>
      words.every(word => isInTags(meme, word) || normalizeText(meme.ocrText).includes(word)),
    )
    .sort((left, right) => getRank(left) - getRank(right) || right.sortKey - left.sortKey)
    .map(meme => meme.id);
}
