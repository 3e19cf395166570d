import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/src/providers/services.provider';
import { useSelectionStore } from '@/src/store/selection.store';
import type { Meme } from '@/src/types/meme.type';

import { getMemeLabel } from './get-meme-label';
import { Tile } from './tile.component';

export interface MemeTileProps {
  meme: Meme;
  onOpen: (meme: Meme) => void;
  /** Returns a `TileStrip` or a `ShareStrip`. */
  renderStrip?: (meme: Meme) => ReactNode;
  /** From `useMemeSelection`. Without it the tile cannot be selected. */
  selectionScope?: string;
}

/** Subscribes to its own selection state, so that selecting it re-renders no other tile. */
export const MemeTile = memo(function MemeTile({
  meme,
  onOpen,
  renderStrip,
  selectionScope,
}: MemeTileProps): ReactElement {
  const { t } = useTranslation();
  const { memeService, platform } = useServices();
  const isSelected = useSelectionStore(state =>
    state.scope === selectionScope ? state.selectedIds.has(meme.id) : undefined,
  );
  const isSelecting = isSelected !== undefined;

  function toggleSelection(): void {
    const { startSelection, toggleMeme } = useSelectionStore.getState();
    if (selectionScope && !isSelecting) {
      startSelection(selectionScope);
    }
    toggleMeme(meme.id);
    platform.system.playHaptic('selection');
  }

  return (
    <Tile
      itemKey={meme.id}
      uri={memeService.getImageUri(meme)}
      info={meme}
      aria-label={getMemeLabel(meme, t)}
      isSelected={isSelected}
      strip={renderStrip?.(meme)}
      onPress={isSelecting ? toggleSelection : () => onOpen(meme)}
      onLongPress={selectionScope ? toggleSelection : undefined}
    />
  );
});
