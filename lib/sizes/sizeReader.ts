import type { Month } from '@/lib/library/libraryIndex';
import type { MediaFilter, MediaItem, MediaType, SizeTotal } from '@/types/media.types';
import { addSizeTotals, sumSizes } from './sizeTotals';

export interface SizeReader {
  /** Returns null while the size of `item` is unknown. */
  getByteCount(item: MediaItem): number | null;
  getTotal(items: readonly MediaItem[]): SizeTotal;
  getMonthsTotal(months: Month[], filter: MediaFilter): SizeTotal;
}

/** The reader memoizes month totals, so create a new one whenever `getByteCount` has new results. */
export function createSizeReader(getByteCount: SizeReader['getByteCount']): SizeReader {
  const totalsByMonth = new WeakMap<Month, Record<MediaFilter, SizeTotal>>();
  const getTotal = (items: readonly MediaItem[]) => sumSizes(items, getByteCount);

  function getMonthTotals(month: Month): Record<MediaFilter, SizeTotal> {
    let totals = totalsByMonth.get(month);
    if (!totals) {
      const getTypeTotal = (type: MediaType) => getTotal(month.items.filter((item) => item.mediaType === type));
      const photo = getTypeTotal('photo');
      const video = getTypeTotal('video');
      totals = { all: addSizeTotals([photo, video]), photo, video };
      totalsByMonth.set(month, totals);
    }
    return totals;
  }

  return {
    getByteCount,
    getTotal,
    getMonthsTotal: (months, filter) => addSizeTotals(months.map((month) => getMonthTotals(month)[filter])),
  };
}
