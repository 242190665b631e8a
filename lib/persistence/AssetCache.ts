import type { MediaItem } from '@/types/media.types';
import type { CacheName, CacheService } from '@/types/services.types';
import { splitIntoBatches } from '@/utils/arrays';
import { yieldToEventLoop } from '@/utils/async';
import { createUniqueId } from '@/utils/ids';
import { logError } from '@/utils/logger';
import { decodeCacheFile, encodeCacheFile, type CacheEntry, type CacheValueFormat } from './cacheFileFormat';

const COMPACTED_FILE_ENTRY_COUNT = 1000;
/** A file with fewer current entries than this is sparse. */
const SPARSE_FILE_ENTRY_COUNT = COMPACTED_FILE_ENTRY_COUNT / 2;
const MAX_SPARSE_FILE_COUNT = 8;

function isEntryCurrent(entry: CacheEntry<unknown>, item: MediaItem): boolean {
  return entry.modificationTime === item.modificationTime && entry.fingerprint === item.fingerprint;
}

/** One derived value for each asset, saved as one file for each batch. A file error only costs a recomputation. */
export class AssetCache<Value> {
  private readonly entriesByAssetId = new Map<string, CacheEntry<Value>>();

  constructor(
    private readonly cache: CacheService,
    private readonly cacheName: CacheName,
    private readonly format: CacheValueFormat<Value>,
  ) {}

  /** Returns undefined if `item` is not cached or has changed since. */
  getValue(item: MediaItem): Value | undefined {
    const entry = this.entriesByAssetId.get(item.id);
    return entry && isEntryCurrent(entry, item) ? entry.value : undefined;
  }

  /** Loads the saved values that are current for `itemsById`, and merges sparse files. Never rejects. */
  async loadValues(itemsById: ReadonlyMap<string, MediaItem>): Promise<void> {
    try {
      const sparseFiles = new Map<string, CacheEntry<Value>[]>();
      for (const fileName of await this.cache.listFiles(this.cacheName)) {
        const entries = await this.loadFile(fileName, itemsById);
        if (entries.length < SPARSE_FILE_ENTRY_COUNT) sparseFiles.set(fileName, entries);
        await yieldToEventLoop();
      }
      if (sparseFiles.size > MAX_SPARSE_FILE_COUNT) await this.compactFiles(sparseFiles);
    } catch (error) {
      logError(`Loading cache "${this.cacheName}" failed`, error);
    }
  }

  /** `values[i]` belongs to `items[i]`. They are readable at once, also if saving fails. Never rejects. */
  async addValues(items: MediaItem[], values: Value[]): Promise<void> {
    const entries = items.map((item, index) => this.addEntry(item, values[index]));
    try {
      await this.writeFile(entries);
    } catch (error) {
      logError(`Writing to cache "${this.cacheName}" failed`, error);
    }
  }

  private addEntry(item: MediaItem, value: Value): CacheEntry<Value> {
    const entry = { assetId: item.id, fingerprint: item.fingerprint, modificationTime: item.modificationTime, value };
    this.entriesByAssetId.set(item.id, entry);
    return entry;
  }

  private async loadFile(fileName: string, itemsById: ReadonlyMap<string, MediaItem>): Promise<CacheEntry<Value>[]> {
    const currentEntries: CacheEntry<Value>[] = [];
    try {
      for (const entry of decodeCacheFile(await this.cache.readFile(this.cacheName, fileName), this.format)) {
        const item = itemsById.get(entry.assetId);
        if (item && isEntryCurrent(entry, item)) currentEntries.push(this.addEntry(item, entry.value));
      }
    } catch (error) {
      logError(`Discarding file "${fileName}" of cache "${this.cacheName}"`, error);
      await this.cache.deleteFile(this.cacheName, fileName);
    }
    return currentEntries;
  }

  private async compactFiles(entriesByFileName: Map<string, CacheEntry<Value>[]>): Promise<void> {
    const entries = [...entriesByFileName.values()].flat();
    for (const batch of splitIntoBatches(entries, COMPACTED_FILE_ENTRY_COUNT)) await this.writeFile(batch);
    for (const fileName of entriesByFileName.keys()) await this.cache.deleteFile(this.cacheName, fileName);
  }

  private writeFile(entries: CacheEntry<Value>[]): Promise<void> {
    return this.cache.writeFile(this.cacheName, createUniqueId(), encodeCacheFile(entries, this.format));
  }
}
