import type { ErrorCode } from '@/src/libs/app-error';

import type { Meme, Page, Tag } from './meme.type';

/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A tag name or an excerpt of recognised text. `ranges` are ascending and never overlap. */
export interface Snippet {
  type: 'tag' | 'text';
  text: string;
  ranges: TextRange[];
}

export interface TagMatch extends Tag {
  /** The parts of `name` that the query matched. */
  ranges: TextRange[];
}

export interface SearchResult extends Meme {
  /** Why the meme matched. */
  snippet: Snippet;
}

export interface SearchSuggestion extends Snippet {
  /** Null for a text suggestion. */
  memeCount: number | null;
}

/** A match's position in the result order: the tag tier first, and each tier newest first. */
export interface ResultPosition {
  tier: 'tag' | 'text';
  sortKey: number;
}

export interface SearchCursor extends ResultPosition {
  query: string;
}

export type SearchPage = Page<SearchResult, SearchCursor>;

export interface SearchResponse extends SearchPage {
  /** The query as typed. */
  query: string;
  /**
   * `exact`: the items match `query`, or there are none.
   * `partial`: they match `query` without an unfinished composition or the `#` before a tag.
   * `close`: `query` matches nothing, and the items match the first of `closeMatches`.
   */
  matchType: 'exact' | 'partial' | 'close';
  /** The query that the items match. Empty when all of `query` is still being composed. */
  matchedQuery: string;
  /** Stops at one more than `MAX_RESULT_COUNT`. */
  resultCount: number;
  suggestions: SearchSuggestion[];
  /** Corrected queries that have results, best first. */
  closeMatches: string[];
}

export interface RecentSearch {
  query: string;
  usedAt: number;
}

export type RebuildStatus =
  | { state: 'idle' | 'finished' }
  | { state: 'running'; doneCount: number; totalCount: number }
  | { state: 'failed'; errorCode: ErrorCode };
