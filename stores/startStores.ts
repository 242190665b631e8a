import type { Services, Unsubscribe } from '@/types/services.types';
import { runInBackground } from '@/utils/logger';
import type { Stores } from './createStores';
import { loadStoredData } from './loadStoredData';
import { observeLibrary } from './observeLibrary';
import { waitForState } from './waitForState';

/** Reads access and the library again, after something that can change either one without an event. */
export async function refreshLibrary({
  accessStore,
  libraryStore,
  decisionStore,
  deletionStore,
}: Stores): Promise<void> {
  await accessStore.getState().refreshAccess();
  if (decisionStore.getState().isLoaded) await deletionStore.getState().reconcilePendingRecords();
  await libraryStore.getState().loadLibrary();
}

async function pruneDecisionsAtLaunch({ accessStore, libraryStore, decisionStore }: Stores): Promise<void> {
  await waitForState(decisionStore, (state) => state.isLoaded);
  await waitForState(libraryStore, (state) => state.status === 'complete');
  // Under any other access an existing asset looks missing, so access must be full before and after the listing.
  await accessStore.getState().refreshAccess();
  const { access, hasFailed } = accessStore.getState();
  const { status, isListedWithFullAccess } = libraryStore.getState();
  if (status === 'complete' && isListedWithFullAccess && access?.state === 'full' && !hasFailed) {
    decisionStore.getState().pruneDecisions();
  }
}

/** Updates what is derived from a complete listing, once the stored data has loaded. */
function refreshDerivedData({ libraryStore, decisionStore, deletionStore, sizeStore, scanStore }: Stores): void {
  if (libraryStore.getState().status !== 'complete' || !decisionStore.getState().isLoaded) return;
  deletionStore.getState().refreshRecords();
  void sizeStore.getState().loadSizes();
  void scanStore.getState().updateScan();
}

/** Frees the space that caches take, since a full disk is the usual cause of a failed write. */
async function retryWritesWithoutCaches(services: Services, stores: Stores): Promise<void> {
  await services.cache.deleteAllFiles();
  await stores.storage.flushWrites();
}

/** Loads `stores` and keeps them in step with the device until the returned function is called. */
export function startStores(services: Services, stores: Stores): Unsubscribe {
  const { storage, persistenceStore, deviceStore, accessStore, libraryStore, decisionStore } = stores;
  /** Android pauses the app for a moment during each favorite write, which is no reason to list the library again. */
  let isPausedByFavoriteWrite = false;

  function refreshDevice(): void {
    deviceStore.getState().refreshDeviceState();
    runInBackground('Removing expired share files failed', services.share.removeExpiredFiles());
  }

  function handleForegroundChange(isForeground: boolean): void {
    deviceStore.setState({ isForeground });
    void storage.flushWrites();
    if (!isForeground) {
      isPausedByFavoriteWrite =
        stores.favoriteStore.getState().hasPendingWrite() && services.system.platform === 'android';
    } else if (!isPausedByFavoriteWrite) {
      refreshDevice();
      void refreshLibrary(stores);
    }
  }

  const subscriptions = [
    observeLibrary(services.mediaLibrary, stores),
    services.system.subscribeToForeground(handleForegroundChange),
    services.network.subscribeToChanges((isOnline) => deviceStore.setState({ isOnline })),
    libraryStore.subscribe((state, previousState) => {
      if (state.index !== previousState.index || state.status !== previousState.status) refreshDerivedData(stores);
    }),
    decisionStore.subscribe((state, previousState) => {
      if (state.isLoaded && !previousState.isLoaded) refreshDerivedData(stores);
    }),
    persistenceStore.subscribe((state, previousState) => {
      if (state.hasWriteFailed && !previousState.hasWriteFailed) {
        runInBackground('Deleting caches failed', retryWritesWithoutCaches(services, stores));
      }
    }),
  ];

  refreshDevice();
  void accessStore.getState().refreshAccess();
  void loadStoredData(stores);
  void pruneDecisionsAtLaunch(stores);

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    storage.cancelRetry();
    stores.scanStore.getState().cancelScan();
  };
}
