import { StackActions, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';
import { type HeartTap, useCuratedHeartStore } from '@/src/store/curated-heart.store';
import type { CuratedItem } from '@/src/types/catalog.type';

import { queryKeys } from './query-keys';
import { useErrorMessage } from './use-error-message';
import { useLanguage } from './use-language';
import { useSoftDeleteMemes } from './use-soft-delete-memes';
import { useToast } from './use-toast';

interface CuratedHeart {
  /** Follows a tap at once, and the library otherwise. */
  isSaved: boolean;
  isSaving: boolean;
  /** The live meme of the item, if there is one. */
  memeId: string | undefined;
  toggleSaved: () => void;
}

/** Maps the id of each saved catalog item to the id of its live meme. */
export function useSavedMemeIds(): UseQueryResult<Map<string, string>> {
  const { curatedService } = useServices();
  return useQuery({
    queryKey: queryKeys.savedMemeIds(),
    queryFn: curatedService.getSavedMemeIds,
    meta: { dependsOn: ['state'] },
  });
}

export function useCuratedHeart(item: CuratedItem): CuratedHeart {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const { curatedService, platform } = useServices();
  const { showToast, showErrorToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const softDeleteMemes = useSoftDeleteMemes();
  const memeId = useSavedMemeIds().data?.get(item.id);
  const pendingTap = useCuratedHeartStore(state => state.pendingTaps.get(item.id));
  const isSaved = pendingTap?.isSaved ?? memeId !== undefined;

  async function saveItem(tap: HeartTap): Promise<void> {
    const isLatestTap = (): boolean =>
      useCuratedHeartStore.getState().pendingTaps.get(item.id) === tap;
    try {
      const savedMemeId = await curatedService.saveItem(item, language);
      if (savedMemeId !== null && isLatestTap()) {
        // `navigate` would reuse a Meme Detail page that the user has opened since.
        const openMeme = (): void =>
          navigation.dispatch(StackActions.push('MemeDetail', { memeId: savedMemeId }));
        showToast({
          message: t('browse.saved'),
          action: { label: t('browse.view'), onPress: openMeme },
        });
      }
    } catch (error) {
      platform.system.logError(error);
      if (isLatestTap()) {
        showToast({
          kind: 'error',
          message: t('browse.saveFailed', { reason: getErrorMessage(error) }),
          action: { label: t('common.retry'), onPress: () => applyTap({ isSaved: true }) },
        });
      }
    }
  }

  async function applyTap(tap: HeartTap): Promise<void> {
    const { startTap, finishTap } = useCuratedHeartStore.getState();
    startTap(item.id, tap);
    await (tap.isSaved
      ? saveItem(tap)
      : curatedService.removeItem(item.id, softDeleteMemes).catch(showErrorToast));
    // Without the refetch, the heart would show its previous state for a moment.
    await queryClient.invalidateQueries({ queryKey: queryKeys.savedMemeIds() });
    finishTap(item.id, tap);
  }

  return {
    isSaved,
    isSaving: isSaved && memeId === undefined,
    memeId,
    toggleSaved: () => void applyTap({ isSaved: !isSaved }),
  };
}
