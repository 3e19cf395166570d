import { create } from 'zustand';

export interface ToastOptions {
  message: string;
  /** Selects the icon. Defaults to `success`. */
  kind?: 'success' | 'info' | 'removed' | 'deleted' | 'error';
  /** A press also dismisses the toast. */
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  /** A new toast replaces the current one. */
  toast: Toast | null;
  lastToastId: number;
  /** The height of each bottom bar on the focused screen, by component id. */
  barHeights: Record<string, number>;
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  setBarHeight: (barId: string, height: number) => void;
  removeBar: (barId: string) => void;
}

export const useToastStore = create<ToastState>()(set => ({
  toast: null,
  lastToastId: 0,
  barHeights: {},
  showToast: options =>
    set(({ lastToastId }) => ({
      toast: { ...options, id: lastToastId + 1 },
      lastToastId: lastToastId + 1,
    })),
  hideToast: () => set({ toast: null }),
  setBarHeight: (barId, height) =>
    set(({ barHeights }) => ({ barHeights: { ...barHeights, [barId]: height } })),
  removeBar: barId =>
    set(({ barHeights: { [barId]: _removedHeight, ...barHeights } }) => ({ barHeights })),
}));
