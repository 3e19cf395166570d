import Joi from 'joi';

import { MAX_RECENT_SEARCH_COUNT } from '@/src/libs/limits';
import { normalizeText } from '@/src/libs/search/normalize-text';
import { isQueryTooLong, splitOnWhitespace } from '@/src/libs/search/query-words';
import type { Platform } from '@/src/types/platform';
import type { RecentSearch } from '@/src/types/search.type';

import { loadStoredValue } from './stored-value';

const recentSearchesSchema = Joi.array<RecentSearch[]>().items(
  Joi.object({ query: Joi.string().required(), usedAt: Joi.number().required() }),
);

/** Every method returns the current list, latest first. */
export interface RecentSearchService {
  listRecentSearches(): RecentSearch[];
  /** Moves `query` to the top. Ignores a blank or over-long query, which is never searched. */
  addRecentSearch(query: string): Promise<RecentSearch[]>;
  removeRecentSearch(query: string): Promise<RecentSearch[]>;
  clearRecentSearches(): Promise<RecentSearch[]>;
}

/** Spellings with the same key have the same results, so they share one entry. */
function getSearchKey(query: string): string {
  return splitOnWhitespace(query).map(normalizeText).join(' ');
}

function excludeQuery(searches: RecentSearch[], query: string): RecentSearch[] {
  return searches.filter(search => getSearchKey(search.query) !== getSearchKey(query));
}

export async function createRecentSearchService(platform: Platform): Promise<RecentSearchService> {
  const { getValue, updateValue } = await loadStoredValue(platform, {
    key: 'recentSearches',
    schema: recentSearchesSchema,
    defaultValue: [],
  });

  async function addRecentSearch(typedQuery: string): Promise<RecentSearch[]> {
    const query = splitOnWhitespace(typedQuery).join(' ');
    if (query === '' || isQueryTooLong(query)) {
      return getValue();
    }
    const search = { query, usedAt: platform.clock.getTime() };
    return updateValue(searches =>
      [search, ...excludeQuery(searches, query)].slice(0, MAX_RECENT_SEARCH_COUNT),
    );
  }

  return {
    listRecentSearches: getValue,
    addRecentSearch,
    removeRecentSearch: query => updateValue(searches => excludeQuery(searches, query)),
    clearRecentSearches: () => updateValue(() => []),
  };
}
