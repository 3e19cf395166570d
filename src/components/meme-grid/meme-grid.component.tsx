import { type ReactElement, useCallback, useEffect, useRef } from 'react';

import type { Meme } from '@/src/types/meme.type';

import { MemeTile, type MemeTileProps } from './meme-tile.component';
import { type GridSlots, TileGrid } from './tile-grid.component';

interface MemeGridProps extends GridSlots, Omit<MemeTileProps, 'meme'> {
  memes: readonly Meme[];
}

/** Keep `renderStrip` stable, or every tile re-renders with the page. */
export function MemeGrid({
  memes,
  onOpen,
  renderStrip,
  selectionScope,
  ...slots
}: MemeGridProps): ReactElement {
  // `onOpen` usually changes with the list, and that must not re-render the unchanged tiles.
  const onOpenRef = useRef(onOpen);
  useEffect(() => {
    onOpenRef.current = onOpen;
  });
  const openMeme = useCallback((meme: Meme) => onOpenRef.current(meme), []);

  const renderTile = useCallback(
    (meme: Meme) => <MemeTile onOpen={openMeme} {...{ meme, renderStrip, selectionScope }} />,
    [openMeme, renderStrip, selectionScope],
  );

  return <TileGrid items={memes} renderTile={renderTile} {...slots} />;
}
