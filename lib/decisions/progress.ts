import type { Month } from '@/lib/library/libraryIndex';
import type { SortingProgress } from '@/types/decision.types';
import { getPercent } from '@/utils/numbers';

export function getDecidedCount({ keepCount, asideCount }: SortingProgress): number {
  return keepCount + asideCount;
}

export function getUndecidedCount(progress: SortingProgress): number {
  return progress.totalCount - getDecidedCount(progress);
}

export function getDecidedPercent(progress: SortingProgress): number {
  return getPercent(getDecidedCount(progress), progress.totalCount);
}

/** Returns the first month after `monthKey` that has undecided items, wrapping to the start of `months`. */
export function findNextUnsortedMonth(
  months: Month[],
  monthKey: string,
  getProgress: (month: Month) => SortingProgress,
): Month | undefined {
  const nextIndex = months.findIndex((month) => month.monthKey === monthKey) + 1;
  const candidates = [...months.slice(nextIndex), ...months.slice(0, nextIndex)];
  return candidates.find((month) => getUndecidedCount(getProgress(month)) > 0);
}
