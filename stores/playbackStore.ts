import type { VideoPlayer } from 'expo-video';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { TIME_UPDATE_INTERVAL_SEC } from '@/constants/media';

export type PlaybackStatus = 'playing' | 'paused' | 'ended';

/** The playback of one card or viewer page. It outlives its player, and applies to the next one that is attached. */
interface PlaybackStoreState {
  player: VideoPlayer | null;
  /** Before `activatePlayer`, `playing` means that playback starts then. */
  status: PlaybackStatus;
  positionSec: number;
  durationSec: number;
  rate: 1 | 2;
  isMuted: boolean;
  isScrubbing: boolean;
  /** The caller releases `player`, after `detachPlayer`. */
  attachPlayer(player: VideoPlayer): void;
  /** Starts to control the attached player, which must be ready to play. Further calls do nothing. */
  activatePlayer(): void;
  detachPlayer(): void;
  playFromStart(): void;
  pausePlayback(): void;
  /** Pauses, resumes or replays. */
  togglePlayback(): void;
  toggleRate(): void;
  setMuted(isMuted: boolean): void;
  /** Holds the picture still during a scrub, without changing `status`. */
  setScrubbing(isScrubbing: boolean): void;
  seekToPosition(positionSec: number): void;
}

export type PlaybackStore = StoreApi<PlaybackStoreState>;

export function createPlaybackStore(listedDurationSec: number | null): PlaybackStore {
  let subscriptions: { remove(): void }[] = [];
  let activePlayer: VideoPlayer | null = null;

  return createStore((set, get) => {
    function updatePlayback(changes: Partial<PlaybackStoreState>): void {
      set(changes);
      const { status, rate, isMuted, isScrubbing } = get();
      if (!activePlayer) return;
      activePlayer.muted = isMuted;
      if (status === 'playing' && !isScrubbing) {
        // On iOS, assigning the rate starts a paused player.
        activePlayer.playbackRate = rate;
        activePlayer.play();
      } else {
        activePlayer.pause();
      }
    }

    /** Follows a change that the system made, such as a pause when headphones are disconnected. */
    function handlePlayingChange({ isPlaying }: { isPlaying: boolean }): void {
      const { player, status, isScrubbing } = get();
      if (isScrubbing || status === 'ended' || player?.status === 'loading') return;
      set({ status: isPlaying ? 'playing' : 'paused' });
    }

    function handleTimeUpdate({ currentTime }: { currentTime: number }): void {
      if (get().status === 'playing' && !get().isScrubbing) set({ positionSec: currentTime });
    }

    return {
      player: null,
      status: 'paused',
      positionSec: 0,
      durationSec: listedDurationSec ?? 0,
      rate: 1,
      isMuted: true,
      isScrubbing: false,

      attachPlayer: (player) => set({ player }),

      activatePlayer() {
        const { player } = get();
        if (!player || player === activePlayer) return;
        activePlayer = player;
        player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
        if (get().positionSec > 0) player.currentTime = get().positionSec;
        subscriptions = [
          player.addListener('playingChange', handlePlayingChange),
          player.addListener('timeUpdate', handleTimeUpdate),
          // The pause matters on Android, where a seek would otherwise resume an ended video.
          player.addListener('playToEnd', () => updatePlayback({ status: 'ended', positionSec: get().durationSec })),
        ];
        updatePlayback({ durationSec: player.duration > 0 ? player.duration : get().durationSec });
      },

      detachPlayer() {
        for (const subscription of subscriptions.splice(0)) subscription.remove();
        if (activePlayer) activePlayer.timeUpdateEventInterval = 0;
        activePlayer = null;
        set({ player: null, isScrubbing: false });
      },

      playFromStart() {
        get().seekToPosition(0);
        updatePlayback({ status: 'playing' });
      },

      pausePlayback() {
        if (get().status === 'playing') updatePlayback({ status: 'paused' });
      },

      togglePlayback() {
        const { status, playFromStart } = get();
        if (status === 'ended') playFromStart();
        else updatePlayback({ status: status === 'playing' ? 'paused' : 'playing' });
      },

      toggleRate: () => updatePlayback({ rate: get().rate === 1 ? 2 : 1 }),
      setMuted: (isMuted) => updatePlayback({ isMuted }),
      setScrubbing: (isScrubbing) => updatePlayback({ isScrubbing }),

      seekToPosition(targetSec) {
        const { status, durationSec } = get();
        const positionSec = Math.min(durationSec, Math.max(0, targetSec));
        set({ positionSec, status: status === 'ended' && positionSec < durationSec ? 'paused' : status });
        if (activePlayer) activePlayer.currentTime = positionSec;
      },
    };
  });
}
