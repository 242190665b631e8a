import { screen } from '@testing-library/react-native';
import { SHARE_FILE_MAX_AGE_MS } from '@/constants/limits';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { fakeMediaRuntime } from '@/test/fakes/fakeMediaRuntime';
import { advanceTime, pressButton, returnToForeground, swipeTopCard } from '@/test/support/appDriver';
import {
  CLOUD_PHOTO,
  CLOUD_VIDEO,
  getUnreleasedPlayers,
  launchInSorter,
  LIVE_PHOTO,
  PHOTO,
  VIDEO,
} from './mediaDriver';

const CARD_COUNT = 200;
const MIXED_MEDIA = [
  PHOTO,
  VIDEO,
  LIVE_PHOTO,
  { ...VIDEO, isSlowMotion: true },
  CLOUD_VIDEO,
  CLOUD_PHOTO,
  { ...VIDEO, isReadable: false },
  { ...PHOTO, isReadable: false },
];

function countDeviceListeners({ mediaLibrary, network, system }: FakeServices): number {
  return mediaLibrary.listenerCount + network.listenerCount + system.listenerCount;
}

test('200 cards of mixed media leave no extra player, listener or temporary file', async () => {
  const descriptions = Array.from({ length: CARD_COUNT }, (_, index) => MIXED_MEDIA[index % MIXED_MEDIA.length]);
  const { device, assets } = await launchInSorter(...descriptions);
  const initialListenerCount = countDeviceListeners(device);
  let maxPlayerCount = 0;

  for (const asset of assets) {
    if (asset.isLivePhoto) await pressButton('Play Live');
    if (asset.isSlowMotion) await pressButton('Share');
    maxPlayerCount = Math.max(maxPlayerCount, getUnreleasedPlayers().length);
    await swipeTopCard('right');
  }
  await advanceTime(SHARE_FILE_MAX_AGE_MS);
  await returnToForeground(device);

  expect(screen.getByText('200 of 200')).toBeOnTheScreen();
  expect(maxPlayerCount).toBe(1);
  expect(getUnreleasedPlayers()).toEqual([]);
  expect(fakeMediaRuntime.players.filter((player) => player.subscriptions.size > 0)).toEqual([]);
  expect(countDeviceListeners(device)).toBe(initialListenerCount);
  expect(device.mediaContent.temporaryClipUris.size).toBe(0);
  expect(device.share.temporaryFiles.size).toBe(0);
});
