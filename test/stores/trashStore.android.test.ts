import { DELETION_BATCH_SIZE } from '@/constants/limits';
import { getItemIds } from '@/lib/library/mediaItems';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { createAssets } from '@/test/support/device';
import {
  deleteAsideItems,
  getDeletedCount,
  getListedIds,
  getSortedIds,
  launchWithAsideAssets,
  settleStores,
} from './storeDriver';

async function launchWithTrashedAssets(trashedAssets: FakeAsset[], otherAssets: FakeAsset[] = []) {
  const { device, stores } = await launchWithAsideAssets(trashedAssets, otherAssets);
  await deleteAsideItems(stores);
  if (!device.trash) throw new Error('device.trash is null on the Android preset');
  return { library: device.library, trash: device.trash, stores, ...stores.trashStore.getState() };
}

test('lists only the assets that this app trashed', async () => {
  const [ownAsset, otherAsset] = createAssets(2);
  const { library, stores, loadTrash } = await launchWithTrashedAssets([ownAsset], [otherAsset]);
  library.moveToTrash([otherAsset.id]);

  await loadTrash();

  expect(stores.trashStore.getState().trashedAssets).toMatchObject([{ id: ownAsset.id }]);
});

test('reports a failed listing until a retry succeeds', async () => {
  const { trash, stores, loadTrash } = await launchWithTrashedAssets(createAssets(1));
  trash.calls.listTrashedAssets.failOnce();

  await loadTrash();
  expect(stores.trashStore.getState().hasFailed).toBe(true);
  await loadTrash();
  expect(stores.trashStore.getState().hasFailed).toBe(false);
});

test('a restored asset returns to the library and leaves the deleted total', async () => {
  const assets = createAssets(2);
  const { stores, applyTrashAction } = await launchWithTrashedAssets(assets);

  await applyTrashAction('restore', [assets[0].id]);
  await settleStores();

  expect(getListedIds(stores)).toEqual([assets[0].id]);
  expect(getDeletedCount(stores)).toBe(1);
});

describe('permanent deletion', () => {
  test('removes the requested assets and keeps them in the deleted total', async () => {
    const [deletedAsset, remainingAsset] = createAssets(2);
    const { library, stores, applyTrashAction } = await launchWithTrashedAssets([deletedAsset, remainingAsset]);

    const result = await applyTrashAction('deletePermanently', [deletedAsset.id]);
    await settleStores();

    expect(result).toMatchObject({ changedAssets: [{ id: deletedAsset.id }], failedCount: 0 });
    expect([...library.trash.keys()]).toEqual([remainingAsset.id]);
    expect(getDeletedCount(stores)).toBe(2);
  });

  test('skips an asset that another app trashed', async () => {
    const [ownAsset, otherAsset] = createAssets(2);
    const { library, applyTrashAction } = await launchWithTrashedAssets([ownAsset], [otherAsset]);
    library.moveToTrash([otherAsset.id]);

    await applyTrashAction('deletePermanently', [ownAsset.id, otherAsset.id]);

    expect([...library.trash.keys()]).toEqual([otherAsset.id]);
  });

  test('skips an asset that was restored after the trash was listed', async () => {
    const [restoredAsset, asset] = createAssets(2);
    const { library, trash, loadTrash, applyTrashAction } = await launchWithTrashedAssets([restoredAsset, asset]);
    await loadTrash();
    library.restoreFromTrash([restoredAsset.id]);

    await applyTrashAction('deletePermanently', [restoredAsset.id, asset.id]);

    expect(trash.calls.deleteTrashedAssets.history).toEqual([[[asset.id]]]);
  });

  test('skips another trashed file that has a recorded id', async () => {
    const [asset] = createAssets(1);
    const { library, applyTrashAction } = await launchWithTrashedAssets([asset]);
    library.removeAssets([asset.id]);
    library.addAssets(createAssets(1, { id: asset.id }));
    library.moveToTrash([asset.id]);

    await applyTrashAction('deletePermanently', [asset.id]);

    expect(library.trash.has(asset.id)).toBe(true);
  });

  test('stops at a cancelled prompt', async () => {
    const assets = createAssets(DELETION_BATCH_SIZE + 1);
    const { library, trash, applyTrashAction } = await launchWithTrashedAssets(assets);
    trash.deletePrompt.queuedAnswers = ['cancelled'];

    await applyTrashAction('deletePermanently', getItemIds(assets));

    expect([...library.trash.keys()].sort()).toEqual(getSortedIds(assets));
  });

  test('reports the first batch as deleted when the second one fails', async () => {
    const assets = createAssets(DELETION_BATCH_SIZE + 1);
    const { trash, applyTrashAction } = await launchWithTrashedAssets(assets);
    trash.deletePrompt.handler = () => {
      trash.calls.deleteTrashedAssets.failOnce();
      return 'confirmed';
    };

    const result = await applyTrashAction('deletePermanently', getItemIds(assets));

    expect(result.changedAssets).toHaveLength(DELETION_BATCH_SIZE);
    expect(result.failedCount).toBe(1);
  });

  test('rejects when it fails before any asset is deleted', async () => {
    const assets = createAssets(1);
    const { trash, applyTrashAction } = await launchWithTrashedAssets(assets);
    trash.calls.deleteTrashedAssets.failOnce();

    await expect(applyTrashAction('deletePermanently', getItemIds(assets))).rejects.toThrow('Simulated failure');
  });
});
