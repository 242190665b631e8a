import { screen } from '@testing-library/react-native';
import { launchApp, openMonth, openTab, pressButton, pressElement, swipeTopCard } from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';

describe('Reset sorting progress', () => {
  async function openResetDialog() {
    const device = createDevice(createAssets(2));
    await launchApp(device);
    await openMonth();
    await swipeTopCard('left');
    await pressButton('Back');
    await openTab('Settings');
    await pressButton(/^Reset sorting progress/);
    return device;
  }

  test('changes nothing when cancelled', async () => {
    const device = await openResetDialog();

    await pressButton('Cancel');

    expect(Object.values(getStoredChoices(device))).toEqual(['aside']);
  });

  test('clears the decisions and the undo stack when confirmed', async () => {
    const device = await openResetDialog();

    await pressButton('Reset');

    expect(getStoredChoices(device)).toEqual({});
    await openTab('Months');
    await openMonth();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

test('a drag across the threshold plays one light haptic', async () => {
  const device = createDevice(createAssets(2));
  await launchApp(device);
  await openMonth();

  await swipeTopCard('right');

  expect(device.system.playedHaptics).toEqual(['light']);
});

test('the haptics switch silences a swipe', async () => {
  const device = createDevice(createAssets(2));
  await launchApp(device);
  await openTab('Settings');
  await pressElement(screen.getByRole('switch', { name: 'Vibrate on swipe' }));
  await openTab('Months');
  await openMonth();

  await swipeTopCard('right');

  expect(device.system.playedHaptics).toEqual([]);
});

test('a failure to open the system settings shows a toast', async () => {
  const device = createDevice([]);
  device.system.calls.openSettings.failOnce();
  await launchApp(device);
  await openTab('Settings');

  await pressButton('Photo access, All photos and videos');

  expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
});

test('About shows the version and credits the photographs', async () => {
  await launchApp(createDevice([]));
  await openTab('Settings');

  await pressButton(/^About Rollsift/);

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/Aitzol Berasategi/)).toBeOnTheScreen();
});
