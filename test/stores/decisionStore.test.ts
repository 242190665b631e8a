import { MAX_UNDO_STEP_COUNT } from '@/constants/limits';
import type { Stores } from '@/stores/createStores';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { launchStores, recordChoice } from '@/test/support/launchStores';
import type { MediaFilter } from '@/types/media.types';
import { getAsideIds, getSortedIds, launchWithAsideAssets, settleStores } from './storeDriver';

function getNewestMonthProgress({ libraryStore, decisionStore }: Stores, filter: MediaFilter = 'all') {
  return decisionStore.getState().decisions.getMonthProgress(libraryStore.getState().index.months[0], filter);
}

test('month progress counts only the items under the filter', async () => {
  const videos = createAssets(2, { mediaType: 'video' });
  const { stores } = await launchWithAsideAssets(createAssets(3), videos);

  await recordChoice(stores, [videos[0]], 'keep');

  expect(getNewestMonthProgress(stores, 'video')).toEqual({ totalCount: 2, keepCount: 1, asideCount: 0 });
  expect(getNewestMonthProgress(stores, 'all')).toEqual({ totalCount: 5, keepCount: 1, asideCount: 3 });
});

test('an item that appears twice in a bulk action is counted once', async () => {
  const [asset] = createAssets(1);
  const stores = await launchStores(createDevice([asset]));

  await recordChoice(stores, [asset, asset], 'keep');

  expect(getNewestMonthProgress(stores)).toEqual({ totalCount: 1, keepCount: 1, asideCount: 0 });
});

test('a bulk action on 10,000 items writes each shard once', async () => {
  const { device } = await launchWithAsideAssets(createAssets(10_000));

  const writtenKeys = device.keyValue.writtenEntries.map(([key]) => key);

  expect(writtenKeys).toHaveLength(new Set(writtenKeys).size);
  expect(Object.keys(getStoredChoices(device))).toHaveLength(10_000);
});

describe('Undo', () => {
  test('restores the previous choice of each item of a bulk action', async () => {
    const [asideAsset, undecidedAsset] = createAssets(2);
    const { device, stores } = await launchWithAsideAssets([asideAsset], [undecidedAsset]);
    await recordChoice(stores, [asideAsset, undecidedAsset], 'keep');

    stores.decisionStore.getState().undoLastStep();
    await settleStores();

    expect(getStoredChoices(device)).toEqual({ [asideAsset.id]: 'aside' });
  });

  test('has no step for a choice that changes nothing', async () => {
    const assets = createAssets(1);
    const { stores } = await launchWithAsideAssets(assets);

    await recordChoice(stores, assets, 'aside');

    expect(stores.decisionStore.getState().undoStack).toHaveLength(1);
  });

  test('reaches only the last 50 steps', async () => {
    const assets = createAssets(MAX_UNDO_STEP_COUNT + 2);
    const stores = await launchStores(createDevice(assets));
    for (const asset of assets) await recordChoice(stores, [asset], 'aside');

    for (let index = 0; index < assets.length; index++) stores.decisionStore.getState().undoLastStep();

    expect(getAsideIds(stores)).toEqual(getSortedIds(assets.slice(0, 2)));
  });

  test('drops the entry of an asset that another app removed', async () => {
    const [removedAsset, asset] = createAssets(2);
    const { device, stores } = await launchWithAsideAssets([removedAsset, asset]);

    device.library.removeAssets([removedAsset.id]);
    await settleStores();

    expect(stores.decisionStore.getState().undoStack).toMatchObject([{ entries: [{ item: { id: asset.id } }] }]);
  });
});

test('a reset clears the undo stack and every decision, listed or not', async () => {
  const assets = createAssets(2);
  const { device, stores } = await launchWithAsideAssets(assets);
  device.library.removeAssets([assets[0].id]);
  await settleStores();

  stores.decisionStore.getState().resetDecisions();
  await settleStores();

  expect(stores.decisionStore.getState()).toMatchObject({ asideCount: 0, undoStack: [] });
  expect(getStoredChoices(device)).toEqual({});
});
