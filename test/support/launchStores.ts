import { getItemMonthCollection, getItemsByIds } from '@/lib/collections/collectionItems';
import { getItemIds } from '@/lib/library/mediaItems';
import { createStores, type Stores } from '@/stores/createStores';
import { startStores } from '@/stores/startStores';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import type { Choice } from '@/types/decision.types';

/** Longer than a launch, the reload debounce and a card transition. */
export const SETTLE_TIME_MS = 400;

export type RunningStores = Stores & { stopStores(): void };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Launches the app's stores on `device` without rendering, and waits until they have loaded. */
export async function launchStores(device: FakeServices): Promise<RunningStores> {
  const stores = createStores(device);
  const stopStores = startStores(device, stores);
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  return { ...stores, stopStores };
}

/** Records `choice` for `assets` as one undo step, and waits for the write. */
export async function recordChoice(stores: Stores, assets: { id: string }[], choice: Choice | null): Promise<void> {
  const items = getItemsByIds(stores.libraryStore.getState().index, getItemIds(assets));
  const choices = items.map((item) => ({ item, choice }));
  stores.decisionStore.getState().recordDecisions(choices, getItemMonthCollection(items[0]));
  await stores.storage.flushWrites();
}

/** Stores `choice` for `assets` as an earlier launch would have. */
export async function storeChoice(device: FakeServices, assets: { id: string }[], choice: Choice): Promise<void> {
  const stores = await launchStores(device);
  await recordChoice(stores, assets, choice);
  stores.stopStores();
}
