import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/src/providers/services.provider';
import type { RecentSearch } from '@/src/types/search.type';

import { queryKeys } from './query-keys';
import { useToast } from './use-toast';

interface RecentSearchActions {
  addRecentSearch: (query: string) => void;
  removeRecentSearch: (query: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearch[] {
  const { listRecentSearches } = useServices().recentSearchService;
  return useQuery({
    queryKey: queryKeys.recentSearches(),
    queryFn: listRecentSearches,
    initialData: listRecentSearches,
  }).data;
}

/** The functions are stable, and each reports its own failure. */
export function useRecentSearchActions(): RecentSearchActions {
  const { recentSearchService } = useServices();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();

  return useMemo(() => {
    function applyUpdate(update: Promise<RecentSearch[]>): void {
      update.then(
        searches => queryClient.setQueryData(queryKeys.recentSearches(), searches),
        showErrorToast,
      );
    }
    return {
      addRecentSearch: query => applyUpdate(recentSearchService.addRecentSearch(query)),
      removeRecentSearch: query => applyUpdate(recentSearchService.removeRecentSearch(query)),
      clearRecentSearches: () => applyUpdate(recentSearchService.clearRecentSearches()),
    };
  }, [recentSearchService, queryClient, showErrorToast]);
}
