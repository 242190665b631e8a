import type { AssetMetadata, MediaFilter, MediaItem } from '@/types/media.types';
import { UNDATED_MONTH_KEY } from '@/utils/monthKeys';

export const MEDIA_FILTERS: readonly MediaFilter[] = ['all', 'photo', 'video'];

/** Lists each field, because an object literal takes less time and memory than a spread. */
export function createMediaItem(asset: AssetMetadata, monthKey: string): MediaItem {
  return {
    id: asset.id,
    fingerprint: asset.fingerprint,
    mediaType: asset.mediaType,
    isLivePhoto: asset.isLivePhoto,
    isScreenCapture: asset.isScreenCapture,
    isFavorite: asset.isFavorite,
    creationTime: monthKey === UNDATED_MONTH_KEY ? null : asset.creationTime,
    modificationTime: asset.modificationTime,
    durationSec: asset.durationSec,
    width: asset.width,
    height: asset.height,
    monthKey,
  };
}

export function areItemsEqual(left: MediaItem, right: MediaItem): boolean {
  return (
    left.id === right.id &&
    left.fingerprint === right.fingerprint &&
    left.mediaType === right.mediaType &&
    left.isLivePhoto === right.isLivePhoto &&
    left.isScreenCapture === right.isScreenCapture &&
    left.isFavorite === right.isFavorite &&
    left.creationTime === right.creationTime &&
    left.modificationTime === right.modificationTime &&
    left.durationSec === right.durationSec &&
    left.width === right.width &&
    left.height === right.height &&
    left.monthKey === right.monthKey
  );
}

export function matchesFilter(item: MediaItem, filter: MediaFilter): boolean {
  return filter === 'all' || item.mediaType === filter;
}

/** The id breaks ties, so the order is the same after every listing. */
export function compareOldestFirst(left: MediaItem, right: MediaItem): number {
  return (left.creationTime ?? 0) - (right.creationTime ?? 0) || (left.id < right.id ? -1 : 1);
}

export function getItemIds(items: readonly { id: string }[]): string[] {
  return items.map((item) => item.id);
}
