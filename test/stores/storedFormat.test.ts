import { getDeletedTotal } from '@/lib/deletion/deletionRecords';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import storedData from '@/test/fixtures/storedData.v1.json';
import { createDevice, getStoredChoices } from '@/test/support/device';
import { launchStores, recordChoice } from '@/test/support/launchStores';

const IOS_ID = 'ph://5F2B7C1E-8A44-4D0B-9C53-1E6A2D90B7F4/L0/001';
const ANDROID_ID = 'content://media/external/images/media/41';
const UNLISTED_ID = 'content://media/external/images/media/42';

// Every release must open this fixture. Never edit it: add another one for a new schemaVersion.
describe('stored data of schemaVersion 1', () => {
  async function launchOnFixture() {
    jest.setSystemTime(Date.UTC(2026, 0, 10));
    const device = createDevice([
      createFakeAsset({ id: ANDROID_ID, fingerprint: '1749988800000:IMG_0041.jpg' }),
      createFakeAsset({ id: IOS_ID }),
    ]);
    for (const [key, value] of Object.entries(storedData)) device.keyValue.values.set(key, JSON.stringify(value));
    return { device, stores: await launchStores(device) };
  }

  test('restores every preference', async () => {
    const { stores } = await launchOnFixture();

    expect(stores.preferencesStore.getState().preferences).toMatchObject(storedData.preferences);
  });

  test('restores the choices of listed items', async () => {
    const { stores } = await launchOnFixture();

    const { getChoice } = stores.decisionStore.getState().decisions;
    const choices = stores.libraryStore.getState().index.items.map((item) => [item.id, getChoice(item)]);
    expect(Object.fromEntries(choices)).toEqual({ [IOS_ID]: 'keep', [ANDROID_ID]: 'aside' });
  });

  test('assigns each id to the shard that already holds it', async () => {
    const { device, stores } = await launchOnFixture();

    await recordChoice(stores, [{ id: IOS_ID }, { id: ANDROID_ID }], null);

    expect(getStoredChoices(device)).toEqual({ [UNLISTED_ID]: 'keep' });
  });

  test('counts its completed, pending and expired deletion records', async () => {
    const { stores } = await launchOnFixture();

    const total = getDeletedTotal(stores.deletionStore.getState().records);
    expect(total).toEqual({ itemCount: 12, byteCount: 53_000_000, unknownCount: 3 });
  });
});
