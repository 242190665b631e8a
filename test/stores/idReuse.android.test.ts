import { getMonthItems } from '@/lib/collections/collectionItems';
import { createDeckStore } from '@/stores/deckStore';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { launchStores } from '@/test/support/launchStores';
import { deleteAsideItems, getAsideIds, launchWithAsideAssets, relaunchStores, settleStores } from './storeDriver';

/** Another file with the id of `asset`. Files that were copied together also share a modification time. */
function createReplacement({ id, modificationTime }: FakeAsset, overrides: Partial<FakeAsset> = {}): FakeAsset[] {
  return createAssets(1, { id, modificationTime, ...overrides });
}

test('a deletion skips an id that went to another file after the last listing', async () => {
  const [replacedAsset, asset] = createAssets(2);
  const { device, stores } = await launchWithAsideAssets([replacedAsset, asset]);
  device.library.addAssets(createReplacement(replacedAsset));

  await deleteAsideItems(stores);

  expect([...device.library.trash.keys()]).toEqual([asset.id]);
});

test('a deletion shows no prompt if the fingerprints cannot be checked', async () => {
  const { device, stores } = await launchWithAsideAssets(createAssets(1));
  device.mediaLibrary.calls.listAssets.failOnce();

  expect(await deleteAsideItems(stores)).toMatchObject({ status: 'aborted' });
  expect(device.mediaLibrary.calls.trashAssets.count).toBe(0);
});

test('a decision with another fingerprint is ignored, not erased', async () => {
  const [asset] = createAssets(1);
  const { device, stores } = await launchWithAsideAssets([asset]);
  device.library.addAssets(createReplacement(asset));

  expect(getAsideIds(await relaunchStores(device, stores))).toEqual([]);
  expect(getStoredChoices(device)).toEqual({ [asset.id]: 'aside' });
});

test('the undo stack drops an entry whose id went to another file', async () => {
  const [asset] = createAssets(1);
  const { device, stores } = await launchWithAsideAssets([asset]);

  device.library.addAssets(createReplacement(asset));
  await settleStores();

  expect(stores.decisionStore.getState().undoStack).toEqual([]);
});

test('a swipe of the previous file does not dismiss the file that took its id', async () => {
  const [asset] = createAssets(1);
  const device = createDevice([asset]);
  const stores = await launchStores(device);
  const getItems = () => getMonthItems(stores.libraryStore.getState().index, '2025-06', 'all');
  const deckStore = createDeckStore(stores, { kind: 'month', monthKey: '2025-06', filter: 'all' });
  const [draggedItem] = getItems();
  device.library.addAssets(createReplacement(asset));
  await settleStores();
  deckStore.getState().setItems(getItems());

  expect(deckStore.getState().decideItem(draggedItem, 'aside')).toBe(false);
});

test('the cached size of the previous file is not used', async () => {
  const [asset] = createAssets(1, { byteCount: 100 });
  const device = createDevice([asset]);
  const stores = await launchStores(device);
  device.library.addAssets(createReplacement(asset, { byteCount: 200 }));

  const { libraryStore, sizeStore } = await relaunchStores(device, stores);

  expect(sizeStore.getState().sizes.getByteCount(libraryStore.getState().index.items[0])).toBe(200);
});
