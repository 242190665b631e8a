import { screen, within } from '@testing-library/react-native';
import { getItemIds } from '@/lib/library/mediaItems';
import {
  getMonthRow,
  launchApp,
  openMonth,
  pressButton,
  returnToForeground,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';

describe('when the selection grows from 5 to 8 without a change event', () => {
  async function launchWithFiveSelected() {
    const assets = createAssets(10);
    const device = createDevice(assets, 'limited');
    device.library.emitsChanges = false;
    device.library.setSelection(getItemIds(assets.slice(0, 5)));
    await launchApp(device);
    return { device, eightIds: getItemIds(assets.slice(0, 8)) };
  }

  test('8 items are listed after the picker closes', async () => {
    const { device, eightIds } = await launchWithFiveSelected();
    device.access.selectionPicker.answer = eightIds;

    await pressButton('Manage selection');

    expect(within(getMonthRow()).getByText(/^8 items/)).toBeOnTheScreen();
  });

  test('8 items are listed on foreground', async () => {
    const { device, eightIds } = await launchWithFiveSelected();
    device.library.setSelection(eightIds);

    await returnToForeground(device);

    expect(within(getMonthRow()).getByText(/^8 items/)).toBeOnTheScreen();
  });
});

test('revoked access returns to the gate, and the decisions are back with access', async () => {
  const device = createDevice(createAssets(2));
  await launchApp(device);
  await openMonth();
  await swipeTopCard('left');

  device.library.setAccess('denied');
  await returnToForeground(device);
  expect(screen.getByText('Photo access is off')).toBeOnTheScreen();

  device.library.setAccess('full');
  await returnToForeground(device);
  expect(screen.getByRole('button', { name: 'Review · 1' })).toBeOnTheScreen();
});

test.each(['denied', 'restricted'] as const)('%s access offers only the system settings', async (accessState) => {
  const device = createDevice(createAssets(1), accessState);
  await launchApp(device);

  await pressButton('Open Settings');

  expect(device.system.calls.openSettings.count).toBe(1);
  expect(screen.queryByRole('button', { name: 'Allow access' })).toBeNull();
});

test('a denial that can be asked again still offers the prompt', async () => {
  const device = createDevice(createAssets(1));
  device.library.setAccess('denied', true);
  await launchApp(device);

  await pressButton('Allow access');

  expect(getMonthRow()).toBeOnTheScreen();
});

test('the library is not read before access is granted', async () => {
  const device = createDevice(createAssets(1), 'notDetermined');

  await launchApp(device);

  expect(device.mediaLibrary.calls.listAssets.count).toBe(0);
  expect(device.mediaLibrary.listenerCount).toBe(0);
});

test('a failed access check shows an error, and Retry opens Months', async () => {
  const device = createDevice(createAssets(1));
  device.access.calls.getAccess.failOnce();
  await launchApp(device);
  expect(screen.getByText("Couldn't check photo access")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getMonthRow()).toBeOnTheScreen();
});
