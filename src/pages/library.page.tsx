import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ImportProgressRow } from '@/src/components/import/import-progress-row.component';
import { ImportSummarySheet } from '@/src/components/import/import-summary-sheet.component';
import { EmptyLibrary } from '@/src/components/library/empty-library.component';
import { LibraryFilters } from '@/src/components/library/library-filters.component';
import { LibraryGrid } from '@/src/components/library/library-grid.component';
import { LibraryHeader } from '@/src/components/library/library-header.component';
import { ALL_FILTER, useLibraryFilter } from '@/src/components/library/use-library-filter';
import { GridSkeleton } from '@/src/components/meme-grid/grid-skeleton.component';
import { SelectionHeader } from '@/src/components/meme-grid/selection-header.component';
import { SelectionToolbar } from '@/src/components/meme-grid/selection-toolbar.component';
import { useMemeSelection } from '@/src/components/meme-grid/use-meme-selection';
import { ListState } from '@/src/components/ui';
import { useLibraryTotals } from '@/src/hooks/use-memes';
import { useServices } from '@/src/providers/services.provider';
import type { LibraryTotals, MemeFilter, Tag } from '@/src/types/meme.type';

function getMemeCount(filter: MemeFilter, totals: LibraryTotals, tag: Tag | null): number | null {
  const counts: Partial<Record<MemeFilter['type'], number>> = {
    all: totals.liveCount,
    untagged: totals.untaggedCount,
    mostSent: totals.sentCount,
    tag: tag?.memeCount,
  };
  return counts[filter.type] ?? null;
}

export function LibraryPage(): ReactElement {
  const { memeService } = useServices();
  const totals = useLibraryTotals();
  const { filter, selectedTag, setFilter } = useLibraryFilter();
  const { scope, isSelecting, startSelection, deselectAll } = useMemeSelection();
  const hasMemes = totals.isSuccess && totals.data.liveCount > 0;
  // Each filter gets a new list, which starts at the top.
  const filterKey = JSON.stringify(filter);

  function changeFilter(nextFilter: MemeFilter): void {
    if (JSON.stringify(nextFilter) !== filterKey) {
      deselectAll();
      setFilter(nextFilter);
    }
  }

  return (
    <View className="flex-1 bg-surface">
      {isSelecting ? (
        <SelectionHeader key={filterKey} listAllIds={() => memeService.listMemeIds(filter)} />
      ) : (
        <LibraryHeader canSelect={hasMemes} onSelect={startSelection} />
      )}
      <ImportProgressRow />
      {totals.isPending && <ListState status="loading" skeleton={<GridSkeleton hasChips />} />}
      {totals.isError && (
        <ListState status="error" error={totals.error} onRetry={() => void totals.refetch()} />
      )}
      {totals.isSuccess && !hasMemes && <EmptyLibrary />}
      {hasMemes && (
        <>
          <LibraryFilters
            filter={filter}
            selectedTag={selectedTag}
            totals={totals.data}
            onChange={changeFilter}
          />
          <LibraryGrid
            key={filterKey}
            filter={filter}
            totalCount={getMemeCount(filter, totals.data, selectedTag)}
            selectionScope={scope}
            onShowAll={() => changeFilter(ALL_FILTER)}
          />
        </>
      )}
      {isSelecting && <SelectionToolbar />}
      <ImportSummarySheet />
    </View>
  );
}
