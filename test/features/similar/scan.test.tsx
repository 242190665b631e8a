import { screen } from '@testing-library/react-native';
import { SCAN_BATCH_SIZE } from '@/constants/scan';
import { MINUTE_MS } from '@/constants/time';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  advanceTime,
  changeDevice,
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
  SLOW_SCAN_BATCH_COUNT,
  SLOW_SCAN_PHOTO_COUNT,
  startSlowScan,
} from './similarDriver';

describe('starting', () => {
  test('no photo is read before the user starts the scan', async () => {
    const device = createPhotoDevice(createRetakes());

    await launchApp(device);
    await openSimilarShots();

    expect(getReadAssetIds(device)).toEqual([]);
  });

  test('photos are read newest first, and videos are not read', async () => {
    const photos = createBlankPhotos(SLOW_SCAN_PHOTO_COUNT);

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

    expect(
      screen.getByText(`Checked ${4 * SCAN_BATCH_SIZE} of ${SLOW_SCAN_PHOTO_COUNT} on this phone`),
    ).toBeOnTheScreen();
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
    await advanceTime(SLOW_SCAN_BATCH_COUNT * MINUTE_MS);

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
    await advanceTime(SLOW_SCAN_BATCH_COUNT * MINUTE_MS);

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
    await advanceTime(SLOW_SCAN_BATCH_COUNT * MINUTE_MS);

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

test('a pause during the last batch still shows as paused', async () => {
  const device = createPhotoDevice(createRetakes());
  const lastBatch = device.mediaContent.calls.readPixelBuffers.hold();
  await launchAndStartScan(device);
  await pressButton('Pause scan');

  await changeDevice(lastBatch.release);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});
