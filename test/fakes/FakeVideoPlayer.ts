import type { AudioMixingMode, VideoPlayerStatus } from 'expo-video';
import type { DevicePlatform } from '@/types/services.types';

export const FAKE_CLIP_DURATION_SEC = 12;
const TICK_MS = 250;

type Listener = (payload?: object) => void;

/** An expo-video player on the fake clock, with the behaviour of the library's iOS and Android source. */
export class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading';
  playing = false;
  muted = false;
  loop = false;
  duration = 0;
  audioMixingMode: AudioMixingMode = 'auto';
  timeUpdateEventInterval = 0;

  isReleased = false;
  /** How many times playback started or resumed. */
  startCount = 0;
  hasInterruptedOtherAudio = false;
  readonly subscriptions = new Set<{ eventName: string; listener: Listener }>();

  private playWhenReady = false;
  private positionSec = 0;
  private rate = 1;
  private timer: ReturnType<typeof setInterval> | undefined;

  /** A rejection of `sourceLoad` becomes an error status. */
  constructor(
    readonly uri: string,
    private readonly platform: DevicePlatform,
    sourceLoad: Promise<void>,
  ) {
    sourceLoad.then(
      () => {
        this.duration = FAKE_CLIP_DURATION_SEC;
        this.setStatus('readyToPlay');
      },
      () => this.setStatus('error'),
    );
  }

  get currentTime(): number {
    return this.positionSec;
  }

  set currentTime(positionSec: number) {
    this.assertNotReleased();
    this.positionSec = Math.min(this.duration, Math.max(0, positionSec));
    if (this.status === 'idle') this.setStatus('readyToPlay');
  }

  get playbackRate(): number {
    return this.rate;
  }

  /** On iOS this sets `AVPlayer.rate`, which starts a paused player. */
  set playbackRate(rate: number) {
    this.assertNotReleased();
    this.rate = rate;
    if (this.platform === 'ios') this.play();
  }

  play(): void {
    this.assertNotReleased();
    this.playWhenReady = true;
    this.updatePlaying();
  }

  pause(): void {
    this.assertNotReleased();
    this.playWhenReady = false;
    this.updatePlaying();
  }

  release(): void {
    this.pause();
    this.isReleased = true;
  }

  addListener(eventName: string, listener: Listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  setStatus(status: VideoPlayerStatus): void {
    this.status = status;
    this.emitEvent('statusChange', { status });
    this.updatePlaying();
  }

  private assertNotReleased(): void {
    if (this.isReleased) throw new Error(`The player of ${this.uri} was used after its release`);
  }

  private emitEvent(eventName: string, payload?: object): void {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  private updatePlaying(): void {
    const isPlaying = this.playWhenReady && this.status === 'readyToPlay';
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    clearInterval(this.timer);
    if (isPlaying) {
      this.startCount += 1;
      this.timer = setInterval(() => this.advancePosition(), TICK_MS);
    }
    this.emitEvent('playingChange', { isPlaying });
  }

  private advancePosition(): void {
    if (!this.muted && this.audioMixingMode !== 'mixWithOthers') this.hasInterruptedOtherAudio = true;
    this.positionSec = Math.min(this.duration, this.positionSec + (this.rate * TICK_MS) / 1000);
    if (this.timeUpdateEventInterval > 0) this.emitEvent('timeUpdate', { currentTime: this.positionSec });
    if (this.positionSec < this.duration) return;

    if (this.loop) this.positionSec = 0;
    else if (this.platform === 'ios') this.pause();
    // ExoPlayer keeps `playWhenReady` at the end, so a later seek resumes playback.
    else this.setStatus('idle');
    this.emitEvent('playToEnd');
  }
}
