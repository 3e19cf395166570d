import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Services } from '@/src/service/create-services';
import type { ChangeAspect, LibraryChange } from '@/src/service/events';
import type { Meme, Page } from '@/src/types/meme.type';

import { queryKeys } from './query-keys';

/** Past this many changed memes, refetching the visible lists costs less than patching. */
const MAX_PATCHED_MEME_COUNT = 100;

function patchMemes(queryClient: QueryClient, memeIds: string[], memes: Meme[]): void {
  const memesById = new Map(memes.map(meme => [meme.id, meme]));
  for (const memeId of memeIds) {
    queryClient.setQueryData<Meme | null>(queryKeys.meme(memeId), cachedMeme =>
      cachedMeme === undefined ? undefined : (memesById.get(memeId) ?? null),
    );
  }
  const patchPage = (page: Page<Meme, string>): Page<Meme, string> =>
    page.items.some(meme => memesById.has(meme.id))
      ? { ...page, items: page.items.map(meme => memesById.get(meme.id) ?? meme) }
      : page;
  // Setting data would mark an invalidated list as fresh, and it would never be refetched.
  queryClient.setQueriesData<InfiniteData<Page<Meme, string>>>(
    { queryKey: queryKeys.memeLists(), predicate: query => !query.state.isInvalidated },
    data => data && { ...data, pages: data.pages.map(patchPage) },
  );
}

/** A fetch that began before the change would overwrite the update with older data. */
async function waitForLibraryFetches(queryClient: QueryClient): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: query => query.meta?.dependsOn !== undefined,
  });
  await Promise.allSettled(queries.map(query => query.promise));
}

async function applyChange(
  queryClient: QueryClient,
  { memeService }: Services,
  { memeIds, aspects }: LibraryChange,
): Promise<void> {
  const canPatch = memeIds.length <= MAX_PATCHED_MEME_COUNT;
  const memes = canPatch ? await memeService.getMemes(memeIds) : [];
  await waitForLibraryFetches(queryClient);
  if (canPatch) {
    patchMemes(queryClient, memeIds, memes);
  }
  const isAffected = (dependsOn: ChangeAspect[]): boolean =>
    !canPatch || dependsOn.some(aspect => aspects.includes(aspect));
  await queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.dependsOn !== undefined && isAffected(meta.dependsOn),
  });
}

/**
 * Patches changed memes in place and refetches the queries that depend on the change. Changes that
 * arrive during a refetch are applied together after it, so that none of them cancels it.
 */
export function useLibraryCacheUpdates(queryClient: QueryClient, services: Services): void {
  useEffect(() => {
    const pendingChanges: LibraryChange[] = [];
    const applyPendingChanges = services.jobs.createSerialJob(() => {
      const changes = pendingChanges.splice(0);
      return applyChange(queryClient, services, {
        memeIds: [...new Set(changes.flatMap(change => change.memeIds))],
        aspects: [...new Set(changes.flatMap(change => change.aspects))],
      });
    });
    function handleChange(change: LibraryChange): void {
      if (change.aspects.length > 0) {
        pendingChanges.push(change);
        void applyPendingChanges();
      }
    }
    services.events.on('libraryChanged', handleChange);
    return () => services.events.off('libraryChanged', handleChange);
  }, [queryClient, services]);
}
