import { createStore, type StoreApi } from 'zustand/vanilla';
import { SIZE_BATCH_SIZE, SIZE_UPDATE_INTERVAL_MS } from '@/constants/limits';
import type { Month } from '@/lib/library/libraryIndex';
import { getItemIds } from '@/lib/library/mediaItems';
import { AssetCache } from '@/lib/persistence/AssetCache';
import { SIZE_CACHE_FORMAT } from '@/lib/sizes/sizeCacheFormat';
import { createSizeReaderFactory, type SizeReader } from '@/lib/sizes/sizeReader';
import type { MediaItem } from '@/types/media.types';
import type { Services } from '@/types/services.types';
import { splitIntoBatches } from '@/utils/arrays';
import { createSerialTask, yieldToEventLoop } from '@/utils/async';
import { logError } from '@/utils/logger';
import type { LibraryStore } from './libraryStore';

interface SizeStoreState {
  /** Replaced whenever more sizes are known, so it can be a dependency. */
  sizes: SizeReader;
  /** False until the size of every listed item has been requested once. */
  isLoaded: boolean;
  /** Reads the sizes of new and changed items. Call after a complete listing. Never rejects. */
  loadSizes(): Promise<void>;
}

export type SizeStore = StoreApi<SizeStoreState>;

export function createSizeStore(
  services: Pick<Services, 'cache' | 'mediaLibrary'>,
  libraryStore: LibraryStore,
): SizeStore {
  const sizeCache = new AssetCache(services.cache, 'sizes', SIZE_CACHE_FORMAT);
  const createReader = createSizeReaderFactory((item) => sizeCache.getValue(item) ?? null);
  const measuredMonths = new WeakSet<Month>();

  function getUnmeasuredMonthItems(month: Month): MediaItem[] {
    if (measuredMonths.has(month)) return [];
    const items = month.items.filter((item) => sizeCache.getValue(item) === undefined);
    if (items.length === 0) measuredMonths.add(month);
    return items;
  }

  /** Videos come first because they hold most of the bytes. */
  function getUnmeasuredItems(): MediaItem[] {
    const items = libraryStore.getState().index.months.flatMap(getUnmeasuredMonthItems);
    return [
      ...items.filter((item) => item.mediaType === 'video'),
      ...items.filter((item) => item.mediaType === 'photo'),
    ];
  }

  async function measureItems(items: MediaItem[]): Promise<void> {
    try {
      await sizeCache.addValues(items, await services.mediaLibrary.getAssetSizes(getItemIds(items)));
    } catch (error) {
      logError(`Reading the sizes of ${items.length} assets failed`, error);
    }
  }

  return createStore((set, get) => ({
    sizes: createReader(),
    isLoaded: false,

    loadSizes: createSerialTask(async () => {
      if (!get().isLoaded) await sizeCache.loadValues(libraryStore.getState().index.itemsById);
      const batches = splitIntoBatches(getUnmeasuredItems(), SIZE_BATCH_SIZE);
      if (get().isLoaded && batches.length === 0) return;

      let nextUpdateTime = 0;
      for (const batch of batches) {
        // Without access every size would read as unknown, and be cached that way.
        if (libraryStore.getState().status !== 'complete') break;
        await measureItems(batch);
        if (Date.now() >= nextUpdateTime) {
          set({ sizes: createReader() });
          nextUpdateTime = Date.now() + SIZE_UPDATE_INTERVAL_MS;
        }
        await yieldToEventLoop();
      }
      set({ sizes: createReader(), isLoaded: true });
    }),
  }));
}
