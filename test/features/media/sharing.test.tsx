import { screen } from '@testing-library/react-native';
import { SHARE_FILE_MAX_AGE_MS } from '@/constants/limits';
import { SHARE_FILE_TIMEOUT_MS } from '@/constants/media';
import {
  advanceTime,
  changeDevice,
  closeApp,
  getTopCardId,
  launchApp,
  pressButton,
  returnToForeground,
  swipeTopCard,
} from '@/test/support/appDriver';
import { CLOUD_PHOTO, createMediaDevice, launchInSorter, openSorter, PHOTO, queryButton } from './mediaDriver';

test('a closed share sheet leaves the card and the Share button unchanged', async () => {
  const { assets } = await launchInSorter(PHOTO, PHOTO);

  await pressButton('Share');

  expect(getTopCardId()).toBe(assets[0].id);
  expect(queryButton('Share')).toBeEnabled();
  expect(screen.queryByText(/^Couldn't/)).toBeNull();
});

test('the copy is gone once the receiver has had time to read it', async () => {
  const { device } = await launchInSorter(PHOTO);
  await pressButton('Share');

  await advanceTime(SHARE_FILE_MAX_AGE_MS);
  await returnToForeground(device);

  expect(device.share.shareSheet.requests).toHaveLength(1);
  expect(device.share.temporaryFiles.size).toBe(0);
});

test('the copy of a share that a kill interrupted is gone after a later launch', async () => {
  const { device } = await launchInSorter(PHOTO);
  device.share.calls.presentShareSheet.hold();
  await pressButton('Share');
  await closeApp();
  expect(device.share.temporaryFiles.size).toBe(1);

  await advanceTime(SHARE_FILE_MAX_AGE_MS);
  await launchApp(device);

  expect(device.share.temporaryFiles.size).toBe(0);
});

test('a second tap during the copy starts no second share', async () => {
  const { device } = await launchInSorter(PHOTO);
  device.share.calls.createShareFile.hold();

  await pressButton('Share');
  await pressButton('Share');

  expect(queryButton('Share')).toBeBusy();
  expect(device.share.calls.createShareFile.count).toBe(1);
});

test.each(['createShareFile', 'presentShareSheet'] as const)(
  'a failure of %s shows a toast and leaves no file',
  async (methodName) => {
    const { device } = await launchInSorter(PHOTO);
    device.share.calls[methodName].failOnce();

    await pressButton('Share');

    expect(screen.getByText("Couldn't share this item")).toBeOnTheScreen();
    expect(device.share.temporaryFiles.size).toBe(0);
  },
);

test('a copy that arrives after its card has left is discarded', async () => {
  const { device } = await launchInSorter(PHOTO, PHOTO);
  const copy = device.share.calls.createShareFile.hold();
  await pressButton('Share');
  await swipeTopCard('right');

  await changeDevice(copy.release);

  expect(device.share.shareSheet.requests).toEqual([]);
  expect(device.share.temporaryFiles.size).toBe(0);
  expect(queryButton('Share')).toBeEnabled();
});

test('offline, a cloud-only item is not copied', async () => {
  const { device } = createMediaDevice(CLOUD_PHOTO);
  device.network.setOnline(false);
  await openSorter(device);

  await pressButton('Share');

  expect(screen.getByText('Go online to share this item')).toBeOnTheScreen();
  expect(device.share.calls.createShareFile.count).toBe(0);
});

test('a stalled download times out, and its late copy is discarded', async () => {
  const { device } = createMediaDevice(CLOUD_PHOTO);
  await openSorter(device);
  device.cloud.downloadedAssetIds.clear();
  const downloads = device.cloud.downloads.hold();
  await pressButton('Share');

  await advanceTime(SHARE_FILE_TIMEOUT_MS);
  expect(screen.getByText("Couldn't load from cloud")).toBeOnTheScreen();

  await changeDevice(downloads.release);
  expect(device.share.shareSheet.requests).toEqual([]);
  expect(device.share.temporaryFiles.size).toBe(0);
});
