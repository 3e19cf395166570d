import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, HeartButton } from '@/src/components/ui';
import { useCuratedHeart } from '@/src/hooks/use-curated-heart';
import { useShareMemes } from '@/src/hooks/use-share-memes';
import { useServices } from '@/src/providers/services.provider';
import type { CuratedItem } from '@/src/types/catalog.type';

/** The heart, and the next step: Save, then Share. */
export function CuratedActions({ item }: { item: CuratedItem }): ReactElement {
  const { t } = useTranslation();
  const { platform } = useServices();
  const { isSaved, isSaving, memeId, toggleSaved } = useCuratedHeart(item);
  const shareMemes = useShareMemes();

  function saveItem(): void {
    platform.system.playHaptic('impact');
    toggleSaved();
  }

  return (
    <BottomBar testID="curated-actions" className="items-center gap-2 px-4 pt-2.5">
      <HeartButton
        variant="filled"
        isFilled={isSaved}
        aria-label={isSaved ? t('detail.remove') : t('detail.save')}
        onPress={toggleSaved}
      />
      {isSaved && memeId ? (
        <Button
          label={t('common.share')}
          icon="export-variant"
          onPress={() => shareMemes([memeId])}
          className="flex-1"
        />
      ) : (
        <Button
          label={isSaving ? t('browse.saving') : t('browse.save')}
          isLoading={isSaving}
          onPress={saveItem}
          className="flex-1"
        />
      )}
    </BottomBar>
  );
}
