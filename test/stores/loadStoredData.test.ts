import { WRITE_RETRY_DELAY_MS } from '@/constants/limits';
import { PREFERENCES_KEY, SCHEMA_VERSION } from '@/lib/persistence/preferencesFormat';
import { loadStoredData } from '@/stores/loadStoredData';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { launchStores, recordChoice, storeChoice } from '@/test/support/launchStores';
import { getAsideIds, settleStores } from './storeDriver';

const isDecisionKey = (key: string) => key.startsWith('decisions.');

async function createDeviceWithStoredDecision() {
  const [storedAsset, undecidedAsset] = createAssets(2);
  const device = createDevice([storedAsset, undecidedAsset]);
  await storeChoice(device, [storedAsset], 'aside');
  device.keyValue.writtenEntries = [];
  return { device, storedAsset, undecidedAsset };
}

test('the first launch stores schemaVersion before any other key', async () => {
  const device = createDevice(createAssets(1));

  await launchStores(device);

  const [[key, value]] = device.keyValue.writtenEntries;
  expect(key).toBe(PREFERENCES_KEY);
  expect(JSON.parse(value)).toMatchObject({ schemaVersion: SCHEMA_VERSION });
});

test('decisions are not read before the first page is listed', async () => {
  const device = createDevice(createAssets(1));
  device.mediaLibrary.calls.listAssets.hold();

  await launchStores(device);

  expect(device.keyValue.calls.getValue.history).toEqual([[PREFERENCES_KEY]]);
});

test('nothing is written over the data of a newer release', async () => {
  const { device, undecidedAsset } = await createDeviceWithStoredDecision();
  device.keyValue.values.set(PREFERENCES_KEY, JSON.stringify({ schemaVersion: SCHEMA_VERSION + 1 }));
  const stores = await launchStores(device);

  stores.preferencesStore.getState().updatePreferences({ filter: 'video' });
  await recordChoice(stores, [undecidedAsset], 'keep');

  expect(stores.preferencesStore.getState().status).toBe('unsupported');
  expect(device.keyValue.writtenEntries).toEqual([]);
});

test('a corrupt shard is reported and the others load', async () => {
  const { device, storedAsset } = await createDeviceWithStoredDecision();
  const unusedKey = device.keyValue.values.has('decisions.0') ? 'decisions.1' : 'decisions.0';
  device.keyValue.values.set(unusedKey, '[["truncated');

  const stores = await launchStores(device);

  expect(stores.persistenceStore.getState()).toMatchObject({ hasCorruptData: true, hasReadFailed: false });
  expect(getAsideIds(stores)).toEqual([storedAsset.id]);
});

describe('after a failed read', () => {
  test('nothing is written', async () => {
    const { device, undecidedAsset } = await createDeviceWithStoredDecision();
    device.keyValue.failReads(isDecisionKey);
    const stores = await launchStores(device);

    stores.preferencesStore.getState().updatePreferences({ filter: 'video' });
    await recordChoice(stores, [undecidedAsset], 'keep');

    expect(stores.persistenceStore.getState().hasReadFailed).toBe(true);
    expect(device.keyValue.writtenEntries).toEqual([]);
  });

  test('a retry loads the decisions', async () => {
    const { device, storedAsset } = await createDeviceWithStoredDecision();
    device.keyValue.failReads((key) => isDecisionKey(key) && device.keyValue.values.has(key));
    const stores = await launchStores(device);
    device.keyValue.restoreReads();

    void loadStoredData(stores);
    await settleStores();

    expect(stores.persistenceStore.getState().hasReadFailed).toBe(false);
    expect(getAsideIds(stores)).toEqual([storedAsset.id]);
  });

  test('two overlapping retries leave the store writable', async () => {
    const { device, undecidedAsset } = await createDeviceWithStoredDecision();
    device.keyValue.calls.getValue.failOnce();
    const stores = await launchStores(device);

    void loadStoredData(stores);
    const secondReadHold = device.keyValue.calls.getValue.hold((key) => key === PREFERENCES_KEY);
    void loadStoredData(stores);
    await settleStores();
    secondReadHold.reject();
    void loadStoredData(stores);
    await settleStores();
    await recordChoice(stores, [undecidedAsset], 'keep');

    expect(getStoredChoices(device)[undecidedAsset.id]).toBe('keep');
  });
});

describe('after a failed write', () => {
  async function launchAndFailWrite() {
    const [asset] = createAssets(1);
    const device = createDevice([asset]);
    const stores = await launchStores(device);
    device.keyValue.isFull = true;
    await recordChoice(stores, [asset], 'aside');
    await settleStores();
    return { device, stores, asset };
  }

  test('the decision stays in memory and the failure is reported', async () => {
    const { stores, asset } = await launchAndFailWrite();

    expect(getAsideIds(stores)).toEqual([asset.id]);
    expect(stores.persistenceStore.getState().hasWriteFailed).toBe(true);
  });

  test('the caches are deleted', async () => {
    const { device } = await launchAndFailWrite();

    expect(device.cache.calls.writeFile.count).toBeGreaterThan(0);
    expect(device.cache.files.size).toBe(0);
  });

  test('the timed retry saves the decision and clears the failure', async () => {
    const { device, stores, asset } = await launchAndFailWrite();
    device.keyValue.isFull = false;

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(getStoredChoices(device)).toEqual({ [asset.id]: 'aside' });
    expect(stores.persistenceStore.getState().hasWriteFailed).toBe(false);
  });

  test('a move to the background retries at once', async () => {
    const { device, asset } = await launchAndFailWrite();
    device.keyValue.isFull = false;

    device.system.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStoredChoices(device)).toEqual({ [asset.id]: 'aside' });
  });
});
