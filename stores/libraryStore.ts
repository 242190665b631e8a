import { createStore, type StoreApi } from 'zustand/vanilla';
import { FIRST_PAGE_SIZE } from '@/constants/limits';
import { isAccessGranted } from '@/lib/library/access';
import {
  buildLibraryIndex,
  EMPTY_LIBRARY_INDEX,
  removeIndexItems,
  updateIndexItems,
  type LibraryIndex,
} from '@/lib/library/libraryIndex';
import type { AssetMetadata } from '@/types/media.types';
import type { MediaLibraryService } from '@/types/services.types';
import { createSerialTask, yieldToEventLoop } from '@/utils/async';
import { logError } from '@/utils/logger';
import type { AccessStore } from './accessStore';

interface LibraryStoreState {
  index: LibraryIndex;
  /** `partial`: `index` holds only the first page, so any month may lack items. */
  status: 'loading' | 'partial' | 'complete';
  /** True when the latest listing failed. `index` keeps the listing before it. */
  hasFailed: boolean;
  /** Whether access was full when the listing in `index` started. */
  isListedWithFullAccess: boolean;
  /** Lists the library again. Never rejects. */
  loadLibrary(): Promise<void>;
  clearLibrary(): void;
  updateItems(assets: AssetMetadata[]): void;
  removeItems(assetIds: string[]): void;
  /** Discards any listing in progress, defers new ones until `task` settles, and then lists the library again. */
  runWithoutReloads<Result>(task: () => Promise<Result>): Promise<Result>;
}

export type LibraryStore = StoreApi<LibraryStoreState>;

const INITIAL_STATE = {
  index: EMPTY_LIBRARY_INDEX,
  status: 'loading',
  hasFailed: false,
  isListedWithFullAccess: false,
} as const;

export function createLibraryStore(mediaLibrary: MediaLibraryService, accessStore: AccessStore): LibraryStore {
  /** Incremented to discard the result of a listing in progress. */
  let generation = 0;
  let suspensionCount = 0;
  let isListing = false;

  return createStore((set, get) => {
    const buildIndex = (assets: AssetMetadata[]) => buildLibraryIndex(assets, get().index, Date.now());

    async function listLibrary(): Promise<void> {
      const accessState = accessStore.getState().access?.state;
      if (suspensionCount > 0 || !isAccessGranted(accessState)) return;
      const startGeneration = generation;

      function publishIndex(index: LibraryIndex, status: LibraryStoreState['status']): void {
        if (generation === startGeneration) set({ index, status, isListedWithFullAccess: accessState === 'full' });
      }

      isListing = true;
      set({ hasFailed: false });
      try {
        if (get().status === 'loading') {
          publishIndex(buildIndex(await mediaLibrary.listAssets(FIRST_PAGE_SIZE)), 'partial');
          await yieldToEventLoop();
        }
        // Receiving, indexing and publishing a large listing are each slow, so touches are handled between them.
        const assets = await mediaLibrary.listAssets();
        await yieldToEventLoop();
        const index = buildIndex(assets);
        await yieldToEventLoop();
        publishIndex(index, 'complete');
      } catch (error) {
        logError('Listing the library failed', error);
        if (generation === startGeneration) set({ hasFailed: true });
      } finally {
        isListing = false;
      }
    }

    return {
      ...INITIAL_STATE,
      loadLibrary: createSerialTask(listLibrary),

      clearLibrary() {
        generation++;
        set(INITIAL_STATE);
      },

      updateItems(assets) {
        set({ index: updateIndexItems(get().index, assets, Date.now()) });
        // A listing in progress may have read these assets before they changed.
        if (isListing) void get().loadLibrary();
      },

      removeItems(assetIds) {
        set({ index: removeIndexItems(get().index, assetIds) });
      },

      async runWithoutReloads(task) {
        generation++;
        suspensionCount++;
        try {
          return await task();
        } finally {
          suspensionCount--;
          void get().loadLibrary();
        }
      },
    };
  });
}
