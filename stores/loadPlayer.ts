import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { MediaType } from '@/types/media.types';
import type { MediaContentService, VideoClip } from '@/types/services.types';
import { logError } from '@/utils/logger';

/** A video, or a Live Photo if `mediaType` is `photo`. */
export interface PlayableAsset {
  id: string;
  mediaType: MediaType;
}

interface PlayerCallbacks {
  /** Called for each clip that is tried, after `onRelease` for the one before. */
  onCreate(player: VideoPlayer): void;
  /** Called just before the player is released. */
  onRelease(): void;
  /** Called whenever the player becomes ready, as after iOS reloads one that failed in the background. */
  onReady(): void;
  /** Called if no clip can be played, or if the player fails after `onReady`. */
  onError(): void;
}

/** The clips of `asset`, in the order to try them. */
function getClipLoaders(mediaContent: MediaContentService, { id, mediaType }: PlayableAsset) {
  if (mediaType === 'photo') return [() => mediaContent.loadLivePhotoClip(id)];
  // A player rejects the current version of a slow-motion video on iOS.
  return [() => mediaContent.loadVideoClip(id, 'current'), () => mediaContent.loadVideoClip(id, 'original')];
}

/** Creates a player for `asset`. The returned function cancels the load, and releases the player and its clip. */
export function loadPlayer(mediaContent: MediaContentService, asset: PlayableAsset, callbacks: PlayerCallbacks) {
  const clipLoaders = getClipLoaders(mediaContent, asset);
  let isCancelled = false;
  let releasePlayer: (() => void) | null = null;

  function openClip(clip: VideoClip): void {
    const player = createVideoPlayer(clip.uri);
    player.audioMixingMode = 'mixWithOthers';
    callbacks.onCreate(player);
    let isReady = false;

    const subscription = player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') {
        logError(`Playing ${asset.id} failed`, error);
        if (isReady) callbacks.onError();
        else void loadNextClip();
      } else if (status === 'readyToPlay') {
        isReady = true;
        callbacks.onReady();
      }
    });

    releasePlayer = () => {
      releasePlayer = null;
      subscription.remove();
      callbacks.onRelease();
      player.release();
      clip.release();
    };
  }

  async function loadNextClip(): Promise<void> {
    releasePlayer?.();
    try {
      const clip = await clipLoaders.shift()?.();
      if (isCancelled) clip?.release();
      else if (clip) openClip(clip);
      else callbacks.onError();
    } catch (error) {
      logError(`Loading a clip of ${asset.id} failed`, error);
      if (!isCancelled) callbacks.onError();
    }
  }

  void loadNextClip();
  return () => {
    isCancelled = true;
    releasePlayer?.();
  };
}
