import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';

import { useToast } from './use-toast';

/** The returned function resolves with whether the share completed, and reports any failure. */
export function useShareMemes(): (memeIds: string[]) => Promise<boolean> {
  const { shareService } = useServices();
  const { showErrorToast } = useToast();

  return useCallback(
    async memeIds => {
      try {
        return (await shareService.shareMemes(memeIds)) === 'completed';
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    },
    [shareService, showErrorToast],
  );
}

export function useCopyMeme(): (memeId: string) => void {
  const { t } = useTranslation();
  const { shareService } = useServices();
  const { showToast, showErrorToast } = useToast();

  return memeId => {
    shareService
      .copyMeme(memeId)
      .then(() => showToast({ message: t('detail.imageCopied') }), showErrorToast);
  };
}
