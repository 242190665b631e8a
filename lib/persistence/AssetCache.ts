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

type AssetVersion = Pick<MediaItem, 'fingerprint' | 'modificationTime'>;

interface CachedValue<Value> {
  item: MediaItem;
  value: Value;
}

function areVersionsEqual(left: AssetVersion, right: AssetVersion): boolean {
  return left === right || (left.modificationTime === right.modificationTime && left.fingerprint === right.fingerprint);
}

function createFileEntry<Value>({ item, value }: CachedValue<Value>): CacheEntry<Value> {
  return { assetId: item.id, fingerprint: item.fingerprint, modificationTime: item.modificationTime, value };
}

/** One derived value for each asset, saved as one file for each batch. A file error only costs a recomputation. */
export class AssetCache<Value> {
  /** `values[i]` was read for `items[i]`. Two arrays take less memory than an object for each asset. */
  private readonly items: MediaItem[] = [];
  private readonly values: Value[] = [];
  private readonly indexesByAssetId = new Map<string, number>();

  constructor(
    private readonly cache: CacheService,
    private readonly cacheName: CacheName,
    private readonly format: CacheValueFormat<Value>,
  ) {}

  /** Returns undefined if `item` is not cached or has changed since. */
  getValue(item: MediaItem): Value | undefined {
    const index = this.indexesByAssetId.get(item.id);
    return index !== undefined && areVersionsEqual(this.items[index], item) ? this.values[index] : undefined;
  }

  /** Loads the saved values that are current for `itemsById`, and merges sparse files. Never rejects. */
  async loadValues(itemsById: ReadonlyMap<string, MediaItem>): Promise<void> {
    try {
      const sparseFiles = new Map<string, CachedValue<Value>[]>();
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

  private addEntry(item: MediaItem, value: Value): CachedValue<Value> {
    const index = this.indexesByAssetId.get(item.id) ?? this.items.length;
    this.indexesByAssetId.set(item.id, index);
    this.items[index] = item;
    this.values[index] = value;
    return { item, value };
  }

  private async loadFile(fileName: string, itemsById: ReadonlyMap<string, MediaItem>): Promise<CachedValue<Value>[]> {
    const currentEntries: CachedValue<Value>[] = [];
    try {
      for (const entry of decodeCacheFile(await this.cache.readFile(this.cacheName, fileName), this.format)) {
        const item = itemsById.get(entry.assetId);
        if (item && areVersionsEqual(entry, item)) currentEntries.push(this.addEntry(item, entry.value));
      }
    } catch (error) {
      logError(`Discarding file "${fileName}" of cache "${this.cacheName}"`, error);
      await this.cache.deleteFile(this.cacheName, fileName);
    }
    return currentEntries;
  }

  private async compactFiles(entriesByFileName: Map<string, CachedValue<Value>[]>): Promise<void> {
    const entries = [...entriesByFileName.values()].flat();
    for (const batch of splitIntoBatches(entries, COMPACTED_FILE_ENTRY_COUNT)) await this.writeFile(batch);
    for (const fileName of entriesByFileName.keys()) await this.cache.deleteFile(this.cacheName, fileName);
  }

  private writeFile(entries: CachedValue<Value>[]): Promise<void> {
    const bytes = encodeCacheFile(entries.map(createFileEntry), this.format);
    return this.cache.writeFile(this.cacheName, createUniqueId(), bytes);
  }
}
