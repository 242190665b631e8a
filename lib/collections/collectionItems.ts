import { RANDOM_COLLECTION_SIZE } from '@/constants/limits';
import type { LibraryIndex, Month } from '@/lib/library/libraryIndex';
import { compareOldestFirst, getItemIds, matchesFilter } from '@/lib/library/mediaItems';
import type { SizeReader } from '@/lib/sizes/sizeReader';
import type { ChoiceLookup, Collection } from '@/types/decision.types';
import type { MediaFilter, MediaItem } from '@/types/media.types';
import { memoizeByReference } from '@/utils/memoize';
import { parseMonthKey } from '@/utils/monthKeys';

/** Oldest first. */
export function getMonthItems(index: LibraryIndex, monthKey: string, filter: MediaFilter): MediaItem[] {
  const items = index.monthsByKey.get(monthKey)?.items ?? [];
  return items.filter((item) => matchesFilter(item, filter)).sort(compareOldestFirst);
}

/** Largest first. */
export function getLargestItems(index: LibraryIndex, sizes: SizeReader): MediaItem[] {
  return sizes
    .getLargeItems(index.months)
    .sort((left, right) => right.byteCount - left.byteCount)
    .map((entry) => entry.item);
}

const getMonthScreenCaptures = memoizeByReference((month: Month) => month.items.filter((item) => item.isScreenCapture));

/** Oldest first, since old screenshots are the least likely to be needed. */
export function getScreenCaptureItems(index: LibraryIndex): MediaItem[] {
  return index.months.flatMap(getMonthScreenCaptures).sort(compareOldestFirst);
}

/** Returns the items created on the month and day of `today` in earlier years, oldest first. */
export function getOnThisDayItems(index: LibraryIndex, today: Date): MediaItem[] {
  return index.months
    .filter(({ monthKey }) => {
      const month = parseMonthKey(monthKey);
      return month?.monthIndex === today.getMonth() && month.year < today.getFullYear();
    })
    .flatMap((month) => month.items)
    .filter((item) => item.creationTime !== null && new Date(item.creationTime).getDate() === today.getDate())
    .sort(compareOldestFirst);
}

/** Returns the listed items among `assetIds`, in that order. */
export function getItemsByIds(index: LibraryIndex, assetIds: string[]): MediaItem[] {
  return assetIds.flatMap((assetId) => index.itemsById.get(assetId) ?? []);
}

/** Samples up to `RANDOM_COLLECTION_SIZE` undecided items from the whole library. */
export function createRandomCollection(index: LibraryIndex, getChoice: ChoiceLookup): Collection {
  const candidates = index.items.filter((item) => getChoice(item) === null);
  const sampledItems = new Set<MediaItem>();
  while (sampledItems.size < Math.min(RANDOM_COLLECTION_SIZE, candidates.length)) {
    sampledItems.add(candidates[Math.floor(Math.random() * candidates.length)]);
  }
  return { kind: 'random', assetIds: getItemIds([...sampledItems]) };
}

/** Returns the collection in which Undo shows a decision on `item` that was made outside a Sorter or grid. */
export function getItemMonthCollection(item: MediaItem): Collection {
  return { kind: 'month', monthKey: item.monthKey, filter: 'all' };
}
