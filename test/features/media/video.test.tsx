import { fireEvent, screen, within } from '@testing-library/react-native';
import { fakeMediaRuntime } from '@/test/fakes/fakeMediaRuntime';
import {
  advanceTime,
  changeDevice,
  dragTopCard,
  openMonth,
  pressButton,
  relaunchApp,
  returnToForeground,
  swipeTopCard,
} from '@/test/support/appDriver';
import {
  CLIP_DURATION_MS,
  createMediaDevice,
  fireSliderEvent,
  getPlayer,
  getUnreleasedPlayers,
  launchInSorter,
  openSorter,
  PHOTO,
  queryButton,
  VIDEO,
} from './mediaDriver';

const SLOW_MOTION_VIDEO = { ...VIDEO, isSlowMotion: true };

describe('autoplay', () => {
  test('the cards under the top one create no player', async () => {
    await launchInSorter(PHOTO, VIDEO, VIDEO);

    expect(fakeMediaRuntime.players).toEqual([]);
  });

  test('the next video starts only after its card has settled', async () => {
    const { assets } = await launchInSorter(VIDEO, VIDEO);

    await dragTopCard(400);
    expect(getUnreleasedPlayers()).toEqual([]);

    await advanceTime();
    expect(getPlayer()).toMatchObject({ uri: assets[1].id, playing: true });
  });

  test('a drag that springs back does not restart an ended video', async () => {
    await launchInSorter(VIDEO);
    await advanceTime(CLIP_DURATION_MS);

    await dragTopCard(40);
    await advanceTime();

    expect(getPlayer()).toMatchObject({ playing: false, startCount: 1 });
  });

  test('a drag does not render the card', async () => {
    await launchInSorter(VIDEO);
    const cardProps = screen.getByTestId('top-card').props;

    await dragTopCard(40);

    expect(screen.getByTestId('top-card').props).toBe(cardProps);
  });

  test('a changed favorite flag does not restart an ended video', async () => {
    await launchInSorter(VIDEO);
    await advanceTime(CLIP_DURATION_MS);

    await pressButton('Favorite');

    expect(getPlayer()).toMatchObject({ playing: false, startCount: 1 });
  });

  test('a video stays paused after the app returns from the background', async () => {
    const { device } = await launchInSorter(VIDEO);

    await returnToForeground(device);

    expect(getPlayer()).toMatchObject({ playing: false, startCount: 1 });
  });

  test('a video that loads in the background does not start', async () => {
    const { device } = createMediaDevice(VIDEO);
    const clipLoad = device.mediaContent.calls.loadVideoClip.hold();
    await openSorter(device);

    await changeDevice(() => device.system.setForeground(false));
    await changeDevice(clipLoad.release);

    expect(getPlayer().startCount).toBe(0);
  });

  test('after another screen closes, the video is paused at its position', async () => {
    await launchInSorter(VIDEO);
    await advanceTime(3000);
    const positionSec = getPlayer().currentTime;

    await pressButton('Show as grid');
    expect(getUnreleasedPlayers()).toEqual([]);
    await pressButton('Back');

    expect(getPlayer()).toMatchObject({ startCount: 0, currentTime: positionSec });
  });
});

describe('controls', () => {
  test('Replay plays an ended video from its start', async () => {
    await launchInSorter(VIDEO);
    await advanceTime(CLIP_DURATION_MS);

    await pressButton('Replay');

    expect(getPlayer().playing).toBe(true);
    expect(getPlayer().currentTime).toBeLessThan(2);
  });

  test('the speed button switches between 1× and 2×', async () => {
    await launchInSorter(VIDEO);

    await pressButton('Speed 1×');
    expect(getPlayer().playbackRate).toBe(2);

    await pressButton('Speed 2×');
    expect(getPlayer().playbackRate).toBe(1);
  });

  test('a speed change does not start a paused video', async () => {
    await launchInSorter(VIDEO);
    await pressButton('Pause');

    await pressButton('Speed 1×');

    expect(getPlayer()).toMatchObject({ playing: false, startCount: 1 });
  });

  test('the controls return when the system reloads a failed player', async () => {
    await launchInSorter(VIDEO);
    await changeDevice(() => getPlayer().setStatus('error'));
    expect(screen.getByText("Couldn't play this item")).toBeOnTheScreen();

    await changeDevice(() => getPlayer().setStatus('readyToPlay'));

    expect(screen.getByTestId('video-controls')).toBeOnTheScreen();
  });

  test('a pause by the system shows Play', async () => {
    await launchInSorter(VIDEO);

    await changeDevice(() => getPlayer().pause());

    expect(queryButton('Play')).toBeOnTheScreen();
  });
});

describe('sound', () => {
  test('a video starts muted', async () => {
    await launchInSorter(VIDEO);

    expect(getPlayer().muted).toBe(true);
  });

  test('the sound toggle is remembered after a relaunch', async () => {
    const { device } = await launchInSorter(VIDEO);
    await pressButton('Turn sound on');

    await relaunchApp(device);
    await openMonth();

    expect(getPlayer().muted).toBe(false);
  });

  test('autoplay with sound does not interrupt music', async () => {
    await launchInSorter(VIDEO, VIDEO);
    await pressButton('Turn sound on');

    await swipeTopCard('right');

    expect(getPlayer()).toMatchObject({ playing: true, muted: false, hasInterruptedOtherAudio: false });
  });
});

describe('scrubber', () => {
  test('a scrub holds the video at the dragged position and resumes on release', async () => {
    await launchInSorter(VIDEO);

    await fireSliderEvent('slidingStart', 0);
    await fireSliderEvent('valueChange', 8);
    expect(getPlayer()).toMatchObject({ playing: false, currentTime: 8 });

    await fireSliderEvent('slidingComplete', 8);
    expect(getPlayer().playing).toBe(true);
  });

  test('a screen reader steps an ended video back by a tenth without starting it', async () => {
    await launchInSorter(VIDEO);
    await advanceTime(CLIP_DURATION_MS);
    const scrubber = screen.getByRole('adjustable', { name: 'Playback position' });

    await fireEvent(scrubber, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(scrubber).toHaveAccessibilityValue({ text: '0:11 of 0:12' });
    expect(getPlayer()).toMatchObject({ playing: false, currentTime: 10.8 });
  });

  test('a time update renders the elapsed time and not the video view', async () => {
    await launchInSorter(VIDEO);
    const videoProps = screen.getByTestId('video-view').props;

    await advanceTime(4200);

    expect(within(screen.getByTestId('video-controls')).getByText('0:05')).toBeOnTheScreen();
    expect(screen.getByTestId('video-view').props).toBe(videoProps);
  });
});

describe('slow motion', () => {
  test('a slow-motion video is not exported while it is the next card', async () => {
    const { device } = await launchInSorter(PHOTO, SLOW_MOTION_VIDEO);

    expect(device.mediaContent.calls.loadVideoClip.count).toBe(0);
  });

  test('a slow-motion video plays', async () => {
    await launchInSorter(SLOW_MOTION_VIDEO);

    expect(getPlayer().playing).toBe(true);
  });

  test('a video whose clip cannot be loaded shows its poster with an error', async () => {
    const { device } = createMediaDevice(SLOW_MOTION_VIDEO);
    device.mediaContent.calls.loadVideoClip.error = new Error('Export failed');

    await openSorter(device);

    expect(screen.getByTestId('item-image')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't play this item")).toBeOnTheScreen();
  });
});
