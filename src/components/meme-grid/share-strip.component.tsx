import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui';
import { useShareMemes } from '@/src/hooks/use-share-memes';
import { useSelectionStore } from '@/src/store/selection.store';
import type { Meme } from '@/src/types/meme.type';
import type { TextRange } from '@/src/types/search.type';

import { getMemeLabel } from './get-meme-label';
import { TileStrip } from './tile.component';

interface ShareStripProps {
  meme: Meme;
  caption: string;
  ranges?: readonly TextRange[];
  /** Called on each press of the button. */
  onShare?: () => void;
}

/** A caption and a Share button, which is disabled during multi-select. */
export function ShareStrip({ meme, caption, ranges, onShare }: ShareStripProps): ReactElement {
  const { t } = useTranslation();
  const shareMemes = useShareMemes();
  const isSelecting = useSelectionStore(state => state.scope !== null);

  return (
    <TileStrip caption={caption} ranges={ranges}>
      <IconButton
        icon="export-variant"
        aria-label={t('library.tile.share', { name: getMemeLabel(meme, t) })}
        color="accent"
        size={20}
        isDisabled={isSelecting}
        onPress={() => {
          onShare?.();
          void shareMemes([meme.id]);
        }}
      />
    </TileStrip>
  );
}
