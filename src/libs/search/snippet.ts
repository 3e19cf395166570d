import type { Meme } from '@/src/types/meme.type';
import type { Snippet, TextRange } from '@/src/types/search.type';

import { findSourceRanges } from './offset-map';
import { listTagMatchOffsets } from './tag-matching';

// A tile shows about twelve Latin or five CJK characters, so a snippet starts close to its match.
const MAX_LEADING_LENGTH = 6;
const MAX_TRAILING_LENGTH = 40;
/** The part of the matched word that precedes the match, when it is short. */
const LEADING_PATTERN = new RegExp(
  `(?<=^|[\\s\\p{P}])(?:[a-zß-ɏ0-9'’]{0,${MAX_LEADING_LENGTH}}|\\p{L}{1,2})$`,
  'u',
);
/** The rest of the line, cut after a whole word where the line is long. */
const TRAILING_PATTERN = new RegExp(
  `^(?:.{0,${MAX_TRAILING_LENGTH}}(?=\\s|$)|.{${MAX_TRAILING_LENGTH}})`,
  'u',
);

/** Returns the parts of the tag `name` that the normalised query `words` match. */
export function findTagRanges(name: string, words: string[]): TextRange[] {
  return findSourceRanges(name, normalizedName =>
    words
      .filter(word => normalizedName.includes(word))
      .flatMap(word => {
        const offsets = listTagMatchOffsets(normalizedName);
        const start = offsets.find(offset => normalizedName.startsWith(word, offset));
        return start === undefined ? [] : { start, end: start + word.length };
      }),
  );
}

/** Prefers an occurrence that starts a word, which is what people expect to see highlighted. */
function findOccurrence(normalizedText: string, word: string): TextRange | [] {
  const wordStart = ` ${normalizedText}`.indexOf(` ${word}`);
  const start = wordStart >= 0 ? wordStart : normalizedText.indexOf(word);
  return start < 0 ? [] : { start, end: start + word.length };
}

/** Returns one line of `text` from its first match of `words`, or from its start without a match. */
export function buildTextSnippet(text: string, words: string[]): Snippet {
  // Captions are mostly in capitals, which take more room and hide the bold type.
  const source = text.trim().toLowerCase();
  const ranges = findSourceRanges(source, normalizedText =>
    words.flatMap(word => findOccurrence(normalizedText, word)),
  );
  const anchor = ranges[0] ?? { start: 0, end: 0 };
  const leadingText = source.slice(
    Math.max(0, anchor.start - MAX_LEADING_LENGTH - 1),
    anchor.start,
  );
  const start = anchor.start - (LEADING_PATTERN.exec(leadingText)?.[0].length ?? 0);
  const end = anchor.end + (TRAILING_PATTERN.exec(source.slice(anchor.end))?.[0].length ?? 0);
  return {
    type: 'text',
    text: source.slice(start, end).replace(/\s/g, ' ').trimEnd(),
    ranges: ranges
      .filter(range => range.start < end)
      .map(range => ({ start: range.start - start, end: Math.min(range.end, end) - start })),
  };
}

/** Returns the first of `tagNames` that one of `words` matches. */
export function findTagSnippet(tagNames: string[], words: string[]): Snippet | null {
  for (const name of tagNames) {
    const ranges = findTagRanges(name, words);
    if (ranges.length > 0) {
      return { type: 'tag', text: name, ranges };
    }
  }
  return null;
}

/** Describes a meme outside a search: the start of its text, or else its first tag. */
export function buildCaptionSnippet({ ocrText, tags }: Meme): Snippet {
  return ocrText.trim() === '' && tags.length > 0
    ? { type: 'tag', text: tags[0], ranges: [] }
    : buildTextSnippet(ocrText, []);
}
