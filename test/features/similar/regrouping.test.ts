import { GROUPING_BATCH_SIZE } from '@/constants/scan';
import { PhotoGrouper } from '@/lib/similarity';
import { createBlankPhotos, createPhoto, createPhotoDevice } from '@/test/features/similar/similarDriver';
import { launchStores, recordChoice, SETTLE_TIME_MS } from '@/test/support/launchStores';

const PHOTO_COUNT = 3 * GROUPING_BATCH_SIZE;

const addPhotos = jest.spyOn(PhotoGrouper.prototype, 'addPhotos');
const getGroups = jest.spyOn(PhotoGrouper.prototype, 'getGroups');
const getGroupedPhotoCount = () => addPhotos.mock.calls.flatMap(([photos]) => photos).length;

async function scanLibrary() {
  addPhotos.mockClear();
  const photos = createBlankPhotos(PHOTO_COUNT);
  const device = createPhotoDevice(photos);
  const stores = await launchStores(device);
  stores.scanStore.getState().startScan();
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);

  async function reloadLibrary(): Promise<void> {
    void stores.libraryStore.getState().loadLibrary();
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
  }
  return { photos, device, stores, reloadLibrary };
}

test('a first scan groups each photo once', async () => {
  await scanLibrary();

  expect(getGroupedPhotoCount()).toBe(PHOTO_COUNT);
});

test('the list of groups is not built while no screen reads it', async () => {
  const { photos, stores } = await scanLibrary();

  await recordChoice(stores, [photos[0]], 'aside');

  expect(getGroups).not.toHaveBeenCalled();
});

test('a deletion regroups nothing', async () => {
  const { photos, device, reloadLibrary } = await scanLibrary();

  device.library.removeAssets([photos[0].id]);
  await reloadLibrary();

  expect(getGroupedPhotoCount()).toBe(PHOTO_COUNT);
});

test('a favorite toggle that changes the modification time regroups nothing', async () => {
  const { photos, device, reloadLibrary } = await scanLibrary();

  device.library.updateAsset(photos[0].id, { isFavorite: true, modificationTime: Date.now() });
  await reloadLibrary();

  expect(getGroupedPhotoCount()).toBe(PHOTO_COUNT);
});

test('a new photo regroups the library in batches', async () => {
  const { device, reloadLibrary } = await scanLibrary();
  addPhotos.mockClear();

  device.library.addAssets([createPhoto('blank')]);
  await reloadLibrary();

  expect(Math.max(...addPhotos.mock.calls.map(([photos]) => photos.length))).toBe(GROUPING_BATCH_SIZE);
});
