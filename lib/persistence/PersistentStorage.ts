import { WRITE_RETRY_DELAY_MS } from '@/constants/limits';
import type { KeyValueService } from '@/types/services.types';
import { logError } from '@/utils/logger';

/** `serializeValue` runs when the write starts, so several changes to one key cost one write. */
export type ScheduledWrite = [key: string, serializeValue: () => string];

/** The key-value store behind a serial write queue that retries failed writes and never overwrites unread data. */
export class PersistentStorage {
  private readonly unreadableKeys = new Set<string>();
  private readonly activeReads = new Map<string, Promise<string | null>>();
  private pendingWrites = new Map<string, () => string>();
  private lastAttempt = Promise.resolve();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly keyValue: KeyValueService,
    private readonly onWriteSettled: (hasFailed: boolean) => void,
  ) {}

  /** Overlapping reads of one key share their result, so that none can fail after another has succeeded. */
  async readValue(key: string): Promise<string | null> {
    try {
      const read = this.activeReads.get(key) ?? this.keyValue.getValue(key);
      this.activeReads.set(key, read);
      const value = await read;
      // After a read error, iOS reports the key as absent until the next launch.
      if (value === null && this.unreadableKeys.has(key)) throw new Error(`Key "${key}" is null after a failed read`);
      this.unreadableKeys.delete(key);
      return value;
    } catch (error) {
      this.unreadableKeys.add(key);
      throw error;
    } finally {
      this.activeReads.delete(key);
    }
  }

  scheduleWrites(writes: ScheduledWrite[]): void {
    for (const [key, serializeValue] of writes) this.pendingWrites.set(key, serializeValue);
    void this.flushWrites();
  }

  /** Resolves once every scheduled write has been attempted. Never rejects. */
  flushWrites(): Promise<void> {
    this.lastAttempt = this.lastAttempt.then(() => this.attemptPendingWrites());
    return this.lastAttempt;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
  }

  private async attemptPendingWrites(): Promise<void> {
    if (this.pendingWrites.size === 0) return;
    // On iOS a write to any key saves the manifest, which would make the loss of an unreadable key permanent.
    while (this.activeReads.size > 0) await Promise.allSettled([...this.activeReads.values()]);
    if (this.unreadableKeys.size > 0) return;
    this.cancelRetry();
    const writes = [...this.pendingWrites];
    this.pendingWrites.clear();
    try {
      await this.keyValue.setValues(writes.map(([key, serializeValue]) => [key, serializeValue()]));
      this.onWriteSettled(false);
    } catch (error) {
      logError(`Writing ${writes.length} keys failed`, error);
      this.pendingWrites = new Map([...writes, ...this.pendingWrites]);
      this.retryTimer = setTimeout(() => void this.flushWrites(), WRITE_RETRY_DELAY_MS);
      this.onWriteSettled(true);
    }
  }
}
