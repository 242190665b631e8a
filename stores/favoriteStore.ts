import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MediaItem } from '@/types/media.types';
import type { MediaLibraryService } from '@/types/services.types';
import { runInBackground } from '@/utils/logger';
import type { LibraryStore } from './libraryStore';

export interface FavoriteStoreState {
  /** The flag of each item toggled since launch, by asset id. It takes precedence over `MediaItem.isFavorite`. */
  overrides: ReadonlyMap<string, boolean>;
  /** Changes the flag at once and then writes it. A refused prompt reverts it; a failure reverts it and rejects. */
  toggleFavorite(item: MediaItem): Promise<void>;
  hasPendingWrite(): boolean;
}

export type FavoriteStore = StoreApi<FavoriteStoreState>;

export function selectIsFavorite({ overrides }: FavoriteStoreState, item: MediaItem): boolean {
  return overrides.get(item.id) ?? item.isFavorite;
}

export function createFavoriteStore(mediaLibrary: MediaLibraryService, libraryStore: LibraryStore): FavoriteStore {
  const writingIds = new Set<string>();
  const findListedItem = (assetId: string) => libraryStore.getState().index.itemsById.get(assetId);

  return createStore((set, get) => {
    function setOverride(assetId: string, isFavorite: boolean): void {
      set({ overrides: new Map(get().overrides).set(assetId, isFavorite) });
    }

    /** Writes one flag at a time until the library has the latest override of `item`. */
    async function writeOverride(item: MediaItem, initialFlag: boolean): Promise<void> {
      let writtenFlag = initialFlag;
      writingIds.add(item.id);
      try {
        while (selectIsFavorite(get(), item) !== writtenFlag) {
          if ((await mediaLibrary.setFavorite(item.id, !writtenFlag)) === 'cancelled') break;
          writtenFlag = !writtenFlag;
          // Android emits no change event for a favorite.
          const listedItem = findListedItem(item.id);
          if (listedItem) libraryStore.getState().updateItems([{ ...listedItem, isFavorite: writtenFlag }]);
        }
      } finally {
        writingIds.delete(item.id);
        setOverride(item.id, writtenFlag);
      }
    }

    /** Reads each flag whose listed value contradicts its override: the listing is stale, or another app wrote it. */
    async function resolveConflicts(): Promise<void> {
      const conflictingIds = [...get().overrides]
        .filter(
          ([assetId, isFavorite]) => !writingIds.has(assetId) && findListedItem(assetId)?.isFavorite === !isFavorite,
        )
        .map(([assetId]) => assetId);
      if (conflictingIds.length === 0) return;

      const assets = (await mediaLibrary.getAssets(conflictingIds)).filter((asset) => !writingIds.has(asset.id));
      for (const asset of assets) setOverride(asset.id, asset.isFavorite);
      libraryStore.getState().updateItems(assets);
    }

    libraryStore.subscribe((state, previousState) => {
      if (state.index !== previousState.index) runInBackground('Reading favorite flags failed', resolveConflicts());
    });

    return {
      overrides: new Map(),
      hasPendingWrite: () => writingIds.size > 0,

      async toggleFavorite(item) {
        const wasFavorite = selectIsFavorite(get(), item);
        setOverride(item.id, !wasFavorite);
        if (!writingIds.has(item.id)) await writeOverride(item, wasFavorite);
      },
    };
  });
}
