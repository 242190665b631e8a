import { screen, within } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  getMonthRow,
  getTopCardId,
  getVisibleCellIds,
  launchApp,
  openMonth,
  openTab,
  pressButton,
  pressElement,
  relaunchApp,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';

test('acceptance check 1: selecting 5 photos lists only those, with the limited banner', async () => {
  const assets = createAssets(12);
  const device = createDevice(assets, 'notDetermined');
  device.access.accessPrompt.answer = 'limited';
  device.access.selectionPicker.answer = getItemIds(assets.slice(0, 5));
  await launchApp(device);

  await pressButton('Allow access');

  expect(within(getMonthRow()).getByText(/^5 items/)).toBeOnTheScreen();
  expect(screen.getByText('Showing selected items only')).toBeOnTheScreen();
});

test('acceptance check 2: a right swipe removes the card, shows 1 of 3 and stores keep', async () => {
  const assets = createAssets(3);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();

  await swipeTopCard('right');

  expect(screen.queryByTestId(`card-${assets[0].id}`, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'keep' });
});

test('acceptance check 3: after a relaunch the Sorter resumes at the second item and Review lists the first', async () => {
  const assets = createAssets(3);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();
  await swipeTopCard('left');

  await relaunchApp(device);
  await openMonth();

  expect(getTopCardId()).toBe(assets[1].id);
  await pressButton('Back');
  await openTab('Review');
  expect(getVisibleCellIds()).toEqual([assets[0].id]);
});

test('acceptance check 4: Undo returns the item, removes its decision and lowers the aside badge', async () => {
  const assets = createAssets(3);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();
  await swipeTopCard('left');
  await swipeTopCard('left');

  await pressButton('Undo');

  expect(getTopCardId()).toBe(assets[1].id);
  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'aside' });
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Review · 1' })).toBeOnTheScreen();
});

test('acceptance check 10: under the Videos filter the month row and the Sorter both show 2 items', async () => {
  const photos = createAssets(10);
  const videos = createAssets(2, { mediaType: 'video' });
  await launchApp(createDevice([...photos, ...videos]));

  await pressElement(screen.getByRole('radio', { name: 'Videos' }));

  expect(within(getMonthRow()).getByText(/^2 items/)).toBeOnTheScreen();
  await openMonth();
  expect(screen.getByText('0 of 2')).toBeOnTheScreen();
  expect(getTopCardId()).toBe(videos[0].id);
});
