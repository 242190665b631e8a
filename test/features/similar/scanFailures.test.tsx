import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/constants/time';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  advanceTime,
  changeDevice,
  closeApp,
  getVisibleCellIds,
  launchApp,
  pressButton,
} from '@/test/support/appDriver';
import {
  clearReadHistory,
  createBlankPhotos,
  createPhoto,
  createPhotoDevice,
  createRetakes,
  getReadAssetIds,
  launchAndStartScan,
  openSimilarShots,
  scanPhotos,
  startSlowScan,
} from './similarDriver';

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
