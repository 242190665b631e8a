import { LOOKUP_BATCH_SIZE } from '@/constants/scan';
import type { LibraryIndex } from '@/lib/library/libraryIndex';
import { compareOldestFirst } from '@/lib/library/mediaItems';
import type { MediaItem } from '@/types/media.types';
import { yieldToEventLoop } from '@/utils/async';

export function compareNewestFirst(left: MediaItem, right: MediaItem): number {
  return compareOldestFirst(right, left);
}

/** Sorts one month at a time, so that a large library does not block the event loop. Undated photos come last. */
export async function listPhotosNewestFirst(index: LibraryIndex): Promise<MediaItem[]> {
  const photos: MediaItem[] = [];
  let nextYieldCount = LOOKUP_BATCH_SIZE;
  for (const month of index.months) {
    const monthPhotos = month.items.filter((item) => item.mediaType === 'photo').sort(compareNewestFirst);
    for (const photo of monthPhotos) photos.push(photo);
    if (photos.length >= nextYieldCount) {
      nextYieldCount = photos.length + LOOKUP_BATCH_SIZE;
      await yieldToEventLoop();
    }
  }
  return photos;
}
