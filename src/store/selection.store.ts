import { create } from 'zustand';

interface SelectionState {
  /** Identifies the list that is in multi-select. Null when none is. */
  scope: string | null;
  /** In the order of selection. */
  selectedIds: ReadonlySet<string>;
  startSelection: (scope: string) => void;
  toggleMeme: (memeId: string) => void;
  setSelectedIds: (memeIds: string[]) => void;
  endSelection: () => void;
}

export const useSelectionStore = create<SelectionState>()(set => ({
  scope: null,
  selectedIds: new Set(),
  startSelection: scope => set({ scope, selectedIds: new Set() }),
  toggleMeme: memeId =>
    set(state => {
      const selectedIds = new Set(state.selectedIds);
      if (!selectedIds.delete(memeId)) {
        selectedIds.add(memeId);
      }
      return { selectedIds };
    }),
  setSelectedIds: memeIds => set({ selectedIds: new Set(memeIds) }),
  endSelection: () => set({ scope: null, selectedIds: new Set() }),
}));
