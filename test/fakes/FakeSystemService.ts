import type {
  DevicePlatform,
  DiskSpace,
  HapticEffect,
  LocaleSettings,
  SystemService,
  Unsubscribe,
} from '@/types/services.types';
import { CallController } from './CallController';
import { FakeEventEmitter } from './FakeEventEmitter';
import type { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePrompt } from './FakePrompt';

export class FakeSystemService implements SystemService {
  readonly platform: DevicePlatform;
  appVersion = '1.0.0';
  readonly calls = {
    getDiskSpace: new CallController(),
    openSettings: new CallController(),
    playHaptic: new CallController<[effect: HapticEffect]>(),
  };
  readonly settingsPage = new FakePrompt<void, void>(undefined);
  localeSettings: LocaleSettings = { languageTags: ['en-US'], uses24HourClock: false };
  playedHaptics: HapticEffect[] = [];
  /** The disk capacity: 128 GB, doubled until the initial library fits. */
  totalByteCount = 128e9;
  /** The space that the system and other apps use. What this and the library leave is free. */
  otherByteCount = 40e9;

  private readonly foregroundChanges = new FakeEventEmitter<boolean>();

  constructor(private readonly library: FakePhotoLibrary) {
    this.platform = library.platform;
    const usedByteCount = this.otherByteCount + library.getLocalByteCount();
    while (this.totalByteCount < usedByteCount) this.totalByteCount *= 2;
  }

  get listenerCount(): number {
    return this.foregroundChanges.listenerCount;
  }

  setForeground(isForeground: boolean): void {
    this.foregroundChanges.emitEvent(isForeground);
  }

  /** Adjusts `otherByteCount` so that `freeByteCount` is free with the current library. */
  setFreeByteCount(freeByteCount: number): void {
    this.otherByteCount = this.totalByteCount - this.library.getLocalByteCount() - freeByteCount;
  }

  getLocaleSettings(): LocaleSettings {
    return { ...this.localeSettings };
  }

  async getDiskSpace(): Promise<DiskSpace> {
    await this.calls.getDiskSpace.interceptCall();
    const usedByteCount = this.otherByteCount + this.library.getLocalByteCount();
    return { totalByteCount: this.totalByteCount, freeByteCount: Math.max(0, this.totalByteCount - usedByteCount) };
  }

  async openSettings(): Promise<void> {
    await this.calls.openSettings.interceptCall();
    await this.settingsPage.requestAnswer();
  }

  async playHaptic(effect: HapticEffect): Promise<void> {
    await this.calls.playHaptic.interceptCall(effect);
    this.playedHaptics.push(effect);
  }

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.addListener(listener);
  }
}
