import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLongPressGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { CLIP_LOAD_TIMEOUT_MS } from '@/constants/media';
import { useServices } from '@/contexts';
import { useDeviceStore, usePreferencesStore } from '@/hooks/storeSelectors';
import { loadPlayer } from '@/stores/loadPlayer';
import { createPlaybackStore } from '@/stores/playbackStore';
import type { MediaItem } from '@/types/media.types';
import { useMediaLoad } from './useMediaLoad';

export type Playback = ReturnType<typeof usePlayback>;

/**
 * Plays a video once each time `isActive` becomes true, and a Live Photo on request. A player exists only while the
 * item is active on the focused screen, so the app has one at most.
 */
export function usePlayback(item: MediaItem, isActive: boolean, isLocal: boolean | null) {
  const { id, mediaType } = item;
  const { mediaContent } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isSoundEnabled = usePreferencesStore((state) => state.preferences.isSoundEnabled);
  const [store] = useState(() => createPlaybackStore(item.durationSec));
  const { playFromStart, pausePlayback, setMuted } = store.getState();

  const isClipRequired = useStore(store, (state) => mediaType === 'video' || state.status === 'playing');
  const isEnabled = isActive && isFocused && isClipRequired;
  const load = useMediaLoad({ isEnabled, isLocal, timeoutMs: CLIP_LOAD_TIMEOUT_MS });
  const { attemptIndex, reportLoad, reportError } = load;

  useEffect(() => setMuted(!isSoundEnabled), [isSoundEnabled, setMuted]);

  useEffect(() => {
    if (isActive && mediaType === 'video') playFromStart();
  }, [isActive, mediaType, playFromStart]);

  useEffect(() => {
    if (!isActive || !isFocused || !isForeground) pausePlayback();
  }, [isActive, isFocused, isForeground, pausePlayback]);

  useEffect(() => {
    if (!isEnabled) return;
    const { attachPlayer, activatePlayer, detachPlayer } = store.getState();
    return loadPlayer(
      mediaContent,
      { id, mediaType },
      {
        onCreate: attachPlayer,
        onRelease: detachPlayer,
        onReady() {
          activatePlayer();
          reportLoad();
        },
        onError: reportError,
      },
    );
  }, [isEnabled, attemptIndex, mediaContent, id, mediaType, store, reportLoad, reportError]);

  // Press-and-hold on a Live Photo. The caller attaches `gestures` to the picture.
  const holdGesture = useLongPressGesture({
    testID: `hold-${id}`,
    runOnJS: true,
    onActivate: playFromStart,
    onDeactivate: pausePlayback,
  });

  return { store, isEnabled, load, gestures: item.isLivePhoto ? [holdGesture] : [] };
}
