import { create } from 'zustand';

/** Compared by identity, to tell the latest tap from an earlier one with the same value. */
export interface HeartTap {
  isSaved: boolean;
}

interface CuratedHeartState {
  /** The latest tap on each catalog item, until the library reflects it. */
  pendingTaps: ReadonlyMap<string, HeartTap>;
  startTap: (curatedId: string, tap: HeartTap) => void;
  /** Does nothing when a later tap has replaced `tap`. */
  finishTap: (curatedId: string, tap: HeartTap) => void;
}

export const useCuratedHeartStore = create<CuratedHeartState>()((set, get) => ({
  pendingTaps: new Map(),
  startTap: (curatedId, tap) =>
    set(({ pendingTaps }) => ({ pendingTaps: new Map(pendingTaps).set(curatedId, tap) })),
  finishTap(curatedId, tap) {
    const pendingTaps = new Map(get().pendingTaps);
    if (pendingTaps.get(curatedId) === tap) {
      pendingTaps.delete(curatedId);
      set({ pendingTaps });
    }
  },
}));
