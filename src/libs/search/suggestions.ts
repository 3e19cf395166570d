import type { SearchSuggestion, Snippet, TagMatch } from '@/src/types/search.type';

export const MAX_SUGGESTION_COUNT = 3;

function isPrefixMatch(snippet: Snippet): boolean {
  return snippet.ranges[0]?.start === 0;
}

/** Returns the tags, then the distinct text snippets. One row is kept for a snippet, if any exists. */
export function buildSuggestions(tags: TagMatch[], snippets: Snippet[]): SearchSuggestion[] {
  const tagSuggestions = tags.map(({ name, ranges, memeCount }): SearchSuggestion => ({
    type: 'tag',
    text: name,
    ranges,
    memeCount,
  }));
  const textSuggestions = snippets
    .filter((snippet, index) => snippets.findIndex(({ text }) => text === snippet.text) === index)
    .sort((left, right) => Number(isPrefixMatch(right)) - Number(isPrefixMatch(left)))
    .map(snippet => ({ ...snippet, memeCount: null }));
  const tagCount = MAX_SUGGESTION_COUNT - Math.min(1, textSuggestions.length);
  return [...tagSuggestions.slice(0, tagCount), ...textSuggestions].slice(0, MAX_SUGGESTION_COUNT);
}
