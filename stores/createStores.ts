import { DECISION_FORMAT } from '@/lib/persistence/decisionFormat';
import { DELETION_RECORD_FORMAT } from '@/lib/persistence/deletionRecordFormat';
import { PersistentStorage } from '@/lib/persistence/PersistentStorage';
import { ShardedMap } from '@/lib/persistence/ShardedMap';
import type { Services } from '@/types/services.types';
import { createAccessStore } from './accessStore';
import { createDecisionStore } from './decisionStore';
import { createDeletionStore } from './deletionStore';
import { createDeviceStore } from './deviceStore';
import { createFavoriteStore } from './favoriteStore';
import { createLibraryStore } from './libraryStore';
import { createMarkStore } from './markStore';
import { createPersistenceStore } from './persistenceStore';
import { createPreferencesStore } from './preferencesStore';
import { createScanStore } from './scanStore';
import { createSizeStore } from './sizeStore';
import { createToastStore } from './toastStore';
import { createTrashStore } from './trashStore';

export type Stores = ReturnType<typeof createStores>;

/** Builds the stores of one launch. `startStores` loads them. */
export function createStores(services: Services) {
  const persistenceStore = createPersistenceStore();
  const storage = new PersistentStorage(services.keyValue, (hasWriteFailed) =>
    persistenceStore.setState({ hasWriteFailed }),
  );
  const reportCorruptData = () => persistenceStore.setState({ hasCorruptData: true });
  const decisionMap = new ShardedMap(storage, DECISION_FORMAT, reportCorruptData);
  const recordMap = new ShardedMap(storage, DELETION_RECORD_FORMAT, reportCorruptData);

  const deviceStore = createDeviceStore(services);
  const preferencesStore = createPreferencesStore(storage);
  const accessStore = createAccessStore(services.access);
  const libraryStore = createLibraryStore(services.mediaLibrary, accessStore);
  const decisionStore = createDecisionStore(decisionMap, libraryStore);
  const favoriteStore = createFavoriteStore(services.mediaLibrary, libraryStore);
  const sizeStore = createSizeStore(services, libraryStore);
  const deletionStore = createDeletionStore({ services, storage, recordMap, libraryStore, decisionStore, sizeStore });
  const trashStore = createTrashStore({ services, deletionStore, deviceStore, libraryStore });
  const scanStore = createScanStore({ services, deviceStore, libraryStore, preferencesStore });
  const markStore = createMarkStore();
  const toastStore = createToastStore();

  return {
    storage,
    persistenceStore,
    deviceStore,
    preferencesStore,
    accessStore,
    libraryStore,
    decisionStore,
    favoriteStore,
    sizeStore,
    deletionStore,
    trashStore,
    scanStore,
    markStore,
    toastStore,
  };
}
