import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSelectionStore } from '@/src/store/selection.store';

interface MemeSelection {
  /** Pass it to `MemeGrid` as `selectionScope`. */
  scope: string;
  isSelecting: boolean;
  startSelection: () => void;
  /** Call it when the list changes, so that no hidden meme stays selected. */
  deselectAll: () => void;
}

/** Multi-select for the calling page. It ends when the page loses the focus. */
export function useMemeSelection(): MemeSelection {
  const scope = useRoute().key;
  const isSelecting = useSelectionStore(state => state.scope === scope);

  useFocusEffect(useCallback(() => useSelectionStore.getState().endSelection, []));

  return {
    scope,
    isSelecting,
    startSelection: () => useSelectionStore.getState().startSelection(scope),
    deselectAll: () => useSelectionStore.getState().setSelectedIds([]),
  };
}
