import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMemeLabel } from '@/src/components/meme-grid/get-meme-label';
import { Tile, TileStrip } from '@/src/components/meme-grid/tile.component';
import { getRemainingDayCount } from '@/src/libs/retention';
import { useServices } from '@/src/providers/services.provider';
import { useSelectionStore } from '@/src/store/selection.store';
import type { Meme } from '@/src/types/meme.type';

export const DeletedTile = memo(function DeletedTile({ meme }: { meme: Meme }): ReactElement {
  const { t } = useTranslation();
  const { memeService, platform } = useServices();
  const isSelected = useSelectionStore(state => state.selectedIds.has(meme.id));
  const now = platform.clock.getTime();
  const caption = t('deleted.daysLeft', {
    count: getRemainingDayCount(meme.deletedAt ?? now, now),
  });

  function toggleSelection(): void {
    platform.system.playHaptic('selection');
    useSelectionStore.getState().toggleMeme(meme.id);
  }

  return (
    <Tile
      itemKey={meme.id}
      uri={memeService.getImageUri(meme)}
      info={meme}
      aria-label={`${getMemeLabel(meme, t)}, ${caption}`}
      isSelected={isSelected}
      onPress={toggleSelection}
      strip={<TileStrip caption={caption} />}
    />
  );
});
