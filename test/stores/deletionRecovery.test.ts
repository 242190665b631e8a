import { DELETION_RECORD_RETENTION_MS } from '@/constants/limits';
import { getItemIds } from '@/lib/library/mediaItems';
import type { Stores } from '@/stores/createStores';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { createAssets, getStoredChoices } from '@/test/support/device';
import { recordChoice } from '@/test/support/launchStores';
import {
  deleteAsideItems,
  enterForeground,
  getAsideIds,
  getDeletedCount,
  getSortedIds,
  launchWithAsideAssets,
  relaunchStores,
  settleStores,
} from './storeDriver';

/** Confirms the prompt and fails the check after it, which leaves the record pending. */
async function deleteWithoutVerification(device: FakeServices, stores: Stores): Promise<void> {
  device.mediaLibrary.deletePrompt.handler = () => {
    device.mediaLibrary.calls.getExistingAssetIds.failOnce();
    return 'confirmed';
  };
  await deleteAsideItems(stores);
  device.mediaLibrary.deletePrompt.handler = null;
}

test('a kill while the prompt is open keeps the decisions and records nothing', async () => {
  const assets = createAssets(2);
  const { device, stores } = await launchWithAsideAssets(assets);
  device.mediaLibrary.calls.trashAssets.hold();
  void deleteAsideItems(stores);
  await settleStores();

  const relaunchedStores = await relaunchStores(device, stores);

  expect(getAsideIds(relaunchedStores)).toEqual(getSortedIds(assets));
  expect(getDeletedCount(relaunchedStores)).toBe(0);
});

test('a launch completes a pending record', async () => {
  const { device, stores } = await launchWithAsideAssets(createAssets(2));
  await deleteWithoutVerification(device, stores);

  expect(getDeletedCount(await relaunchStores(device, stores))).toBe(2);
  expect(getStoredChoices(device)).toEqual({});
});

test('a return to the foreground completes a pending record', async () => {
  const { device, stores } = await launchWithAsideAssets(createAssets(2));
  await deleteWithoutVerification(device, stores);
  expect(getDeletedCount(stores)).toBe(0);

  await enterForeground(device);

  expect(getDeletedCount(stores)).toBe(2);
});

test('a record made under full access stays pending under limited access', async () => {
  const { device, stores } = await launchWithAsideAssets(createAssets(2, { isDeletable: false }));
  await deleteWithoutVerification(device, stores);
  device.library.setAccess('limited');

  expect(getDeletedCount(await relaunchStores(device, stores))).toBe(0);
  expect(Object.keys(getStoredChoices(device))).toHaveLength(2);
});

test('an existence check made under limited access does not count once access is full again', async () => {
  const { device, stores } = await launchWithAsideAssets(createAssets(2, { isDeletable: false }));
  await deleteWithoutVerification(device, stores);
  device.library.setAccess('limited');
  jest.spyOn(device.mediaLibrary, 'getExistingAssetIds').mockImplementationOnce(async () => {
    device.library.setAccess('full');
    return [];
  });

  await enterForeground(device);

  expect(Object.keys(getStoredChoices(device))).toHaveLength(2);
});

test('assets deleted on a second attempt count once, although the first record is still pending', async () => {
  const assets = createAssets(2);
  const { device, stores } = await launchWithAsideAssets(assets);
  device.mediaLibrary.retainedAssetIds = new Set(getItemIds(assets));
  await deleteWithoutVerification(device, stores);
  device.mediaLibrary.retainedAssetIds.clear();
  await deleteAsideItems(stores);

  await enterForeground(device);

  expect(getDeletedCount(stores)).toBe(2);
});

test('a restored asset leaves the total and is undecided', async () => {
  const assets = createAssets(2);
  const { device, stores } = await launchWithAsideAssets(assets);
  await deleteAsideItems(stores);

  device.library.restoreFromTrash([assets[0].id]);
  await settleStores();

  expect(getDeletedCount(stores)).toBe(1);
  expect(getAsideIds(stores)).toEqual([]);
});

test('an asset that is restored and deleted again counts once', async () => {
  const assets = createAssets(1);
  const { device, stores } = await launchWithAsideAssets(assets);
  await deleteAsideItems(stores);
  device.library.restoreFromTrash(getItemIds(assets));
  await settleStores();

  await recordChoice(stores, assets, 'aside');
  await deleteAsideItems(stores);

  expect(getDeletedCount(stores)).toBe(1);
});

test('an expired record keeps its total and no asset id', async () => {
  const assets = createAssets(2);
  const { device, stores } = await launchWithAsideAssets(assets);
  await deleteAsideItems(stores);
  jest.advanceTimersByTime(DELETION_RECORD_RETENTION_MS);

  expect(getDeletedCount(await relaunchStores(device, stores))).toBe(2);
  expect([...device.keyValue.values.values()].join()).not.toContain(assets[0].id);
});
