const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MIN_WORD_LENGTH = 3;
const MAX_WORD_LENGTH = 32;
const LATIN_WORD_PATTERN = new RegExp(`[a-z]{${MIN_WORD_LENGTH},}`, 'g');
const CORRECTABLE_PATTERN = new RegExp(`^[a-z]{${MIN_WORD_LENGTH},${MAX_WORD_LENGTH}}$`);

/** Returns the distinct words of `normalizedText` that a close match may offer. */
export function listLatinWords(normalizedText: string): string[] {
  const words = new Set(normalizedText.match(LATIN_WORD_PATTERN));
  return [...words].filter(word => word.length <= MAX_WORD_LENGTH);
}

/**
 * Returns the strings that are one deletion, insertion, substitution or transposition away from
 * `word`. Returns none unless `word` is a Latin word.
 */
export function listSingleEdits(word: string): string[] {
  if (!CORRECTABLE_PATTERN.test(word)) {
    return [];
  }
  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const tailRest = tail.slice(1);
    edits.add(head + tailRest);
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail);
      edits.add(head + letter + tailRest);
    }
  }
  edits.delete(word);
  return [...edits];
}
