import { compareOldestFirst, matchesFilter } from '@/lib/library/mediaItems';
import type { MediaFilter, MediaItem } from '@/types/media.types';
import { groupByKey } from '@/utils/arrays';
import { compareMonthKeys } from '@/utils/monthKeys';

export interface ReviewSection {
  monthKey: string;
  items: MediaItem[];
}

export interface ReviewFilters {
  /** Null shows every month. */
  monthKey: string | null;
  mediaFilter: MediaFilter;
}

/** Groups `asideItems` by month, newest month first and oldest item first. */
export function createReviewSections(asideItems: MediaItem[]): ReviewSection[] {
  return [...groupByKey(asideItems, (item) => item.monthKey)]
    .map(([monthKey, items]) => ({ monthKey, items: items.sort(compareOldestFirst) }))
    .sort((left, right) => compareMonthKeys(left.monthKey, right.monthKey));
}

export function filterReviewSections(sections: ReviewSection[], filters: ReviewFilters): ReviewSection[] {
  return sections
    .filter(({ monthKey }) => filters.monthKey === null || monthKey === filters.monthKey)
    .map(({ monthKey, items }) => ({
      monthKey,
      items: items.filter((item) => matchesFilter(item, filters.mediaFilter)),
    }))
    .filter(({ items }) => items.length > 0);
}

/** Returns the items that Review's actions apply to: visible under the filters, and not deselected. */
export function getSelectedItems(visibleItems: MediaItem[], deselectedIds: ReadonlySet<string>): MediaItem[] {
  return visibleItems.filter((item) => !deselectedIds.has(item.id));
}
