import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/src/providers/services.provider';
import type { ChangeAspect } from '@/src/service/events';
import type { LibraryTotals, Meme, MemeFilter, Page } from '@/src/types/meme.type';

import { queryKeys } from './query-keys';

/** What can change each list's membership or order. Any other change is patched in place. */
const LIST_DEPENDENCIES: Record<MemeFilter['type'], ChangeAspect[]> = {
  all: ['state'],
  deleted: ['state'],
  untagged: ['state', 'tags'],
  tag: ['state', 'tags'],
  mostSent: ['state', 'shares'],
  recentlySent: ['state', 'shares'],
};

function flattenPages(data: InfiniteData<Page<Meme, string>>): Meme[] {
  return data.pages.flatMap(page => page.items);
}

export function useMemeList(filter: MemeFilter): UseInfiniteQueryResult<Meme[]> {
  const { memeService } = useServices();
  return useInfiniteQuery({
    queryKey: queryKeys.memeList(filter),
    queryFn: ({ pageParam }) => memeService.listMemes(filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    meta: { dependsOn: LIST_DEPENDENCIES[filter.type] },
  });
}

/** The data is null for a purged meme. */
export function useMeme(memeId: string): UseQueryResult<Meme | null> {
  const { memeService } = useServices();
  return useQuery({
    queryKey: queryKeys.meme(memeId),
    queryFn: async () => (await memeService.getMemes([memeId])).at(0) ?? null,
    meta: { dependsOn: [] },
  });
}

export function useLibraryTotals(): UseQueryResult<LibraryTotals> {
  const { memeService } = useServices();
  return useQuery({
    queryKey: queryKeys.totals(),
    queryFn: memeService.getTotals,
    meta: { dependsOn: ['state', 'tags', 'text', 'shares'] },
  });
}
