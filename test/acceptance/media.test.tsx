import { screen, within } from '@testing-library/react-native';
import {
  CLIP_DURATION_MS,
  CLOUD_PHOTO,
  createMediaDevice,
  getPlayer,
  getUnreleasedPlayers,
  launchInSorter,
  LIVE_PHOTO,
  openSorter,
  PHOTO,
  VIDEO,
} from '@/test/features/media/mediaDriver';
import { advanceTime, getTopCardId, pressButton, swipeTopCard } from '@/test/support/appDriver';

test('acceptance check 5: a settled video plays once and stops at its end', async () => {
  await launchInSorter(VIDEO);
  const player = getPlayer();
  expect(player.playing).toBe(true);

  await advanceTime(3 * CLIP_DURATION_MS);

  expect(player).toMatchObject({ playing: false, currentTime: player.duration, startCount: 1 });
});

test('acceptance check 5: Pause stops playback and Play continues it', async () => {
  await launchInSorter(VIDEO);
  await advanceTime(5000);

  await pressButton('Pause');
  const pausedPositionSec = getPlayer().currentTime;
  await advanceTime(2000);
  expect(getPlayer()).toMatchObject({ playing: false, currentTime: pausedPositionSec });

  await pressButton('Play');
  expect(getPlayer().currentTime).toBeGreaterThan(pausedPositionSec);
});

test('acceptance check 6: Undo returns a swiped video, which autoplays once', async () => {
  const { assets } = await launchInSorter(VIDEO, PHOTO);
  await swipeTopCard('left');

  await pressButton('Undo');

  expect(getTopCardId()).toBe(assets[0].id);
  expect(getPlayer()).toMatchObject({ uri: assets[0].id, playing: true });
  await advanceTime(3 * CLIP_DURATION_MS);
  expect(getPlayer()).toMatchObject({ playing: false, startCount: 1 });
});

test('acceptance check 7: a Live Photo moves only after Play Live', async () => {
  await launchInSorter(LIVE_PHOTO);
  await advanceTime(5000);
  expect(getUnreleasedPlayers()).toEqual([]);

  await pressButton('Play Live');

  expect(getPlayer().playing).toBe(true);
  expect(screen.getByTestId('video-view')).toBeOnTheScreen();
});

test('acceptance check 11: a Live Photo is shared as a still image', async () => {
  const { device, assets } = await launchInSorter(LIVE_PHOTO);

  await pressButton('Share');

  expect(device.share.shareSheet.requests).toMatchObject([
    { assetId: assets[0].id, mediaType: 'photo', uri: expect.stringMatching(/\.JPG$/) },
  ]);
  expect(device.mediaContent.calls.loadLivePhotoClip.count).toBe(0);
});

test('acceptance check 12: offline, the viewer of a cloud-only item reads "Available when online"', async () => {
  const { device } = createMediaDevice(CLOUD_PHOTO);
  device.network.setOnline(false);
  await openSorter(device);

  await pressButton('Expand');

  expect(within(screen.getByTestId('viewer')).getByText('Available when online')).toBeOnTheScreen();
});
