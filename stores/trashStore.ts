import { createStore, type StoreApi } from 'zustand/vanilla';
import { DELETION_BATCH_SIZE } from '@/constants/limits';
import { selectRecordedAssets } from '@/lib/deletion/deletionRecords';
import { getItemIds } from '@/lib/library/mediaItems';
import type { TrashedAsset } from '@/types/media.types';
import type { Services } from '@/types/services.types';
import { splitIntoBatches } from '@/utils/arrays';
import { logError } from '@/utils/logger';
import type { DeletionStore } from './deletionStore';
import type { DeviceStore } from './deviceStore';
import type { LibraryStore } from './libraryStore';

export type TrashAction = 'restore' | 'deletePermanently';

export interface TrashActionResult {
  /** The assets that the action is verified to have restored or deleted. */
  changedAssets: TrashedAsset[];
  /** How many assets are still in the trash after a confirmed prompt, or were left by an error. */
  failedCount: number;
}

interface TrashStoreState {
  /** The assets that this app trashed and that are still in the trash. Null until loaded, and always on iOS. */
  trashedAssets: TrashedAsset[] | null;
  hasFailed: boolean;
  /** Never rejects. */
  loadTrash(): Promise<void>;
  /**
   * Applies `action` to those of `assetIds` that this app trashed and that are still in the trash. Rejects only if an
   * error occurs before any asset is known to have changed.
   */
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

    /** Returns null if the user cancels the prompt. */
    async function applyToBatch(action: TrashAction, assetIds: Set<string>): Promise<TrashActionResult | null> {
      const assets = (await listRecordedAssets()).filter((asset) => assetIds.has(asset.id));
      if (!trash || assets.length === 0) return { changedAssets: [], failedCount: 0 };

      const isRestore = action === 'restore';
      const promptedIds = getItemIds(assets);
      const promptResult = await (isRestore
        ? trash.restoreAssets(promptedIds)
        : trash.deleteTrashedAssets(promptedIds));
      if (promptResult === 'cancelled') return null;

      const trashedIds = new Set(getItemIds(await listRecordedAssets()));
      const existingIds = new Set(await mediaLibrary.getExistingAssetIds(promptedIds));
      const untrashedAssets = assets.filter((asset) => !trashedIds.has(asset.id));
      return {
        changedAssets: untrashedAssets.filter((asset) => existingIds.has(asset.id) === isRestore),
        failedCount: assets.length - untrashedAssets.length,
      };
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
        const result: TrashActionResult = { changedAssets: [], failedCount: 0 };
        try {
          for (const batchIds of splitIntoBatches(assetIds, DELETION_BATCH_SIZE)) {
            const batchResult = await applyToBatch(action, new Set(batchIds));
            if (!batchResult) break;
            result.changedAssets.push(...batchResult.changedAssets);
            result.failedCount += batchResult.failedCount;
          }
          return result;
        } catch (error) {
          if (result.changedAssets.length === 0) throw error;
          logError(`Trash action "${action}" failed after ${result.changedAssets.length} assets`, error);
          return { ...result, failedCount: assetIds.length - result.changedAssets.length };
        } finally {
          deviceStore.getState().refreshDeviceState();
          void libraryStore.getState().loadLibrary();
        }
      },
    };
  });
}
