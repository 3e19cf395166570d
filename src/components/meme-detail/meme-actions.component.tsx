import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar, Button, HeartButton, IconButton } from '@/src/components/ui';
import { useMemeHeart } from '@/src/hooks/use-meme-heart';
import { useCopyMeme, useShareMemes } from '@/src/hooks/use-share-memes';
import type { Meme } from '@/src/types/meme.type';

interface MemeActionsProps {
  meme: Meme;
  onEditTags: () => void;
}

export function MemeActions({ meme, onEditTags }: MemeActionsProps): ReactElement {
  const { t } = useTranslation();
  const toggleHeart = useMemeHeart();
  const copyMeme = useCopyMeme();
  const shareMemes = useShareMemes();
  const isLive = meme.deletedAt === null;

  return (
    <BottomBar className="items-center gap-2 px-4 pt-2.5">
      <HeartButton
        variant="filled"
        isFilled={isLive}
        aria-label={isLive ? t('detail.remove') : t('detail.save')}
        onPress={() => toggleHeart(meme)}
      />
      <IconButton
        variant="filled"
        icon="tag-outline"
        aria-label={t('tags.editor.title')}
        onPress={onEditTags}
      />
      <IconButton
        variant="filled"
        icon="content-copy"
        aria-label={t('detail.copyImage')}
        onPress={() => copyMeme(meme.id)}
      />
      <Button
        label={t('common.share')}
        icon="export-variant"
        onPress={() => shareMemes([meme.id])}
        className="flex-1"
      />
    </BottomBar>
  );
}
