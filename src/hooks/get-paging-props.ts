import type { UseInfiniteQueryResult } from '@tanstack/react-query';

export interface PagingProps {
  onEndReached?: () => void;
  isLoadingMore?: boolean;
}

/** Returns the props with which a grid loads the next page of `query`. */
export function getPagingProps(query: UseInfiniteQueryResult): PagingProps {
  // Cancelling a refetch would keep its outdated pages.
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });

  return {
    onEndReached: query.hasNextPage ? loadNextPage : undefined,
    isLoadingMore: query.isFetchingNextPage,
  };
}
