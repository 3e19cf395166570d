import { createContext, useContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

interface VisibilityState {
  visibleKeys: ReadonlySet<string>;
  /** False under Reduce Motion and while another screen has the focus. */
  canAnimate: boolean;
}

/** A store rather than React state, so that scrolling re-renders only the animated tiles. */
export function createVisibilityStore(): StoreApi<VisibilityState> {
  return createStore<VisibilityState>(() => ({ visibleKeys: new Set(), canAnimate: false }));
}

export const VisibilityContext = createContext(createVisibilityStore());

/** False for a tile outside a grid or outside the viewport, and for a static image. */
export function useShouldAnimate(itemKey: string, isAnimated: boolean): boolean {
  const store = useContext(VisibilityContext);

  return useStore(store, state => isAnimated && state.canAnimate && state.visibleKeys.has(itemKey));
}
