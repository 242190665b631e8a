import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  deleteInBatches,
  deleteInSmallerBatches,
  type DeletionResult,
  type DeletionStatus,
} from '@/lib/deletion/deleteInBatches';
import { getDeduplicationChanges, refreshRecord, type RecordChange } from '@/lib/deletion/deletionRecords';
import { findRemovedAssets, omitReassignedItems } from '@/lib/deletion/libraryChecks';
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

interface DeletionStoreState {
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

function reportFailedCheck(status: 'aborted' | 'unverified', error: unknown): DeletionResult {
  logError(`Checking the library failed, so the deletion is ${status}`, error);
  return { status, removedCount: 0, failedItems: [] };
}

export function createDeletionStore(dependencies: Dependencies): DeletionStore {
  const { services, storage, recordMap, libraryStore, decisionStore, sizeStore } = dependencies;
  const { access, mediaLibrary } = services;

  function isAside(assetId: string, fingerprint: string | null): boolean {
    const listedItem = findItem(libraryStore.getState().index, assetId, fingerprint);
    return listedItem !== undefined && decisionStore.getState().decisions.getChoice(listedItem) === 'aside';
  }

  /** Returns a record of those of `items` that still exist, since a stale id can fail the whole prompt. */
  async function createPendingRecord(items: MediaItem[]): Promise<DeletionRecord> {
    const { state: accessState } = await access.getAccess();
    if (!isAccessGranted(accessState)) throw new Error(`Cannot delete while accessState is "${accessState}"`);
    const existingIds = new Set(await mediaLibrary.getExistingAssetIds(getItemIds(items)));
    const { getByteCount } = sizeStore.getState().sizes;
    const assets = items
      .filter((item) => existingIds.has(item.id) && isAside(item.id, item.fingerprint))
      .map((item) => ({ assetId: item.id, fingerprint: item.fingerprint, byteCount: getByteCount(item) }));
    return { status: 'pending', deletedAt: Date.now(), accessState, assets, expiredTotal: null };
  }

  return createStore((set, get) => {
    function publishRecords(): void {
      set({ records: [...recordMap.entries.values()].filter((record) => record.status === 'completed') });
    }

    function updateRecords(changes: RecordChange[]): void {
      if (changes.length === 0) return;
      recordMap.setEntries(changes);
      publishRecords();
    }

    /** Clears the decisions of the assets of `record` that are gone, and returns their ids. */
    async function completeRecord(recordId: string, record: DeletionRecord): Promise<Set<string>> {
      const assets = await findRemovedAssets(services, record);
      const removedIds = assets.map((asset) => asset.assetId);
      decisionStore.getState().removeDeletedAssets(removedIds);
      // The decisions are written while the record is pending, so that a launch after a kill repeats this step.
      await storage.flushWrites();
      updateRecords([[recordId, assets.length > 0 ? { ...record, status: 'completed', assets } : null]]);
      return new Set(removedIds);
    }

    /** Rejects if the library cannot be checked before the prompt. */
    async function trashBatch(items: MediaItem[]): Promise<DeletionResult> {
      const record = await createPendingRecord(items);
      const recordId = createUniqueId();
      recordMap.setEntries([[recordId, record]]);
      await storage.flushWrites();

      function discardRecord(status: DeletionStatus): DeletionResult {
        recordMap.setEntries([[recordId, null]]);
        return { status, removedCount: 0, failedItems: [] };
      }

      // A choice can change during any await, so it is checked again in the task that opens the prompt.
      const assets = record.assets.filter((asset) => isAside(asset.assetId, asset.fingerprint));
      if (assets.length === 0) return discardRecord('confirmed');
      const promptedIds = new Set(assets.map((asset) => asset.assetId));
      const promptResult = await mediaLibrary
        .trashAssets([...promptedIds])
        .catch((error) => logError(`Trashing ${assets.length} assets failed`, error));
      if (promptResult === 'cancelled') return discardRecord('cancelled');

      try {
        const removedIds = await completeRecord(recordId, { ...record, assets });
        const failedItems = items.filter((item) => promptedIds.has(item.id) && !removedIds.has(item.id));
        return { status: failedItems.length > 0 ? 'failed' : 'confirmed', removedCount: removedIds.size, failedItems };
      } catch (error) {
        return reportFailedCheck('unverified', error);
      }
    }

    const deleteBatch = (items: MediaItem[]) => trashBatch(items).catch((error) => reportFailedCheck('aborted', error));

    return {
      records: [],
      isDeleting: false,

      async loadRecords() {
        await recordMap.loadEntries();
        // A kill can interrupt `reconcilePendingRecords` between completing a record and deduplicating it.
        recordMap.setEntries(getDeduplicationChanges(recordMap.entries));
        publishRecords();
      },

      async deleteItems(items, batching) {
        if (get().isDeleting) return null;
        const deleteAll = batching === 'standard' ? deleteInBatches : deleteInSmallerBatches;
        const { runWithoutReloads } = libraryStore.getState();
        set({ isDeleting: true });
        try {
          return await runWithoutReloads(async () =>
            deleteAll(await omitReassignedItems(services, items), deleteBatch),
          );
        } catch (error) {
          return reportFailedCheck('aborted', error);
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
        if (pendingEntries.length > 0) updateRecords(getDeduplicationChanges(recordMap.entries));
      },

      refreshRecords() {
        const changes: RecordChange[] = [];
        for (const [recordId, record] of recordMap.entries) {
          const refreshedRecord = refreshRecord(record, libraryStore.getState().index, Date.now());
          if (refreshedRecord !== record) changes.push([recordId, refreshedRecord]);
        }
        updateRecords(changes);
      },
    };
  });
}
