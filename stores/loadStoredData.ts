import { yieldToEventLoop } from '@/utils/async';
import { logError } from '@/utils/logger';
import type { Stores } from './createStores';
import { waitForState } from './waitForState';

/** Loads preferences, deletion records and decisions. A failure sets `hasReadFailed`; call it again to retry. */
export async function loadStoredData(stores: Stores): Promise<void> {
  const { storage, persistenceStore, preferencesStore, libraryStore, decisionStore, deletionStore } = stores;
  persistenceStore.setState({ hasReadFailed: false });
  try {
    await preferencesStore.getState().loadPreferences();
    if (preferencesStore.getState().status === 'unsupported') return;

    // Parsing grows with the number of decisions, so the first month rows paint before it starts.
    await waitForState(libraryStore, (state) => state.status !== 'loading' || state.hasFailed);
    await yieldToEventLoop();

    await deletionStore.getState().loadRecords();
    await decisionStore.getState().loadDecisions();
    await deletionStore.getState().reconcilePendingRecords();
    await storage.flushWrites();
  } catch (error) {
    logError('Reading stored data failed', error);
    persistenceStore.setState({ hasReadFailed: true });
  }
}
