import { screen } from '@testing-library/react-native';
import { DAY_MS } from '@/constants/time';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  changeDevice,
  launchApp,
  launchInReview,
  openStorage,
  pressButton,
  relaunchApp,
} from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

function getRowText(title: string) {
  return screen.getByText(title).parent;
}

test('the chart shows the size of each year', async () => {
  await launchApp(createDevice([...createAssets(2), ...createAssets(3, { creationTime: Date.UTC(2023, 3, 15) })]));

  await openStorage();

  expect(screen.getByLabelText('2025, 6 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('2023, 9 MB')).toBeOnTheScreen();
});

test('after a partial failure the totals count only what was removed', async () => {
  const assets = [1e6, 2e6, 4e6].flatMap((byteCount) => createAssets(1, { byteCount }));
  const device = await launchInReview(assets);
  device.mediaLibrary.retainedAssetIds = new Set([assets[1].id]);
  await pressButton('Delete 3 items');
  await pressButton('Close');

  await openStorage();

  expect(getRowText('Last 30 days')).toHaveTextContent(/2 items · 5 MB$/);
  expect(getRowText('In total')).toHaveTextContent(/2 items · 5 MB$/);
});

test('a deletion leaves the last 30 days and stays in the total', async () => {
  const device = await launchInReview(createAssets(2));
  await pressButton('Delete 2 items');

  jest.setSystemTime(Date.now() + 90 * DAY_MS);
  await relaunchApp(device);
  await openStorage();

  expect(getRowText('Last 30 days')).toHaveTextContent(/days0 items$/);
  expect(getRowText('In total')).toHaveTextContent(/2 items · 6 MB$/);
});

test('an item restored in another app leaves the total', async () => {
  const assets = createAssets(2);
  const device = await launchInReview(assets);
  await pressButton('Delete 2 items');

  await changeDevice(() => device.library.restoreFromTrash([assets[0].id]));
  await openStorage();

  expect(getRowText('In total')).toHaveTextContent(/1 item · 3 MB$/);
});

test('under limited access Storage says that it covers selected items only', async () => {
  const assets = createAssets(2);
  const device = createDevice(assets, 'limited');
  device.library.setSelection(getItemIds(assets));
  await launchApp(device);

  await openStorage();

  expect(screen.getByText('Showing selected items only')).toBeOnTheScreen();
});

test('Fastest way counts only the undecided large items', async () => {
  const assets = createAssets(3, { byteCount: 20e6 });
  const device = createDevice(assets);
  await storeChoice(device, assets.slice(1), 'keep');
  await launchApp(device);

  await openStorage();

  expect(screen.getByText(/^1 large item: (up to )?20 MB$/)).toBeOnTheScreen();
});

test('free space that cannot be read is not guessed', async () => {
  const device = createDevice(createAssets(1));
  device.system.calls.getDiskSpace.error = new Error('statfs failed');
  await launchApp(device);

  await openStorage();

  expect(screen.getByText('Free space unknown')).toBeOnTheScreen();
});
