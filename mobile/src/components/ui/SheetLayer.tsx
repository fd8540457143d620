import { createContext, use, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';

/** The ids of the mounted layers, bottom first. */
const useLayerIds = create<string[]>(() => []);

/** Undefined outside any sheet. */
const LayerIdContext = createContext<string | undefined>(undefined);

/** False while a sheet covers the caller, and until that sheet has finished closing. */
export function useIsTopLayer(): boolean {
  const layerId = use(LayerIdContext);
  return useLayerIds((layerIds) => layerIds.at(-1) === layerId);
}

/** Where the caller's sheet lies among the open ones. */
export function useLayerPosition(): { isNested: boolean; isCovered: boolean } {
  const layerId = use(LayerIdContext);
  const layerIds = useLayerIds();
  return {
    isNested: layerIds.length > 0 && layerIds[0] !== layerId,
    isCovered: layerIds.slice(0, -1).some((id) => id === layerId),
  };
}

/** Covers the layers below it for as long as it is mounted. */
export function SheetLayer({ children }: { children: ReactNode }): ReactElement {
  const layerId = useId();

  useEffect(() => {
    useLayerIds.setState((ids) => [...ids, layerId], true);
    return () => useLayerIds.setState((ids) => ids.filter((id) => id !== layerId), true);
  }, [layerId]);

  return <LayerIdContext value={layerId}>{children}</LayerIdContext>;
}
