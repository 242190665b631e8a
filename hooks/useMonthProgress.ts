import { useShallow } from 'zustand/react/shallow';
import type { Month } from '@/lib/library/libraryIndex';
import type { SortingProgress } from '@/types/decision.types';
import type { MediaFilter } from '@/types/media.types';
import { useDecisionStore } from './storeSelectors';

/** Re-renders only when a count of `month` changes. */
export function useMonthProgress(month: Month, filter: MediaFilter): SortingProgress {
  return useDecisionStore(useShallow((state) => state.decisions.getMonthProgress(month, filter)));
}
