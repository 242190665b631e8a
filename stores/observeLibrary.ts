import { LIBRARY_RELOAD_DEBOUNCE_MS, MAX_INCREMENTAL_UPDATE_COUNT } from '@/constants/limits';
import { isAccessGranted } from '@/lib/library/access';
import type { LibraryChange } from '@/types/media.types';
import type { MediaLibraryService, Unsubscribe } from '@/types/services.types';
import { logError } from '@/utils/logger';
import type { Stores } from './createStores';

/** Lists the library while access is granted, follows its changes, and clears it when access is revoked. */
export function observeLibrary(mediaLibrary: MediaLibraryService, { accessStore, libraryStore }: Stores): Unsubscribe {
  const { loadLibrary, clearLibrary, updateItems } = libraryStore.getState();
  let unsubscribeFromChanges: Unsubscribe | undefined;
  let reloadTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReload(): void {
    clearTimeout(reloadTimer);
    reloadTimer = setTimeout(() => void loadLibrary(), LIBRARY_RELOAD_DEBOUNCE_MS);
  }

  function handleChange(change: LibraryChange): void {
    if (change.kind === 'structural' || change.assetIds.length > MAX_INCREMENTAL_UPDATE_COUNT) {
      scheduleReload();
      return;
    }
    mediaLibrary.getAssets(change.assetIds).then(updateItems, (error: unknown) => {
      logError(`Reading ${change.assetIds.length} updated assets failed`, error);
      scheduleReload();
    });
  }

  function stopObservingChanges(): void {
    clearTimeout(reloadTimer);
    unsubscribeFromChanges?.();
    unsubscribeFromChanges = undefined;
  }

  function handleAccessChange(): void {
    stopObservingChanges();
    if (isAccessGranted(accessStore.getState().access?.state)) {
      unsubscribeFromChanges = mediaLibrary.subscribeToChanges(handleChange);
      void loadLibrary();
    } else {
      clearLibrary();
    }
  }

  handleAccessChange();
  const unsubscribeFromAccess = accessStore.subscribe((state, previousState) => {
    if (state.access?.state !== previousState.access?.state) handleAccessChange();
  });

  return () => {
    unsubscribeFromAccess();
    stopObservingChanges();
  };
}
