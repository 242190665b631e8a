import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteInBatches, deleteInSmallerBatches, type DeletionResult } from '@/lib/deletion/deleteInBatches';
import { refreshRecord } from '@/lib/deletion/deletionRecords';
import { isAccessGranted } from '@/lib/library/access';
import { findItem } from '@/lib/library/libraryIndex';
import { getItemIds } from '@/lib/library/mediaItems';
import type { PersistentStorage } from '@/lib/persistence/PersistentStorage';
import type { ShardedMap } from '@/lib/persistence/ShardedMap';
import type { DeletionRecord } from '@/types/deletion.types';
import type { MediaItem } from '@/types/media.types';
import type { Services } from '@/types/services.types';
import { createUniqueId } from '@/utils/ids';
import { logError } from '@/utils/logger';
import type { DecisionStore } from './decisionStore';
import type { LibraryStore } from './libraryStore';
import type { SizeStore } from './sizeStore';

export interface DeletionStoreState {
  /** The completed records. */
  records: DeletionRecord[];
  isDeleting: boolean;
  loadRecords(): Promise<void>;
  /** Moves those of `items` that are set aside to the system trash. Returns null while another deletion runs. */
  deleteItems(items: MediaItem[], batching: 'standard' | 'smaller'): Promise<DeletionResult | null>;
  /** Completes the records that a kill or a failed check left pending. Never rejects. */
  reconcilePendingRecords(): Promise<void>;
  /** Drops restored assets from the records. Call after a complete listing. */
  refreshRecords(): void;
}

export type DeletionStore = StoreApi<DeletionStoreState>;

interface Dependencies {
  services: Pick<Services, 'access' | 'mediaLibrary'>;
  storage: PersistentStorage;
  recordMap: ShardedMap<DeletionRecord>;
  libraryStore: LibraryStore;
  decisionStore: DecisionStore;
  sizeStore: SizeStore;
}

export function createDeletionStore(dependencies: Dependencies): DeletionStore {
  const { services, storage, recordMap, libraryStore, decisionStore, sizeStore } = dependencies;
  const { access, mediaLibrary } = services;

  function isAside(item: MediaItem): boolean {
    const listedItem = findItem(libraryStore.getState().index, item.id, item.fingerprint);
    return listedItem !== undefined && decisionStore.getState().decisions.getChoice(listedItem) === 'aside';
  }

  /** Returns a record of those of `items` that still exist, since a stale id can fail the whole prompt. */
  async function createPendingRecord(items: MediaItem[]): Promise<DeletionRecord> {
    const { state: accessState } = await access.getAccess();
    if (!isAccessGranted(accessState)) throw new Error(`Cannot delete while accessState is "${accessState}"`);
    const existingIds = new Set(await mediaLibrary.getExistingAssetIds(getItemIds(items)));
    const { getByteCount } = sizeStore.getState().sizes;
    const assets = items
      .filter((item) => existingIds.has(item.id) && isAside(item))
      .map((item) => ({ assetId: item.id, fingerprint: item.fingerprint, byteCount: getByteCount(item) }));
    return { status: 'pending', deletedAt: Date.now(), accessState, assets, expiredTotal: null };
  }

  return createStore((set, get) => {
    function publishRecords(): void {
      set({ records: [...recordMap.entries.values()].filter((record) => record.status === 'completed') });
    }

    /** Clears the decisions of the assets of `record` that are gone, and returns their ids. */
    async function completeRecord(recordId: string, record: DeletionRecord): Promise<Set<string>> {
      const existingIds = new Set(await mediaLibrary.getExistingAssetIds(record.assets.map((asset) => asset.assetId)));
      const { state: accessState } = await access.getAccess();
      if (accessState !== record.accessState && accessState !== 'full') {
        throw new Error(`accessState changed from "${record.accessState}" to "${accessState}"`);
      }
      const assets = record.assets.filter((asset) => !existingIds.has(asset.assetId));
      const removedIds = assets.map((asset) => asset.assetId);
      decisionStore.getState().removeDeletedAssets(removedIds);
      // The record stays pending until the decisions are saved, so that a launch after a kill repeats this step.
      await storage.flushWrites();
      recordMap.setEntries([[recordId, assets.length > 0 ? { ...record, status: 'completed', assets } : null]]);
      publishRecords();
      return new Set(removedIds);
    }

    async function deleteBatch(items: MediaItem[]): Promise<DeletionResult> {
      const record = await createPendingRecord(items).catch((error) => logError('Preparing a deletion failed', error));
      if (!record) return { status: 'failed', removedCount: 0, failedItems: items };
      if (record.assets.length === 0) return { status: 'confirmed', removedCount: 0, failedItems: [] };

      const recordId = createUniqueId();
      recordMap.setEntries([[recordId, record]]);
      await storage.flushWrites();

      // A choice can change during any await, so it is checked again in the task that opens the prompt.
      const recordedIds = new Set(record.assets.map((asset) => asset.assetId));
      const promptedItems = items.filter((item) => recordedIds.has(item.id) && isAside(item));
      const promptResult = await mediaLibrary
        .trashAssets(getItemIds(promptedItems))
        .catch((error) => logError(`Trashing ${promptedItems.length} assets failed`, error));

      const removedIds = await completeRecord(recordId, record).catch((error) =>
        logError('Verifying a deletion failed', error),
      );
      if (!removedIds) return { status: 'unverified', removedCount: 0, failedItems: [] };
      if (promptResult === 'cancelled') return { status: 'cancelled', removedCount: removedIds.size, failedItems: [] };
      const failedItems = promptedItems.filter((item) => !removedIds.has(item.id));
      return { status: failedItems.length > 0 ? 'failed' : 'confirmed', removedCount: removedIds.size, failedItems };
    }

    return {
      records: [],
      isDeleting: false,

      async loadRecords() {
        await recordMap.loadEntries();
        publishRecords();
      },

      async deleteItems(items, batching) {
        if (get().isDeleting) return null;
        const deleteAll = batching === 'standard' ? deleteInBatches : deleteInSmallerBatches;
        set({ isDeleting: true });
        try {
          return await libraryStore.getState().runWithoutReloads(() => deleteAll(items, deleteBatch));
        } finally {
          set({ isDeleting: false });
        }
      },

      async reconcilePendingRecords() {
        if (get().isDeleting) return;
        const pendingEntries = [...recordMap.entries].filter(([, record]) => record.status === 'pending');
        for (const [recordId, record] of pendingEntries) {
          await completeRecord(recordId, record).catch((error) => logError(`Record ${recordId} stays pending`, error));
        }
      },

      refreshRecords() {
        const changes: [string, DeletionRecord | null][] = [];
        for (const [recordId, record] of recordMap.entries) {
          const refreshedRecord = refreshRecord(record, libraryStore.getState().index, Date.now());
          if (refreshedRecord !== record) changes.push([recordId, refreshedRecord]);
        }
        if (changes.length === 0) return;
        recordMap.setEntries(changes);
        publishRecords();
      },
    };
  });
}
