import { useCallback } from 'react';
import { useLocalization } from '@/contexts';
import { useBulkDecision } from '@/hooks/useBulkDecision';
import { getItemMonthCollection } from '@/lib/collections/collectionItems';
import type { MediaItem } from '@/types/media.types';

/** Returns a function that marks a non-empty list of set-aside items as kept, as one undo step. */
export function useReturnToKept(): (items: MediaItem[]) => void {
  const { formatMessage } = useLocalization();
  const applyBulkDecision = useBulkDecision();
  return useCallback(
    (items) =>
      applyBulkDecision(
        items.map((item) => ({ item, choice: 'keep' })),
        getItemMonthCollection(items[0]),
        formatMessage('review.returnedToast', { count: items.length }),
      ),
    [applyBulkDecision, formatMessage],
  );
}
