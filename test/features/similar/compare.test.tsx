import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DOUBLE_TAP_ZOOM_SCALE } from '@/constants/media';
import { getItemIds } from '@/lib/library/mediaItems';
import { advanceTime, changeDevice, getCell, pressButton, pressElement } from '@/test/support/appDriver';
import { getStoredChoices } from '@/test/support/device';
import { createPhoto, createRetakes, getKeepMarkedIds, scanPhotos } from './similarDriver';

async function openCompare() {
  const retakes = createRetakes();
  const [sharpestId, secondId, thirdId] = getItemIds(retakes);
  const device = await scanPhotos(retakes);
  await pressButton('Compare');
  return { device, sharpestId, secondId, thirdId };
}

function getPaneIds(): string[] {
  return screen.queryAllByTestId(/^pane-/).map((pane) => String(pane.props.testID).replace('pane-', ''));
}

const getPane = (assetId: string) => within(screen.getByTestId(`pane-${assetId}`));

test('Compare opens with the best shot and the next photo', async () => {
  const { sharpestId, secondId } = await openCompare();

  expect(getPaneIds()).toEqual([sharpestId, secondId]);
});

test('a photo from the strip replaces the second one', async () => {
  const { sharpestId, thirdId } = await openCompare();

  await pressButton(/^3 of 3/);

  expect(getPaneIds()).toEqual([sharpestId, thirdId]);
  expect(screen.getByRole('button', { name: /^3 of 3/ })).toBeSelected();
});

test('after a swap, two photos other than the best shot can be compared', async () => {
  const { secondId, thirdId } = await openCompare();

  await pressButton('Swap photos');
  await pressButton(/^3 of 3/);

  expect(getPaneIds()).toEqual([secondId, thirdId]);
});

test('a double tap on one photo zooms the other', async () => {
  const { sharpestId, secondId } = await openCompare();

  await act(async () => {
    fireGestureHandler(getByGestureTestId(`zoom-${sharpestId}-double-tap`), [{ state: State.ACTIVE, x: 0, y: 0 }]);
  });
  await advanceTime();

  expect(screen.getByTestId(`zoom-${secondId}-content`)).toHaveAnimatedStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale: DOUBLE_TAP_ZOOM_SCALE }],
  });
});

test('a mark changed in Compare shows in the list', async () => {
  const { sharpestId, secondId } = await openCompare();

  await pressElement(getPane(secondId).getByRole('checkbox'));
  await pressButton('Close');

  expect(getKeepMarkedIds()).toEqual([sharpestId, secondId]);
});

test('a mark changed in the list shows in Compare', async () => {
  const retakes = createRetakes();
  await scanPhotos(retakes);

  await pressElement(getCell(retakes[1].id));
  await pressButton('Compare');

  expect(getPane(retakes[1].id).getByRole('checkbox')).toBeChecked();
});

test('applying the group records every member and returns to the list', async () => {
  const { device, sharpestId, secondId, thirdId } = await openCompare();

  await pressButton('Keep 1, set aside 2');

  expect(getStoredChoices(device)).toEqual({ [sharpestId]: 'keep', [secondId]: 'aside', [thirdId]: 'aside' });
  expect(screen.getByText('Every group is sorted')).toBeOnTheScreen();
});

test('copies show their dimensions and file size', async () => {
  const original = createPhoto('dogs-sharp');
  const copy = createPhoto('dogs-sharp', { width: 1512, height: 2016, byteCount: 17_000_000 });
  await scanPhotos([original, copy]);

  await pressButton('Compare');

  expect(getPane(copy.id).getByText(/1512 × 2016$/)).toBeOnTheScreen();
  expect(getPane(copy.id).getByText('17 MB')).toBeOnTheScreen();
});

test('a deleted photo is replaced by another member, and the other photo stays in place', async () => {
  const { device, sharpestId, secondId, thirdId } = await openCompare();

  await changeDevice(() => device.library.removeAssets([sharpestId]));

  expect(getPaneIds()).toEqual([thirdId, secondId]);
});

test('the selected pair stays when a new copy joins the group', async () => {
  const { device, sharpestId, thirdId } = await openCompare();
  await pressButton(/^3 of 3/);

  await changeDevice(() => device.library.addAssets([createPhoto('dogs-sharp', { width: 1512, height: 2016 })]));

  expect(getPaneIds()).toEqual([sharpestId, thirdId]);
  expect(screen.getByRole('button', { name: /^4 of 4/ })).toBeOnTheScreen();
});

test('Compare says so when fewer than two members remain', async () => {
  const { device, sharpestId, secondId } = await openCompare();

  await changeDevice(() => device.library.removeAssets([sharpestId, secondId]));

  expect(screen.getByText('Nothing left to compare')).toBeOnTheScreen();
});
