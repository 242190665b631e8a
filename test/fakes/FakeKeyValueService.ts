import type { DevicePlatform, KeyValueService } from '@/types/services.types';
import { CallController } from './CallController';

type Entry = [key: string, value: string];

/** Android's row limit, applied on both platforms at one byte for each character. */
const MAX_VALUE_LENGTH = 2_000_000;

export class FakeKeyValueService implements KeyValueService {
  readonly calls = {
    getValue: new CallController<[key: string]>(),
    setValues: new CallController<[entries: Entry[]]>(),
  };
  values = new Map<string, string>();
  /** Every entry that was stored, oldest first. */
  writtenEntries: Entry[] = [];
  /** While true, every write rejects. */
  isFull = false;

  private isUnreadableKey: (key: string) => boolean = () => false;
  private readonly failedKeys = new Set<string>();

  constructor(private readonly platform: DevicePlatform = 'ios') {}

  /** Rejects reads of the matching keys. On iOS a key rejects once and then reads null, although its value exists. */
  failReads(isMatch: (key: string) => boolean = () => true): void {
    this.isUnreadableKey = isMatch;
  }

  /** Makes every key readable again. On an iOS device, only a relaunch does that. */
  restoreReads(): void {
    this.isUnreadableKey = () => false;
    this.failedKeys.clear();
  }

  async getValue(key: string): Promise<string | null> {
    await this.calls.getValue.interceptCall(key);
    if (this.platform === 'ios' && this.failedKeys.has(key)) return null;
    if (this.isUnreadableKey(key)) {
      this.failedKeys.add(key);
      throw new Error(`Key ${key} cannot be read`);
    }
    return this.values.get(key) ?? null;
  }

  async setValues(entries: Entry[]): Promise<void> {
    await this.calls.setValues.interceptCall(entries);
    if (this.isFull) throw new Error('No space left on device');
    for (const [key, value] of entries) {
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`The value of ${key} has length ${value.length}, above the limit of ${MAX_VALUE_LENGTH}`);
      }
      this.values.set(key, value);
      this.writtenEntries.push([key, value]);
    }
  }
}
