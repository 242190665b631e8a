import { fireEvent, screen } from '@testing-library/react-native';
import { CLIP_LOAD_TIMEOUT_MS, IMAGE_STALL_TIMEOUT_MS } from '@/constants/media';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import {
  advanceTime,
  changeDevice,
  getTopCardId,
  launchApp,
  pressButton,
  swipeTopCard,
} from '@/test/support/appDriver';
import { getStoredChoices } from '@/test/support/device';
import {
  CLOUD_PHOTO,
  CLOUD_VIDEO,
  createMediaDevice,
  getPlayer,
  launchInSorter,
  openSorter,
  PHOTO,
  queryButton,
} from './mediaDriver';

async function launchOffline(...descriptions: Partial<FakeAsset>[]) {
  const { device, assets } = createMediaDevice(...descriptions);
  device.network.setOnline(false);
  await openSorter(device);
  return { device, assets };
}

async function launchWithStalledDownloads(...descriptions: Partial<FakeAsset>[]) {
  const { device, assets } = createMediaDevice(...descriptions);
  const downloads = device.cloud.downloads.hold();
  await openSorter(device);
  return { device, assets, downloads };
}

describe('prefetch', () => {
  test('listing 1,000 cloud-only items downloads no original', async () => {
    const { device } = createMediaDevice(...Array.from({ length: 1000 }, () => CLOUD_PHOTO));

    await launchApp(device);

    expect(screen.getByText(/^1,000 items/)).toBeOnTheScreen();
    expect(device.cloud.downloads.count).toBe(0);
  });

  test('the cards under the top one download no video', async () => {
    const { device, assets } = await launchInSorter(PHOTO, CLOUD_VIDEO, CLOUD_VIDEO);

    expect(device.cloud.downloads.count).toBe(0);
    expect(device.mediaContent.imageSourceAssetIds).not.toContain(assets[1].id);
  });
});

describe('offline', () => {
  test('a cloud-only card shows its local thumbnail and "Available when online"', async () => {
    await launchOffline(CLOUD_PHOTO);

    expect(screen.getByTestId('local-thumbnail')).toBeOnTheScreen();
    expect(screen.getByText('Available when online')).toBeOnTheScreen();
  });

  test('a cloud-only card without a thumbnail shows the placeholder', async () => {
    await launchOffline({ ...CLOUD_PHOTO, hasLocalThumbnail: false });

    expect(screen.getByTestId('media-placeholder')).toBeOnTheScreen();
  });

  test('a cloud-only item can be sorted', async () => {
    const { device, assets } = await launchOffline(CLOUD_PHOTO, PHOTO);

    await swipeTopCard('left');

    expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'aside' });
  });

  test('only the grid cell of a cloud-only item falls back to its local thumbnail', async () => {
    const { assets } = await launchOffline(CLOUD_PHOTO, PHOTO);

    await pressButton('Show as grid');

    expect(screen.getByTestId('preview-fallback')).toHaveProp('source', { uri: `thumbnail:${assets[0].id}` });
  });

  test('a photo loads when the network returns', async () => {
    const { device, assets } = await launchOffline(CLOUD_PHOTO);
    await advanceTime(IMAGE_STALL_TIMEOUT_MS);

    await changeDevice(() => device.network.setOnline(true));

    expect([...device.cloud.downloadedAssetIds]).toEqual([assets[0].id]);
    expect(screen.queryByTestId('local-thumbnail')).toBeNull();
  });

  test('a video plays when the network returns', async () => {
    const { device } = await launchOffline(CLOUD_VIDEO);
    expect(screen.getByText('Available when online')).toBeOnTheScreen();

    await changeDevice(() => device.network.setOnline(true));

    expect(getPlayer().playing).toBe(true);
  });
});

describe('stalled download', () => {
  test('the card shows a loading notice over its thumbnail', async () => {
    await launchWithStalledDownloads(CLOUD_PHOTO);

    expect(screen.getByText('Loading from iCloud')).toBeOnTheScreen();
    expect(screen.getByTestId('local-thumbnail')).toBeOnTheScreen();
  });

  test('sorting does not wait for it', async () => {
    const { assets } = await launchWithStalledDownloads(CLOUD_VIDEO, CLOUD_PHOTO);

    await swipeTopCard('right');

    expect(getTopCardId()).toBe(assets[1].id);
  });

  test.each([
    ['photo', CLOUD_PHOTO, IMAGE_STALL_TIMEOUT_MS],
    ['video', CLOUD_VIDEO, CLIP_LOAD_TIMEOUT_MS],
  ])('a %s fails after the timeout, and Retry loads it', async (_mediaType, description, timeoutMs) => {
    const { device, assets, downloads } = await launchWithStalledDownloads(description);
    await advanceTime(timeoutMs);
    expect(screen.getByText("Couldn't load from cloud")).toBeOnTheScreen();
    downloads.abandon();

    await pressButton('Retry');

    expect([...device.cloud.downloadedAssetIds]).toEqual([assets[0].id]);
    expect(queryButton('Retry')).toBeNull();
  });

  test('progress restarts the timeout', async () => {
    await launchWithStalledDownloads(CLOUD_PHOTO);
    await advanceTime(0.75 * IMAGE_STALL_TIMEOUT_MS);

    await fireEvent(screen.getByTestId('item-image'), 'progress');
    await advanceTime(0.75 * IMAGE_STALL_TIMEOUT_MS);

    expect(screen.getByText('Loading from iCloud')).toBeOnTheScreen();
  });

  test('a download that finishes after the timeout clears the error', async () => {
    const { downloads } = await launchWithStalledDownloads(CLOUD_PHOTO);
    await advanceTime(IMAGE_STALL_TIMEOUT_MS);

    await changeDevice(downloads.release);

    expect(screen.queryByText("Couldn't load from cloud")).toBeNull();
  });
});
