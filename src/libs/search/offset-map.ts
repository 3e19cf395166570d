import type { TextRange } from '@/src/types/search.type';

import { CJK_SEPARATOR_PATTERN, foldCharacters } from './normalize-text';

/** Characters that fold to exactly one code unit, and that most text consists of. */
const STABLE_RANGES = '\\n -!#-&(-_a-~、。ぁ-ゖァ-ー\\u4e00-\\u9fff！，？';
/** Combining marks, half-width dakuten and Hangul jamo join the character before them. */
const JOINING_RANGES = '\\p{M}ﾞﾟ\\u1160-\\u11ff';
const UNSTABLE_CLUSTER_PATTERN = new RegExp(`[^][${JOINING_RANGES}]+|[^${STABLE_RANGES}]`, 'gu');

/** A span of a step's input that the step replaces with `outputLength` code units. */
interface Replacement extends TextRange {
  outputLength: number;
}

function listFoldReplacements(text: string): Replacement[] {
  return Array.from(text.matchAll(UNSTABLE_CLUSTER_PATTERN), match => ({
    start: match.index,
    end: match.index + match[0].length,
    outputLength: foldCharacters(match[0]).length,
  }));
}

function listSeparatorRemovals(foldedText: string): Replacement[] {
  return Array.from(foldedText.matchAll(CJK_SEPARATOR_PATTERN), match => ({
    start: match.index + match[1].length,
    end: match.index + match[0].length,
    outputLength: 0,
  }));
}

/** Returns the input span that produced the code unit at `outputOffset`. */
function findInputSpan(replacements: Replacement[], outputOffset: number): TextRange {
  let inputOffset = outputOffset;
  for (const { start, end, outputLength } of replacements) {
    if (inputOffset < start) {
      break;
    }
    if (inputOffset < start + outputLength) {
      return { start, end };
    }
    inputOffset += end - start - outputLength;
  }
  return { start: inputOffset, end: inputOffset + 1 };
}

function mapToInput(replacements: Replacement[], range: TextRange): TextRange {
  return {
    start: findInputSpan(replacements, range.start).start,
    end: findInputSpan(replacements, range.end - 1).end,
  };
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const range of ranges.sort((left, right) => left.start - right.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

/**
 * Calls `findRanges` with the normalised form of `text`, and returns its ranges as offsets into
 * `text`, ascending and merged.
 */
export function findSourceRanges(
  text: string,
  findRanges: (normalizedText: string) => TextRange[],
): TextRange[] {
  const foldedText = foldCharacters(text);
  const normalizedText = foldedText.replace(CJK_SEPARATOR_PATTERN, '$1');
  const ranges = findRanges(normalizedText);
  if (ranges.length === 0) {
    return [];
  }
  const removals = normalizedText === foldedText ? [] : listSeparatorRemovals(foldedText);
  const replacements = listFoldReplacements(text);
  return mergeRanges(ranges.map(range => mapToInput(replacements, mapToInput(removals, range))));
}
