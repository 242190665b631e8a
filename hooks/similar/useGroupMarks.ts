import { useMemo } from 'react';
import { useMarkStore } from '@/hooks/storeSelectors';
import { useHaptics } from '@/hooks/useHaptics';
import { getMarkedMembers } from '@/lib/scan/marks';
import type { UnresolvedGroup } from '@/lib/scan/unresolvedGroups';

export function useGroupMarks(group: UnresolvedGroup) {
  const overrides = useMarkStore((state) => state.overrides);
  const toggleMark = useMarkStore((state) => state.toggleMark);
  const playHaptic = useHaptics();
  const members = useMemo(() => getMarkedMembers(group, overrides), [group, overrides]);

  return {
    members,
    toggleMark(assetId: string): void {
      toggleMark(group, assetId);
      playHaptic('selection');
    },
  };
}
