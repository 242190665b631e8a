import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { advanceTime, changeDevice, getCell, launchApp, openTab, pressButton } from '@/test/support/appDriver';
import { getStoredChoices } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';
import {
  createMediaDevice,
  getPlayer,
  getUnreleasedPlayers,
  launchInSorter,
  LIVE_PHOTO,
  performGesture,
  PHOTO,
  VIDEO,
} from './mediaDriver';

/** Opens a 3:4 photo in a 300 × 400 viewport, and returns the test id of its zoomable view. */
async function expandPhoto(): Promise<string> {
  const { assets } = await launchInSorter(PHOTO);
  await pressButton('Expand');
  const zoomId = `zoom-${assets[0].id}`;
  await fireEvent(screen.getByTestId(zoomId), 'layout', { nativeEvent: { layout: { width: 300, height: 400 } } });
  return zoomId;
}

async function doubleTapCenter(zoomId: string): Promise<void> {
  await changeDevice(() =>
    fireGestureHandler(getByGestureTestId(`${zoomId}-double-tap`), [{ state: State.ACTIVE, x: 150, y: 200 }]),
  );
}

function getZoomContent(zoomId: string) {
  return screen.getByTestId(`${zoomId}-content`);
}

async function previewFirstItem(...descriptions: Partial<FakeAsset>[]) {
  const { device, assets } = createMediaDevice(...descriptions);
  await storeChoice(device, assets, 'aside');
  await launchApp(device);
  await openTab('Review');
  await fireEvent(getCell(assets[0].id), 'accessibilityAction', { nativeEvent: { actionName: 'preview' } });
  await advanceTime();
  return { device, assets };
}

function getCurrentPageId(): string {
  return String(screen.getByTestId(/^page-/).props.testID).replace('page-', '');
}

describe('zoom', () => {
  test('a pinch scales about its focal point and stops at 4×', async () => {
    const zoomId = await expandPhoto();

    await performGesture(`${zoomId}-pinch`, { scale: 9, focalX: 100, focalY: 100 });

    expect(getZoomContent(zoomId)).toHaveAnimatedStyle({
      transform: [{ translateX: 150 }, { translateY: 300 }, { scale: 4 }],
    });
  });

  test('a pan stops at the edges of the photo', async () => {
    const zoomId = await expandPhoto();
    await doubleTapCenter(zoomId);

    await performGesture(`${zoomId}-pan`, { translationX: 900, translationY: -900, velocityX: 0 });

    expect(getZoomContent(zoomId)).toHaveAnimatedStyle({
      transform: [{ translateX: 150 }, { translateY: -200 }, { scale: 2 }],
    });
  });

  test('the high-resolution image exists only between a double-tap in and a double-tap out', async () => {
    const zoomId = await expandPhoto();
    expect(screen.queryByTestId('detail-image')).toBeNull();

    await doubleTapCenter(zoomId);
    expect(screen.getByTestId('detail-image')).toHaveProp('cachePolicy', 'none');

    await doubleTapCenter(zoomId);
    expect(screen.queryByTestId('detail-image')).toBeNull();
  });
});

describe('closing', () => {
  test('a long drag down closes the viewer', async () => {
    await expandPhoto();

    await performGesture('dismiss-drag-0', { translationY: 200 });

    expect(screen.queryByTestId('viewer')).toBeNull();
  });

  test('a short drag down leaves it open', async () => {
    await expandPhoto();

    await performGesture('dismiss-drag-0', { translationY: 60 });

    expect(screen.getByTestId('viewer')).toBeOnTheScreen();
  });

  test('a drag down on a zoomed photo leaves it open', async () => {
    await doubleTapCenter(await expandPhoto());

    await performGesture('dismiss-drag-0', { translationY: 200 });

    expect(screen.getByTestId('viewer')).toBeOnTheScreen();
  });

  test('it closes when another app deletes its item', async () => {
    const { device, assets } = await launchInSorter(PHOTO, PHOTO);
    await pressButton('Expand');

    await changeDevice(() => device.library.removeAssets([assets[0].id]));

    expect(screen.getByTestId('sorter')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  test("the viewer's player replaces the card's", async () => {
    await launchInSorter(VIDEO);
    const cardPlayer = getPlayer();

    await pressButton('Expand');

    expect(cardPlayer.isReleased).toBe(true);
    expect(getPlayer().playing).toBe(true);
  });

  test('a Live Photo plays on request', async () => {
    await launchInSorter(LIVE_PHOTO);
    await pressButton('Expand');
    expect(getUnreleasedPlayers()).toEqual([]);

    await pressButton('Play Live');

    expect(getPlayer().playing).toBe(true);
  });

  test('only the current page has a player', async () => {
    const { assets } = await previewFirstItem(VIDEO, VIDEO, VIDEO);

    await pressButton('Next item');

    expect(getPlayer()).toMatchObject({ uri: assets[1].id, playing: true });
  });
});

describe('from Review', () => {
  test('a drag to the left shows the next item', async () => {
    const { assets } = await previewFirstItem(PHOTO, PHOTO, PHOTO);

    await performGesture('page-drag-0', { translationX: -400 });

    expect(getCurrentPageId()).toBe(assets[1].id);
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('a drag to the right on the first item stays there', async () => {
    const { assets } = await previewFirstItem(PHOTO, PHOTO);

    await performGesture('page-drag-0', { translationX: 400 });

    expect(getCurrentPageId()).toBe(assets[0].id);
  });

  test('Return to kept keeps the item and shows the next one', async () => {
    const { device, assets } = await previewFirstItem(PHOTO, PHOTO);

    await pressButton('Return to kept');

    expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'keep', [assets[1].id]: 'aside' });
    expect(getCurrentPageId()).toBe(assets[1].id);
  });

  test('returning the only item closes the viewer', async () => {
    await previewFirstItem(PHOTO);

    await pressButton('Return to kept');

    expect(screen.getByText('Nothing set aside.')).toBeOnTheScreen();
  });
});
