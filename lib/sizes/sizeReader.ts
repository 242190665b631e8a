import { LARGE_ITEM_MIN_BYTE_COUNT } from '@/constants/limits';
import type { Month } from '@/lib/library/libraryIndex';
import type { MediaFilter, MediaItem, SizeTotal } from '@/types/media.types';
import { memoizeByReference } from '@/utils/memoize';
import { addSizeTotals, addToSizeTotal, createSizeTotal, sumSizes } from './sizeTotals';

interface SizedItem {
  item: MediaItem;
  byteCount: number;
}

export interface SizeReader {
  /** Returns null while the size of `item` is unknown. */
  getByteCount(item: MediaItem): number | null;
  getTotal(items: readonly MediaItem[]): SizeTotal;
  getMonthsTotal(months: Month[], filter: MediaFilter): SizeTotal;
  /** Returns the items of at least `LARGE_ITEM_MIN_BYTE_COUNT`, in a new array. */
  getLargeItems(months: Month[]): SizedItem[];
}

interface MonthSizeSummary {
  totals: Record<MediaFilter, SizeTotal>;
  largeItems: SizedItem[];
}

function summarizeMonth(month: Month, getByteCount: SizeReader['getByteCount']): MonthSizeSummary {
  const totals = { photo: createSizeTotal(), video: createSizeTotal() };
  const largeItems: SizedItem[] = [];
  for (const item of month.items) {
    const byteCount = getByteCount(item);
    addToSizeTotal(totals[item.mediaType], byteCount);
    if (byteCount !== null && byteCount >= LARGE_ITEM_MIN_BYTE_COUNT) largeItems.push({ item, byteCount });
  }
  return { totals: { ...totals, all: addSizeTotals([totals.photo, totals.video]) }, largeItems };
}

/**
 * A reader memoizes each month, so create a new one whenever `getByteCount` has new results. The known size of an
 * item never changes, so the readers share the summaries of months without an unknown size.
 */
export function createSizeReaderFactory(getByteCount: SizeReader['getByteCount']): () => SizeReader {
  const completeSummaries = new WeakMap<Month, MonthSizeSummary>();

  return () => {
    const getSummary = memoizeByReference((month: Month) => {
      const summary = completeSummaries.get(month) ?? summarizeMonth(month, getByteCount);
      if (summary.totals.all.unknownCount === 0) completeSummaries.set(month, summary);
      return summary;
    });
    return {
      getByteCount,
      getTotal: (items) => sumSizes(items, getByteCount),
      getMonthsTotal: (months, filter) => addSizeTotals(months.map((month) => getSummary(month).totals[filter])),
      getLargeItems: (months) => months.flatMap((month) => getSummary(month).largeItems),
    };
  };
}
