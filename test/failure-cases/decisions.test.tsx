import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  advanceTime,
  changeDevice,
  closeApp,
  getTopCardId,
  launchApp,
  openMonth,
  openTab,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

test('a decision binds to the displayed asset when another is inserted before it', async () => {
  const assets = createAssets(2, { creationTime: Date.UTC(2025, 5, 20) });
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();
  const [olderAsset] = createAssets(1, { creationTime: Date.UTC(2025, 5, 10) });

  await changeDevice(() => device.library.addAssets([olderAsset]));
  await swipeTopCard('left');

  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'aside' });
  expect(getTopCardId()).toBe(olderAsset.id);
});

test('a second tap on Aside within the exit animation decides nothing', async () => {
  const assets = createAssets(3);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();

  await fireEvent.press(screen.getByRole('button', { name: 'Aside' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  await fireEvent.press(screen.getByRole('button', { name: 'Aside' }));
  await advanceTime();

  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'aside' });
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('an id that was aside and now names another file is undecided and not in Review', async () => {
  const [oldFile] = createAssets(1, { id: '42', fingerprint: 'old.jpg' });
  const device = createDevice([oldFile]);
  await storeChoice(device, [oldFile], 'aside');
  device.library.addAssets(createAssets(1, { id: '42', fingerprint: 'new.jpg' }));

  await launchApp(device);

  await openTab('Review');
  expect(screen.getByText('Nothing set aside.')).toBeOnTheScreen();
  await openTab('Months');
  await openMonth();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

test('150 decisions survive a launch at which only 5 items are visible', async () => {
  const assets = createAssets(150);
  const device = createDevice(assets);
  await storeChoice(device, assets, 'aside');
  device.library.setAccess('limited');
  device.library.setSelection(getItemIds(assets.slice(0, 5)));
  await launchApp(device);
  expect(screen.getByRole('button', { name: 'Review · 5' })).toBeOnTheScreen();

  await closeApp();
  device.library.setAccess('full');
  await launchApp(device);

  expect(screen.getByRole('button', { name: 'Review · 150' })).toBeOnTheScreen();
});
