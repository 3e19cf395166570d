import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { MemeDetailParams } from '@/src/navigations/navigation.type';
import { useServices } from '@/src/providers/services.provider';

import { queryKeys } from './query-keys';

/** The rest of the list loads when the user is this close to the last loaded meme. */
const PREFETCH_DISTANCE = 3;

interface MemePager {
  memeIds: string[];
  index: number;
  totalCount: number;
  setIndex: (index: number) => void;
}

/** Pages through a snapshot of a list, so that editing a meme never moves it out of view. */
export function useMemePager({ memeId, list }: MemeDetailParams): MemePager {
  const { memeService, searchService } = useServices();
  const loadedIds = useMemo(() => list?.loadedIds ?? [memeId], [list, memeId]);
  const [index, setIndex] = useState(loadedIds.indexOf(memeId));
  const isNearEnd = index >= loadedIds.length - PREFETCH_DISTANCE;

  const { data: allIds } = useQuery({
    queryKey: queryKeys.pagerIds(memeId, list?.source),
    queryFn: () =>
      list?.source.type === 'search'
        ? searchService.listResultIds(list.source.query)
        : memeService.listMemeIds(list?.source ?? { type: 'all' }),
    enabled:
      list !== undefined &&
      (list.totalCount === null || (isNearEnd && list.totalCount > loadedIds.length)),
    gcTime: 0,
  });
  const memeIds = useMemo(
    () => [...new Set([...loadedIds, ...(allIds ?? [])])],
    [loadedIds, allIds],
  );
  const totalCount = allIds ? memeIds.length : (list?.totalCount ?? memeIds.length);

  return { memeIds, index, totalCount, setIndex };
}
