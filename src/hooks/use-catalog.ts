import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getErrorCode } from '@/src/libs/app-error';
import { useServices } from '@/src/providers/services.provider';
import type { CatalogSnapshot } from '@/src/service/catalog.service';

import { queryKeys } from './query-keys';

const STALE_MILLISECONDS = 5 * 60 * 1000;

interface Catalog extends CatalogSnapshot {
  isRefreshing: boolean;
  /** Resolves with whether the host answered with a valid catalog. */
  refreshCatalog: () => Promise<boolean>;
}

/**
 * Returns the cache at once and revalidates it. A stale or failed catalog is requested again when
 * the calling screen gains the focus, or has it when the app returns to the foreground.
 */
export function useCatalog(): Catalog {
  const { catalogService, events } = useServices();
  const queryClient = useQueryClient();
  const { data: cachedItems = null } = useQuery({
    queryKey: queryKeys.catalogCache(),
    queryFn: catalogService.getCachedItems,
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.catalog(),
    queryFn: catalogService.refreshCatalog,
    staleTime: query => (query.state.data?.errorCode ? 0 : STALE_MILLISECONDS),
    refetchOnWindowFocus: false,
  });

  useFocusEffect(
    useCallback(() => {
      function refreshStaleCatalog(): void {
        void queryClient.refetchQueries(
          { queryKey: queryKeys.catalog(), stale: true },
          { cancelRefetch: false },
        );
      }
      refreshStaleCatalog();
      events.on('foregrounded', refreshStaleCatalog);
      return () => events.off('foregrounded', refreshStaleCatalog);
    }, [events, queryClient]),
  );

  return {
    items: data?.items ?? cachedItems,
    errorCode: error ? getErrorCode(error) : (data?.errorCode ?? null),
    isRefreshing: isFetching,
    async refreshCatalog() {
      const result = await refetch({ cancelRefetch: false });
      return result.isSuccess && result.data.errorCode === null;
    },
  };
}
