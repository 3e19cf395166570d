import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';

import { useToast } from './use-toast';

/** The returned function shows the Undo toast, or the failure. It never rejects. */
export function useSoftDeleteMemes(): (memeIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { memeService } = useServices();
  const { showToast, showErrorToast } = useToast();

  return useCallback(
    async memeIds => {
      try {
        await memeService.softDeleteMemes(memeIds);
        showToast({
          kind: 'removed',
          message:
            memeIds.length === 1
              ? t('detail.removed')
              : t('detail.removedMany', { count: memeIds.length }),
          action: {
            label: t('common.undo'),
            onPress: () => memeService.restoreMemes(memeIds).catch(showErrorToast),
          },
        });
      } catch (error) {
        showErrorToast(error);
      }
    },
    [memeService, showErrorToast, showToast, t],
  );
}

/** The returned function confirms with a toast, or shows the failure. It never rejects. */
export function useRestoreMemes(): (memeIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const { memeService } = useServices();
  const { showToast, showErrorToast } = useToast();

  return memeIds =>
    memeService.restoreMemes(memeIds).then(() => {
      const count = memeIds.length;
      showToast({
        message: count === 1 ? t('detail.restored') : t('detail.restoredMany', { count }),
      });
    }, showErrorToast);
}
