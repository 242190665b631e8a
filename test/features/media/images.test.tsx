import { screen } from '@testing-library/react-native';
import { LOCAL_IMAGE_TIMEOUT_MS } from '@/constants/media';
import { advanceTime, changeDevice, pressButton, returnToForeground, swipeTopCard } from '@/test/support/appDriver';
import { createMediaDevice, getUnreleasedPlayers, launchInSorter, openSorter, PHOTO, VIDEO } from './mediaDriver';

const EMPTY_FILE = { isReadable: false, width: 0, height: 0, byteCount: 0 };

describe('cache', () => {
  test("a card's image is cached in memory only", async () => {
    await launchInSorter(PHOTO);

    expect(screen.getByTestId('item-image')).toHaveProp('cachePolicy', 'memory');
  });

  test('an edit changes the cache key', async () => {
    const { device, assets } = await launchInSorter(PHOTO);
    const getCacheKey = (): string => screen.getByTestId('item-image').props.source.cacheKey;
    const initialCacheKey = getCacheKey();

    await changeDevice(() => device.library.updateAsset(assets[0].id, { modificationTime: Date.now() }));
    await returnToForeground(device);

    expect(getCacheKey()).not.toBe(initialCacheKey);
  });
});

describe('bad input', () => {
  test('an unreadable photo shows the placeholder', async () => {
    await launchInSorter(EMPTY_FILE);

    expect(screen.getByTestId('media-placeholder')).toBeOnTheScreen();
    expect(screen.getByText("Couldn't open this item")).toBeOnTheScreen();
  });

  test('the viewer shows the same placeholder', async () => {
    await launchInSorter(EMPTY_FILE);

    await pressButton('Expand');

    expect(screen.getByTestId('viewer')).toContainElement(screen.getByTestId('media-placeholder'));
  });

  test('an unreadable video shows an error and holds no player', async () => {
    await launchInSorter({ ...VIDEO, ...EMPTY_FILE, durationSec: null });

    expect(screen.getByText("Couldn't play this item")).toBeOnTheScreen();
    expect(getUnreleasedPlayers()).toEqual([]);
  });

  test('a local image that reports neither a load nor an error fails after the timeout', async () => {
    const { device } = createMediaDevice(PHOTO);
    jest.spyOn(device.mediaContent, 'getImageSource').mockReturnValue({});
    await openSorter(device);

    await advanceTime(LOCAL_IMAGE_TIMEOUT_MS);

    expect(screen.getByText("Couldn't open this item")).toBeOnTheScreen();
  });

  test('an unreadable item can be set aside and deleted', async () => {
    const { device, assets } = await launchInSorter(EMPTY_FILE);

    await swipeTopCard('left');
    await pressButton('Review this month');
    await pressButton(/^Delete 1 item/);

    expect([...device.library.trash.keys()]).toEqual([assets[0].id]);
  });
});
