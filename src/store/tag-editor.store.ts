import { create } from 'zustand';

interface TagEditorState {
  /** Kept after closing, for the exit animation. */
  memeIds: string[];
  isOpen: boolean;
}

export const useTagEditorStore = create<TagEditorState>()(() => ({ memeIds: [], isOpen: false }));

export function openTagEditor({ memeIds }: { memeIds: string[] }): void {
  useTagEditorStore.setState({ memeIds, isOpen: true });
}

export function closeTagEditor(): void {
  useTagEditorStore.setState({ isOpen: false });
}
