import { createStore, type StoreApi } from 'zustand/vanilla';
import { selectRecordedAssets } from '@/lib/deletion/deletionRecords';
import { getItemIds } from '@/lib/library/mediaItems';
import type { TrashedAsset } from '@/types/media.types';
import type { PromptResult, Services } from '@/types/services.types';
import { logError } from '@/utils/logger';
import type { DeletionStore } from './deletionStore';
import type { DeviceStore } from './deviceStore';
import type { LibraryStore } from './libraryStore';

export type TrashAction = 'restore' | 'deletePermanently';

export interface TrashActionResult {
  promptResult: PromptResult;
  /** The assets that the action is verified to have restored or deleted. */
  changedAssets: TrashedAsset[];
  /** How many of the prompted assets are still in the trash. */
  remainingCount: number;
}

export interface TrashStoreState {
  /** The assets that this app trashed and that are still in the trash. Null until loaded, and always on iOS. */
  trashedAssets: TrashedAsset[] | null;
  hasFailed: boolean;
  /** Never rejects. */
  loadTrash(): Promise<void>;
  /** Applies `action` to those of `assetIds` that this app trashed and that are still in the trash. */
  applyTrashAction(action: TrashAction, assetIds: string[]): Promise<TrashActionResult>;
}

export type TrashStore = StoreApi<TrashStoreState>;

interface Dependencies {
  services: Pick<Services, 'trash' | 'mediaLibrary'>;
  deletionStore: DeletionStore;
  deviceStore: DeviceStore;
  libraryStore: LibraryStore;
}

export function createTrashStore({ services, deletionStore, deviceStore, libraryStore }: Dependencies): TrashStore {
  const { trash, mediaLibrary } = services;

  return createStore((set) => {
    async function listRecordedAssets(): Promise<TrashedAsset[]> {
      if (!trash) return [];
      const trashedAssets = selectRecordedAssets(await trash.listTrashedAssets(), deletionStore.getState().records);
      trashedAssets.sort((left, right) => (right.expiresAt ?? 0) - (left.expiresAt ?? 0));
      set({ trashedAssets, hasFailed: false });
      return trashedAssets;
    }

    return {
      trashedAssets: null,
      hasFailed: false,

      async loadTrash() {
        try {
          await listRecordedAssets();
        } catch (error) {
          logError('Listing the trash failed', error);
          set({ hasFailed: true });
        }
      },

      async applyTrashAction(action, assetIds) {
        const requestedIds = new Set(assetIds);
        const assets = (await listRecordedAssets()).filter((asset) => requestedIds.has(asset.id));
        if (!trash || assets.length === 0) return { promptResult: 'confirmed', changedAssets: [], remainingCount: 0 };

        const isRestore = action === 'restore';
        const promptedIds = getItemIds(assets);
        try {
          const promptResult = await (isRestore
            ? trash.restoreAssets(promptedIds)
            : trash.deleteTrashedAssets(promptedIds));
          const trashedIds = new Set(getItemIds(await listRecordedAssets()));
          const existingIds = new Set(await mediaLibrary.getExistingAssetIds(promptedIds));
          const untrashedAssets = assets.filter((asset) => !trashedIds.has(asset.id));
          const changedAssets = untrashedAssets.filter((asset) => existingIds.has(asset.id) === isRestore);
          return { promptResult, changedAssets, remainingCount: assets.length - untrashedAssets.length };
        } finally {
          deviceStore.getState().refreshDeviceState();
          void libraryStore.getState().loadLibrary();
        }
      },
    };
  });
}
