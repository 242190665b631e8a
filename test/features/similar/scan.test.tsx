import { screen } from '@testing-library/react-native';
import { SCAN_BATCH_SIZE } from '@/constants/scan';
import { MINUTE_MS } from '@/constants/time';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  advanceTime,
  changeDevice,
  closeApp,
  getMonthRow,
  getVisibleCellIds,
  launchApp,
  pressButton,
  relaunchApp,
  returnToForeground,
} from '@/test/support/appDriver';
import { createAssets } from '@/test/support/device';
import {
  clearReadHistory,
  createBlankPhotos,
  createPhoto,
  createPhotoDevice,
  createRetakes,
  getReadAssetIds,
  launchAndStartScan,
  openSimilarShots,
  relaunchInSimilarShots,
  scanPhotos,
  setPicture,
} from './similarDriver';

const BATCH_COUNT = 6;
const PHOTO_COUNT = BATCH_COUNT * SCAN_BATCH_SIZE;

/** Starts a scan in which each batch takes a minute and the first one holds a group. */
async function startSlowScan() {
  const blankPhotos = createBlankPhotos(PHOTO_COUNT - 3);
  const retakes = createRetakes();
  const device = createPhotoDevice([...blankPhotos, ...retakes]);
  const reads = device.mediaContent.calls.readPixelBuffers;
  reads.delayMs = MINUTE_MS;
  await launchAndStartScan(device);
  return { device, reads, retakes };
}

describe('starting', () => {
  test('no photo is read before the user starts the scan', async () => {
    const device = createPhotoDevice(createRetakes());

    await launchApp(device);
    await openSimilarShots();

    expect(getReadAssetIds(device)).toEqual([]);
  });

  test('photos are read newest first, and videos are not read', async () => {
    const photos = createBlankPhotos(PHOTO_COUNT);

    const device = await scanPhotos([...photos, ...createAssets(2, { mediaType: 'video' })]);

    expect(getReadAssetIds(device)).toEqual(getItemIds(photos).reverse());
  });

  test('a library without similar photos says so', async () => {
    await scanPhotos([createPhoto('dogs-sharp'), createPhoto('bridge-sharp')]);

    expect(screen.getByText('No similar shots')).toBeOnTheScreen();
  });

  test('scanning 1,000 cloud-only photos downloads no original', async () => {
    const device = createPhotoDevice(createBlankPhotos(1000, { isInCloud: true }));
    await launchApp(device);
    await openSimilarShots();
    const monthCoverIds = [...device.mediaContent.imageSourceAssetIds];

    await pressButton('Find similar shots');

    expect(getReadAssetIds(device)).toHaveLength(1000);
    expect(device.cloud.downloads.count).toBe(0);
    expect([...device.mediaContent.imageSourceAssetIds]).toEqual(monthCoverIds);
  });
});

describe('a running scan', () => {
  test('shows its progress and the time left', async () => {
    await startSlowScan();

    await advanceTime(4 * MINUTE_MS);

    expect(screen.getByText(`Checked ${4 * SCAN_BATCH_SIZE} of ${PHOTO_COUNT} on this phone`)).toBeOnTheScreen();
    expect(screen.getByText('2 min left')).toBeOnTheScreen();
  });

  test('shows a group before it has finished', async () => {
    const { retakes } = await startSlowScan();

    await advanceTime(MINUTE_MS);

    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
    expect(screen.getByRole('button', { name: 'Pause scan' })).toBeOnTheScreen();
  });

  test('continues on Months, where the tile shows its progress', async () => {
    await startSlowScan();
    await pressButton('Back');

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Similar, 50% checked' })).toBeOnTheScreen();
  });

  test('starts no batch while the app is in the background', async () => {
    const { device, reads } = await startSlowScan();

    await changeDevice(() => device.system.setForeground(false));
    await advanceTime(BATCH_COUNT * MINUTE_MS);

    expect(reads.count).toBe(1);
  });

  test('resumes after a kill with the photos that it had not saved', async () => {
    const { device, reads } = await startSlowScan();
    await advanceTime(2 * MINUTE_MS);
    reads.delayMs = 0;

    await relaunchInSimilarShots(device);

    expect(getReadAssetIds(device)).toEqual([...device.library.assets.keys()].slice(2 * SCAN_BATCH_SIZE));
  });
});

