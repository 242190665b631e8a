import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LibraryAccess } from '@/types/media.types';
import type { AccessService } from '@/types/services.types';
import { logError } from '@/utils/logger';

interface AccessStoreState {
  /** Null until the first successful read. */
  access: LibraryAccess | null;
  hasFailed: boolean;
  /** Never rejects; a failure sets `hasFailed` and keeps the last known access. */
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
}

export type AccessStore = StoreApi<AccessStoreState>;

export function createAccessStore(accessService: AccessService): AccessStore {
  return createStore((set) => ({
    access: null,
    hasFailed: false,

    async refreshAccess() {
      try {
        set({ access: await accessService.getAccess(), hasFailed: false });
      } catch (error) {
        logError('Reading library access failed', error);
        set({ hasFailed: true });
      }
    },

    async requestAccess() {
      set({ access: await accessService.requestAccess() });
    },
  }));
}
