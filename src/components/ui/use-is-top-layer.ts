import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useLayerStore = create<{ layerIds: string[] }>()(() => ({ layerIds: [] }));

/** Whether the calling component mounted after every other mounted caller. */
export function useIsTopLayer(): boolean {
  const layerId = useId();

  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () =>
      useLayerStore.setState(({ layerIds }) => ({
        layerIds: layerIds.filter(id => id !== layerId),
      }));
  }, [layerId]);

  return useLayerStore(({ layerIds }) => layerIds.at(-1) === layerId);
}
