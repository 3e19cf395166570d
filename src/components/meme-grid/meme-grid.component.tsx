import { type ReactElement, useCallback } from 'react';

import type { Meme } from '@/src/types/meme.type';

import { MemeTile, type MemeTileProps } from './meme-tile.component';
import { type GridSlots, TileGrid } from './tile-grid.component';

interface MemeGridProps extends GridSlots, Omit<MemeTileProps, 'meme'> {
  memes: readonly Meme[];
}

/** Keep `onOpen` and `renderStrip` stable, or every tile re-renders with the page. */
export function MemeGrid({
  memes,
  onOpen,
  renderStrip,
  selectionScope,
  ...slots
}: MemeGridProps): ReactElement {
  const renderTile = useCallback(
    (meme: Meme) => <MemeTile {...{ meme, onOpen, renderStrip, selectionScope }} />,
    [onOpen, renderStrip, selectionScope],
  );

  return <TileGrid items={memes} renderTile={renderTile} {...slots} />;
}
