import { createSerialTask } from '@/utils/async';
import { hashString } from '@/utils/hash';
import { parseJson } from '@/utils/json';
import type { PersistentStorage } from './PersistentStorage';

/** Each shard is stored under `<keyPrefix>.<shard index>` as a JSON array of encoded entries. */
export interface ShardFormat<Value> {
  keyPrefix: string;
  shardCount: number;
  encodeEntry(key: string, value: Value): unknown;
  /** Returns null for an invalid entry. */
  decodeEntry(storedEntry: unknown): [key: string, value: Value] | null;
}

/** A persistent map in which a change rewrites only the shards of the changed keys. */
export class ShardedMap<Value> {
  private isLoaded = false;
  private readonly values = new Map<string, Value>();
  private readonly shardKeys: Set<string>[];
  private readonly corruptShardIndexes = new Set<number>();

  constructor(
    private readonly storage: PersistentStorage,
    private readonly format: ShardFormat<Value>,
    private readonly onCorruptData: () => void,
  ) {
    this.shardKeys = Array.from({ length: format.shardCount }, () => new Set());
  }

  get entries(): ReadonlyMap<string, Value> {
    return this.values;
  }

  /** Rejects if a shard cannot be read, and may then be called again. Invalid entries are reported and dropped. */
  readonly loadEntries = createSerialTask(async () => {
    if (this.isLoaded) return;
    // Every read must end first: a late one would overwrite changes made after a successful retry.
    const results = await Promise.allSettled(this.shardKeys.map((_, shardIndex) => this.loadShard(shardIndex)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    this.isLoaded = true;
    if (this.corruptShardIndexes.size > 0) {
      this.onCorruptData();
      this.saveShards(this.corruptShardIndexes);
    }
  });

  /** Applies `changes` in memory and schedules one write for each affected shard. A null value deletes its key. */
  setEntries(changes: [key: string, value: Value | null][]): void {
    if (!this.isLoaded) throw new Error(`ShardedMap "${this.format.keyPrefix}" was changed before loadEntries`);
    const changedShardIndexes = new Set<number>();
    for (const [key, value] of changes) {
      const shardIndex = hashString(key) % this.format.shardCount;
      changedShardIndexes.add(shardIndex);
      if (value === null) {
        this.values.delete(key);
        this.shardKeys[shardIndex].delete(key);
      } else {
        this.addEntry(shardIndex, key, value);
      }
    }
    this.saveShards(changedShardIndexes);
  }

  private saveShards(shardIndexes: Set<number>): void {
    this.storage.scheduleWrites(
      [...shardIndexes].map((shardIndex) => [this.getStorageKey(shardIndex), () => this.serializeShard(shardIndex)]),
    );
  }

  private async loadShard(shardIndex: number): Promise<void> {
    const storedText = await this.storage.readValue(this.getStorageKey(shardIndex));
    if (storedText === null) return;
    const storedEntries = parseJson(storedText);
    if (!Array.isArray(storedEntries)) {
      this.corruptShardIndexes.add(shardIndex);
      return;
    }
    for (const storedEntry of storedEntries) {
      const entry = this.format.decodeEntry(storedEntry);
      if (entry) this.addEntry(shardIndex, entry[0], entry[1]);
      else this.corruptShardIndexes.add(shardIndex);
    }
  }

  private addEntry(shardIndex: number, key: string, value: Value): void {
    this.values.set(key, value);
    this.shardKeys[shardIndex].add(key);
  }

  private serializeShard(shardIndex: number): string {
    const storedEntries: unknown[] = [];
    for (const key of this.shardKeys[shardIndex]) {
      const value = this.values.get(key);
      if (value !== undefined) storedEntries.push(this.format.encodeEntry(key, value));
    }
    return JSON.stringify(storedEntries);
  }

  private getStorageKey(shardIndex: number): string {
    return `${this.format.keyPrefix}.${shardIndex}`;
  }
}
