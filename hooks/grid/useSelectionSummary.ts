import { useMemo } from 'react';
import { useLocalization } from '@/contexts';
import { useFocusedSizes } from '@/hooks/focusedSelectors';
import type { MediaItem } from '@/types/media.types';

/** Returns the count and size of `selectedItems` as one line. */
export function useSelectionSummary(selectedItems: MediaItem[], totalCount: number): string {
  const { formatSelection } = useLocalization();
  const sizes = useFocusedSizes();
  const total = useMemo(() => sizes.getTotal(selectedItems), [sizes, selectedItems]);
  return formatSelection(total, totalCount);
}
