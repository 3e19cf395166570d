import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/src/providers/services.provider';
import type { SearchCursor, SearchPage, SearchResponse } from '@/src/types/search.type';

import { queryKeys } from './query-keys';

function mergePages({ pages }: InfiniteData<SearchPage>): SearchResponse {
  return { ...(pages[0] as SearchResponse), items: pages.flatMap(page => page.items) };
}

/**
 * Each query has its own cache entry, so a slow response never replaces a newer one. The previous
 * response stays as the data until the next arrives, so nothing flashes between keystrokes.
 */
export function useSearch(
  query: string,
  isTyping: boolean,
): UseInfiniteQueryResult<SearchResponse> {
  const { searchService } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.search(query, isTyping),
    queryFn: ({ pageParam }): Promise<SearchPage> =>
      pageParam
        ? searchService.getNextPage(pageParam)
        : searchService.searchMemes(query, { isTyping }),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { dependsOn: ['state', 'tags', 'text'] },
  });
}
