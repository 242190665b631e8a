import { fireEvent, screen, within } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  advanceTime,
  changeDevice,
  getCell,
  getVisibleCellIds,
  openMonth,
  pressButton,
  pressElement,
  returnToForeground,
  swipeTopCard,
} from '@/test/support/appDriver';
import { getStoredChoices, PLATFORM } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';
import {
  createPhoto,
  createPhotoDevice,
  createRetakes,
  getKeepMarkedIds,
  launchAndStartScan,
  openSimilarShots,
  relaunchInSimilarShots,
  scanPhotos,
} from './similarDriver';

const TWO_PHOTOS_SIZE = PLATFORM === 'ios' ? 'up to 6 MB' : '6 MB';

async function scanOneGroup() {
  const retakes = createRetakes();
  const [sharpestId, secondId, thirdId] = getItemIds(retakes);
  return { device: await scanPhotos(retakes), sharpestId, secondId, thirdId };
}

describe('the suggestion', () => {
  test('keeps the sharpest retake and says why', async () => {
    const { sharpestId } = await scanOneGroup();

    expect(getKeepMarkedIds()).toEqual([sharpestId]);
    expect(getCell(sharpestId)).toHaveAccessibleName(/^1 of 3, Photo, .*Best shot: Sharpest, Marked to keep$/);
  });

  test('records nothing until the user applies it', async () => {
    const { device } = await scanOneGroup();

    expect(getStoredChoices(device)).toEqual({});
  });

  test('prefers a favorite', async () => {
    const [sharpest, second, third] = createRetakes();

    await scanPhotos([sharpest, second, { ...third, isFavorite: true }]);

    expect(getKeepMarkedIds()).toEqual([third.id]);
    expect(within(getCell(third.id)).getByText('Favorite')).toBeOnTheScreen();
  });

  test('does not mark a kept photo aside', async () => {
    const [sharpest, second, third] = createRetakes();
    const device = createPhotoDevice([sharpest, second, third]);
    await storeChoice(device, [third], 'keep');

    await launchAndStartScan(device);

    expect(getKeepMarkedIds()).toEqual([sharpest.id, third.id]);
  });

  test('keeps another photo when the sharpest is already aside', async () => {
    const [sharpest, second, third] = createRetakes();
    const device = createPhotoDevice([sharpest, second, third]);
    await storeChoice(device, [sharpest], 'aside');

    await launchAndStartScan(device);

    expect(getKeepMarkedIds()).toEqual([second.id]);
  });

  test('is totalled in the header and on the Months tile', async () => {
    await scanOneGroup();
    expect(screen.getByText(`1 group · ${TWO_PHOTOS_SIZE}`)).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: `Similar, ${TWO_PHOTOS_SIZE}` })).toBeOnTheScreen();
  });
});

describe('an 8 MB original and its 17 MB converted copy', () => {
  async function scanCopies(copySize: { width: number; height: number }) {
    const original = createPhoto('dogs-sharp', { byteCount: 8_000_000, width: 3024, height: 4032 });
    const copy = createPhoto('dogs-sharp', { byteCount: 17_000_000, ...copySize });
    return { device: await scanPhotos([original, copy]), original, copy };
  }

  test.each([
    { width: 1512, height: 2016 },
    { width: 3024, height: 4032 },
  ])('the original is suggested over a copy of $width × $height', async (copySize) => {
    const { original } = await scanCopies(copySize);

    expect(getKeepMarkedIds()).toEqual([original.id]);
  });

  test('the reason is shown', async () => {
    const { original } = await scanCopies({ width: 1512, height: 2016 });

    expect(within(getCell(original.id)).getByText('Highest resolution')).toBeOnTheScreen();
  });

  test('the user can keep the copy instead', async () => {
    const { device, original, copy } = await scanCopies({ width: 1512, height: 2016 });

    await pressElement(getCell(copy.id));
    await pressElement(getCell(original.id));
    await pressButton('Keep 1, set aside 1');

    expect(getStoredChoices(device)).toEqual({ [original.id]: 'aside', [copy.id]: 'keep' });
  });
});

