import { screen } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  getCell,
  getVisibleCellIds,
  launchInReview,
  openMonth,
  openTab,
  pressButton,
  pressElement,
  changeDevice,
} from '@/test/support/appDriver';
import { createAssets, getStoredChoices, PLATFORM } from '@/test/support/device';

test('a deselected item is not deleted', async () => {
  const assets = createAssets(2);
  const device = await launchInReview(assets);

  await pressElement(getCell(assets[0].id));
  await pressButton('Delete 1 item');

  expect(device.mediaLibrary.deletePrompt.requests).toEqual([[assets[1].id]]);
});

test('an item that the type chip hides is not deleted', async () => {
  const videos = createAssets(1, { mediaType: 'video' });
  const device = await launchInReview([...createAssets(2), ...videos]);

  await pressButton('Videos');
  await pressButton('Delete 1 item');

  expect(device.mediaLibrary.deletePrompt.requests).toEqual([getItemIds(videos)]);
});

test('an item that the month chip hides is not deleted', async () => {
  const mayAssets = createAssets(1, { creationTime: Date.UTC(2025, 4, 15) });
  const device = await launchInReview([...createAssets(2), ...mayAssets]);

  await pressButton('All months');
  await pressElement(screen.getByRole('menuitem', { name: 'May 2025' }));
  await pressButton('Delete 1 item');

  expect(device.mediaLibrary.deletePrompt.requests).toEqual([getItemIds(mayAssets)]);
});

test('a deselected item stays deselected when the chips change', async () => {
  const [photo] = createAssets(1);
  await launchInReview([photo, ...createAssets(1, { mediaType: 'video' })]);
  await pressElement(getCell(photo.id));

  await pressButton('Videos');
  await pressButton('All');

  expect(getCell(photo.id)).not.toBeChecked();
});

test('a deselected item that leaves Review is selected when it comes back', async () => {
  const [asset] = createAssets(1);
  await launchInReview([asset]);
  await pressElement(getCell(asset.id));
  await pressButton('Preview');
  await pressButton('Return to kept');

  await pressButton('Undo');

  expect(getCell(asset.id)).toBeChecked();
});

test('the Review tab opens without the filters of an earlier visit', async () => {
  await launchInReview([...createAssets(1), ...createAssets(1, { mediaType: 'video' })]);
  await pressButton('Videos');
  await openTab('Months');

  await openTab('Review');

  expect(getVisibleCellIds()).toHaveLength(2);
});

test('Deselect all disables both actions', async () => {
  await launchInReview(createAssets(2));

  await pressButton('Deselect all');

  expect(screen.getByRole('button', { name: 'Delete 0 items' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Return to kept' })).toBeDisabled();
});

test("the toast's Undo reverses Return to kept for every item", async () => {
  const device = await launchInReview(createAssets(2));
  await pressButton('Return to kept');
  expect(Object.values(getStoredChoices(device))).toEqual(['keep', 'keep']);

  await pressButton('Undo');

  expect(Object.values(getStoredChoices(device))).toEqual(['aside', 'aside']);
});

test('a toast that offers Undo goes when a later decision is made', async () => {
  const device = await launchInReview(createAssets(1));
  await changeDevice(() => device.library.addAssets(createAssets(2)));
  await pressButton('Return to kept');
  await openTab('Months');
  await openMonth();
  expect(screen.getByText('1 item returned to kept')).toBeOnTheScreen();

  await pressButton('Keep');

  expect(screen.queryByText('1 item returned to kept')).toBeNull();
});

test('Review counts the favorites in the selection', async () => {
  const favorites = createAssets(2, { isFavorite: true });
  await launchInReview([...favorites, ...createAssets(1)]);

  await pressElement(getCell(favorites[0].id));

  expect(screen.getByText('Includes 1 favorite')).toBeOnTheScreen();
});

test('only iOS warns that deletion reaches iCloud', async () => {
  await launchInReview(createAssets(1));

  expect(screen.queryAllByText(/also deletes them from iCloud/)).toHaveLength(PLATFORM === 'ios' ? 1 : 0);
});
