import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/providers/services.provider';
import type { Meme } from '@/src/types/meme.type';

import { queryKeys } from './query-keys';
import { useRestoreMemes, useSoftDeleteMemes } from './use-soft-delete-memes';

/** The cache changes at once and the service applies calls in order, so the last tap wins. */
export function useMemeHeart(): (meme: Meme) => Promise<void> {
  const queryClient = useQueryClient();
  const { platform } = useServices();
  const softDeleteMemes = useSoftDeleteMemes();
  const restoreMemes = useRestoreMemes();

  return async meme => {
    const queryKey = queryKeys.meme(meme.id);
    const isLive = meme.deletedAt === null;
    queryClient.setQueryData<Meme>(queryKey, {
      ...meme,
      deletedAt: isLive ? platform.clock.getTime() : null,
    });
    await (isLive ? softDeleteMemes([meme.id]) : restoreMemes([meme.id]));
    // Reverts the optimistic value if the change failed.
    await queryClient.invalidateQueries({ queryKey });
  };
}