describe('pausing', () => {
  test('stops the reads after the current batch', async () => {
    const { reads } = await startSlowScan();

    await pressButton('Pause scan');
    await advanceTime(BATCH_COUNT * MINUTE_MS);

    expect(reads.count).toBe(1);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('lasts through a relaunch, which shows the results so far', async () => {
    const { device, retakes } = await startSlowScan();
    await pressButton('Pause scan');
    await advanceTime(MINUTE_MS);

    await relaunchInSimilarShots(device);

    expect(getReadAssetIds(device)).toEqual([]);
    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test.each([
    ['during', 0],
    ['after', MINUTE_MS],
  ])('and resuming %s the current batch reads each photo once', async (_timing, pauseMs) => {
    const { device } = await startSlowScan();
    await pressButton('Pause scan');
    await advanceTime(pauseMs);

    await pressButton('Resume scan');
    await advanceTime(BATCH_COUNT * MINUTE_MS);

    expect(getReadAssetIds(device)).toEqual([...device.library.assets.keys()]);
    expect(screen.queryByText(/^Checked/)).not.toBeOnTheScreen();
  });
});

describe('after a complete scan', () => {
  test('a relaunch shows the groups without reading a photo', async () => {
    const retakes = createRetakes();
    const device = await scanPhotos(retakes);

    await relaunchInSimilarShots(device);

    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
    expect(getReadAssetIds(device)).toEqual([]);
  });

  test('Months does not wait for the cached results', async () => {
    const device = await scanPhotos(createRetakes());
    device.cache.calls.listFiles.hold((cacheName) => cacheName === 'image-features');

    await relaunchApp(device);

    expect(getMonthRow()).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Similar, Loading' })).toBeOnTheScreen();
  });

  test('only a new photo is read, and it is grouped with its older original', async () => {
    const original = createPhoto('dogs-sharp');
    const device = await scanPhotos([original, ...createBlankPhotos(10)]);
    const copy = createPhoto('dogs-sharp', { width: 1512, height: 2016 });
    clearReadHistory(device);

    await changeDevice(() => device.library.addAssets([copy]));

    expect(getReadAssetIds(device)).toEqual([copy.id]);
    expect(getVisibleCellIds()).toEqual([original.id, copy.id]);
  });

  test('only an edited photo is read again, and it leaves a group that it no longer matches', async () => {
    const [sharpest, second, edited] = createRetakes();
    const device = await scanPhotos([sharpest, second, edited]);
    clearReadHistory(device);

    setPicture(edited, 'bridge-sharp');
    await changeDevice(() => device.library.updateAsset(edited.id, { modificationTime: Date.now() }));
    await returnToForeground(device);

    expect(getReadAssetIds(device)).toEqual([edited.id]);
    expect(getVisibleCellIds()).toEqual([sharpest.id, second.id]);
  });

  test('a cache that the system removed is rebuilt', async () => {
    const retakes = createRetakes();
    const device = await scanPhotos(retakes);
    device.cache.files.clear();

    await relaunchInSimilarShots(device);

    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
  });
});

describe('bad input', () => {
  test('an undecodable photo and one without a thumbnail are skipped and counted', async () => {
    const retakes = createRetakes();

    await scanPhotos([
      ...retakes,
      createPhoto('blank', { isReadable: false }),
      createPhoto('blank', { hasLocalThumbnail: false }),
    ]);

    expect(screen.getByText('2 photos skipped')).toBeOnTheScreen();
    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
  });

  test('a photo whose buffers have the wrong length is skipped', async () => {
    const device = createPhotoDevice(createBlankPhotos(1));
    device.mediaContent.createPixelBuffers = () => ({ color: new Uint8Array(3), grayscale: new Uint8Array(3) });

    await launchAndStartScan(device);

    expect(screen.getByText('1 photo skipped')).toBeOnTheScreen();
  });

  test('a skipped photo is not read again when the library changes', async () => {
    const device = await scanPhotos([createPhoto('blank', { isReadable: false })]);
    const newPhoto = createPhoto('blank');
    clearReadHistory(device);

    await changeDevice(() => device.library.addAssets([newPhoto]));

    expect(getReadAssetIds(device)).toEqual([newPhoto.id]);
    expect(screen.getByText('1 photo skipped')).toBeOnTheScreen();
  });

  test('a photo whose thumbnail was missing is read on a later launch', async () => {
    const copies = [createPhoto('dogs-sharp'), createPhoto('dogs-sharp', { hasLocalThumbnail: false })];
    const device = await scanPhotos(copies);
    await closeApp();
    device.library.updateAsset(copies[1].id, { hasLocalThumbnail: true });

    await launchApp(device);
    await openSimilarShots();

    expect(getVisibleCellIds()).toEqual(getItemIds(copies));
    expect(screen.queryByText(/skipped/)).not.toBeOnTheScreen();
  });

  test('a failed first read shows an error, and Retry finds the groups', async () => {
    const retakes = createRetakes();
    const device = createPhotoDevice(retakes);
    device.mediaContent.calls.readPixelBuffers.failOnce();
    await launchAndStartScan(device);
    expect(screen.getByText('The scan stopped')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
  });

  test('a failed later read keeps the groups found before it', async () => {
    const { reads, retakes } = await startSlowScan();
    reads.failOnce();

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
  });

  test('a cache that cannot be written does not stop the scan', async () => {
    const retakes = createRetakes();
    const device = createPhotoDevice(retakes);
    device.cache.isFull = true;

    await launchAndStartScan(device);

    expect(getVisibleCellIds()).toEqual(getItemIds(retakes));
  });
});
