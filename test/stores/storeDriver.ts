import type { DeletionResult } from '@/lib/deletion/deleteInBatches';
import { getDeletedTotal } from '@/lib/deletion/deletionRecords';
import { getItemIds } from '@/lib/library/mediaItems';
import type { Stores } from '@/stores/createStores';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { createDevice } from '@/test/support/device';
import { launchStores, recordChoice, SETTLE_TIME_MS, type RunningStores } from '@/test/support/launchStores';

export async function settleStores(): Promise<void> {
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

export function relaunchStores(device: FakeServices, stores: RunningStores): Promise<RunningStores> {
  stores.stopStores();
  return launchStores(device);
}

export async function enterForeground(device: FakeServices): Promise<void> {
  device.system.setForeground(true);
  await settleStores();
}

/** Launches the stores on a library of `asideAssets` and `otherAssets`, and sets the former aside. */
export async function launchWithAsideAssets(asideAssets: FakeAsset[], otherAssets: FakeAsset[] = []) {
  const device = createDevice([...asideAssets, ...otherAssets]);
  const stores = await launchStores(device);
  await recordChoice(stores, asideAssets, 'aside');
  return { device, stores };
}

export async function deleteAsideItems(
  { decisionStore, deletionStore }: Stores,
  batching: 'standard' | 'smaller' = 'standard',
): Promise<DeletionResult | null> {
  const asideItems = decisionStore.getState().decisions.getAsideItems();
  const result = await deletionStore.getState().deleteItems(asideItems, batching);
  await settleStores();
  return result;
}

export function getSortedIds(items: readonly { id: string }[]): string[] {
  return getItemIds(items).sort();
}

export function getAsideIds({ decisionStore }: Stores): string[] {
  return getSortedIds(decisionStore.getState().decisions.getAsideItems());
}

export function getListedIds({ libraryStore }: Stores): string[] {
  return getSortedIds(libraryStore.getState().index.items);
}

export function getDeletedCount({ deletionStore }: Stores): number {
  return getDeletedTotal(deletionStore.getState().records).itemCount;
}
