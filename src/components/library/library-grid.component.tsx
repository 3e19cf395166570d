import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { GridSkeleton } from '@/src/components/meme-grid/grid-skeleton.component';
import { MemeGrid } from '@/src/components/meme-grid/meme-grid.component';
import { ShareStrip } from '@/src/components/meme-grid/share-strip.component';
import { ListState } from '@/src/components/ui';
import { getPagingProps } from '@/src/hooks/get-paging-props';
import { useMemeList } from '@/src/hooks/use-memes';
import type { Meme, MemeFilter } from '@/src/types/meme.type';

import { EmptyFilter } from './empty-filter.component';

interface LibraryGridProps {
  filter: MemeFilter;
  totalCount: number | null;
  selectionScope: string;
  onShowAll: () => void;
}

export function LibraryGrid({
  filter,
  totalCount,
  selectionScope,
  onShowAll,
}: LibraryGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useMemeList(filter);
  const memes = list.data ?? [];

  const renderShareStrip = useCallback(
    (meme: Meme) => (
      <ShareStrip meme={meme} caption={t('library.tile.shareCount', { count: meme.shareCount })} />
    ),
    [t],
  );

  function openMeme(meme: Meme): void {
    navigation.navigate('MemeDetail', {
      memeId: meme.id,
      list: { source: filter, loadedIds: memes.map(({ id }) => id), totalCount },
    });
  }

  if (list.isError) {
    return <ListState status="error" error={list.error} onRetry={() => void list.refetch()} />;
  }

  const loadingState = <ListState status="loading" skeleton={<GridSkeleton />} />;
  const canBeEmpty = filter.type === 'mostSent' || filter.type === 'untagged';
  return (
    <MemeGrid
      memes={memes}
      onOpen={openMeme}
      renderStrip={filter.type === 'mostSent' ? renderShareStrip : undefined}
      selectionScope={selectionScope}
      {...getPagingProps(list)}
      empty={
        canBeEmpty && list.isSuccess ? (
          <EmptyFilter type={filter.type} onShowAll={onShowAll} />
        ) : (
          loadingState
        )
      }
    />
  );
}
