import { MAX_RESULT_COUNT, SEARCH_PAGE_SIZE } from '@/src/libs/limits';
import { parseQueryWords } from '@/src/libs/search/query-words';
import { buildTextSnippet, findTagSnippet } from '@/src/libs/search/snippet';
import { buildSuggestions, MAX_SUGGESTION_COUNT } from '@/src/libs/search/suggestions';
import type { SqlExecutor } from '@/src/models/database';
import {
  selectLiveMemes,
  selectMatchIds,
  selectMatchSortKeys,
  type TierSortKeys,
} from '@/src/models/search-result.model';
import type {
  SearchCursor,
  SearchPage,
  SearchResponse,
  SearchResult,
} from '@/src/types/search.type';

import { findSearchFallback } from './search-fallback';
import { createTagSearchService, type TagSearchService } from './tag-search.service';

/** Methods that take a query reject with `queryTooLong`. */
export interface SearchService extends TagSearchService {
  /**
   * Returns the first page with its count and suggestions. While `isTyping`, a query without
   * results ignores the characters that the keyboard may still be composing.
   */
  searchMemes(query: string, options?: { isTyping: boolean }): Promise<SearchResponse>;
  getNextPage(cursor: SearchCursor): Promise<SearchPage>;
  /** Returns every exact match, in result order. */
  listResultIds(query: string): Promise<string[]>;
}

type FirstPage = SearchPage & Pick<SearchResponse, 'resultCount' | 'suggestions'>;

const EMPTY_PAGE: FirstPage = { items: [], nextCursor: null, resultCount: 0, suggestions: [] };

function listPageSortKeys({ tag, text }: TierSortKeys): number[] {
  return tag.concat(text).slice(0, SEARCH_PAGE_SIZE);
}

function getNextCursor(query: string, sortKeys: TierSortKeys): SearchCursor | null {
  if (sortKeys.tag.length + sortKeys.text.length <= SEARCH_PAGE_SIZE) {
    return null;
  }
  const tier = sortKeys.tag.length >= SEARCH_PAGE_SIZE ? 'tag' : 'text';
  return { query, tier, sortKey: listPageSortKeys(sortKeys)[SEARCH_PAGE_SIZE - 1] };
}

export function createSearchService(database: SqlExecutor): SearchService {
  const tagSearchService = createTagSearchService(database);

  async function loadResults(
    sortKeys: number[],
    tagTier: number[],
    words: string[],
  ): Promise<SearchResult[]> {
    const memes = await selectLiveMemes(database, sortKeys);
    return memes.map(meme => {
      const tagSnippet = tagTier.includes(meme.sortKey) ? findTagSnippet(meme.tags, words) : null;
      return { ...meme, snippet: tagSnippet ?? buildTextSnippet(meme.ocrText, words) };
    });
  }

  async function loadFirstPage(query: string): Promise<FirstPage> {
    const words = parseQueryWords(query);
    if (words.length === 0) {
      return EMPTY_PAGE;
    }
    const limit = MAX_RESULT_COUNT + 1;
    const sortKeys = await selectMatchSortKeys(database, words, {
      limit,
      minTextCount: MAX_SUGGESTION_COUNT,
    });
    const pageSortKeys = listPageSortKeys(sortKeys);
    if (pageSortKeys.length === 0) {
      return EMPTY_PAGE;
    }
    // Text suggestions come from the text tier, which can start beyond the first page.
    const loadedSortKeys = new Set(
      pageSortKeys.concat(sortKeys.text.slice(0, MAX_SUGGESTION_COUNT)),
    );
    const results = await loadResults([...loadedSortKeys], sortKeys.tag, words);
    const tags =
      sortKeys.tag.length > 0 ? await tagSearchService.searchTags(query, MAX_SUGGESTION_COUNT) : [];
    const snippets = results.map(result => result.snippet).filter(({ type }) => type === 'text');
    return {
      items: results.filter(result => pageSortKeys.includes(result.sortKey)),
      nextCursor: getNextCursor(query, sortKeys),
      resultCount: Math.min(limit, sortKeys.tag.length + sortKeys.text.length),
      suggestions: buildSuggestions(tags, snippets),
    };
  }

  return {
    ...tagSearchService,

    async searchMemes(query, { isTyping } = { isTyping: false }) {
      const page = await loadFirstPage(query);
      const fallback =
        page.resultCount === 0 ? await findSearchFallback(database, query, isTyping) : null;
      return fallback
        ? { ...(await loadFirstPage(fallback.matchedQuery)), ...fallback, query }
        : { ...page, query, matchType: 'exact', matchedQuery: query.trim(), closeMatches: [] };
    },

    async getNextPage(cursor) {
      const words = parseQueryWords(cursor.query);
      const sortKeys = await selectMatchSortKeys(database, words, {
        after: cursor,
        limit: SEARCH_PAGE_SIZE + 1,
      });
      return {
        items: await loadResults(listPageSortKeys(sortKeys), sortKeys.tag, words),
        nextCursor: getNextCursor(cursor.query, sortKeys),
      };
    },

    async listResultIds(query) {
      const words = parseQueryWords(query);
      return words.length === 0 ? [] : selectMatchIds(database, words);
    },
  };
}
