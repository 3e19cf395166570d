import { listCommittedPrefixes } from '@/src/libs/search/composition';
import { normalizeText } from '@/src/libs/search/normalize-text';
import { isQueryTooLong, parseQueryWords, splitOnWhitespace } from '@/src/libs/search/query-words';
import { listSingleEdits } from '@/src/libs/search/spelling';
import type { SqlExecutor } from '@/src/models/database';
import { selectHasMatch } from '@/src/models/search-result.model';
import { selectKnownWords } from '@/src/models/search-word.model';
import type { SearchResponse } from '@/src/types/search.type';

const MAX_CLOSE_MATCH_COUNT = 3;
/** Each candidate costs an index lookup. */
const MAX_CORRECTION_COUNT = 6;
/** Results show a tag as `#cats`, but its name has no number sign. */
const NUMBER_SIGN_PATTERN = /(?<!\S)[#＃]/g;

export type SearchFallback = Pick<SearchResponse, 'matchType' | 'matchedQuery' | 'closeMatches'>;

function listPartialQueries(query: string, isTyping: boolean): string[] {
  const bareQuery = query.replace(NUMBER_SIGN_PATTERN, '').trim();
  return [
    ...(bareQuery === query.trim() ? [] : [bareQuery]),
    ...(isTyping ? listCommittedPrefixes(bareQuery) : []),
  ];
}

/** Returns `query` with one unknown word replaced by a known one, most frequent word first. */
async function listCorrections(database: SqlExecutor, query: string): Promise<string[]> {
  const typedWords = splitOnWhitespace(query);
  const words = typedWords.map(normalizeText);
  const editsByIndex = words.map(listSingleEdits);
  const edits = editsByIndex.flat();
  if (edits.length === 0) {
    return [];
  }
  const knownWords = await selectKnownWords(database, words.concat(edits));
  return knownWords
    .flatMap(knownWord =>
      words.flatMap((word, index) =>
        !knownWords.includes(word) && editsByIndex[index].includes(knownWord)
          ? [...typedWords.slice(0, index), knownWord, ...typedWords.slice(index + 1)].join(' ')
          : [],
      ),
    )
    .filter(correction => !isQueryTooLong(correction))
    .slice(0, MAX_CORRECTION_COUNT);
}

async function filterQueriesWithResults(
  database: SqlExecutor,
  queries: string[],
): Promise<string[]> {
  const searchableQueries = queries.filter(query => parseQueryWords(query).length > 0);
  if (searchableQueries.length === 0) {
    return [];
  }
  const hasMatch = await selectHasMatch(database, searchableQueries.map(parseQueryWords));
  return searchableQueries.filter((_, index) => hasMatch[index]);
}

/** Chooses what to show for a `query` that has no results. Makes at most two SQL calls. */
export async function findSearchFallback(
  database: SqlExecutor,
  query: string,
  isTyping: boolean,
): Promise<SearchFallback | null> {
  const partialQueries = listPartialQueries(query, isTyping);
  if (isTyping && partialQueries.includes('')) {
    return { matchType: 'partial', matchedQuery: '', closeMatches: [] };
  }
  const corrections = await listCorrections(database, query);
  const queries = await filterQueriesWithResults(database, [...partialQueries, ...corrections]);
  if (queries.length === 0) {
    return null;
  }
  const [matchedQuery] = queries;
  return partialQueries.includes(matchedQuery)
    ? { matchType: 'partial', matchedQuery, closeMatches: [] }
    : { matchType: 'close', matchedQuery, closeMatches: queries.slice(0, MAX_CLOSE_MATCH_COUNT) };
}