describe('resolving a group', () => {
  test('sends the photos marked aside to Review and deletes nothing', async () => {
    const { device, secondId, thirdId } = await scanOneGroup();

    await pressButton('Keep 1, set aside 2');
    await pressButton('Go to Review');

    expect(new Set(getVisibleCellIds())).toEqual(new Set([secondId, thirdId]));
    expect(device.library.assets.size).toBe(3);
  });

  test('with "Keep all" keeps every member', async () => {
    const { device, sharpestId, secondId, thirdId } = await scanOneGroup();

    await pressButton('Keep all');

    expect(getStoredChoices(device)).toEqual({ [sharpestId]: 'keep', [secondId]: 'keep', [thirdId]: 'keep' });
  });

  describe.each(['Keep 1, set aside 2', 'Keep all'])('with "%s"', (buttonName) => {
    test('is one undo step, which brings the group back', async () => {
      const { device } = await scanOneGroup();
      await pressButton(buttonName);

      await pressButton('Undo');

      expect(getStoredChoices(device)).toEqual({});
      expect(getVisibleCellIds()).toHaveLength(3);
    });

    test('lasts through a relaunch', async () => {
      const { device } = await scanOneGroup();
      await pressButton(buttonName);

      await relaunchInSimilarShots(device);

      expect(screen.getByText('Every group is sorted')).toBeOnTheScreen();
    });
  });

  test('with a double tap does not also resolve the next group', async () => {
    await scanPhotos([...createRetakes('dogs'), ...createRetakes('bridge')]);
    const pressFirstApplyButton = () => fireEvent.press(screen.getAllByRole('button', { name: /^Keep 1/ })[0]);

    await pressFirstApplyButton();
    await pressFirstApplyButton();
    await advanceTime();

    expect(screen.getAllByTestId('similar-group')).toHaveLength(1);
  });

  test('warns when every member is marked aside', async () => {
    const { sharpestId } = await scanOneGroup();

    await pressElement(getCell(sharpestId));

    expect(screen.getByText('No photo from this group will be kept.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set all aside' })).toBeOnTheScreen();
  });
});

describe('changes outside Similar shots', () => {
  test('a deleted best shot leaves its group, and another member is kept', async () => {
    const { device, sharpestId, secondId, thirdId } = await scanOneGroup();

    await changeDevice(() => device.library.removeAssets([sharpestId]));

    expect(getVisibleCellIds()).toEqual([secondId, thirdId]);
    expect(getKeepMarkedIds()).toEqual([secondId]);
  });

  test('a group with one remaining member is removed', async () => {
    const { device, sharpestId, secondId } = await scanOneGroup();

    await changeDevice(() => device.library.removeAssets([sharpestId, secondId]));

    expect(getVisibleCellIds()).toEqual([]);
  });

  test('a new favorite stays in its group, with the marks that the user set, while it is read again', async () => {
    const { device, sharpestId, secondId, thirdId } = await scanOneGroup();
    await pressElement(getCell(secondId));
    device.mediaContent.calls.readPixelBuffers.hold();

    await changeDevice(() => device.library.updateAsset(thirdId, { isFavorite: true, modificationTime: Date.now() }));
    await returnToForeground(device);

    expect(getKeepMarkedIds()).toEqual([thirdId, sharpestId, secondId]);
  });

  test('a changed mark survives the regrouping after a new photo', async () => {
    const { device, sharpestId, secondId } = await scanOneGroup();
    await pressElement(getCell(secondId));

    await changeDevice(() => device.library.addAssets([createPhoto('bridge-sharp')]));

    expect(getKeepMarkedIds()).toEqual([sharpestId, secondId]);
  });

  test('keeping a photo in the Sorter replaces its earlier aside mark', async () => {
    const { sharpestId } = await scanOneGroup();
    await pressElement(getCell(sharpestId));
    await pressButton('Back');

    await openMonth();
    await swipeTopCard('right');
    await pressButton('Back');
    await openSimilarShots();

    expect(getKeepMarkedIds()).toEqual([sharpestId]);
  });
});

test('a group of 24 shows 12 photos, and the rest on request', async () => {
  await scanPhotos(Array.from({ length: 24 }, () => createPhoto('dogs-sharp')));
  expect(getVisibleCellIds()).toHaveLength(12);

  await pressButton('Show more photos');

  expect(getVisibleCellIds()).toHaveLength(24);
});
