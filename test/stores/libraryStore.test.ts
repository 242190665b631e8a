import { FIRST_PAGE_SIZE, MAX_INCREMENTAL_UPDATE_COUNT } from '@/constants/limits';
import { getItemIds } from '@/lib/library/mediaItems';
import { getAssetMetadata } from '@/test/fakes/createFakeAsset';
import { createAssets, createDevice } from '@/test/support/device';
import { launchStores } from '@/test/support/launchStores';
import {
  enterForeground,
  getAsideIds,
  getListedIds,
  getSortedIds,
  launchWithAsideAssets,
  settleStores,
} from './storeDriver';

async function launchWithAssets(assetCount: number) {
  const assets = createAssets(assetCount);
  const device = createDevice(assets);
  const stores = await launchStores(device);
  const listCalls = device.mediaLibrary.calls.listAssets;
  listCalls.history = [];
  return { assets, device, stores, listCalls };
}

describe('listing', () => {
  test('is partial until the whole library has been listed', async () => {
    const device = createDevice(createAssets(FIRST_PAGE_SIZE + 1));
    const listingHold = device.mediaLibrary.calls.listAssets.hold((limit) => limit === undefined);
    const { libraryStore } = await launchStores(device);
    expect(libraryStore.getState().status).toBe('partial');

    listingHold.release();
    await settleStores();

    expect(libraryStore.getState().status).toBe('complete');
    expect(libraryStore.getState().index.items).toHaveLength(FIRST_PAGE_SIZE + 1);
  });

  test('keeps the index and the decision reader when nothing changed', async () => {
    const { device, stores, listCalls } = await launchWithAssets(2);
    const { index } = stores.libraryStore.getState();
    const { decisions } = stores.decisionStore.getState();

    await enterForeground(device);

    expect(listCalls.count).toBe(1);
    expect(stores.libraryStore.getState().index).toBe(index);
    expect(stores.decisionStore.getState().decisions).toBe(decisions);
  });

  test('keeps the previous index after a failure', async () => {
    const { assets, device, stores, listCalls } = await launchWithAssets(2);
    listCalls.failOnce();

    await enterForeground(device);

    expect(stores.libraryStore.getState().hasFailed).toBe(true);
    expect(getListedIds(stores)).toEqual(getSortedIds(assets));
  });
});

describe('change events', () => {
  test('several structural changes cause one listing', async () => {
    const { device, stores, listCalls } = await launchWithAssets(1);

    for (const asset of createAssets(3)) device.library.addAssets([asset]);
    await settleStores();

    expect(listCalls.count).toBe(1);
    expect(getListedIds(stores)).toHaveLength(4);
  });

  test('an update is applied without a listing', async () => {
    const { assets, device, stores, listCalls } = await launchWithAssets(1);
    device.library.assets.set(assets[0].id, { ...assets[0], isFavorite: true });

    device.library.changes.emitEvent({ kind: 'update', assetIds: getItemIds(assets) });
    await settleStores();

    expect(stores.libraryStore.getState().index.items[0].isFavorite).toBe(true);
    expect(listCalls.count).toBe(0);
  });

  test('an update of many assets causes one listing instead of a read of each', async () => {
    const { assets, device, listCalls } = await launchWithAssets(MAX_INCREMENTAL_UPDATE_COUNT + 1);

    device.library.changes.emitEvent({ kind: 'update', assetIds: getItemIds(assets) });
    await settleStores();

    expect(device.mediaLibrary.calls.getAssets.count).toBe(0);
    expect(listCalls.count).toBe(1);
  });

  test('an update that cannot be read causes a listing', async () => {
    const { assets, device, listCalls } = await launchWithAssets(1);
    device.mediaLibrary.calls.getAssets.failOnce();

    device.library.changes.emitEvent({ kind: 'update', assetIds: getItemIds(assets) });
    await settleStores();

    expect(listCalls.count).toBe(1);
  });

  test('an update is not reverted by a listing that started before it', async () => {
    const { assets, device, stores } = await launchWithAssets(1);
    jest.spyOn(device.mediaLibrary, 'listAssets').mockImplementationOnce(async () => {
      device.library.assets.set(assets[0].id, { ...assets[0], isFavorite: true });
      device.library.changes.emitEvent({ kind: 'update', assetIds: getItemIds(assets) });
      await new Promise((resolve) => setTimeout(resolve, 10));
      return assets.map(getAssetMetadata);
    });

    await enterForeground(device);

    expect(stores.libraryStore.getState().index.items[0].isFavorite).toBe(true);
  });
});

describe('access', () => {
  test('nothing is listed or observed without access', async () => {
    const device = createDevice(createAssets(1), 'notDetermined');

    await launchStores(device);

    expect(device.mediaLibrary.calls.listAssets.count).toBe(0);
    expect(device.mediaLibrary.listenerCount).toBe(0);
  });

  test('a failed read keeps the last known access', async () => {
    const { device, stores } = await launchWithAssets(1);
    device.access.calls.getAccess.failOnce();

    await enterForeground(device);

    expect(stores.accessStore.getState()).toMatchObject({ access: { state: 'full' }, hasFailed: true });
  });

  test('a listing that ends after access was revoked is discarded', async () => {
    const { device, stores, listCalls } = await launchWithAssets(1);
    const listingHold = listCalls.hold();
    await enterForeground(device);
    device.library.setAccess('denied');
    await enterForeground(device);

    listingHold.release();
    await settleStores();

    expect(stores.libraryStore.getState().status).toBe('loading');
  });

  test('decisions are hidden while access is revoked, and return with it', async () => {
    const assets = createAssets(2);
    const { device, stores } = await launchWithAsideAssets(assets);
    device.library.setAccess('denied');
    await enterForeground(device);
    expect(getAsideIds(stores)).toEqual([]);

    device.library.setAccess('full');
    await enterForeground(device);

    expect(getAsideIds(stores)).toEqual(getSortedIds(assets));
  });
});

test('stopping the stores removes their listeners', async () => {
  const { device, stores } = await launchWithAssets(1);

  stores.stopStores();

  expect(device.mediaLibrary.listenerCount).toBe(0);
  expect(device.system.listenerCount).toBe(0);
});
