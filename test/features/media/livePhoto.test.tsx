import { screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { fakeMediaRuntime } from '@/test/fakes/fakeMediaRuntime';
import { advanceTime, changeDevice, pressButton, swipeTopCard } from '@/test/support/appDriver';
import {
  CLIP_DURATION_MS,
  getPlayer,
  getUnreleasedPlayers,
  launchInSorter,
  LIVE_PHOTO,
  PHOTO,
  queryButton,
} from './mediaDriver';

test('press-and-hold plays the motion until the finger lifts', async () => {
  const { assets } = await launchInSorter(LIVE_PHOTO);
  const hold = createGestureController(`hold-${assets[0].id}`);

  await changeDevice(() => {
    hold.begin();
    hold.activate();
  });
  expect(getPlayer().playing).toBe(true);

  await changeDevice(() => hold.end());
  expect(getUnreleasedPlayers()).toEqual([]);
});

test('the clip is removed when the motion ends', async () => {
  const { device } = await launchInSorter(LIVE_PHOTO);
  await pressButton('Play Live');
  expect(device.mediaContent.temporaryClipUris.size).toBe(1);

  await advanceTime(CLIP_DURATION_MS);

  expect(device.mediaContent.temporaryClipUris.size).toBe(0);
  expect(queryButton('Play Live')).toBeOnTheScreen();
});

test('a stopped motion plays from its start the next time', async () => {
  await launchInSorter(LIVE_PHOTO);
  await pressButton('Play Live');
  await advanceTime(5000);
  await pressButton('Stop');

  await pressButton('Play Live');

  expect(getPlayer().currentTime).toBeLessThan(2);
});

test('a clip that arrives after its card has left is removed without playing', async () => {
  const { device } = await launchInSorter(LIVE_PHOTO, PHOTO);
  const clipLoad = device.mediaContent.calls.loadLivePhotoClip.hold();
  await pressButton('Play Live');
  await swipeTopCard('right');

  await changeDevice(clipLoad.release);

  expect(fakeMediaRuntime.players).toEqual([]);
  expect(device.mediaContent.temporaryClipUris.size).toBe(0);
});

test('Retry plays the motion after a failed export', async () => {
  const { device } = await launchInSorter(LIVE_PHOTO);
  device.mediaContent.calls.loadLivePhotoClip.failOnce();
  await pressButton('Play Live');
  expect(screen.getByText("Couldn't play this item")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getPlayer().playing).toBe(true);
});
