import { screen, within } from '@testing-library/react-native';
import { generateAssets } from '@/test/fakes/generateAssets';
import { getMonthRow, launchApp, openMonth, returnToForeground, swipeTopCard } from '@/test/support/appDriver';
import { createAssets, createDevice, PLATFORM } from '@/test/support/device';
import { launchStores } from '@/test/support/launchStores';

test('the top card shows its size', async () => {
  await launchApp(createDevice(createAssets(1, { byteCount: 3_840_000 })));

  await openMonth();

  expect(screen.getByText('3.8 MB')).toBeOnTheScreen();
});

test('a total with an unknown size says that it is partial', async () => {
  await launchApp(createDevice([...createAssets(2), ...createAssets(1, { byteCount: null })]));

  expect(
    within(getMonthRow()).getByText(
      PLATFORM === 'ios' ? '3 items · up to 6 MB, plus 1 of unknown size' : '3 items · at least 6 MB',
    ),
  ).toBeOnTheScreen();
});

test('a failed size read shows no size and leaves sorting unaffected', async () => {
  const device = createDevice(createAssets(2));
  device.mediaLibrary.calls.getAssetSizes.error = new Error('Query failed');
  await launchApp(device);
  expect(within(getMonthRow()).getByText('2 items')).toBeOnTheScreen();

  await openMonth();
  await swipeTopCard('left');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('the size of an edited item is read again', async () => {
  const [asset] = createAssets(1);
  const device = createDevice([asset]);
  await launchApp(device);

  device.library.emitsChanges = false;
  device.library.updateAsset(asset.id, { byteCount: 5_000_000, modificationTime: Date.now() });
  await returnToForeground(device);

  expect(within(getMonthRow()).getByText(/^1 item · (up to )?5 MB$/)).toBeOnTheScreen();
});

test('videos are measured first', async () => {
  const [video] = createAssets(1, { mediaType: 'video' });
  const device = createDevice([video, ...createAssets(3)]);

  await launchStores(device);

  const [[firstBatchIds]] = device.mediaLibrary.calls.getAssetSizes.history;
  expect(firstBatchIds[0]).toBe(video.id);
});

test('100,000 sizes take at most 200 calls, and none on the next launch', async () => {
  const device = createDevice(generateAssets({ count: 100_000, platform: PLATFORM }));
  const { getAssetSizes } = device.mediaLibrary.calls;
  (await launchStores(device)).stopStores();
  const firstLaunchCallCount = getAssetSizes.count;
  expect(getAssetSizes.history.flat(2)).toHaveLength(100_000);
  expect(firstLaunchCallCount).toBeLessThanOrEqual(200);

  const { sizeStore } = await launchStores(device);

  expect(sizeStore.getState().isLoaded).toBe(true);
  expect(getAssetSizes.count).toBe(firstLaunchCallCount);
});

test('a damaged cache is rebuilt', async () => {
  const device = createDevice(createAssets(2));
  (await launchStores(device)).stopStores();
  const [fileName] = await device.cache.listFiles('sizes');
  await device.cache.writeFile('sizes', fileName, new Uint8Array(40));

  await launchApp(device);

  expect(within(getMonthRow()).getByText(/^2 items · (up to )?6 MB$/)).toBeOnTheScreen();
  expect(await device.cache.listFiles('sizes')).toEqual([expect.not.stringMatching(fileName)]);
});

test('listing and sizing 1,000 cloud-only items downloads no original', async () => {
  const device = createDevice(createAssets(1000, { isInCloud: true }));

  await launchApp(device);

  expect(within(getMonthRow()).getByText(/^1,000 items · (up to )?3 GB$/)).toBeOnTheScreen();
  expect(device.cloud.downloads.count).toBe(0);
});
