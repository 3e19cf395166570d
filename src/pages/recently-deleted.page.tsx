import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '@/src/components/headers/header.component';
import { GridSkeleton } from '@/src/components/meme-grid/grid-skeleton.component';
import { TileGrid } from '@/src/components/meme-grid/tile-grid.component';
import { DeletedActions } from '@/src/components/recently-deleted/deleted-actions.component';
import { DeletedTile } from '@/src/components/recently-deleted/deleted-tile.component';
import { ListState, Text } from '@/src/components/ui';
import { getPagingProps } from '@/src/hooks/get-paging-props';
import { useMemeList } from '@/src/hooks/use-memes';
import { DELETED_RETENTION_DAYS } from '@/src/libs/limits';
import { useSelectionStore } from '@/src/store/selection.store';
import type { Meme } from '@/src/types/meme.type';

function renderTile(meme: Meme): ReactElement {
  return <DeletedTile meme={meme} />;
}

export function RecentlyDeletedPage(): ReactElement {
  const { t } = useTranslation();
  const list = useMemeList({ type: 'deleted' });
  const { data: memes, error, refetch } = list;
  const selectedCount = useSelectionStore(state => state.selectedIds.size);
  useEffect(() => useSelectionStore.getState().endSelection, []);

  const explanation = t('deleted.explanation', { dayCount: DELETED_RETENTION_DAYS });
  const title =
    selectedCount > 0 ? t('library.selection.count', { count: selectedCount }) : t('deleted.title');

  function renderContent(): ReactElement {
    if (error) {
      return <ListState status="error" error={error} onRetry={refetch} />;
    }
    if (!memes) {
      return <ListState status="loading" skeleton={<GridSkeleton />} />;
    }
    if (memes.length === 0) {
      return (
        <ListState
          status="empty"
          icon="trash-can-outline"
          title={t('deleted.emptyTitle')}
          message={explanation}
        />
      );
    }
    return (
      <>
        <TileGrid
          items={memes}
          renderTile={renderTile}
          {...getPagingProps(list)}
          header={
            <Text variant="caption" color="muted" className="px-4 py-3">
              {explanation}
            </Text>
          }
        />
        <DeletedActions />
      </>
    );
  }

  return (
    <View className="flex-1 bg-surface">
      <Header hasBackButton title={title} />
      {renderContent()}
    </View>
  );
}
