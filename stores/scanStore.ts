import { createStore, type StoreApi } from 'zustand/vanilla';
import { GROUPING_BATCH_SIZE, SCAN_BATCH_SIZE, SCAN_CHECKPOINT_INTERVAL_MS } from '@/constants/scan';
import { FeatureRepository } from '@/lib/scan/FeatureRepository';
import { forEachBatch } from '@/lib/scan/forEachBatch';
import { listPhotosNewestFirst } from '@/lib/scan/listPhotos';
import { RemainingTimeEstimator } from '@/lib/scan/RemainingTimeEstimator';
import { ResultCollector } from '@/lib/scan/ResultCollector';
import type { ScanProgress, ScanResults, ScanStatus } from '@/lib/scan/scan.types';
import type { MediaItem } from '@/types/media.types';
import type { Services } from '@/types/services.types';
import { splitIntoBatches } from '@/utils/arrays';
import { createSerialTask, yieldToEventLoop } from '@/utils/async';
import { logError } from '@/utils/logger';
import type { DeviceStore } from './deviceStore';
import type { LibraryStore } from './libraryStore';
import type { PreferencesStore } from './preferencesStore';
import { waitForState } from './waitForState';

export interface ScanStoreState {
  status: ScanStatus;
  progress: ScanProgress;
  /** Replaced whenever there may be new results, so it can be a dependency. */
  results: ScanResults;
  /** Starts, resumes or retries the scan. It then runs at every launch, until `pauseScan`. */
  startScan(): void;
  pauseScan(): void;
  /** Restores cached results and reads new and changed photos, if the user has started the scan. Never rejects. */
  updateScan(): Promise<void>;
  /** Stops reading until the next `updateScan`, without storing a pause. */
  cancelScan(): void;
}

interface ScanDependencies {
  services: Pick<Services, 'cache' | 'mediaContent'>;
  deviceStore: DeviceStore;
  libraryStore: LibraryStore;
  preferencesStore: PreferencesStore;
}

export function createScanStore({
  services,
  deviceStore,
  libraryStore,
  preferencesStore,
}: ScanDependencies): StoreApi<ScanStoreState> {
  const repository = new FeatureRepository(services);
  const collector = new ResultCollector();
  let isCacheLoaded = false;
  let isCancelled = false;
  let nextCheckpointTime = 0;

  const getScanMode = () => preferencesStore.getState().preferences.scanMode;
  const getIndex = () => libraryStore.getState().index;
  const isLibraryListed = () => libraryStore.getState().status === 'complete';
  const canReadPhotos = () => !isCancelled && getScanMode() === 'active' && isLibraryListed();
  const isCheckpointDue = () => Date.now() >= nextCheckpointTime;

  return createStore((set, get) => {
    function publishResults(): void {
      set({ results: collector.getReader() });
      nextCheckpointTime = Date.now() + SCAN_CHECKPOINT_INTERVAL_MS;
    }

    async function restoreCachedResults(items: MediaItem[]): Promise<void> {
      await repository.loadFeatures(getIndex().itemsById);
      const { scannedPhotos } = await repository.partitionPhotos(items);
      await forEachBatch(scannedPhotos, GROUPING_BATCH_SIZE, (batch) => {
        collector.addPhotos(batch);
        if (isCheckpointDue()) publishResults();
      });
      await collector.finishRun(scannedPhotos);
      isCacheLoaded = true;
      publishResults();
    }

    async function readBatches(batches: MediaItem[][]): Promise<void> {
      const estimator = new RemainingTimeEstimator();
      for (const [batchIndex, batch] of batches.entries()) {
        await waitForState(deviceStore, (state) => state.isForeground);
        if (!canReadPhotos()) return;
        const startTime = Date.now();

        const listedItems = batch.filter((item) => getIndex().itemsById.has(item.id));
        const photos = await repository.readFeatures(listedItems);
        collector.addPhotos(photos);
        if (isCheckpointDue()) {
          publishResults();
          await repository.saveFeatures();
        }
        await yieldToEventLoop();

        estimator.addBatchDuration(Date.now() - startTime);
        const { totalCount, checkedCount, skippedCount } = get().progress;
        set({
          progress: {
            totalCount,
            checkedCount: checkedCount + batch.length,
            skippedCount: skippedCount + listedItems.length - photos.length,
            remainingMs: estimator.estimateRemainingMs(batches.length - batchIndex - 1),
          },
        });
      }
    }

    async function scanUnreadPhotos(items: MediaItem[]): Promise<void> {
      const { unreadItems, skippedCount } = await repository.partitionPhotos(items);
      const checkedCount = items.length - unreadItems.length;
      set({ progress: { totalCount: items.length, checkedCount, skippedCount, remainingMs: null } });

      // One batch after a complete scan takes too little time to show progress for.
      const isMinorUpdate = get().status === 'complete' && unreadItems.length <= SCAN_BATCH_SIZE;
      if (canReadPhotos() && unreadItems.length > 0 && !isMinorUpdate) set({ status: 'scanning' });
      try {
        await readBatches(splitIntoBatches(unreadItems, SCAN_BATCH_SIZE));
      } finally {
        await repository.saveFeatures();
        await collector.finishRun((await repository.partitionPhotos(items)).scannedPhotos);
        publishResults();
      }
    }

    const runScan = createSerialTask(async () => {
      if (!isLibraryListed()) return;
      try {
        const items = await listPhotosNewestFirst(getIndex());
        if (!isCacheLoaded) await restoreCachedResults(items);
        await scanUnreadPhotos(items);
        if (getScanMode() === 'paused') set({ status: 'paused' });
        else if (get().progress.checkedCount === items.length) set({ status: 'complete' });
      } catch (error) {
        logError('Scanning for similar photos failed', error);
        set({ status: 'failed' });
      }
    });

    return {
      status: 'notStarted',
      progress: { totalCount: 0, checkedCount: 0, skippedCount: 0, remainingMs: null },
      results: collector.getReader(),

      startScan() {
        preferencesStore.getState().updatePreferences({ scanMode: 'active' });
        if (isCacheLoaded) set({ status: 'scanning' });
        void get().updateScan();
      },

      pauseScan() {
        preferencesStore.getState().updatePreferences({ scanMode: 'paused' });
        set({ status: 'paused' });
      },

      async updateScan() {
        if (getScanMode() === 'notStarted') return;
        if (!isCacheLoaded) set({ status: 'loading' });
        isCancelled = false;
        await runScan();
      },

      cancelScan() {
        isCancelled = true;
      },
    };
  });
}
