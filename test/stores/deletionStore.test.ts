import { DELETION_BATCH_SIZE } from '@/constants/limits';
import { getDeletedTotal } from '@/lib/deletion/deletionRecords';
import { getItemIds } from '@/lib/library/mediaItems';
import { createAssets, getStoredChoices } from '@/test/support/device';
import { recordChoice } from '@/test/support/launchStores';
import {
  deleteAsideItems,
  getAsideIds,
  getDeletedCount,
  getListedIds,
  getSortedIds,
  launchWithAsideAssets,
  settleStores,
} from './storeDriver';

describe('what reaches the prompt', () => {
  test('omits a requested item that is not aside', async () => {
    const [asideAsset, undecidedAsset] = createAssets(2);
    const { device, stores } = await launchWithAsideAssets([asideAsset], [undecidedAsset]);

    await stores.deletionStore.getState().deleteItems(stores.libraryStore.getState().index.items, 'standard');

    expect(device.mediaLibrary.deletePrompt.requests).toEqual([[asideAsset.id]]);
  });

  test('omits an asset that another app removed', async () => {
    const [removedAsset, asset] = createAssets(2);
    const { device, stores } = await launchWithAsideAssets([removedAsset, asset]);
    device.library.removeAssets([removedAsset.id]);

    await deleteAsideItems(stores);

    expect(device.mediaLibrary.deletePrompt.requests).toEqual([[asset.id]]);
  });

  test('omits an item that was returned while the pending record was being saved', async () => {
    const [returnedAsset, asset] = createAssets(2);
    const { device, stores } = await launchWithAsideAssets([returnedAsset, asset]);
    const writeHold = device.keyValue.calls.setValues.hold();
    const deletion = deleteAsideItems(stores);
    await settleStores();

    void recordChoice(stores, [returnedAsset], 'keep');
    writeHold.release();
    await deletion;

    expect(device.mediaLibrary.deletePrompt.requests).toEqual([[asset.id]]);
  });

  test('shows no prompt if every item was returned while the pending record was being saved', async () => {
    const assets = createAssets(2);
    const { device, stores } = await launchWithAsideAssets(assets);
    const writeHold = device.keyValue.calls.setValues.hold();
    const deletion = deleteAsideItems(stores);
    await settleStores();

    void recordChoice(stores, assets, 'keep');
    writeHold.release();
    await deletion;

    expect(device.mediaLibrary.calls.trashAssets.count).toBe(0);
  });

  test('ignores a second deletion while one runs', async () => {
    const { device, stores } = await launchWithAsideAssets(createAssets(2));

    const [, secondResult] = await Promise.all([deleteAsideItems(stores), deleteAsideItems(stores)]);

    expect(secondResult).toBeNull();
    expect(device.mediaLibrary.calls.trashAssets.count).toBe(1);
  });
});

describe('the result', () => {
  test('totals only the assets that were removed', async () => {
    const [retainedAsset] = createAssets(1, { byteCount: 7000 });
    const removedAssets = [...createAssets(2, { byteCount: 100 }), ...createAssets(1, { byteCount: null })];
    const { device, stores } = await launchWithAsideAssets([retainedAsset, ...removedAssets]);
    device.mediaLibrary.retainedAssetIds.add(retainedAsset.id);

    const result = await deleteAsideItems(stores);

    expect(result).toMatchObject({ status: 'failed', removedCount: 3, failedItems: [{ id: retainedAsset.id }] });
    expect(getDeletedTotal(stores.deletionStore.getState().records)).toEqual({
      itemCount: 3,
      byteCount: 200,
      unknownCount: 1,
    });
  });

  test('counts the assets that a rejected call removed', async () => {
    const [removedAsset, remainingAsset] = createAssets(2);
    const { device, stores } = await launchWithAsideAssets([removedAsset, remainingAsset]);
    device.mediaLibrary.deletePrompt.handler = () => {
      device.library.moveToTrash([removedAsset.id]);
      throw new Error('Simulated failure');
    };

    expect(await deleteAsideItems(stores)).toMatchObject({ status: 'failed', removedCount: 1 });
    expect(getStoredChoices(device)).toEqual({ [remainingAsset.id]: 'aside' });
  });

  test('does not claim an asset that another app trashed during a cancelled prompt', async () => {
    const assets = createAssets(2);
    const { device, stores } = await launchWithAsideAssets(assets);
    device.mediaLibrary.deletePrompt.handler = () => {
      device.library.moveToTrash([assets[0].id]);
      return 'cancelled';
    };

    expect(await deleteAsideItems(stores)).toMatchObject({ status: 'cancelled', removedCount: 0 });
    expect(getDeletedCount(stores)).toBe(0);
  });

  test('is unverified, and clears no decision, if access narrows during the prompt', async () => {
    const assets = createAssets(2, { isDeletable: false });
    const { device, stores } = await launchWithAsideAssets(assets);
    device.mediaLibrary.deletePrompt.handler = () => {
      device.library.setAccess('limited');
      return 'confirmed';
    };

    expect(await deleteAsideItems(stores)).toMatchObject({ status: 'unverified', removedCount: 0 });
    expect(Object.keys(getStoredChoices(device)).sort()).toEqual(getSortedIds(assets));
  });

  test('does not report items as undeletable when the library cannot be read', async () => {
    const { device, stores } = await launchWithAsideAssets(createAssets(8));
    device.mediaLibrary.calls.getExistingAssetIds.error = new Error('Simulated failure');

    const result = await deleteAsideItems(stores, 'smaller');

    expect(result).toEqual({ status: 'aborted', removedCount: 0, failedItems: [] });
    expect(stores.deletionStore.getState().isDeleting).toBe(false);
  });

  test('removes deleted items from Review and Undo although the next listing fails', async () => {
    const { device, stores } = await launchWithAsideAssets(createAssets(2));
    device.mediaLibrary.deletePrompt.handler = () => {
      device.mediaLibrary.calls.listAssets.error = new Error('Simulated failure');
      return 'confirmed';
    };

    await deleteAsideItems(stores);

    expect(getAsideIds(stores)).toEqual([]);
    expect(stores.decisionStore.getState().undoStack).toEqual([]);
  });
});

test('the library reloads only after the last batch', async () => {
  const { device, stores } = await launchWithAsideAssets(createAssets(DELETION_BATCH_SIZE + 1));
  const newAssets = createAssets(1);
  const listCallCounts: number[] = [];
  device.mediaLibrary.deletePrompt.handler = async () => {
    listCallCounts.push(device.mediaLibrary.calls.listAssets.count);
    device.library.addAssets(newAssets);
    await settleStores();
    return 'confirmed' as const;
  };

  await deleteAsideItems(stores);

  expect(listCallCounts).toEqual([listCallCounts[0], listCallCounts[0]]);
  expect(getListedIds(stores)).toEqual(getItemIds(newAssets));
});
