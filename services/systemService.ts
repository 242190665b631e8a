import Constants from 'expo-constants';
import { getFreeDiskStorageAsync, getTotalDiskCapacityAsync } from 'expo-file-system/legacy';
import * as Haptics from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Platform } from 'react-native';
import type { HapticEffect, SystemService } from '@/types/services.types';

const IOS_HAPTICS: Record<HapticEffect, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** These effects follow the user's touch feedback setting and need no VIBRATE permission. */
const ANDROID_HAPTICS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  light: Haptics.AndroidHaptics.Context_Click,
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
};

export const systemService: SystemService = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: Constants.expoConfig?.version ?? '',

  getLocaleSettings() {
    return {
      languageTags: getLocales().map((locale) => locale.languageTag),
      uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    };
  },

  async getDiskSpace() {
    // Like iOS Settings, and unlike `Paths.availableDiskSpace`, this counts purgeable files as free space.
    const [freeByteCount, totalByteCount] = await Promise.all([getFreeDiskStorageAsync(), getTotalDiskCapacityAsync()]);
    return { totalByteCount, freeByteCount };
  },

  openSettings,

  playHaptic(effect) {
    return Platform.OS === 'ios' ? IOS_HAPTICS[effect]() : Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[effect]);
  },

  subscribeToForeground(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` during a system prompt, then `active` again.
      if (state === 'inactive') return;
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
