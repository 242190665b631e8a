import { screen } from '@testing-library/react-native';
import { changeDevice, pressButton, returnToForeground } from '@/test/support/appDriver';
import { PLATFORM } from '@/test/support/device';
import { launchInSorter, PHOTO, queryButton } from './mediaDriver';

const FILLED_HEART = 'Remove from favorites';
const EMPTY_HEART = 'Favorite';

test('the heart shows the system state', async () => {
  await launchInSorter({ isFavorite: true });

  expect(queryButton(FILLED_HEART)).toBeOnTheScreen();
});

test('the heart fills before the write finishes', async () => {
  const { device } = await launchInSorter(PHOTO);
  device.mediaLibrary.calls.setFavorite.hold();

  await pressButton(EMPTY_HEART);

  expect(queryButton(FILLED_HEART)).toBeOnTheScreen();
});

test('a favorite reaches the system library and the listed item', async () => {
  const { device, assets } = await launchInSorter(PHOTO);

  await pressButton(EMPTY_HEART);

  expect(device.library.getAccessibleAsset(assets[0].id).isFavorite).toBe(true);
  expect(screen.getByTestId('top-card')).toHaveAccessibleName(/Favorite/);
});

test('a failed write reverts the heart and shows a toast', async () => {
  const { device } = await launchInSorter(PHOTO);
  device.mediaLibrary.calls.setFavorite.failOnce();

  await pressButton(EMPTY_HEART);

  expect(queryButton(EMPTY_HEART)).toBeOnTheScreen();
  expect(screen.getByText("Couldn't update favorite")).toBeOnTheScreen();
});

test('a refused prompt reverts the heart without a toast', async () => {
  const { device } = await launchInSorter(PHOTO);
  jest.spyOn(device.mediaLibrary, 'setFavorite').mockResolvedValue('cancelled');

  await pressButton(EMPTY_HEART);

  expect(queryButton(EMPTY_HEART)).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't update favorite")).toBeNull();
});

test.each([
  { tapCount: 4, expectedWrites: [true, false], expectedHeart: EMPTY_HEART },
  { tapCount: 5, expectedWrites: [true], expectedHeart: FILLED_HEART },
])('$tapCount taps during one write end on the last intent', async ({ tapCount, expectedWrites, expectedHeart }) => {
  const { device } = await launchInSorter(PHOTO);
  const { setFavorite } = device.mediaLibrary.calls;
  const write = setFavorite.hold();

  for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) await pressButton(/favorite/i);
  await changeDevice(write.release);

  expect(setFavorite.history.map(([, isFavorite]) => isFavorite)).toEqual(expectedWrites);
  expect(queryButton(expectedHeart)).toBeOnTheScreen();
});

test('a listing that predates the write does not empty the heart', async () => {
  const { device } = await launchInSorter(PHOTO);
  const staleListing = await device.mediaLibrary.listAssets();
  await pressButton(EMPTY_HEART);
  jest.spyOn(device.mediaLibrary, 'listAssets').mockResolvedValueOnce(staleListing);
  const flagRead = device.mediaLibrary.calls.getAssets.hold();

  await returnToForeground(device);
  expect(queryButton(FILLED_HEART)).toBeOnTheScreen();

  await changeDevice(flagRead.release);
  expect(queryButton(FILLED_HEART)).toBeOnTheScreen();
});

test('a later change in another app replaces the written flag', async () => {
  const { device, assets } = await launchInSorter(PHOTO);
  await pressButton(EMPTY_HEART);

  await changeDevice(() => device.library.updateAsset(assets[0].id, { isFavorite: false }));
  await returnToForeground(device);

  expect(queryButton(EMPTY_HEART)).toBeOnTheScreen();
});

test('a pause of the app during the write lists the library again on iOS only', async () => {
  const { device } = await launchInSorter(PHOTO);
  device.mediaLibrary.calls.setFavorite.hold();
  await pressButton(EMPTY_HEART);
  device.mediaLibrary.calls.listAssets.history = [];

  await returnToForeground(device);

  expect(device.mediaLibrary.calls.listAssets.count).toBe(PLATFORM === 'ios' ? 1 : 0);
});
