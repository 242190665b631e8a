import { screen } from '@testing-library/react-native';
import { getVisibleCellIds, launchApp, pressButton, swipeTopCard } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

async function openCollectionGrid(tileName: RegExp): Promise<void> {
  await pressButton(tileName);
  await pressButton('Show as grid');
}

test('Largest lists the items of at least 10 MB, largest first', async () => {
  const assets = [20e6, 9e6, 300e6].flatMap((byteCount) => createAssets(1, { byteCount }));
  await launchApp(createDevice(assets));

  await openCollectionGrid(/^Largest, (up to )?320 MB$/);

  expect(getVisibleCellIds()).toEqual([assets[2].id, assets[0].id]);
});

test('Screenshots includes screen recordings', async () => {
  const [screenshot] = createAssets(1, { isScreenCapture: true });
  const [recording] = createAssets(1, { isScreenCapture: true, mediaType: 'video' });
  await launchApp(createDevice([screenshot, recording, ...createAssets(1)]));

  await openCollectionGrid(/^Screenshots/);

  expect(getVisibleCellIds()).toEqual([screenshot.id, recording.id]);
});

test("On this day lists today's date in earlier years", async () => {
  jest.setSystemTime(new Date(2026, 2, 10, 18));
  const dates = [
    new Date(2019, 2, 10, 9),
    new Date(2024, 2, 11, 9),
    new Date(2024, 3, 10, 9),
    new Date(2026, 2, 10, 9),
  ];
  const assets = dates.flatMap((date) => createAssets(1, { creationTime: date.getTime() }));
  await launchApp(createDevice(assets));

  await openCollectionGrid(/^On this day/);

  expect(getVisibleCellIds()).toEqual([assets[0].id]);
});

test('Random samples 30 undecided items', async () => {
  const assets = createAssets(100);
  const device = createDevice(assets);
  await storeChoice(device, assets.slice(0, 60), 'keep');
  await launchApp(device);

  await pressButton(/^Random/);

  expect(screen.getByText('0 of 30')).toBeOnTheScreen();
});

test('an empty collection has no tile', async () => {
  const assets = createAssets(1, { creationTime: Date.now() });
  const device = createDevice(assets);
  await storeChoice(device, assets, 'keep');

  await launchApp(device);

  expect(screen.queryByRole('button', { name: /^(Largest|Screenshots|On this day|Random|Blurry)/ })).toBeNull();
});

test('a decision in a collection counts in its month and in Review', async () => {
  await launchApp(createDevice([...createAssets(1, { isScreenCapture: true }), ...createAssets(1)]));
  await pressButton(/^Screenshots/);

  await swipeTopCard('left');
  await pressButton('Back to Months');

  expect(screen.getByText('50%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review · 1' })).toBeOnTheScreen();
});
