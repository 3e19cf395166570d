import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';
import type { Tag } from '@/src/types/meme.type';

import { useToast } from './use-toast';

/** The returned function shows the Undo toast, or the failure. */
export function useDeleteTag(): (tag: Tag) => void {
  const { t } = useTranslation();
  const { tagService } = useServices();
  const { showToast, showErrorToast } = useToast();

  return tag => {
    tagService.deleteTag(tag).then(deletion => {
      showToast({
        kind: 'deleted',
        message: t('tags.deleted', { name: tag.name }),
        action: {
          label: t('common.undo'),
          onPress: () => tagService.restoreTag(deletion).catch(showErrorToast),
        },
      });
    }, showErrorToast);
  };
}
