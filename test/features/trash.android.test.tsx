import { screen, within } from '@testing-library/react-native';
import { DAY_MS } from '@/constants/time';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  getCell,
  getVisibleCellIds,
  launchInReview,
  openStorage,
  pressButton,
  pressElement,
  returnToForeground,
} from '@/test/support/appDriver';
import { createAssets, getStoredChoices } from '@/test/support/device';

/** Deletes two items, has another app trash a third, and opens the Trash screen. */
async function openTrash() {
  const assets = createAssets(2);
  const device = await launchInReview(assets);
  await pressButton('Delete 2 items');
  const [foreignAsset] = createAssets(1);
  device.library.addAssets([foreignAsset]);
  device.library.moveToTrash([foreignAsset.id]);
  await openStorage();
  await pressButton(/^In Trash: 6 MB/);
  const { trash } = device;
  if (!trash) throw new Error('device.trash is null on Android');
  return { device, trash, assetIds: getItemIds(assets), foreignId: foreignAsset.id };
}

async function deleteAllPermanently(): Promise<void> {
  await pressButton('Select all');
  await pressButton('Delete permanently');
  await pressElement(within(screen.getByTestId('dialog')).getByRole('button', { name: 'Delete permanently' }));
}

test('only the items that Rollsift trashed are listed', async () => {
  const { assetIds } = await openTrash();

  expect(getVisibleCellIds()).toEqual(assetIds);
});

test('each item shows its days left', async () => {
  const { device } = await openTrash();

  jest.setSystemTime(Date.now() + 12 * DAY_MS);
  await returnToForeground(device);

  expect(screen.getAllByText('18 days left')).toHaveLength(2);
});

test('Restore returns an item to the library as undecided', async () => {
  const { device, assetIds } = await openTrash();
  await pressElement(getCell(assetIds[0]));

  await pressButton('Restore');

  expect([...device.library.assets.keys()]).toEqual([assetIds[0]]);
  expect(getStoredChoices(device)).toEqual({});
  expect(screen.getByText('1 item restored')).toBeOnTheScreen();
});

test('Delete permanently warns before the system prompt', async () => {
  const { trash } = await openTrash();
  await pressButton('Select all');

  await pressButton('Delete permanently');

  expect(screen.getByText('Delete 2 items permanently?')).toBeOnTheScreen();
  expect(trash.calls.deleteTrashedAssets.count).toBe(0);
});

test("Delete permanently reports the freed size and leaves other apps' items in the trash", async () => {
  const { device, foreignId } = await openTrash();

  await deleteAllPermanently();

  expect([...device.library.trash.keys()]).toEqual([foreignId]);
  expect(screen.getByText('2 items deleted permanently · 6 MB')).toBeOnTheScreen();
});

test('an item restored elsewhere while the screen is open is not deleted', async () => {
  const { device, trash, assetIds } = await openTrash();
  device.library.emitsChanges = false;
  device.library.restoreFromTrash([assetIds[0]]);

  await deleteAllPermanently();

  expect(trash.calls.deleteTrashedAssets.history).toEqual([[[assetIds[1]]]]);
  expect([...device.library.assets.keys()]).toEqual([assetIds[0]]);
});

test('a failed permanent deletion shows an error and keeps the items', async () => {
  const { trash, assetIds } = await openTrash();
  trash.calls.deleteTrashedAssets.failOnce();

  await deleteAllPermanently();

  expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
  expect(getVisibleCellIds()).toEqual(assetIds);
});

test('a failed trash listing shows an error, and Retry lists the items', async () => {
  const { device, trash, assetIds } = await openTrash();
  trash.calls.listTrashedAssets.failOnce();
  await returnToForeground(device);
  expect(screen.getByText("Couldn't load Trash")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getVisibleCellIds()).toEqual(assetIds);
});
