import { useStore, type StoreApi } from 'zustand';
import { useStores } from '@/contexts';
import type { Stores } from '@/stores/createStores';

function createSelectorHook<State>(getStore: (stores: Stores) => StoreApi<State>) {
  return function useStoreSelector<Selection>(selector: (state: State) => Selection): Selection {
    return useStore(getStore(useStores()), selector);
  };
}

export const useAccessStore = createSelectorHook((stores) => stores.accessStore);
export const useDecisionStore = createSelectorHook((stores) => stores.decisionStore);
export const useDeletionStore = createSelectorHook((stores) => stores.deletionStore);
export const useDeviceStore = createSelectorHook((stores) => stores.deviceStore);
export const useFavoriteStore = createSelectorHook((stores) => stores.favoriteStore);
export const useLibraryStore = createSelectorHook((stores) => stores.libraryStore);
export const useMarkStore = createSelectorHook((stores) => stores.markStore);
export const usePersistenceStore = createSelectorHook((stores) => stores.persistenceStore);
export const usePreferencesStore = createSelectorHook((stores) => stores.preferencesStore);
export const useScanStore = createSelectorHook((stores) => stores.scanStore);
export const useSizeStore = createSelectorHook((stores) => stores.sizeStore);
export const useToastStore = createSelectorHook((stores) => stores.toastStore);
export const useTrashStore = createSelectorHook((stores) => stores.trashStore);

/** True once the whole library and the stored decisions have loaded, so that every count is final. */
export function useIsLibraryReady(): boolean {
  const isListed = useLibraryStore((state) => state.status === 'complete');
  const hasDecisions = useDecisionStore((state) => state.isLoaded);
  return isListed && hasDecisions;
}

export function useIsAccessLimited(): boolean {
  return useAccessStore((state) => state.access?.state === 'limited');
}

export function useCanUndo(): boolean {
  return useDecisionStore((state) => state.undoStack.length > 0);
}
