import { LOOKUP_BATCH_SIZE } from '@/constants/scan';
import { getItemIds } from '@/lib/library/mediaItems';
import { AssetCache } from '@/lib/persistence/AssetCache';
import { extractImageFeatures, PIXEL_BUFFER_SIZES, type ImageFeatures } from '@/lib/similarity';
import type { MediaItem, PixelBuffers } from '@/types/media.types';
import type { Services } from '@/types/services.types';
import { logError } from '@/utils/logger';
import { FEATURE_CACHE_FORMAT } from './featureCacheFormat';
import { forEachBatch } from './forEachBatch';
import type { ScannedPhoto } from './scan.types';

interface PhotoPartition {
  scannedPhotos: ScannedPhoto[];
  unreadItems: MediaItem[];
  skippedCount: number;
}

function tryExtractFeatures(item: MediaItem, buffers: PixelBuffers | null): ImageFeatures | null {
  try {
    return buffers && extractImageFeatures(buffers);
  } catch (error) {
    logError(`Extracting the features of asset ${item.id} failed`, error);
    return null;
  }
}

/** Computes the features of photos from their local thumbnails, and caches them. */
export class FeatureRepository {
  private readonly cache: AssetCache<ImageFeatures>;
  /** Not persisted, so a skipped photo is read again after the next launch, or when its metadata changes. */
  private readonly skippedItems = new WeakSet<MediaItem>();
  private readonly unsavedPhotos: ScannedPhoto[] = [];

  constructor(private readonly services: Pick<Services, 'cache' | 'mediaContent'>) {
    this.cache = new AssetCache(services.cache, 'image-features', FEATURE_CACHE_FORMAT);
  }

  /** Never rejects. */
  loadFeatures(itemsById: ReadonlyMap<string, MediaItem>): Promise<void> {
    return this.cache.loadValues(itemsById);
  }

  /** Keeps the order of `items`. A photo counts as scanned only after `saveFeatures`. */
  async partitionPhotos(items: MediaItem[]): Promise<PhotoPartition> {
    const partition: PhotoPartition = { scannedPhotos: [], unreadItems: [], skippedCount: 0 };
    await forEachBatch(items, LOOKUP_BATCH_SIZE, (batch) => {
      for (const item of batch) {
        const features = this.cache.getValue(item);
        if (features) partition.scannedPhotos.push({ item, features });
        else if (this.skippedItems.has(item)) partition.skippedCount++;
        else partition.unreadItems.push(item);
      }
    });
    return partition;
  }

  /** Returns those of `items` that could be decoded, and skips the others. Rejects if the whole read fails. */
  async readFeatures(items: MediaItem[]): Promise<ScannedPhoto[]> {
    const buffers = await this.services.mediaContent.readPixelBuffers(getItemIds(items), PIXEL_BUFFER_SIZES);
    const photos: ScannedPhoto[] = [];
    items.forEach((item, index) => {
      const features = tryExtractFeatures(item, buffers[index]);
      if (features) photos.push({ item, features });
      else this.skippedItems.add(item);
    });
    this.unsavedPhotos.push(...photos);
    return photos;
  }

  /** Writes the features read since the last call to one cache file. Never rejects. */
  async saveFeatures(): Promise<void> {
    const photos = this.unsavedPhotos.splice(0);
    if (photos.length === 0) return;
    await this.cache.addValues(
      photos.map((photo) => photo.item),
      photos.map((photo) => photo.features),
    );
  }
}
