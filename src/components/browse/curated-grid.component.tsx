import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { type GridSlots, TileGrid } from '@/src/components/meme-grid/tile-grid.component';
import type { CuratedItem } from '@/src/types/catalog.type';

import { CuratedTile } from './curated-tile.component';

interface CuratedGridProps extends GridSlots {
  items: readonly CuratedItem[];
  /** A new value loads the images again, and keeps the scroll position. */
  reloadKey?: number;
}

export function CuratedGrid({ reloadKey, ...gridProps }: CuratedGridProps): ReactElement {
  const navigation = useNavigation();
  const openItem = useCallback(
    (item: CuratedItem) => {
      // The second tap of a double tap arrives after the focus has moved to the new page.
      if (navigation.isFocused()) {
        navigation.dispatch(StackActions.push('CuratedMeme', { item }));
      }
    },
    [navigation],
  );
  const renderTile = useCallback(
    (item: CuratedItem) => <CuratedTile key={reloadKey} item={item} onOpen={openItem} />,
    [openItem, reloadKey],
  );

  return <TileGrid renderTile={renderTile} {...gridProps} />;
}
