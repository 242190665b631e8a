import { screen } from '@testing-library/react-native';
import {
  changeDevice,
  getMonthRow,
  getTopCardId,
  launchApp,
  openMonth,
  pressButton,
  pressElement,
  relaunchApp,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

test('a row states its count, size, progress and aside count', async () => {
  const assets = createAssets(4);
  const device = createDevice(assets);
  await storeChoice(device, [assets[0]], 'aside');
  await storeChoice(device, [assets[1]], 'keep');

  await launchApp(device);

  expect(getMonthRow()).toHaveAccessibleName(/^June 2025, 4 items · (up to )?12 MB, 50% sorted, 1 set aside$/);
});

test('a new asset reopens a finished month', async () => {
  const assets = createAssets(1);
  const device = createDevice(assets);
  await storeChoice(device, assets, 'keep');
  await launchApp(device);
  expect(screen.getByText('Done')).toBeOnTheScreen();

  await changeDevice(() => device.library.addAssets(createAssets(1)));

  expect(screen.queryByText('Done')).toBeNull();
  expect(screen.getByText('50%')).toBeOnTheScreen();
});

test('Continue sorting resumes the last month after a relaunch', async () => {
  const assets = createAssets(3);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();
  await swipeTopCard('right');
  await relaunchApp(device);

  await pressButton('Continue sorting, June 2025 · 2 left');

  expect(getTopCardId()).toBe(assets[1].id);
});

test('opening a finished month leaves Continue sorting on the unfinished one', async () => {
  const mayAssets = createAssets(1, { creationTime: Date.UTC(2025, 4, 15) });
  const device = createDevice([...mayAssets, ...createAssets(2)]);
  await storeChoice(device, mayAssets, 'keep');
  await launchApp(device);

  for (const monthKey of ['2025-06', '2025-05']) {
    await openMonth(monthKey);
    await pressButton('Back');
  }

  expect(screen.getByText('June 2025 · 2 left')).toBeOnTheScreen();
});

test('the filter is remembered after a relaunch', async () => {
  const device = createDevice(createAssets(1));
  await launchApp(device);
  await pressElement(screen.getByRole('radio', { name: 'Photos' }));

  await relaunchApp(device);

  expect(screen.getByRole('radio', { name: 'Photos' })).toBeChecked();
});

test('a filter without matches offers Show all', async () => {
  await launchApp(createDevice(createAssets(1)));
  await pressElement(screen.getByRole('radio', { name: 'Videos' }));
  expect(screen.getByText('No videos')).toBeOnTheScreen();

  await pressButton('Show all');

  expect(getMonthRow()).toBeOnTheScreen();
});

test('Manage selection in an empty library opens the picker under limited access', async () => {
  const device = createDevice(createAssets(1), 'limited');
  await launchApp(device);
  expect(screen.getByText('No photos or videos available')).toBeOnTheScreen();

  await pressButton('Manage selection');

  expect(device.access.selectionPicker.requests).toHaveLength(1);
});

test('Manage selection in an empty library opens the system settings under full access', async () => {
  const device = createDevice([]);
  await launchApp(device);

  await pressButton('Manage selection');

  expect(device.system.calls.openSettings.count).toBe(1);
});
