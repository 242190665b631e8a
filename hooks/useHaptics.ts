import { useCallback } from 'react';
import { useServices, useStores } from '@/contexts';
import type { HapticEffect } from '@/types/services.types';
import { runInBackground } from '@/utils/logger';

/** Returns a function that plays a haptic effect unless the user has switched haptics off. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { system } = useServices();
  const { preferencesStore } = useStores();
  return useCallback(
    (effect) => {
      if (!preferencesStore.getState().preferences.isHapticsEnabled) return;
      runInBackground(`Haptic effect "${effect}" failed`, system.playHaptic(effect));
    },
    [system, preferencesStore],
  );
}
