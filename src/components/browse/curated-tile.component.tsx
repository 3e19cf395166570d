import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tile, TileStrip } from '@/src/components/meme-grid/tile.component';
import { HeartButton } from '@/src/components/ui';
import { useCuratedHeart } from '@/src/hooks/use-curated-heart';
import { useLanguage } from '@/src/hooks/use-language';
import type { CuratedItem } from '@/src/types/catalog.type';

import { getItemLabel } from './get-item-label';

interface CuratedTileProps {
  item: CuratedItem;
  onOpen: (item: CuratedItem) => void;
}

/** Holds the heart's state, so that a tap re-renders no image. */
function HeartStrip({ item }: { item: CuratedItem }): ReactElement {
  const { t } = useTranslation();
  const [firstTag = ''] = item.tags[useLanguage()];
  const { isSaved, isSaving, toggleSaved } = useCuratedHeart(item);

  return (
    <TileStrip caption={isSaving ? t('browse.saving') : firstTag}>
      <HeartButton
        isFilled={isSaved}
        aria-label={isSaved ? t('detail.remove') : t('detail.save')}
        onPress={toggleSaved}
      />
    </TileStrip>
  );
}

export const CuratedTile = memo(function CuratedTile({
  item,
  onOpen,
}: CuratedTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Tile
      itemKey={item.id}
      uri={item.imageUrl}
      aria-label={getItemLabel(item.tags[language], t)}
      onPress={() => onOpen(item)}
      strip={<HeartStrip item={item} />}
    />
  );
});
