import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { fakeMediaRuntime } from '@/test/fakes/fakeMediaRuntime';
import { FAKE_CLIP_DURATION_SEC, type FakeVideoPlayer } from '@/test/fakes/FakeVideoPlayer';
import { advanceTime, changeDevice, launchApp, openMonth } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';

export const PHOTO: Partial<FakeAsset> = { mediaType: 'photo' };
export const VIDEO: Partial<FakeAsset> = { mediaType: 'video' };
export const LIVE_PHOTO: Partial<FakeAsset> = { isLivePhoto: true };
export const CLOUD_PHOTO: Partial<FakeAsset> = { isInCloud: true };
export const CLOUD_VIDEO: Partial<FakeAsset> = { ...VIDEO, isInCloud: true };

export const CLIP_DURATION_MS = FAKE_CLIP_DURATION_SEC * 1000;

/** A device with one asset for each of `descriptions`, in card order, from which images and players load. */
export function createMediaDevice(...descriptions: Partial<FakeAsset>[]) {
  const assets = descriptions.flatMap((description) => createAssets(1, description));
  const device = createDevice(assets);
  fakeMediaRuntime.device = device;
  return { device, assets };
}

export async function openSorter(device: FakeServices): Promise<void> {
  await launchApp(device);
  await openMonth();
}

export async function launchInSorter(...descriptions: Partial<FakeAsset>[]) {
  const { device, assets } = createMediaDevice(...descriptions);
  await openSorter(device);
  return { device, assets };
}

export function getUnreleasedPlayers(): FakeVideoPlayer[] {
  return fakeMediaRuntime.players.filter((player) => !player.isReleased);
}

/** Throws unless exactly one player exists. */
export function getPlayer(): FakeVideoPlayer {
  const players = getUnreleasedPlayers();
  if (players.length !== 1) throw new Error(`Expected 1 unreleased player, found ${players.length}`);
  return players[0];
}

export function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}

export async function fireSliderEvent(eventName: 'slidingStart' | 'valueChange' | 'slidingComplete', value: number) {
  await fireEvent(screen.getByTestId('scrubber-slider', { includeHiddenElements: true }), eventName, value);
  await advanceTime(0);
}

/** Runs a gesture from its start to its end, with one update that has the values of `event`. */
export async function performGesture(testID: string, event: Record<string, number>): Promise<void> {
  await changeDevice(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      event,
      { state: State.END, ...event },
    ]),
  );
}
