import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchApp, openMonth, returnToForeground, swipeTopCard } from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';

test('in Arabic a physical right swipe keeps', async () => {
  const assets = createAssets(2);
  const device = createDevice(assets);
  device.system.localeSettings.languageTags = ['ar-SA'];
  await launchApp(device);
  await openMonth();

  await swipeTopCard('right');

  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'keep' });
});

test('a language chosen while the app is in the background applies on return', async () => {
  const device = createDevice(createAssets(1));
  await launchApp(device);

  device.system.localeSettings.languageTags = ['de-AT'];
  await returnToForeground(device);

  expect(screen.getByText('Juni 2025')).toBeOnTheScreen();
});

test.each([
  ['de', 'Juni 2025', 'Inter_600SemiBold'],
  ['ja', '2025年6月', undefined],
])('in %s, "%s" has the font family %s', async (languageTag, monthTitle, expectedFamily) => {
  const device = createDevice(createAssets(1));
  device.system.localeSettings.languageTags = [languageTag];

  await launchApp(device);

  expect(StyleSheet.flatten(screen.getByText(monthTitle).props.style).fontFamily).toBe(expectedFamily);
});
