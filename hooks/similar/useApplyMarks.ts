import { useCallback, useRef } from 'react';
import { GROUP_APPLY_DEBOUNCE_MS } from '@/constants/scan';
import { useLocalization } from '@/contexts';
import { useBulkDecision } from '@/hooks/useBulkDecision';
import { getItemMonthCollection } from '@/lib/collections/collectionItems';
import { countMarks, type MarkedMember } from '@/lib/scan/marks';

/** Returns a function that records the marks of one group as one undo step, or returns false for a repeated press. */
export function useApplyMarks(): (members: MarkedMember[]) => boolean {
  const { formatMessage } = useLocalization();
  const applyBulkDecision = useBulkDecision();
  const lastApplyTime = useRef(-Infinity);

  return useCallback(
    (members) => {
      if (performance.now() - lastApplyTime.current < GROUP_APPLY_DEBOUNCE_MS) return false;
      lastApplyTime.current = performance.now();

      const { keepCount, asideCount } = countMarks(members);
      applyBulkDecision(
        members.map(({ item, mark }) => ({ item, choice: mark })),
        getItemMonthCollection(members[0].item),
        asideCount === 0
          ? formatMessage('grid.keepToast', { count: keepCount })
          : formatMessage('similar.appliedToast', { keepCount, asideCount }),
      );
      return true;
    },
    [formatMessage, applyBulkDecision],
  );
}
