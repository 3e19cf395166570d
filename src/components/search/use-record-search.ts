import { useCallback, useEffect, useRef } from 'react';

import { useRecentSearchActions } from '@/src/hooks/use-recent-searches';
import { useServices } from '@/src/providers/services.provider';
import type { LibraryChange } from '@/src/service/events';

/**
 * Returns a function that records the latest `query`. It is stable, so that a keystroke re-renders
 * no unchanged tile. While `isSelecting`, sharing the selection records the query too.
 */
export function useRecordSearch(query: string, isSelecting: boolean): () => void {
  const { events } = useServices();
  const { addRecentSearch } = useRecentSearchActions();
  const queryRef = useRef(query);
  useEffect(() => {
    queryRef.current = query;
  });
  const recordSearch = useCallback(() => addRecentSearch(queryRef.current), [addRecentSearch]);

  useEffect(() => {
    function handleChange({ aspects }: LibraryChange): void {
      if (isSelecting && aspects.includes('shares')) {
        recordSearch();
      }
    }
    events.on('libraryChanged', handleChange);
    return () => events.off('libraryChanged', handleChange);
  }, [events, isSelecting, recordSearch]);

  return recordSearch;
}
