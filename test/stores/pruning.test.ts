import { MAX_IMMEDIATE_PRUNE_COUNT, PRUNE_GRACE_PERIOD_MS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import { getItemIds } from '@/lib/library/mediaItems';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { launchStores, storeChoice } from '@/test/support/launchStores';
import { getAsideIds, relaunchStores, settleStores } from './storeDriver';

const DEFERRED_COUNT = MAX_IMMEDIATE_PRUNE_COUNT + 1;

/** Creates a device with one listed asset, and `missingCount` stored decisions whose assets are gone. */
async function createDeviceWithMissingAssets(missingCount: number) {
  const missingAssets = createAssets(missingCount);
  const device = createDevice([...missingAssets, ...createAssets(1)]);
  await storeChoice(device, missingAssets, 'aside');
  device.library.removeAssets(getItemIds(missingAssets));
  return { device, missingAssets };
}

function getStoredCount(device: FakeServices): number {
  return Object.keys(getStoredChoices(device)).length;
}

test('a launch prunes the decisions of 100 missing assets', async () => {
  const { device } = await createDeviceWithMissingAssets(MAX_IMMEDIATE_PRUNE_COUNT);

  await launchStores(device);

  expect(getStoredCount(device)).toBe(0);
});

test('a launch under limited access prunes nothing', async () => {
  const { device } = await createDeviceWithMissingAssets(2);
  device.library.setSelection([...device.library.assets.keys()]);
  device.library.setAccess('limited');

  await launchStores(device);

  expect(getStoredCount(device)).toBe(2);
});

test('a launch prunes nothing if access narrows during the listing', async () => {
  const { device } = await createDeviceWithMissingAssets(2);
  const listingHold = device.mediaLibrary.calls.listAssets.hold((limit) => limit === undefined);
  await launchStores(device);

  device.library.setSelection([...device.library.assets.keys()]);
  device.library.setAccess('limited');
  listingHold.release();
  await settleStores();

  expect(getStoredCount(device)).toBe(2);
});

test('a launch that lists only the first page prunes nothing', async () => {
  const { device } = await createDeviceWithMissingAssets(2);
  const listingHold = device.mediaLibrary.calls.listAssets.hold((limit) => limit === undefined);
  await launchStores(device);

  listingHold.reject();
  await settleStores();

  expect(getStoredCount(device)).toBe(2);
});

test('a launch with an empty listing prunes nothing', async () => {
  const { device } = await createDeviceWithMissingAssets(2);
  device.library.removeAssets([...device.library.assets.keys()]);

  await launchStores(device);

  expect(getStoredCount(device)).toBe(2);
});

describe('with more than 100 missing assets', () => {
  test('the decisions stay stored and are not counted', async () => {
    const { device } = await createDeviceWithMissingAssets(DEFERRED_COUNT);

    const stores = await launchStores(device);

    expect(getStoredCount(device)).toBe(DEFERRED_COUNT);
    expect(getAsideIds(stores)).toEqual([]);
  });

  test.each([
    { dayCount: 29, expectedCount: DEFERRED_COUNT },
    { dayCount: 30, expectedCount: 0 },
  ])('$expectedCount decisions remain after $dayCount days', async ({ dayCount, expectedCount }) => {
    const { device } = await createDeviceWithMissingAssets(DEFERRED_COUNT);
    const stores = await launchStores(device);
    jest.advanceTimersByTime(dayCount * DAY_MS);

    await relaunchStores(device, stores);

    expect(getStoredCount(device)).toBe(expectedCount);
  });

  test('the grace period continues when only some of the assets are back', async () => {
    const { device, missingAssets } = await createDeviceWithMissingAssets(DEFERRED_COUNT);
    const stores = await launchStores(device);
    device.library.addAssets(missingAssets.slice(0, 10));

    await relaunchStores(device, stores);

    expect(getStoredCount(device)).toBe(DEFERRED_COUNT);
  });

  test('the grace period restarts if the assets were listed between two launches', async () => {
    const { device, missingAssets } = await createDeviceWithMissingAssets(DEFERRED_COUNT);
    const stores = await launchStores(device);
    device.library.addAssets(missingAssets);
    await settleStores();
    jest.advanceTimersByTime(PRUNE_GRACE_PERIOD_MS);
    device.library.removeAssets(getItemIds(missingAssets));

    await relaunchStores(device, stores);

    expect(getStoredCount(device)).toBe(DEFERRED_COUNT);
  });
});
