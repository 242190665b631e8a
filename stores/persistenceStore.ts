import { createStore, type StoreApi } from 'zustand/vanilla';

/** The condition of the key-value store, for the screens that report its failures. */
interface PersistenceStoreState {
  hasReadFailed: boolean;
  /** True from a failed write until a retry succeeds. */
  hasWriteFailed: boolean;
  /** True when loading skipped invalid data, until the user dismisses the notice. */
  hasCorruptData: boolean;
  dismissCorruptDataNotice(): void;
}

export type PersistenceStore = StoreApi<PersistenceStoreState>;

export function createPersistenceStore(): PersistenceStore {
  return createStore((set) => ({
    hasReadFailed: false,
    hasWriteFailed: false,
    hasCorruptData: false,
    dismissCorruptDataNotice: () => set({ hasCorruptData: false }),
  }));
}
