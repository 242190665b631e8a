import './mocks/registerMocks';
import { getFreeDiskStorageAsync, getTotalDiskCapacityAsync } from 'expo-file-system/legacy';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { systemService } from '@/services/systemService';
import type { HapticEffect } from '@/types/services.types';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ languageTag: 'zh-Hant-TW' }, { languageTag: 'en-GB' }],
}));

test('reports the platform and the app version', () => {
  expect(systemService).toMatchObject({ platform: Platform.OS, appVersion: '1.2.3' });
});

test('reads the locale settings', () => {
  expect(systemService.getLocaleSettings()).toEqual({ languageTags: ['zh-Hant-TW', 'en-GB'], uses24HourClock: true });
});

test('reads the disk space', async () => {
  jest.mocked(getTotalDiskCapacityAsync).mockResolvedValue(128e9);
  jest.mocked(getFreeDiskStorageAsync).mockResolvedValue(4e9);

  expect(await systemService.getDiskSpace()).toEqual({ totalByteCount: 128e9, freeByteCount: 4e9 });
});

test('opens the system settings', async () => {
  await systemService.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('playHaptic', () => {
  type HapticCase = [effect: HapticEffect, expectedFunction: unknown, expectedArguments: string[]];
  const iosCases: HapticCase[] = [
    ['light', Haptics.impactAsync, [Haptics.ImpactFeedbackStyle.Light]],
    ['selection', Haptics.selectionAsync, []],
    ['success', Haptics.notificationAsync, [Haptics.NotificationFeedbackType.Success]],
  ];
  const androidCases: HapticCase[] = [
    ['light', Haptics.performAndroidHapticsAsync, [Haptics.AndroidHaptics.Context_Click]],
    ['selection', Haptics.performAndroidHapticsAsync, [Haptics.AndroidHaptics.Clock_Tick]],
    ['success', Haptics.performAndroidHapticsAsync, [Haptics.AndroidHaptics.Confirm]],
  ];
  const cases = Platform.OS === 'ios' ? iosCases : androidCases;

  test.each(cases)('plays the %s effect', async (effect, expectedFunction, expectedArguments) => {
    await systemService.playHaptic(effect);

    expect(expectedFunction).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('subscribeToForeground', () => {
  function collectForegroundChanges(states: AppStateStatus[]): boolean[] {
    const changes: boolean[] = [];
    systemService.subscribeToForeground((isForeground) => changes.push(isForeground));
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0];
    states.forEach((state) => emitState(state));
    return changes;
  }

  test('reports a move to the background and back', () => {
    expect(collectForegroundChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
  });

  test('ignores the inactive state of a system prompt', () => {
    expect(collectForegroundChanges(['inactive', 'active'])).toEqual([]);
  });

  test('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    jest.mocked(AppState.addEventListener).mockReturnValueOnce(subscription);
    const unsubscribe = systemService.subscribeToForeground(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
